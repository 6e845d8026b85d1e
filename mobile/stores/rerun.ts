import type { CatalogueQuery, StoredSearch } from '@kvartal/shared';
import { create } from 'zustand';
import { changeQuery } from './query';

/** The saved search that was last opened, as it was before opening reset its count. */
export interface Rerun {
  query: CatalogueQuery;
  lastRunAt: string;
  askedAt: number;
}

const useRerunState = create<{ rerun?: Rerun }>(() => ({}));

export const useRerun = () => useRerunState((state) => state.rerun);

/** Has the list and the map ask for this search afresh, even if it is the one that they show. */
export function rerunSearch({ query, lastRunAt }: StoredSearch): void {
  changeQuery(query);
  useRerunState.setState({ rerun: { query, lastRunAt, askedAt: Date.now() } });
}
