import { DAY_MS, MONTHS_PER_YEAR, moscowDay } from '../../domain/time.ts';
import type { MarketLine } from '../../schemas/estimate.ts';
import type { AskingSpan } from '../history/asking-spans.ts';

/** The line is drawn from this many of the nearest homes of a similar area. */
export const MARKET_LINE = { homes: 60, shareOfReach: 0.5, minHomes: 5 };

const AREA_RATIO = 1.25;

export const isSimilarArea = (areaM2: number, other: number) =>
  other <= areaM2 * AREA_RATIO && other >= areaM2 / AREA_RATIO;

export interface MarketHome {
  km: number;
  areaM2: number;
  askingSpans: readonly AskingSpan[];
  lastCheckedAt: number;
}

function monthOf(day: number): number {
  const date = new Date(day * DAY_MS);
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

const nameOf = (month: number) =>
  `${Math.floor(month / MONTHS_PER_YEAR)}-${String((month % MONTHS_PER_YEAR) + 1).padStart(2, '0')}`;

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2;
}

/** The lowest price that a home was seen to ask in each month, and whether it was cut then. */
function monthsOf({ askingSpans, lastCheckedAt }: MarketHome) {
  const months = new Map<number, { price: number; isCut: boolean }>();
  for (const [from, until, price, isCut] of askingSpans) {
    const [first, last] = [monthOf(from), monthOf(until ?? moscowDay(lastCheckedAt))];
    for (let month = first; month <= last; month++) {
      const known = months.get(month) ?? { price, isCut: false };
      months.set(month, {
        price: Math.min(price, known.price),
        isCut: known.isCut || (isCut === 1 && month === first),
      });
    }
  }
  return months;
}

/** `daysRead` are the days of the sources' runs: in a month with none, nothing was observed. */
export function marketLineOf(
  areaM2: number,
  homes: readonly MarketHome[],
  daysRead: Iterable<number>,
): MarketLine | null {
  const histories = homes.map((home) => ({ ...home, months: monthsOf(home) }));
  const monthsRead = [...new Set([...new Set(daysRead)].map(monthOf))].sort((a, b) => a - b);
  const months = monthsRead.flatMap((month) => {
    const seen = histories.filter((home) => home.months.has(month));
    if (seen.length < MARKET_LINE.minHomes) return [];
    const perM2 = median(seen.map((home) => home.months.get(month)!.price / home.areaM2));
    return {
      month: nameOf(month),
      pricePerM2: Math.round(perM2),
      price: Math.round(perM2 * areaM2),
      homeCount: seen.length,
      cutCount: seen.filter((home) => home.months.get(month)!.isCut).length,
    };
  });
  if (months.length === 0) return null;
  return {
    radiusKm: Math.max(0.1, Math.ceil(Math.max(...homes.map(({ km }) => km)) * 10) / 10),
    homeCount: homes.length,
    cutCount: homes.filter(({ askingSpans }) => askingSpans.some(([, , , isCut]) => isCut)).length,
    months,
  };
}
