import { DAY_MS, moscowDay, toIsoTime } from '@kvartal/shared';
import { OperatorError } from '../../../core/operator-error.ts';
import { trackOf, type SourceTrack } from '../../../repositories/source-track.ts';
import type { Run } from '../run.ts';

export const DAYS_TO_END_MISSING = 3;

/** Newest first. One far ahead is a mistake, and would shut out all the later feeds. */
function feedDatesOf({ stated, at }: Run): number[] {
  return stated.dates.filter((date) => date < at + DAY_MS).sort((a, b) => b - a);
}

/** An old copy would turn every price back, and the next run would turn it again. */
export function checkFeedDate(run: Run): void {
  const [dates, last] = [feedDatesOf(run), trackOf(run.source).feedDates];
  // When the files are as many as before, any one of them may be the old copy.
  const compared = dates.length === last.length ? dates : dates.slice(0, 1);
  const index = compared.findIndex((date, rank) => date < (last[rank] ?? 0));
  if (index < 0) return;
  throw new OperatorError(
    `The feed's own date, ${toIsoTime(dates[index]!)}, is older than that of the last one applied, ${toIsoTime(last[index]!)}. Fetch the current feed, or if this one is right, repeat with --accept-changes`,
  );
}

/** With this run among them, if it is complete. */
export function completeRunsOf(run: Run): number[] {
  const { completeRuns } = trackOf(run.source);
  if (run.partial || run.counts.accepted === 0) return completeRuns;
  const earlierDays = completeRuns.filter((time) => moscowDay(time) !== moscowDay(run.at));
  return [...earlierDays, run.at].slice(-DAYS_TO_END_MISSING);
}

export function trackAfter(run: Run, outcome: { applied: boolean; same: boolean }): SourceTrack {
  const [before, dates] = [trackOf(run.source), feedDatesOf(run)];
  const isSame = outcome.same && dates.join() === before.feedDates.join();
  return {
    feedDates: dates.length > 0 ? dates : before.feedDates,
    sameSince: dates.length === 0 ? null : ((isSame ? before.sameSince : null) ?? run.at),
    completeRuns: completeRunsOf(run),
    appliedAt: outcome.applied && !run.partial ? run.at : before.appliedAt,
  };
}
