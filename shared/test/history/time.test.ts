import { describe, expect, it } from 'vitest';
import { deriveOwn, toIsoTime } from '../../src/index.ts';
import { cardOf, chartOf, dayAt, timelineOf, told } from '../support/stories.ts';

const iso = (day) => toIsoTime(dayAt(day));

describe('days on the market', () => {
  it.each([
    ['20 on, 60 off and 10 on', '0 A=9, 20 A-, 80 A=9', 90, 30],
    ['two sites at once', '0 A=9, 5 B=9, 20 A-, 30 B-', 90, 30],
    ['one site after another', '0 A=9, 20 A-, 25 B=9', 35, 30],
    ['the hours between two sites’ runs', '0 A=9, 20.1 A-, 20.9 B=9', 30, 30],
    ['until a lapse', '0 A=9, 30 A~', 604, 30],
    ['a lapse and a later sighting', '0 A=9, 20 A~, 200 A=9', 210, 30],
    ['a lapse and a later removal', '0 A=9, 30 A~, 50 A-', 60, 30],
  ])('count %s', (_, story, today, days) => {
    expect(told(story, { today })).toMatchObject({ daysOnMarket: days, listedAt: iso(0) });
  });
});

describe('a spell', () => {
  it('goes on after 89 days off', () => {
    expect(told('0 A=10, 20 A-, 109 A=9', { today: 114 })).toMatchObject({
      listedAt: iso(0),
      daysOnMarket: 25,
      priceChangePct: -10,
    });
  });

  it('starts anew after 90, while the first sighting and the chart keep the past', () => {
    const listing = told('0 A=10, 20 A-, 110 A=9, 112 A=8.1', { today: 115 });
    expect(listing).toMatchObject({
      firstSeenAt: iso(0),
      listedAt: iso(110),
      daysOnMarket: 5,
      priceChangePct: -10,
    });
    expect(chartOf(listing)).toBe('firstSeen 10, removed null, republished 9, cut 8.1');
  });

  it('starts anew for a user’s listing too, which then enters the catalogue again', () => {
    const actions = [
      [0, 'published'],
      [20, 'removed'],
      [110, 'republished'],
    ];
    expect(
      deriveOwn(actions.map(([day, kind]) => ({ at: dayAt(day), kind, price: 9e6 }))),
    ).toMatchObject({
      firstSeenAt: dayAt(0),
      listedAt: dayAt(110),
      enteredAt: dayAt(110),
    });
  });
});

describe('a lapsed offer', () => {
  it('sets no price, saving or source count', () => {
    const listing = told('0 A=9, 0 B=10, 20 A~', { today: 25 });
    expect(listing).toMatchObject({
      lapsed: false,
      saving: null,
      sourceCount: 1,
      lastCheckedAt: iso(25),
      sources: [{ active: true }, { active: false, lapsed: true, lastSeenAt: iso(6) }],
    });
    expect([cardOf(listing), chartOf(listing)]).toEqual([
      [10, null, 0],
      'firstSeen 9, cheapestLapsed 10',
    ]);
    expect(timelineOf(listing)).toBe('published A, published B');
  });

  it('leaves a listing that has no other in its state, with no removal', () => {
    const listing = told('0 A=9, 0 B=9, 3 B-, 20 A~', { today: 600 });
    expect(listing).toMatchObject({
      state: 'active',
      lapsed: true,
      price: 9e6,
      lastCheckedAt: iso(6),
    });
    expect([chartOf(listing), timelineOf(listing)]).toEqual([
      'firstSeen 9',
      'published A, published B, removed B',
    ]);
  });

  it('makes no return when it is seen again', () => {
    const listing = told('0 A=10, 20 A~, 200 A=9');
    expect(timelineOf(listing)).toBe('published A, priceChanged A');
    expect([listing.lapsed, cardOf(listing)]).toEqual([false, [9, -1, -10]]);
  });

  it.each([
    ['0 A=9, 0 B=9, 20 A~', []],
    ['0 A=9, 20 A~', [{ from: iso(20), until: null }]],
    ['0 A=9, 20 A~, 50 A=9', [{ from: iso(20), until: iso(50) }]],
    ['0 A=9, 0 B=9, 9 B-, 20 A~, 50 C=8', [{ from: iso(20), until: iso(50) }]],
    ['0 A=9, 20 A~, 50 A-, 60 A=9', [{ from: iso(20), until: iso(50) }]],
  ])('leaves no price known while it is the only one: %s', (story, lapses) => {
    expect(told(story).lapses).toEqual(lapses);
  });

  it.each(['0 A=9, 20 A~, 50 A-', '0 A=9, 0 B=9, 20 A~, 50 B-'])(
    'does not keep %s from ending',
    (story) => {
      const listing = told(story);
      expect(listing).toMatchObject({ state: 'removed', lapsed: false });
      expect(listing.publicationEvents.at(-1)).toMatchObject({
        kind: 'removed',
        sourceSite: null,
        at: iso(50),
      });
    },
  );
});
