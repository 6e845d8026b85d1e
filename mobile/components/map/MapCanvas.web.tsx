import 'leaflet/dist/leaflet.css';
import type { GeoBounds } from '@kvartal/shared';
import { latLngBounds, map as createMap, type Map as LeafletMap } from 'leaflet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useAppTheme } from '@/constants';
import { useTranslation } from '@/locales';
import type { CanvasProps } from './canvas-props';
import { Backdrop } from './leaflet/Backdrop';
import { LeafletPin } from './leaflet/LeafletPin';
import { MapToolbar } from './MapToolbar';
import { boundsAround, centreOf, MAX_ZOOM, MIN_ZOOM, type Viewport } from './viewport';

const toLeaflet = ({ west, south, east, north }: GeoBounds) =>
  latLngBounds([south, west], [north, east]);

function viewportOf(map: LeafletMap): Viewport {
  const box = map.getBounds();
  const [height, width] = [box.getNorth() - box.getSouth(), box.getEast() - box.getWest()];
  return { bounds: boundsAround(box.getCenter(), height, width), zoom: map.getZoom() };
}

/** Frames the bounds, waiting for a size if the map's tab is hidden. */
function frame(map: LeafletMap, bounds: GeoBounds): void {
  if (map.getContainer().clientHeight > 0) map.fitBounds(toLeaflet(bounds));
  else map.once('shown', () => map.fitBounds(toLeaflet(bounds), { animate: false }));
}

function useLeaflet(initialBounds: GeoBounds) {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [start] = useState(initialBounds);
  const attach = useCallback(
    (container: HTMLDivElement) => {
      const created = createMap(container, {
        center: centreOf(start),
        zoom: MIN_ZOOM,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        zoomSnap: 0.5,
        // Leaflet drops a zoom asked for during another's animation, and cannot be removed in one.
        zoomAnimation: false,
        preferCanvas: true,
        trackResize: false,
        zoomControl: false,
        attributionControl: false,
      });
      frame(created, start);
      const observer = new ResizeObserver(() => {
        if (container.clientHeight === 0) return;
        created.invalidateSize().fire('shown');
        setMap(created);
      });
      observer.observe(container);
      return () => {
        observer.disconnect();
        created.remove();
      };
    },
    [start],
  );
  return { map, attach };
}

/** react-native-maps has no web build, so the browser gets Leaflet. */
export function MapCanvas(props: CanvasProps) {
  const { ref, initialBounds, pins, onSettle, onPress, toolbar, still } = props;
  const { t } = useTranslation('map');
  const { colors } = useAppTheme();
  const { map, attach } = useLeaflet(initialBounds);
  useImperativeHandle(ref, () => ({ show: (bounds) => map && frame(map, bounds) }));

  const [viewport, setViewport] = useState<Viewport>();
  const settle = useEffectEvent((shown: Viewport) => {
    setViewport(shown);
    onSettle(shown);
  });
  const press = useEffectEvent((lat: number, lng: number) => onPress?.({ lat, lng }));
  useEffect(() => {
    if (!map) return;
    map.on('moveend', () => settle(viewportOf(map))).fire('moveend');
    map.on('click', ({ latlng }) => press(latlng.lat, latlng.wrap().lng));
  }, [map]);

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <div
          ref={attach}
          role="region"
          aria-label={t('label')}
          data-testid={still ? 'still-map' : 'map'}
          inert={still}
          style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.page }}
        />
        {map && viewport && <Backdrop map={map} viewport={viewport} unlabelled={still} />}
        {map && pins.map((pin) => <LeafletPin key={pin.key} map={map} pin={pin} />)}
      </View>
      {!still && (
        <MapToolbar>
          {toolbar}
          <IconButton icon={Minus} label={t('zoomOut')} onPress={() => map?.zoomOut()} />
          <IconButton icon={Plus} label={t('zoomIn')} onPress={() => map?.zoomIn()} />
        </MapToolbar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
