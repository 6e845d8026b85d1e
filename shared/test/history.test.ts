import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, describeHistory, ownHistoryEntry, priceStanding } from '../src/index.ts';

const MIDNIGHT_IN_MOSCOW = Date.UTC(2026, 1, 1, 21);
const KINDS = { '+': 'published', '=': 'priceChanged', '-': 'removed', '^': 'republished' };

/** "2 A=850": on day 2, site A's price changes to 850. "A2" is a second seller on site A. */
function history(text) {
  return text.split(', ').map((item) => {
    const [, day, site, seller, sign, price] = /^([\d.]+) ([A-Z])(\d?)([+=^-])(\d+)$/.exec(item);
    return {
      at: MIDNIGHT_IN_MOSCOW + Math.round(day * DAY_MS),
      kind: KINDS[sign],
      line: site.charCodeAt(0) * 10 + Number(seller),
      sourceSite: site,
      price: Number(price),
    };
  });
}

const described = (text) => describeHistory('7', history(text));
const steps = (series) =>
  series.map((step) => `${step.cause} ${step.price}${step.likelyTypo ? '?' : ''}`).join(', ');

describe('the chart', () => {
  it.each([
    ['two points within one day', '0.1 A+900, 0.2 A=850', 'firstSeen 900, cut 850'],
    ['only the close of a day', '0 A+900, 1.1 A=800, 1.9 A=850', 'firstSeen 900, cut 850'],
    ['no step for a day that ends as it began', '0 A+900, 1.1 A=800, 1.9 A=900', 'firstSeen 900'],
    [
      'days that end at midnight in Moscow',
      '0 A+900, 1.99 A=800, 2.01 A=850',
      'firstSeen 900, cut 800, raised 850',
    ],
    ['no step for a dearer site', '0 A+900, 1 B+920, 2 B=910, 3 B-910', 'firstSeen 900'],
    [
      'a cheaper site, and its end',
      '0 A+900, 1 B+880, 2 B-880',
      'firstSeen 900, cheaperSite 880, cheapestEnded 900',
    ],
    ['a raise up to the next site', '0 A+900, 1 B+920, 2 A=990', 'firstSeen 900, raised 920'],
    ['one opening for sites seen at once', '0 B+920, 0 A+900', 'firstSeen 900'],
    [
      'a gap off the market',
      '0 A+900, 1 A-900, 3 A^900',
      'firstSeen 900, removed null, republished 900',
    ],
    [
      'a cut on the day of removal',
      '0 A+900, 1.1 A=850, 1.2 A-850',
      'firstSeen 900, cut 850, removed null',
    ],
    [
      'no price between the offers of a home withdrawn in one day',
      '0 A+900, 0 B+920, 0 C+950, 1.1 A-900, 1.2 B-920, 1.3 C-950',
      'firstSeen 900, removed null',
    ],
    ['a site imported with an earlier date', '5 A+900, 1 B+950', 'firstSeen 950, cheaperSite 900'],
    ['a typo and its correction', '0 A+900, 1 A=90, 2 A=880', 'firstSeen 900, cut 90?, raised 880'],
    ['an opening typo', '0 A+90, 1 A=900, 2 A=880', 'firstSeen 90?, raised 900, cut 880'],
  ])('shows %s', (_, text, expected) => {
    expect(steps(described(text).priceSeries)).toBe(expected);
  });

  it('draws each site on its own', () => {
    const { siteSeries } = described('0 A+900, 1 B+950, 2 B=940, 3 A-900');
    expect(siteSeries.map((site) => `${site.sourceSite}: ${steps(site.steps)}`)).toEqual([
      'A: firstSeen 900, removed null',
      'B: firstSeen 950, cut 940',
    ]);
  });
});

