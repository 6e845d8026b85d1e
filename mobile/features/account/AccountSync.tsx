import { useEffect } from 'react';
import { useSessionStore } from '@/stores/session';
import { sendDeviceToken, useProfileRefresh } from './profile';

/** Keeps the profile and the device's token up to date, whichever screen is in front. */
export function AccountSync() {
  useProfileRefresh();
  const alertedSession = useSessionStore(({ user, token }) => user?.notifySavedSearches && token);
  useEffect(() => {
    if (alertedSession) void sendDeviceToken();
  }, [alertedSession]);
  return null;
}
