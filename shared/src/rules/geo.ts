import type { GeoBounds, GeoPoint } from '../schemas/geo.ts';

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const MOSCOW_CENTRE: GeoPoint = { lat: 55.7522, lng: 37.6156 };

/** Flat kilometres are within 4% of true ones across the region, and within 1% in the city. */
export const KM_PER_LAT = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
export const KM_PER_LNG = KM_PER_LAT * Math.cos(MOSCOW_CENTRE.lat * RADIANS_PER_DEGREE);

/** A box around Moscow and its oblast. */
export const COVERED_BOUNDS: GeoBounds = { west: 35.1, south: 54.2, east: 40.3, north: 57 };

export function isWithin(point: GeoPoint, { west, south, east, north }: GeoBounds): boolean {
  return point.lat >= south && point.lat <= north && point.lng >= west && point.lng <= east;
}

export function greatCircleKm(from: GeoPoint, to: GeoPoint): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The point of anything that may lack one. */
export function pointOf({ lat, lng }: { lat: number | null; lng: number | null }): GeoPoint | null {
  return lat === null || lng === null ? null : { lat, lng };
}
