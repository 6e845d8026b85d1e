import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { forgetCache, keepCacheOnDisk, queryClient, restoreCache } from '@/services/query-cache';
import { useDraftStore } from '@/stores/drafts';
import { useSessionStore } from '@/stores/session';

async function restore(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  await useDraftStore.persist.rehydrate();
  await restoreCache(useSessionStore.getState().accountId);
}

function useCacheOfAccount(): void {
  const accountId = useSessionStore((session) => session.accountId);
  const owner = useRef(accountId);
  useEffect(() => {
    const stopSaving = keepCacheOnDisk(accountId);
    // A guest's cache is all public, so signing in keeps the results on screen.
    if (owner.current !== null && owner.current !== accountId) forgetCache();
    owner.current = accountId;
    return stopSaving;
  }, [accountId]);
}

function RestoredData({ children }: { children: ReactNode }) {
  useCacheOfAccount();
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => listener.remove();
  }, []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Shows the app once the session, its cache and the drafts are read from the device. */
export function ServerDataProvider({ children }: { children: ReactNode }) {
  const [restored, setRestored] = useState(false);
  useEffect(() => void restore().then(() => setRestored(true)), []);
  return restored ? <RestoredData>{children}</RestoredData> : null;
}
