import type { Db } from '../../db/store.ts';
import type { UserRow } from '../../db/tables/accounts.ts';

export function findUser(
  db: Db,
  key: 'id' | 'email' | 'appleSubject',
  value: string,
): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where(key, '=', value).executeTakeFirst();
}

export async function insertUser(db: Db, user: UserRow): Promise<void> {
  await db.insertInto('users').values(user).execute();
}

export function updateUser(db: Db, id: string, change: Partial<UserRow>): Promise<UserRow> {
  return db
    .updateTable('users')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Sessions, devices, favourites and saved searches go with the row. */
export async function deleteUser(db: Db, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}
