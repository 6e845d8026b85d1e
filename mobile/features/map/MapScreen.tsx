import { priceText, WHOLE_WORLD, type MapCluster } from '@kvartal/shared';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapCanvas, type CanvasHandle, type CanvasPin } from '@/components/map';
import { CITY_BOUNDS, type Viewport } from '@/components/map/viewport';
import { Button, PageTitle, toast } from '@/components/ui';
import { size, space, themedStyles } from '@/constants';
import { QueryBar } from '@/features/search';
import { useLanguage } from '@/locales';
import { api } from '@/services/api';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { MapNotices } from './MapNotices';
import { PinFace } from './PinFace';
import { frameOf, isOnePlace } from './pins';
import { PinSheet, type TappedPin } from './PinSheet';
import { useClusterPins } from './useClusterPins';

export function MapScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <PageTitle title={t('tabs.map')} />
      <View style={styles.controls}>
        <QueryBar />
      </View>
      <ListingsMap />
    </View>
  );
}

function ListingsMap() {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const language = useLanguage();
  const area = useCatalogueQuery().bounds;
  const { filters, request, retry, view, moved, followView, searchView } = useClusterPins();
  const [tapped, setTapped] = useState<TappedPin>();
  const canvas = useRef<CanvasHandle>(null);
  /** Handles the end of a move that the app began. */
  const onArrival = useRef<(viewport: Viewport) => void>(undefined);
  const shownArea = useRef(area);

  // An area that was set elsewhere, as by a saved search, brings the map to it.
  useEffect(() => {
    if (!area || area === shownArea.current) return;
    shownArea.current = area;
    onArrival.current = searchView;
    canvas.current?.show(area);
  }, [area, searchView]);

  const settle = (viewport: Viewport) => {
    (onArrival.current ?? followView)(viewport);
    onArrival.current = undefined;
  };
  const searchArea = (viewport: Viewport) => {
    shownArea.current = viewport.bounds;
    searchView(viewport);
    changeQuery({ bounds: viewport.bounds });
  };
  const showAll = async () => {
    // At zoom 0 the whole region is one cluster.
    const [everything] = (await api.clusters(filters, 0)).clusters;
    if (!everything) return toast(t('nothingAnywhere'));
    changeQuery({ bounds: null });
    onArrival.current = searchView;
    canvas.current?.show(frameOf(everything, WHOLE_WORLD));
  };
  const pinOf = (cluster: MapCluster): CanvasPin => {
    const { lat, lng, count, minPrice, bounds } = cluster;
    const price = priceText(minPrice, filters.dealType, language);
    return {
      lat,
      lng,
      key: [lat, lng, count, minPrice].join(),
      label: count > 1 ? t('cluster', { listings: t('listings', { count }), price }) : price,
      face: <PinFace cluster={cluster} />,
      onPress: () =>
        isOnePlace(cluster)
          ? setTapped({ query: { ...filters, bounds, sort: 'priceAsc' }, count })
          : canvas.current?.show(frameOf(cluster, view?.bounds ?? CITY_BOUNDS)),
    };
  };

  return (
    <View style={styles.map}>
      <MapCanvas
        ref={canvas}
        initialBounds={area ?? CITY_BOUNDS}
        pins={request.data?.clusters.map(pinOf) ?? []}
        onSettle={settle}
      />
      <View style={[styles.overlay, styles.top]}>
        <MapNotices
          request={request}
          onRetry={retry}
          onShowAll={() => void showAll().catch(() => toast(t('failed')))}
        />
        {view && moved && (
          <Button
            small
            icon={RotateCw}
            title={t('searchArea')}
            onPress={() => searchArea(view)}
            style={styles.floating}
          />
        )}
      </View>
      <View style={[styles.overlay, styles.bottom]}>
        <Button
          small
          variant="secondary"
          icon={List}
          title={t('list')}
          onPress={() => router.navigate('/')}
          style={[styles.floating, styles.onCard]}
        />
      </View>
      {tapped && <PinSheet pin={tapped} onGone={() => setTapped(undefined)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  controls: { width: '100%', maxWidth: size.grid, alignSelf: 'center' },
  map: { flex: 1, borderTopWidth: 1, borderColor: colors.divider },
  overlay: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  top: { top: space.sm },
  bottom: { bottom: space.lg },
  floating: { boxShadow: colors.floatingShadow },
  onCard: { backgroundColor: colors.card },
}));
