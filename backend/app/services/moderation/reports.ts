import { randomUUID } from 'node:crypto';
import {
  ensureReportable,
  QUEUE_LENGTH,
  toIsoTime,
  type ListingReport,
  type QueuedReport,
  type ReportInput,
} from '@kvartal/shared';
import type { Store } from '../../db/store.ts';
import type { ReportRow } from '../../db/tables/accounts.ts';
import { findListing } from '../../repositories/listings.ts';
import {
  deleteReport,
  findOpenReport,
  listOpenReports,
  saveReport,
} from '../../repositories/users/reports.ts';
import { summariserFor } from '../../catalogue/summary.ts';
import { listingRow } from '../listing-access.ts';
import { writeAs, type Caller } from '../accounts/sessions.ts';

function toReport({ id, listingId, reason, note, state, createdAt }: ReportRow): ListingReport {
  return { id, listingId: String(listingId), reason, note, state, createdAt: toIsoTime(createdAt) };
}

/** A second report from one user replaces their open one. Its id is new, since no moderator has seen it. */
export function reportListing(
  store: Store,
  caller: Caller,
  id: string,
  { reason, note = '' }: ReportInput,
): Promise<ListingReport> {
  return writeAs(store, caller, async ({ db }) => {
    const listing = ensureReportable(caller, await listingRow(db, id));
    const earlier = await findOpenReport(db, caller.id, listing.id);
    if (earlier?.reason === reason && earlier.note === note) return toReport(earlier);
    if (earlier) await deleteReport(db, earlier.id);
    const report: ReportRow = {
      id: randomUUID(),
      listingId: listing.id,
      userId: caller.id,
      state: 'open',
      createdAt: earlier?.createdAt ?? Date.now(),
      reason,
      note,
    };
    await saveReport(db, report);
    return toReport(report);
  });
}

/** The oldest open reports. Later ones move up as these are resolved. */
export async function reportQueue({ reader }: Store): Promise<QueuedReport[]> {
  const queue: QueuedReport[] = [];
  for (const report of await listOpenReports(reader, QUEUE_LENGTH)) {
    const row = await findListing(reader, report.listingId);
    if (!row) continue;
    const summarise = await summariserFor(reader, null, [row]);
    queue.push({ ...toReport(report), listing: summarise(row) });
  }
  return queue;
}
