import { foldText } from '../../domain/text.ts';
import {
  keyOfName,
  liesIn,
  MOSCOW,
  type NamedPlace,
  type NameKind,
  type PlaceDictionary,
} from './dictionary.ts';
import { placeNameKey } from './keys.ts';
import { fromLatin } from './latin.ts';
import { okrugNamed } from './okrugs.ts';

const HOUSE = String.raw`(?:д|дом|вл|к|корп|корпус|стр|строение|кв)?\.? ?\d+[а-я]?(?:[ /]?(?:к|с|корп|стр)?\.? ?\d+)?`;
const HOUSE_ALONE = new RegExp(`^${HOUSE}$`);
const HOUSE_AT_END = new RegExp(` ${HOUSE}$`);
const REGION = /^(?:(?:г\.? ?)?москва|московская обл(?:асть|\.)?|россия)$/;
const MAX_HOUSE_LENGTH = 24;

const KIND_WORDS: [NameKind, RegExp][] = [
  ['station', /^(?:метро|м|станция)[ .]/],
  ['street', /(?:^| )(?:ул|улица)(?:[ .]|$)/],
  ['district', /(?:^| )(?:р-н|район)(?: |$)/],
];

const inCyrillic = (text: string) => fromLatin(text) ?? foldText(text);
const isHouse = (term: string) => term.length <= MAX_HOUSE_LENGTH && HOUSE_ALONE.test(term);

/** Cuts typed text at the commas between places, but not at those within «Москва, Тверская, 9». */
export function placePhrases(text: string): string[] {
  const phrases: string[][] = [];
  for (const term of text.split(',').flatMap((part) => part.trim() || [])) {
    const last = phrases.at(-1);
    if (last && (isHouse(inCyrillic(term)) || REGION.test(inCyrillic(last.at(-1)!))))
      last.push(term);
    else phrases.push([term]);
  }
  return phrases.map((terms) => terms.join(', '));
}

interface Term {
  places: NamedPlace[];
  /** It has a house number, or says «улица». */
  isStreet: boolean;
  /** The key of the town or region that it names, which may be there only to narrow another. */
  area?: string;
}

function lookUp(text: string, isLatin: boolean, dictionary: PlaceDictionary): NamedPlace[] {
  const key = placeNameKey(okrugNamed(text) ?? text);
  if (!key) return [];
  const whole = [...new Set([key, keyOfName('station', text)])]
    .flatMap((each) => dictionary.named(each))
    .filter((place) => place.key === key || place.kind === 'station');
  if (whole.length > 0) return whole;
  return isLatin ? dictionary.soundingLike(key) : dictionary.startingWith(key);
}

function readTerm(typed: string, hasHouse: boolean, dictionary: PlaceDictionary): Term {
  const latin = fromLatin(typed);
  const text = latin ?? foldText(typed);
  let places = latin ? lookUp(foldText(typed), false, dictionary) : [];
  if (places.length === 0) places = lookUp(text, latin !== null, dictionary);
  const lessHouse = text.replace(HOUSE_AT_END, '');
  if (places.length === 0 && lessHouse !== text) {
    places = lookUp(lessHouse, latin !== null, dictionary);
    hasHouse = true;
  }
  const kind = hasHouse ? 'street' : KIND_WORDS.find(([, words]) => words.test(text))?.[0];
  const ofKind = places.filter((place) => place.kind === kind);
  if (ofKind.length > 0) places = ofKind;
  const key = placeNameKey(text);
  const isArea = places.some(
    (place) =>
      (place.kind === 'settlement' || place.kind === 'region') &&
      (place.key === key || latin !== null),
  );
  const area = places.find(({ kind }) => kind === 'settlement' || kind === 'region')?.key;
  return { places, isStreet: kind === 'street', area: isArea ? area : undefined };
}

/** Химки is also a station on Moscow's edge, yet «Москва, Химки» means both towns. */
function isTownOutside({ places }: Term, area: string): boolean {
  const outside = (kind: NameKind) =>
    places.some((place) => place.kind === kind && !liesIn(place, area));
  const inside = places.filter((place) => liesIn(place, area));
  return (
    outside('settlement') && outside('district') && inside.every(({ kind }) => kind === 'station')
  );
}

/** Митино is a village, but «Митино, ул. Арбат» more likely means the district, and so "or". */
function isSurelyArea({ places }: Term): boolean {
  const districts = places.filter(({ kind }) => kind === 'district');
  return districts.length > 0
    ? !districts.some((district) => liesIn(district, placeNameKey(MOSCOW)))
    : !places.some(({ kind }) => kind === 'station');
}

/**
 * The places that typed text means. A comma is "or", unless it parts an address: a town or region
 * narrows the names that lie in it, and a house number makes the name before it a street.
 */
export function placesInText(text: string, dictionary: PlaceDictionary): NamedPlace[] {
  const parts = text.split(',').filter((part) => !/^(?:россия)?$/.test(foldText(part)));
  const isNumber = parts.map((part, at) => at > 0 && isHouse(inCyrillic(part)));
  const terms = parts.flatMap((part, at) =>
    isNumber[at] ? [] : readTerm(part, isNumber[at + 1] ?? false, dictionary),
  );

  const narrowing = new Set<Term>();
  const meant = terms.map((term, at) => {
    const isWider = (other: Term) => other.area !== undefined && other.area !== term.area;
    const around = terms.slice(0, at).findLast(isWider) ?? terms.slice(at + 1).find(isWider);
    if (!around?.area || isTownOutside(term, around.area)) return term.places;
    const { area } = around;
    const inside = term.places.filter((place) => liesIn(place, area));
    const isUnknownInRegion =
      term.places.length === 0 && around.places.some(({ kind }) => kind === 'region');
    const isUnknownStreet = term.isStreet && isSurelyArea(around);
    if (inside.length === 0 && !isUnknownStreet && !isUnknownInRegion) return term.places;
    narrowing.add(around);
    return inside;
  });
  return meant.flatMap((places, at) => (narrowing.has(terms[at]!) ? [] : places));
}

/** Splits a picked name such as `Химки/улица Ленина` into its town or region, and the rest. */
export function splitPickedName(picked: string): { area: string | null; name: string } {
  const [, area, name] = /^([^/\d]+(?:[- ]\d+)?)\/(.+)$/.exec(picked) ?? [];
  return area && name ? { area, name } : { area: null, name: picked };
}

/** The places of one kind that have exactly this name. */
export function placesPicked(kind: NameKind, picked: string, dictionary: PlaceDictionary) {
  const { area, name } = splitPickedName(picked);
  return dictionary
    .named(keyOfName(kind, (kind === 'okrug' && okrugNamed(name)) || name))
    .filter((place) => place.kind === kind && (area === null || liesIn(place, placeNameKey(area))));
}
