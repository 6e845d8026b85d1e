import {
  filterNamesOf,
  filtersThatFit,
  type CatalogueQuery,
  type DealKind,
  type FilteredFact,
  type FilterName,
  type PropertyKind,
} from '@kvartal/shared';
import { withSortThatFits } from '@/stores/query';
import { areaUnitOf, rateOf } from './ranges';

const UNIT_PRICE = ['unitPriceMin', 'unitPriceMax'] as const;

/** "New-build only" among flats alone could never find anything, so it brings its own type. */
function typesSent({ dealType, types, filters }: CatalogueQuery): PropertyKind[] {
  const missing = dealType === 'sale' && types.includes('flat') && !types.includes('newbuild');
  return filters.newbuildOnly && missing ? [...types, 'newbuild'] : types;
}

/** The query as it is sent. The rest of its filters wait in the store for their types to return. */
export function sentQuery(query: CatalogueQuery): CatalogueQuery {
  const types = typesSent(query);
  const filters = filtersThatFit(query.filters, { ...query, types });
  return withSortThatFits({ ...query, types, filters });
}

export function withoutFilters(query: CatalogueQuery, ...names: FilterName[]): CatalogueQuery {
  const filters = { ...query.filters };
  for (const name of names) delete filters[name];
  return { ...query, filters };
}

/** A purchase price means nothing as a rent, so a new deal clears it. */
export function withDeal(query: CatalogueQuery, dealType: DealKind): CatalogueQuery {
  if (dealType === query.dealType) return query;
  return { ...withoutFilters(query, 'priceMin', 'priceMax', ...UNIT_PRICE), dealType };
}

/** A flat's 40 m² means nothing as a plot's sotki, so a limit is cleared when its unit changes. */
export function withTypeToggled(query: CatalogueQuery, type: PropertyKind): CatalogueQuery {
  if (type === 'newbuild' && typesSent(query) !== query.types)
    return withoutFilters(query, 'newbuildOnly');
  const next = { ...query, types: toggled(query.types, type) };
  const stale: FilterName[] = [];
  if (areaUnitOf(next.types) !== areaUnitOf(query.types)) stale.push('areaMin', 'areaMax');
  if (rateOf(next) !== rateOf(query)) stale.push(...UNIT_PRICE);
  if (type === 'newbuild' && query.types.includes(type)) stale.push('newbuildOnly');
  return withoutFilters(next, ...stale);
}

export function withoutFact(query: CatalogueQuery, fact: FilteredFact): CatalogueQuery {
  const { orUnknown = [], ...filters } = withoutFilters(query, ...filterNamesOf(fact)).filters;
  const others = orUnknown.filter((other) => other !== fact);
  return { ...query, filters: others.length > 0 ? { ...filters, orUnknown: others } : filters };
}

export function withoutPoint(query: CatalogueQuery): CatalogueQuery {
  const sort = query.sort === 'distance' ? 'newest' : query.sort;
  return { ...withoutFilters(query, 'radiusKm'), near: null, sort };
}

export function toggled<Item>(list: readonly Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

/** Type chips are literal, yet most people who buy a flat would look at a new-build too. */
export function missesNewbuilds(query: CatalogueQuery): boolean {
  const types = typesSent(query);
  return query.dealType === 'sale' && types.length === 1 && types[0] === 'flat';
}

/** The usual choices, with the present one, which a link or a saved search may have set. */
export function including(usual: readonly number[], present: number | undefined): number[] {
  return [...new Set([...usual, ...(present === undefined ? [] : [present])])].sort(
    (a, b) => a - b,
  );
}
