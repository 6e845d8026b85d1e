import { locationConditions, type MapCluster } from '@kvartal/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-cache';
import { useCatalogueQuery } from '@/stores/query';
import type { useClusterPins } from './useClusterPins';

/**
 * Brings the map to a new search's results when it names a new place, or when the view misses them:
 * all of them if the user chose that view, and otherwise most. A searched area keeps the map still.
 */
export function useFitToResults(
  { filters, filtersKey, request, moved }: ReturnType<typeof useClusterPins>,
  fit: (results: MapCluster) => void,
) {
  const area = useCatalogueQuery().bounds;
  const free = useIsFocused() && !area;
  const options = queryOptions({
    queryKey: ['clusters', filtersKey, 'everything'],
    // At zoom 0 the whole region is one cluster.
    queryFn: async ({ signal }) => (await api.clusters(filters, 0, signal)).clusters[0] ?? null,
  });
  const { data: everything, isLoading } = useQuery({ ...options, enabled: free });
  const inView = request.data?.clusters.reduce((sum, { count }) => sum + count, 0);
  const judged = useRef<{ filtersKey?: string; place?: string }>({});

  useEffect(() => {
    if (!free || !everything || inView === undefined) return;
    if (judged.current.filtersKey === filtersKey) return;
    const place = JSON.stringify(locationConditions(filters.filters));
    const isNewPlace = place !== '[]' && place !== judged.current.place;
    judged.current = { filtersKey, place };
    if (isNewPlace || inView < (moved ? 1 : everything.count / 2)) fit(everything);
  });

  return {
    mayFit: isLoading,
    foundNowhere: everything === null,
    findEverything: () => queryClient.fetchQuery(options),
  };
}
