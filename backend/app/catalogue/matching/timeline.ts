import { moscowDay } from '@kvartal/shared';
import type { ObservationRow } from '../../db/tables/offers.ts';

/** Runs with one time are told apart by their ids. */
export type Moment = Pick<ObservationRow, 'at' | 'runId'>;

interface Span {
  from: Moment;
  /** Null while the offer is live. */
  to: Moment | null;
}

interface AskedPrice {
  day: number;
  /** Counts the offer's earlier prices of that day. */
  step: number;
  price: number;
}

/** When an offer was on its site, and at what prices, as far as we saw it ourselves. */
export interface Timeline {
  spans: Span[];
  prices: AskedPrice[];
  start: Moment;
  end: Moment | null;
  startDay: number;
  /** Infinity while the offer is live. */
  endDay: number;
}

export const compareMoments = (a: Moment, b: Moment) => a.at - b.at || a.runId - b.runId;

const dayOf = (moment: Moment | null) => (moment ? moscowDay(moment.at) : Infinity);

export function timelineOf(observations: readonly ObservationRow[]): Timeline {
  const spans: Span[] = [];
  const prices: AskedPrice[] = [];
  let lapsed = false;
  for (const { kind, at, runId, price, reported, seenBefore } of observations) {
    if (reported) continue;
    const [span, last] = [spans.at(-1), prices.at(-1)];
    if (kind === 'shown') {
      // An offer that is seen again after a lapse was there all along.
      if (span && lapsed) span.to = null;
      else if (!span || span.to) spans.push({ from: { at, runId }, to: null });
      const day = moscowDay(at);
      if (last?.price !== price)
        prices.push({ day, step: last?.day === day ? last.step + 1 : 0, price });
    } else if (span) {
      span.to ??= kind === 'lapsed' ? { at: (seenBefore ?? at) + 1, runId } : { at, runId };
    }
    lapsed = kind === 'lapsed';
  }
  const [start, end] = [(spans[0] as Span).from, (spans.at(-1) as Span).to];
  return { spans, prices, start, end, startDay: dayOf(start), endDay: dayOf(end) };
}

export function wasLiveOn({ spans }: Timeline, day: number): boolean {
  return spans.some(({ from, to }) => dayOf(from) <= day && day < dayOf(to));
}

/** Between two sources only days count, since the order of a day's runs means nothing. */
export function isBefore(a: Moment, b: Moment | null, oneSource: boolean): boolean {
  return b === null || (oneSource ? compareMoments(a, b) < 0 : dayOf(a) < dayOf(b));
}

export function overlap(a: Timeline, b: Timeline, oneSource: boolean): boolean {
  return a.spans.some((one) =>
    b.spans.some(
      (other) => isBefore(one.from, other.to, oneSource) && isBefore(other.from, one.to, oneSource),
    ),
  );
}

/** The first time at which two offers' prices passed a test. */
export interface Agreement {
  day: number;
  step: number;
  /** The dearer price over the cheaper. */
  ratio: number;
}

export const compareAgreements = (a: Agreement, b: Agreement) =>
  a.day - b.day || a.step - b.step || a.ratio - b.ratio;

/** The price with which an offer entered the day, and those that it took in it. */
function pricesOn({ prices }: Timeline, day: number): AskedPrice[] {
  const opening = prices.findLast((asked) => asked.day < day);
  const taken = prices.filter((asked) => asked.day === day);
  return opening ? [{ ...opening, step: 0 }, ...taken] : taken;
}

/**
 * Any price of a day may meet any of the other's, and an ended offer keeps its last. Later prices
 * can only add later agreements, which is why a price change never parts two offers.
 */
export function firstAgreement(
  a: Timeline,
  b: Timeline,
  passes: (one: number, other: number) => boolean,
): Agreement | null {
  const firstDay = Math.max(a.startDay, b.startDay);
  const days = new Set([...a.prices, ...b.prices].map(({ day }) => Math.max(day, firstDay)));
  for (const day of [...days].sort((one, other) => one - other)) {
    let best: Agreement | null = null;
    for (const one of pricesOn(a, day)) {
      for (const other of pricesOn(b, day)) {
        if (!passes(one.price, other.price)) continue;
        const ratio = Math.max(one.price, other.price) / Math.min(one.price, other.price);
        const found = { day, step: Math.max(one.step, other.step), ratio };
        if (!best || compareAgreements(found, best) < 0) best = found;
      }
    }
    if (best) return best;
  }
  return null;
}
