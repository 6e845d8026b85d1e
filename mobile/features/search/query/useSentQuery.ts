import { useMemo } from 'react';
import { useCatalogueQuery } from '@/stores/query';
import { sentQuery } from './edits';

export function useSentQuery() {
  const query = useCatalogueQuery();
  return useMemo(() => sentQuery(query), [query]);
}
