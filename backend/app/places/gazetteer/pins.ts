import type { GeoPoint } from '@kvartal/shared';
import { isNear } from './place.ts';

/** A point as one number, exact to about 10 cm: a run holds hundreds of thousands of them. */
export type PackedPin = number;

const PER_DEGREE = 1e6;
const LNG_SPAN = 1e8;

/** For points of the covered region only. */
export const packPin = ({ lat, lng }: GeoPoint): PackedPin =>
  Math.round(lat * PER_DEGREE) * LNG_SPAN + Math.round(lng * PER_DEGREE);

export const unpackPin = (pin: PackedPin): GeoPoint => ({
  lat: Math.floor(pin / LNG_SPAN) / PER_DEGREE,
  lng: (pin % LNG_SPAN) / PER_DEGREE,
});

const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** The one of the points, of which there is at least one, that lies most in their middle. */
export function middlePoint(points: GeoPoint[]): GeoPoint {
  const lat = median(points.map((point) => point.lat));
  const lng = median(points.map((point) => point.lng));
  const offset = (point: GeoPoint) => Math.abs(point.lat - lat) + Math.abs(point.lng - lng) / 2;
  return points.reduce((best, point) => (offset(point) < offset(best) ? point : best));
}

/** The point that most of the pins lie within `km` of, with their number. Null if they disagree. */
export function consensus(pins: PackedPin[], km: number): (GeoPoint & { weight: number }) | null {
  if (pins.length === 0) return null;
  const points = pins.map(unpackPin);
  const middle = middlePoint(points);
  const weight = points.filter((point) => isNear(point, middle, km)).length;
  return weight * 2 > points.length ? { ...middle, weight } : null;
}
