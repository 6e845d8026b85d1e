import { isOutOfTown, type GeoPoint, type Located, type PropertyKind } from '@kvartal/shared';
import type { BuildingRow } from '../../db/tables/places.ts';
import { mayHaveNamesake } from '../address/compare.ts';
import { districtName } from '../address/district.ts';
import type { AddressReading } from '../address/parse.ts';
import { nameKey } from '../address/words.ts';
import { placesCalled } from '../gazetteer/namesakes.ts';
import { packPin } from '../gazetteer/pins.ts';
import type { PlaceCache } from '../gazetteer/place-cache.ts';
import { isNear, SAME_PLACE_KM } from '../gazetteer/place.ts';
import { derivePosition, holdersOf, SAME_BUILDING_KM, type Position } from './position.ts';

/** Geocoders put «Москва» in the Kremlin or on the squares around it. */
const KREMLIN: GeoPoint = { lat: 55.7532, lng: 37.6185 };
const KREMLIN_KM = 0.4;
/** Geocoders disagree by this much on the middle of a town. */
const TOWN_MIDDLE_KM = 1;
const VERY_MIDDLE_KM = 0.1;
/** Fewer pins may themselves be the wrong ones. */
const PINS_THAT_OVERRULE = 3;
const PINS_OF_A_STREET = 5;
const STREET_MIDDLE_KM = 1.5;

/** An offer's pin, with what else may speak for it. */
interface Pinned extends GeoPoint {
  propertyType?: PropertyKind;
  district: string | null;
}

/**
 * False for most pins, which spares a run the look-up of their houses: a learned house has no facts
 * to give, and a pin near the middle of a well-attested street is not far out.
 */
export function needsItsHouse(cache: PlaceCache, address: AddressReading, pin: GeoPoint): boolean {
  const holders = holdersOf(cache, address);
  return (
    holders.some(({ imported }) => imported) ||
    !holders.some(
      (street) => street.weight >= PINS_OF_A_STREET && isNear(street, pin, STREET_MIDDLE_KM),
    )
  );
}

/** True if a known house outweighs a pin that lies far from it. */
function overrules(cache: PlaceCache, address: AddressReading, house: BuildingRow, pin: Pinned) {
  if (mayHaveNamesake(address) || (!house.imported && house.weight < PINS_THAT_OVERRULE))
    return false;
  // «Москва, Радужная улица, 12» may as well be in any village or outer town of New Moscow.
  const isInVillage = pin.propertyType && isOutOfTown(pin.propertyType) && !address.settlement;
  const isOnNamesake = holdersOf(cache, address).some(
    (street) =>
      isNear(street, pin, SAME_PLACE_KM.street) && !isNear(street, house, 2 * SAME_PLACE_KM.street),
  );
  const named = nameKey(districtName(pin.district) ?? address.district ?? '');
  const liesInNamed = (point: GeoPoint) =>
    named === nameKey(cache.borders.districtAt(point)?.name ?? '');
  return !isInVillage && !isOnNamesake && !(named && liesInNamed(pin) && !liesInNamed(house));
}

function isTownMiddle(cache: PlaceCache, address: AddressReading, pin: GeoPoint): boolean {
  if (cache.importedNear('settlement')(pin, VERY_MIDDLE_KM).length > 0) return true;
  if (address.street ?? address.complex ?? address.quarter ?? address.estate) return false;
  const name = address.settlement ?? address.district ?? address.municipality;
  const towns = name ? placesCalled(cache, name, 'settlement', 'district') : [];
  const imported = towns.filter(({ imported }) => imported);
  return (imported.length > 0 ? imported : towns).some((town) => isNear(town, pin, TOWN_MIDDLE_KM));
}

/** What a pin that several homes share is the middle of. Flats may well share their building's. */
function middleOfWhat(
  cache: PlaceCache,
  address: AddressReading,
  pin: Pinned,
): Located['standsFor'] {
  if (isTownMiddle(cache, address, pin)) return 'settlement';
  if (!pin.propertyType || !isOutOfTown(pin.propertyType)) return undefined;
  if (address.estate ?? address.complex ?? address.quarter) return 'complex';
  if (address.street) return 'street';
  return (address.settlement ?? address.municipality ?? address.district)
    ? 'settlement'
    : 'complex';
}

/** Where an offer with a pin is. A pin that is not believed gives way to the address. */
export function judgePin(
  cache: PlaceCache,
  address: AddressReading,
  buildings: BuildingRow[],
  pin: Pinned,
): Position | null {
  const pinned: Position = { lat: pin.lat, lng: pin.lng, precision: 'pin' };
  const building = buildings.find((row) => isNear(row, pin, SAME_BUILDING_KM));
  if (building) return { ...pinned, building };

  const derived = () => derivePosition(cache, address, buildings);
  const named = buildings.length > 0 ? derived() : null;
  if (named?.building && overrules(cache, address, named.building, pin)) return named;

  const isShared = cache.sharedPins.has(packPin(pin));
  const namesOtherTown = address.region === 'oblast' || address.settlement !== null;
  if ((isShared || namesOtherTown) && isNear(pin, KREMLIN, KREMLIN_KM)) return derived();
  const standsFor = isShared && !address.house && middleOfWhat(cache, address, pin);
  return standsFor ? { ...pinned, standsFor } : pinned;
}
