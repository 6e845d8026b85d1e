import { catalogueQuerySchema, DEFAULT_QUERY, type CatalogueQuery } from '@kvartal/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface QueryState {
  query: CatalogueQuery;
  /** The query of the last run has been read from the device. */
  restored: boolean;
}

const storedSchema = z.object({ query: catalogueQuerySchema });

const useQueryState = create<QueryState>()(
  persist((): QueryState => ({ query: DEFAULT_QUERY, restored: false }), {
    name: 'kvartal.query',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ query }) => ({ query }),
    // A query set while storage was being read, as by a link, wins over the stored one.
    merge: (stored, current) =>
      current.query === DEFAULT_QUERY
        ? { ...current, ...storedSchema.safeParse(stored).data }
        : current,
    onRehydrateStorage: () => () => void useQueryState.setState({ restored: true }),
  }),
);

/** The search that the list and the map both show. */
export const useCatalogueQuery = () => useQueryState((state) => state.query);

export const useQueryRestored = () => useQueryState((state) => state.restored);

/** Replaces the given parts of the query. Pass a whole query to run a saved search. */
export function changeQuery(change: Partial<CatalogueQuery>) {
  useQueryState.setState(({ query }) => ({ query: { ...query, ...change } }));
}
