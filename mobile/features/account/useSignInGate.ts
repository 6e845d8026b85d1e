import { askToSignIn, useSessionStore } from '@/stores/session';

function runSignedIn(action: () => void): void {
  if (useSessionStore.getState().user) action();
  else void askToSignIn().then((user) => user && action());
}

/** Gives a function that runs an action now, or for a guest once after they sign in. */
export function useSignInGate(): (action: () => void) => void {
  return runSignedIn;
}
