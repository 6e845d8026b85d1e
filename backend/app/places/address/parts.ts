import { foldText } from '@kvartal/shared';
import { readHouse, type HouseNumbers } from './house.ts';
import { knownTown, nameKey, regionNamed, type KnownTown, type RegionVerdict } from './regions.ts';
import { capitalise, isQualifier, nameStreet, STREET_TYPES, type Street } from './street.ts';

type NameKind =
  | 'town'
  | 'settlement'
  | 'municipality'
  | 'district'
  | 'okrug'
  | 'quarter'
  | 'estate'
  | 'complex'
  | 'station'
  | 'kilometre'
  | 'phase'
  | 'street'
  /** No type word says what it is. */
  | 'bare';

export interface NamedPart {
  kind: NameKind;
  name: string;
  key: string;
  /** The type word in full, or as it is shown: «улица», «СНТ». */
  type: string;
  /** The same words read as a street. */
  street: Street;
  known: KnownTown | undefined;
}

export type Part =
  | NamedPart
  | { kind: 'region'; region: RegionVerdict }
  /** `orNamed` is the part before it, were this number the end of that part's name. */
  | { kind: 'house'; numbers: HouseNumbers; orNamed?: NamedPart };

const TYPE_SPELLINGS: [NameKind, type: string, spellings: string][] = [
  ['town', 'город', 'г гор город'],
  ['settlement', '', 'п пос поселок пгт рп дп д дер деревня с село х хутор нп местечко ст-ца'],
  ['municipality', '', 'го г/о поселение с/п г/п'],
  ['district', '', 'р-н р-он район'],
  ['okrug', '', 'ао'],
  ['quarter', 'микрорайон', 'мкр мкрн мкр-н м-н микрорайон'],
  ['quarter', 'квартал', 'кв-л квартал'],
  ['complex', 'ЖК', 'жк мфк'],
  ['estate', 'СНТ', 'снт ст днт днп дск дпк спк снп тсн онт киз тиз'],
  ['estate', 'КП', 'кп'],
  ['station', '', 'м метро мцд мцк станция'],
  ['kilometre', 'км', 'км километр'],
  ['phase', 'этап', 'этап очередь оч'],
  ...Object.entries(STREET_TYPES).map(([type, short]): [NameKind, string, string] => [
    'street',
    type,
    `${type} ${short}`.trim(),
  ]),
];
const TYPES = new Map(
  TYPE_SPELLINGS.flatMap(([kind, type, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, { kind, type }] as const),
  ),
);

/** Types of several words, rewritten as one, and words that say nothing. */
const PHRASES = (
  [
    [
      'российская федерация|россия|рф|внутригородская территория|вн\\.? ?тер\\.? ?г|тер|территория',
      '',
    ],
    ['муниципальный (?:округ|район)|м\\.о', 'р-н'],
    ['городской округ|г\\. ?о|гор\\. округ|(?:сельское|городское) поселение', 'го'],
    ['административный округ|адм\\. округ', 'ао'],
    ['жилой комплекс|жилой квартал', 'жк'],
    ['коттеджный пос(?:[её]лок)?', 'кп'],
    ['(?:садовое|садоводческое|дачное)(?: некоммерческое)? (?:товарищество|партн[её]рство)', 'снт'],
    ['пос[её]лок городского типа|(?:рабочий|дачный) пос[её]лок(?= .)|[рд]\\. ?п', 'пгт'],
    ['ст\\.? ?(?:м|метро)|станция метро', 'метро'],
  ] as const
).map(
  ([phrase, word]) => [new RegExp(`(?<![а-яё-])(?:${phrase})(?![а-яё-])`, 'gi'), word] as const,
);

const OKRUG = /^(?:ц|с|св|в|юв|ю|юз|з|сз|зел|н|т|тин)ао$|^(?:новомосковский|троицкий)$/;
const MAX_HOUSE_WORDS = 10;

const typeOf = (word = '') => TYPES.get(foldText(word));
const keyOf = (words: string[]) => nameKey(words.join(' '));
const isNameWord = (word: string) => /\p{L}{3}/u.test(word) && !typeOf(word) && !isQualifier(word);

function named(kind: NameKind, words: string[], type = ''): NamedPart {
  const name = capitalise(words.join(' '));
  const street = nameStreet(words, kind === 'street' ? type : undefined);
  return { kind, name, key: nameKey(name), type, street, known: knownTown(name) };
}

