import { toIsoTime } from '../../domain/time.ts';
import type { PriceMove } from '../../schemas/history.ts';
import { headlineOf, type SellersMove } from './headline.ts';
import { marketTimeOf, type MarketTime } from './market-time.ts';
import type { PriceLines } from './price-lines.ts';
import { firstQuote, type Stint } from './stints.ts';

/** Where a listing's history has brought it: what its card shows. */
export interface PriceSummary extends MarketTime {
  /** The lowest believed price of its live adverts, or the last one asked. */
  price: number;
  /** It is off the market only because nobody has seen its last adverts for too long. */
  lapsed: boolean;
  lastMove: PriceMove | null;
  priceChangePct: number;
}

/** Significant digits, not decimals, so that the smallest cut stays below zero. */
function percentChange(from: number, to: number): number {
  return from === to ? 0 : Number((((to - from) / from) * 100).toPrecision(4));
}

export function describeMove({ at, from, to }: SellersMove): PriceMove {
  return { amount: to - from, pct: percentChange(from, to), at: toIsoTime(at) };
}

/** The first price of this stint's line in the current spell. */
function firstPriceOf(stint: Stint, listedAt: number): number {
  let first = stint;
  while (first.previous && first.previous.seenFrom >= listedAt) first = first.previous;
  return firstQuote(first).believed;
}

/** Null for a listing with no history yet, such as a draft. */
export function summarisePrices({ stints }: PriceLines): PriceSummary | null {
  const headline = headlineOf(stints);
  if (!headline) return null;
  const { price, leader, market, lastMove } = headline;
  const { listedAt, marketStartAt, endedAt } = marketTimeOf(stints);
  return {
    price,
    listedAt,
    marketStartAt,
    endedAt,
    lapsed: market === 'lapsed',
    lastMove: lastMove && describeMove(lastMove),
    priceChangePct: percentChange(firstPriceOf(leader, listedAt), price),
  };
}
