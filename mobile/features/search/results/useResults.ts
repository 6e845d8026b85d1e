import { toQueryString, type CatalogueQuery } from '@kvartal/shared';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useRerun } from '@/stores/rerun';
import { RESULTS_KEY, resultsOptions } from '../query/requests';
import { rowsOf } from './rows';
import { useIsNew } from './useIsNew';
import { useNextPage } from './useNextPage';

export function useResults(sent: CatalogueQuery) {
  const client = useQueryClient();
  const options = resultsOptions(sent);
  const request = useInfiniteQuery(options);
  const { data } = request;
  const rerun = useRerun();
  const isNew = useIsNew(sent);
  const rows = useMemo(() => rowsOf(data?.pages ?? [], sent, isNew), [data, sent, isNew]);
  const listKey = `${toQueryString(sent)} ${rerun?.askedAt}`;
  const loadMore = useNextPage(request, listKey);
  const [pulled, setPulled] = useState(false);

  // Only the last answered search is kept: it is the one that shows offline.
  useEffect(() => {
    if (data) client.removeQueries({ queryKey: RESULTS_KEY, type: 'inactive' });
  }, [client, data]);

  const refresh = () => {
    client.setQueryData(
      options.queryKey,
      (old) => old && { pages: old.pages.slice(0, 1), pageParams: old.pageParams.slice(0, 1) },
    );
    return request.refetch();
  };
  const onRerun = useEffectEvent(() => void refresh());
  useEffect(() => {
    if (rerun) onRerun();
  }, [rerun]);

  return {
    request,
    rows,
    /** Changes when the list must start from the top. */
    listKey,
    total: data?.pages[0]?.total,
    pulled,
    refresh: () => {
      setPulled(true);
      void refresh().finally(() => setPulled(false));
    },
    loadMore,
  };
}

export type Results = ReturnType<typeof useResults>;
