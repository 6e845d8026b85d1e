import type { GeoPoint } from '@kvartal/shared';
import type { BuildingRow, PlaceKind, SpotRow } from '../../db/tables/places.ts';
import { localitiesClash, sameLocality, type Locality } from '../address/compare.ts';
import type { AddressReading } from '../address/parse.ts';
import { knownTown } from '../address/regions.ts';
import { nameKey } from '../address/words.ts';
import type { PlaceCache } from './place-cache.ts';
import { byTrust, isNear, localityWithin, SAME_PLACE_KM, searchName, type Place } from './place.ts';

const VILLAGE_REACH_KM = 4;
const TOWN_REACH_KM = 12;

/** Every place of one of these kinds that has this very name. */
export function placesCalled(cache: PlaceCache, name: string, ...kinds: PlaceKind[]): Place[] {
  return cache.byName.get(searchName(name))?.filter(({ kind }) => kinds.includes(kind)) ?? [];
}

export const reachOf = (place: Place) =>
  place.kind === 'district' || knownTown(nameKey(place.name)) ? TOWN_REACH_KM : VILLAGE_REACH_KM;

export function inRegionOf(address: AddressReading, place: Place): boolean {
  return address.region === 'unknown' || place.region === null || place.region === address.region;
}

/** A garden village is imported with no municipality, which its point can supply. */
export function withMunicipality(cache: PlaceCache, place: Place): Place {
  const mayLackOne = place.kind === 'complex' || place.region === null;
  if (!mayLackOne || place.kind === 'station' || place.municipality !== null) return place;
  const district = cache.borders.districtAt(place);
  if (!district || knownTown(nameKey(place.settlement ?? place.name))?.region === district.region)
    return place;
  const isNewMoscow = knownTown(nameKey(district.name))?.kind === 'municipality';
  const municipality = district.municipality ?? (isNewMoscow ? district.name : null);
  return { ...place, region: place.region ?? district.region, municipality };
}

/** One key may be of streets in several parts of New Moscow, or of several villages. */
export function belongsTo(building: BuildingRow, place: Place): boolean {
  if (building.baseKey !== place.baseKey) return false;
  return (
    sameLocality(building, localityWithin(place)) ||
    isNear(building, place, SAME_PLACE_KM[place.kind])
  );
}

/**
 * Within Moscow the key leaves the locality out, so a building that is stored without one must at
 * least lie near the narrowest place that the address names.
 */
function nearNamedLocality(
  cache: PlaceCache,
  address: AddressReading,
): (point: GeoPoint) => boolean {
  const names =
    address.region === 'moscow' ? [address.settlement, address.municipality, address.district] : [];
  for (const name of names) {
    const anchors = name
      ? placesCalled(cache, name, 'settlement', 'district').filter(
          ({ region }) => region === 'moscow',
        )
      : [];
    if (anchors.length > 0)
      return (point) => anchors.some((anchor) => isNear(anchor, point, reachOf(anchor)));
  }
  return () => true;
}

const localityOf = (spot: SpotRow | Place): Locality =>
  'kind' in spot ? localityWithin(spot) : spot;

/** Of spots with one name or key, those that the address may mean, the likeliest first. */
export function fitting<Spot extends SpotRow>(
  cache: PlaceCache,
  address: AddressReading,
  spots: Spot[],
): Spot[] {
  if (spots.length === 0) return spots;
  const isNearLocality = nearNamedLocality(cache, address);
  const exact = (spot: Spot) => Number(sameLocality(address, localityOf(spot)));
  const hasOwnLocality = address.settlement !== null || address.municipality !== null;
  return spots
    .filter(
      (spot) =>
        !localitiesClash(address, localityOf(spot)) &&
        ((hasOwnLocality && exact(spot)) || isNearLocality(spot)),
    )
    .sort((a, b) => exact(b) - exact(a) || byTrust(a, b));
}

/** The spot that the address means, unless it may as well mean another one, over `km` away. */
export function uniqueMatch<Spot extends SpotRow>(
  cache: PlaceCache,
  address: AddressReading,
  spots: Spot[],
  km: number,
): Spot | undefined {
  const candidates = fitting(cache, address, spots);
  const exact = candidates.filter((spot) => sameLocality(address, localityOf(spot)));
  const [first, ...others] = exact.length > 0 ? exact : candidates;
  if (!first) return undefined;
  // What was learned of a place does not compete with what was imported.
  const rivals = others.filter(({ imported }) => imported >= first.imported);
  if (rivals.some((rival) => !isNear(first, rival, km))) return undefined;
  return candidates.filter((spot) => isNear(first, spot, km)).sort(byTrust)[0];
}
