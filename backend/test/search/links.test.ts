import { DEFAULT_QUERY } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { updateListing } from '../../app/repositories/listing-writes.ts';
import { importOffers } from '../support/runs.ts';
import { flats } from '../support/stock.ts';
import { startServer } from '../support/store.ts';

test('a link finds its home in either deal and when removed, but not when hidden', async () => {
  const { app, store, context } = await startServer();
  const link = (serial) => `https://portal.example/offer/${serial}`;
  const offers = flats(3).map((offer, serial) => ({ ...offer, url: link(serial) }));
  offers[0] = { ...offers[0], dealType: 'rent', price: 60_000 };
  await importOffers(store, 'portal', offers);
  await importOffers(store, 'portal', offers.slice(0, 2));
  const found = async (url, more = '') =>
    (await app.inject(`/listings?url=${encodeURIComponent(url)}${more}`)).json();

  const rental = await found(`${link(0)}/?utm_source=chat`);
  expect(rental).toMatchObject({ total: 1, items: [{ dealType: 'rent', price: 60_000 }] });
  expect(await found(link(2))).toMatchObject({ total: 1, items: [{ state: 'removed' }] });
  expect(await found(link(0), '&priceMin=70000')).toMatchObject({ total: 0 });
  expect(await found(link(9))).toMatchObject({ total: 0, items: [] });
  const saved = { ...DEFAULT_QUERY, filters: { url: link(0) } };
  expect(await context.index.count(saved)).toMatchObject({ total: 1 });
  expect(await context.index.count(saved, { newAfter: Date.now() })).toMatchObject({
    total: 0,
  });

  const id = Number(rental.items[0].id);
  await store.write((transaction) => updateListing(transaction, id, { state: 'hidden' }));
  expect(await found(link(0))).toMatchObject({ total: 0, items: [] });
});
