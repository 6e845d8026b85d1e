import { foldText } from '@kvartal/shared';
import { memoize } from '../../core/memo.ts';
import { readHouse, type HouseNumbers } from './house.ts';
import { knownTown, regionNamed, type KnownTown, type RegionVerdict } from './regions.ts';
import { isQualifier, nameStreet, type Street } from './street.ts';
import { capitalise, nameKey, splitWords, typeOf, type NameKind } from './words.ts';

export interface NamedPart {
  /** `bare` has no type word to say what it is. */
  kind: NameKind | 'bare';
  name: string;
  key: string;
  /** The type word in full: «улица», «СНТ». */
  type: string | undefined;
  /** The same words read as a street. */
  street: Street;
  known: KnownTown | undefined;
}

export type Part =
  | NamedPart
  | { kind: 'region'; region: RegionVerdict }
  /** `orNamed` is the part before it, were this number the end of that part's name. */
  | { kind: 'house'; numbers: HouseNumbers; orNamed?: NamedPart };

const MAX_ADDRESS_LENGTH = 500;
const MAX_SEGMENT_LENGTH = 200;
const MAX_HOUSE_WORDS = 10;
const MAX_TOWN_WORDS = 4;

const POSTCODE = /^\s*\d{6}(?!\S)/;

const OKRUG = /^(?:ц|с|св|в|юв|ю|юз|з|сз|зел|н|т|тин)ао$|^(?:новомосковский|троицкий)$/;
const TOWN_KINDS = new Set<NameKind | undefined>(['town', 'settlement', 'municipality']);
const TERRITORY_KINDS = new Set<NameKind | undefined>(['quarter', 'estate', 'complex']);

const keyOf = (words: string[]) => nameKey(words.join(' '));
const isNameWord = (word: string) => /\p{L}{3}/u.test(word) && !typeOf(word) && !isQualifier(word);
/** «М.» and «Ст.» may be Малая and Старая, and any single letter an initial. */
const isDoubtfulType = (word = '') => /^(?:ст|[гдмпсх])$/i.test(word);

function named(kind: NamedPart['kind'], words: string[], type?: string): NamedPart {
  const name = capitalise(words.join(' '));
  const key = nameKey(name);
  return { kind, name, key, type, street: nameStreet(words, type), known: knownTown(key) };
}

/** The position of the word that says what the others name, or -1. */
function typePosition(words: string[]): number {
  const last = words.length - 1;
  const [opening, closing] = [typeOf(words[0]), typeOf(words[last])];
  if (last === 0) return words[0] === 'м' ? 0 : -1;
  const closes = closing && !isDoubtfulType(words[last]);
  if (opening && !isDoubtfulType(words[0])) {
    // «Набережная улица», but «ул. Набережная» and «ЖК Ленинский проспект».
    return opening.kind === 'street' && opening.type !== 'улица' && closes ? last : 0;
  }
  // «м. Славянский бульвар», but «М. Бронная улица».
  const isInitial = words[0] === 'М' || closing?.type === 'улица' || (closes && words[0] === 'Ст');
  if (opening && !isInitial && !(closes && last === 1 && closing.kind !== 'street')) return 0;
  // The station «Рабочий Посёлок» is written without its «м.» in lists.
  if (closes) return keyOf(words) === 'рабочий поселок' ? -1 : last;
  const inner = words.findLastIndex((word) =>
    /street|quarter|kilometre/.test(typeOf(word)?.kind ?? ''),
  );
  if (inner >= 0) return inner;
  return closing && !isQualifier(words[last] ?? '') ? last : -1;
}

function readName(words: string[]): Part[] {
  if (words.length === 0) return [];
  const key = keyOf(words);
  const region = regionNamed(key);
  if (region) return [{ kind: 'region', region }];
  if (OKRUG.test(key)) return [named('okrug', words)];
  const position = typePosition(words);
  const type = typeOf(words[position]);
  const part = type
    ? named(type.kind, words.toSpliced(position, 1), type.type)
    : named('bare', words);
  // A lone «м.» still says that the bare names after it are stations.
  return part.key || part.kind === 'station' ? [part] : [];
}

