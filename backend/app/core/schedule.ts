import { HOUR_MS } from '@kvartal/shared';
import { Cron } from 'croner';

const RETRY_FAILED_AFTER_MS = HOUR_MS;
/** Machines that share a database may disagree about the time by this much. */
const CLOCK_SKEW_MS = 600_000;

/** The latest time, up to `now`, at which the pattern asked for a run. */
export function lastDueTime(pattern: string, now: number): number {
  const [due] = new Cron(pattern, { timezone: 'Europe/Moscow' }).previousRuns(1, new Date(now));
  return due?.getTime() ?? 0;
}

export const isAhead = (time: number, now: number) => time > now + CLOCK_SKEW_MS;

/** Judged from the recorded runs, so a run missed during downtime is made up, and only once. */
export function isDue(
  pattern: string,
  lastRun: { status: string; finishedAt: number } | undefined,
  now: number,
  retryAt = 0,
): boolean {
  // A run made while the clock was wrong says nothing of when the next is due.
  if (!lastRun || isAhead(lastRun.finishedAt, now)) return true;
  if (now < retryAt) return false;
  if (lastRun.finishedAt < lastDueTime(pattern, now)) return true;
  return lastRun.status === 'failed' && now - lastRun.finishedAt >= RETRY_FAILED_AFTER_MS;
}
