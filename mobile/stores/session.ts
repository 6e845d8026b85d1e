import type { SignedIn, UserProfile } from '@kvartal/shared';
import { router } from 'expo-router';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { linkSession } from '@/services/api';
import { secretStorage } from '@/services/secret-storage';

interface SessionState {
  token: string | null;
  user: UserProfile | null;
  /** Whose cache and drafts the device shows. It outlives an expired token, but not a sign-out. */
  accountId: string | null;
}

const GUEST: SessionState = { token: null, user: null, accountId: null };

export const useSessionStore = create<SessionState>()(
  persist(() => GUEST, {
    name: 'kvartal.session',
    storage: createJSONStorage(() => secretStorage),
    skipHydration: true,
  }),
);

export function useSignedInUser(): UserProfile | null {
  return useSessionStore((session) => session.user);
}

export function beginSession({ token, user }: SignedIn): void {
  useSessionStore.setState({ token, user, accountId: user.id });
}

export function endSession(): void {
  useSessionStore.setState(GUEST);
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
  return useSessionStore.getState().user;
}

export function noteSignInClosed(): void {
  signInClosed = null;
  markSignInClosed?.();
}

linkSession({
  readToken: () => useSessionStore.getState().token,
  async renew(refusedToken) {
    const { token, accountId } = useSessionStore.getState();
    if (token === refusedToken) useSessionStore.setState({ token: null, user: null });
    // A late refusal, from a session that has already ended or been replaced.
    else if (!signInClosed) return false;
    // One account's action must never be replayed as another's.
    return (await askToSignIn())?.id === accountId;
  },
});
