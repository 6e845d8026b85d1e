import type { GeoBounds, MapCluster } from '@kvartal/shared';
import { areWithinRoom, boundsAround, centreOf, MAX_ZOOM } from '@/components/map/viewport';

/** The room that a pin needs for its price and a thumb, in points. */
const PIN_ROOM = { x: 72, y: 54 };
/** A framed cluster gets this much more than its own box, so that no pin sits on the edge. */
const FRAME_MARGIN = 1.4;
const MIN_FRAME_DEGREES = 0.002;

function absorb(host: MapCluster, guest: MapCluster): MapCluster {
  return {
    ...host,
    count: host.count + guest.count,
    minPrice: Math.min(host.minPrice, guest.minPrice),
    rough: host.rough && guest.rough,
    listingId: null,
    bounds: {
      west: Math.min(host.bounds.west, guest.bounds.west),
      south: Math.min(host.bounds.south, guest.bounds.south),
      east: Math.max(host.bounds.east, guest.bounds.east),
      north: Math.max(host.bounds.north, guest.bounds.north),
    },
  };
}

/** The server clusters by cell, so neighbours can touch. The larger one takes the smaller in. */
export function withoutOverlaps(clusters: readonly MapCluster[], zoom: number): MapCluster[] {
  const kept: MapCluster[] = [];
  for (const cluster of [...clusters].sort((a, b) => b.count - a.count)) {
    const index = kept.findIndex((other) => areWithinRoom(other, cluster, zoom, PIN_ROOM));
    const host = kept[index];
    if (host) kept[index] = absorb(host, cluster);
    else kept.push(cluster);
  }
  return kept;
}

/** No zoom would part its listings, so its pin opens them. */
export function isOnePlace({ bounds: { west, south, east, north } }: MapCluster): boolean {
  return areWithinRoom(
    { lat: south, lng: west },
    { lat: north, lng: east },
    MAX_ZOOM - 1,
    PIN_ROOM,
  );
}

/** The view that spreads a cluster out: at least one zoom closer, so that every tap gets on. */
export function frameOf({ bounds }: MapCluster, view: GeoBounds): GeoBounds {
  const side = (from: keyof GeoBounds, to: keyof GeoBounds) =>
    Math.min(
      Math.max((bounds[to] - bounds[from]) * FRAME_MARGIN, MIN_FRAME_DEGREES),
      (view[to] - view[from]) / 2,
    );
  return boundsAround(centreOf(bounds), side('south', 'north'), side('west', 'east'));
}
