import { router } from 'expo-router';
import { useEffect } from 'react';
import { listingDetailOptions } from '@/features/listing';
import { scheduleBackgroundCheck } from '@/services/background-check';
import { onAlertOpened } from '@/services/device-alerts';
import { queryClient } from '@/services/query-cache';
import { useSignedInUser } from '@/stores/session';
import { useFavourites } from './favourites';
import { listingOfAlert } from './new-matches';
import { useSavedSearches } from './saved-searches';
import { useOfflineDetails } from './useOfflineDetails';

const RECOUNT_MS = 15 * 60_000;

function openAlert(alertId: string): void {
  const id = listingOfAlert(alertId);
  if (id === undefined) return router.navigate('/favourites?show=searches');
  // The device may still hold its page from before the cut.
  void queryClient.invalidateQueries({ queryKey: listingDetailOptions(id).queryKey });
  router.navigate({ pathname: '/listing/[id]', params: { id } });
}

/** Each recount announces its own news. The system recounts while the app is closed. */
function useAlerts(): void {
  const alerting = useSignedInUser()?.notifySavedSearches ?? false;
  useSavedSearches(RECOUNT_MS);
  useFavourites(alerting ? RECOUNT_MS : undefined);
  useEffect(() => void scheduleBackgroundCheck(alerting).catch(() => undefined), [alerting]);
  useEffect(() => onAlertOpened(openAlert), []);
}

/** Keeps favourites ready for offline use, and announces new matches and price cuts. */
export function FavouritesSync() {
  useOfflineDetails();
  useAlerts();
  return null;
}
