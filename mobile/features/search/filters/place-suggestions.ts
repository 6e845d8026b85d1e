import {
  factNameKey,
  filterFits,
  PLACE_FILTER_OF_KIND,
  type ListingFilters,
  type PlaceName,
} from '@kvartal/shared';
import { PLACE_FACTS } from '../query/chosen-places';
import type { FilterForm } from './form';

const MOST_OF_A_FACT = 2;

export type PlaceSuggestion =
  PlaceName | { name: string; value: string; kind: (typeof PLACE_FACTS)[number] };

/** The highways and complexes, of the types being searched, whose names start with the text. */
export function factSuggestions(text: string, { offered, query }: FilterForm): PlaceSuggestion[] {
  return PLACE_FACTS.filter((fact) => filterFits(fact, query)).flatMap((kind) => {
    const start = factNameKey(kind, text);
    return (offered.valuesOf(kind) as string[])
      .filter((name) => start !== '' && ` ${factNameKey(kind, name)}`.includes(` ${start}`))
      .slice(0, MOST_OF_A_FACT)
      .map((name) => ({ name, value: name, kind }));
  });
}

export function withPicked(filters: ListingFilters, { kind, value }: PlaceSuggestion) {
  const name = kind === 'highway' || kind === 'complex' ? kind : PLACE_FILTER_OF_KIND[kind];
  return { [name]: [...new Set([...(filters[name] ?? []), value])] } as ListingFilters;
}
