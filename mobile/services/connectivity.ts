import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { BACKEND_ADDRESS } from './backend-address';

const RECHECK_MS = 5000;
const CHECK_TIMEOUT_MS = 15_000;

let recheck: ReturnType<typeof setTimeout> | undefined;

/** "Online" means that our backend answers. While it does not, it is asked again and again. */
export function noteReachable(reachable: boolean): void {
  clearTimeout(recheck);
  onlineManager.setOnline(reachable);
  if (!reachable) recheck = setTimeout(() => void checkBackend(), RECHECK_MS);
}

async function checkBackend(): Promise<void> {
  const signal = AbortSignal.timeout(CHECK_TIMEOUT_MS);
  try {
    noteReachable((await fetch(`${BACKEND_ADDRESS}/health`, { signal })).ok);
  } catch {
    if (!onlineManager.isOnline()) noteReachable(false);
  }
}

// NetInfo tells only whether there is a link. Its `isInternetReachable` is Android's own verdict
// whatever is configured, and that is false on a network that blocks Google but not us.
NetInfo.configure({ reachabilityShouldRun: () => false });

let linked = true;

onlineManager.setEventListener(() =>
  NetInfo.addEventListener(({ isConnected }) => {
    // Android also reports each change of signal strength, which says nothing of the backend.
    if (isConnected === null || (isConnected && linked)) return;
    linked = isConnected;
    noteReachable(linked);
  }),
);

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export function useBackendReachable(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
