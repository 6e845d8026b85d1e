import type { GeoPoint } from '@kvartal/shared';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

type LocatingTrouble = 'denied' | 'slow' | 'failed';

const SLOW_AFTER_MS = 5000;
// `maximumAge` is read on the web alone, where the default accepts a position of any age.
const FRESH_ENOUGH = { accuracy: Accuracy.Balanced, maximumAge: 60_000 };

/** To about 10 m: the point ends up in links and saved searches. */
const coarse = (degrees: number) => Number(degrees.toFixed(4));

/** A browser's prompt can be left unanswered, and a phone's cannot, so there its time is not counted. */
async function findPoint(startClock: () => void): Promise<GeoPoint | LocatingTrouble> {
  try {
    if (Platform.OS === 'web') startClock();
    const { status, granted } = await requestForegroundPermissionsAsync();
    if (!granted) return String(status) === 'denied' ? 'denied' : 'failed';
    if (Platform.OS !== 'web') startClock();
    const { coords } = await getCurrentPositionAsync(FRESH_ENOUGH);
    return { lat: coarse(coords.latitude), lng: coarse(coords.longitude) };
  } catch {
    return 'failed';
  }
}

interface Outcomes {
  onPoint: (point: GeoPoint, at: number) => void;
  onTrouble: () => void;
}

/** Asks the device where it is, once. A slow answer still counts, unless `cancel` came first. */
export function useDevicePoint({ onPoint, onTrouble }: Outcomes) {
  const [status, setStatus] = useState<'locating' | LocatingTrouble>();
  const slowTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const attempt = useRef(0);
  useEffect(() => () => clearTimeout(slowTimer.current), []);

  const report = (trouble: LocatingTrouble) => {
    setStatus(trouble);
    onTrouble();
  };

  const cancel = () => {
    attempt.current++;
    clearTimeout(slowTimer.current);
    setStatus((old) => (old === 'locating' ? undefined : old));
  };

  const locate = async () => {
    cancel();
    const own = attempt.current;
    setStatus('locating');
    const outcome = await findPoint(() => {
      if (own !== attempt.current) return;
      slowTimer.current = setTimeout(() => report('slow'), SLOW_AFTER_MS);
    });
    if (own !== attempt.current) return;
    clearTimeout(slowTimer.current);
    if (typeof outcome === 'string') return report(outcome);
    setStatus(undefined);
    onPoint(outcome, Date.now());
  };

  return { status, locate: () => void locate(), cancel, forget: () => setStatus(undefined) };
}
