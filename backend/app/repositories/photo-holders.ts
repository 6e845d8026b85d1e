import { insertRows, numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';

export async function findPhotoHolders(db: Db, keys: number[]): Promise<Map<number, number[]>> {
  const rows = await db
    .selectFrom('photoHolders')
    .selectAll()
    .where('photoKey', 'in', numberList(db, keys))
    .execute();
  return new Map(
    rows.map(({ photoKey, offerIds }) => [photoKey, JSON.parse(offerIds) as number[]]),
  );
}

export function savePhotoHolders(db: Db, holders: Map<number, number[]>): Promise<void> {
  const rows = [...holders].map(([photoKey, ids]) => ({ photoKey, offerIds: JSON.stringify(ids) }));
  return insertRows(db, 'photoHolders', rows, 'photoKey');
}
