import type { DeviceRegistration } from '@kvartal/shared';
import type { Db } from '../../db/store.ts';
import type { SessionRow, UserRow } from '../../db/tables/accounts.ts';

export async function insertSession(db: Db, session: SessionRow): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export function findSessionUser(
  db: Db,
  tokenHash: string,
  now: number,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSessionsOf(db: Db, userId: string, keptHash = ''): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptHash)
    .execute();
}

export async function deleteExpiredSessions(db: Db, now: number): Promise<void> {
  for (const table of ['sessions', 'deletedSessions'] as const)
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
}

/** Call it before the account is deleted. */
export async function noteSessionsDeleted(db: Db, userId: string): Promise<void> {
  const columns = ['tokenHash', 'expiresAt'] as const;
  const sessions = db.selectFrom('sessions').select(columns).where('userId', '=', userId);
  await db.insertInto('deletedSessions').columns(columns).expression(sessions).execute();
}

export async function isDeletedSession(db: Db, tokenHash: string): Promise<boolean> {
  const row = await db
    .selectFrom('deletedSessions')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return row !== undefined;
}

/** A session has one device, and a device belongs to the last session that named it. */
export async function replaceDevice(
  db: Db,
  sessionHash: string,
  device: DeviceRegistration,
): Promise<void> {
  await db
    .deleteFrom('devices')
    .where((row) => row.or({ sessionHash, token: device.token }))
    .execute();
  await db
    .insertInto('devices')
    .values({ ...device, sessionHash })
    .execute();
}
