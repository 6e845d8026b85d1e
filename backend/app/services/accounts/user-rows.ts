import { randomUUID } from 'node:crypto';
import { toIsoTime, type UserProfile } from '@kvartal/shared';
import type { Db } from '../../db/store.ts';
import type { UserRow } from '../../db/tables/accounts.ts';
import { insertUser } from '../../repositories/users/users.ts';

export async function createUser(db: Db, given: Partial<UserRow>): Promise<UserRow> {
  const user: UserRow = {
    id: randomUUID(),
    email: null,
    passwordHash: null,
    appleSubject: null,
    displayName: '',
    phone: null,
    isModerator: 0,
    notifySavedSearches: 0,
    createdAt: Date.now(),
    resetCodeHash: null,
    resetExpiresAt: null,
    ...given,
  };
  await insertUser(db, user);
  return user;
}

export function profileOf(user: UserRow): UserProfile {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    phone: user.phone,
    isModerator: user.isModerator === 1,
    hasPassword: user.passwordHash !== null,
    notifySavedSearches: user.notifySavedSearches === 1,
    createdAt: toIsoTime(user.createdAt),
  };
}
