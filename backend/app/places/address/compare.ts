import type { AddressReading } from './parse.ts';
import { knownTown } from './regions.ts';
import { nameKey } from './words.ts';

const SAME_NEIGHBOURHOOD_KM = 1;

/** The names around a street that its key may leave out, since portals do not agree on them. */
export type Locality = Pick<AddressReading, 'municipality' | 'settlement' | 'quarter'>;

const LEVELS = ['municipality', 'settlement', 'quarter'] as const;

const differ = (a: string | null, b: string | null) =>
  a !== b && nameKey(a ?? '') !== nameKey(b ?? '');
const contradict = (a: string | null, b: string | null) => a !== null && b !== null && differ(a, b);

/** True if the two give different names at one level. A name left out contradicts nothing. */
export function localitiesClash(a: Locality, b: Locality): boolean {
  return LEVELS.some((level) => contradict(a[level], b[level]));
}

export function sameLocality(a: Locality, b: Locality): boolean {
  return !LEVELS.some((level) => differ(a[level], b[level]));
}

export const localityKey = (locality: Locality) =>
  LEVELS.map((level) => nameKey(locality[level] ?? '')).join('/');

/** Moscow and the towns are one of a kind. Villages, and the streets in them, have namesakes. */
export function mayHaveNamesake({
  region,
  settlement,
  municipality,
  estate,
}: AddressReading): boolean {
  if (region === 'unknown' || estate !== null) return true;
  return settlement === null ? municipality !== null : !knownTown(nameKey(settlement));
}

/** `pinsApartKm` is the distance between the two offers' own pins, if both have one. */
export function sameAddress(
  a: AddressReading,
  b: AddressReading,
  pinsApartKm: number | null = null,
): boolean {
  if (a.key === null || a.key !== b.key) return false;
  if (pinsApartKm === null) return !localitiesClash(a, b);
  if (pinsApartKm <= SAME_NEIGHBOURHOOD_KM) return true;
  // One pin is wrong, or there are two such addresses.
  return (
    sameLocality(a, b) &&
    !contradict(a.district, b.district) &&
    !mayHaveNamesake(a) &&
    !mayHaveNamesake(b)
  );
}
