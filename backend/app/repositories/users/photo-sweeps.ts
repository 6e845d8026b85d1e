import type { Db } from '../../db/store.ts';

export async function queuePhotoSweep(db: Db, listingId: number): Promise<void> {
  await db
    .insertInto('photoSweeps')
    .values({ listingId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Each queued listing with the photos that it still has: null if it is gone. */
export function listPhotoSweeps(db: Db) {
  return db
    .selectFrom('photoSweeps')
    .leftJoin('listings', 'listings.id', 'photoSweeps.listingId')
    .select(['listingId', 'photos'])
    .execute();
}

export async function clearPhotoSweeps(db: Db): Promise<void> {
  await db.deleteFrom('photoSweeps').execute();
}