/** The position of the word that says what the others name, or -1. */
function typePosition(words: string[]): number {
  if (words.length < 2) return -1;
  const types = words.map((word) => typeOf(word));
  const last = words.length - 1;
  const [opening, closing] = [types[0], types[last]];
  // «М.» and «Ст.» may be Малая and Старая: «М. Бронная ул.», «пер. Козихинский М.».
  const mayQualify = (index: number) => /^(?:м|ст|с|д|п|г|х)$/i.test(words[index] ?? '');
  if (opening?.type === 'улица') return 0;
  if (opening && mayQualify(0) && words[0] !== 'М' && closing?.type !== 'улица') return 0;
  if (opening && !mayQualify(0) && (opening.kind !== 'street' || !closing || mayQualify(last)))
    return 0;
  if (closing && !mayQualify(last)) return last;
  const inner = types.findLastIndex(
    (type, index) =>
      type && !mayQualify(index) && ['street', 'quarter', 'kilometre'].includes(type.kind),
  );
  if (inner >= 0) return inner;
  if (words[0] === 'М') return -1;
  return opening ? 0 : closing && !isQualifier(words[last] ?? '') ? last : -1;
}

function readName(words: string[]): Part[] {
  if (words.length === 0) return [];
  const key = keyOf(words);
  const region = regionNamed(key);
  if (region) return [{ kind: 'region', region }];
  if (OKRUG.test(key)) return [named('okrug', words)];
  const position = typePosition(words);
  const type = typeOf(words[position]);
  return [type ? named(type.kind, words.toSpliced(position, 1), type.type) : named('bare', words)];
}

/** Where a region or settlement ends and the next name starts, in text with no commas; else 0. */
function boundary(words: string[]): number {
  const opening = typeOf(words[0])?.kind;
  const opensPlace = opening === 'town' || opening === 'settlement' || opening === 'municipality';
  for (let end = Math.min(4, words.length - 1); end > 0; end--) {
    const rest = words.slice(end);
    const head = keyOf(words.slice(opensPlace ? 1 : 0, end));
    const closesOwnName = /^(?:complex|estate|quarter|settlement)$/.test(
      typeOf(rest.at(-1))?.kind ?? '',
    );
    if (
      regionNamed(head) &&
      !/^(?:республика|респ) . | (?:ул|г) /.test(head) &&
      rest.some(isNameWord)
    )
      return end;
    if (knownTown(head) && rest.some(isNameWord) && !closesOwnName) return end;
  }
  if (!opensPlace && opening !== 'quarter' && opening !== 'estate') return 0;
  const next = words.findIndex((word, index) => index > 1 && typeOf(word)?.kind === 'street');
  if (next < 0 || isQualifier(words[0] ?? '')) return 0;
  return next < words.length - 1 ? next : next > 2 ? next - 1 : 0;
}

function readNames(words: string[]): Part[] {
  const end = boundary(words);
  return end > 0
    ? [...readName(words.slice(0, end)), ...readNames(words.slice(end))]
    : readName(words);
}

/** In «ЖК Зорге 9» and «Проектируемый проезд 4062» the number is not a house. */
function endsInOwnNumber(last: Part | undefined, houseWord: string): boolean {
  if (!last || !('key' in last) || !/^[\d№]/.test(houseWord)) return false;
  if (last.kind === 'street') return /проектируем/.test(last.key);
  return last.kind !== 'bare' && last.known === undefined;
}

/** Reads the text between two commas. Without commas, it may hold a whole address. */
export function readParts(segment: string): Part[] {
  const plain = PHRASES.reduce(
    (text, [phrase, word]) => text.replace(phrase, ` ${word} `),
    segment,
  );
  const words =
    plain
      .replace(/(?<=\d)(?=км)/, ' ')
      .match(
        /\d[\p{L}\d]*(?:(?:[/-]|\.(?=\d))[\p{L}\d]+)*|[\p{L}\d²]+(?:(?:[/-]|(?<=\d)\.(?=\d))[\p{L}\d]+)*|№/gu,
      ) ?? [];
  if (/^\d{6}$/.test(words[0] ?? '')) words.shift();
  for (let start = Math.max(0, words.length - MAX_HOUSE_WORDS); start < words.length; start++) {
    const numbers = readHouse(foldText(words.slice(start).join(' ')));
    if (!numbers) continue;
    const before = readNames(words.slice(0, start));
    const last = before.at(-1);
    const lacksName = last?.kind === 'bare' && typeOf(last.name) && last.key !== 'набережная';
    if (lacksName || endsInOwnNumber(last, words[start] ?? '')) continue;
    const whole = start > 0 && /^\d/.test(words[start] ?? '') ? readNames(words).at(-1) : undefined;
    return [
      ...before,
      { kind: 'house', numbers, orNamed: whole && 'key' in whole ? whole : undefined },
    ];
  }
  return readNames(words);
}
