import { insertRows } from '../../db/bulk.ts';
import type { Db } from '../../db/store.ts';

export async function countFailures(db: Db, emailHash: string): Promise<number> {
  const row = await db
    .selectFrom('signInFailures')
    .select('count')
    .where('emailHash', '=', emailHash)
    .executeTakeFirst();
  return row?.count ?? 0;
}

export function saveFailures(
  db: Db,
  emailHash: string,
  count: number,
  lastAt: number,
): Promise<void> {
  return insertRows(db, 'signInFailures', [{ emailHash, count, lastAt }], 'emailHash');
}

export async function deleteFailures(db: Db, emailHash: string): Promise<void> {
  await db.deleteFrom('signInFailures').where('emailHash', '=', emailHash).execute();
}

export async function deleteFailuresBefore(db: Db, time: number): Promise<void> {
  await db.deleteFrom('signInFailures').where('lastAt', '<', time).execute();
}
