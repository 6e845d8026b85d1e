import { catalogueQuerySchema, DEFAULT_QUERY, type CatalogueQuery } from '@kvartal/shared';
import { createContext, useContext } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storedAs } from '@/services/stored';

interface QueryState {
  query: CatalogueQuery;
  /** The query of the last run has been read from the device. */
  restored: boolean;
}

const stored = storedAs({
  name: 'kvartal.query',
  version: 1,
  schema: z.object({ query: catalogueQuerySchema }),
});

const useQueryState = create<QueryState>()(
  persist((): QueryState => ({ query: DEFAULT_QUERY, restored: false }), {
    ...stored,
    // A query set while storage was being read, as by a link, wins over the stored one.
    merge: (state, current) =>
      current.query === DEFAULT_QUERY ? stored.merge(state, current) : current,
    onRehydrateStorage: () => () => void useQueryState.setState({ restored: true }),
  }),
);

/** A screen that is out of sight provides the query that it last drew, and so is not redrawn. */
export const HeldQuery = createContext<CatalogueQuery | null>(null);

/** For a control that other changes of the query need not redraw. */
export function useQueryPart<Part>(pick: (query: CatalogueQuery) => Part): Part {
  const held = useContext(HeldQuery);
  return useQueryState(({ query }) => pick(held ?? query));
}

/** The search that the list and the map both show. */
export const useCatalogueQuery = () => useQueryPart((query) => query);

export const currentQuery = () => useQueryState.getState().query;

/** Tells of a new query before any screen draws it. */
export const onQueryChange = (listener: (query: CatalogueQuery) => void) =>
  useQueryState.subscribe(({ query }) => listener(query));

export const useQueryRestored = () => useQueryState((state) => state.restored);

/** With no workplace left there is no time to sort by. */
export function withSortThatFits(query: CatalogueQuery): CatalogueQuery {
  const lacksPlaces = query.sort === 'commute' && !query.filters.commute?.length;
  return lacksPlaces ? { ...query, sort: DEFAULT_QUERY.sort } : query;
}

/** Replaces the given parts of the query. Pass a whole query to run a saved search. */
export function changeQuery(change: Partial<CatalogueQuery>) {
  useQueryState.setState(({ query }) => ({ query: withSortThatFits({ ...query, ...change }) }));
}
