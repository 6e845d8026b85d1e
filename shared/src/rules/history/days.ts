import { moscowDay } from '../../domain/time.ts';
import type { Quote, Stint } from './stints.ts';

export interface Change {
  stint: Stint;
  quote: Quote;
  /** Its place among the stint's quotes. */
  index: number;
}

export interface Ending {
  stint: Stint;
  at: number;
  /** Otherwise it lapsed. */
  removed: boolean;
}

/** All that happened on one Moscow day. It is taken as a whole, since runs come in any order. */
export interface Day {
  /** In the order of the stints, and each stint's in the order of time. */
  changes: Change[];
  endings: Ending[];
}

/** The first day is two: its adverts' opening prices, then whatever followed. */
export function daysOf(stints: readonly Stint[]): Day[] {
  const days = new Map<number, Day>();
  const dayOf = (at: number) => {
    let day = days.get(moscowDay(at));
    if (!day) days.set(moscowDay(at), (day = { changes: [], endings: [] }));
    return day;
  };
  for (const stint of stints) {
    stint.quotes.forEach((quote, index) => dayOf(quote.at).changes.push({ stint, quote, index }));
    const { endedAt, removedAt, superseded } = stint;
    if (endedAt === null || superseded) continue;
    if (endedAt !== removedAt) dayOf(endedAt).endings.push({ stint, at: endedAt, removed: false });
    if (removedAt !== null) dayOf(removedAt).endings.push({ stint, at: removedAt, removed: true });
  }
  const [first, ...later] = [...days].sort(([a], [b]) => a - b).map(([, day]) => day);
  if (!first) return [];
  const opened = new Set<Stint | null>(first.changes.map(({ stint }) => stint));
  const opens = ({ stint, index }: Change) => index === 0 && !opened.has(stint.previous);
  const rest = { ...first, changes: first.changes.filter((change) => !opens(change)) };
  return [
    { changes: first.changes.filter(opens), endings: [] },
    ...(rest.changes.length + rest.endings.length > 0 ? [rest] : []),
    ...later,
  ];
}
