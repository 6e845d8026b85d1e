import { insertRows } from '../../db/bulk.ts';
import type { Db } from '../../db/store.ts';
import type { ReportRow } from '../../db/tables/accounts.ts';

const openReports = (db: Db) => db.selectFrom('reports').selectAll().where('state', '=', 'open');

export function listOpenReports(db: Db, limit: number): Promise<ReportRow[]> {
  return openReports(db).orderBy('createdAt').orderBy('id').limit(limit).execute();
}

export function findOpenReport(
  db: Db,
  userId: string,
  listingId: number,
): Promise<ReportRow | undefined> {
  return openReports(db)
    .where('userId', '=', userId)
    .where('listingId', '=', listingId)
    .executeTakeFirst();
}

export function saveReport(db: Db, report: ReportRow): Promise<void> {
  return insertRows(db, 'reports', [report], 'id');
}

export async function deleteReport(db: Db, id: string): Promise<void> {
  await db.deleteFrom('reports').where('id', '=', id).execute();
}

/** Sets the state of the listing's reports: of those in `ids`, or else of all. */
export async function setReportState(
  db: Db,
  listingId: number,
  state: ReportRow['state'],
  ids?: string[],
): Promise<void> {
  if (ids?.length === 0) return;
  const update = db.updateTable('reports').set({ state }).where('listingId', '=', listingId);
  await (ids ? update.where('id', 'in', ids) : update).execute();
}

/** The note goes with the author, since it may name them. */
export async function anonymiseReports(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('reports')
    .set({ userId: null, note: '' })
    .where('userId', '=', userId)
    .execute();
}
