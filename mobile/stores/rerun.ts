import type { StoredSearch } from '@kvartal/shared';
import { create } from 'zustand';
import { changeQuery } from './query';

interface RerunState {
  /** The saved search that was last opened, as it was before opening reset its count. */
  rerun?: StoredSearch & { askedAt: number };
  /** What the server had counted as new, once it has said. */
  newIds: string[];
}

const useRerunState = create<RerunState>(() => ({ newIds: [] }));

export const useRerun = () => useRerunState((state) => state.rerun);

export const useNewIds = () => useRerunState((state) => state.newIds);

/** Has the list and the map ask for this search afresh, even if it is the one that they show. */
export function rerunSearch(search: StoredSearch): void {
  changeQuery(search.query);
  useRerunState.setState({ rerun: { ...search, askedAt: Date.now() }, newIds: [] });
}

/** Adds to them, since the second answer to a double tap names none. */
export function noteNewIds(searchId: string, ids: string[]): void {
  useRerunState.setState(({ rerun, newIds }) =>
    rerun?.id === searchId ? { newIds: [...newIds, ...ids] } : {},
  );
}
