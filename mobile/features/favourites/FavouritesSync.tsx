import type { Favourite } from '@kvartal/shared';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { listingDetailOptions } from '@/features/listing';
import { scheduleBackgroundCheck } from '@/services/background-check';
import { useBackendReachable } from '@/services/connectivity';
import { onAlertOpened } from '@/services/device-alerts';
import { pinToDisk, queryClient } from '@/services/query-cache';
import { useSignedInUser } from '@/stores/session';
import { useFavourites } from './favourites';
import { useSavedSearches } from './saved-searches';

const DETAILS_KEPT = 50;
const RECOUNT_MS = 15 * 60_000;

/** Fetches the detail unless the cache holds one that is current and will not be collected. */
async function cacheDetail({ listing }: Favourite): Promise<void> {
  const options = listingDetailOptions(listing.id);
  const cached = queryClient.getQueryData(options.queryKey);
  const lasting =
    queryClient.getQueryCache().find({ queryKey: options.queryKey })?.gcTime === Infinity;
  if (lasting && cached?.updatedAt === listing.updatedAt && cached.price === listing.price) return;
  await queryClient.prefetchQuery({ ...options, staleTime: 0, gcTime: Infinity });
}

function useOfflineDetails(): void {
  const { data: favourites } = useFavourites();
  const online = useBackendReachable();
  useEffect(() => {
    const kept = favourites?.slice(0, DETAILS_KEPT) ?? [];
    pinToDisk(kept.map(({ listingId }) => listingDetailOptions(listingId).queryKey));
    let wanted = online;
    void (async () => {
      for (const favourite of kept) if (wanted) await cacheDetail(favourite);
    })();
    return () => {
      wanted = false;
    };
  }, [favourites, online]);
}

/** Each recount announces its own rises. The system recounts while the app is closed. */
function useNewMatchAlerts(): void {
  const alerting = useSignedInUser()?.notifySavedSearches ?? false;
  useSavedSearches(RECOUNT_MS);
  useEffect(() => void scheduleBackgroundCheck(alerting).catch(() => undefined), [alerting]);
  useEffect(() => onAlertOpened(() => router.navigate('/favourites?show=searches')), []);
}

/** Keeps favourites ready for offline use, and announces saved searches' new matches. */
export function FavouritesSync() {
  useOfflineDetails();
  useNewMatchAlerts();
  return null;
}
