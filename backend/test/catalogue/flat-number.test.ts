import { expect, test } from 'vitest';
import { importOffers } from '../support/runs.ts';
import { flats } from '../support/stock.ts';
import { startServer } from '../support/store.ts';

const SHOWN = {
  'Москва, Лесная улица, д. 4, стр. 3, кв. 17': 'Москва, Лесная улица, д. 4, стр. 3',
  'Москва, Лесная улица, 8/5 кв №5а, подъезд 2': 'Москва, Лесная улица, 8/5, подъезд 2',
  'Москва, Лесная улица, 12А, квартира 3, комн. 2': 'Москва, Лесная улица, 12А',
  'Москва, Волжский бульвар, кв. 113А, корп. 2': 'Москва, Волжский бульвар, кв. 113А, корп. 2',
  'Москва, Лесная улица, 20, корп. 1': 'Москва, Лесная улица, 20, корп. 1',
};

test('a listing’s address leaves out the flat’s own number', async () => {
  const { app, store } = await startServer();
  const given = Object.keys(SHOWN);
  const offers = flats(given.length).map((offer, serial) => ({
    ...offer,
    address: given[serial],
    price: 9_000_000 + serial,
  }));
  await importOffers(store, 'portal', offers);
  const { items } = (await app.inject('/listings?sort=priceAsc')).json();
  expect(items.map(({ address }) => address)).toEqual(Object.values(SHOWN));
  for (const { id, address } of items)
    expect((await app.inject(`/listings/${id}`)).json().sources).toMatchObject([{ address }]);
});
