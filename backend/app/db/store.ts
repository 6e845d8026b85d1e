import { sql } from 'kysely';
import type { Config } from '../core/config.ts';
import type { ProgressListener } from '../core/progress.ts';
import type { Db, Engine } from './engine.ts';
import { migrate } from './migrate.ts';
import { openSqlite } from './sqlite.ts';

export type { Db };

/** Ids start at nine digits, so they sort alike as numbers and as text. */
export const FIRST_ID = 100_000_001;

export interface Transaction {
  db: Db;
  /** Logs listings as changed, so that every process's search index reloads them. */
  touch(listingIds: Iterable<number>): void;
  /** Reserves `count` consecutive ids of one kind, never used before, and gives the first. */
  reserveIds(kind: string, count?: number): Promise<number>;
}

export type StoreLocation = Pick<Config, 'dataDir' | 'databaseUrl'>;

export interface Store extends Omit<Engine, 'transact'> {
  /** Lets another thread open the same catalogue. */
  location: StoreLocation;
  /** Runs `work` as the only writer. Keep it short, and never nest it. */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** `listener` is awaited after each of this process's own commits that touched listings. */
  onListingsChanged(listener: () => Promise<void>): void;
}

async function advanceCounter(db: Db, name: string, by: number): Promise<number> {
  const { value } = await db
    .insertInto('counters')
    .values({ name, value: by })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({ value: sql`counters.value + excluded.value` }),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

async function logChange(db: Db, listingIds: Set<number>): Promise<void> {
  const version = await advanceCounter(db, 'changes', 1);
  await db
    .insertInto('changes')
    .values({ version, at: Date.now(), listingIds: JSON.stringify([...listingIds]) })
    .execute();
}

export async function openStore(
  { dataDir, databaseUrl }: StoreLocation,
  onProgress?: ProgressListener,
): Promise<Store> {
  const engine = databaseUrl
    ? (await import('./postgres.ts')).openPostgres(databaseUrl)
    : await openSqlite(dataDir);
  try {
    await migrate(engine, onProgress);
  } catch (error) {
    await engine.close();
    throw error;
  }
  const listeners: (() => Promise<void>)[] = [];

  return {
    ...engine,
    location: { dataDir, databaseUrl },
    async write(work) {
      const touched = new Set<number>();
      const result = await engine.transact(async (db) => {
        const outcome = await work({
          db,
          touch(listingIds) {
            for (const id of listingIds) touched.add(id);
          },
          reserveIds: async (kind, count = 1) =>
            FIRST_ID + (await advanceCounter(db, kind, count)) - count,
        });
        if (touched.size > 0) await logChange(db, touched);
        return outcome;
      });
      // The write stands whatever becomes of a listener, so the caller must hear of no failure.
      if (touched.size > 0) await Promise.allSettled(listeners.map((listener) => listener()));
      return result;
    },
    onListingsChanged: (listener) => void listeners.push(listener),
  };
}

type StoreWork<Result> = (store: Store) => Promise<Result>;

export async function withStoreAt<Result>(location: StoreLocation, work: StoreWork<Result>) {
  const store = await openStore(location);
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

/** Lends the SQLite catalogue in a folder, whatever database is configured. */
export function withEmbeddedStore<Result>(dataDir: string, work: StoreWork<Result>) {
  return withStoreAt({ dataDir, databaseUrl: undefined }, work);
}
