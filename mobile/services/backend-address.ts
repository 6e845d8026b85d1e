import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 4000;

function findAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/$/, '');
  // In development the page and the bundle come from Metro, and the backend runs beside it.
  if (Platform.OS === 'web') {
    return __DEV__ ? `http://${location.hostname}:${DEVELOPMENT_PORT}` : location.origin;
  }
  if (!__DEV__) throw new Error('Set EXPO_PUBLIC_API_URL when building the app for a phone');
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_PORT}`;
}

export const BACKEND_ADDRESS = findAddress();
