import { DAY_MS } from '@kvartal/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { trySourceLock } from '../../app/catalogue/lock.ts';
import { undoRun } from '../../app/catalogue/recording/undo.ts';
import { retireSource } from '../../app/catalogue/source-changes.ts';
import { FetchRefused } from '../../app/collector/sources/snapshot.ts';
import { writeSetting } from '../../app/repositories/settings.ts';
import { collectorHealth } from '../../app/services/collector-health.ts';
import { dueSources, fetchAndRun } from '../../app/tasks/collect.ts';
import { importFeed } from '../catalogue/support.ts';
import { yrlFeed } from '../runs/support.ts';
import { importOffers } from '../support/runs.ts';
import { flats } from '../support/stock.ts';
import { emptyStore, startServer } from '../support/store.ts';

const statesAfter = async (store, days) =>
  (await collectorHealth(store, Date.now() + days * DAY_MS)).sources.map(({ state }) => state);

test('the collector is unwell while a source is held or failing, and well again after a good run', async () => {
  const { app, store } = await startServer();
  const healthAfter = async (offers, options = {}) => {
    await importOffers(store, 'A', offers, options);
    const response = await app.inject('/health/collector');
    return [response.statusCode, response.json().sources[0].state];
  };
  expect(await healthAfter(flats(120))).toEqual([200, 'ok']);
  expect(await healthAfter(flats(10))).toEqual([503, 'held']);
  expect(await healthAfter(flats(120), { at: 1 })).toEqual([503, 'failed']);
  expect(await healthAfter(flats(120))).toEqual([200, 'ok']);
  expect((await app.inject('/health/ready')).statusCode).toBe(200);
});

test('a scheduled source becomes overdue; any other is listed until it is retired', async () => {
  const store = await emptyStore();
  const schedule = { pattern: '0 4 * * *', sources: ['ran', 'never ran'], since: Date.now() };
  await store.write(({ db }) => writeSetting(db, 'schedule', schedule));
  for (const source of ['ran', 'by hand']) await importOffers(store, source, flats(1));
  expect(await statesAfter(store, 0)).toEqual(['ok', 'waiting', 'ok']);
  expect(await statesAfter(store, 1.1)).toEqual(['overdue', 'overdue', 'ok']);
  expect(await statesAfter(store, 8)).toEqual(['overdue', 'overdue', 'ok']);
  expect(await statesAfter(store, 15)).toEqual(['overdue', 'overdue', 'lapsed']);
  await retireSource(store, 'by hand');
  expect(await statesAfter(store, 15)).toEqual(['overdue', 'overdue']);
});

test('each source is judged by its own schedule, and is not overdue while it is being fetched', async () => {
  const store = await emptyStore();
  const [sources, patterns] = [
    ['hourly', 'rarely'],
    ['0 * * * *', '0 0 29 2 *'],
  ];
  const schedule = { pattern: '0 4 * * *', sources, patterns, since: Date.now() };
  await store.write(({ db }) => writeSetting(db, 'schedule', schedule));
  for (const source of sources) await importOffers(store, source, flats(1));
  expect(await statesAfter(store, 0.15)).toEqual(['overdue', 'ok']);
  const release = await trySourceLock(store, 'Hourly');
  onTestFinished(() => release());
  expect([(await statesAfter(store, 0.15))[0], (await statesAfter(store, 3))[0]]).toEqual([
    'running',
    'overdue',
  ]);
});

test('a source whose offers have lapsed is named', async () => {
  const store = await emptyStore();
  await importOffers(store, 'dead', flats(1), { at: Date.now() - 15 * DAY_MS });
  await importOffers(store, 'live', flats(1));
  expect(await statesAfter(store, 0)).toEqual(['lapsed', 'ok']);
});

test('a feed whose date and content stay the same for 14 days is frozen, and its offers stay', async () => {
  const store = await emptyStore();
  const states = [];
  for (const [day, dated, price] of [
    [0, 0, 9e6],
    [13, 0, 9e6],
    [14, 0, 9e6],
    [15, 0, 8e6],
    [29, 29, 8e6],
  ]) {
    const { lapsed } = await importFeed(store, 'A', day, yrlFeed(dated, price));
    states.push(`${await statesAfter(store, 0)} ${lapsed}`);
  }
  expect(states).toEqual(['ok 0', 'ok 0', 'frozen 0', 'ok 0', 'ok 0']);
});

test('a source that was refused is blocked until a fetch succeeds', async () => {
  const store = await emptyStore();
  const collect = (fetching) => fetchAndRun(store, fetching, { source: 'A', reading: {} });
  await collect(Promise.reject(new FetchRefused('a captcha', { blocked: true })));
  expect(await statesAfter(store, 0)).toEqual(['blocked']);
  const report = await collect(Promise.resolve({ inputs: [], whole: true, held: 'new layout' }));
  expect([report.error, await statesAfter(store, 0)]).toEqual(['new layout', ['held']]);
});

test('a run made with the clock a year ahead is named, and `runs undo` recovers', async () => {
  const store = await emptyStore();
  const source = { name: 'A', schedule: '0 4 * * *' };
  for (const name of ['A', 'B']) await importOffers(store, name, flats(1));
  onTestFinished(() => vi.useRealTimers());
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 365 * DAY_MS, shouldAdvanceTime: true });
  expect(await importOffers(store, 'A', flats(1))).toMatchObject({ lapsed: 1 });
  vi.useRealTimers();

  expect(await dueSources(store, [source])).toEqual([source]);
  expect((await importOffers(store, 'A', flats(1))).error).toContain('runs undo');
  expect((await statesAfter(store, 0))[0]).toBe('ahead');
  await undoRun(store, 'A');
  expect(await importOffers(store, 'A', flats(1))).toMatchObject({ status: 'applied' });
  expect(await statesAfter(store, 0)).toEqual(['ok', 'ok']);
  expect(await store.reader.selectFrom('listings').select('sourceCount').execute()).toEqual([
    { sourceCount: 2 },
  ]);
});
