import { DEFAULT_QUERY, toQueryString, type CatalogueQuery } from '@kvartal/shared';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { api } from '@/services/api';
import { sentQuery } from './edits';

export const RESULTS_KEY = ['search', 'results'] as const;

export function resultsOptions(sent: CatalogueQuery) {
  return infiniteQueryOptions({
    queryKey: [...RESULTS_KEY, toQueryString(sent)],
    queryFn: ({ pageParam, signal }) =>
      api.search(sent, { cursor: pageParam ?? undefined }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: Infinity,
    meta: { offline: true },
    // Fetching a long list again would move the cards under the reader.
    refetchOnWindowFocus: ({ state }) => (state.data?.pages.length ?? 0) <= 1,
    refetchOnReconnect: ({ state }) => (state.data?.pages.length ?? 0) <= 1,
  });
}

export function totalOptions(query: CatalogueQuery) {
  const sent = sentQuery(query);
  return queryOptions({
    queryKey: ['search', 'total', toQueryString(sent)],
    queryFn: async ({ signal }) => (await api.count(sent, signal)).total,
  });
}

/** The id of the home that a portal's link advertises, or null. The link is never fetched. */
export function linkedListingOptions(url: string) {
  return queryOptions({
    queryKey: ['search', 'link', url],
    queryFn: async ({ signal }) => {
      const page = await api.search({ ...DEFAULT_QUERY, filters: { url } }, { limit: 1 }, signal);
      return page.items[0]?.id ?? null;
    },
  });
}
