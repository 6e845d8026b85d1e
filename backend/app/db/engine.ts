import type { Kysely } from 'kysely';
import type { Tables } from './tables/index.ts';

export type Db = Kysely<Tables>;

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  kind: 'sqlite' | 'postgres';
  reader: Db;
  /** Runs `work` as the only writer, across processes, so what it read still holds at commit. */
  transact<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** While it is on, commits return before they are on disk, and the log is moved only by `checkpoint`. */
  deferSyncing(on: boolean): Promise<void>;
  /** How many pages the log holds, and how many of them are not yet in the database. */
  logSize(): Promise<{ pages: number; unmoved: number }>;
  /** Moves the log into the database. For the `whole` of it, it waits briefly for readers and starts it afresh. */
  checkpoint(options: { whole: boolean }): Promise<void>;
  /** Leaves no copy of deleted rows in an embedded database's files, at once or when its readers allow. */
  purgeDeleted(): Promise<void>;
  /** Runs `work` on one unchanging view of the data, without holding up writers. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /**
   * Takes a lock that dies with its holder. Gives its release, or null if someone has it.
   * If it is lost meanwhile, every write fails until it is released.
   */
  tryLock(name: string): Promise<(() => Promise<void>) | null>;
  close(): Promise<void>;
}
