// A portal shows only so many pages of a search, so a larger search is asked for in parts, by price.
import { withParameters, type PriceParameters } from '../../portals/reader.ts';
import type { Mention } from './links.ts';

/** Few prices lie outside these. They only guide the first cuts: the outer parts are open-ended. */
const [LOW, HIGH] = [1000, 1e9];

function bandOf(url: URL, parameters: PriceParameters) {
  const [min, max] = parameters.map((name) => Number(url.searchParams.get(name)) || undefined);
  return { min: min ?? 0, max: max ?? Infinity };
}

/** Two searches that together are this one; none if it is down to a single price. */
export function halvesOf(url: URL, parameters: PriceParameters): URL[] {
  const { min, max } = bandOf(url, parameters);
  const top = max === Infinity ? Math.max(HIGH, min * 4) : max;
  // Prices spread evenly over a logarithmic scale.
  const cut = Math.floor(Math.sqrt(Math.max(min, Math.min(LOW, top / 4)) * top));
  if (cut < Math.max(min, 1) || cut >= max) return [];
  const [lowest, highest] = parameters;
  return [withParameters(url, { [highest]: cut }), withParameters(url, { [lowest]: cut + 1 })];
}

/** Whether most of a page's offers cost more or less than its search allows. */
export function ignoresBand(url: URL, parameters: PriceParameters, mentions: Mention[]): boolean {
  const { min, max } = bandOf(url, parameters);
  const outside = mentions.filter(({ listed }) => {
    const price = /м²|square/i.test(listed?.priceUnit ?? '') ? NaN : Number(listed?.price);
    return price < min || price > max;
  });
  return outside.length > mentions.length / 2;
}
