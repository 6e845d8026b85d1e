export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const MONTHS_PER_YEAR = 12;

/** Moscow has kept UTC+3, with no summer time, since October 2014. */
export const MOSCOW_OFFSET_MS = 3 * HOUR_MS;

/** Exporters fill a date that they lack with the start of the epoch, so no earlier one is believed. */
export const EARLIEST_REAL_DATE = Date.UTC(2000, 0);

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

const TWO_DIGITS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));
const isoDays = new Map<number, string>();
const MAX_ISO_DAYS = 10_000;

/** As `toISOString`, which is slow enough to show in a page of cards, so it spells each day once. */
export function toIsoTime(at: number): string {
  const day = Math.floor(Math.trunc(at) / DAY_MS);
  let date = isoDays.get(day);
  if (!date) {
    if (isoDays.size >= MAX_ISO_DAYS) isoDays.clear();
    isoDays.set(day, (date = new Date(at).toISOString().split('T')[0]!));
  }
  const ms = Math.trunc(at) - day * DAY_MS;
  const part = (unitMs: number) => TWO_DIGITS[Math.floor(ms / unitMs) % 60]!;
  return `${date}T${part(HOUR_MS)}:${part(60_000)}:${part(1000)}.${String(ms % 1000).padStart(3, '0')}Z`;
}
