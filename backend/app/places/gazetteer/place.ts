import { greatCircleKm, type GeoPoint } from '@kvartal/shared';
import { memoize } from '../../core/memo.ts';
import type { PlaceKind, PlaceRow, SpotRow } from '../../db/tables/places.ts';
import { localityKey, type Locality } from '../address/compare.ts';
import { parseAddress, type AddressReading } from '../address/parse.ts';
import { municipalitySeat, municipalityTitle, REGION_NAMES } from '../address/regions.ts';
import { streetWord } from '../address/street.ts';
import { nameKey, splitWords, typeOf } from '../address/words.ts';

/** A street, complex, station, settlement or district. Its locality is what lies around it. */
export type Place = Omit<PlaceRow, 'revision'>;

/** Ids are made of names, and PostgreSQL cannot index one of over 2,700 bytes. */
export const MAX_PLACE_NAME_LENGTH = 250;

export const PLACE_KINDS: readonly PlaceKind[] = [
  'street',
  'complex',
  'station',
  'settlement',
  'district',
];

/** A place before its point is known. */
export type PlaceSketch = Omit<Place, 'lat' | 'lng' | 'imported' | 'weight'>;

type ParentPlaces = Locality & Pick<Place, 'region' | 'estate'>;

export const NOWHERE: ParentPlaces = {
  region: null,
  municipality: null,
  settlement: null,
  quarter: null,
  estate: null,
};

/** Two places of one name that are nearer than this are one place, written in two ways. */
export const SAME_PLACE_KM: Record<PlaceKind, number> = {
  street: 3,
  complex: 1.5,
  station: 1,
  settlement: 2.5,
  district: 10,
};

export function parentPlacesOf({
  region,
  municipality,
  settlement,
  quarter,
  estate,
}: AddressReading): ParentPlaces {
  return {
    region: region === 'moscow' || region === 'oblast' ? region : null,
    municipality,
    settlement,
    quarter,
    estate,
  };
}

function baseKeyOf(kind: PlaceKind, name: string, around: ParentPlaces): string | null {
  if (kind === 'station' || kind === 'district') return null;
  const { region, municipality, settlement, estate } = around;
  const parts = [
    region && REGION_NAMES[region],
    municipality && `поселение ${municipality}`,
    settlement && `посёлок ${settlement}`,
    estate,
    kind === 'settlement' ? `посёлок ${name}` : name,
  ];
  return parseAddress(parts.filter(Boolean).join(', ')).baseKey;
}

export function sketchPlace(
  kind: PlaceKind,
  name: string,
  around: ParentPlaces,
  baseKey = baseKeyOf(kind, name, around),
): PlaceSketch {
  // A station is one whichever side of the border its offers lie on.
  const within = kind === 'station' ? NOWHERE : around;
  const id = [kind, baseKey ?? `${nameKey(name)}/${within.region}`, localityKey(within)].join('|');
  return { id, kind, name, baseKey, ...within };
}

/** The places that an address names, from the narrowest outwards. */
export function placesNamed(address: AddressReading): PlaceSketch[] {
  const { street, complex, quarter, estate, settlement, baseKey } = address;
  const around = parentPlacesOf(address);
  const inTown = { ...around, quarter: null, estate: null };
  return [
    street && sketchPlace('street', street, around, baseKey),
    complex && sketchPlace('complex', complex, around, street ? undefined : baseKey),
    quarter && sketchPlace('complex', quarter, inTown),
    estate && sketchPlace('complex', estate, inTown),
    settlement && sketchPlace('settlement', settlement, { ...inTown, settlement: null }),
  ].filter((place) => place !== null && place !== '');
}

/** The locality of an address that lies in this place. */
export function localityWithin(place: Place): Locality {
  return place.kind === 'settlement' ? { ...place, settlement: place.name } : place;
}

/** In full, and in a form that `parseAddress` reads back, since the editor saves it as the address. */
export function labelOf(place: Place, house: string | null = null): string {
  const { kind, name, region, municipality, settlement, quarter, estate } = place;
  if (kind === 'station') return `метро ${name}`;
  const inOblast = region === 'oblast';
  const districtTitle = inOblast
    ? municipalityTitle(municipalitySeat(nameKey(name)) ?? name)
    : `район ${name}`;
  const own = kind === 'district' ? districtTitle : name;
  const around = municipality && inOblast ? municipalityTitle(municipality) : municipality;
  const names = [region && REGION_NAMES[region], around, settlement, quarter, estate, own, house];
  return [...new Set(names)].filter(Boolean).join(', ');
}

/** The words by which a name is found: all but its type, in the form that street keys use. */
export function searchWords(name: string): string[] {
  const words = splitWords(name);
  const telling = words.filter((word) => !typeOf(word) || (words.length > 1 && word === 'М'));
  return (telling.length > 0 ? telling : words.slice(0, 1))
    .flatMap((word) => streetWord(word).split(' '))
    .filter(Boolean);
}

export const searchName = memoize((name) => searchWords(name).sort().join(' '));

/** Imported before learned, then the better attested. The id makes the order the same everywhere. */
export function byTrust(a: SpotRow, b: SpotRow): number {
  return b.imported - a.imported || b.weight - a.weight || (a.id < b.id ? -1 : 1);
}

export function isSamePlace(a: Place, b: Place): boolean {
  return (
    a.kind === b.kind && nameKey(a.name) === nameKey(b.name) && isNear(a, b, SAME_PLACE_KM[a.kind])
  );
}

export const isNear = (a: GeoPoint, b: GeoPoint, km: number) => greatCircleKm(a, b) <= km;
