/** The axis spans at least this share of the price, so that a token change looks like one. */
const MIN_RANGE = 0.1;
/** Room above and below the line, for the low and high labels. */
const HEADROOM = 0.25;
const MAX_TICKS = 4;

export interface PriceScale {
  min: number;
  max: number;
  ticks: number[];
}

function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(least, 1)));
  return power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
}

/** The price axis that holds these prices, with round values to label. */
export function priceScaleOf(prices: readonly number[]): PriceScale {
  const low = Math.min(...prices);
  const high = Math.max(...prices);
  const middle = (low + high) / 2;
  const reach = Math.max(high - low, middle * MIN_RANGE) * (0.5 + HEADROOM);
  const min = middle - reach;
  const max = middle + reach;
  const step = roundStep((max - min) / (MAX_TICKS + 1));
  const first = Math.max(0, Math.ceil(min / step));
  const length = Math.floor(max / step) - first + 1;
  return { min, max, ticks: Array.from({ length }, (_, index) => (first + index) * step) };
}
