import { DAY_MS } from '@kvartal/shared';
import { DAY_ZERO as START, told } from '../../shared/test/support/stories';
import {
  chartGeometry,
  knownUntil,
  labelCentre,
  monthAt,
  RUN_OUT,
  stepIndexAt,
  stepPath,
} from '../features/listing/history/chart-geometry';
import { priceScaleOf } from '../features/listing/history/chart-scale';
import { historySentence } from '../features/listing/history/history-sentence';
import { changeText, newestFirst } from '../features/listing/history/history-texts';
import { timelineEntries } from '../features/listing/history/timeline-entries';
import { i18n } from '../locales';

const NOW = START + 100 * DAY_MS;
/** One point across is one day. */
const PLOT = { left: 0, right: 100 + RUN_OUT, top: 0, bottom: 150 };

/** Day 0 of a story is 3 February 2026. A digit after the site is another seller. */
const history = (story, options = {}) => ({
  ...told(story, { today: 100, ...options }),
  daysOnMarket: 64,
});

const chart = (script, now = NOW) => chartGeometry(history(script), PLOT, now);
const wordsIn = (language) => ({ t: i18n.getFixedT(language, 'listing'), language });
const plain = (text) => text.replaceAll('\u00a0', ' ');

beforeAll(() => jest.useFakeTimers({ now: NOW }));

describe('the chart', () => {
  it('places steps by true time and holds the last price until now', () => {
    const { lowest, low, high, sites } = chart('0 A=10, 10 A=9, 75 A=8');
    expect(stepPath(lowest)).toMatch(/^M0 25\S*H10V75H75V125\S*H112$/);
    expect([low.step.price, high.step.price, sites]).toEqual([8e6, 10e6, []]);
  });

  it('does not turn 1,000 roubles into a cliff', () => {
    const [before, after] = chart('0 A=9, 50 A=8.999').lowest;
    expect(after.y - before.y).toBeGreaterThan(0);
    expect(after.y - before.y).toBeLessThan(1);
  });

  it('breaks the line off the market, and draws each site', () => {
    const { lowest, sites } = chart('0 A=9, 20 A-, 50 B=8');
    expect(stepPath(lowest)).toMatch(/^M0 [\d.]+H20M50 [\d.]+H112$/);
    expect(sites.map(({ name }) => name)).toEqual(['A', 'B']);
  });

  it('keeps a likely typo out of the scale, the line and the low', () => {
    expect(stepPath(chart('0 A=9, 10 A=0.9, 11 A=8.8').lowest)).toBe(
      stepPath(chart('0 A=9, 11 A=8.8').lowest),
    );
  });

  it('claims no price past the last check of a live offer', () => {
    expect(knownUntil(history('0 A=9, 0 B=9, 2 B-', { today: 4 }), NOW)).toBe(START + 4 * DAY_MS);
    expect(knownUntil(history('0 A=9, 20 A~'), NOW)).toBe(START + 6 * DAY_MS);
    expect(knownUntil({ ...history('0 A=9'), lastCheckedAt: null }, NOW)).toBe(NOW);
  });

  it('ends the line of a site that has lapsed at its last sighting', () => {
    const { sites } = chart('0 A=9, 0 B=10, 34 A~');
    expect(sites.map(({ stretches }) => stretches.at(-1).to)).toEqual([20 + RUN_OUT, PLOT.right]);
  });

  it('claims no price between a lapse and the next sighting', () => {
    const { unchecked, high } = chart('0 A=9, 20 A~, 50 A=8');
    expect([unchecked, high.to]).toEqual([[{ from: 20, to: 50 }], 20]);
  });

  it('breaks one site’s line through its own lapse, while another site holds the price', () => {
    const { sites, lowest, unchecked } = chart('0 A=10, 0 B=9, 20 A~, 50 A=10');
    expect(sites.map(({ stretches }) => stepPath(stretches))).toEqual([
      expect.stringMatching(/^M0 [\d.]+H20M50 [\d.]+H112$/),
      stepPath(lowest),
    ]);
    expect(unchecked).toEqual([]);
  });

  it('draws the market only in the months that it covers, and breaks at a month with no figure', () => {
    const months = [
      ['2026-01', 30e6],
      ['2026-02', 11e6],
      ['2026-03', 10.5e6],
      ['2026-05', 10e6],
    ].map(([month, price]) => ({ month, price }));
    const geometry = chartGeometry({ ...history('0 A=9, 50 A=8'), market: { months } }, PLOT, NOW);
    expect(stepPath(geometry.market).replace(/[\d.]+/g, Math.round)).toBe(
      'M0 25H26V42H57M87 58H112',
    );
    expect(geometry.priceTicks.at(-1).price).toBe(11e6);
    expect([-5, 40, 70, Infinity].map((x) => monthAt(geometry, x)?.month)).toEqual([
      '2026-02',
      '2026-03',
      undefined,
      '2026-05',
    ]);
  });

  it('stops soon after a removal', () => {
    expect(chart('0 A=9, 10 A-').lowest[0].to).toBeGreaterThan(85);
  });

  it.each([START, START - DAY_MS])('draws a home first seen just now, by any clock', (now) => {
    expect(stepPath(chart('0 A=9', now).lowest)).toBe('M0 75H112');
  });

  it.each([
    [-20, 0],
    [30, 0],
    [45, 1],
    [99, 1],
  ])('a touch at %i picks step %i', (x, index) => {
    expect(stepIndexAt(chart('0 A=9, 50 A=8').lowest, x)).toBe(index);
  });

  it('keeps labels inside the plot', () => {
    const { lowest } = chart('0 A=9, 2 A=8, 98 A=7');
    expect(lowest.map((stretch) => labelCentre(stretch, 40, PLOT))).toEqual([20, 50, 92]);
  });

  it('labels two to five round prices, at every size of price and change', () => {
    for (let low = 500; low < 1e10; low = Math.round(low * 1.37)) {
      for (const ratio of [1, 1.001, 1.13, 1.7, 4.9]) {
        const { min, max, ticks } = priceScaleOf([low, low * ratio]);
        expect(min < low && max > low * ratio && ticks.length >= 2 && ticks.length <= 5).toBe(true);
        expect(ticks.map((tick) => Number(tick.toPrecision(3)))).toEqual(ticks);
      }
    }
  });
});

