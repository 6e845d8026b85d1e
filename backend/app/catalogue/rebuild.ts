import type { ProgressListener } from '../core/progress.ts';
import type { Store } from '../db/store.ts';
import { listIds } from '../repositories/id-queues.ts';
import { selectCollectedListings } from '../repositories/listings.ts';
import { replaceOffers, selectOfferIds } from '../repositories/offers.ts';
import { inPipeline, jobOn, type Job } from './batches.ts';
import { refreshEstimates } from './estimates/refresh.ts';
import { withRunLock } from './lock.ts';
import { findOutdatedOffers } from './offer-columns.ts';
import { lapseDueOffers } from './recording/lapses.ts';
import { rederiveOwnListings } from './rederive-own.ts';
import type { GroupChange } from './regrouping/changes.ts';
import { refreshCards, regroupOffers, settleListings, withThreads } from './regrouping/passes.ts';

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
  { dryRun, ...options }: Partial<Job> & { dryRun?: boolean } = {},
): Promise<RebuildReport> {
  const job = jobOn(store, options);
  return withRunLock(store, job.onProgress, async () => {
    const report: RebuildReport = { joined: 0, split: 0, changes: [] };
    const onCluster = ({ changes }: { changes: GroupChange[] }) => {
      for (const change of changes) {
        report[change.kind] += Math.max(1, change.listingIds.length - 1);
        report.changes.push(change);
      }
    };
    if (!dryRun) await lapseDueOffers(job);
    const ids = await listIds(store.reader, selectOfferIds(store.reader));
    await withThreads(job, (pass) => regroupOffers(pass, ids, { dryRun, onCluster }));
    if (dryRun) return report;
    await settleListings(job);
    await refreshEstimates(job);
    return report;
  });
}

/** Derives every offer's columns and every listing's row and estimate anew. Of collected listings, it writes only what differs. */
export function rederive(store: Store, onProgress?: ProgressListener): Promise<void> {
  const { reader, location } = store;
  return withThreads(jobOn(store, { onProgress }), async (pass) => {
    await inPipeline(
      pass,
      'Upgrading offers',
      await listIds(reader, selectOfferIds(reader)),
      (ids, inThread) =>
        inThread
          ? pass.threads.run('findOutdated', { location, ids })
          : findOutdatedOffers(reader, ids),
      (_, rows) => store.write(({ db }) => replaceOffers(db, rows, [])),
    );
    await refreshCards(pass, await listIds(reader, selectCollectedListings(reader)));
    await pass.threads.stop();
    await rederiveOwnListings(pass);
    await refreshEstimates(pass);
  });
}
