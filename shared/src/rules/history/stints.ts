import { moscowDay } from '../../domain/time.ts';
import type { Observation } from '../listing/offers.ts';
import type { Advert } from './adverts.ts';

/** A price that an advert showed, from the moment at which it first did. */
export interface Quote {
  at: number;
  price: number;
  /** The site told of it, and its date is the site's. */
  reported: boolean;
  /** Our first and last sighting of it; null if we never saw it. */
  seen: { from: number; until: number } | null;
  /** The price that the advert is taken to ask: its own, unless that is a likely typo. */
  believed: number;
  suspect: boolean;
}

/** An advert's unbroken time on its site. A seller's stints, one after another, are a price line. */
export interface Stint {
  advert: Advert;
  opening: 'first' | 'return' | 'seenAgain';
  /** Our first sighting. */
  seenFrom: number;
  /** Never empty, and oldest first. */
  quotes: Quote[];
  /** When it was found missing or lapsed; null while it is live. */
  endedAt: number | null;
  /** When it was found missing, which may be after it lapsed. */
  removedAt: number | null;
  /** The stint whose price it continues. */
  previous: Stint | null;
  /** A later stint took over before this one ended, so its end is no event. */
  superseded: boolean;
}

export const firstQuote = ({ quotes }: Stint) => quotes[0]!;
export const lastQuote = ({ quotes }: Stint) => quotes[quotes.length - 1]!;

/** The quote before this stint's `index`th, on its price line. */
export function quoteBefore(stint: Stint, index: number): Quote | null {
  return stint.quotes[index - 1] ?? (stint.previous && lastQuote(stint.previous));
}

function quoteOf({ at, price, reported }: Observation): Quote {
  const seen = reported ? null : { from: at, until: at };
  return { at, price, reported, seen, believed: price, suspect: false };
}

function noteLastSighting(stint: Stint, at: number | null): void {
  const { seen } = lastQuote(stint);
  if (seen && at !== null) seen.until = Math.max(seen.until, at);
}

/** An advert's stints by our own sightings. Each continues the one before. */
export function stintsOf(advert: Advert): Stint[] {
  const stints: Stint[] = [];
  const ours = advert.observations.filter(({ reported }) => !reported);
  for (const observation of ours) {
    const { at, kind, price } = observation;
    const last = stints[stints.length - 1] ?? null;
    if (last?.endedAt === null) noteLastSighting(last, observation.seenBefore);
    if (kind !== 'shown') {
      if (!last) continue;
      last.endedAt ??= Math.max(lastQuote(last).at, observation.lapsedAt ?? at);
      if (kind === 'missing') last.removedAt ??= at;
    } else if (last?.endedAt === null) {
      if (price !== lastQuote(last).price) last.quotes.push(quoteOf(observation));
    } else {
      stints.push({
        advert,
        opening: !last ? 'first' : last.removedAt === null ? 'seenAgain' : 'return',
        seenFrom: at,
        quotes: [quoteOf(observation)],
        endedAt: null,
        removedAt: null,
        previous: last,
        superseded: false,
      });
    }
  }
  const last = stints[stints.length - 1];
  if (last?.endedAt === null) noteLastSighting(last, advert.lastSeenAt);
  if (ours.length < advert.observations.length) addReported(stints, advert.observations);
  return stints;
}

/** While an advert was known to be gone, nobody was asked what its site reports. */
function reportsCountAfter({ opening, previous, seenFrom }: Stint): number {
  if (!previous) return -Infinity;
  return opening === 'return' ? seenFrom : (lastQuote(previous).seen?.until ?? seenFrom);
}

function addReported(stints: Stint[], observations: readonly Observation[]): void {
  const reports = new Map(
    observations
      .filter(({ reported, kind }) => reported && kind === 'shown')
      .map((report) => [`${report.at} ${report.price}`, quoteOf(report)]),
  );
  const starts = stints.map(reportsCountAfter);
  stints.forEach((stint, index) => {
    const end = Math.min(stint.endedAt ?? Infinity, starts[index + 1] ?? Infinity);
    const within = [...reports.values()].filter(({ at }) => at > starts[index]! && at <= end);
    stint.quotes = mergeQuotes(stint.quotes, within);
  });
}

/** A change that the site dated before we last saw the old price would otherwise happen twice. */
function isSeenLater(report: Quote, ours: readonly Quote[]): boolean {
  const next = ours.findIndex(({ at }) => at > report.at);
  return (
    next >= 0 &&
    ours[next + 1]?.price === report.price &&
    moscowDay(ours[next]!.at) === moscowDay(report.at)
  );
}

function mergeQuotes(ours: Quote[], reports: Quote[]): Quote[] {
  const merged: Quote[] = [];
  const all = [...ours, ...reports.filter((report) => !isSeenLater(report, ours))];
  for (const quote of all.sort((a, b) => a.at - b.at)) {
    const last = merged[merged.length - 1];
    if (last?.price === quote.price) last.seen ??= quote.seen;
    else merged.push(quote);
  }
  // What we saw last is the advert's price, whatever its site reports.
  while (merged[merged.length - 1]!.price !== ours[ours.length - 1]!.price) merged.pop();
  return merged;
}
