import { RADIANS_PER_DEGREE, type GeoBounds, type GeoPoint } from '@kvartal/shared';

/** What the map shows. At zoom z the world is 256 × 2^z points wide. */
export interface Viewport {
  bounds: GeoBounds;
  zoom: number;
}

export const WORLD_POINTS = 256;
export const MIN_ZOOM = 6;
export const MAX_ZOOM = 18;

export const CITY_BOUNDS: GeoBounds = { west: 37.38, south: 55.58, east: 37.85, north: 55.91 };

export function centreOf({ west, south, east, north }: GeoBounds): GeoPoint {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** A box of these sides in degrees, cut to what the API accepts, to about 10 cm. */
export function boundsAround({ lat, lng }: GeoPoint, height: number, width: number): GeoBounds {
  const within = (limit: number, degrees: number) =>
    Math.max(-limit, Math.min(limit, Number(degrees.toFixed(6))));
  return {
    west: within(180, lng - width / 2),
    south: within(90, lat - height / 2),
    east: within(180, lng + width / 2),
    north: within(90, lat + height / 2),
  };
}

/** Whether two places are closer on the screen than `room`, in points, both across and down. */
export function areWithinRoom(
  a: GeoPoint,
  b: GeoPoint,
  zoom: number,
  room: { x: number; y: number },
): boolean {
  const perDegree = (WORLD_POINTS * 2 ** zoom) / 360;
  return (
    Math.abs(a.lng - b.lng) * perDegree < room.x &&
    Math.abs(a.lat - b.lat) * perDegree < room.y * Math.cos(a.lat * RADIANS_PER_DEGREE)
  );
}
