import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { EmptyNotice } from '@/components/ui';
import { useTranslation } from '@/locales';
import type { CanvasHandle, CanvasProps } from './canvas-props';
import { DeviceMap } from './DeviceMap';
import { MapToolbar } from './MapToolbar';

/** Google's map is blank in Expo Go, and crashes a build that has no key for it. */
function whyNoMap() {
  if (Platform.OS !== 'android') return null;
  if (isRunningInExpoGo()) return 'expoGo';
  return Constants.expoConfig?.extra?.hasAndroidMapsKey ? null : 'noKey';
}

/** The phone's map with its bar, or the reason why this build has none. */
export function MapCanvas({ ref, initialBounds, onSettle, toolbar, ...rest }: CanvasProps) {
  const { t } = useTranslation('map');
  // On Android, pins that change behind another screen come back as ghosts. So the map is mounted
  // only while its screen is in front, and starts again from where it was.
  const mounted = useIsFocused() || Platform.OS !== 'android';
  const [bounds, setBounds] = useState(initialBounds);
  const map = useRef<CanvasHandle>(null);
  useImperativeHandle(ref, () => ({
    show: (wanted) => (map.current ? map.current.show(wanted) : setBounds(wanted)),
  }));

  const reason = whyNoMap();
  if (reason) {
    return <EmptyNotice icon={MapIcon} title={t('noMap.title')} message={t(`noMap.${reason}`)} />;
  }
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {mounted && (
          <DeviceMap
            {...rest}
            ref={map}
            initialBounds={bounds}
            onSettle={(viewport) => {
              setBounds(viewport.bounds);
              onSettle(viewport);
            }}
          />
        )}
      </View>
      {!rest.still && <MapToolbar>{toolbar}</MapToolbar>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
