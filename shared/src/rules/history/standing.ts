import type { PriceMove } from '../../schemas/history.ts';
import { moscowDay, toIsoTime } from '../time.ts';
import { isLikelyTypo, type HistoryEntry } from './entries.ts';
import { headlineMoves, replayHistory, type PriceLine, type Turn } from './replay.ts';

/** Where a listing's history has brought it: what its card shows. */
export interface PriceStanding {
  /** The lowest live price, or the last one asked. */
  price: number;
  /** When it left the market; null while it is on it. */
  endedAt: number | null;
  lastMove: PriceMove | null;
  priceChangePct: number | null;
}

interface Asking {
  price: number;
  line: PriceLine;
  at: number;
  /** The price that stood before this instant, at which several sites may have changed. */
  earlierPrice: number | null;
}

interface SellersMove {
  from: number;
  to: number;
  entry: HistoryEntry;
}

/** Significant digits, not decimals, so that the smallest cut stays below zero. */
function percentChange(from: number, to: number): number {
  return Number((((to - from) / from) * 100).toPrecision(4));
}

/** The headline's move from `asked` to `to`, if a seller made it by changing their own price. */
function sellersMove(
  turn: Turn,
  asked: Asking,
  to: number,
  last: SellersMove | null,
): SellersMove | null {
  const { entry } = turn;
  // An owner can edit the price during a pause; the market sees that change on the return.
  const oldPrice = turn.before === null && turn.leader === asked.line ? asked.price : turn.oldPrice;
  if (oldPrice === null || isLikelyTypo(oldPrice, entry.price) || isLikelyTypo(asked.price, to))
    return null;
  const direction = Math.sign(to - asked.price);
  if (Math.sign(entry.price - oldPrice) !== direction) return null;
  const stood = (asked.at === entry.at && asked.earlierPrice) || asked.price;
  if (Math.sign(to - stood) !== direction) return null;
  // A day's cut that reaches us from one site after another is one cut.
  const continues =
    last !== null &&
    last.entry.line !== entry.line &&
    moscowDay(last.entry.at) === moscowDay(entry.at) &&
    Math.sign(last.to - last.from) === direction;
  return { from: continues ? last.from : stood, to, entry };
}

/** Null for a listing with no history yet, such as a draft. */
export function priceStanding(entries: readonly HistoryEntry[]): PriceStanding | null {
  const turns = replayHistory(entries);
  let asked: Asking | null = null;
  let endedAt: number | null = null;
  let move: SellersMove | null = null;
  for (const turn of headlineMoves(turns)) {
    endedAt = turn.after === null ? turn.entry.at : null;
    if (turn.after === null) continue;
    if (asked && turn.after !== asked.price) move = sellersMove(turn, asked, turn.after, move);
    const { at } = turn.entry;
    const earlierPrice: number | null =
      asked && (asked.at === at ? asked.earlierPrice : asked.price);
    asked = { price: turn.after, line: turn.leader, at, earlierPrice };
  }
  if (!asked) return null;
  const { price } = asked;
  // The lead can pass between equal prices with no move.
  const { trustedPrice, firstPrice } =
    (endedAt === null && turns[turns.length - 1]?.leader) || asked.line;
  return {
    price,
    endedAt,
    lastMove: move && {
      amount: move.to - move.from,
      pct: percentChange(move.from, move.to),
      at: toIsoTime(move.entry.at),
    },
    priceChangePct: isLikelyTypo(trustedPrice, price) ? null : percentChange(firstPrice, price),
  };
}
