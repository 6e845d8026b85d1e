import type { GeoPoint } from '@kvartal/shared';
import { listAt } from '../../core/lists.ts';
import type { BuildingRow } from '../../db/tables/places.ts';
import { houseNumberOf } from '../address/house.ts';
import type { PackedPin } from '../gazetteer/pins.ts';
import { isNear } from '../gazetteer/place.ts';

/** A corner house has two addresses. A point with more is a sales office or a geocoder's default. */
const MAX_USES_OF_A_PIN = 2;
const NEIGHBOURS_EACH_WAY = 2;
const MIN_NEIGHBOURS = 3;
const MAX_NUMBER_GAP = 12;
const OUTLIER_KM = 1;

const ZELENOGRAD_CENTRE: GeoPoint = { lat: 55.985, lng: 37.195 };
const ZELENOGRAD_REACH_KM = 8;

/** The pins that too many houses, or streets, have in common. One may come under each of its localities. */
export function sharedPins(uses: [user: string, pins: PackedPin[]][]): Set<PackedPin> {
  const pinsOf = new Map<string, PackedPin[][]>();
  for (const [user, pins] of uses) listAt(pinsOf, user).push(pins);
  const all: PackedPin[] = [];
  for (const lists of pinsOf.values()) for (const pin of new Set(lists.flat())) all.push(pin);
  return overusedPins(all);
}

export function overusedPins(uses: PackedPin[]): Set<PackedPin> {
  // A run has half a million pins, and sorting them is much cheaper than a map of them.
  const sorted = Float64Array.from(uses).sort();
  return new Set(sorted.filter((pin, at) => pin === sorted[at + MAX_USES_OF_A_PIN]));
}

/** Other geocoders scatter its streetless addresses all over Moscow. */
export const fitsZelenograd = (point: GeoPoint) =>
  isNear(point, ZELENOGRAD_CENTRE, ZELENOGRAD_REACH_KM);

/** Drops a house of one street whose only point is far from the houses numbered next to it. */
export function withoutOutliers(buildings: BuildingRow[]): BuildingRow[] {
  const numbered = buildings
    .map((row) => ({ row, number: houseNumberOf(row.house) }))
    .sort((a, b) => a.number - b.number);
  const kept = numbered.filter(({ row, number }, index) => {
    if (row.weight > 1) return true;
    const neighbours = numbered
      .slice(Math.max(0, index - NEIGHBOURS_EACH_WAY), index + NEIGHBOURS_EACH_WAY + 1)
      .filter((other) => other.row !== row && Math.abs(other.number - number) <= MAX_NUMBER_GAP)
      .map((other) => other.row);
    if (
      neighbours.length < MIN_NEIGHBOURS ||
      neighbours.some((other) => isNear(row, other, OUTLIER_KM))
    )
      return true;
    // Neighbours that disagree among themselves prove nothing.
    return !neighbours.every((other) => isNear(other, neighbours[0] ?? other, OUTLIER_KM));
  });
  return kept.map(({ row }) => row);
}
