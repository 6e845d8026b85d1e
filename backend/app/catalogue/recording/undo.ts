import { groupBy } from '../../core/lists.ts';
import { OperatorError } from '../../core/operator-error.ts';
import type { Db, Store, Transaction } from '../../db/store.ts';
import type { SourceRow } from '../../db/tables/catalogue.ts';
import type { ObservationRow, OfferContentRow, UndoableRunRow } from '../../db/tables/offers.ts';
import { dropCrowdedPoints } from '../../repositories/crowded-points.ts';
import { enqueue, listIds } from '../../repositories/id-queues.ts';
import { deleteListings } from '../../repositories/listing-writes.ts';
import {
  changeAliases,
  findAliases,
  findOffersOfListings,
  findPlacedOffers,
  setAnchor,
} from '../../repositories/members.ts';
import {
  deleteObservations,
  findOffersLapsedBy,
  insertObservations,
} from '../../repositories/observations.ts';
import {
  deleteOffers,
  findOffers,
  replaceOffers,
  selectOfferIds,
} from '../../repositories/offers.ts';
import { deleteRun, deleteSource } from '../../repositories/runs.ts';
import {
  deleteUndoable,
  findLatestUndoable,
  listUndoSteps,
  takeUndoStep,
} from '../../repositories/undo-log.ts';
import { inBatches } from '../batches.ts';
import { runJob, type Job, type JobOptions } from '../job.ts';
import { refreshEstimates } from '../estimates/refresh.ts';
import { settleListings } from '../regrouping/passes.ts';
import { applyFiveListingRule } from '../regrouping/five-listing-rule.ts';
import { liveMarksOf } from '../seller-marks.ts';
import { sourceNamed } from '../sources.ts';
import { lapseDueOffers } from './lapses.ts';
import { queueNeighbours } from './neighbours.ts';
import { loadOfferRecords, type OfferRecord } from './recorder.ts';
import { changeSource, forgetOldRuns, UNDO_DAYS } from './undoable-runs.ts';

type Restored = Pick<OfferRecord, 'row' | 'observations'>;

async function restore(db: Db, records: Restored[], contents: OfferContentRow[]): Promise<void> {
  const ids = records.map(({ row }) => row.id);
  await queueNeighbours(db, await findOffers(db, ids));
  const isLapsed = (observations: ObservationRow[]) => observations.at(-1)?.kind === 'lapsed';
  const rows = records.map(
    ({ row, observations }) => ({ ...row, lapsed: isLapsed(observations) ? 1 : 0 }) as const,
  );
  await replaceOffers(db, rows, contents);
  await deleteObservations(db, ids);
  await insertObservations(
    db,
    records.flatMap(({ observations }) => observations),
  );
  await enqueue(db, 'changedOffers', ids);
}

async function undoStep(db: Db, { id, source }: UndoableRunRow, step: number): Promise<void> {
  const logged = await takeUndoStep(db, id, step);
  const records = logged.map(({ record }) => {
    const { row, observations } = JSON.parse(record) as Restored;
    // The run that lapsed it may have been undone since. If it is still due, it lapses again.
    if (observations.at(-1)?.kind === 'lapsed') observations.pop();
    return { row: { ...row, source }, observations };
  });
  const contents = logged.flatMap(({ offerId, offer, place }) =>
    offer && place ? { id: offerId, offer, place } : [],
  );
  await restore(db, records, contents);
}

async function undoLapses(db: Db, runId: number, ids: number[]): Promise<void> {
  const records = (await loadOfferRecords(db, ids)).map(({ row, observations }) => ({
    row,
    observations: observations.filter((seen) => seen.kind !== 'lapsed' || seen.runId !== runId),
  }));
  await restore(db, records, []);
}

/** A listing that has other offers keeps its ids. */
async function eraseOffers(transaction: Transaction, ids: number[]): Promise<void> {
  const { db } = transaction;
  const erased = await findPlacedOffers(db, ids);
  const leaving = new Set(ids);
  const aliases = groupBy(await findAliases(db, ids), ({ offerId }) => offerId);
  const members = await findOffersOfListings(
    db,
    erased.flatMap(({ listingId }) => listingId ?? []),
  );
  const emptied: number[] = [];
  for (const [listingId, offers] of groupBy(members, (offer) => offer.listingId!)) {
    const heir = offers.find(({ id }) => !leaving.has(id));
    const gone = offers.filter(({ id }) => leaving.has(id));
    if (!heir) {
      emptied.push(listingId);
      continue;
    }
    if (gone.some(({ anchor }) => anchor)) await setAnchor(db, listingId, heir.id);
    const orphans = gone.flatMap(({ id }) => aliases.get(id) ?? []);
    if (orphans.length > 0)
      await changeAliases(
        db,
        orphans.map(({ id }) => ({ id, offerId: heir.id })),
        [],
      );
  }
  await enqueue(
    db,
    'changedOffers',
    members.map(({ id }) => id),
  );
  await deleteOffers(db, ids);
  await queueNeighbours(db, erased);
  await deleteListings(transaction, emptied);
  const lost = new Set(erased.flatMap(liveMarksOf));
  await applyFiveListingRule(transaction, { gained: new Set(), lost });
}

async function takeBack(job: Job, run: UndoableRunRow): Promise<void> {
  const { store } = job;
  const { reader } = store;
  await inBatches(job, 'Taking back lapses', await findOffersLapsedBy(reader, run.id), (ids) =>
    store.write(({ db }) => undoLapses(db, run.id, ids)),
  );
  await inBatches(
    { ...job, batchSize: 1 },
    'Taking back changes',
    await listUndoSteps(reader, run.id),
    ([step]) => store.write(({ db }) => undoStep(db, run, step!)),
  );
  const added = selectOfferIds(reader)
    .where('id', '>=', run.firstOfferId)
    .where('source', '=', run.source);
  await inBatches(job, 'Taking back new offers', await listIds(reader, added), (ids) =>
    store.write((transaction) => eraseOffers(transaction, ids)),
  );
  await store.write(async (transaction) => {
    const { db } = transaction;
    await dropCrowdedPoints(db, run.id);
    if (run.sourceBefore === null) await deleteSource(db, run.source);
    else await changeSource(transaction, JSON.parse(run.sourceBefore) as SourceRow);
    if (run.reportId !== null) await deleteRun(db, run.reportId);
    await deleteUndoable(db, run.id);
  });
}

/** Takes back the latest run of a source that wrote anything. Gives the source as that run left it. */
export function undoRun(store: Store, name: string, options: JobOptions = {}): Promise<SourceRow> {
  return runJob(store, options, async (job) => {
    const source = await sourceNamed(store.reader, name);
    await forgetOldRuns(job);
    const run = await findLatestUndoable(store.reader, source.name);
    if (!run) {
      throw new OperatorError(
        `${source.name} has no run to undo. Only those made in the last ${UNDO_DAYS} days can be undone.`,
      );
    }
    await takeBack(job, run);
    await lapseDueOffers(job);
    await settleListings(job);
    await refreshEstimates(job);
    return source;
  });
}
