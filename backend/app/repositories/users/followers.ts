import { numberList } from '../../db/bulk.ts';
import type { Db } from '../../db/store.ts';
import { currentListingId } from '../members.ts';

/**
 * Points the favourites and reports of these listings at the listings that their ids now open.
 * Each remembers the id that it was made under, so it goes back if the listings part again.
 */
export async function moveFollowers(db: Db, listingIds: number[]): Promise<void> {
  for (const table of ['favourites', 'reports'] as const) {
    const groups = await db
      .selectFrom(table)
      .select(['listingId', 'savedAs'])
      .distinct()
      .where('listingId', 'in', numberList(db, listingIds))
      .execute();
    for (const { listingId: from, savedAs } of groups) {
      const to = await currentListingId(db, savedAs ?? from);
      if (to === from) continue;
      let moving = db
        .updateTable(table)
        .set({ listingId: to, savedAs: savedAs ?? from })
        .where('listingId', '=', from)
        .where('savedAs', savedAs === null ? 'is' : '=', savedAs);
      // Someone who saved both listings keeps the one favourite that is there already.
      if (table === 'favourites') {
        const savers = db.selectFrom('favourites').select('userId').where('listingId', '=', to);
        moving = moving.where('userId', 'not in', savers);
      }
      await moving.execute();
    }
  }
}
