import { useEffect } from 'react';
import { useSessionStore } from '@/stores/session';
import { turnOnAlerts } from './alerts';
import { useProfileRefresh } from './profile';

/** Keeps the profile and the device's token up to date, whichever screen is in front. */
export function AccountSync() {
  useProfileRefresh();
  const alertedSession = useSessionStore(({ user, token }) => user?.notifySavedSearches && token);
  useEffect(() => {
    // The toggle belongs to the account, and the permission to each phone.
    if (alertedSession) void turnOnAlerts();
  }, [alertedSession]);
  return null;
}
