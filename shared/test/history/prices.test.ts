import { describe, expect, it } from 'vitest';
import { deriveOwn, describeOwn, listingDetailSchema, toIsoTime } from '../../src/index.ts';
import {
  cardOf,
  chartOf,
  dayAt,
  listingOf,
  oneSeller,
  storyOffers,
  tableOf,
  timelineOf,
  told,
} from '../support/stories.ts';

describe('the chart', () => {
  it.each([
    ['two points within one day', '0.1 A=9, 0.2 A=8.5', 'firstSeen 9, cut 8.5'],
    ['only the close of a day', '0 A=9, 1.1 A=8, 1.9 A=8.5', 'firstSeen 9, cut 8.5'],
    ['no step for a day that ends as it began', '0 A=9, 1.1 A=8, 1.9 A=9', 'firstSeen 9'],
    [
      'days that end at midnight in Moscow',
      '0 A=9, 1.99 A=8, 2.01 A=8.5',
      'firstSeen 9, cut 8, raised 8.5',
    ],
    ['no step for a dearer site', '0 A=9, 1 B=9.2, 2 B=9.1, 3 B-', 'firstSeen 9'],
    [
      'a cheaper site, and its end',
      '0 A=9, 1 B=8.8, 2 B-',
      'firstSeen 9, cheaperSite 8.8, cheapestEnded 9',
    ],
    ['a raise up to the next site', '0 A=9, 1 B=9.2, 2 A=9.9', 'firstSeen 9, raised 9.2'],
    ['one opening point for two sites on one day', '0.1 A=12, 0.6 B=11.4', 'firstSeen 11.4'],
    ['a gap off the market', '0 A=9, 1 A-, 3 A=9', 'firstSeen 9, removed null, republished 9'],
    ['no gap between one day’s runs', '0 A=9, 1.1 A-, 1.6 B=9', 'firstSeen 9'],
    [
      'a cut on the day of removal',
      '0 A=9, 1.1 A=8.5, 1.2 A-',
      'firstSeen 9, cut 8.5, removed null',
    ],
    [
      'no price between the offers of a home withdrawn in one day',
      '0 A=9, 0 B=9.2, 0 C=9.5, 1.1 A-, 1.2 B-, 1.3 C-',
      'firstSeen 9, removed null',
    ],
    ['a site imported with an earlier date', '5 A=9, 1 B=9.5', 'firstSeen 9.5, cheaperSite 9'],
  ])('shows %s', (_, story, expected) => expect(chartOf(told(story))).toBe(expected));

  it('draws each site on its own', () => {
    const { siteSeries } = told('0 A=9, 1 B=9.5, 2 B=9.4, 3 A-');
    expect(
      siteSeries.map(({ sourceSite, steps }) => [sourceSite, chartOf({ priceSeries: steps })]),
    ).toEqual([
      ['A', 'firstSeen 9, removed null'],
      ['B', 'firstSeen 9.5, cut 9.4'],
    ]);
  });
});

describe('the price, the arrow and the discount', () => {
  it.each([
    ['a first sighting is no change', '0 A=10', [10, null, 0]],
    ['a cut', '0 A=10, 1 A=9', [9, -1, -10]],
    ['a raise after a cut', '0 A=10, 1 A=9, 2 A=9.5', [9.5, 0.5, -5]],
    ['a raise and then a cut is no discount', '0 A=10, 1 A=12, 2 A=11', [11, -1, 10]],
    ['a dearer first sighting keeps the arrow', '0 A=10, 1 A=9, 2 B=9.9', [9, -1, -10]],
    ['a cheaper site is no cut', '0 A=10, 1 A=9, 2 B=8', [8, null, 0]],
    ['nor is one that opens on the same day', '0.1 A=12, 0.6 B=11.4', [11.4, null, 0]],
    ['a dearer copy that is cut is no discount', '0 A=9, 1 B=10, 2 B=9', [9, null, 0]],
    ['the end of the cheapest clears the arrow', '0 A=10, 0 B=11, 1 A=9, 2 A-', [11, null, 0]],
    [
      'one day’s cut on two sites is one cut',
      '0 A=10, 0 B=10, 1.1 A=9, 1.2 B=8.9',
      [8.9, -1.1, -11],
    ],
    [
      'no drop arrow on a day when the price rose',
      '0 A=9, 0 B=10, 1.1 A-, 1.6 B=9.8',
      [9.8, null, -2],
    ],
    ['a cut within a rise is no arrow', '0 A=9, 0 B=10, 1 A=11, 1 B=9.5', [9.5, null, -5]],
    ['a cheaper return is a cut', '0 A=10, 1 A-, 2 A=9', [9, -1, -10]],
    ['another seller’s cheaper advert is not', '0 A=10, 1 A-, 2 A2=9', [9, null, 0]],
    ['a removed listing keeps its last price', '0 A=10, 1 A=9, 2 A-', [9, -1, -10]],
    ['one day’s withdrawal is no raise', '0 A=9, 0 B=9.5, 1.1 A-, 1.2 B-', [9, null, 0]],
    ['a later withdrawal keeps the dearer price', '0 A=9, 0 B=9.5, 1 A-, 2 B-', [9.5, null, 0]],
    ['the smallest cut is below zero', '0 A=100, 1 A=99.999999', [99.999999, -1e-6, -1e-6]],
  ])('%s', (_, story, expected) => expect(cardOf(told(story))).toEqual(expected));

  it('lists each of one day’s edits, and points the arrow as the last one went', () => {
    const listing = told('0 A=10, 1.1 A=9, 1.5 A=9.5');
    expect(tableOf(listing)).toBe('A 10, A 10→9, A 9→9.5');
    expect(chartOf(listing)).toBe('firstSeen 10, cut 9.5');
    expect(listing.priceMoves.map(({ amount }) => amount)).toEqual([-1e6, 5e5]);
    expect(listing.lastMove).toEqual(listing.priceMoves[1]);
  });
});

