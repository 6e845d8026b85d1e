import { FACTS } from '../../domain/facts/table.ts';
import { hasTrait } from '../../domain/property-types.ts';
import { FILTERED_FACTS, filterNamesOf, type FilteredFact } from './fact-filters.ts';
import type { Condition, Filter } from './filter-types.ts';
import { FILTER_NAMES, FILTERS, type FilterName } from './filters.ts';
import { locationConditions } from './location.ts';
import type { CatalogueQuery, ListingFilters } from './query.ts';

/** The deal and types of a search. No types means all of them. */
export type SearchScope = Pick<CatalogueQuery, 'dealType' | 'types'>;

const POSITIONS = new Map(FILTER_NAMES.map((name, at) => [name, at]));

function isActive(filters: ListingFilters, name: FilterName): boolean {
  const value = filters[name];
  return value !== undefined && FILTERS[name].codec.write(value).trim() !== '';
}

/** The filters that are set: a switch that is off, an empty list and blank text are not. */
export function activeFilterNames(filters: ListingFilters): FilterName[] {
  // A search sets a few of the many filters, so it is quicker to start from those.
  return (Object.keys(filters) as FilterName[])
    .filter((name) => POSITIONS.has(name) && isActive(filters, name))
    .sort((one, other) => POSITIONS.get(one)! - POSITIONS.get(other)!);
}

export function factsFilteredOn(filters: ListingFilters): FilteredFact[] {
  return FILTERED_FACTS.filter((fact) =>
    filterNamesOf(fact).some((name) => isActive(filters, name)),
  );
}

export function conditionsOf(filters: ListingFilters, now: number): Condition[] {
  const lenient: string[] = filters.orUnknown ?? [];
  const own = activeFilterNames(filters).flatMap((name) => {
    const condition = (FILTERS[name] as Filter<unknown>).condition(filters[name], now);
    if (!condition) return [];
    return 'fact' in condition && lenient.includes(condition.fact)
      ? { ...condition, orUnknown: true }
      : condition;
  });
  return [...own, ...locationConditions(filters)];
}

/** A filter fits when the deal and one of the types have what it asks about. */
export function filterFits(name: FilterName, { dealType, types }: SearchScope): boolean {
  const { trait, fact, deal = fact && FACTS[fact].deal } = FILTERS[name];
  if (deal && deal !== dealType) return false;
  return (
    types.length === 0 ||
    types.some(
      (type) => (!trait || hasTrait(type, trait)) && (!fact || FACTS[fact].types.includes(type)),
    )
  );
}

/** The active filters without those that do not fit, and `orUnknown` for only those that remain. */
export function filtersThatFit(filters: ListingFilters, scope: SearchScope): ListingFilters {
  const names = activeFilterNames(filters).filter((name) => filterFits(name, scope));
  const { orUnknown = [], ...fitting }: ListingFilters = Object.fromEntries(
    names.map((name) => [name, filters[name]]),
  );
  const lenient = factsFilteredOn(fitting).filter((fact) => orUnknown.includes(fact));
  return lenient.length > 0 ? { ...fitting, orUnknown: lenient } : fitting;
}
