import type { Store } from '../db/store.ts';
import { listIds } from '../repositories/id-queues.ts';
import {
  findListings,
  selectAllListings,
  selectCollectedListings,
} from '../repositories/listings.ts';
import { replaceOffers, selectOfferIds } from '../repositories/offers.ts';
import { saveCards } from '../repositories/search-cards.ts';
import { inBatches, inPipeline } from './batches.ts';
import { runJob, type Job, type JobOptions } from './job.ts';
import { refreshEstimates } from './estimates/refresh.ts';
import { findOutdatedOffers } from './offer-columns.ts';
import { lapseDueOffers } from './recording/lapses.ts';
import { rederiveOwnListings } from './rederive-own.ts';
import type { GroupChange } from './regrouping/changes.ts';
import {
  CATALOGUE_THREAD,
  rederiveListings,
  regroupOffers,
  settleListings,
} from './regrouping/passes.ts';

export interface RebuildReport {
  /** Listings that became part of another. */
  joined: number;
  /** Listings that parted from another. */
  split: number;
  changes: GroupChange[];
}

/** Groups all offers again by today's rules. */
export function rebuild(
  store: Store,
  { dryRun, ...options }: JobOptions & { dryRun?: boolean } = {},
): Promise<RebuildReport> {
  return runJob(store, options, async (job) => {
    const report: RebuildReport = { joined: 0, split: 0, changes: [] };
    const onCluster = ({ changes }: { changes: GroupChange[] }) => {
      for (const change of changes) {
        report[change.kind] += Math.max(1, change.listingIds.length - 1);
        report.changes.push(change);
      }
    };
    if (!dryRun) await lapseDueOffers(job);
    const ids = await listIds(store.reader, selectOfferIds(store.reader));
    await regroupOffers(job, ids, { dryRun, onCluster });
    if (dryRun) return report;
    await settleListings(job);
    await refreshEstimates(job);
    return report;
  });
}

/** Derives every offer's columns and every listing's row, card and estimate anew. */
export async function rederive(job: Job): Promise<void> {
  const { store, threads } = job;
  const { reader, location } = store;
  await inPipeline(
    job,
    'Upgrading offers',
    await listIds(reader, selectOfferIds(reader)),
    (ids, inThread) =>
      inThread
        ? threads.run(CATALOGUE_THREAD, 'findOutdated', { location, ids })
        : findOutdatedOffers(reader, ids),
    (_, rows) => store.write(({ db }) => replaceOffers(db, rows, [])),
  );
  await rederiveListings(job, await listIds(reader, selectCollectedListings(reader)));
  await rederiveOwnListings(job);
  await inBatches(job, 'Storing cards', await listIds(reader, selectAllListings(reader)), (ids) =>
    store.write(async ({ db }) => saveCards(db, await findListings(db, ids))),
  );
  await refreshEstimates(job);
}
