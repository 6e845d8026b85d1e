import { DEFAULT_QUERY, searchPlainly, toQueryString } from '@kvartal/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openStore } from '../../app/db/store.ts';
import { toStoredListing } from '../../app/repositories/stored-listing.ts';
import { spawnServer } from '../support/command.ts';
import { importOffers } from '../support/runs.ts';
import { flats } from '../support/stock.ts';
import { emptyConfig } from '../support/store.ts';

const BY_PRICE = { ...DEFAULT_QUERY, sort: 'priceAsc' };
const FLAT = {
  ...{ dealType: 'sale', propertyType: 'flat', areaM2: 40, price: 5_000_000, sellerType: 'owner' },
  ...{ address: 'Москва, Песчаная улица, 1', lat: 55.8, lng: 37.5, contactPhone: '+79000000000' },
};

async function call(server, method, path, token, body) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  expect(response.ok, `${method} ${path}`).toBe(true);
  return response.status === 204 ? null : response.json();
}

/** Publishes, reprices and deletes listings, noting each price that the server acknowledges. */
async function keepWriting(server, name, acknowledged, count) {
  const account = { email: `${name}@example.com`, password: 'a long enough password' };
  const { token } = await call(server, 'POST', '/auth/signup', '', account);
  for (let serial = 0; serial < count; serial++) {
    const { id } = await call(server, 'POST', '/listings', token, FLAT);
    await call(server, 'POST', `/listings/${id}/publish`, token);
    const price = FLAT.price + (Number(id) % 1000) * 1000;
    await call(server, 'PATCH', `/listings/${id}`, token, { price });
    if (serial % 3 === 2) await call(server, 'DELETE', `/listings/${id}`, token);
    acknowledged.set(id, serial % 3 === 2 ? undefined : price);
  }
}

async function allPages(page) {
  const prices = new Map();
  const totals = new Set();
  for (let cursor; cursor !== null;) {
    const { items, total, nextCursor } = await page({ limit: 30, cursor });
    for (const { id, price } of items) prices.set(id, price);
    totals.add(total);
    cursor = nextCursor;
  }
  return { prices: [...prices], totals };
}

async function expectLevelWithDatabase(server, store) {
  const rows = await store.reader.selectFrom('listings').selectAll().execute();
  const stored = await allPages((page) =>
    searchPlainly(rows.map(toStoredListing), BY_PRICE, page, 0),
  );
  const served = () =>
    allPages((page) => call(server, 'GET', `/listings?${toQueryString(BY_PRICE, page)}`));
  await expect.poll(served, { timeout: 20_000 }).toEqual(stored);
  return new Map(stored.prices);
}

test('two servers follow concurrent writers, and killing one loses no acknowledged write', async () => {
  const config = await emptyConfig();
  const store = await openStore(config);
  const [one, other] = await Promise.all([
    spawnServer(config, 'serve'),
    spawnServer(config, 'serve'),
  ]);
  onTestFinished(() => Promise.all([one.stop(), other.stop(), store.close()]));
  const acknowledged = new Map();
  const collect = async () => {
    for (const day of [0, 1, 2])
      await importOffers(store, 'portal', flats(80 - day * 5, 9e6 - day * 1e5));
  };

  await Promise.all([
    ...[one, other, one, other].map((server, at) => keepWriting(server, `a${at}`, acknowledged, 9)),
    collect(),
  ]);
  for (const server of [one, other])
    expect((await expectLevelWithDatabase(server, store)).size).toBe(4 * 6 + 70);

  const beforeDeath = new Map();
  const doomed = Promise.allSettled(
    ['b0', 'b1'].map((name) => keepWriting(one, name, beforeDeath, 70)),
  );
  const surviving = keepWriting(other, 'b2', acknowledged, 9);
  await vi.waitUntil(() => beforeDeath.size >= 6, { timeout: 60_000, interval: 2 });
  await one.stop('SIGKILL');
  expect((await doomed).map(({ reason }) => reason?.name)).toEqual(['TypeError', 'TypeError']);
  await surviving;

  const prices = await expectLevelWithDatabase(other, store);
  for (const [id, price] of [...acknowledged, ...beforeDeath]) expect(prices.get(id)).toBe(price);
});
