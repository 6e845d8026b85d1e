import type { CatalogueQuery } from '@kvartal/shared';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { RESULTS_KEY, resultsOptions } from '../query/requests';
import { rowsOf } from './rows';

export function useResults(sent: CatalogueQuery) {
  const client = useQueryClient();
  const options = resultsOptions(sent);
  const { queryKey } = options;
  const request = useInfiniteQuery(options);
  const { data, hasNextPage, isFetching, isRefetching, isFetchNextPageError, fetchNextPage } =
    request;
  const rows = useMemo(() => rowsOf(data?.pages ?? [], sent), [data, sent]);
  const [refreshing, setRefreshing] = useState(false);

  // Only the last answered search is kept: it is the one that shows offline.
  useEffect(() => {
    if (data) client.removeQueries({ queryKey: RESULTS_KEY, type: 'inactive' });
  }, [client, data]);

  // The list says only once that its end is near. During a refresh, the next page waits its turn.
  const waiting = useRef(false);
  const loadMore = () => {
    waiting.current = isRefetching;
    if (hasNextPage && !isFetching && !isFetchNextPageError) void fetchNextPage();
  };
  useEffect(() => {
    if (waiting.current) loadMore();
  });

  const refresh = async () => {
    setRefreshing(true);
    client.setQueryData(
      queryKey,
      (old) => old && { pages: old.pages.slice(0, 1), pageParams: old.pageParams.slice(0, 1) },
    );
    await request.refetch();
    setRefreshing(false);
  };

  return {
    request,
    rows,
    total: data?.pages[0]?.total,
    refreshing,
    refresh: () => void refresh(),
    loadMore,
  };
}

export type Results = ReturnType<typeof useResults>;
