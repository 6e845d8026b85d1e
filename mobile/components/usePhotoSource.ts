import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { BACKEND_ADDRESS } from '@/services/backend-address';
import { useSessionStore } from '@/stores/session';

/** A phone's release build refuses plain HTTP. A browser makes this change by itself. */
const secured = (url: string) => (Platform.OS === 'web' ? url : url.replace(/^http:/i, 'https:'));

/**
 * Portals' photos come as absolute URLs, and uploaded ones as paths on the backend, which gives a
 * hidden listing's only `withSession`. The web fetches anew for each new object, hence the memo.
 */
export function usePhotoSource(path: string | undefined, withSession = false): ImageSource | null {
  const token = useSessionStore((session) => (withSession ? session.token : null));
  return useMemo(() => {
    if (!path) return null;
    if (!path.startsWith('/')) return { uri: secured(path) };
    const uri = BACKEND_ADDRESS + path;
    return token ? { uri, headers: { authorization: `Bearer ${token}` } } : { uri };
  }, [path, token]);
}
