import { Refusal } from '@kvartal/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  hashKey,
  notifyManager,
  onlineManager,
  QueryClient,
  type DehydratedState,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { readStoredAnswer, trimmedForDisk } from './stored-answers';

declare module '@tanstack/react-query' {
  interface Register {
    /** `offline` saves a query of a kind in stored-answers.ts to disk. Of the paged ones, only the latest's first page is saved. */
    queryMeta: { offline?: boolean };
  }
}

type SavedQuery = DehydratedState['queries'][number];

/** Raising it drops older caches. A new field needs no raise, since `readStoredAnswer` fills it in. */
const CACHE_FORMAT = 1;
/** Android cannot read back a stored value over 2 MB, and Cyrillic takes two bytes a letter. */
const DISK_BUDGET_CHARACTERS = 1_000_000;
/** Saving waits, so that an answer is drawn before it is written. */
const SAVE_AFTER_MS = 300;

// By default screens hear of an answer after a timer, which costs them a frame.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    // Calls fail at once when offline, so that screens offer Retry instead of waiting in silence.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 30_000,
      retry: (failures, error) => failures < 1 && error instanceof Refusal && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

// A write that got no answer may still have been made, so every answer is asked for again afterwards.
onlineManager.subscribe((online) => {
  if (!online) void queryClient.invalidateQueries({ refetchType: 'none' });
});

const isPaged = ({ state }: SavedQuery) => Object.hasOwn(state.data as object, 'pageParams');

function firstPageOf(query: SavedQuery): SavedQuery {
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

/** A failed refresh leaves the last good answer, and that is what goes to disk. */
function asAnswered(query: SavedQuery): SavedQuery {
  const settled = { status: 'success', error: null, fetchFailureReason: null } as const;
  const data = trimmedForDisk(query.queryKey, query.state.data);
  return { ...query, state: { ...query.state, ...settled, data } };
}

function serialize(client: PersistedClient): string {
  const all = client.clientState.queries;
  const latestPage = all
    .filter(isPaged)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, 1)
    .map(firstPageOf);
  let room = DISK_BUDGET_CHARACTERS;
  const queries = [...latestPage, ...all.filter((query) => !isPaged(query))]
    .map(asAnswered)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function deserialize(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  const queries = client.clientState.queries.flatMap((query) => {
    const data = readStoredAnswer(query.queryKey, query.state.data);
    return data === undefined ? [] : { ...query, state: { ...query.state, data } };
  });
  return { ...client, clientState: { mutations: [], queries } };
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'kvartal.cache',
  throttleTime: 0,
  serialize,
  deserialize,
});

const cacheOf = (accountId: string | null) => ({
  queryClient,
  persister,
  buster: `${CACHE_FORMAT}:${accountId ?? 'guest'}`,
});

/** Loads what this account saved. Another account's cache, or a damaged one, is deleted. */
export async function restoreCache(accountId: string | null): Promise<void> {
  await persistQueryClientRestore({
    ...cacheOf(accountId),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(() => undefined);
}

let pinned = new Set<string>();

/** Names the queries that go to disk besides those marked `offline`, in place of the last such list. */
export function pinToDisk(keys: QueryKey[]): void {
  pinned = new Set(keys.map(hashKey));
}

function saveCache(accountId: string | null): Promise<void> {
  return persistQueryClientSave({
    ...cacheOf(accountId),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state, queryHash }) =>
        state.data !== undefined && (meta?.offline === true || pinned.has(queryHash)),
      shouldDehydrateMutation: () => false,
    },
  });
}

export function keepCacheOnDisk(accountId: string | null): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type.startsWith('observer')) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      void saveCache(accountId);
    }, SAVE_AFTER_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Drops every answer, in memory and on disk. Screens in view fetch theirs again. */
export function forgetCache(): void {
  queryClient.removeQueries({ predicate: (query) => !query.getObserversCount() });
  void queryClient.resetQueries();
  void persister.removeClient();
}

/** A change to one listing can show in any result list, count, map or detail. */
export function refreshCatalogue(): void {
  void queryClient.invalidateQueries();
}
