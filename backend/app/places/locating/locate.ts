import { isOutOfTown, type GeoPoint, type Located, type PropertyKind } from '@kvartal/shared';
import { districtName } from '../address/district.ts';
import { parseAddress, type AddressReading } from '../address/parse.ts';
import { REGION_NAMES } from '../address/regions.ts';
import { nameKey } from '../address/words.ts';
import type { PlaceCache } from '../gazetteer/place-cache.ts';
import { parentPlacesOf } from '../gazetteer/place.ts';
import type { BuildingCache } from './building-cache.ts';
import { judgePin, needsItsHouse } from './judge-pin.ts';
import { derivePosition, type Position } from './position.ts';

/** What an offer says of where it is. */
export interface Locatable {
  address: string | null;
  lat: number | null;
  lng: number | null;
  district: string | null;
  metro: string[];
  propertyType?: PropertyKind;
}

const STATION_WALK_KM = 2;
const NEAREST_STATIONS = 3;
const SETTLEMENT_EDGE_KM = 1.5;

function nearestStations(cache: PlaceCache, point: GeoPoint): string[] {
  const names = new Map<string, string>();
  for (const { name } of cache.importedNear('station')(point, STATION_WALK_KM)) {
    // An interchange comes once for each line, and not always spelled alike.
    if (names.size < NEAREST_STATIONS && !names.has(nameKey(name))) names.set(nameKey(name), name);
  }
  return [...names.values()];
}

function factsOf(cache: PlaceCache, { propertyType }: Locatable, position: Position | null) {
  if (!position) return undefined;
  const { building, precision, standsFor } = position;
  const isExact = !standsFor && (precision === 'pin' || precision === 'house');
  // Flats have no such fact, and most offers are flats.
  const asksForRing = isExact && (!propertyType || isOutOfTown(propertyType));
  const mkadKm = asksForRing ? cache.mkad.kmFrom(position) : null;
  if (mkadKm === null && !building?.yearBuilt && !building?.material) return undefined;
  return {
    ...(building?.yearBuilt && { yearBuilt: building.yearBuilt }),
    ...(building?.material && { material: building.material }),
    ...(mkadKm !== null && { mkadKm }),
  };
}

function describe(
  cache: PlaceCache,
  offer: Locatable,
  address: AddressReading,
  position: Position | null,
): Located {
  // The middle of a street or a town may be districts away from the offer.
  const reach = position?.standsFor ?? position?.precision;
  const spot = reach === 'street' || reach === 'settlement' ? null : position;
  const facts = factsOf(cache, offer, position);
  const region = parentPlacesOf(address).region ?? (position && cache.borders.regionAt(position));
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
      spot?.building?.district ??
      address.municipality,
    settlement: address.settlement ?? nearestSettlement() ?? null,
    street: address.street,
    metro: stations.length === 0 && spot ? nearestStations(cache, spot) : stations,
    ...(position?.standsFor && { standsFor: position.standsFor }),
    ...(facts && { facts }),
  };
}

/** Fills in what offers leave out. Names must match exactly: nothing here guesses at a spelling. */
export async function locateOffers(
  buildings: BuildingCache,
  cache: PlaceCache,
  offers: readonly Locatable[],
  addresses: readonly AddressReading[] = [],
): Promise<Located[]> {
  const parsed = offers.map((offer, index) => {
    const { lat, lng, propertyType, district } = offer;
    const pin = lat !== null && lng !== null ? { lat, lng, propertyType, district } : null;
    const address = addresses[index] ?? parseAddress(offer.address);
    const key = address.key && (!pin || needsItsHouse(cache, address, pin)) ? address.key : null;
    return { offer, pin, address, key };
  });
  const byKey = await buildings.withKeys(
    parsed.map(({ key }) => key).filter((key) => key !== null),
  );
  return parsed.map(({ offer, pin, address, key }) => {
    const known = (key && byKey.get(key)) || [];
    const position = pin
      ? judgePin(cache, address, known, pin)
      : derivePosition(cache, address, known);
    return describe(cache, offer, address, position);
  });
}
