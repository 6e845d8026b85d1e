import { sql } from 'kysely';
import { insertRows, numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { currentListingId } from './members.ts';

const MAX_ID = 2 ** 31 - 1;

/** An id as a link or a command gives it; null if no row could have it. */
export function parseRowId(text: string): number | null {
  return /^[1-9]\d*$/.test(text) && Number(text) <= MAX_ID ? Number(text) : null;
}

/** The id of a listing that has joined another finds that one. */
export async function findListing(db: Db, id: number): Promise<ListingRow | null> {
  const rowOf = (rowId: number) =>
    db.selectFrom('listings').selectAll().where('id', '=', rowId).executeTakeFirst();
  return (await rowOf(id)) ?? (await rowOf(await currentListingId(db, id))) ?? null;
}

export function findListings(db: Db, ids: readonly number[]): Promise<ListingRow[]> {
  return db.selectFrom('listings').selectAll().where('id', 'in', numberList(db, ids)).execute();
}

export const selectAllListings = (db: Db) => db.selectFrom('listings').select('id');

export const selectCollectedListings = (db: Db) =>
  db.selectFrom('members').select('listingId as id').distinct();

/** Those in which more sightings may yet change which of two prices is believed. */
export const selectUnsettledListings = (db: Db) =>
  db.selectFrom('listings').select('id').where('unsettled', '=', sql.lit(1));

export function saveDescription(db: Db, listingId: number, text: string): Promise<void> {
  return insertRows(db, 'descriptions', [{ listingId, text }], 'listingId');
}

export async function findDescription(db: Db, listingId: number): Promise<string> {
  const row = await db
    .selectFrom('descriptions')
    .select('text')
    .where('listingId', '=', listingId)
    .executeTakeFirst();
  return row?.text ?? '';
}
