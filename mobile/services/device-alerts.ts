import type { DeviceRegistration } from '@kvartal/shared';
import { isRunningInExpoGo } from 'expo';
import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales';

const CHANNEL_ID = 'new-matches';
/** Release 1.0.0 made it too quiet for a banner, and an app cannot raise a channel's importance. */
const QUIET_CHANNEL_ID = 'saved-searches';

type Library = typeof Notifications;

async function loadLibrary(): Promise<Library | null> {
  // In Expo Go on Android, importing the library throws.
  if (Platform.OS === 'android' && isRunningInExpoGo()) return null;
  return import('expo-notifications');
}

async function createChannel(library: Library): Promise<void> {
  if (Platform.OS !== 'android') return;
  await library.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('account:alerts'),
    importance: library.AndroidImportance.HIGH,
  });
  await library.deleteNotificationChannelAsync(QUIET_CHANNEL_ID);
}

/** Asks for the system's permission, unless it is already given or refused for good. */
export async function allowAlerts(): Promise<boolean> {
  const library = await loadLibrary();
  if (!library) return false;
  // Android 13 shows its prompt only once a channel exists.
  await createChannel(library);
  return (await library.requestPermissionsAsync()).granted;
}

export async function areAlertsAllowed(): Promise<boolean> {
  const library = await loadLibrary();
  return library !== null && (await library.getPermissionsAsync()).granted;
}

/** The APNs or FCM token. Expo's own token would register the device with Expo's relay. */
export async function readDeviceToken(): Promise<DeviceRegistration | null> {
  const library = await loadLibrary();
  if (!library || !(await areAlertsAllowed())) return null;
  const token = String((await library.getDevicePushTokenAsync()).data);
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token };
}

/** A later alert with the same id replaces the earlier one. */
export async function raiseAlert(id: string, title: string, body: string): Promise<void> {
  const library = await loadLibrary();
  if (!library || !(await areAlertsAllowed())) return;
  await createChannel(library);
  // Counts refresh while the app is in front, where an alert is dropped unless a handler shows it.
  library.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent alert.
        shouldPlaySound: Platform.OS === 'android',
        shouldSetBadge: false,
      }),
  });
  await library.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

/** Also reports the tap that launched the app, which came before any listener. */
export function onAlertOpened(listener: (id: string) => void): () => void {
  const listening = loadLibrary().then((library) => {
    if (!library) return;
    const open = ({ notification }: Notifications.NotificationResponse) => {
      library.clearLastNotificationResponse();
      listener(notification.request.identifier);
    };
    const launching = library.getLastNotificationResponse();
    if (launching) open(launching);
    return library.addNotificationResponseReceivedListener(open);
  });
  return () => void listening.then((subscription) => subscription?.remove());
}
