import {
  filtersThatFit,
  PROPERTY_KIND_RULES,
  type CatalogueQuery,
  type DealKind,
  type FilterName,
  type ListingFilters,
  type PropertyKind,
} from '@kvartal/shared';

/** The query as it is sent. The rest of its filters wait in the store for their types to return. */
export function sentQuery(query: CatalogueQuery): CatalogueQuery {
  return { ...query, filters: filtersThatFit(query.filters, query) };
}

export function withoutFilters(query: CatalogueQuery, ...names: FilterName[]): CatalogueQuery {
  const filters = { ...query.filters };
  for (const name of names) delete filters[name];
  return { ...query, filters };
}

/** A purchase price means nothing as a rent, so a new deal clears it. */
export function withDeal(query: CatalogueQuery, dealType: DealKind): CatalogueQuery {
  if (dealType === query.dealType) return query;
  return { ...withoutFilters(query, 'priceMin', 'priceMax'), dealType };
}

export function withoutPoint(query: CatalogueQuery): CatalogueQuery {
  const sort = query.sort === 'distance' ? 'newest' : query.sort;
  return { ...withoutFilters(query, 'radiusKm'), near: null, sort };
}

export function toggled<Item>(list: readonly Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

export function placesOf({ place = '' }: ListingFilters): string[] {
  return [...new Set(place.split(',').map((name) => name.trim()))].filter(Boolean);
}

export function withPlaces(filters: ListingFilters, places: string[]): ListingFilters {
  return { ...filters, place: placesOf({ place: places.join(',') }).join(',') };
}

export function areaUnitOf(types: readonly PropertyKind[]): 'm2' | 'sotka' {
  const inSotki = (type: PropertyKind) => PROPERTY_KIND_RULES[type].areaUnit === 'sotka';
  return types.length > 0 && types.every(inSotki) ? 'sotka' : 'm2';
}

/** Type chips are literal, yet most people who buy a flat would look at a new-build too. */
export function missesNewbuilds({ dealType, types }: CatalogueQuery): boolean {
  return dealType === 'sale' && types.length === 1 && types[0] === 'flat';
}

/** The usual choices, with the present one, which a link or a saved search may have set. */
export function including(usual: readonly number[], present: number | undefined): number[] {
  return [...new Set([...usual, ...(present === undefined ? [] : [present])])].sort(
    (a, b) => a - b,
  );
}
