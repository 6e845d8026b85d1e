import type { Db } from '../../db/store.ts';
import type { SavedSearchRow } from '../../db/tables/accounts.ts';

export function listSearches(db: Db, userId: string): Promise<SavedSearchRow[]> {
  return db
    .selectFrom('savedSearches')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
}

export async function insertSearch(db: Db, search: SavedSearchRow): Promise<void> {
  await db.insertInto('savedSearches').values(search).execute();
}

export async function updateSearch(
  db: Db,
  id: string,
  change: Partial<SavedSearchRow>,
): Promise<void> {
  await db.updateTable('savedSearches').set(change).where('id', '=', id).execute();
}

export async function deleteSearchRow(db: Db, id: string): Promise<void> {
  await db.deleteFrom('savedSearches').where('id', '=', id).execute();
}
