import {
  DEFAULT_QUERY,
  toQueryString,
  type CatalogueQuery,
  type SearchScope,
} from '@kvartal/shared';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { api } from '@/services/api';
import { sentQuery } from './edits';

export const RESULTS_KEY = ['search', 'results'] as const;
const FACETS_FRESH_MS = 5 * 60_000;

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

export function countsOptions(query: CatalogueQuery) {
  const sent = sentQuery(query);
  return queryOptions({
    queryKey: ['search', 'counts', toQueryString(sent)],
    queryFn: ({ signal }) => api.count(sent, signal),
  });
}

export function totalOptions(query: CatalogueQuery) {
  return queryOptions({ ...countsOptions(query), select: ({ total }) => total });
}

/** What the filters sheet offers for a deal and types. */
export function facetsOptions({ dealType, types }: SearchScope) {
  const scope = { dealType, types: [...types].sort() };
  return queryOptions({
    queryKey: ['search', 'facets', scope],
    queryFn: ({ signal }) => api.facets(scope, signal),
    staleTime: FACETS_FRESH_MS,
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
