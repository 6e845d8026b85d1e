import { moscowDay } from '../../domain/time.ts';
import type { Advert } from './adverts.ts';
import { lastQuote, quoteBefore, type Quote, type Stint } from './stints.ts';

const TYPO_RATIO = 5;
/** A week of sightings is as good as a year's, so that a real change is believed within a week. */
const MAX_DAYS_COUNTED = 7;

function ratioOf(one: number, other: number): number {
  return Math.max(one, other) / Math.min(one, other);
}

function isLikelyTypo(onePrice: number, otherPrice: number): boolean {
  return ratioOf(onePrice, otherPrice) >= TYPO_RATIO;
}

/** Prices of one order of size. A listing believes one such level, and suspects the others. */
interface Level {
  latest: Quote;
  /** Counts up through the listing's quotes, so that the later level wins a tie. */
  recency: number;
  adverts: Set<Advert>;
  days: Set<number>;
}

function countSightings({ days }: Level, { seen }: Quote, { daysRead }: Advert): void {
  if (!seen) return;
  const [from, until] = [moscowDay(seen.from), moscowDay(seen.until)];
  for (const day of [from, until, ...daysRead.filter((read) => read > from && read < until)])
    if (days.size < MAX_DAYS_COUNTED) days.add(day);
}

function levelsOf(stints: readonly Stint[]): Map<Quote, Level> {
  const levels: Level[] = [];
  const levelOf = new Map<Quote, Level>();
  const quotes = stints
    .flatMap((stint) => stint.quotes.map((quote, index) => ({ stint, quote, index })))
    .sort((a, b) => moscowDay(a.quote.at) - moscowDay(b.quote.at));
  quotes.forEach(({ stint, quote, index }, recency) => {
    const before = quoteBefore(stint, index);
    const left = before && levelOf.get(before);
    const distance = ({ latest }: Level) => ratioOf(latest.price, quote.price);
    let level =
      left && !isLikelyTypo(before.price, quote.price)
        ? left
        : levels
            .filter((other) => other !== left && distance(other) < TYPO_RATIO)
            .sort((a, b) => distance(a) - distance(b))[0];
    if (!level)
      levels.push((level = { latest: quote, recency, adverts: new Set(), days: new Set() }));
    Object.assign(level, { latest: quote, recency }).adverts.add(stint.advert);
    countSightings(level, quote, stint.advert);
    levelOf.set(quote, level);
  });
  return levelOf;
}

/** A suspect stands for its line's last believed price, or else its next one. */
function replaceSuspects(stints: readonly Stint[], fallback: number): void {
  const known = new Set<Quote>();
  for (const stint of stints)
    stint.quotes.forEach((quote, index) => {
      const before = quoteBefore(stint, index);
      if (quote.suspect) quote.believed = before && known.has(before) ? before.believed : fallback;
      if (!quote.suspect || (before && known.has(before))) known.add(quote);
    });
  for (const stint of [...stints].reverse())
    for (let index = stint.quotes.length - 1; index >= 0; index--) {
      const before = quoteBefore(stint, index);
      if (before && !known.has(before)) before.believed = stint.quotes[index]!.believed;
    }
}

function hasWideRange(stints: readonly Stint[]): boolean {
  let [low, high] = [Infinity, 0];
  for (const { quotes } of stints)
    for (const { price } of quotes) [low, high] = [Math.min(low, price), Math.max(high, price)];
  return high >= TYPO_RATIO * low;
}

/**
 * Marks the likely typos, and gives each the price that it stands for. Of prices five times apart,
 * it believes those that more adverts asked, then those seen on more days, then the later.
 * Returns whether more sightings alone could change the verdict.
 */
export function settleTypos(stints: readonly Stint[]): boolean {
  if (!hasWideRange(stints)) return false;
  const levelOf = levelsOf(stints);
  const isUsersOwn = stints[0]?.advert.site === null;
  const [winner] = [...new Set(levelOf.values())].sort(
    (a, b) =>
      (isUsersOwn ? 0 : b.adverts.size - a.adverts.size || b.days.size - a.days.size) ||
      b.recency - a.recency,
  ) as [Level];
  for (const [quote, level] of levelOf) quote.suspect = level !== winner;
  replaceSuspects(stints, winner.latest.price);
  return stints.some((stint) => {
    const level = levelOf.get(lastQuote(stint))!;
    return (
      stint.endedAt === null &&
      level !== winner &&
      level.adverts.size === winner.adverts.size &&
      (winner.days.size < MAX_DAYS_COUNTED || level.recency > winner.recency)
    );
  });
}
