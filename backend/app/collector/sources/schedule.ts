import { Cron } from 'croner';
import type { RunRecord } from '../../repositories/runs.ts';

const RETRY_FAILED_AFTER_MS = 3_600_000;

/** The latest time, up to `now`, at which the pattern asked for a run. */
export function lastDueTime(pattern: string, now: number): number {
  const [due] = new Cron(pattern, { timezone: 'Europe/Moscow' }).previousRuns(1, new Date(now));
  return due?.getTime() ?? 0;
}

/** Judged from the recorded runs, so a run missed during downtime is made up, and only once. */
export function isDue(pattern: string, lastRun: RunRecord | undefined, now: number): boolean {
  if (!lastRun || lastRun.finishedAt < lastDueTime(pattern, now)) return true;
  return lastRun.status === 'failed' && now - lastRun.finishedAt >= RETRY_FAILED_AFTER_MS;
}
