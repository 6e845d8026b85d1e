import { DAY_MS, describeHistory } from '@kvartal/shared';
import {
  chartGeometry,
  knownUntil,
  labelCentre,
  RUN_OUT,
  stepIndexAt,
  stepPath,
} from '../features/listing/history/chart-geometry';
import { priceScaleOf } from '../features/listing/history/chart-scale';
import { causeText, historySentence, withChanges } from '../features/listing/history/history-texts';
import { timelineEntries } from '../features/listing/history/timeline-entries';
import { i18n } from '../locales';

const START = Date.parse('2026-02-03T09:00:00Z');
const NOW = START + 100 * DAY_MS;
/** One point across is one day. */
const PLOT = { left: 0, right: 100 + RUN_OUT, top: 0, bottom: 150 };
const KINDS = { '+': 'published', '=': 'priceChanged', '-': 'removed', '^': 'republished' };

/** "0 A+9" is: on day 0, site A published at 9 million. A digit after the site is another seller. */
function history(script) {
  const lines = [];
  const entries = script.split(', ').map((entry) => {
    const [, day, sourceSite, seller, sign, millions] = /(\d+) (\w)(\d?)(\D)(.+)/.exec(entry);
    lines.push(sourceSite + seller);
    const [at, price] = [START + day * DAY_MS, Math.round(millions * 1e6)];
    return { at, sourceSite, price, kind: KINDS[sign], line: lines.indexOf(sourceSite + seller) };
  });
  const firstSeenAt = new Date(START).toISOString();
  return { ...describeHistory('1', entries), firstSeenAt, daysOnMarket: 64 };
}

const chart = (script, now = NOW) => chartGeometry(history(script), PLOT, now);
const wordsIn = (language) => ({ t: i18n.getFixedT(language, 'listing'), language });
const plain = (text) => text.replaceAll('\u00a0', ' ');

beforeAll(() => jest.useFakeTimers({ now: NOW }));

describe('the chart', () => {
  it('places steps by true time and holds the last price until now', () => {
    const { lowest, low, high, sites } = chart('0 A+10, 10 A=9, 75 A=8');
    expect(stepPath(lowest)).toMatch(/^M0 25\S*H10V75H75V125\S*H112$/);
    expect([low.step.price, high.step.price, sites]).toEqual([8e6, 10e6, []]);
  });

  it('does not turn 1,000 roubles into a cliff', () => {
    const [before, after] = chart('0 A+9, 50 A=8.999').lowest;
    expect(after.y - before.y).toBeGreaterThan(0);
    expect(after.y - before.y).toBeLessThan(1);
  });

  it('breaks the line off the market, and draws each site', () => {
    const { lowest, sites } = chart('0 A+9, 20 A-9, 50 B+8');
    expect(stepPath(lowest)).toMatch(/^M0 [\d.]+H20M50 [\d.]+H112$/);
    expect(sites.map(({ name }) => name)).toEqual(['A', 'B']);
  });

  it('keeps a likely typo out of the scale, the line and the low', () => {
    const { lowest, low, priceTicks } = chart('0 A+9, 10 A=0.9, 20 A=8.8');
    expect(priceTicks).toEqual(chart('0 A+9, 20 A=8.8').priceTicks);
    expect([lowest[1].y, low.step.price]).toEqual([PLOT.bottom, 8.8e6]);
    expect(stepPath(lowest)).toContain('H10M20');
  });

  it('claims no price past the last check of a live offer', () => {
    const seen = (day, active) => ({
      active,
      lastSeenAt: new Date(START + day * DAY_MS).toISOString(),
    });
    expect(knownUntil({ sources: [seen(4, true), seen(9, false)] }, NOW)).toBe(START + 4 * DAY_MS);
    expect(knownUntil({ sources: [] }, NOW)).toBe(NOW);
  });

  it('stops soon after a removal', () => {
    expect(chart('0 A+9, 10 A-9').lowest[0].to).toBeGreaterThan(85);
  });

  it.each([START, START - DAY_MS])('draws a home first seen just now, by any clock', (now) => {
    expect(stepPath(chart('0 A+9', now).lowest)).toBe('M0 75H112');
  });

  it.each([
    [-20, 0],
    [30, 0],
    [45, 1],
    [99, 1],
  ])('a touch at %i picks step %i', (x, index) => {
    expect(stepIndexAt(chart('0 A+9, 50 A=8').lowest, x)).toBe(index);
  });

  it('keeps labels inside the plot', () => {
    const { lowest } = chart('0 A+9, 2 A=8, 98 A=7');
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
  it.each([
    ['0 A+9', 'Asking 9.0 m since 3 Feb, with no change'],
    ['0 A+9, 5 A-9', 'Asked 9.0 m from 3 Feb, with no change'],
    ['0 A+9, 5 A=8.5', 'First asked 9.0 m on 3 Feb; now 8.5 m after one cut'],
    ['7 A+9, 9 A=8.499', 'Asked 9.0 m on 10 Feb; now 8,499,000 after one cut'],
    [
      '0 A+9, 1 A=10, 2 A=9.5, 3 A=9',
      'First asked 9.0 m on 3 Feb; now 9.0 m after 2 cuts and one rise',
    ],
    ['0 A+9, 0 B+9, 5 A=9.5, 5 B=9.5', 'First asked 9.0 m on 3 Feb; now 9.5 m after one rise'],
    ['0 A+0.9, 1 A=9, 5 A=8.8', 'Asked 9.0 m on 4 Feb; now 8.8 m after one cut'],
    ['0 A+9, 5 B+8.6', 'First asked 9.0 m on 3 Feb; now 8.6 m on B'],
    ['0 A+9, 5 A-9, 9 A^8', 'First asked 9.0 m on 3 Feb; now 8.0 m after one cut'],
    ['0 A+9, 5 A-9, 9 A2+8', 'First asked 9.0 m on 3 Feb; now 8.0 m'],
    ['0 A+9, 1 B+9.2, 5 A-9', 'First asked 9.0 m on 3 Feb; now 9.2 m (a cheaper offer has ended)'],
    ['0 A+9, 5 A=8, 6 A-8', 'First asked 9.0 m on 3 Feb; last asked 8.0 m after one cut'],
    ['0 A+9, 5 A=0.9', 'First asked 9.0 m on 3 Feb; now 900,000 (a likely typo)'],
  ])('%s', (script, sentence) => {
    const written = plain(historySentence(history(script), wordsIn('en')));
    expect(written).toBe(`${sentence}; 64 days on the market`);
  });

  it('is written in Russian too', () => {
    expect(plain(historySentence(history('0 A+9, 5 A=8.7, 9 A=8.5'), wordsIn('ru')))).toBe(
      'Выставлено 3 фев за 9 млн ₽; сейчас 8,5 млн ₽ после 2 снижений; 64 дня на рынке',
    );
  });

  it('measures a corrected typo from the price before it', () => {
    const rows = withChanges(history('0 A+9, 10 A=0.9, 20 A=8.8').priceSeries);
    expect(rows.map((row) => [plain(causeText(row, wordsIn('en'))), row.change])).toEqual([
      ['First known price · A', 0],
      ['Likely typo · A', 0],
      ['Price corrected · A', -200_000],
    ]);
  });

  it('gives two agents’ changes of one moment their own figures', () => {
    const entries = timelineEntries(history('0 A+9, 0 A2+9.2, 5 A=8.8, 5 A2=9.1'));
    expect(entries.map(({ change }) => change?.newPrice)).toEqual([
      9.1e6,
      8.8e6,
      undefined,
      undefined,
    ]);
  });
});
