import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { BACKEND_ADDRESS } from './backend-address';

const RECHECK_MS = 5000;

// "Online" means that our backend answers. The library's default asks Google.
NetInfo.configure({
  reachabilityUrl: `${BACKEND_ADDRESS}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: (response) => Promise.resolve(response.ok),
  useNativeReachability: false,
});

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) setOnline(false);
    else if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
  }),
);

let recheck: ReturnType<typeof setTimeout> | undefined;

/** A request's fate is fresher news than the periodic check. */
export function noteReachable(reachable: boolean): void {
  if (reachable === onlineManager.isOnline()) return;
  onlineManager.setOnline(reachable);
  clearTimeout(recheck);
  if (!reachable) recheck = setTimeout(() => void NetInfo.refresh(), RECHECK_MS);
}

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export function useBackendReachable(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
