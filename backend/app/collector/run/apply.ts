import { moscowDay } from '@kvartal/shared';
import { refreshEstimates } from '../../catalogue/estimates/refresh.ts';
import { lapseDueOffers } from '../../catalogue/recording/lapses.ts';
import { beginRun, forgetOldRuns } from '../../catalogue/recording/undoable-runs.ts';
import { settleListings } from '../../catalogue/regrouping/passes.ts';
import type { SourceRow } from '../../db/tables/catalogue.ts';
import type { UndoableRunRow } from '../../db/tables/offers.ts';
import { addCrowdedPoints } from '../../repositories/crowded-points.ts';
import { insertRun, saveSource, type RunRecord } from '../../repositories/runs.ts';
import { saveUndoable } from '../../repositories/undo-log.ts';
import { addOffers } from './arrivals.ts';
import { reviveOffers, updateOffers } from './known-offers.ts';
import type { Removals } from './judging/missing.ts';
import { trackAfter } from './judging/track.ts';
import { endOffers, markAbsences } from './removals.ts';
import { reportOf } from './report.ts';
import type { Run, WritingRun } from './run.ts';
import type { SourceDiff } from './source-diff.ts';

/** Endings come first, so a run that is killed never leaves a repost live beside its original. */
async function recordObservations(run: WritingRun, diff: SourceDiff, removals: Removals) {
  await endOffers(run, removals.ending);
  const reused = await updateOffers(run, 'Updating offers', diff.changed);
  await addOffers(run, await reviveOffers(run, diff.unknown.concat(reused)));
  await markAbsences(run, diff, removals.waiting);
}

function sourceAfter(run: Run, diff: SourceDiff, removals: Removals): SourceRow {
  const { source, at, counts, partial } = run;
  const same = !diff.isReworded && diff.unknown.length + counts.removed + counts.repriced === 0;
  const days = new Set([...(JSON.parse(source.daysRead) as number[]), moscowDay(at)]);
  const live = counts.accepted + diff.unreadable.length + (partial ? removals.waiting.length : 0);
  return {
    ...source,
    writtenAt: at,
    readAt: at,
    daysRead: JSON.stringify([...days]),
    liveOffers: removals.holdReason ? source.liveOffers : live,
    track: JSON.stringify(trackAfter(run, { applied: !removals.holdReason, same })),
  };
}

/** What is left of a run's read once that is recorded, so that its memory is freed. */
export interface Recorded {
  undoable: UndoableRunRow;
  after: SourceRow;
  holdReason: Removals['holdReason'];
}

export async function recordRun(run: Run, diff: SourceDiff, removals: Removals): Promise<Recorded> {
  const { store, source, at } = run;
  // The repeat of a run sees only the offers that are left, and would learn otherwise from them.
  if (!source.unfinished) await run.gazetteer.learn();
  const undoable = await store.write(async (transaction) => {
    const begun = await beginRun(transaction, { ...source, writtenAt: at });
    await addCrowdedPoints(transaction.db, diff.crowdedPoints, begun.id);
    return begun;
  });
  await recordObservations({ ...run, id: undoable.id }, diff, removals);
  const after = sourceAfter(run, diff, removals);
  await store.write(({ db }) => saveSource(db, { ...after, unfinished: 1 }));
  return { undoable, after, holdReason: removals.holdReason };
}

/** Works out the listings that a recorded run changes, and reports it. */
export async function finishRun(
  run: Run,
  { undoable, after, holdReason }: Recorded,
): Promise<RunRecord> {
  const { store, at, counts } = run;
  const runId = undoable.id;
  if (!holdReason) counts.lapsed = await lapseDueOffers(run, { at, runId });
  await settleListings(run, {
    runId,
    onCluster: ({ arrivals }) => arrivals.forEach((name) => counts[name]++),
  });
  if (!run.estimatesLater) await refreshEstimates(run);
  await forgetOldRuns(run);
  await run.log.stop();

  const report = await reportOf(run, holdReason ? 'held' : 'applied', holdReason);
  await store.write(async (transaction) => {
    await saveSource(transaction.db, { ...after, unfinished: 0 });
    await saveUndoable(transaction.db, {
      ...undoable,
      reportId: await insertRun(transaction, report),
    });
  });
  return report;
}
