import type { Offer } from '@kvartal/shared';
import { inSlices } from '../../core/lists.ts';
import { findContents, type KnownOffer } from '../../repositories/offers.ts';
import { recordKnown } from './record-offers.ts';
import type { Run, WritingRun } from './run.ts';
import type { SourceDiff } from './source-diff.ts';
import { homeKeyOf } from './spooled-offer.ts';

const ALWAYS_ALLOWED_REMOVALS = 50;

export interface Removals {
  ending: KnownOffer[];
  /** They are not in the run, and do not end yet. */
  waiting: KnownOffer[];
  /** Why they wait for an operator, if they do. */
  holdReason: string | null;
}

/** The missing offers that are in the run under new ids. */
async function findReposted({ store, batchSize }: Run, { missing, unknown }: SourceDiff) {
  const arrivals = new Map<number, number>();
  for (const { homeKey } of unknown) arrivals.set(homeKey, (arrivals.get(homeKey) ?? 0) + 1);
  const reposted = new Set<number>();
  for (const slice of inSlices(arrivals.size > 0 ? missing : [], batchSize)) {
    const contents = await findContents(
      store.reader,
      slice.map(({ id }) => id),
    );
    for (const { id } of slice) {
      const key = homeKeyOf(JSON.parse(contents.get(id)!.offer) as Offer);
      const left = arrivals.get(key);
      if (!left) continue;
      arrivals.set(key, left - 1);
      reposted.add(id);
    }
  }
  return reposted;
}

/** The measure is the last applied run, so a held run stays held when repeated, whatever it added. */
function reasonToHold({ counts, source }: Run, missing: number): string | null {
  if (counts.accepted === 0) return 'The run accepted no offers';
  const live = source.liveOffers ?? 0;
  return missing > ALWAYS_ALLOWED_REMOVALS && missing > live / 2
    ? `${missing} offers are missing, against ${live} live after the last applied run`
    : null;
}

export async function judgeRemovals(
  run: Run,
  diff: SourceDiff,
  accepted: boolean,
): Promise<Removals> {
  const { missing, withdrawn } = diff;
  if (run.partial) return { ending: withdrawn, waiting: missing, holdReason: null };
  const all = { ending: withdrawn.concat(missing), waiting: [], holdReason: null };
  if (accepted || !reasonToHold(run, missing.length)) return all;
  const reposted = await findReposted(run, diff);
  const holdReason = reasonToHold(run, missing.length - reposted.size);
  if (!holdReason) return all;
  return {
    ending: withdrawn.concat(missing.filter(({ id }) => reposted.has(id))),
    waiting: missing.filter(({ id }) => !reposted.has(id)),
    holdReason,
  };
}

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
