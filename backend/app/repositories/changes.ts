import type { Db, Store } from '../db/store.ts';
import { readCounter } from './counters.ts';

/** The version of the last commit that touched listings. */
export const latestVersion = (db: Db) => readCounter(db, 'changes');

export async function changesAfter(db: Db, version: number, limit: number) {
  const rows = await db
    .selectFrom('changes')
    .select(['version', 'listingIds'])
    .where('version', '>', version)
    .orderBy('version')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, listingIds: JSON.parse(row.listingIds) as number[] }));
}

/** Drops the log's start, up to its last entry older than `time`, so the rest has no gaps. */
export async function pruneChanges(store: Store, time: number): Promise<void> {
  const { last } = await store.reader
    .selectFrom('changes')
    .select(({ fn }) => fn.max<number | null>('version').as('last'))
    .where('at', '<', time)
    .executeTakeFirstOrThrow();
  if (last === null) return;
  await store.write(({ db }) => db.deleteFrom('changes').where('version', '<=', last).execute());
}
