import type { GeoPoint } from '@kvartal/shared';
import type { BuildingRow } from '../../db/tables/places.ts';
import { houseNumberOf } from '../address/house.ts';
import { middlePoint } from '../gazetteer/pins.ts';
import { isNear } from '../gazetteer/place.ts';

/** Odd and even numbers drift apart along a street. */
const OTHER_SIDE_GAP = 6;
const MAX_SPAN_KM = 1;

/** «вл9» is the site on which «9» was built. */
const withoutSiteMark = (house: string) => house.replace(/^вл/, '');
const blockNumberOf = (house: string) => Number(/\d\D?[кс](\d+)/.exec(house)?.[1] ?? 0);

function closest(rows: BuildingRow[], gap: (house: string) => number): BuildingRow[] {
  const least = rows.reduce((best, row) => Math.min(best, gap(row.house)), Infinity);
  return rows.filter((row) => gap(row.house) === least);
}

function between(from: GeoPoint, to: GeoPoint, share: number): GeoPoint {
  const along = (axis: 'lat' | 'lng') =>
    Number((from[axis] + (to[axis] - from[axis]) * share).toFixed(6));
  return { lat: along('lat'), lng: along('lng') };
}

/** The likely point of a house that is not known, from the other houses of its street. */
export function interpolatePoint(house: string, neighbours: BuildingRow[]): GeoPoint | undefined {
  if (neighbours.length === 0) return undefined;
  const itself = neighbours.find((row) => withoutSiteMark(row.house) === withoutSiteMark(house));
  if (itself) return itself;

  const number = houseNumberOf(house);
  const gap = (other: string) => {
    const difference = Math.abs(houseNumberOf(other) - number);
    return difference + (difference % 2) * OTHER_SIDE_GAP;
  };
  const sameBlock = (other: string) => Math.abs(blockNumberOf(other) - blockNumberOf(house));
  const likeliest = (rows: BuildingRow[]) => middlePoint(closest(rows, sameBlock));
  const nearest = closest(neighbours, gap);
  const side = neighbours.filter((row) => (houseNumberOf(row.house) - number) % 2 === 0);
  const below = closest(
    side.filter((row) => houseNumberOf(row.house) <= number),
    gap,
  );
  const above = closest(
    side.filter((row) => houseNumberOf(row.house) > number),
    gap,
  );
  if (!below[0] || !above[0]) return likeliest(nearest);
  const [from, to] = [likeliest(below), likeliest(above)];
  const share = gap(below[0].house) / (gap(below[0].house) + gap(above[0].house));
  return isNear(from, to, MAX_SPAN_KM) ? between(from, to, share) : likeliest(nearest);
}
