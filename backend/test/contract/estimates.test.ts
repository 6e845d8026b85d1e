import { expect, test } from 'vitest';
import { ONE_BUILDING } from '../../../mobile/services/stand-in/index.ts';
import { onBothBackends } from './backends.ts';

onBothBackends((world) => {
  const open = (home) => world.guest.listing(world.ids[home]);

  test('an estimate is the weighted mean of its comparables’ adjusted prices', async () => {
    const { estimate, vsEstimatePct, priceVerdict } = await open('bargain');
    expect([estimate.price, vsEstimatePct, priceVerdict]).toEqual([12_000_000, -16.7, 'below']);
    const { comparables } = estimate;
    expect(comparables.map(({ id }) => id).sort()).toEqual(
      ['second', 'third', 'fifth', 'sixth', 'seventh', 'eighth', 'dear']
        .map((home) => world.ids[home])
        .sort(),
    );
    let logPrice = 0;
    for (const { price, adjustment } of comparables) {
      const ratio = adjustment.parts.reduce((product, { pct }) => product * (1 + pct / 100), 1);
      expect((price * ratio) / adjustment.price).toBeCloseTo(1, 2);
      logPrice += (adjustment.weightPct / 100) * Math.log(adjustment.price / estimate.price);
    }
    expect(logPrice).toBeCloseTo(0, 2);
  });

  test('cards say where a price stands, and search goes by that', async () => {
    const homes = ['bait', 'bargain', 'fifth', 'dear', 'sold'];
    const verdicts = await Promise.all(homes.map(async (home) => (await open(home)).priceVerdict));
    expect(verdicts).toEqual(['tooGood', 'below', 'within', 'above', null]);
    const cheap = [world.ids.bait, world.ids.bargain];
    expect(await world.found({ filters: { belowEstimate: true }, sort: 'bestValue' })).toEqual(
      cheap,
    );
    expect((await world.found({ sort: 'bestValue' })).at(-1)).toBe(world.ids.dear);
  });

  test('a page shows the building’s other homes and the market’s line, with the one that has gone', async () => {
    const { building, market } = await open('bargain');
    expect(building).toMatchObject({ liveCount: 8, goneCount: 1 });
    expect(building.homes.at(-1)).toMatchObject({ state: 'removed', daysOnMarket: 15 });
    expect(market).toMatchObject({ homeCount: 9, cutCount: 1 });
    expect(market.months[0].homeCount).toBe(9);
  });
}, ONE_BUILDING);
