import {
  activeFilterNames,
  FACTS,
  factsFilteredOn,
  type FactValue,
  type FilteredFact,
  type FilterFacets,
  type FilterName,
  type ListingFilters,
} from '@kvartal/shared';

/** What the sheet offers: what the catalogue can meet, and whatever is set, so it can be unset. */
export interface Offered {
  hasSwitch(name: FilterName): boolean;
  hasFact(fact: FilteredFact): boolean;
  /** The values that some listing states. */
  valuesOf(fact: FilteredFact): FactValue[];
}

function everyValueOf(fact: FilteredFact): FactValue[] {
  const row = FACTS[fact];
  if (row.kind === 'number') return [row.min, row.max];
  if (row.kind === 'flag') return [true, false];
  return row.kind === 'choice' ? [...row.options] : [];
}

/** Without facets, as when offline, everything is offered but the names. */
export function offeredBy(facets: FilterFacets | undefined, set: ListingFilters[]): Offered {
  const switches = new Set<string>([
    ...(facets?.switches ?? []),
    ...set.flatMap(activeFilterNames),
  ]);
  const filtered = new Set(set.flatMap(factsFilteredOn));
  const valuesOf = (fact: FilteredFact) =>
    facets ? (facets.facts[fact] ?? []) : everyValueOf(fact);
  const canBeMet = (fact: FilteredFact) => {
    const row = FACTS[fact];
    const needsYes = row.kind === 'flag' && row.filter !== 'either';
    return needsYes ? valuesOf(fact).includes(true) : valuesOf(fact).length > 0;
  };
  return {
    hasSwitch: (name) => !facets || switches.has(name),
    hasFact: (fact) => filtered.has(fact) || canBeMet(fact),
    valuesOf,
  };
}
