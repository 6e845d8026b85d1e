import { DAY_MS } from '@kvartal/shared';
import type { Transaction } from '../../db/store.ts';
import type { SourceRow } from '../../db/tables/catalogue.ts';
import type { UndoableRunRow } from '../../db/tables/offers.ts';
import { nextId } from '../../repositories/counters.ts';
import { enqueue } from '../../repositories/id-queues.ts';
import { selectOfferIds } from '../../repositories/offers.ts';
import { findSources, saveSource } from '../../repositories/runs.ts';
import {
  deleteUndoable,
  findLatestUndoable,
  findUndoablesBefore,
  listForgottenSteps,
  saveUndoable,
  takeUndoStep,
} from '../../repositories/undo-log.ts';
import { inBatches } from '../batches.ts';
import type { Job } from '../job.ts';

export const UNDO_DAYS = 7;

/** Saves a source. All its offers are matched again if they now belong to another site. */
export async function changeSource(
  { db }: Transaction,
  source: SourceRow,
): Promise<SourceRow | undefined> {
  const before = (await findSources(db)).find(({ name }) => name === source.name);
  await saveSource(db, source);
  if (before && before.site !== source.site)
    await enqueue(db, 'changedOffers', selectOfferIds(db).where('source', '=', source.name));
  return before;
}

/** Notes that a run has begun to write. The repeat of a run that was killed is the same run. */
export async function beginRun(
  transaction: Transaction,
  source: SourceRow,
): Promise<UndoableRunRow> {
  const { db } = transaction;
  const before = await changeSource(transaction, { ...source, unfinished: 1 });
  const latest = await findLatestUndoable(db, source.name);
  if (latest?.reportId === null) return latest;
  const run = {
    id: await transaction.reserveIds('undoableRuns'),
    source: source.name,
    reportId: null,
    startedAt: Date.now(),
    firstOfferId: await nextId(db, 'offers'),
    sourceBefore: before ? JSON.stringify(before) : null,
  };
  await saveUndoable(db, run);
  return run;
}

export async function forgetOldRuns(job: Job): Promise<void> {
  const { store } = job;
  for (const id of await findUndoablesBefore(store.reader, Date.now() - UNDO_DAYS * DAY_MS))
    await store.write(({ db }) => deleteUndoable(db, id));
  await inBatches(
    { ...job, batchSize: 1 },
    'Tidying up',
    await listForgottenSteps(store.reader),
    ([old]) => store.write(({ db }) => takeUndoStep(db, old!.runId, old!.step)),
  );
}
