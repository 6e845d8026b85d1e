export const DAY_MS = 86_400_000;
export const MONTHS_PER_YEAR = 12;

/** Moscow has kept UTC+3, with no summer time, since October 2014. */
export const MOSCOW_OFFSET_MS = 3 * 3_600_000;

/** The number of the Moscow calendar day that holds this instant. */
export function moscowDay(at: number): number {
  return Math.floor((at + MOSCOW_OFFSET_MS) / DAY_MS);
}

/** When a Moscow month, such as "2026-05", starts, and when the next one does. */
export function moscowMonthSpan(month: string): [from: number, to: number] {
  const [year, number] = month.split('-').map(Number) as [number, number];
  return [Date.UTC(year, number - 1) - MOSCOW_OFFSET_MS, Date.UTC(year, number) - MOSCOW_OFFSET_MS];
}

export function wholeDaysBetween(from: number, to: number): number {
  return Math.max(0, Math.floor((to - from) / DAY_MS));
}

export function toIsoTime(at: number): string {
  return new Date(at).toISOString();
}
