import { sql } from 'kysely';
import { insertRows, numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';

const MAX_ID = 2 ** 31 - 1;

/** An id as a link or a command gives it; null if no row could have it. */
export function parseRowId(text: string): number | null {
  return /^[1-9]\d*$/.test(text) && Number(text) <= MAX_ID ? Number(text) : null;
}

export async function findListing(db: Db, id: number): Promise<ListingRow | null> {
  return (
    (await db.selectFrom('listings').selectAll().where('id', '=', id).executeTakeFirst()) ?? null
  );
}

/** Spelt out, since a partial index serves only a query that repeats its condition. */
export const HIDDEN_LISTING_IDS = sql`(select id from listings where state = 'hidden')`;

export async function findHiddenListings(db: Db, among: number[]): Promise<Set<number>> {
  const { rows } = await sql<{ value: number }>`
    select value from ${numberList(db, among)} as asked where value in ${HIDDEN_LISTING_IDS}`.execute(
    db,
  );
  return new Set(rows.map(({ value }) => value));
}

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