/** Where a region or settlement ends and the next name starts, in text with no commas; else 0. */
function boundary(words: string[]): number {
  const opening = typeOf(words[0])?.kind;
  const closing = typeOf(words.at(-1))?.kind;
  if (regionNamed(keyOf(words))) return 0;
  if (!TERRITORY_KINDS.has(closing) && closing !== 'settlement') {
    for (let end = Math.min(MAX_TOWN_WORDS, words.length - 1); end > 0; end--) {
      const head = keyOf(words.slice(TOWN_KINDS.has(opening) ? 1 : 0, end));
      const isPlace = regionNamed(head) ?? knownTown(head);
      if (isPlace && words.slice(end).some(isNameWord)) return end;
    }
  }
  if (!(TOWN_KINDS.has(opening) || TERRITORY_KINDS.has(opening)) || isQualifier(words[0] ?? ''))
    return 0;
  const street = words.findIndex((word, index) => index > 1 && typeOf(word)?.kind === 'street');
  if (street < 0) return 0;
  // «д. Жуковка ул. Лесная» and «д. Жуковка Лесная ул.», but not «ЖК Бунинская аллея».
  if (street < words.length - 1) return street;
  return street > 2 ? street - 1 : 0;
}

function readNames(words: string[]): Part[] {
  const end = boundary(words);
  if (end === 0) return readName(words);
  return [...readName(words.slice(0, end)), ...readNames(words.slice(end))];
}

/** In «мкр. 3», «ЖК Зорге 9» and «Проектируемый проезд 4062» the number is not a house. */
function takesNumber(part: Part | undefined, numberWord = ''): boolean {
  if (!part || !('key' in part) || !/^[\d№]/.test(numberWord)) return false;
  if (part.kind === 'bare') return typeOf(part.name) !== undefined && part.key !== 'набережная';
  return part.kind === 'street' ? part.key.includes('проектируем') : part.known === undefined;
}

function readWords(words: string[]): Part[] {
  // «Тверская 12 Москва».
  const closingName = keyOf(words.slice(-1));
  if (/\d/.test(words.at(-2) ?? '') && (regionNamed(closingName) ?? knownTown(closingName))) {
    const before = readWords(words.slice(0, -1));
    if (before.at(-1)?.kind === 'house') return [...before, ...readName(words.slice(-1))];
  }
  for (let start = Math.max(0, words.length - MAX_HOUSE_WORDS); start < words.length; start++) {
    const numbers = readHouse(foldText(words.slice(start).join(' ')));
    if (!numbers) continue;
    const before = readNames(words.slice(0, start));
    if (takesNumber(before.at(-1), words[start])) continue;
    const whole = start > 0 && /^\d/.test(words[start] ?? '') ? readNames(words).at(-1) : undefined;
    const orNamed = whole && 'key' in whole ? whole : undefined;
    return [...before, { kind: 'house', numbers, orNamed }];
  }
  return readNames(words);
}

/** Reads the text between two commas, which may be a whole address typed without any. */
const readSegment = memoize((segment) => readWords(splitWords(segment.replace(POSTCODE, ''))));

/** Cuts an address into its parts, in order. Text too long to be an address has none. */
export function addressParts(text: string): Part[] {
  if (text.length > MAX_ADDRESS_LENGTH) return [];
  const parts: Part[] = [];
  for (const segment of text.replace(/,(?= олимпийская деревня)/i, '').split(/[,;()]/)) {
    if (segment.length > MAX_SEGMENT_LENGTH) return [];
    for (const part of readSegment(segment)) {
      const previous = parts.at(-1);
      // A house of its own shows that the number before it belonged to a name: «Горки 10, 5».
      if (
        previous?.kind === 'house' &&
        previous.orNamed &&
        part.kind === 'house' &&
        part.numbers.main
      ) {
        parts.splice(-2, 2, previous.orNamed);
      }
      parts.push(part);
    }
  }
  return parts;
}
