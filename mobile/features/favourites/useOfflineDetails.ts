import { MAX_OFFLINE_DETAILS, type Favourite } from '@kvartal/shared';
import { useEffect } from 'react';
import { listingDetailOptions } from '@/features/listing';
import { unattendedApi } from '@/services/api';
import { useBackendReachable } from '@/services/connectivity';
import { pinToDisk, queryClient } from '@/services/query-cache';
import { isListed, useFavourites } from './favourites';

const keyOf = (listingId: string) => listingDetailOptions(listingId).queryKey;

/** Whether the cache holds a detail that is current and will not be collected. */
function isKept({ listing }: Favourite): boolean {
  const queryKey = keyOf(listing.id);
  const cached = queryClient.getQueryData(queryKey);
  const lasting = queryClient.getQueryCache().find({ queryKey })?.gcTime === Infinity;
  return lasting && cached?.updatedAt === listing.updatedAt && cached.price === listing.price;
}

async function fetchDetails(ids: string[], signal: AbortSignal): Promise<void> {
  const { items } = await unattendedApi.favouriteDetails(ids, signal);
  // An answer that comes after a sign-out is not the next user's to see.
  if (signal.aborted) return;
  for (const detail of items) {
    const queryKey = keyOf(detail.id);
    queryClient.setQueryData(queryKey, detail);
    const query = queryClient.getQueryCache().find({ queryKey });
    query?.setOptions({ ...query.options, gcTime: Infinity });
  }
}

/** Keeps the latest favourites' details on the device. Those that it lacks come in one call. */
export function useOfflineDetails(): void {
  const { data: favourites } = useFavourites();
  const online = useBackendReachable();
  useEffect(() => {
    const latest = favourites?.filter(isListed).slice(0, MAX_OFFLINE_DETAILS) ?? [];
    pinToDisk(latest.map(({ listingId }) => keyOf(listingId)));
    const lacking = latest
      .filter((favourite) => !isKept(favourite))
      .map(({ listingId }) => listingId);
    const fetching = new AbortController();
    if (online && lacking.length > 0) fetchDetails(lacking, fetching.signal).catch(() => undefined);
    return () => fetching.abort();
  }, [favourites, online]);
}
