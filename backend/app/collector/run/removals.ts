import type { KnownOffer } from '../../repositories/offers.ts';
import { recordKnown } from './record-offers.ts';
import type { WritingRun } from './run.ts';
import type { SourceDiff } from './source-diff.ts';

export function endOffers(run: WritingRun, offers: KnownOffer[]): Promise<void> {
  return recordKnown(run, 'Ending missing offers', offers, (recorder, stored) => {
    recorder.end(stored);
    run.counts.removed++;
  });
}

/** Notes which offers this run did not see, could not read, or sees again. */
export async function markAbsences(run: WritingRun, diff: SourceDiff, waiting: KnownOffer[]) {
  const stage = 'Noting absent offers';
  const newlyMissing = waiting.filter(({ lastSeenAt }) => lastSeenAt === null);
  const newlyUnreadable = diff.unreadable.filter(
    ({ unreadableSince, lastSeenAt, lapsed }) =>
      unreadableSince === null || lastSeenAt !== null || lapsed,
  );
  await recordKnown(run, stage, diff.recovered, (recorder, stored) => recorder.see(stored));
  await recordKnown(run, stage, newlyUnreadable, (recorder, stored) =>
    recorder.seeUnreadable(stored),
  );
  await recordKnown(run, stage, newlyMissing, (recorder, stored) => recorder.miss(stored));
}
