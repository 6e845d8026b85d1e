import { moscowDay } from '../../domain/time.ts';
import type { Stint } from './stints.ts';

/** A return after this many days off the market starts a new spell. */
const NEW_SPELL_DAYS = 90;

export interface MarketTime {
  /** The start of the current spell. */
  listedAt: number;
  /** `listedAt`, moved on by the spell's time off the market: days on the market count from it. */
  marketStartAt: number;
  /** When it last left the market; null while it is on it. */
  endedAt: number | null;
}

const onMarketFrom = ({ opening, seenFrom, advert }: Stint) =>
  opening === 'first' ? Math.min(seenFrom, advert.firstSeenAt) : seenFrom;

/** There must be a stint. Prices that a site reports are no sightings, so they add no time. */
export function marketTimeOf(stints: readonly Stint[]): MarketTime {
  const [first, ...later] = [...stints].sort((a, b) => onMarketFrom(a) - onMarketFrom(b));
  let listedAt = onMarketFrom(first!);
  let timeOff = 0;
  let end = first!.endedAt ?? Infinity;
  for (const stint of later) {
    const from = onMarketFrom(stint);
    // A gap within one day may be only the time between two sites' runs.
    const daysOff = moscowDay(from) - moscowDay(end);
    if (daysOff > 0) timeOff += from - end;
    if (daysOff >= NEW_SPELL_DAYS && !endsALapse(later, moscowDay(from)))
      [listedAt, timeOff] = [from, 0];
    end = Math.max(end, stint.endedAt ?? Infinity);
  }
  return { listedAt, marketStartAt: listedAt + timeOff, endedAt: end === Infinity ? null : end };
}

/** An advert that is seen again after a lapse may have been there all along, so it is no return. */
function endsALapse(stints: readonly Stint[], day: number): boolean {
  return stints.some(
    ({ opening, seenFrom }) => opening === 'seenAgain' && moscowDay(seenFrom) === day,
  );
}
