import type { SearchToSave, StoredSearch } from '@kvartal/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-cache';
import { unlessGone } from '@/services/retries';
import { noteNewIds } from '@/stores/rerun';
import { useSessionStore, useSignedInUser } from '@/stores/session';
import { announceNewMatches } from './new-matches';

const searchesOptions = queryOptions({
  queryKey: ['saved-searches'],
  async queryFn({ signal }) {
    const { items } = await api.savedSearches(signal);
    const { user } = useSessionStore.getState();
    if (user) void announceNewMatches(user, items);
    return items;
  },
  meta: { offline: true },
});

export function useSavedSearches(refetchInterval?: number) {
  return useQuery({ ...searchesOptions, refetchInterval, enabled: useSignedInUser() !== null });
}

function record(change: (searches: StoredSearch[]) => StoredSearch[]): void {
  queryClient.setQueryData(searchesOptions.queryKey, (searches = []) => change(searches));
  void queryClient.invalidateQueries({ queryKey: searchesOptions.queryKey });
}

export async function keepSearch(search: SearchToSave): Promise<void> {
  const saved = await api.saveSearch({ ...search, unique: true });
  record((searches) => [saved, ...searches.filter(({ id }) => id !== saved.id)]);
}

export async function markSearchOpened(id: string): Promise<void> {
  const { newIds, ...opened } = await api.openSearch(id);
  noteNewIds(id, newIds);
  record((searches) => searches.map((search) => (search.id === id ? opened : search)));
}

export async function dropSearch(id: string): Promise<void> {
  await unlessGone(api.deleteSearch(id), 'noSearch');
  record((searches) => searches.filter((search) => search.id !== id));
}
