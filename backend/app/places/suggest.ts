import { greatCircleKm, MOSCOW_CENTRE } from '@kvartal/shared';
import type { PlaceKind } from '../db/tables/places.ts';
import { isQualifier } from './address/street.ts';
import { nameKey, splitWords, typeOf } from './address/words.ts';
import type { Atlas } from './atlas.ts';
import type { NameSearch, Tolerance, WordMatches } from './name-search.ts';
import { searchWords, type Place } from './place.ts';

export interface Suggestion {
  place: Place;
  /** Lower is better. */
  cost: number;
  /** The text leaves out an ordinal or the like, or gives another type: it may mean another street. */
  doubtful: boolean;
}

/** What is being looked for. */
export interface Wanted {
  name: string;
  /** The type word that was typed, in full. */
  type: string | undefined;
  kinds: readonly PlaceKind[];
}

const COST = {
  prefix: 1,
  typo: 2,
  contextWord: 0.5,
  untypedWord: 1.5,
  untypedQualifier: 2,
  otherType: 3,
  otherKind: 1.6,
};
const KIND_COST: Record<PlaceKind, number> = {
  station: 0,
  district: 0.05,
  settlement: 0.4,
  street: 0.3,
  complex: 0.6,
};

/** Settles ties, and lets a city beat a hamlet whose name fits a little better. */
function obscurity(place: Place): number {
  const distance = greatCircleKm(place, MOSCOW_CENTRE);
  return (
    KIND_COST[place.kind] +
    Math.min(distance, 100) / 250 -
    Math.log10(place.weight) / 8 +
    (place.imported ? 0 : 0.1)
  );
}

function wordCost({ word, terms }: WordMatches, candidate: string): number | undefined {
  if (candidate === word) return 0;
  if (candidate.startsWith(word) && !/\d/.test(word)) return COST.prefix;
  return terms.has(candidate) ? COST.typo : undefined;
}

/** Pairs the typed words with a name's, and gives back those of each side that are left over. */
function fitName(name: string, matches: WordMatches[]) {
  const untyped = name.split(' ');
  let cost = 0;
  const unmatched = matches.filter((match) => {
    const exact = untyped.indexOf(match.word);
    const index =
      exact >= 0 ? exact : untyped.findIndex((word) => wordCost(match, word) !== undefined);
    if (index >= 0) cost += wordCost(match, untyped.splice(index, 1)[0] ?? '') ?? 0;
    return index < 0;
  });
  for (const word of untyped)
    cost += isQualifier(word) || /\d/.test(word) ? COST.untypedQualifier : COST.untypedWord;
  return {
    cost,
    unmatched,
    lacksQualifier: untyped.some((word) => isQualifier(word) || /\d/.test(word)),
  };
}

const typesIn = (name: string) => splitWords(name).flatMap((word) => typeOf(word)?.type ?? []);

/** «жуковка лесная» and «тверская ули»: the other words must be of the place's locality or type. */
function isContext(place: Place, matches: WordMatches[]): boolean {
  const { municipality, settlement, quarter, estate, name } = place;
  const words = nameKey([municipality, settlement, quarter, estate, name].join(' ')).split(' ');
  return matches.every((match) => words.some((word) => wordCost(match, word) !== undefined));
}

/** The places whose names fit, the best first. */
export function suggestPlaces(
  atlas: Atlas,
  search: NameSearch,
  { name, type, kinds }: Wanted,
  tolerance: Tolerance,
): Suggestion[] {
  const { names, matches } = search.find(searchWords(name), tolerance);
  const suggestions: Suggestion[] = [];
  for (const known of names) {
    const { cost, unmatched, lacksQualifier } = fitName(known, matches);
    for (const place of atlas.byName.get(known) ?? []) {
      if (unmatched.length > 0 && !isContext(place, unmatched)) continue;
      const isWanted = kinds.includes(place.kind);
      const types = type && place.kind !== 'settlement' ? typesIn(place.name) : [];
      // A person's «пр.» may be a проспект.
      const hasType =
        type === undefined ||
        types.includes(type) ||
        (type === 'проезд' && types.includes('проспект'));
      const otherType = !hasType && (kinds.includes('street') || !isWanted);
      const penalties =
        unmatched.length * COST.contextWord +
        (otherType ? COST.otherType : 0) +
        (isWanted ? 0 : COST.otherKind);
      suggestions.push({
        place,
        cost: cost + penalties + obscurity(place),
        doubtful: lacksQualifier || otherType,
      });
    }
  }
  return suggestions.sort((a, b) => a.cost - b.cost || (a.place.id < b.place.id ? -1 : 1));
}
