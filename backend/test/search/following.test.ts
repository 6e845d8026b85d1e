import { DEFAULT_QUERY } from '@kvartal/shared';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openStore } from '../../app/db/store.ts';
import { pruneChanges } from '../../app/repositories/changes.ts';
import { openLiveIndex } from '../../app/search/index.ts';
import { emptyConfig, postgresUrl } from '../support/store.ts';
import { FIRST_ID, listingRow, save } from './samples.ts';

const CHEAPEST_UNDER_100 = { ...DEFAULT_QUERY, sort: 'priceAsc', filters: { priceMax: 100 } };

/** An index whose timers the test moves, and a store that stands for another process. */
async function followedCatalogue() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const config = await emptyConfig();
  const [own, other] = [await openStore(config), await openStore(config)];
  await save(
    other,
    [10, 20, 30].map((price, serial) => listingRow(serial, { price })),
  );
  const index = openLiveIndex(own, pino({ level: 'silent' }));
  onTestFinished(async () => {
    await index.close();
    await Promise.all([own.close(), other.close()]);
    vi.useRealTimers();
  });
  const total = async () => (await index.count(DEFAULT_QUERY)).total;
  // Polling moves the fake timers on by its interval each time.
  const eventually = (read) => expect.poll(read, { timeout: 20_000 });
  expect(index.isReady()).toBe(false);
  expect(await total()).toBe(3);
  return { own, other, index, total, eventually };
}

test('a write of its own process is searchable once the write returns', async () => {
  const { own, total } = await followedCatalogue();
  await Promise.all([3, 4, 5].map((serial) => save(own, [listingRow(serial)])));
  expect(await total()).toBe(6);
});

test('another process’s writes arrive by polling', async () => {
  const { other, total, eventually } = await followedCatalogue();
  await save(
    other,
    Array.from({ length: 700 }, (_, serial) => listingRow(serial)),
  );
  await eventually(total).toBe(700);
});

test.each([
  ['is hidden', { price: 10, state: 'hidden' }, [20, 30]],
  ['fails a filter', { price: 500 }, [20, 30]],
  ['changes deal', { price: 10, dealType: 'rent' }, [20, 30]],
  ['moves in the order', { price: 25 }, [20, 25]],
])('a page is right when a listing %s before the next poll', async (_, change, prices) => {
  const { other, index } = await followedCatalogue();
  await save(other, [listingRow(0, change)]);
  const { items } = JSON.parse(await index.search(CHEAPEST_UNDER_100, { limit: 2 }));
  expect(items.map(({ price }) => price)).toEqual(prices);
});

test('it loads afresh when the log was pruned past it', async () => {
  const { other, total, eventually } = await followedCatalogue();
  await save(other, [listingRow(3)]);
  await save(other, [listingRow(4)]);
  await pruneChanges(other, Date.now() + 1);
  await eventually(total).toBe(5);
});

test('it loads afresh when the database goes back to an earlier state', async () => {
  const { other, total, eventually } = await followedCatalogue();
  await other.write(async ({ db }) => {
    await db.deleteFrom('listings').where('id', '=', FIRST_ID).execute();
    await db.deleteFrom('counters').execute();
  });
  await eventually(total).toBe(2);
});

test('it prunes the log, but for recent entries and the last old one', async () => {
  const { other, eventually } = await followedCatalogue();
  await save(other, [listingRow(4)]);
  await other.write(({ db }) => db.updateTable('changes').set({ at: 1 }).execute());
  await save(other, [listingRow(3)]);
  vi.advanceTimersByTime(10 * 60_000);
  const versions = () => other.reader.selectFrom('changes').select('version').execute();
  await eventually(versions).toEqual([{ version: 2 }, { version: 3 }]);
});

test('it is not ready while the log cannot be read, and then recovers', async () => {
  const { other, index, total, eventually } = await followedCatalogue();
  const rename = (from, to) =>
    other.write(({ db }) => db.schema.alterTable(from).renameTo(to).execute());
  await rename('counters', 'away');
  await eventually(() => index.isReady()).toBe(false);
  await rename('away', 'counters');
  await save(other, [listingRow(3)]);
  await eventually(total).toBe(4);
  expect(index.isReady()).toBe(true);
});

test.runIf(postgresUrl)('it carries on after its connections are cut', async () => {
  const { other, total, eventually } = await followedCatalogue();
  await other.write(({ db }) =>
    sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`.execute(db),
  );
  await vi.waitFor(() => save(other, [listingRow(3)]), 20_000);
  await eventually(total).toBe(4);
});
