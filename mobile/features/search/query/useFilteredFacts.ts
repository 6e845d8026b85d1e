import { factsFilteredOn } from '@kvartal/shared';
import { useMemo } from 'react';
import { useSentQuery } from './useSentQuery';

/** The facts that the search on screen asks for, which its cards then show. */
export function useFilteredFacts() {
  const { filters } = useSentQuery();
  return useMemo(() => factsFilteredOn(filters), [filters]);
}
