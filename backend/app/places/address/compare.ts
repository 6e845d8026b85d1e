import type { ParsedAddress } from './parse.ts';
import { knownTown, nameKey } from './regions.ts';

const SAME_NEIGHBOURHOOD_KM = 1;

/** The names around a street that its key may leave out, since portals do not agree on them. */
export type Locality = Pick<ParsedAddress, 'municipality' | 'settlement' | 'quarter'>;

const LEVELS = ['municipality', 'settlement', 'quarter'] as const;

const differ = (a: string | null, b: string | null) =>
  a !== b && nameKey(a ?? '') !== nameKey(b ?? '');

/** True if the two give different names at one level. A name left out contradicts nothing. */
export function localitiesClash(a: Locality, b: Locality): boolean {
  return LEVELS.some(
    (level) => a[level] !== null && b[level] !== null && differ(a[level], b[level]),
  );
}

export function sameLocality(a: Locality, b: Locality): boolean {
  return !LEVELS.some((level) => differ(a[level], b[level]));
}

/** Villages, garden villages and the streets in them have namesakes nearby; towns do not. */
function mayHaveNamesake({ settlement, municipality, estate }: ParsedAddress): boolean {
  return estate !== null || (settlement === null ? municipality !== null : !knownTown(settlement));
}

/** `pinsApartKm` is the distance between the two offers' own pins, if both have one. */
export function sameAddress(
  a: ParsedAddress,
  b: ParsedAddress,
  pinsApartKm: number | null = null,
): boolean {
  if (a.key === null || a.key !== b.key) return false;
  if (pinsApartKm === null) return !localitiesClash(a, b);
  return pinsApartKm <= SAME_NEIGHBOURHOOD_KM || (sameLocality(a, b) && !mayHaveNamesake(a));
}
