import type { CatalogueQuery, Language } from '@kvartal/shared';
import { useQueries } from '@tanstack/react-query';
import { constraintsOf, typesLabel } from '../query/constraints';
import { totalOptions } from '../query/requests';

/** A way to loosen a search: what is dropped, in words, and the search that is left. */
interface Loosening {
  labels: string[];
  query: CatalogueQuery;
}

const MOST_ADVICE = 3;
/** Each pair costs a request, and these are all the pairs of eight filters. */
const MOST_PAIRS = 28;

function singlesOf(query: CatalogueQuery, language: Language): Loosening[] {
  return constraintsOf(query, language).map(({ label, without }) => ({
    labels: [label],
    query: without,
  }));
}

function pairsOf(query: CatalogueQuery, language: Language): Loosening[] {
  // The filters that are left keep their order, so those from `index` on came after the first.
  return singlesOf(query, language).flatMap((first, index) =>
    singlesOf(first.query, language)
      .slice(index)
      .map((second) => ({ labels: [...first.labels, ...second.labels], query: second.query })),
  );
}

/** Those that find something, the most first; null until every count is in, so no row moves later. */
function useFruitful(loosenings: Loosening[]) {
  const totals = useQueries({ queries: loosenings.map(({ query }) => totalOptions(query)) });
  if (totals.some(({ isLoading }) => isLoading)) return null;
  return loosenings
    .map((loosening, index) => ({ ...loosening, count: totals[index]?.data ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_ADVICE);
}

/** What to drop from an empty search: one filter, or failing that two, and the types last of all. */
export function useAdvice(query: CatalogueQuery, language: Language) {
  const singles = useFruitful(singlesOf(query, language));
  const pairs = useFruitful(
    singles?.length === 0 ? pairsOf(query, language).slice(0, MOST_PAIRS) : [],
  );
  const anyType = { labels: [typesLabel(query, language)], query: { ...query, types: [] } };
  const types = useFruitful(query.types.length > 0 ? [anyType] : []);
  return singles && pairs && types ? [...singles, ...pairs, ...types] : [];
}
