import { queryOptions } from '@tanstack/react-query';
import { api } from '@/services/api';
import { allowAlerts, areAlertsAllowed, readDeviceToken } from '@/services/device-alerts';
import { queryClient } from '@/services/query-cache';

/** Asked again whenever the app comes to the front, as from the phone's settings. */
export const alertsAllowedOptions = queryOptions({
  queryKey: ['alerts-allowed'],
  queryFn: areAlertsAllowed,
  staleTime: 0,
});

/** Alerts are local and work without the token, which an Android build without Firebase lacks. */
async function sendDeviceToken(): Promise<void> {
  const device = await readDeviceToken().catch(() => null);
  if (device) await api.registerDevice(device).catch(() => undefined);
}

export async function turnOnAlerts(): Promise<void> {
  const allowed = await allowAlerts().catch(() => false);
  queryClient.setQueryData(alertsAllowedOptions.queryKey, allowed);
  if (allowed) await sendDeviceToken();
}
