import type { Db } from '../../db/store.ts';
import type { FavouriteRow } from '../../db/tables/accounts.ts';

/** Each favourite with its listing's row, the last saved first. */
export function listFavourites(db: Db, userId: string) {
  return db
    .selectFrom('favourites')
    .innerJoin('listings', 'listings.id', 'favourites.listingId')
    .selectAll('listings')
    .select(['priceAtSave', 'savedAt'])
    .where('userId', '=', userId)
    .orderBy('savedAt', 'desc')
    .orderBy('listings.id', 'desc')
    .execute();
}

export async function insertFavourite(db: Db, favourite: FavouriteRow): Promise<void> {
  await db.insertInto('favourites').values(favourite).execute();
}

export async function deleteFavourite(db: Db, userId: string, listingId: number): Promise<void> {
  await db
    .deleteFrom('favourites')
    .where('userId', '=', userId)
    .where('listingId', '=', listingId)
    .execute();
}
