import { copyFileSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_QUERY } from '@kvartal/shared';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { SQLITE_FILE } from '../../app/db/sqlite.ts';
import { withEmbeddedStore } from '../../app/db/store.ts';
import { savePlaces } from '../../app/places/index.ts';
import { backUp } from '../../app/tasks/backup.ts';
import { restore } from '../../app/tasks/restore.ts';
import { importOffers } from '../support/runs.ts';
import { flats } from '../support/stock.ts';
import { emptyConfig, emptyStore, scratchDir } from '../support/store.ts';
import { serve } from '../users/people.ts';
import { picture } from '../users/samples.ts';

const transfer = (move, { store }, file, overwrite = false, onProgress = () => {}) =>
  move(store, { file, overwrite, onProgress });

async function livedIn(server, shade = 0) {
  await savePlaces(server.store, [
    { kind: 'station', name: shade ? 'Динамо' : 'Сокол', lat: 55.8, lng: 37.5 },
  ]);
  await importOffers(server.store, 'A', flats(5), { at: Date.now() - 1000 });
  await importOffers(server.store, 'A', flats(4, 8_000_000 + shade));
  const owner = await server.user();
  const { id } = await owner.publish();
  const { url } = await owner.uploadPhoto(id, new Blob([await picture(shade).png().toBuffer()]));
  await owner.addFavourite((await server.found()).at(-1));
  await owner.saveSearch({ name: 'All', query: DEFAULT_QUERY });
  return { token: owner.token, photo: url };
}

async function answers(server, { token, photo }) {
  const api = server.withToken(token);
  const page = await api.search(DEFAULT_QUERY);
  return {
    page,
    details: await Promise.all(page.items.map(({ id }) => api.listing(id))),
    own: [await api.profile(), await api.favourites(), await api.savedSearches()],
    places: await api.geocode('Сокол'),
    photo: (await server.app.inject(photo)).rawPayload,
  };
}

async function backedUp(config) {
  const server = await serve(config);
  const visitor = await livedIn(server);
  const file = join(scratchDir(), 'catalogue.backup');
  expect(await transfer(backUp, server, file)).toBe(6);
  await expect.poll(() => server.guest.geocode('Сокол'), { timeout: 30_000 }).toHaveLength(1);
  return { server, visitor, file, expected: await answers(server, visitor) };
}

const onSqlite = async () => ({ ...(await emptyConfig()), databaseUrl: undefined });

/** Zeroes the page that holds a table's rows, which leaves a file that still opens. */
function damage(file, table) {
  const db = new Sqlite(file);
  const page = db.prepare('select rootpage from sqlite_schema where name = ?').pluck().get(table);
  const size = db.pragma('page_size', { simple: true });
  db.close();
  writeFileSync(file, readFileSync(file).fill(0, (page - 1) * size, page * size));
}

test.each([
  ['from SQLite', onSqlite, emptyConfig],
  ['to SQLite', emptyConfig, onSqlite],
])('a backup moved %s answers as the original did, in a running server', async (_, from, to) => {
  const { visitor, file, expected } = await backedUp(await from());
  const target = await serve(await to());
  await transfer(restore, target, file);
  await expect.poll(() => answers(target, visitor), { timeout: 30_000 }).toEqual(expected);
  expect(expected.photo.subarray(0, 2).toString('hex')).toBe('ffd8');
  expect(await importOffers(target.store, 'A', flats(4, 8_000_000))).toMatchObject({
    created: 0,
    repriced: 0,
  });
});

test('neither a catalogue nor a backup is overwritten unasked', async () => {
  const { server, visitor, file, expected } = await backedUp();
  const target = await serve();
  const other = await livedIn(target, 200);
  await expect(transfer(backUp, server, file)).rejects.toThrow('--overwrite');
  await expect(transfer(restore, target, file)).rejects.toThrow('--overwrite');
  const otherPhoto = join(target.context.config.dataDir, other.photo);
  expect(existsSync(otherPhoto)).toBe(true);

  await transfer(restore, target, file, true);
  await expect.poll(() => answers(target, visitor), { timeout: 30_000 }).toEqual(expected);
  expect(existsSync(otherPhoto)).toBe(false);
});

test('imported places alone count as a catalogue', async () => {
  const { file } = await backedUp();
  const store = await emptyStore();
  await savePlaces(store, [{ kind: 'station', name: 'Динамо', lat: 55.8, lng: 37.5 }]);
  await expect(transfer(restore, { store }, file)).rejects.toThrow('--overwrite');
});

test('a restore uses no id again, and clears what a killed one left', async () => {
  const { server, file } = await backedUp();
  const publish = async () => Number((await (await server.user()).publish()).id);
  const lostId = await publish();
  const leftOver = join(server.store.location.dataDir, '.restoring');
  mkdirSync(leftOver);
  writeFileSync(join(leftOver, SQLITE_FILE), 'half a copy');
  await transfer(restore, server, file, true);
  expect(await publish()).toBeGreaterThan(lostId);
  expect(existsSync(leftOver)).toBe(false);
});

test('a restore waits for a run to finish', async () => {
  const { server, file } = await backedUp();
  const endRun = await server.store.tryLock('run');
  const stages = [];
  await transfer(restore, server, file, true, (stage) => stages.push(stage) === 1 && endRun());
  expect(stages[0]).toBe('Waiting for another run to finish');
});

test('damage to the catalogue is not blamed on the backup', async () => {
  const { file } = await backedUp();
  const folder = scratchDir();
  await withEmbeddedStore(folder, async () => {});
  damage(join(folder, SQLITE_FILE), 'offers');
  await expect(
    withEmbeddedStore(folder, (store) => transfer(restore, { store }, file, true)),
  ).rejects.toThrow('The catalogue here is damaged');
});

test('a file that is not a whole backup changes nothing', async () => {
  const { server, visitor, file, expected } = await backedUp();
  const [folder, whole] = [scratchDir(), readFileSync(file)];
  await withEmbeddedStore(folder, async () => {});
  const spoilers = [
    () => damage(file, 'events'),
    () => writeFileSync(file, 'not a database, but long enough to be read as one. '.repeat(20)),
    () => writeFileSync(file, ''),
    () => writeFileSync(file, whole.subarray(0, whole.length / 2)),
    () => copyFileSync(join(folder, SQLITE_FILE), file),
  ];
  for (const spoil of spoilers) {
    spoil();
    await expect(transfer(restore, server, file, true)).rejects.toThrow('is not a Kvartal backup');
  }
  expect(await answers(server, visitor)).toEqual(expected);
});