describe('the history in words', () => {
  const sentenceOf = (listing, language = 'en') =>
    plain(historySentence(listing, wordsIn(language)));

  it.each([
    ['0 A=9', 'Asking 9.0 m ₽ since 3 Feb, with no change'],
    ['0 A=9, 5 A-', 'Asked 9.0 m ₽ from 3 Feb, with no change'],
    ['0 A=9, 5 A=8.499', 'First asked 9.0 m ₽ on 3 Feb; now 8,499,000 ₽ after one cut'],
    [
      '0 A=9, 1 A=10, 2 A=9.5, 3 A=9',
      'First asked 9.0 m ₽ on 3 Feb; now 9.0 m ₽ after 2 cuts and one rise',
    ],
    [
      '0 A=10, 1.1 A=9, 1.5 A=9.5',
      'First asked 10 m ₽ on 3 Feb; now 9.5 m ₽ after one cut and one rise',
    ],
    ['0 A=9, 0 B=9, 5 A=9.5, 5 B=9.5', 'First asked 9.0 m ₽ on 3 Feb; now 9.5 m ₽ after one rise'],
    ['0 A=0.9, 1 A=9, 5 A=8.8', 'First asked 9.0 m ₽ on 3 Feb; now 8.8 m ₽ after one cut'],
    ['0 A=9, 99 A=0.9', 'Asking 9.0 m ₽ since 3 Feb, with no change'],
    ['0 A=9, 5 B=8.6', 'First asked 9.0 m ₽ on 3 Feb; now 8.6 m ₽ on B'],
    ['0 A=9, 5 A-, 9 A=8', 'First asked 9.0 m ₽ on 3 Feb; now 8.0 m ₽ after one cut'],
    ['0 A=9, 5 A-, 9 A2=8', 'First asked 9.0 m ₽ on 3 Feb; now 8.0 m ₽'],
    [
      '0 A=9, 1 B=9.2, 5 A-',
      'First asked 9.0 m ₽ on 3 Feb; now 9.2 m ₽ (a cheaper offer has ended)',
    ],
    [
      '0 A=9, 1 B=9.2, 20 A~',
      'First asked 9.0 m ₽ on 3 Feb; now 9.2 m ₽ (a cheaper offer has not been seen lately)',
    ],
    ['0 A=9, 5 A=8, 6 A-', 'First asked 9.0 m ₽ on 3 Feb; last asked 8.0 m ₽ after one cut'],
    ['0 A?9, 5 A?8, 9 A=8', 'Asked 9.0 m ₽ on 3 Feb, as A reports; now 8.0 m ₽ after one cut'],
    ['0 A=9, 2 A-, 95 A=8', 'Listed again on 9 May at 8.0 m ₽ (9.0 m ₽ before)'],
    ['0 A=9, 2 A-, 95 A=9, 97 A=8', 'Listed again on 9 May at 9.0 m ₽; now 8.0 m ₽ after one cut'],
  ])('%s', (story, sentence) => {
    expect(sentenceOf(history(story))).toBe(`${sentence}; 64 days on the market`);
  });

  it.each([
    ['0 A=9', 0, 'Asked 9.0 m ₽ on 3 Feb'],
    ['0 A=9', 96.9, 'Asked 9.0 m ₽ from 3 Feb to 10 May, with no change'],
    [
      '0 A=9, 2 A=8',
      4,
      'First asked 9.0 m ₽ on 3 Feb; last seen on 7 Feb at 8.0 m ₽ after one cut',
    ],
  ])('stops at a check over 3 days old: %s until day %d', (story, today, sentence) => {
    expect(sentenceOf(history(story, { today }))).toBe(`${sentence}; not checked since`);
  });

  it('claims no first price that a site had before we read it', () => {
    const listing = { ...history('7 A=9, 9 A=8'), firstSeenAt: new Date(START).toISOString() };
    expect(sentenceOf({ ...listing, listedAt: listing.firstSeenAt })).toMatch(
      /^Asked 9.0 m ₽ on 10 Feb;/,
    );
  });

  it('gives a rent by the month, in Russian too', () => {
    const listing = { ...history('0 A=0.06, 5 A=0.057, 9 A=0.055'), dealType: 'rent' };
    expect([sentenceOf(listing), sentenceOf(listing, 'ru')]).toEqual([
      'First asked 60,000 ₽ a month on 3 Feb; now 55,000 ₽ a month after 2 cuts; 64 days on the market',
      'Выставлено 3 фев за 60 000 ₽ в месяц; сейчас 55 000 ₽ в месяц после 2 снижений; 64 дня на рынке',
    ]);
  });
});

