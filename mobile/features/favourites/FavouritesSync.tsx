import type { Favourite, StoredSearch } from '@kvartal/shared';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { listingDetailOptions } from '@/features/listing';
import { i18n } from '@/locales';
import { useBackendReachable } from '@/services/connectivity';
import { onAlertOpened, raiseAlert } from '@/services/device-alerts';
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

function announceRises(before: StoredSearch[], now: StoredSearch[]): void {
  for (const { id, name, newCount } of now) {
    const earlier = before.find((search) => search.id === id);
    if (!earlier || newCount <= earlier.newCount) continue;
    const body = i18n.t('favourites:alert', { count: newCount });
    // The count is in Favourites whether or not the system shows the alert.
    raiseAlert(id, name, body).catch(() => undefined);
  }
}

function useNewMatchAlerts(): void {
  const alerting = useSignedInUser()?.notifySavedSearches;
  const { data: searches } = useSavedSearches(RECOUNT_MS);
  // It starts as the counts restored from disk, so a rise since the last run is announced too.
  const seen = useRef(searches);
  useEffect(() => {
    if (alerting) announceRises(seen.current ?? [], searches ?? []);
    seen.current = searches;
  }, [alerting, searches]);
  useEffect(() => onAlertOpened(() => router.navigate('/favourites?show=searches')), []);
}

/** Keeps favourites ready for offline use, and announces saved searches' new matches. */
export function FavouritesSync() {
  useOfflineDetails();
  useNewMatchAlerts();
  return null;
}
