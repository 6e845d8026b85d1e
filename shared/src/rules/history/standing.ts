import type { PriceMove } from '../../schemas/history.ts';
import { moscowDay, toIsoTime } from '../time.ts';
import { isLikelyTypo, type HistoryEntry } from './entries.ts';
import { headlineMoves, replayHistory, type Turn } from './replay.ts';

/** Where a listing's history has brought it: what its card shows. */
export interface PriceStanding {
  /** The lowest live price, or the last one asked. */
  price: number;
  /** When it left the market; null while it is on it. */
  endedAt: number | null;
  lastMove: PriceMove | null;
  priceChangePct: number | null;
}

/** Significant digits, not decimals, so that the smallest cut stays below zero. */
function percentChange(from: number, to: number): number {
  return Number((((to - from) / from) * 100).toPrecision(4));
}

interface SellersMove {
  from: number;
  to: number;
  entry: HistoryEntry;
}

function sellersMove(
  turn: Turn,
  from: number,
  to: number,
  last: SellersMove | null,
): SellersMove | null {
  const { entry, oldPrice } = turn;
  if (oldPrice === null || isLikelyTypo(oldPrice, entry.price) || isLikelyTypo(from, to))
    return null;
  const direction = Math.sign(to - from);
  if (Math.sign(entry.price - oldPrice) !== direction) return null;
  // A day's cut that reaches us from one site after another is one cut.
  const continues =
    last !== null &&
    last.entry.line !== entry.line &&
    moscowDay(last.entry.at) === moscowDay(entry.at) &&
    Math.sign(last.to - last.from) === direction;
  return { from: continues ? last.from : from, to, entry };
}

/** Null for a listing with no history yet, such as a draft. */
export function priceStanding(entries: readonly HistoryEntry[]): PriceStanding | null {
  const turns = replayHistory(entries);
  let price: number | null = null;
  let endedAt: number | null = null;
  let move: SellersMove | null = null;
  let leader = turns[turns.length - 1]?.leader;
  let lastAsker = leader;
  for (const turn of headlineMoves(turns)) {
    endedAt = turn.after === null ? turn.entry.at : null;
    if (turn.after === null) continue;
    if (price !== null && turn.after !== price) move = sellersMove(turn, price, turn.after, move);
    price = turn.after;
    lastAsker = turn.leader;
  }
  if (endedAt !== null) leader = lastAsker;
  if (price === null || !leader) return null;
  return {
    price,
    endedAt,
    lastMove: move && {
      amount: move.to - move.from,
      pct: percentChange(move.from, move.to),
      at: toIsoTime(move.entry.at),
    },
    priceChangePct: isLikelyTypo(leader.trustedPrice, price)
      ? null
      : percentChange(leader.firstPrice, price),
  };
}
