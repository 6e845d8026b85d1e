import type { PriceEstimate, PriceVerdict } from '../../schemas/estimate.ts';

/** A price is too good to be true below this share of its estimate, and of its range's low end. */
const TOO_GOOD = { ofEstimate: 0.7, ofLow: 0.8 };

export const percentOver = (ratio: number) => Math.round((ratio - 1) * 1000) / 10 + 0;

export function vsEstimatePct(price: number, estimate: PriceEstimate | null): number | null {
  return estimate && percentOver(price / estimate.price);
}

export function priceVerdict(price: number, estimate: PriceEstimate | null): PriceVerdict | null {
  if (!estimate) return null;
  if (price > estimate.high) return 'above';
  if (price >= estimate.low) return 'within';
  const floor = Math.min(estimate.price * TOO_GOOD.ofEstimate, estimate.low * TOO_GOOD.ofLow);
  return price < floor ? 'tooGood' : 'below';
}
