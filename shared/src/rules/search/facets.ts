import { factNameKey } from '../../domain/facts/names.ts';
import { FACTS } from '../../domain/facts/table.ts';
import type { FactValue } from '../../schemas/facts.ts';
import type { FilterFacets, ResultCounts, SearchCounts } from '../../schemas/search-results.ts';
import { conditionsOf, factsFilteredOn, type SearchScope } from './conditions.ts';
import { FILTERED_FACTS, type FilteredFact } from './fact-filters.ts';
import { FILTER_NAMES, FILTERS, type FilterName } from './filters.ts';
import { AS_FLAG } from './parameters.ts';
import { matchPlainly, type PlainListing } from './plain-search.ts';
import { DEFAULT_QUERY, type CatalogueQuery } from './query.ts';

const MAX_NAMES_OFFERED = 3000;

const SWITCHES = FILTER_NAMES.filter((name) => FILTERS[name].codec === AS_FLAG);

/**
 * A search's totals, and for each fact that it filters on, how many listings it hides only because
 * they do not state that fact.
 */
export function countWithUnstated(
  query: CatalogueQuery,
  count: (query: CatalogueQuery) => ResultCounts,
): SearchCounts {
  const counts = count(query);
  const { filters } = query;
  const strict = new Set<string>(
    conditionsOf(filters, 0).flatMap((asked) =>
      'fact' in asked && !asked.orUnknown ? asked.fact : [],
    ),
  );
  const unstated = factsFilteredOn(filters)
    .filter((fact) => strict.has(fact))
    .map((fact) => {
      const orUnknown = [...(filters.orUnknown ?? []), fact];
      const { total } = count({ ...query, filters: { ...filters, orUnknown } });
      return [fact, total - counts.total] as const;
    });
  return unstated.length > 0 ? { ...counts, unstated: Object.fromEntries(unstated) } : counts;
}

/** What the facets are made from: the active listings of one deal and some types. */
export interface FacetSource {
  count(query: CatalogueQuery): number;
  /** Each value of a fact with its number of listings. Only a name's count has to be exact. */
  tally(fact: FilteredFact): Map<FactValue, number>;
}

/** The commonest first, each in its commonest spelling. */
function rankNames(fact: FilteredFact, tally: Map<FactValue, number>): string[] {
  const byCount = ([one, ones]: [string, number], [other, others]: [string, number]) =>
    others - ones || (one < other ? -1 : 1);
  const names = new Map<string, [spelling: string, count: number]>();
  for (const [spelling, count] of ([...tally] as [string, number][]).sort(byCount)) {
    const key = factNameKey(fact, spelling);
    const [commonest, before] = names.get(key) ?? [spelling, 0];
    names.set(key, [commonest, before + count]);
  }
  names.delete('');
  // A comma would split the name in a query string, and comparing ignores it.
  return [...names.values()]
    .sort(byCount)
    .slice(0, MAX_NAMES_OFFERED)
    .map(([spelling]) => spelling.replace(/\s*,\s*/g, ' ').trim());
}

function valuesOffered(fact: FilteredFact, tally: Map<FactValue, number>): FactValue[] {
  const row = FACTS[fact];
  if (row.kind === 'name') return rankNames(fact, tally);
  if (row.kind !== 'number')
    return (row.kind === 'flag' ? [true, false] : row.options).filter((value) => tally.has(value));
  const numbers = [...(tally.keys() as Iterable<number>)].sort((a, b) => a - b);
  return numbers.length > 0 ? [numbers[0]!, numbers.at(-1)!] : [];
}

/** The filters that some listing of a deal and types can meet, whatever the other filters are. */
export function facetsOf({ dealType, types }: SearchScope, source: FacetSource): FilterFacets {
  const facts = FILTERED_FACTS.map(
    (fact) => [fact, valuesOffered(fact, source.tally(fact))] as const,
  );
  const isMet = (name: FilterName) => {
    // "New-build only" is a choice of type, so the other types have no say in it.
    const among = name === 'newbuildOnly' ? [] : types;
    return (
      source.count({ ...DEFAULT_QUERY, dealType, types: among, filters: { [name]: true } }) > 0
    );
  };
  return {
    switches: SWITCHES.filter(isMet),
    facts: Object.fromEntries(facts.filter(([, values]) => values.length > 0)),
  };
}

export function facetsPlainly(
  listings: readonly PlainListing[],
  { dealType, types }: SearchScope,
  now: number,
): FilterFacets {
  const { matches } = matchPlainly(listings, { ...DEFAULT_QUERY, dealType, types }, now);
  return facetsOf(
    { dealType, types },
    {
      count: (query) => matchPlainly(listings, query, now).matches.length,
      tally(fact) {
        const tally = new Map<FactValue, number>();
        for (const value of matches.map(({ facts }) => facts[fact]))
          if (value !== undefined) tally.set(value, (tally.get(value) ?? 0) + 1);
        return tally;
      },
    },
  );
}
