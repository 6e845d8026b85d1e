import { insertRows } from '../../db/bulk.ts';
import type { Db } from '../../db/store.ts';
import type { OwnListingRow } from '../../db/tables/accounts.ts';
import type { ListingRow } from '../../db/tables/catalogue.ts';

export type OwnedListing = ListingRow & Pick<OwnListingRow, 'clientId' | 'declaredSellerType'>;

/** The last created first. */
export function listOwnedListings(db: Db, userId: string): Promise<OwnedListing[]> {
  return db
    .selectFrom('ownListings')
    .innerJoin('listings', 'listings.id', 'ownListings.listingId')
    .selectAll('listings')
    .select(['clientId', 'declaredSellerType'])
    .where('userId', '=', userId)
    .orderBy('listings.id', 'desc')
    .execute();
}

export const selectOwnListings = (db: Db) => db.selectFrom('ownListings').select('listingId as id');

export function saveOwnership(db: Db, row: OwnListingRow): Promise<void> {
  return insertRows(db, 'ownListings', [row], 'listingId');
}

export async function setDeclaredSellerType(
  db: Db,
  listingId: number,
  declaredSellerType: OwnListingRow['declaredSellerType'],
): Promise<void> {
  await db
    .updateTable('ownListings')
    .set({ declaredSellerType })
    .where('listingId', '=', listingId)
    .execute();
}
