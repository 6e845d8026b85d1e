import {
  refusal,
  type PasswordChangeInput,
  type PasswordResetInput,
  type SignedIn,
  type SignInInput,
  type SignUpInput,
} from '@kvartal/shared';
import type { Db, Store } from '../../db/store.ts';
import type { UserRow } from '../../db/tables/accounts.ts';
import { deleteSessionsOf } from '../../repositories/users/sessions.ts';
import { findUser, updateUser } from '../../repositories/users/users.ts';
import { liftLockOut, recordAttempt } from './lock-out.ts';
import { hashPassword, passwordMatches, sha256 } from './secrets.ts';
import { startSession, writeAs, type Caller } from './sessions.ts';
import { createUser } from './user-rows.ts';

// Hashing is slow by design, so it is done before a write begins, never inside one.

export async function signUp(
  store: Store,
  { email, password, displayName = '' }: SignUpInput,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return store.write(async ({ db }) => {
    if (await findUser(db, 'email', email)) throw refusal('emailTaken');
    await liftLockOut(db, email);
    return startSession(db, await createUser(db, { email, passwordHash, displayName }));
  });
}

export async function signIn(store: Store, { email, password }: SignInInput): Promise<SignedIn> {
  const checkedHash = (await findUser(store.reader, 'email', email))?.passwordHash;
  const matches = await passwordMatches(checkedHash, password);
  const signedIn = await store.write(async ({ db }) => {
    const user = await findUser(db, 'email', email);
    const accepted = matches && user !== undefined && user.passwordHash === checkedHash;
    await recordAttempt(db, email, accepted);
    return accepted && startSession(db, user);
  });
  // Thrown out here, or the recorded failure would be rolled back.
  if (!signedIn) throw refusal('wrongSignIn');
  return signedIn;
}

/** Ends every session but the one kept, and voids any reset code. */
export async function replacePassword(
  db: Db,
  user: UserRow,
  passwordHash: string,
  keptSessionHash?: string,
): Promise<UserRow> {
  await deleteSessionsOf(db, user.id, keptSessionHash);
  if (user.email) await liftLockOut(db, user.email);
  return updateUser(db, user.id, { passwordHash, resetCodeHash: null, resetExpiresAt: null });
}

export async function changePassword(
  store: Store,
  caller: Caller,
  { currentPassword, newPassword }: PasswordChangeInput,
): Promise<void> {
  const checkedHash = (await findUser(store.reader, 'id', caller.id))?.passwordHash;
  const matches = await passwordMatches(checkedHash, currentPassword);
  const newHash = await hashPassword(newPassword);
  await writeAs(store, caller, async ({ db }, user) => {
    if (user.email) await recordAttempt(db, user.email, matches);
    if (matches) await replacePassword(db, user, newHash, caller.sessionHash);
  });
  if (!matches) throw refusal('wrongPassword');
}

export async function resetPassword(
  store: Store,
  { email, code, newPassword }: PasswordResetInput,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(newPassword);
  return store.write(async ({ db }) => {
    const user = await findUser(db, 'email', email);
    const isLive = Date.now() < (user?.resetExpiresAt ?? 0);
    if (!isLive || user?.resetCodeHash !== sha256(code.toLowerCase())) {
      throw refusal('wrongResetCode');
    }
    return startSession(db, await replacePassword(db, user, passwordHash));
  });
}
