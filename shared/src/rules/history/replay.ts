import type { PriceStep } from '../../schemas/history.ts';
import { moscowDay } from '../time.ts';
import { isLikelyTypo, type HistoryEntry } from './entries.ts';

export interface PriceLine {
  price: number;
  live: boolean;
  /** The price that a discount is measured from. */
  firstPrice: number;
  /** The latest price that is not a likely typo. */
  trustedPrice: number;
  hadTypo: boolean;
}

/** What one entry did. */
export interface Turn {
  entry: HistoryEntry;
  /** Its line's price before it; null at a first sighting. */
  oldPrice: number | null;
  /** The lowest live price before and after it; null while off the market. */
  before: number | null;
  after: number | null;
  /** The line that holds the lowest price after it, or that last did. */
  leader: PriceLine;
  /** Why the lowest price moved; null if it did not. */
  cause: PriceStep['cause'] | null;
}

function reprice(line: PriceLine, price: number): void {
  if (isLikelyTypo(line.price, price)) {
    line.hadTypo = true;
    if (!isLikelyTypo(line.trustedPrice, price)) line.trustedPrice = price;
  } else if (price !== line.price) {
    // A seller who goes on from a suspect price meant it: the typo was the earlier one.
    if (line.price !== line.trustedPrice) line.firstPrice = line.price;
    line.trustedPrice = price;
  }
  line.price = price;
}

function causeOf(
  { entry, oldPrice, before, after }: Omit<Turn, 'cause'>,
  opens: boolean,
): Turn['cause'] {
  if (before === after) return null;
  if (after === null) return 'removed';
  if (before === null) return opens ? 'firstSeen' : 'republished';
  if (after > before) return entry.kind === 'removed' ? 'cheapestEnded' : 'raised';
  return oldPrice !== null && entry.price < oldPrice ? 'cut' : 'cheaperSite';
}

/** Follows the lowest live price through the entries. Those of one instant keep their order. */
export function replayHistory(entries: readonly HistoryEntry[]): Turn[] {
  const lines = new Map<number, PriceLine>();
  const liveLines = new Set<PriceLine>();
  const turns: Turn[] = [];
  for (const entry of [...entries].sort((a, b) => a.at - b.at)) {
    const { price } = entry;
    const known = lines.get(entry.line);
    const oldPrice = known?.price ?? null;
    const line = known ?? {
      price,
      live: true,
      firstPrice: price,
      trustedPrice: price,
      hadTypo: false,
    };
    lines.set(entry.line, line);
    reprice(line, price);
    if (entry.kind !== 'priceChanged') line.live = entry.kind !== 'removed';
    if (line.live) liveLines.add(line);
    else liveLines.delete(line);

    const previous = turns[turns.length - 1];
    // On a tie the leader stays, so a dearer copy that comes down to its price is no discount.
    let leader = previous?.leader ?? line;
    for (const rival of liveLines) if (!leader.live || rival.price < leader.price) leader = rival;
    const turn: Turn = {
      entry,
      oldPrice,
      before: previous?.after ?? null,
      after: leader.live ? leader.price : null,
      leader,
      cause: null,
    };
    turn.cause = causeOf(turn, !previous);
    turns.push(turn);
  }
  return turns;
}

/** A home that is withdrawn leaves its sites in the order of the day's runs, which means nothing. */
function isPartOf(ending: Turn, earlier: Turn | undefined): boolean {
  if (earlier?.cause !== 'cheapestEnded' || ending.entry.kind !== 'removed') return false;
  const [at, earlierAt] = [ending.entry.at, earlier.entry.at];
  return ending.after === null ? moscowDay(at) === moscowDay(earlierAt) : at === earlierAt;
}

/**
 * The turns that moved the lowest price, less the prices that stood only because offers that came
 * or went together are written one after another.
 */
export function headlineMoves(turns: readonly Turn[]): Turn[] {
  const moves: Turn[] = [];
  for (const turn of turns) {
    if (!turn.cause) continue;
    const last = moves[moves.length - 1];
    const arrived = last?.cause === 'firstSeen' || last?.cause === 'republished';
    if (arrived && last.entry.at === turn.entry.at && turn.cause === 'cheaperSite') {
      moves[moves.length - 1] = { ...turn, before: null, cause: last.cause };
      continue;
    }
    let { before } = turn;
    while (isPartOf(turn, moves[moves.length - 1])) before = moves.pop()?.before ?? null;
    moves.push({ ...turn, before });
  }
  return moves;
}
