// Follows expo-notifications' native sources. It has no getExpoPushTokenAsync, so a call to that
// would fail.
import { Platform } from 'react-native';

const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
const listeners = new Set();
let lastResponse = null;
let lastShownId = null;

export const notifications = {};

export function resetNotifications() {
  lastResponse = null;
  lastShownId = 'an earlier alert';
  Object.assign(notifications, {
    granted: false,
    /** The user's answer to the prompt. */
    allows: true,
    prompts: 0,
    /** Apple's servers may never send one, and Android has none without Firebase. */
    deviceToken: async () => ({ data: 'device-token' }),
    channels: new Map(),
    shown: [],
  });
}
resetNotifications();

/** The event is sent once, to whoever listens then, and the response is kept until it is cleared. */
export function tapNotification() {
  lastResponse = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { request: { identifier: lastShownId } },
  };
  for (const listener of listeners) listener(lastResponse);
}

const onAndroid = Platform.OS === 'android';

export const library = {
  AndroidImportance,
  getPermissionsAsync: async () => ({ granted: notifications.granted }),
  async requestPermissionsAsync() {
    const canAsk = notifications.prompts === 0 && (!onAndroid || notifications.channels.size > 0);
    if (!notifications.granted && canAsk) {
      notifications.prompts++;
      notifications.granted = notifications.allows;
    }
    return { granted: notifications.granted };
  },
  getDevicePushTokenAsync: () => notifications.deviceToken(),
  // An app can lower a channel's importance, but never raise it.
  async setNotificationChannelAsync(id, { importance }) {
    notifications.channels.set(
      id,
      Math.min(importance, notifications.channels.get(id) ?? Infinity),
    );
  },
  deleteNotificationChannelAsync: async (id) => void notifications.channels.delete(id),
  setNotificationHandler: () => undefined,
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    const banner =
      !onAndroid || notifications.channels.get(trigger?.channelId) === AndroidImportance.HIGH;
    if (notifications.granted) notifications.shown.push({ ...content, banner });
    lastShownId = identifier;
    return identifier;
  },
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
