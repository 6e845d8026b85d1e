import { foldText } from '../text.ts';
import type { SearchableListing } from './attributes.ts';

/** Words that people add or drop freely: «Тверская» is the station and «ул. Тверская» alike. */
const OPTIONAL_WORDS = new Set(
  'ул улица м метро ст станция рн район г город пос поселок п пгт д дер деревня с село'.split(' '),
);

const FULL_WORDS = new Map(
  Object.entries({
    прт: 'проспект',
    пркт: 'проспект',
    просп: 'проспект',
    ш: 'шоссе',
    пер: 'переулок',
    бр: 'бульвар',
    бул: 'бульвар',
    наб: 'набережная',
    пл: 'площадь',
    прд: 'проезд',
    мкр: 'микрорайон',
    обл: 'область',
  }),
);

/** A name's words, folded and sorted, so that «пр-т Мира» and «Мира проспект» are one name. */
export function placeNameKey(name: string): string {
  const words = foldText(name)
    .replace(/(^| )(р|пр|б)-(н|к?т|д|р)(?![а-я])/g, '$1$2$3')
    .split(/[^a-zа-я\d]+/)
    .filter(Boolean)
    .map((word) => FULL_WORDS.get(word) ?? word);
  const telling = words.filter((word) => !OPTIONAL_WORDS.has(word));
  return (telling.length > 0 ? telling : words).sort().join(' ');
}

export function placeNamesOf(listing: SearchableListing): string[] {
  const { metro, district, settlement, street, region } = listing;
  return [...metro, district, settlement, street, region].filter((name) => name !== null);
}

/** The names that active listings carry, as keys. */
export interface PlaceVocabulary {
  has(key: string): boolean;
  /** At least every key that has a word starting with `prefix`. */
  candidates(prefix: string): Iterable<string>;
}

function keysForTerm(term: string, vocabulary: PlaceVocabulary): string[] {
  if (vocabulary.has(term)) return [term];
  const words = term.split(' ');
  const longest = words.reduce((one, other) => (other.length > one.length ? other : one));
  return [...vocabulary.candidates(longest)].filter((key) =>
    words.every((word) => ` ${key}`.includes(` ${word}`)),
  );
}

/**
 * The names that place text means. Each comma-separated term takes the name that it spells whole;
 * failing that, the names with words that start with its words.
 */
export function placeKeysMeant(text: string, vocabulary: PlaceVocabulary): Set<string> {
  const terms = new Set(text.split(',').map(placeNameKey).filter(Boolean));
  return new Set([...terms].flatMap((term) => keysForTerm(term, vocabulary)));
}
