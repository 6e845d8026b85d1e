import { useEffect } from 'react';
import { useBackendReachable } from '@/services/connectivity';
import { useSessionStore } from '@/stores/session';
import { turnOnAlerts } from './alerts';
import { revokeSignedOut, useProfileRefresh } from './profile';

function useSignOutsSent(): void {
  const online = useBackendReachable();
  const token = useSessionStore(({ signedOut }) => signedOut.at(-1));
  useEffect(() => {
    if (token) void revokeSignedOut(token);
  }, [token, online]);
}

/** Keeps the profile and the device's token up to date, whichever screen is in front. */
export function AccountSync() {
  useProfileRefresh();
  useSignOutsSent();
  const alertedSession = useSessionStore(({ user, token }) => user?.notifySavedSearches && token);
  useEffect(() => {
    // The toggle belongs to the account, and the permission to each phone.
    if (alertedSession) void turnOnAlerts();
  }, [alertedSession]);
  return null;
}
