import { toQueryString, type CatalogueQuery } from '@kvartal/shared';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { areWithinRoom, centreOf, type Viewport } from '@/components/map/viewport';
import { useSentQuery } from '@/features/search';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-cache';
import { useRerun } from '@/stores/rerun';
import { withoutOverlaps } from './pins';

/** A resized map keeps its centre and zoom, give or take these, and that is no move. */
const STILL = { x: 24, y: 24, zoom: 0.2 };

const sameZoom = (a: Viewport, b: Viewport) => Math.abs(a.zoom - b.zoom) < STILL.zoom;

const sameView = (a: Viewport, b: Viewport) =>
  sameZoom(a, b) && areWithinRoom(centreOf(a.bounds), centreOf(b.bounds), a.zoom, STILL);

interface Views {
  current: Viewport;
  /** What the pins are for. They follow a zoom or a new filter by themselves, but not a pan. */
  pinned: Viewport;
  /** Where the user last searched, or was brought. */
  searched: Viewport;
}

/** The list's query less its area, which the map supplies, and its order, which pins lack. */
function useFilters(): CatalogueQuery {
  return { ...useSentQuery(), bounds: null, sort: 'newest' };
}

export function useClusterPins() {
  const filters = useFilters();
  const [views, setViews] = useState<Views>();
  const focused = useIsFocused();
  const filtersKey = `${toQueryString(filters)} ${useRerun()?.askedAt}`;
  const [pinnedFilters, setPinnedFilters] = useState(filtersKey);
  if (filtersKey !== pinnedFilters) {
    setPinnedFilters(filtersKey);
    setViews(views && { ...views, pinned: views.current });
  }

  const pinned = views?.pinned;
  const queryKey = ['clusters', filtersKey, pinned];
  const request = useQuery({
    queryKey,
    enabled: focused,
    queryFn: pinned
      ? async ({ signal }) => {
          const page = await api.clusters(
            { ...filters, bounds: pinned.bounds },
            pinned.zoom,
            signal,
          );
          return { ...page, clusters: withoutOverlaps(page.clusters, pinned.zoom) };
        }
      : skipToken,
    // Old pins may stay during a move, but not under new filters: a sale's price is no rent.
    placeholderData: (last, lastQuery) =>
      lastQuery?.queryKey[1] === filtersKey ? last : undefined,
  });

  return {
    filters,
    filtersKey,
    request,
    // A reset also abandons a request that hangs, which a refetch would join.
    retry: () => void queryClient.resetQueries({ queryKey }),
    view: views?.current,
    moved: views !== undefined && !sameView(views.current, views.searched),
    followView: (current: Viewport) =>
      setViews((last) => ({
        current,
        pinned: last && sameZoom(last.pinned, current) ? last.pinned : current,
        searched: last?.searched ?? current,
      })),
    searchView: (current: Viewport) => setViews({ current, pinned: current, searched: current }),
  };
}
