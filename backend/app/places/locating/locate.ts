import { pointOf, type GeoPoint, type Located } from '@kvartal/shared';
import { listAt } from '../../core/lists.ts';
import type { Db } from '../../db/store.ts';
import type { BuildingRow, PlaceKind } from '../../db/tables/places.ts';
import { findBuildings } from '../../repositories/places.ts';
import { sameLocality } from '../address/compare.ts';
import { districtName } from '../address/district.ts';
import { parseAddress, type AddressReading } from '../address/parse.ts';
import { REGION_NAMES } from '../address/regions.ts';
import { nameKey } from '../address/words.ts';
import type { PlaceCache } from '../gazetteer/place-cache.ts';
import {
  belongsTo,
  inRegionOf,
  placesCalled,
  uniqueMatch,
  withMunicipality,
} from '../gazetteer/namesakes.ts';
import { SAME_PLACE_KM, surroundingsOf } from '../gazetteer/place.ts';

/** What an offer says of where it is. */
export interface Locatable {
  address: string | null;
  lat: number | null;
  lng: number | null;
  district: string | null;
  metro: string[];
}

interface Position extends GeoPoint {
  precision: NonNullable<Located['precision']>;
  district?: string | null;
}

const SAME_BUILDING_KM = 1;
const STATION_WALK_KM = 2;
const NEAREST_STATIONS = 3;
const SETTLEMENT_EDGE_KM = 1.5;

function derivePosition(
  cache: PlaceCache,
  address: AddressReading,
  buildings: BuildingRow[],
): Position | null {
  if (address.region === 'elsewhere') return null;
  const holders = (address.baseKey && cache.byBaseKey.get(address.baseKey)) || [];
  const holder = uniqueMatch(cache, address, holders, SAME_PLACE_KM.street);
  // That only one of several namesake streets is known to have the house does not make it the one.
  const onHolder = buildings.filter(
    (row) => row.weight > 0 && (sameLocality(address, row) || (holder && belongsTo(row, holder))),
  );
  const building = uniqueMatch(cache, address, onHolder, SAME_BUILDING_KM);
  if (building)
    return {
      lat: building.lat,
      lng: building.lng,
      precision: 'house',
      district: building.district,
    };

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

function nearestStations(cache: PlaceCache, point: GeoPoint): string[] {
  const names = new Map<string, string>();
  for (const { name } of cache.importedNear('station')(point, STATION_WALK_KM)) {
    // An interchange comes once for each line, and not always spelled alike.
    if (names.size < NEAREST_STATIONS && !names.has(nameKey(name))) names.set(nameKey(name), name);
  }
  return [...names.values()];
}

function describe(
  cache: PlaceCache,
  offer: Locatable,
  address: AddressReading,
  position: Position | null,
): Located {
  // The middle of a street or a town may be districts away from the offer.
  const spot =
    position && position.precision !== 'street' && position.precision !== 'settlement'
      ? position
      : null;
  const region = surroundingsOf(address).region ?? (position && cache.borders.regionAt(position));
  const stations = offer.metro.length > 0 ? offer.metro : address.stations;
  const nearestSettlement = () =>
    spot && region === 'oblast'
      ? cache.importedNear('settlement')(spot, SETTLEMENT_EDGE_KM)[0]?.name
      : null;
  return {
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    precision: position?.precision ?? null,
    region: region && REGION_NAMES[region],
    district:
      districtName(offer.district) ??
      address.district ??
      (spot && cache.borders.districtAt(spot)?.name) ??
      spot?.district ??
      address.municipality,
    settlement: address.settlement ?? nearestSettlement() ?? null,
    street: address.street,
    metro: stations.length === 0 && spot ? nearestStations(cache, spot) : stations,
  };
}

/** Fills in what offers leave out. Names must match exactly: nothing here guesses at a spelling. */
export async function locateOffers(
  db: Db,
  cache: PlaceCache,
  offers: readonly Locatable[],
  addresses: readonly AddressReading[] = [],
): Promise<Located[]> {
  const parsed = offers.map((offer, index) => ({
    offer,
    pin: pointOf(offer),
    address: addresses[index] ?? parseAddress(offer.address),
  }));
  const buildings = new Map<string | null, BuildingRow[]>();
  const keys = new Set(parsed.flatMap(({ pin, address }) => (pin ? [] : (address.key ?? []))));
  for (const row of keys.size > 0 ? await findBuildings(db, 'key', [...keys]) : []) {
    listAt(buildings, row.key).push(row);
  }
  return parsed.map(({ offer, pin, address }) => {
    const position = pin
      ? { lat: pin.lat, lng: pin.lng, precision: 'pin' as const }
      : derivePosition(cache, address, buildings.get(address.key) ?? []);
    return describe(cache, offer, address, position);
  });
}
