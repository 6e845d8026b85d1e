import type { Db } from '../../db/store.ts';
import type { AppleGrantRow } from '../../db/tables/accounts.ts';

/** Revoking any one token ends the whole grant, so the latest is enough. */
export async function replaceAppleGrant(
  db: Db,
  grant: AppleGrantRow & { userId: string },
): Promise<void> {
  const { userId, audience } = grant;
  await db
    .deleteFrom('appleGrants')
    .where((row) =>
      row.or([row.and({ userId, audience }), row('refreshToken', '=', grant.refreshToken)]),
    )
    .execute();
  await db.insertInto('appleGrants').values(grant).execute();
}

export function listOrphanedGrants(db: Db): Promise<AppleGrantRow[]> {
  return db.selectFrom('appleGrants').selectAll().where('userId', 'is', null).execute();
}

export async function deleteAppleGrant(db: Db, refreshToken: string): Promise<void> {
  await db.deleteFrom('appleGrants').where('refreshToken', '=', refreshToken).execute();
}
