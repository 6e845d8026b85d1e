import type { Db } from '../../db/store.ts';

/** The last staged first. */
export async function listStagedPhotos(db: Db, listingId: number): Promise<string[]> {
  const rows = await db
    .selectFrom('stagedPhotos')
    .select('name')
    .where('listingId', '=', listingId)
    .orderBy('stagedAt', 'desc')
    .execute();
  return rows.map(({ name }) => name);
}

export async function saveStagedPhoto(db: Db, listingId: number, name: string): Promise<void> {
  await unstagePhotos(db, listingId, [name]);
  await db.insertInto('stagedPhotos').values({ listingId, name, stagedAt: Date.now() }).execute();
}

export async function unstagePhotos(db: Db, listingId: number, names: string[]): Promise<void> {
  if (names.length === 0) return;
  await db
    .deleteFrom('stagedPhotos')
    .where('listingId', '=', listingId)
    .where('name', 'in', names)
    .execute();
}

export function listStagedBefore(db: Db, time: number) {
  return db
    .selectFrom('stagedPhotos')
    .select(['listingId', 'name'])
    .where('stagedAt', '<', time)
    .execute();
}
