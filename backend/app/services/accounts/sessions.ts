import {
  DAY_MS,
  refusal,
  type DeviceRegistration,
  type Refusal,
  type SignedIn,
  type UserProfile,
} from '@kvartal/shared';
import type { Db, Store, Transaction } from '../../db/store.ts';
import type { UserRow } from '../../db/tables/accounts.ts';
import {
  deleteExpiredSessions,
  deleteSession,
  findSessionUser,
  insertSession,
  isDeletedSession,
  replaceDevice,
} from '../../repositories/users/sessions.ts';
import { randomSecret, sha256 } from './secrets.ts';
import { profileOf } from './user-rows.ts';

const SESSION_MS = 90 * DAY_MS;
const TOKEN_BYTES = 32;

/** The signed-in user behind a request. */
export interface Caller extends UserProfile {
  sessionHash: string;
}

export async function startSession(db: Db, user: UserRow): Promise<SignedIn> {
  const token = randomSecret(TOKEN_BYTES);
  const now = Date.now();
  await deleteExpiredSessions(db, now);
  await insertSession(db, {
    tokenHash: sha256(token),
    userId: user.id,
    expiresAt: now + SESSION_MS,
  });
  return { token, user: profileOf(user) };
}

export async function findCaller(store: Store, token: string): Promise<Caller | null> {
  const sessionHash = sha256(token);
  const user = await findSessionUser(store.reader, sessionHash, Date.now());
  return user ? { ...profileOf(user), sessionHash } : null;
}

async function whyEnded(db: Db, sessionHash: string): Promise<Refusal> {
  return refusal((await isDeletedSession(db, sessionHash)) ? 'accountDeleted' : 'signInNeeded');
}

/** The refusal for a token, or the lack of one, that `findCaller` found nobody for. */
export function refuseToken(store: Store, token = ''): Promise<Refusal> {
  return whyEnded(store.reader, sha256(token));
}

/** Checks the session again as the only writer: the account may have gone since the request began. */
export function writeAs<Result>(
  store: Store,
  caller: Caller,
  work: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return store.write(async (transaction) => {
    const user = await findSessionUser(transaction.db, caller.sessionHash, Date.now());
    if (!user) throw await whyEnded(transaction.db, caller.sessionHash);
    return work(transaction, user);
  });
}

export function signOut(store: Store, caller: Caller): Promise<void> {
  return store.write(({ db }) => deleteSession(db, caller.sessionHash));
}

export function registerDevice(
  store: Store,
  caller: Caller,
  device: DeviceRegistration,
): Promise<void> {
  return writeAs(store, caller, ({ db }) => replaceDevice(db, caller.sessionHash, device));
}