describe('the card', () => {
  it.each([
    ['a first sighting is no change', '0 A+1000', 1000, undefined, 0],
    ['a cut', '0 A+1000, 1 A=900', 900, -100, -10],
    ['a raise after a cut', '0 A+1000, 1 A=900, 2 A=950', 950, 50, -5],
    ['a raise and then a cut is no discount', '0 A+1000, 1 A=1200, 2 A=1100', 1100, -100, 10],
    ['a dearer first sighting keeps the arrow', '0 A+1000, 1 A=900, 2 B+990', 900, -100, -10],
    ['a cheaper site is no cut', '0 A+1000, 1 A=900, 2 B+800', 800, undefined, 0],
    ['a dearer copy that is cut is no discount', '0 A+900, 1 B+1000, 2 B=900', 900, undefined, 0],
    [
      'the end of the cheapest clears the arrow',
      '0 A+1000, 0 B+1100, 1 A=900, 2 A-900',
      1100,
      undefined,
      0,
    ],
    [
      'one day’s cut on two sites is one cut',
      '0 A+1000, 0 B+1000, 1.1 A=900, 1.2 B=890',
      890,
      -110,
      -11,
    ],
    ['a cut made during a pause', '0 A+1000, 1 A-1000, 2 A=900, 3 A^900', 900, -100, -10],
    ['a seller’s cheaper repost is a cut', '0 A+1000, 1 A-1000, 2 A^900', 900, -100, -10],
    ['another seller’s cheaper repost is not', '0 A+1000, 1 A-1000, 2 A2+900', 900, undefined, 0],
    ['a removed listing keeps its last price', '0 A+1000, 1 A=900, 2 A-900', 900, -100, -10],
    [
      'one day’s withdrawal is no raise',
      '0 A+900, 0 B+950, 1.1 A-900, 1.2 B-950',
      900,
      undefined,
      0,
    ],
    [
      'a later withdrawal keeps the dearer price',
      '0 A+900, 0 B+950, 1 A-900, 2 B-950',
      950,
      undefined,
      0,
    ],
    ['a cut within a rise is no arrow', '0 A+900, 0 B+1000, 1 A=1100, 1 B=950', 950, undefined, -5],
    ['a move of five times is a typo', '0 A+1000, 1 A=200', 200, undefined, null],
    ['a move of just under five times is not', '0 A+1000, 1 A=201', 201, -799, -79.9],
    ['a corrected typo is no cut', '0 A+1000, 1 A=10000, 2 A=1000', 1000, undefined, 0],
    ['an opening typo is no first price', '0 A+10000, 1 A=1000, 2 A=900', 900, -100, -10],
    ['the smallest cut is below zero', '0 A+100000000, 1 A=99999999', 99_999_999, -1, -1e-6],
  ])('%s', (_, text, price, moved, pct) => {
    const standing = priceStanding(history(text));
    expect([standing.price, standing.lastMove?.amount, standing.priceChangePct]).toEqual([
      price,
      moved,
      pct,
    ]);
  });

  it('has nothing for a draft', () => expect(priceStanding([])).toBeNull());
});

describe('events', () => {
  const timeline = ({ publicationEvents }) =>
    publicationEvents.map(({ kind, sourceSite }) => `${kind} ${sourceSite}`).join(', ');
  const prices = ({ priceEvents }) =>
    priceEvents.map(({ oldPrice, newPrice, likelyTypo }) => [oldPrice, newPrice, likelyTypo]);

  it('name the site, or none for the whole listing', () => {
    const detail = described('0 A+900, 1 B+920, 2 A=90, 3 A-90, 4 B-920, 5 B^910');
    expect(timeline(detail)).toBe(
      'published A, published B, priceChanged A, removed A, removed B, removed null, republished B, republished null, priceChanged B',
    );
    expect(prices(detail)).toEqual([
      [null, 900, false],
      [null, 920, false],
      [900, 90, true],
      [920, 910, false],
    ]);
  });

  it('date a publication as the site does, and its price as we saw it', () => {
    const [entry] = history('0 A+900');
    const detail = describeHistory('7', [{ ...entry, publishedAt: Date.UTC(2025, 0, 1) }]);
    expect([detail.publicationEvents[0].at, detail.priceEvents[0].at]).toEqual([
      '2025-01-01T00:00:00.000Z',
      '2026-02-01T21:00:00.000Z',
    ]);
  });

  it('of an owner have no site and come once each', () => {
    const entries = history('0 A+900, 1 A=850, 2 A-850, 3 A^800').map(({ kind, price, at }) =>
      ownHistoryEntry(kind, price, at),
    );
    const detail = describeHistory('7', entries);
    expect(timeline(detail)).toBe(
      'published null, priceChanged null, removed null, republished null, priceChanged null',
    );
    expect(prices(detail)).toHaveLength(3);
    expect(detail.siteSeries).toEqual([]);
  });
});

it('ends the chart at the headline, which is the lowest live price, whatever sellers do', () => {
  const action = fc.record({
    line: fc.integer({ min: 0, max: 3 }),
    hours: fc.constantFrom(0, 0, 1, 24, 100),
    price: fc.constantFrom(90, 850, 900, 950, 9000),
    ends: fc.boolean(),
  });
  const property = fc.property(
    fc.array(action, { minLength: 1, maxLength: 30, size: 'max' }),
    (actions) => {
      const live = new Map();
      const entries = [];
      let at = MIDNIGHT_IN_MOSCOW;
      for (const { line, hours, price, ends } of actions) {
        at += hours * 3_600_000;
        const entry = { at, line, sourceSite: `site${line % 3}`, price, kind: 'priceChanged' };
        if (!live.has(line))
          entry.kind = entries.some((past) => past.line === line) ? 'republished' : 'published';
        else if (ends) Object.assign(entry, { kind: 'removed', price: live.get(line) });
        if (entry.kind === 'removed') live.delete(line);
        else live.set(line, price);
        entries.push(entry);
      }
      const { price, endedAt } = priceStanding(entries);
      const prices = describeHistory('7', entries).priceSeries.map((step) => step.price);
      expect(endedAt === null).toBe(live.size > 0);
      if (live.size > 0)
        expect([price, prices.at(-1)]).toEqual(Array(2).fill(Math.min(...live.values())));
      else expect(prices.slice(-2)).toEqual([price, null]);
      expect(prices.filter((value, index) => value === prices[index - 1])).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
