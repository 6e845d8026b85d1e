import { DEFAULT_QUERY } from '@kvartal/shared';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import { forgetCache, keepCacheOnDisk, queryClient, restoreCache } from '@/services/query-cache';
import { useDraftStore } from '@/stores/drafts';
import { changeQuery } from '@/stores/query';
import { useSessionStore } from '@/stores/session';

async function restore(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  await useDraftStore.persist.rehydrate();
  await restoreCache(useSessionStore.getState().accountId);
}

/** A browser's tabs share one storage, and a tab that fell behind would overwrite the others' work. */
function useOtherTabs(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const follow = ({ key }: StorageEvent) => {
      for (const { persist } of [useSessionStore, useDraftStore]) {
        if (key === persist.getOptions().name) void persist.rehydrate();
      }
    };
    window.addEventListener('storage', follow);
    return () => window.removeEventListener('storage', follow);
  }, []);
}

function useCacheOfAccount(): void {
  const accountId = useSessionStore((session) => session.accountId);
  const owner = useRef(accountId);
  useEffect(() => {
    const stopSaving = keepCacheOnDisk(accountId);
    // A guest's cache is all public, so signing in keeps the results on screen.
    if (owner.current !== null && owner.current !== accountId) {
      // A search can name an address, often a home.
      changeQuery(DEFAULT_QUERY);
      forgetCache();
    }
    owner.current = accountId;
    return stopSaving;
  }, [accountId]);
}

function RestoredData({ children }: { children: ReactNode }) {
  useCacheOfAccount();
  useOtherTabs();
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
