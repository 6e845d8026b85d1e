import { deepStrictEqual } from 'node:assert';
import { copyFileSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { DEFAULT_QUERY, facetsPlainly, searchPlainly } from '@kvartal/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { toStoredListing } from '../../app/repositories/stored-listing.ts';
import { Chance } from '../../app/demo/chance.ts';
import { pruneChanges } from '../../app/repositories/changes.ts';
import { deleteListings } from '../../app/repositories/listing-writes.ts';
import { openLiveIndex } from '../../app/search/index.ts';
import { recordsIn, writeRecords } from '../../app/search/record-file.ts';
import { INDEX_FILE } from '../../app/search/saved-replica.ts';
import { backUp } from '../../app/tasks/backup.ts';
import { restore } from '../../app/tasks/restore.ts';
import { emptyStore, scratchDir, startServer } from '../support/store.ts';
import { FIRST_ID, listingRow, METRO, NOW, save, someQuery, someRow } from './samples.ts';

const fileOf = (store) => join(store.location.dataDir, INDEX_FILE);
const rows = (count, change = {}) =>
  Array.from({ length: count }, (_, at) => listingRow(at, change));

/** Opens an index, asks it, and closes it. Says whether it started from the file. */
async function visit(store, ask = async (index) => (await index.count(DEFAULT_QUERY)).total) {
  const log = { info: vi.fn(), warn: vi.fn() };
  // Another process's store, since an index goes on listening to its own.
  const index = openLiveIndex({ ...store, onListingsChanged() {} }, log, () => METRO);
  const answer = await ask(index).finally(() => index.close());
  return { answer, fromFile: log.info.mock.calls[0][1] === 'saved search index loaded' };
}

async function savedCatalogue(count = 3) {
  const store = await emptyStore();
  await save(store, rows(count));
  expect(await visit(store)).toEqual({ answer: count, fromFile: false });
  return store;
}

test('a restarted index equals the plain search, whatever changed before and while it was down', async () => {
  vi.useFakeTimers({ now: NOW, toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const chance = new Chance(1);
  const store = await emptyStore();
  const someSerials = (length) => [...new Set(Array.from({ length }, () => chance.whole(0, 500)))];
  for (let round = 0; round < 6; round++) {
    await save(
      store,
      someSerials(round === 0 ? 600 : 25).map((serial) => someRow(chance, serial)),
    );
    await store.write((transaction) =>
      deleteListings(
        transaction,
        someSerials(5).map((serial) => FIRST_ID + serial),
      ),
    );
    const listings = (await store.reader.selectFrom('listings').selectAll().execute()).map(
      toStoredListing,
    );
    const { fromFile } = await visit(store, async (index) => {
      for (let asked = 0; asked < 30; asked++) {
        const query = someQuery(chance);
        const page = JSON.parse(await index.search(query, { limit: 20 }));
        deepStrictEqual(page, searchPlainly(listings, query, { limit: 20 }, NOW, METRO));
      }
      expect(await index.facets(DEFAULT_QUERY)).toEqual(
        facetsPlainly(listings, DEFAULT_QUERY, NOW, METRO),
      );
    });
    expect(fromFile).toBe(round > 0);
  }
});

test('the file outlasts the pruning of an idle log, and only its owner can read it', async () => {
  const store = await savedCatalogue();
  await pruneChanges(store, Date.now() + 1);
  expect(await visit(store)).toEqual({ answer: 3, fromFile: true });
  expect(statSync(fileOf(store)).mode & 0o777).toBe(0o600);
});

const edit = (store, change) => writeFileSync(fileOf(store), change(readFileSync(fileOf(store))));

const SPOILERS = {
  'is cut short': (store) => edit(store, (bytes) => bytes.subarray(0, -1)),
  'is empty': (store) => edit(store, () => ''),
  'is all zeros': (store) => edit(store, (bytes) => bytes.fill(0)),
  'has a flipped bit': (store) =>
    edit(store, (bytes) => bytes.fill(bytes.at(-30) ^ 1, bytes.length - 30, bytes.length - 29)),
  'is of another catalogue': async (store) =>
    copyFileSync(fileOf(await savedCatalogue(5)), fileOf(store)),
  async 'is of another build'(store) {
    const file = await open(fileOf(store));
    const next = await recordsIn(file);
    const [head, ...rest] = [await next(), await next(), await next()];
    await file.close();
    await writeRecords(fileOf(store), [{ ...head, build: 'other' }, ...rest]);
  },
  async 'is older than the log'(store) {
    for (const price of [1, 2]) await save(store, rows(3, { price }));
    await pruneChanges(store, Date.now() + 1);
  },
  'is far behind': (store) =>
    store.write(async ({ touch }) => touch(rows(2000).map(({ id }) => id))),
  async 'is from before a restore'(store) {
    const transfer = { file: join(scratchDir(), 'backup'), overwrite: true, onProgress() {} };
    await backUp(store, transfer);
    await save(store, [listingRow(7)]);
    expect((await visit(store)).answer).toBe(4);
    await restore(store, transfer);
    await save(store, [listingRow(0)]);
  },
};

test.each(Object.keys(SPOILERS))('a file that %s costs one full load', async (name) => {
  const store = await savedCatalogue();
  await SPOILERS[name](store);
  expect(await visit(store)).toEqual({ answer: 3, fromFile: false });
  expect(await visit(store)).toEqual({ answer: 3, fromFile: true });
});

test('search works when the file cannot be written', async () => {
  const store = await savedCatalogue();
  rmSync(fileOf(store));
  mkdirSync(fileOf(store));
  expect(await visit(store)).toEqual({ answer: 3, fromFile: false });
});

test('a user’s listing is searchable after a restart, and nothing of it is in the file', async () => {
  const { app, store, context } = await startServer();
  const account = { email: 'anna@example.com', password: 'a long enough password' };
  const { token } = (
    await app.inject({ method: 'POST', url: '/auth/signup', body: account })
  ).json();
  const post = (url, body) =>
    app.inject({ method: 'POST', url, body, headers: { authorization: `Bearer ${token}` } });
  const flat = {
    dealType: 'sale',
    propertyType: 'flat',
    areaM2: 40,
    price: 5_123_457,
    sellerType: 'owner',
  };
  const whereAndWho = {
    address: 'Москва, Тайная улица, 1',
    lat: 55.812345,
    lng: 37.5,
    contactPhone: '+79000000000',
  };
  const { id } = (
    await post('/listings', { ...flat, ...whereAndWho, facts: { complex: 'Заветный' } })
  ).json();
  await post(`/listings/${id}/publish`);
  await save(store, [listingRow(9, { street: 'Явная улица', price: 7_654_321 })]);
  await context.index.close();

  expect(await visit(store)).toEqual({ answer: 2, fromFile: true });
  const bytes = readFileSync(fileOf(store));
  const holds = (value) =>
    typeof value === 'string'
      ? bytes.includes(Buffer.from(value, 'utf16le'))
      : [Float64Array, Float32Array].some((kind) =>
          bytes.includes(Buffer.from(kind.of(value).buffer)),
        );
  expect(['явная', 7_654_321].filter(holds)).toHaveLength(2);
  expect(['тайная', 'Заветный', flat.price, whereAndWho.lat].filter(holds)).toEqual([]);
});
