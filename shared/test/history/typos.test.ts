import { expect, it } from 'vitest';
import { cardOf, chartOf, oneSeller, tableOf, told } from '../support/stories.ts';

it('draws 90 corrected next day to 9 around 9, with no arrow', () => {
  const listing = told('0 A=90, 1 A=9');
  expect([chartOf(listing), tableOf(listing)]).toEqual(['firstSeen 9', 'A 90!, A 90→9']);
  expect(cardOf(listing)).toEqual([9, null, 0]);
});

it.each([
  ['the price seen on more days', '0 A=9, 3 A=0.9', 4, 9, true],
  ['the later on a tie', '0 A=9, 3 A=0.9', 5, 0.9, false],
  ['a year as no more than a week', '0 A=9, 365 A=0.9', 370, 9, true],
  ['a new price after a week', '0 A=9, 365 A=0.9', 371, 0.9, false],
  ['the old price as soon as it is back', '0 A=9, 30 A=0.9, 60 A=9', 60, 9, false],
  ['the price that another offer agrees with', '0 A=9, 0 B=9.2, 1 A=0.9', 50, 9, false],
  ['that one even if it is the later', '0 A=90, 20 B=9.2, 21 A=9', 21, 9, false],
  ['the days when every site made the slip', '0 A=9, 0 B=9, 5 A=0.9, 5 B=0.9', 6, 9, true],
  ['a price that we saw over one that is reported', '-30 A?90, 0 A=9', 0, 9, false],
  ['a move of just under five times', '0 A=10, 9 A=2.01', 9, 2.01, false],
  ['no move of five times, whatever came before', '0 A=9, 1 A=10, 9 A=2', 9, 10, true],
])('believes %s', (_, story, today, millions, unsettled) => {
  expect(told(story, { today })).toMatchObject({ price: Math.round(millions * 1e6), unsettled });
});

it('lets a suspect set no headline, saving, arrow or step, and shows it marked', () => {
  const listing = told('0 A=10, 0 B=9.2, 1 A=9, 5 A=0.9');
  expect(listing).toMatchObject({
    price: 9e6,
    lastMove: { amount: -200_000 },
    saving: { amount: 200_000, cheapestSite: 'A' },
    sources: [
      { price: 900_000, believedPrice: 9e6, likelyTypo: true },
      { price: 9.2e6, believedPrice: 9.2e6, likelyTypo: false },
    ],
  });
  expect(chartOf(listing)).toBe('firstSeen 9.2, cut 9');
  expect(tableOf(listing)).toBe('A 10, B 9.2, A 10→9, A 9→0.9!');
  expect(told('0 A=9, 0 B=9.2, 5 B=92').saving).toBeNull();
});

it('measures a correction from the last believed price', () => {
  const listing = told('0 A=9, 10 A=0.9, 11 A=8.8');
  expect(listing.priceEvents.map(({ change, likelyTypo }) => [change, likelyTypo])).toEqual([
    [0, false],
    [0, true],
    [-200_000, true],
  ]);
  expect([chartOf(listing), cardOf(listing)]).toEqual([
    'firstSeen 9, cut 8.8',
    [8.8, -0.2, -2.222],
  ]);
});

it('measures the discount from the first believed price', () => {
  expect(cardOf(told('0 A=100, 1 A=10, 2 A=9'))).toEqual([9, -1, -10]);
});

it('follows a typo through a repost', () => {
  const listing = told('0 A=9, 10 A-, 10 A2=90', oneSeller('A', 'A2'));
  expect([cardOf(listing), tableOf(listing)]).toEqual([[9, null, 0], 'A 9, A 9→90!']);
});

it('gives no headline to an offer that never asked a believed price', () => {
  expect(cardOf(told('0 A=9, 0 B=9, 1 C=0.9'))).toEqual([9, null, 0]);
});
