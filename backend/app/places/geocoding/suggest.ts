import { greatCircleKm, MOSCOW_CENTRE } from '@kvartal/shared';
import type { PlaceKind } from '../../db/tables/places.ts';
import { isQualifier } from '../address/street.ts';
import { nameKey, splitWords, typeOf } from '../address/words.ts';
import type { PlaceCache } from '../gazetteer/place-cache.ts';
import type { NameSearch, Tolerance, WordMatches } from './name-search.ts';
import { searchWords, type Place } from '../gazetteer/place.ts';

export interface Suggestion {
  place: Place;
  /** Lower is better. */
  cost: number;
  /** The text may as well mean another place that is not known, so its house is only a guess. */
  doubtful: boolean;
}

export interface Wanted {
  name: string;
  kinds: readonly PlaceKind[];
  /** The type words, folded and in full, of which its name should have one. */
  types?: string[];
  /** The first letter of one more word. */
  initial?: string;
}

function streetTypesIn(text: string): string[] {
  return splitWords(text).flatMap((word) => {
    const type = typeOf(word);
    return type?.kind === 'street' ? type.type : [];
  });
}

/** A name that is still being typed. In «Проспект М» the letter starts a word, and is not Малый. */
export function wantedAsTyped(text: string, kinds: readonly PlaceKind[]): Wanted {
  const [, name = text, letter] = /^([^\d,]*\S) ([а-яё])$/i.exec(text.trim()) ?? [];
  const types = streetTypesIn(name);
  return {
    name,
    kinds,
    types: types.length > 0 ? types : undefined,
    initial: letter && nameKey(letter),
  };
}

const COST = {
  prefix: 1,
  typo: 2,
  contextWord: 0.5,
  omittedWord: 1.5,
  omittedQualifier: 2,
  otherType: 3,
};
const MAX_CONTEXT_WORDS = 3;
const KIND_COST: Record<PlaceKind, number> = {
  station: 0,
  district: 0.05,
  street: 0.3,
  settlement: 0.4,
  complex: 0.6,
};

/** Settles ties, and lets a city beat a hamlet whose name fits a little better. */
function obscurity(place: Place): number {
  const remoteness = Math.min(greatCircleKm(place, MOSCOW_CENTRE), 100) / 250;
  const renown = Math.log10(place.weight) / 8 + place.imported / 10;
  return KIND_COST[place.kind] + remoteness + place.name.length / 200 - renown;
}

function wordCost({ word, terms }: WordMatches, candidate: string): number | undefined {
  if (candidate === word) return 0;
  if (candidate.startsWith(word) && !/\d/.test(word)) return COST.prefix;
  return terms.has(candidate) ? COST.typo : undefined;
}

const distinguishes = (word: string) => isQualifier(word) || /\d/.test(word);

/** Pairs the typed words with a name's. `unmatched` are the typed ones that are left over. */
function fitName(name: string, matches: WordMatches[]) {
  const omitted = name.split(' ');
  const costs: number[] = [];
  const unmatched = matches.filter((match) => {
    const exact = omitted.indexOf(match.word);
    const index =
      exact >= 0 ? exact : omitted.findIndex((word) => wordCost(match, word) !== undefined);
    if (index >= 0) costs.push(wordCost(match, omitted.splice(index, 1)[0] ?? '') ?? 0);
    return index < 0;
  });
  // «Волгина» is surely «Академика Волгина», but «Красная» need not be «Красная Пресня».
  const omitsOnlyTitles =
    !omitted.some(distinguishes) &&
    !matches.some(({ word }) => /(?:[ая]я|[иы]й|[ое]е)$/.test(word));
  // One slip away from a known street, «Марьинская» from «Марфинская», may be an unknown one.
  const doubtful = costs.some((cost) => cost > 0) || (omitted.length > 0 && !omitsOnlyTitles);
  for (const word of omitted)
    costs.push(distinguishes(word) ? COST.omittedQualifier : COST.omittedWord);
  return { cost: costs.reduce((sum, cost) => sum + cost, 0), unmatched, doubtful };
}

/** «жуковка лесная» and «тверская ули»: the other words must be of the place's locality or type. */
function fitContext(place: Place, matches: WordMatches[]): 'exact' | 'guessed' | 'none' {
  if (matches.length === 0) return 'exact';
  const { municipality, settlement, quarter, estate, name } = place;
  const words = [municipality, settlement, quarter, estate, name].flatMap((each) =>
    each ? nameKey(each).split(' ') : [],
  );
  if (matches.every(({ word }) => words.includes(word))) return 'exact';
  const fits = (match: WordMatches) => words.some((word) => wordCost(match, word) !== undefined);
  return matches.every(fits) ? 'guessed' : 'none';
}

function hasType(place: Place, types: string[]): boolean {
  const words = nameKey(place.name).split(' ');
  // A person's «пр.» may be a проспект.
  return types.some(
    (type) => words.includes(type) || (type === 'проезд' && words.includes('проспект')),
  );
}

/** The places whose names fit, the best first. */
export function suggestPlaces(
  cache: PlaceCache,
  search: NameSearch,
  { name, kinds, types, initial }: Wanted,
  tolerance: Tolerance,
): Suggestion[] {
  const words = initial
    ? [...searchWords(name).filter((word) => !typeOf(word)), initial]
    : searchWords(name);
  const { names, matches } = search.find(
    words,
    tolerance,
    words.length === 1 ? initial : undefined,
  );
  const suggestions: Suggestion[] = [];
  for (const known of names) {
    const { cost, unmatched, doubtful } = fitName(known, matches);
    if (unmatched.length > MAX_CONTEXT_WORDS) continue;
    for (const place of cache.byName.get(known) ?? []) {
      const context = kinds.includes(place.kind) ? fitContext(place, unmatched) : 'none';
      if (context === 'none') continue;
      const otherType = types !== undefined && !hasType(place, types);
      if (otherType && (cost > 0 || place.kind !== 'street')) continue;
      const penalty = unmatched.length * COST.contextWord + (otherType ? COST.otherType : 0);
      suggestions.push({
        place,
        cost: cost + penalty + obscurity(place),
        doubtful: doubtful || otherType || context === 'guessed',
      });
    }
  }
  return suggestions.sort((a, b) => a.cost - b.cost || (a.place.id < b.place.id ? -1 : 1));
}
