import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { createJSONStorage, type StateStorage } from 'zustand/middleware';

interface Stored<Schema> {
  name: string;
  /** Release 1.0.0 stored everything as version 0. */
  version: number;
  /** Give a new field a default, so that what earlier releases stored still passes. */
  schema: Schema;
  /** Rewrites what an earlier version stored, where a default will not do. */
  upgrade?: (stored: unknown, version: number) => unknown;
  storage?: StateStorage;
}

/** Options for zustand's `persist`. Only what passes the schema is read back into the store. */
export function storedAs<Schema extends z.ZodObject>(stored: Stored<Schema>) {
  const { name, version, schema, upgrade = (state) => state, storage = AsyncStorage } = stored;
  const keys = Object.keys(schema.shape);
  return {
    name,
    version,
    storage: createJSONStorage<object>(() => storage),
    migrate: (state: unknown, from: number) => upgrade(state, from) as object,
    partialize: (state: object) =>
      Object.fromEntries(Object.entries(state).filter(([key]) => keys.includes(key))),
    merge: <State>(state: unknown, current: State): State => ({
      ...current,
      ...schema.safeParse(state).data,
    }),
  };
}
