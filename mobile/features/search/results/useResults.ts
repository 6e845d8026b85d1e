import { toQueryString, type CatalogueQuery } from '@kvartal/shared';
import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSettled } from '@/components/ui';
import { useStableHandler } from '@/components/useStableHandler';
import { onQueryChange } from '@/stores/query';
import { useRerun } from '@/stores/rerun';
import { sentQuery } from '../query/edits';
import { RESULTS_KEY, resultsOptions } from '../query/requests';
import { rowsOf } from './rows';
import { useIsNew } from './useIsNew';
import { useNextPage } from './useNextPage';

/** A quicker answer replaces the old results without a blink. */
const DIM_AFTER_MS = 150;

export function useResults(sent: CatalogueQuery) {
  const client = useQueryClient();
  const options = resultsOptions(sent);
  const request = useInfiniteQuery({ ...options, placeholderData: keepPreviousData });
  const { data, isPlaceholderData: outdated } = request;
  const [shown, setShown] = useState(sent);
  if (!outdated && shown !== sent) setShown(sent);
  const rerun = useRerun();
  const isNew = useIsNew(shown);
  const rows = useMemo(() => rowsOf(data?.pages ?? [], shown, isNew), [data, shown, isNew]);
  const listKey = `${toQueryString(shown)} ${rerun?.askedAt}`;
  const loadMore = useStableHandler(useNextPage(request, listKey));
  const dimmed = useSettled(outdated, DIM_AFTER_MS) && outdated;
  const [pulled, setPulled] = useState(false);

  // The server works on a new search while the controls redraw.
  useEffect(
    () =>
      onQueryChange((query) => void client.prefetchInfiniteQuery(resultsOptions(sentQuery(query)))),
    [client],
  );

  // Only the last answered search is kept: it is the one that shows offline.
  useEffect(() => {
    if (data && !outdated) client.removeQueries({ queryKey: RESULTS_KEY, type: 'inactive' });
  }, [client, data, outdated]);

  const refresh = () => {
    // `refetch` would only join a first load that hangs.
    if (outdated) return client.resetQueries({ queryKey: options.queryKey });
    client.setQueryData(
      options.queryKey,
      (old) => old && { pages: old.pages.slice(0, 1), pageParams: old.pageParams.slice(0, 1) },
    );
    return request.refetch();
  };
  const pull = useStableHandler(() => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  });
  const onRerun = useEffectEvent(() => void refresh());
  useEffect(() => {
    if (rerun) onRerun();
  }, [rerun]);

  return {
    request,
    rows,
    /** The search that found the rows. */
    shown,
    /** The rows are the last search's, until this one is answered. */
    outdated,
    dimmed,
    /** Changes when the list must start from the top. */
    listKey,
    total: data?.pages[0]?.total,
    pulled,
    refresh: pull,
    loadMore,
  };
}

export type Results = ReturnType<typeof useResults>;
