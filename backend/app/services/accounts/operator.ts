import { emailSchema, HOUR_MS, type SignInInput } from '@kvartal/shared';
import { OperatorError } from '../../core/operator-error.ts';
import type { Store } from '../../db/store.ts';
import type { UserRow } from '../../db/tables/accounts.ts';
import { findUser, updateUser } from '../../repositories/users/users.ts';
import { replacePassword } from './passwords.ts';
import { hashPassword, randomSecret, sha256 } from './secrets.ts';
import { createUser } from './user-rows.ts';

export const RESET_CODE_HOURS = 24;
const RESET_CODE_BYTES = 8;

function changeAccount(store: Store, email: string, change: Partial<UserRow>): Promise<void> {
  return store.write(async ({ db }) => {
    const user = await findUser(db, 'email', emailSchema.safeParse(email).data ?? '');
    if (!user) throw new OperatorError(`No account has the email ${email}`);
    await updateUser(db, user.id, change);
  });
}

export function setModerator(store: Store, email: string, isModerator: boolean): Promise<void> {
  return changeAccount(store, email, { isModerator: isModerator ? 1 : 0 });
}

/** A new code replaces the last. */
export async function issueResetCode(store: Store, email: string): Promise<string> {
  const code = randomSecret(RESET_CODE_BYTES);
  await changeAccount(store, email, {
    resetCodeHash: sha256(code),
    resetExpiresAt: Date.now() + RESET_CODE_HOURS * HOUR_MS,
  });
  return code;
}

/** Makes this sign-in a moderator's, whether or not the account exists. */
export async function ensureModerator(
  store: Store,
  { email, password }: SignInInput,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const address = emailSchema.parse(email);
  await store.write(async ({ db }) => {
    const user =
      (await findUser(db, 'email', address)) ?? (await createUser(db, { email: address }));
    await replacePassword(db, user, passwordHash);
    await updateUser(db, user.id, { isModerator: 1 });
  });
}