describe('a seller’s price line', () => {
  const owner = (phone) => ({ sellerType: 'owner', phone });
  const named = (sellerName, phone) => ({ sellerName, phone });

  it.each([
    ['the same phone', 'A2', { phone: '+71' }, { phone: '+71' }, true],
    ['the same phone on another site', 'B', { phone: '+71' }, { phone: '+71' }, true],
    ['an owner under another phone', 'A2', owner('+71'), owner('+72'), true],
    ['an owner on another site', 'B', owner(null), owner('+72'), true],
    ['the same name', 'A2', named('Анна', '+71'), named('анна', '+72'), true],
    ['nobody named', 'A2', { phone: null }, { phone: null }, true],
    ['the same name on another site', 'B', named('Анна', null), named('Анна', null), false],
    ['another phone', 'A2', { phone: '+71' }, { phone: '+72' }, false],
  ])('goes on or not through a repost with %s', (_, repost, before, after, goesOn) => {
    for (const day of [5.1, 5.5, 9]) {
      const offers = { A: before, [repost]: after };
      const listing = told(`0 A=10, 5.5 A-, ${day} ${repost}=9`, { offers });
      expect(cardOf(listing)).toEqual(goesOn ? [9, -1, -10] : [9, null, 0]);
      expect(tableOf(listing)).toBe(`A 10, ${repost[0]} ${goesOn ? '10→' : ''}9`);
    }
  });

  it('goes on through a new advert that overlaps the old one, with no event twice', () => {
    const listing = told('0 A=10, 5 A2=9, 8 A=9, 19 A-', oneSeller('A', 'A2'));
    expect(tableOf(listing)).toBe('A 10, A 10→9');
    expect(timelineOf(listing)).toBe('published A, republished A, priceChanged A');
    expect([chartOf(listing), cardOf(listing)]).toEqual(['firstSeen 10, cut 9', [9, -1, -10]]);
  });

  it.each([
    ['overlap for more than 14 days', '0 A=10, 5 A2=9, 20 A-', 'A 10, A 9'],
    ['were live together on two sites', '0 A=10, 5 B=9, 8 A-', 'A 10, B 9'],
    ['came in one run', '0 A=10, 0 A2=9, 5 A-', 'A 10, A 9'],
  ])('is two lines if the adverts %s', (_, story, table) => {
    const listing = told(story, oneSeller('A', 'A2', 'B'));
    expect([tableOf(listing), cardOf(listing)]).toEqual([table, [9, null, 0]]);
  });

  it('goes on on each site that the seller moves to in one day', () => {
    const listing = told('0 A=10, 5 A-, 6 B=9, 6 C=8.9', oneSeller('A', 'B', 'C'));
    expect(cardOf(listing)).toEqual([8.9, -1.1, -11]);
  });

  it('gives a site its first price even where the line’s price stays', () => {
    const listing = told('0 A=10, 5 A-, 7 B=10', oneSeller('A', 'B'));
    expect(tableOf(listing)).toBe('A 10, B 10');
    expect(timelineOf(listing)).toBe(
      'published A, removed A, removed null, published B, republished null',
    );
  });
});

