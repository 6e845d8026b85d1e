import { THREAD_COUNT, type ThreadEntry } from '../../core/threads.ts';
import type { Transaction } from '../../db/store.ts';
import { decisionsVersion } from '../../repositories/decisions.ts';
import { dequeue, enqueue, listIds, listQueued } from '../../repositories/id-queues.ts';
import { selectUnsettledListings } from '../../repositories/listings.ts';
import { inPipeline } from '../batches.ts';
import type { Job } from '../job.ts';
import { learnPhotoHolders } from './photos.ts';
import { makePlan, type ClusterPlan, type Plan, type PlanRequest } from './plan.ts';
import type { CatalogueTasks } from './thread.ts';
import { savePlan } from './writer.ts';

const FEW_BATCHES = 20;

export const CATALOGUE_THREAD: ThreadEntry<CatalogueTasks> = {
  name: 'catalogue-thread',
  source: new URL('./thread.ts', import.meta.url),
};

function planAside({ store, threads }: Job, request: PlanRequest, inThread: boolean) {
  return inThread
    ? threads.run(CATALOGUE_THREAD, 'plan', { location: store.location, request })
    : store.snapshot((db) => makePlan(db, request));
}

/** People decide without the run lock, so a plan made before a decision is made again. */
async function upToDate({ db }: Transaction, plan: Plan, request: PlanRequest): Promise<Plan> {
  return plan.decisionsVersion === (await decisionsVersion(db)) ? plan : makePlan(db, request);
}

export interface RegroupOptions {
  runId?: number;
  dryRun?: boolean;
  onCluster?: (cluster: ClusterPlan) => void;
}

/**
 * Regroups the clusters of these offers, in the order of their ids. New listings are numbered in
 * that order too, so a pass that is killed and repeated gives the same ids.
 */
export async function regroupOffers(job: Job, ids: number[], options: RegroupOptions = {}) {
  const { runId, dryRun, onCluster } = options;
  const done = new Set<number>();
  const waiting: ClusterPlan[] = [];
  const requestFor = (batch: number[]) => ({
    offerIds: batch.filter((id) => !done.has(id)),
    runId,
  });

  /** Two batches in flight may have planned one cluster. */
  function take(plan: Plan): Plan {
    const clusters = plan.clusters.filter(({ seed }) => !done.has(seed));
    for (const cluster of clusters) {
      for (const id of cluster.offerIds) done.add(id);
      if (cluster.unknownPhotos.length > 0) waiting.push(cluster);
      else onCluster?.(cluster);
    }
    return {
      ...plan,
      clusters: clusters.filter(({ unknownPhotos }) => unknownPhotos.length === 0),
    };
  }

  async function save(batch: number[], planned: Plan) {
    if (dryRun) return take(planned);
    if (batch.every((id) => done.has(id))) return;
    await job.store.write(async (transaction) => {
      const plan = take(await upToDate(transaction, planned, requestFor(batch)));
      await savePlan(transaction, plan);
      await dequeue(
        transaction.db,
        'changedOffers',
        plan.clusters.flatMap(({ offerIds }) => offerIds),
      );
    });
  }

  const prepare = (batch: number[], inThread: boolean) =>
    planAside(job, requestFor(batch), inThread);
  // A day's changes are a few batches, and threads would wait for the one that has the last.
  const isFew = job.threads.haveStarted && ids.length < FEW_BATCHES * job.batchSize;
  const batchSize = isFew ? Math.ceil(job.batchSize / THREAD_COUNT) : job.batchSize;
  await inPipeline({ ...job, batchSize }, 'Working out listings', ids, prepare, save);
  if (waiting.length === 0) return;
  await learnPhotoHolders(
    job,
    waiting.flatMap(({ unknownPhotos }) => unknownPhotos),
  );
  await regroupOffers(
    job,
    waiting.map(({ seed }) => seed),
    options,
  );
}

/** Derives these listings' rows anew from the offers that they have. */
export function rederiveListings(job: Job, ids: number[]): Promise<void> {
  return inPipeline(
    job,
    'Refreshing listings',
    ids,
    (listingIds, inThread) => planAside(job, { listingIds }, inThread),
    (listingIds, planned) =>
      job.store.write(async (transaction) => {
        await dequeue(transaction.db, 'staleListings', listingIds);
        await savePlan(transaction, await upToDate(transaction, planned, { listingIds }));
      }),
  );
}

/** Brings the listings up to date with all that has been recorded. */
export async function settleListings(job: Job, options?: RegroupOptions): Promise<void> {
  const { reader } = job.store;
  await regroupOffers(job, await listQueued(reader, 'changedOffers'), options);
  const stale = await listQueued(reader, 'staleListings');
  const unsettled = await listIds(reader, selectUnsettledListings(reader));
  await rederiveListings(job, [...new Set([...stale, ...unsettled])]);
}

/** The same for a few offers that a person has decided about, in the decision's own transaction. */
export async function regroupNow(transaction: Transaction, offerIds: number[]): Promise<void> {
  const { db } = transaction;
  const backlog = new Set(await listQueued(db, 'staleListings'));
  const plan = await makePlan(db, { offerIds, asOne: true });
  await savePlan(transaction, plan);
  if (plan.clusters[0]?.unknownPhotos.length) await enqueue(db, 'changedOffers', offerIds);
  const listingIds = (await listQueued(db, 'staleListings')).filter((id) => !backlog.has(id));
  await dequeue(db, 'staleListings', listingIds);
  await savePlan(transaction, await makePlan(db, { listingIds }));
}
