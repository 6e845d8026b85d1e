import type { PriceVerdict } from '../../schemas/estimate.ts';

/** What is kept of a listing's estimate. A price is judged when it is read, so no verdict is stale. */
export interface KeptEstimate {
  estimatePrice: number;
  estimateLow: number;
  estimateHigh: number;
}

export type MaybeEstimated = { [Field in keyof KeptEstimate]?: number | null };
type Priced = MaybeEstimated & { price: number };

/** A price is too good to be true below this share of its estimate, and of its range's low end. */
const TOO_GOOD = { ofEstimate: 0.7, ofLow: 0.8 };

/** To one decimal. Adding zero turns −0 into 0. */
export const percentOver = (ratio: number) => Math.round((ratio - 1) * 1000) / 10 + 0;

export function vsEstimatePct({ price, estimatePrice }: Priced): number | null {
  return estimatePrice ? percentOver(price / estimatePrice) : null;
}

export const isBelowEstimate = ({ price, estimateLow }: Priced) => price < (estimateLow ?? 0);

export function priceVerdict(listing: Priced): PriceVerdict | null {
  const { price, estimatePrice, estimateLow, estimateHigh } = listing;
  if (!estimatePrice) return null;
  if (!isBelowEstimate(listing)) return price > estimateHigh! ? 'above' : 'within';
  const floor = Math.min(estimatePrice * TOO_GOOD.ofEstimate, estimateLow! * TOO_GOOD.ofLow);
  return price < floor ? 'tooGood' : 'below';
}
