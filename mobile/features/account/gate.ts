import { useState } from 'react';
import { askToSignIn, useSessionStore, useSignedInUser } from '@/stores/session';

/** Runs an action now, or for a guest once after they sign in. */
export function whenSignedIn(action: () => void): void {
  if (useSessionStore.getState().user) action();
  else void askToSignIn().then((user) => user && action());
}

/**
 * A dialog that needs an account. If the session expires while it is sending, it steps aside,
 * since it would cover Sign in.
 */
export function useGatedDialog(sending: boolean) {
  const [wanted, setWanted] = useState(false);
  const signedIn = useSignedInUser() !== null;
  if (wanted && !signedIn && !sending) setWanted(false);
  return {
    open: wanted && signedIn,
    show: () => whenSignedIn(() => setWanted(true)),
    hide: () => setWanted(false),
  };
}
