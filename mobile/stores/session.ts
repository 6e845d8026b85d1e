import { userProfileSchema, type SignedIn, type UserProfile } from '@kvartal/shared';
import { router } from 'expo-router';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { linkSession } from '@/services/api';
import { secretStorage } from '@/services/secret-storage';
import { storedAs } from '@/services/stored';
import { discardDrafts } from './drafts';

const storedSessionSchema = z.object({
  token: z.string().nullable(),
  user: userProfileSchema.nullable(),
  /** Whose cache and drafts the device shows. It outlives an expired token, but not a sign-out. */
  accountId: z.string().nullable(),
  /** Tokens that were signed out here, until the server has heard of it. */
  signedOut: z.array(z.string()).default([]),
});

interface SessionState extends z.infer<typeof storedSessionSchema> {
  /** Whose session has expired, while they are being asked to sign in again. */
  lapsedUser: UserProfile | null;
}

const GUEST = { token: null, user: null, accountId: null, lapsedUser: null };

export const useSessionStore = create<SessionState>()(
  persist<SessionState, [], [], object>(() => ({ ...GUEST, signedOut: [] }), {
    ...storedAs({
      name: 'kvartal.session',
      version: 1,
      schema: storedSessionSchema,
      storage: secretStorage,
    }),
    skipHydration: true,
  }),
);

export function useSignedInUser(): UserProfile | null {
  return useSessionStore((session) => session.user);
}

export function beginSession({ token, user }: SignedIn): void {
  useSessionStore.setState({ token, user, accountId: user.id });
}

let signingIn: Promise<unknown> = Promise.resolve();

/** Begins the session that a call gives. Whoever asked for a sign-in waits for it, even after Back. */
export function signInBy(call: Promise<SignedIn>): Promise<void> {
  const begun = call.then(beginSession);
  signingIn = begun.catch(() => undefined);
  return begun;
}

export function endSession(): void {
  useSessionStore.setState(GUEST);
}

export function forgetDeletedAccount(): void {
  const { accountId } = useSessionStore.getState();
  endSession();
  discardDrafts((draft) => draft.accountId === accountId);
}

export function rememberProfile(user: UserProfile): void {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

let signInClosed: Promise<void> | null = null;
let markSignInClosed: (() => void) | undefined;

/** Opens Sign in, once however many callers ask, and tells who is signed in after it closes. */
export async function askToSignIn(): Promise<UserProfile | null> {
  signInClosed ??= new Promise((resolve) => {
    markSignInClosed = resolve;
    router.navigate('/sign-in');
  });
  await signInClosed;
  await signingIn;
  return useSessionStore.getState().user;
}

export function noteSignInClosed(): void {
  signInClosed = null;
  markSignInClosed?.();
}

linkSession({
  readToken: () => useSessionStore.getState().token,
  onAccountDeleted: forgetDeletedAccount,
  async renew(refusedToken) {
    const { token, user, accountId } = useSessionStore.getState();
    if (token === refusedToken)
      useSessionStore.setState({ token: null, user: null, lapsedUser: user });
    // A late refusal, from a session that has already ended or been replaced.
    else if (!signInClosed) return false;
    const renewed = await askToSignIn();
    useSessionStore.setState({ lapsedUser: null });
    // One account's action must never be replayed as another's.
    return renewed?.id === accountId;
  },
});
