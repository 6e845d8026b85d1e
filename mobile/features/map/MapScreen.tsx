import { priceText, WHOLE_WORLD, type MapCluster } from '@kvartal/shared';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { MapCanvas, type CanvasHandle, type CanvasPin } from '@/components/map';
import { CITY_BOUNDS, type Viewport } from '@/components/map/viewport';
import { Button, PageTitle, Text, toast } from '@/components/ui';
import { size, space, themedStyles } from '@/constants';
import { QueryBar, QueryInUrl } from '@/features/search';
import { useLanguage, useTranslation } from '@/locales';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { HoldWhileHidden } from './HoldWhileHidden';
import { MapNotices } from './MapNotices';
import { PinFace } from './PinFace';
import { frameOf, isOnePlace } from './pins';
import { PinSheet, type TappedPin } from './PinSheet';
import { useClusterPins } from './useClusterPins';
import { useFitToResults } from './useFitToResults';

export function MapScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <PageTitle title={t('tabs.map')} />
      <HoldWhileHidden>
        <QueryInUrl />
        <View style={styles.controls}>
          <QueryBar />
        </View>
        <ListingsMap />
      </HoldWhileHidden>
    </View>
  );
}

function ListingsMap() {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const language = useLanguage();
  const area = useCatalogueQuery().bounds;
  const pins = useClusterPins();
  const { filters, request, retry, view, moved, followView, searchView } = pins;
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
  const fit = (results: MapCluster) => {
    onArrival.current = searchView;
    canvas.current?.show(frameOf(results, WHOLE_WORLD));
  };
  const { mayFit, foundNowhere, findEverything } = useFitToResults(pins, fit);
  const showAll = async () => {
    const everything = await findEverything();
    if (!everything) return toast(t('nothingAnywhere'));
    changeQuery({ bounds: null });
    fit(everything);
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
        toolbar={<Tools withoutPosition={request.data?.withoutPosition} />}
      />
      <View style={styles.overlay}>
        <MapNotices
          request={request}
          mayFit={mayFit}
          foundNowhere={foundNowhere}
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
      {tapped && <PinSheet pin={tapped} onGone={() => setTapped(undefined)} />}
    </View>
  );
}

function Tools({ withoutPosition: count }: { withoutPosition?: number }) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  return (
    <>
      <Text role="status" variant="caption" style={styles.unplaced}>
        {count ? t('withoutPosition', { count }) : ''}
      </Text>
      <Button
        small
        variant="secondary"
        icon={List}
        title={t('list')}
        onPress={() => router.navigate('/')}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  controls: { width: '100%', maxWidth: size.grid, alignSelf: 'center' },
  map: { flex: 1, borderTopWidth: 1, borderColor: colors.divider },
  overlay: {
    position: 'absolute',
    top: space.sm,
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  floating: { boxShadow: colors.floatingShadow },
  unplaced: { flex: 1, paddingLeft: space.sm },
}));
