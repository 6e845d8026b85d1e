import { router } from 'expo-router';
import { useEffect } from 'react';
import { scheduleBackgroundCheck } from '@/services/background-check';
import { onAlertOpened } from '@/services/device-alerts';
import { useSignedInUser } from '@/stores/session';
import { useSavedSearches } from './saved-searches';
import { useOfflineDetails } from './useOfflineDetails';

const RECOUNT_MS = 15 * 60_000;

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
