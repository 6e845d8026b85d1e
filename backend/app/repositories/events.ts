import type { OwnerAction } from '@kvartal/shared';
import { insertRows, numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { EventRow } from '../db/tables/catalogue.ts';

/** In the order of writing. */
export function findEvents(db: Db, listingIds: number[]): Promise<EventRow[]> {
  return db
    .selectFrom('events')
    .selectAll()
    .where('listingId', 'in', numberList(db, listingIds))
    .orderBy('listingId')
    .orderBy('position')
    .execute();
}

/** Adds one entry to a listing's history, and gives the whole of it. */
export async function appendEvent(
  db: Db,
  listingId: number,
  entry: OwnerAction,
): Promise<OwnerAction[]> {
  const earlier = await findEvents(db, [listingId]);
  // A clock that steps back must not reorder what one owner did.
  const at = Math.max(entry.at, earlier.at(-1)?.at ?? 0);
  const row = {
    listingId,
    position: earlier.length,
    ...entry,
    at,
  };
  await insertRows(db, 'events', [row]);
  return [...earlier, row];
}

export async function deleteEvents(db: Db, listingIds: number[]): Promise<void> {
  await db.deleteFrom('events').where('listingId', 'in', numberList(db, listingIds)).execute();
}
