import { DAY_MS } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { writeSetting } from '../../app/repositories/settings.ts';
import { collectorHealth } from '../../app/services/health.ts';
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

test('a scheduled source becomes overdue; one imported by hand is forgotten', async () => {
  const store = await emptyStore();
  const schedule = { pattern: '0 4 * * *', sources: ['ran', 'never ran'], since: Date.now() };
  await store.write(({ db }) => writeSetting(db, 'schedule', schedule));
  for (const source of ['ran', 'by hand']) await importOffers(store, source, flats(1));
  expect(await statesAfter(store, 0)).toEqual(['ok', 'waiting', 'ok']);
  expect(await statesAfter(store, 1.1)).toEqual(['overdue', 'overdue', 'ok']);
  expect(await statesAfter(store, 8)).toEqual(['overdue', 'overdue']);
});
