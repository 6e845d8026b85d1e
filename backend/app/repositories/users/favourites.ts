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
  for (const table of ['favourites', 'goneFavourites'] as const)
    await db
      .deleteFrom(table)
      .where('userId', '=', userId)
      .where('listingId', '=', listingId)
      .execute();
}

export function listGoneFavourites(db: Db, userId: string) {
  return db
    .selectFrom('goneFavourites')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('savedAt', 'desc')
    .execute();
}

/** Call it before the listing is deleted. Its publisher needs no telling. */
export async function noteFavouritesGone(db: Db, listingId: number): Promise<void> {
  const columns = [
    'userId',
    'listingId',
    'priceAtSave',
    'savedAt',
    'dealType',
    'propertyType',
  ] as const;
  const saved = db
    .selectFrom('favourites')
    .innerJoin('listings', 'listings.id', 'favourites.listingId')
    .select(columns)
    .where('listingId', '=', listingId)
    .whereRef('userId', '!=', 'ownerUserId');
  await db.insertInto('goneFavourites').columns(columns).expression(saved).execute();
}
