import type { ClusterPage } from '../../schemas/search-results.ts';
import { pointOf } from '../geo.ts';
import { NO_METRO } from '../metro/metro.ts';
import { ClusterGrid, clusterOf, WHOLE_WORLD, type CellTotals } from './cluster-grid.ts';
import { matchPlainly, type PlainListing } from './plain-search.ts';
import type { CatalogueQuery } from './query.ts';

/** The definition of the map's clusters. With no bounds it covers the world. */
export function clusterPlainly(
  listings: readonly PlainListing[],
  query: CatalogueQuery,
  zoom: number,
  now: number,
  metro = NO_METRO,
): ClusterPage {
  const bounds = query.bounds ?? WHOLE_WORLD;
  const grid = ClusterGrid.covering(bounds, zoom);
  const { matches, withoutPosition } = matchPlainly(listings, { ...query, bounds }, now, metro);
  const cells = new Map<number, CellTotals>();
  for (const listing of matches) {
    const { lat, lng } = pointOf(listing)!;
    const number = grid.cellOf(lat, lng);
    const cell = cells.get(number);
    cells.set(number, {
      count: (cell?.count ?? 0) + 1,
      latSum: (cell?.latSum ?? 0) + lat,
      lngSum: (cell?.lngSum ?? 0) + lng,
      minPrice: Math.min(listing.price, cell?.minPrice ?? Infinity),
      rough: (cell?.rough ?? true) && listing.locationPrecision !== 'house',
      bounds: {
        west: Math.min(lng, cell?.bounds.west ?? lng),
        south: Math.min(lat, cell?.bounds.south ?? lat),
        east: Math.max(lng, cell?.bounds.east ?? lng),
        north: Math.max(lat, cell?.bounds.north ?? lat),
      },
      anyListingId: listing.id,
    });
  }
  const clusters = [...cells]
    .sort(([one], [other]) => one - other)
    .map(([, cell]) => clusterOf(cell));
  return { clusters, total: matches.length, withoutPosition };
}
