// Follows react-native-maps: a map ignores moves until it is ready, and reports where each ends.
import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** The labels of the markers in the order in which they were put on a map. */
export const addedMarkers = [];

export default function MapView({ ref, onMapReady, ...props }) {
  const ready = useRef(false);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => ready.current && props.onRegionChangeComplete(region),
  }));
  const begin = () => {
    ready.current = true;
    onMapReady();
  };
  return <View {...props} onMapReady={begin} />;
}

export function Marker(props) {
  const label = props.accessibilityLabel;
  useEffect(() => void addedMarkers.push(label), [label]);
  return <View {...props} />;
}
