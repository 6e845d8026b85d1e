import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useBackendReachable } from '@/services/connectivity';

/**
 * A list says only once that its end is near, so the wish for the next page is kept until that page
 * comes: through a refresh, and through a cut network. `listKey` names the search.
 */
export function useNextPage(
  request: UseInfiniteQueryResult<InfiniteData<unknown>>,
  listKey: string,
) {
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = request;
  const end = `${listKey} ${data?.pages.length}`;
  const [reached, setReached] = useState<string>();
  const wanted = reached === end && hasNextPage && !isFetching && !request.isPlaceholderData;
  const online = useBackendReachable();

  useEffect(() => {
    if (wanted && !isFetchNextPageError) void fetchNextPage({ cancelRefetch: false });
  }, [wanted, isFetchNextPageError, fetchNextPage, end]);

  const resume = useEffectEvent(() => {
    if (isFetchNextPageError) void fetchNextPage({ cancelRefetch: false });
  });
  useEffect(() => {
    if (online) resume();
  }, [online]);

  return () => setReached(end);
}
