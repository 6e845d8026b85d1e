import { sql } from 'kysely';
import { insertRows } from '../../db/bulk.ts';
import type { Db } from '../../db/store.ts';
import type { HideRow } from '../../db/tables/accounts.ts';
import type { ListingRow } from '../../db/tables/catalogue.ts';

export function saveHide(db: Db, hide: HideRow): Promise<void> {
  return insertRows(db, 'hides', [hide], 'listingId');
}

/** Deletes the record of a listing's hide, and gives it. */
export function takeHide(db: Db, listingId: number): Promise<HideRow | undefined> {
  return db
    .deleteFrom('hides')
    .where('listingId', '=', listingId)
    .returningAll()
    .executeTakeFirst();
}

/** The last hidden first. Those that release 1.0.0 hid have no time, and come last. */
export function listHiddenListings(db: Db, limit: number): Promise<ListingRow[]> {
  return (
    db
      .selectFrom('listings')
      .leftJoin('hides', 'hides.listingId', 'listings.id')
      .selectAll('listings')
      // A literal, so that the partial index serves it.
      .where('state', '=', sql.lit('hidden'))
      .orderBy('hiddenAt', (order) => order.desc().nullsLast())
      .limit(limit)
      .execute()
  );
}
