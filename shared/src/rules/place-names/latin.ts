import { foldText } from '../../domain/text.ts';

/** Longer spellings come first. The usual systems and people's own habits are mixed freely. */
const SPELLINGS = Object.entries({
  '\\bmoscow\\b': 'москва',
  '\\bstreet\\b|\\bst\\b': 'улица',
  '\\bavenue\\b|\\bprospect\\b': 'проспект',
  '\\bsquare\\b': 'площадь',
  'shch|sch': 'щ',
  'ts(?=k(?:aya|aia|oye|oe|iy|ii|y|oy)\\b)': 'тс',
  '(?<=[kgh])(?:y|iy|ij|ii)\\b': 'ий',
  '(?:yy|yj|iy)\\b': 'ый',
  '(?<=[^aeiou])y(?=e)': 'ь',
  'y[eo]': 'е',
  '[yj]u': 'ю',
  '[yj]a|(?<=a)ia\\b': 'я',
  '(?<=[aeiou])y|j': 'й',
  zh: 'ж',
  kh: 'х',
  ch: 'ч',
  sh: 'ш',
  'ts|tz': 'ц',
  x: 'кс',
  "'": 'ь',
}).map(([pattern, cyrillic]) => ({ pattern, cyrillic }));
const SPELLING = new RegExp(
  [...SPELLINGS.map(({ pattern }) => `(${pattern})`), '[a-z]'].join('|'),
  'g',
);
const LETTERS = 'абцдефгхийклмнопкрстуввхыз';

/** A likely Cyrillic spelling of a name typed in Latin letters. Null for any other text. */
export function fromLatin(text: string): string | null {
  if (/[а-яё]/i.test(text) || !/[a-z]/i.test(text)) return null;
  return foldText(text).replace(
    SPELLING,
    (letter, ...groups: unknown[]) =>
      SPELLINGS.find((_, at) => groups[at] !== undefined)?.cyrillic ??
      LETTERS.charAt(letter.charCodeAt(0) - 'a'.charCodeAt(0)),
  );
}

/** Folded text less the differences that Latin letters lose: «Sokolniki» has no soft sign. */
export function soundOf(folded: string): string {
  return folded
    .replace(/[ьъ]/g, '')
    .replace(/тс/g, 'ц')
    .replace(/сч|шч/g, 'щ')
    .replace(/[иый]+/g, 'и')
    .replace(/э|(?<=[жчшщ])о/g, 'е');
}
