import { useQuery } from '@tanstack/react-query';
import { tileLayer, type Layer, type Map as LeafletMap } from 'leaflet';
import { useEffect, useMemo } from 'react';
import { Text } from '@/components/ui';
import { space, themedStyles, useAppTheme } from '@/constants';
import { api } from '@/services/api';
import { useServerInfo } from '@/services/server-info';
import { MAX_ZOOM, type Viewport } from '../viewport';
import { labelLayer, outlineLayer } from './layers';
import { labelsInView } from './place-labels';

function useLayer(map: LeafletMap, layer: Layer | null | undefined): void {
  useEffect(() => {
    layer?.addTo(map);
    return () => void layer?.remove();
  }, [map, layer]);
}

interface Props {
  map: LeafletMap;
  viewport: Viewport;
  /** Leaves the naming of places to the map's pins. */
  unlabelled?: boolean;
}

/** The operator's tiles if there are any, else the outlines and names that the backend holds. */
export function Backdrop({ map, viewport, unlabelled }: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const tiles = useServerInfo()?.tiles;
  const { data: basemap } = useQuery({
    queryKey: ['basemap'],
    queryFn: ({ signal }) => api.basemap(signal),
    enabled: tiles === null,
    staleTime: Infinity,
  });

  const ground = useMemo(
    () =>
      tiles
        ? tileLayer(tiles.url, { maxZoom: MAX_ZOOM })
        : basemap && outlineLayer(basemap.outlines, colors),
    [tiles, basemap, colors],
  );
  const names = useMemo(
    () => basemap && labelLayer(labelsInView(basemap.labels, viewport), colors),
    [basemap, viewport, colors],
  );
  useLayer(map, ground);
  useLayer(map, unlabelled ? null : names);

  if (!tiles?.attribution) return null;
  return (
    <Text variant="caption" style={styles.credit}>
      {tiles.attribution}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.xs,
    backgroundColor: colors.card,
  },
}));