describe('events', () => {
  it('name the site, or none for the whole listing', () => {
    const listing = told('0 A=9, 1 B=9.2, 2 A=8, 3 A-, 4 B-, 5 B=9.1');
    expect(timelineOf(listing)).toBe(
      'published A, published B, priceChanged A, removed A, removed B, removed null, republished B, republished null, priceChanged B',
    );
    expect(tableOf(listing)).toBe('A 9, B 9.2, A 9→8, B 9.2→9.1');
    listingDetailSchema.parse(listing);
  });

  it('come once, however often a price is seen', () => {
    expect(tableOf(told('0 A=9, 1 A=9, 2 A=8, 3 A=8'))).toBe('A 9, A 9→8');
  });

  it('date a publication as the site does, and its price as we saw it', () => {
    const { offers, now } = storyOffers('0 A=9');
    const listing = listingOf([{ ...offers[0], firstSeenAt: dayAt(-30) }], now);
    expect([
      listing.publicationEvents[0].at,
      listing.priceEvents[0].at,
      listing.daysOnMarket,
    ]).toEqual([toIsoTime(dayAt(-30)), toIsoTime(dayAt(0)), 30]);
  });
});

describe('prices that a site reports', () => {
  it.each([
    ['before our first sighting', '-20 A?10, -9 A?9, 0 A=9', 'A 10?, A 10→9?'],
    ['between two sightings', '0 A=10, 3 A?9.5, 4 A?9, 5 A=9', 'A 10, A 10→9.5?, A 9.5→9?'],
    ['that came and went unseen', '0 A=10, 3 A?9, 4 A?10', 'A 10, A 10→9?, A 9→10?'],
    ['told again on every page', '-9 A?10, -9 A?9, -9 A?10, -9 A?9, 0 A=9', 'A 10?, A 10→9?'],
    ['that we had seen already', '0 A=10, 5.1 A=9, 5.5 A?9', 'A 10, A 10→9'],
    ['dated before we last saw the old one', '-9 A?10, 0.1 A?9, 0.5 A=10, 1 A=9', 'A 10?, A 10→9'],
    ['that we have not seen since', '0 A=10, 3 A?9', 'A 10'],
    ['while the advert was gone', '0 A=10, 2 A-, 3 A?9.5, 5 A=9', 'A 10, A 10→9'],
    ['while it had lapsed', '0 A=10, 3 A?9.5, 14 A~, 20 A?9, 30 A=9', 'A 10, A 10→9.5?, A 9.5→9?'],
  ])('join the table with no event twice: %s', (_, story, table) => {
    expect(tableOf(told(story))).toBe(table);
  });

  it('set the arrow and the discount, are marked on the chart, and add no days', () => {
    const listing = told('-20 A?10, -9 A?9, 0 A=9', { today: 3 });
    expect(cardOf(listing)).toEqual([9, -1, -10]);
    expect(listing.priceSeries.map(({ reported }) => reported)).toEqual([true, true]);
    expect(listing.daysOnMarket).toBe(3);
  });

  it('are not told again by a repost that carries them', () => {
    const story = '0 A=10, 5 A=9, 9 A-, 0 A2?10, 5 A2?9, 12 A2=9';
    expect(tableOf(told(story, oneSeller('A', 'A2')))).toBe('A 10, A 10→9');
  });
});

describe('a user’s own listing', () => {
  const actions = (...rows) =>
    rows.map(([day, kind, millions]) => ({ at: dayAt(day), kind, price: millions * 1e6 }));
  const paused = [
    [0, 'published', 10],
    [1, 'removed', 10],
    [2, 'priceChanged', 9],
  ];

  it('keeps a price that was edited during a pause out of its history', () => {
    expect(tableOf(describeOwn('7', actions(...paused)))).toBe('null 10');
    expect(deriveOwn(actions(...paused))).toMatchObject({
      price: 9e6,
      lastAskedPrice: 10e6,
      lastMove: null,
    });
  });

  it('shows that price on resume, with each event once and no site', () => {
    const resumed = actions(...paused, [3, 'republished', 9]);
    const detail = describeOwn('7', resumed);
    expect(timelineOf(detail)).toBe(
      'published null, removed null, republished null, priceChanged null',
    );
    expect([detail.priceEvents[1].at, detail.siteSeries]).toEqual([toIsoTime(dayAt(3)), []]);
    expect(cardOf(deriveOwn(resumed))).toEqual([9, -1, -10]);
    expect(deriveOwn(resumed).lastAskedPrice).toBeNull();
  });

  it('has two points for an edit in the very millisecond of publishing', () => {
    const edited = actions([0, 'published', 9], [0, 'priceChanged', 8.5]);
    expect(chartOf(describeOwn('7', edited))).toBe('firstSeen 9, cut 8.5');
  });

  it('is always believed, and gets no discount from a typo', () => {
    const edited = actions([0, 'published', 90], [30, 'priceChanged', 9]);
    expect(cardOf(deriveOwn(edited))).toEqual([9, null, 0]);
    expect(tableOf(describeOwn('7', edited))).toBe('null 90!, null 90→9');
  });
});
