import {
  CLUSTER_PARAMETERS,
  clusterPageSchema,
  DAY_MS,
  MAX_CLUSTERS,
  PAGE_PARAMETERS,
  resultPageSchema,
} from '@kvartal/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Chance } from '../../app/demo/chance.ts';
import { startServer } from '../support/store.ts';
import { FIRST_ID, listingRow, save, someRow } from './samples.ts';

async function serving(rows) {
  const { app, store } = await startServer();
  await save(store, rows);
  const get = async (url) => (await app.inject(url)).json();
  return { app, get };
}

const manyRows = (length) => Array.from({ length }, (_, at) => someRow(new Chance(at), at));

test('a card carries the derived fields, and no phone', async () => {
  const lastMove = { amount: -500_000, pct: -5.6, at: '2026-09-01T00:00:00.000Z' };
  const { get } = await serving([
    listingRow(0, {
      price: 8_500_000,
      areaM2: 54.1,
      lat: 55.123456789012344,
      address: 'дом "1" \\ \n <b>',
      marketStartAt: Date.now() - 3.5 * DAY_MS,
      lastMove: JSON.stringify(lastMove),
    }),
  ]);
  const page = await get('/listings?areaMin=54.1&areaMax=54.1&near=55.223456789,37.6');
  expect(resultPageSchema.parse(page)).toEqual(page);
  expect(page).toMatchObject({ total: 1, withoutPosition: 0, nextCursor: null });
  expect(page.items[0]).toMatchObject({
    id: String(FIRST_ID),
    address: 'дом "1" \\ \n <b>',
    lat: 55.123456789012344,
    pricePerM2: 157_116,
    distanceKm: 11.1,
    priceDropped: true,
    lastMove,
    daysOnMarket: 3,
  });
  expect(JSON.stringify(page)).not.toContain('+7000');
});

test('any stored text reaches the client as valid UTF-8 and JSON', async () => {
  const texts = ['\x1e', '"},{"id":', '\\', '\u2028 🏠', 'cut \ud83d'];
  const { app } = await serving(
    texts.map((text, serial) =>
      listingRow(serial, { address: text, street: text, metro: JSON.stringify([text]) }),
    ),
  );
  const { rawPayload } = await app.inject('/listings');
  const { items } = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(rawPayload));
  expect(items.map(({ metro }) => metro[0])).toEqual(texts);
  expect(items.map(({ address }) => address)).toEqual([
    ...texts.slice(0, -1),
    expect.stringMatching(/^cut \uFFFD+$/),
  ]);
});

test('pages, counts and clusters follow their schemas and agree', async () => {
  const { get } = await serving(manyRows(400));
  const query = 'bounds=37.3,55.5,37.9,56';
  const page = await get(`/listings?${query}&limit=100`);
  expect(resultPageSchema.parse(page)).toEqual(page);
  const { total, withoutPosition } = page;
  expect(withoutPosition).toBeGreaterThan(0);
  expect(await get(`/listings/count?${query}`)).toEqual({ total, withoutPosition });
  for (const zoom of [0, 9.5, 30]) {
    const { clusters, ...counts } = clusterPageSchema.parse(
      await get(`/clusters?${query}&zoom=${zoom}`),
    );
    expect(counts).toEqual({ total, withoutPosition });
    expect(clusters.reduce((sum, { count }) => sum + count, 0)).toBe(total);
    expect(clusters.length).toBeLessThanOrEqual(MAX_CLUSTERS);
  }
});

test('a cursor belongs to its query, whatever the page size', async () => {
  const { app, get } = await serving(manyRows(20));
  const { nextCursor } = await get('/listings?sort=priceAsc&limit=2');
  const status = async (query) =>
    (await app.inject(`/listings?${query}&cursor=${nextCursor}`)).statusCode;
  expect(await status('sort=priceAsc&limit=5')).toBe(200);
  expect(await status('sort=priceDesc&limit=2')).toBe(422);
  expect(await status('sort=priceAsc&rooms=1&limit=2')).toBe(422);
});

test('OpenAPI lists every parameter', async () => {
  const { app } = await serving([]);
  await app.ready();
  const { paths } = app.swagger();
  const names = (path) => paths[path].get.parameters.map(({ name }) => name);
  expect(names('/listings')).toEqual(Object.keys(PAGE_PARAMETERS));
  expect(names('/clusters')).toEqual(Object.keys(CLUSTER_PARAMETERS));
});

test('any query string or cursor gets an answer, or a 422 that names a parameter', async () => {
  const { app, get } = await serving(manyRows(100));
  const [fingerprint] = (await get('/listings?limit=1')).nextCursor.split('~');
  const number = fc.oneof(fc.double(), fc.integer({ min: -2, max: 60 })).map(String);
  const value = fc.oneof(
    number,
    fc.string({ unit: 'binary' }),
    fc.array(number, { maxLength: 5 }).map(String),
    fc.constantFrom('true', 'distance', 'flat,plot', '55.7,37.6', '-180,-90,180,90', '\0', ','),
  );
  const name = fc.constantFrom(...Object.keys(PAGE_PARAMETERS), 'zoom', '__proto__', 'toString');
  const cursor = fc
    .tuple(value, value)
    .map((parts) => [['cursor', [fingerprint, ...parts].join('~')]]);
  const params = fc.oneof(fc.array(fc.tuple(name, value), { maxLength: 3 }), cursor);
  const path = fc.constantFrom('/listings?', '/listings/count?', '/clusters?zoom=10&');
  const statuses = new Set();
  await fc.assert(
    fc.asyncProperty(path, params, async (start, pairs) => {
      const response = await app.inject(start + new URLSearchParams(pairs));
      statuses.add(response.statusCode);
      if (response.statusCode === 200) return;
      expect(response.statusCode).toBe(422);
      const { message, details } = response.json().error;
      expect([...pairs.map(([sent]) => sent), 'near']).toContain(details[0].field);
      expect(message).toContain(details[0].field);
    }),
    { seed: 6, numRuns: 800 },
  );
  expect(statuses).toEqual(new Set([200, 422]));
});
