import { foldText } from '@kvartal/shared';
import { memoize } from '../../core/memo.ts';

export type NameKind =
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
  | 'street';

/** What each type word names, its full form, and its other spellings. «Пр.» is проезд, as on Avito. */
const TYPE_WORDS: [NameKind, type: string, spellings?: string][] = [
  ['town', 'город', 'г гор'],
  ['settlement', 'посёлок', 'п пос пгт рп дп д дер деревня с село х хутор нп местечко ст-ца'],
  ['municipality', 'поселение', 'го г/о с/п г/п'],
  ['district', 'район', 'р-н р-он'],
  ['okrug', 'АО'],
  ['quarter', 'микрорайон', 'мкр мкрн мкр-н м-н'],
  ['quarter', 'квартал', 'кв-л'],
  ['complex', 'ЖК', 'мфк'],
  ['estate', 'СНТ', 'ст днт днп дск дпк спк снп тсн онт киз тиз'],
  ['estate', 'КП'],
  ['station', 'метро', 'м мцд мцк станция'],
  ['kilometre', 'км', 'километр'],
  ['phase', 'этап', 'очередь оч'],
  ['street', 'улица', 'ул'],
  ['street', 'переулок', 'пер'],
  ['street', 'проспект', 'просп пр-т пр-кт пркт'],
  ['street', 'проезд', 'пр пр-д пр-зд'],
  ['street', 'бульвар', 'б-р бул бульв'],
  ['street', 'шоссе', 'ш'],
  ['street', 'набережная', 'наб'],
  ['street', 'площадь', 'пл'],
  ['street', 'аллея', 'ал'],
  ['street', 'тупик', 'туп'],
  ['street', 'линия', 'лн'],
  ['street', 'просек'],
  ['street', 'просека'],
  ['street', 'магистраль'],
  ['street', 'тракт'],
];
const TYPES = new Map(
  TYPE_WORDS.flatMap(([kind, type, spellings = type]) =>
    foldText(`${type} ${spellings}`)
      .split(' ')
      .map((spelling) => [spelling, { kind, type }] as const),
  ),
);

export const STREET_TYPES = TYPE_WORDS.flatMap(([kind, type]) => (kind === 'street' ? type : []));

/** Types of several words, rewritten as one, and words that say nothing. */
const PHRASES = Object.entries({
  '': String.raw`российская федерация|россия|рф|внутригородская территория|вн\.? ?тер\.? ?г|тер|территория|в?близи?[: ].*`,
  'р-н': 'муниципальный (?:округ|район)',
  го: String.raw`городской округ|г\. ?о|гор\. округ|(?:сельское|городское) поселение`,
  ао: String.raw`административный округ|адм\. округ`,
  жк: '(?:жилой|многофункциональный) комплекс|жилой квартал',
  кп: 'коттеджный пос(?:[её]лок)?',
  снт: '(?:садовое|садоводческое|дачное)(?: некоммерческое)? (?:товарищество|партн[её]рство)',
  пгт: String.raw`пос[её]лок городского типа|(?:рабочий|дачный) пос[её]лок(?= .)|[рд]\. ?п`,
  метро: String.raw`ст\.? ?(?:м|метро)|станция метро`,
}).map(
  ([word, phrase]) => [new RegExp(`(?<![а-яё-])(?:${phrase})(?![а-яё-])`, 'gi'), word] as const,
);

/** Hyphens, slashes and a dot between digits stay inside a word: «пр-т», «37/3», «2.1». */
const WORD = /[\p{L}\d²]+(?:(?:[/-]|(?<=\d)\.(?=\d))[\p{L}\d]+)*|№/gu;

const LATIN = 'acekopxyABCEHKMOPTX';
const CYRILLIC = 'асекорхуАВСЕНКМОРТХ';

function repairLatin(word: string): string {
  if (!/[а-яё]/i.test(word)) return word;
  return word.replace(/[a-z]/gi, (letter) => CYRILLIC[LATIN.indexOf(letter)] ?? letter);
}

export function splitWords(text: string): string[] {
  const tidy = text
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/[‐-―]/g, '-')
    .replace(/(?<=\d) ?\/ ?(?=\d)/g, '/')
    .replace(/(?<=\d)(?=км)/, ' ')
    .replace(/[\p{L}\d]+/gu, repairLatin)
    .trim();
  return (
    PHRASES.reduce((rest, [phrase, word]) => rest.replace(phrase, ` ${word} `), tidy).match(WORD) ??
    []
  );
}

export const typeOf = (word = '') => TYPES.get(foldText(word));

export const capitalise = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

/** The form in which the names of towns, districts and stations are compared. */
export const nameKey = memoize((name) => foldText(name.replace(/[^\p{L}\d]+/gu, ' ')));
