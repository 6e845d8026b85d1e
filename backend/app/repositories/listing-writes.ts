import { insertRows, numberList } from '../db/bulk.ts';
import type { Transaction } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { deleteEvents } from './events.ts';
import { saveCards, type CardTexts } from './search-cards.ts';

/** Inserts the rows, or overwrites those that exist. */
export async function saveListings(
  transaction: Transaction,
  rows: ListingRow[],
  cards?: CardTexts[],
): Promise<void> {
  await insertRows(transaction.db, 'listings', rows, 'id');
  await saveCards(transaction.db, rows, cards);
  transaction.touch(rows.map(({ id }) => id));
}

export async function updateListing(
  transaction: Transaction,
  id: number,
  change: Partial<Omit<ListingRow, 'id'>>,
): Promise<void> {
  const { db } = transaction;
  await saveCards(
    db,
    await db.updateTable('listings').set(change).where('id', '=', id).returningAll().execute(),
  );
  transaction.touch([id]);
}

/** Their cards, descriptions and history go too. */
export async function deleteListings(transaction: Transaction, ids: number[]): Promise<void> {
  const { db } = transaction;
  await deleteEvents(db, ids);
  await db.deleteFrom('descriptions').where('listingId', 'in', numberList(db, ids)).execute();
  await db.deleteFrom('listings').where('id', 'in', numberList(db, ids)).execute();
  transaction.touch(ids);
}
