import type { Language } from '../domain/enums.ts';
import { NBSP } from '../domain/numbers.ts';
import { DAY_MS, MOSCOW_OFFSET_MS } from '../domain/time.ts';

const MONTHS = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  ru: 'янв фев мар апр мая июн июл авг сен окт ноя дек'.split(' '),
};

/** In January, "25 Nov" can only mean last year's. */
const RECENT_MS = 180 * DAY_MS;

/** A date whose UTC fields read as Moscow's clock. */
function onMoscowClock(at: string | number): Date {
  return new Date(new Date(at).getTime() + MOSCOW_OFFSET_MS);
}

/** The Moscow day of an instant: "3 Feb", or "3 Feb 2025" long ago in another year. */
export function dayText(at: string | number, language: Language, now = Date.now()): string {
  const date = onMoscowClock(at);
  const year = date.getUTCFullYear();
  const parts = [date.getUTCDate(), MONTHS[language][date.getUTCMonth()]];
  const today = onMoscowClock(now);
  const recent = Math.abs(today.getTime() - date.getTime()) < RECENT_MS;
  return (recent || year === today.getUTCFullYear() ? parts : [...parts, year]).join(NBSP);
}

/** "2026-05" as "May 2026". */
export function monthText(month: string, language: Language): string {
  const [year, number] = month.split('-');
  // Of the short Russian names, only May's differs when no day stands before it.
  return `${MONTHS[language][Number(number) - 1]?.replace('мая', 'май')}${NBSP}${year}`;
}

/** "3 Feb, 09:05", in Moscow time. */
export function dayAndTimeText(at: string | number, language: Language, now = Date.now()): string {
  return `${dayText(at, language, now)}, ${onMoscowClock(at).toISOString().slice(11, 16)}`;
}
