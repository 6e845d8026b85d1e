import type { GeoPoint, Located } from '@kvartal/shared';
import type { BuildingRow, PlaceKind } from '../../db/tables/places.ts';
import { sameLocality } from '../address/compare.ts';
import type { AddressReading } from '../address/parse.ts';
import {
  belongsTo,
  inRegionOf,
  placesCalled,
  uniqueMatch,
  withMunicipality,
} from '../gazetteer/namesakes.ts';
import type { PlaceCache } from '../gazetteer/place-cache.ts';
import { SAME_PLACE_KM } from '../gazetteer/place.ts';

export interface Position extends GeoPoint, Pick<Located, 'standsFor'> {
  precision: NonNullable<Located['precision']>;
  /** The known building that the address names, if this is its point or near it. */
  building?: BuildingRow;
}

export const SAME_BUILDING_KM = 1;

export const holdersOf = (cache: PlaceCache, { baseKey }: AddressReading) =>
  (baseKey && cache.byBaseKey.get(baseKey)) || [];

/** Where an address alone puts an offer. `buildings` are those that have its key. */
export function derivePosition(
  cache: PlaceCache,
  address: AddressReading,
  buildings: BuildingRow[],
): Position | null {
  if (address.region === 'elsewhere') return null;
  const holder = uniqueMatch(cache, address, holdersOf(cache, address), SAME_PLACE_KM.street);
  // That only one of several namesake streets is known to have the house does not make it the one.
  const onHolder = buildings.filter(
    (row) => row.weight > 0 && (sameLocality(address, row) || (holder && belongsTo(row, holder))),
  );
  const building = uniqueMatch(cache, address, onHolder, SAME_BUILDING_KM);
  if (building) return { lat: building.lat, lng: building.lng, precision: 'house', building };

  if (holder?.kind === 'street') return { lat: holder.lat, lng: holder.lng, precision: 'street' };

  const called = (name: string | null, kind: PlaceKind) =>
    (name ? placesCalled(cache, name, kind) : [])
      .map((place) => withMunicipality(cache, place))
      .filter((place) => inRegionOf(address, place));
  const attempts = [
    ['complex', () => called(address.complex, 'complex')],
    ['complex', () => called(address.estate, 'complex')],
    // Every town has a «микрорайон Северный».
    [
      'complex',
      () =>
        called(address.quarter, 'complex').filter(
          ({ settlement }) => (settlement === null) === (address.settlement === null),
        ),
    ],
    ['settlement', () => called(address.settlement, 'settlement')],
  ] as const;
  for (const [precision, places] of attempts) {
    const place = uniqueMatch(cache, address, places(), SAME_PLACE_KM[precision]);
    if (place) return { lat: place.lat, lng: place.lng, precision };
  }
  return null;
}