describe('the table and the timeline', () => {
  const rowsOf = (story) =>
    newestFirst(history(story).priceEvents).map((event) => plain(changeText(event, wordsIn('en'))));
  const timelineOf = (story) =>
    timelineEntries(history(story)).map(({ kind, sourceSite }) => `${kind} ${sourceSite}`);

  it('list every price of every site, with typos and reports marked', () => {
    expect(rowsOf('0 B?9.5, 1 A=9, 2 B=9.5, 10 A=0.9, 20.1 A=8.8, 20.5 A=8.9')).toEqual([
      'Price raised · A',
      'Price corrected · A',
      'Likely typo · A',
      'First known price · A',
      'First known price · as B reports',
    ]);
  });

  it('do not show which site was read first', () => {
    const [one, other] = ['0.1 A=9, 0.5 B=9, 5.1 A-, 5.5 B-', '0.5 A=9, 0.1 B=9, 5.5 A-, 5.1 B-'];
    expect([rowsOf(one), timelineOf(one)]).toEqual([rowsOf(other), timelineOf(other)]);
  });

  it('tell one site’s removal and return once', () => {
    expect(timelineOf('0 A=9, 5 A-, 9 A=9')).toEqual(['republished A', 'removed A', 'published A']);
    expect(timelineOf('0 A=9, 0 B=9, 3 A-, 5 B-').slice(0, 2)).toEqual([
      'removed null',
      'removed B',
    ]);
  });

  it('give two agents’ changes of one moment their own figures', () => {
    const entries = timelineEntries(history('0 A=9, 0 A2=9.2, 5 A=8.8, 5 A2=9.1'));
    expect(entries.map(({ change }) => change?.newPrice)).toEqual([
      9.1e6,
      8.8e6,
      undefined,
      undefined,
    ]);
  });
});
