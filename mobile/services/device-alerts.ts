import type { DeviceRegistration } from '@kvartal/shared';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

const CHANNEL_ID = 'saved-searches';

async function loadLibrary() {
  // In Expo Go on Android, importing the library throws.
  if (Platform.OS === 'android' && isRunningInExpoGo()) return null;
  return import('expo-notifications');
}

/** Asks for the system's permission, unless it is already given or refused for good. */
export async function allowAlerts(channelName: string): Promise<boolean> {
  const library = await loadLibrary();
  if (!library) return false;
  // Android 13 shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    const importance = library.AndroidImportance.DEFAULT;
    await library.setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
  }
  return (await library.requestPermissionsAsync()).granted;
}

/** The APNs or FCM token. Expo's own token would register the device with Expo's relay. */
export async function readDeviceToken(): Promise<DeviceRegistration | null> {
  const library = await loadLibrary();
  if (!library || !(await library.getPermissionsAsync()).granted) return null;
  const token = String((await library.getDevicePushTokenAsync()).data);
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token };
}

/** A later alert with the same id replaces the earlier one. */
export async function raiseAlert(id: string, title: string, body: string): Promise<void> {
  const library = await loadLibrary();
  if (!library || !(await library.getPermissionsAsync()).granted) return;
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

export function onAlertOpened(listener: () => void): () => void {
  const listening = loadLibrary().then((library) =>
    library?.addNotificationResponseReceivedListener(listener),
  );
  return () => void listening.then((subscription) => subscription?.remove());
}
