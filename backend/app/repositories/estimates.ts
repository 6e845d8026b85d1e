import { insertRows, numberList } from '../db/bulk.ts';
import type { Db, Transaction } from '../db/store.ts';
import type { ContentRow, EstimateRow } from '../db/tables/estimates.ts';

type ContentTable = 'priceModels' | 'homeCells';

export function findEstimates(db: Db, ids: readonly number[]): Promise<EstimateRow[]> {
  return db.selectFrom('estimates').selectAll().where('id', 'in', numberList(db, ids)).execute();
}

/** `moved` are the listings whose cards this changes. */
export async function saveEstimates(
  transaction: Transaction,
  { rows, dropped, moved }: { rows: EstimateRow[]; dropped: number[]; moved: number[] },
): Promise<void> {
  const { db } = transaction;
  await insertRows(db, 'estimates', rows, 'id');
  await db.deleteFrom('estimates').where('id', 'in', numberList(db, dropped)).execute();
  transaction.touch(moved);
}

export function findContents(db: Db, table: ContentTable, ids: readonly number[]) {
  return db.selectFrom(table).selectAll().where('id', 'in', numberList(db, ids)).execute();
}

export async function saveContents(
  db: Db,
  table: ContentTable,
  { rows, dropped }: { rows: ContentRow[]; dropped: number[] },
): Promise<void> {
  await insertRows(db, table, rows, 'id');
  await db.deleteFrom(table).where('id', 'in', numberList(db, dropped)).execute();
}

export function findEstimatesBetween(db: Db, { from, before }: { from: number; before: number }) {
  return db
    .selectFrom('estimates')
    .selectAll()
    .where('id', '>=', from)
    .where('id', '<', before)
    .execute();
}
