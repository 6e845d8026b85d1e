import { insertRows, numberList } from '../db/bulk.ts';
import type { Transaction } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { deleteEvents } from './events.ts';

/** Inserts the rows, or overwrites those that exist. */
export async function saveListings(transaction: Transaction, rows: ListingRow[]): Promise<void> {
  await insertRows(transaction.db, 'listings', rows, 'id');
  transaction.touch(rows.map(({ id }) => id));
}

export async function updateListing(
  transaction: Transaction,
  id: number,
  change: Partial<Omit<ListingRow, 'id'>>,
): Promise<void> {
  await transaction.db.updateTable('listings').set(change).where('id', '=', id).execute();
  transaction.touch([id]);
}

/** Deletes users' own listings, with their descriptions and history. */
export async function deleteListings(transaction: Transaction, ids: number[]): Promise<void> {
  const { db } = transaction;
  await deleteEvents(db, ids);
  await db.deleteFrom('descriptions').where('listingId', 'in', numberList(db, ids)).execute();
  await db.deleteFrom('listings').where('id', 'in', numberList(db, ids)).execute();
  transaction.touch(ids);
}
