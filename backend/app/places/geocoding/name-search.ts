import { fromLatin } from '@kvartal/shared';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { STREET_TYPES } from '../address/words.ts';
import type { PlaceCache } from '../gazetteer/place-cache.ts';

const MAX_WORDS = 8;
const MIN_TYPO_LENGTH = 4;

const QWERTY = '`qwertyuiop[]asdfghjkl;\'zxcvbnm,.~{}:"<>/?';
const JCUKEN = 'ёйцукенгшщзхъфывапролджэячсмитьбюёхъжэбю.,';

/** What the keys would have typed with the Russian layout on. Null if it was on. */
function inRussianLayout(text: string): string | null {
  if (/[а-яё]/i.test(text) || !/[a-z]/i.test(text)) return null;
  // A comma after a word and before a number is a comma in any layout, and a slash in a number a slash.
  return text
    .toLowerCase()
    .replace(
      /, (?=\d)|\d\/\d|./gs,
      (key) => (key.length === 1 && JCUKEN[QWERTY.indexOf(key)]) || key,
    );
}

/** A text in Latin letters may be Russian typed with the wrong layout, or spelled as it sounds. */
export const readingsOf = (text: string) =>
  [text, inRussianLayout(text), fromLatin(text)].filter((reading) => reading !== null);

/** How far from the typed word a word may be: as typed or longer, or with one slip. */
export const TOLERANCES = ['prefix', 'typo'] as const;
export type Tolerance = (typeof TOLERANCES)[number];

export interface WordMatches {
  word: string;
  /** The words of known names that it may stand for. */
  terms: Set<string>;
}

function swappedPairs(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, at) => word.slice(0, at) + letter + word.charAt(at) + word.slice(at + 2),
  );
}

/** Finds the cache's names by their words. Namesakes share one entry, which keeps it small. */
export class NameSearch {
  private readonly index = new MiniSearch<{ id: string }>({
    fields: ['id'],
    tokenize: (name) => name.split(' '),
    processTerm: (word) => word,
  });

  /** Follows a cache that has not loaded anything yet. */
  constructor(cache: PlaceCache) {
    // So that a slip in a type word is forgiven too. No place has this name.
    this.index.add({ id: STREET_TYPES.join(' ') });
    cache.onNewName = (id) => this.index.add({ id });
  }

  /**
   * The names that hold any of the words, and what each word matched. Of single letters, only
   * `initial` stands for the words that start with it.
   */
  find(
    words: string[],
    tolerance: Tolerance,
    initial?: string,
  ): { names: Set<string>; matches: WordMatches[] } {
    const names = new Set<string>();
    const matches = words.slice(0, MAX_WORDS).map((word) => {
      const terms = new Set([word]);
      const search = (query: string, options?: SearchOptions) => {
        for (const result of this.index.search(query, options)) {
          names.add(result.id as string);
          for (const term of result.terms) terms.add(term);
        }
      };
      // A number is never corrected: the 3rd Parkovaya is not the 13th.
      const isText = !/\d/.test(word);
      const mayHaveSlip = isText && tolerance === 'typo' && word.length >= MIN_TYPO_LENGTH;
      search(word, {
        prefix: isText && (word.length > 1 || word === initial),
        fuzzy: mayHaveSlip && 1,
      });
      if (mayHaveSlip) search(swappedPairs(word).join(' '));
      return { word, terms };
    });
    return { names, matches };
  }
}
