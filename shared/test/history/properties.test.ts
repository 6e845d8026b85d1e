import fc from 'fast-check';
import { expect, it } from 'vitest';
import { moscowDay } from '../../src/index.ts';
import { told } from '../support/stories.ts';

const ADVERTS = ['A', 'A2', 'B', 'B2', 'C'];
const SETTINGS = { seed: 1, numRuns: 600 };

const market = (prices) =>
  fc.record({
    actions: fc.array(
      fc.record({
        advert: fc.constantFrom(...ADVERTS),
        wait: fc.constantFrom(0, 0, 0, 1, 1, 10, 100),
        price: fc.constantFrom(...prices),
        sign: fc.constantFrom('=', '=', '=', '-', '-', '~'),
      }),
      { minLength: 1, maxLength: 25, size: 'max' },
    ),
    phones: fc.array(fc.constantFrom('+71', '+71', '+72'), { minLength: 5, maxLength: 5 }),
  });

/** Each site runs once a day, in this order. */
function play({ actions, phones }, sites = 'ABC') {
  const [live, lastDay, items] = [new Set(), new Map(), []];
  let day = 0;
  for (const { advert, wait, price, sign } of actions) {
    day += wait;
    if (lastDay.get(advert) === day) continue;
    lastDay.set(advert, day);
    const shown = sign === '=' || !live.delete(advert);
    if (shown) live.add(advert);
    const at = day + (sites.indexOf(advert[0]) + 1) / 4;
    items.push({ at, text: `${at} ${advert}${shown ? `=${price}` : sign}` });
  }
  const story = items.sort((a, b) => a.at - b.at).map(({ text }) => text);
  const offers = Object.fromEntries(ADVERTS.map((name, index) => [name, { phone: phones[index] }]));
  return told(story.join(', '), { offers, today: day + 0.9 });
}

const dayOf = (at) => moscowDay(Date.parse(at));
const TIMES = ['at', 'listedAt', 'from', 'until'];

it('shows the order of one day’s runs in no history', () => {
  const byDay = (value) =>
    JSON.stringify(value, (key, field) =>
      key === 'id' ? undefined : field && TIMES.includes(key) ? dayOf(field) : field,
    );
  const seen = (listing) => ({
    card: byDay([
      ['state', 'lapsed', 'price', 'lastMove', 'priceChangePct', 'saving', 'contactPhone'].map(
        (name) => listing[name],
      ),
      { listedAt: listing.listedAt },
    ]),
    lines: byDay([listing.priceSeries, listing.priceMoves, listing.siteSeries]),
    events: [...listing.priceEvents, ...listing.publicationEvents].map(byDay).sort(),
  });
  const property = fc.property(market([0.9, 8.5, 9, 9, 9.5, 90]), (story) => {
    const expected = seen(play(story));
    for (const order of ['CBA', 'BCA']) expect(seen(play(story, order))).toEqual(expected);
  });
  fc.assert(property, SETTINGS);
});

it('ends the chart at the headline, which is the lowest believed price of the live offers', () => {
  const property = fc.property(market([0.9, 8.5, 9, 9.5, 90]), (story) => {
    const { price, state, lapsed, sources, priceSeries } = play(story);
    const prices = priceSeries.map((step) => step.price);
    const live = sources.filter(({ active }) => active).map(({ believedPrice }) => believedPrice);
    expect(state === 'active' && !lapsed).toBe(live.length > 0);
    if (live.length > 0) expect(price).toBe(Math.min(...live));
    expect(prices.slice(state === 'removed' ? -2 : -1)).toEqual(
      state === 'removed' ? [price, null] : [price],
    );
    expect(prices.filter((value, index) => value === prices[index - 1])).toEqual([]);
    const times = priceSeries.map(({ at }) => at);
    expect(times).toEqual([...times].sort());
  });
  fc.assert(property, SETTINGS);
});

it('never points the arrow against the day’s move of the headline', () => {
  const property = fc.property(market([8, 8.5, 9, 9.5]), (story) => {
    const { lastMove, priceSeries } = play(story);
    const prices = priceSeries.flatMap(({ price }) => price ?? []);
    const before = prices.findLast((price) => price !== prices.at(-1));
    if (lastMove) expect(lastMove.amount).toBe(prices.at(-1) - before);
  });
  fc.assert(property, SETTINGS);
});
