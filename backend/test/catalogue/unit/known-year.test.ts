import { expect, test } from 'vitest';
import { Market } from '../../../bench/truth/market.ts';
import { replay } from '../../../bench/truth/replay.ts';
import { findMisses } from '../../../bench/truth/score.ts';
import { STORIES } from '../../../bench/truth/stories.ts';
import { emptyStore } from '../../support/store.ts';

test('a season of known homes has no false merge, and 99% of its listings are exact', async () => {
  const market = new Market({ homes: 300, days: 70, seed: 1 });
  const listings = await replay(await emptyStore(), market);
  const count = (fault, among = listings) =>
    findMisses(market, among).filter((miss) => miss.fault === fault).length;
  expect(market.sales.map(({ story }) => story)).toEqual(
    expect.arrayContaining([...Object.keys(STORIES), 'reused id', 'twin', 'near-twin']),
  );
  expect(count('false merge')).toBe(0);
  expect(count('missed merge')).toBeLessThanOrEqual(market.sales.length / 100);
  expect(count('wrong history')).toBeLessThanOrEqual(market.sales.length / 100);

  // The score notices a spoilt catalogue.
  const [first, second, ...rest] = listings;
  const joined = { ...first, sources: [...first.sources, ...second.sources] };
  const spoilt = [joined, second, ...rest.map((listing) => ({ ...listing, priceSeries: [] }))];
  expect(count('false merge', spoilt)).toBe(1);
  expect(count('missed merge', spoilt)).toBeGreaterThan(count('missed merge'));
  expect(count('wrong history', spoilt)).toBeGreaterThan(market.sales.length / 2);
});
