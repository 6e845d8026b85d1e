import type { Day } from './days.ts';
import { quoteBefore, type Quote, type Stint } from './stints.ts';

/** What a line did in one day: its last change, and the price that it had before the day. */
export interface NetChange {
  quote: Quote;
  from: number | null;
}

export const direction = ({ quote, from }: NetChange) =>
  Math.sign(quote.believed - (from ?? quote.believed));

export function netChanges({ changes }: Day): Map<Stint, NetChange> {
  const net = new Map<Stint, NetChange>();
  for (const { stint, quote, index } of changes) {
    const earlier = net.get(stint) ?? (stint.previous && net.get(stint.previous));
    const from = earlier?.from ?? quoteBefore(stint, index)?.believed ?? null;
    net.set(stint, { quote, from });
  }
  return net;
}

/** On a tie the leader stays, so a dearer copy that comes down to its price is no discount. */
export function leaderOf(asking: Map<Stint, Quote>, old: Stint | null, net: Map<Stint, NetChange>) {
  const claim = (stint: Stint) => {
    if (old && (stint === old || stint.previous === old)) return 2;
    const change = net.get(stint);
    return change && direction(change) < 0 ? 1 : 0;
  };
  let best: [Stint, Quote] | null = null;
  for (const entry of asking) {
    const gap = best ? entry[1].believed - best[1].believed : -1;
    if (gap < 0 || (gap === 0 && claim(entry[0]) > claim(best![0]))) best = entry;
  }
  return best;
}

/** Applies the day to the live stints, and gives those that ended with their last prices. */
export function apply({ changes, endings }: Day, live: Map<Stint, Quote>): Map<Stint, Quote> {
  for (const { stint, quote } of changes) live.set(stint, quote);
  const ended = new Map<Stint, Quote>();
  for (const { stint } of endings) {
    const quote = live.get(stint);
    if (quote && live.delete(stint)) ended.set(stint, quote);
  }
  for (const { stint } of changes) {
    if (!stint.previous) continue;
    live.delete(stint.previous);
    ended.delete(stint.previous);
  }
  return ended;
}
