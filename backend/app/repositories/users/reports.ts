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

export async function resolveReports(db: Db, listingId: number): Promise<void> {
  await db
    .updateTable('reports')
    .set({ state: 'resolved' })
    .where('listingId', '=', listingId)
    .execute();
}

/** The note goes with the author, since it may name them. */
export async function anonymiseReports(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('reports')
    .set({ userId: null, note: '' })
    .where('userId', '=', userId)
    .execute();
}
