import type { PropertyKind } from '../../schemas/enums.ts';
import type { ListingFilters } from '../../schemas/search-query.ts';
import { hasTrait } from '../property-types.ts';
import { FILTER_NAMES, FILTERS, type Condition, type Filter, type FilterName } from './filters.ts';

/** The filters that narrow a search: `false`, an empty list and blank text do not. */
export function activeFilterNames(filters: ListingFilters): FilterName[] {
  return FILTER_NAMES.filter((name) => {
    const value = filters[name];
    return value !== undefined && FILTERS[name].spelling.write(value).trim() !== '';
  });
}

export function conditionsOf(filters: ListingFilters, now: number): Condition[] {
  return activeFilterNames(filters).map((name) =>
    (FILTERS[name] as Filter<unknown>).condition(filters[name], now),
  );
}

/** A filter fits when one of the types has what it asks about. No types means all of them. */
export function filterFits(name: FilterName, types: readonly PropertyKind[]): boolean {
  const { trait } = FILTERS[name];
  return !trait || types.length === 0 || types.some((type) => hasTrait(type, trait));
}

/** The active filters without those that fit none of the types. */
export function filtersThatFit(
  filters: ListingFilters,
  types: readonly PropertyKind[],
): ListingFilters {
  const names = activeFilterNames(filters).filter((name) => filterFits(name, types));
  return Object.fromEntries(names.map((name) => [name, filters[name]]));
}
