import { expect, test } from 'vitest';
import { importOffers } from '../support/runs.ts';
import { flats } from '../support/stock.ts';
import { startServer } from '../support/store.ts';

const STORED = [
  'https://www.board.example/sale/flat/316439553/',
  'https://www.ads.example/moskva/kvartiry/2-k._kvartira_54_m_712_et._7339234712',
  'https://agency.example/object.php?id=12',
  'https://agency.example/object.php?id=13',
  'https://agency.example/flats/100001',
  'https://builder.example/complex/500600700?flat=1',
  'https://builder.example/complex/500600700?flat=2',
];

const PASTED = {
  'board.example/sale/flat/316439553/': [0],
  'https://town.board.example/sale/flat/316439553/?social=telegram#photos': [0],
  'ads.example/7339234712': [1],
  'https://m.ads.example/moskva/kvartiry/new_title_7339234712?context=1': [1],
  'agency.example/object.php?social=telegram&id=13': [3],
  'agency.example/flats/100001/?social=telegram': [4],
  'builder.example/complex/500600700?flat=2&social=vk': [6],
  'ads.example/316439553': [],
  'board.example/sale/flat/1316439553': [],
  'agency.example/object.php?id=14': [],
  'agency.example/object.php': [],
  'agency.example/houses/100001': [],
  'builder.example/complex/500600700?flat=3': [],
};

test('a link finds its advert however it was copied, and never another', async () => {
  const { app, store } = await startServer();
  const offers = flats(STORED.length).map((offer, serial) => ({
    ...offer,
    url: STORED[serial],
    price: 9_000_000 + serial,
  }));
  await importOffers(store, 'portal', offers);
  const found = {};
  for (const link of Object.keys(PASTED)) {
    const { items } = (await app.inject(`/listings?url=${encodeURIComponent(link)}`)).json();
    found[link] = items.map(({ price }) => price - 9_000_000);
  }
  expect(found).toEqual(PASTED);
});
