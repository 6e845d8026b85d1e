import {
  foldText,
  okrugNamed,
  OKRUGS,
  placeNameKey,
  plainStationName,
  stationNameKey,
  type PlaceName,
} from '@kvartal/shared';
import { isMoscowKey, parseAddress } from '../address/parse.ts';
import { REGION_NAMES, regionNamed } from '../address/regions.ts';
import { nameKey } from '../address/words.ts';
import type { PlaceCache } from '../gazetteer/place-cache.ts';
import { isSamePlace, type Place } from '../gazetteer/place.ts';
import { readingsOf, TOLERANCES, type NameSearch } from './name-search.ts';
import { suggestPlaces, wantedAsTyped, type Wanted } from './suggest.ts';

const MAX_NAMES = 10;
const KINDS = ['station', 'district', 'settlement', 'street'] as const;

/** Portals disagree on New Moscow's settlements, so one is named only to tell namesakes apart. */
function townOfStreet(cache: PlaceCache, street: Place): string {
  const { baseKey, settlement } = street;
  if (baseKey === null || !isMoscowKey(baseKey))
    return settlement ?? REGION_NAMES[street.region ?? 'oblast'];
  const hasNamesake = cache.byBaseKey.get(baseKey)?.some((other) => !isSamePlace(other, street));
  return (hasNamesake && settlement) || REGION_NAMES.moscow;
}

function asPlaceName(cache: PlaceCache, place: Place): PlaceName | null {
  const { kind, region } = place;
  if (kind === 'complex') return null;
  const name = kind === 'station' ? plainStationName(place.name) : place.name;
  const area =
    kind === 'street'
      ? townOfStreet(cache, place)
      : kind === 'district' && region && REGION_NAMES[region];
  // A comma would split the value in a query string, and comparing ignores it.
  return { name, kind, value: (area ? `${area}/${name}` : name).replace(/\s*,\s*/g, ' ') };
}

function okrugsStarting(text: string): PlaceName[] {
  const folded = foldText(text);
  return OKRUGS.filter(
    ({ short, adjective }) =>
      okrugNamed(text) === short ||
      (folded.length > 1 && foldText(short).startsWith(folded)) ||
      (folded.length >= adjective.length && foldText(`${adjective} округ`).startsWith(folded)),
  ).map(({ short }) => ({ name: short, kind: 'okrug', value: short }));
}

/** Places for a search's filters, best first. A station and a district of one name are two. */
export function suggestPlaceNames(cache: PlaceCache, search: NameSearch, text: string) {
  const found = new Map<string, PlaceName>();
  const add = (place: PlaceName | null) => {
    if (!place) return;
    const key = `${place.kind} ${(place.kind === 'station' ? stationNameKey : placeNameKey)(place.value)}`;
    if (!found.has(key)) found.set(key, place);
  };
  const readings = readingsOf(text);
  for (const reading of readings) okrugsStarting(reading).forEach(add);
  const okrugs = found.size;
  for (const tolerance of TOLERANCES) {
    for (const reading of readings) {
      const { wanted, region } = readTyped(reading);
      for (const { place } of suggestPlaces(cache, search, wanted, tolerance)) {
        if (found.size === MAX_NAMES) break;
        if (!region || (place.region ?? region) === region) add(asPlaceName(cache, place));
      }
      if (found.size > okrugs) return [...found.values()];
    }
    if (okrugs > 0) break;
  }
  return [...found.values()];
}

/** «Москва, Арбат» is Арбат within Moscow, and «Тверская, 9» is a street. */
function readTyped(text: string) {
  const { region, house, street, settlement } = parseAddress(text);
  const parts = text.split(',');
  const named = parts.filter((part) => !regionNamed(nameKey(part)));
  const isStated = named.length < parts.length && (region === 'moscow' || region === 'oblast');
  const wanted: Wanted =
    house && street
      ? { name: `${settlement ?? ''} ${street}`, kinds: ['street'] }
      : wantedAsTyped(named.join(' '), KINDS);
  return { wanted, region: isStated ? region : null };
}
