import { expect, it } from 'vitest';
import { cardOf, chartOf, tableOf, timelineOf } from '../../../shared/test/support/stories.ts';
import { emptyCatalogue, flat } from './support.ts';

const at = (id, millions, change = {}) => flat(id, { price: millions * 1e6, ...change });
const owner = (phone) => ({ sellerType: 'owner', phone });

/** Each day has the stock of each site that runs, and the sites run in the order given. */
async function play(days, order) {
  const { force, listings } = await emptyCatalogue();
  for (const [day, stocks] of days.entries())
    for (const [turn, site] of [...order].entries())
      if (stocks[site]) await force(site, day + turn / 4, stocks[site]);
  const [listing, ...others] = await listings();
  expect(others).toEqual([]);
  const events = [tableOf, timelineOf].map((tell) => tell(listing).split(', ').sort());
  return { card: cardOf(listing), chart: chartOf(listing), events };
}

it.each([
  [
    'two sites that open on one day give one point',
    [{ A: [at('a', 12)], B: [at('b', 11.4)] }],
    { card: [11.4, null, 0], chart: 'firstSeen 11.4' },
  ],
  [
    'a cut on the day that a cheaper offer ends is no drop',
    [
      { A: [at('a', 9)], B: [at('b', 10)] },
      { A: [], B: [at('b', 9.8)] },
    ],
    { card: [9.8, null, -2], chart: 'firstSeen 9, cheapestEnded 9.8' },
  ],
  [
    'an owner who moves to another site and phone continues the price',
    [
      { A: [at('a', 10, owner('+79000000001'))], B: [] },
      { A: [], B: [at('b', 9, owner('+79000000002'))] },
    ],
    { card: [9, -1, -10], chart: 'firstSeen 10, cut 9' },
  ],
  [
    '90 that is corrected next day is a chart around 9',
    [{ A: [at('a', 90)] }, { A: [at('a', 9)] }],
    { card: [9, null, 0], chart: 'firstSeen 9' },
  ],
])('%s, whichever site runs first', async (_, days, expected) => {
  const first = await play(days, 'AB');
  expect(first).toMatchObject(expected);
  expect(await play(days, 'BA')).toEqual(first);
});

it('believes a suspect price on the day that it has been seen as long, with no new observation', async () => {
  const { run, listings } = await emptyCatalogue();
  const shown = [];
  for (const [day, millions] of [9, 9, 9, 0.9, 0.9, 0.9, 0.9].entries()) {
    await run('A', day, [at('a', millions)]);
    const [{ price, priceSeries }] = await listings();
    expect(priceSeries).toMatchObject([{ price }]);
    shown.push(price / 1e6);
  }
  expect(shown).toEqual([9, 9, 9, 9, 9, 0.9, 0.9]);
});
