import type { GeoBounds } from '@kvartal/shared';
import { Fragment, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { useAppTheme } from '@/constants';
import type { CanvasProps } from './canvas-props';
import { boundsAround, centreOf, WORLD_POINTS } from './viewport';

const MOVE_MS = 300;
const MIDDLE = { x: 0.5, y: 0.5 };

function regionOf(bounds: GeoBounds): Region {
  const { lat, lng } = centreOf(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

/** The device's own map: Apple's on iOS, Google's on Android. */
export function DeviceMap({ ref, initialBounds, pins, onSettle, onPress, still }: CanvasProps) {
  const { scheme } = useAppTheme();
  const { width } = useWindowDimensions();
  const map = useRef<MapView>(null);
  const [start] = useState(() => regionOf(initialBounds));
  const settled = useRef(false);
  // A map that is not ready ignores a move.
  const ready = useRef(false);
  const waiting = useRef<GeoBounds>(undefined);
  const show = (bounds: GeoBounds) => {
    if (ready.current) map.current?.animateToRegion(regionOf(bounds), MOVE_MS);
    else waiting.current = bounds;
  };
  useImperativeHandle(ref, () => ({ show }));

  const settle = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) => {
    // A map with no size yet, or one across the 180th meridian, has no usable width.
    if (!(longitudeDelta > 0)) return;
    settled.current = true;
    onSettle({
      bounds: boundsAround({ lat: latitude, lng: longitude }, latitudeDelta, longitudeDelta),
      zoom: Math.max(0, Math.log2((360 * width) / (WORLD_POINTS * longitudeDelta))),
    });
  };
  const begin = () => {
    ready.current = true;
    if (waiting.current) show(waiting.current);
    // Showing the initial region does not always count as a change of region.
    else if (!settled.current) settle(start);
    waiting.current = undefined;
  };
  // Android's map overwrites the pin at the index where another is inserted, and can then never
  // remove it. So any change there replaces all the pins, which appends them to an empty list.
  const pinsKey = Platform.OS === 'android' ? pins.map(({ key }) => key).join(' ') : '';

  return (
    <MapView
      ref={map}
      testID={still ? 'still-map' : 'map'}
      style={styles.fill}
      initialRegion={start}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={begin}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      <Fragment key={`${scheme} ${pinsKey}`}>
        {pins.map(({ key, lat, lng, label, face, onPress: onPinPress }) => (
          <Marker
            key={key}
            coordinate={{ latitude: lat, longitude: lng }}
            anchor={MIDDLE}
            accessible
            accessibilityRole={onPinPress ? 'button' : 'image'}
            accessibilityLabel={label}
            onPress={onPinPress}
          >
            {/* Android sizes the bitmap by this view, so it must not be flattened away. */}
            <View collapsable={false}>{face}</View>
          </Marker>
        ))}
      </Fragment>
    </MapView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
