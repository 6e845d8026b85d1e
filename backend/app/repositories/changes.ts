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

/** About how many listings have been touched since a version. An id takes ten characters. */
export async function touchedSince(db: Db, version: number): Promise<number> {
  const { characters } = await db
    .selectFrom('changes')
    .select(({ fn }) => fn.sum<number | null>(fn('length', ['listingIds'])).as('characters'))
    .where('version', '>', version)
    .executeTakeFirstOrThrow();
  return Number(characters) / 10;
}

/** An entry as text, which tells this database's history from any other's. Null if it is gone. */
export async function entryAt(db: Db, version: number): Promise<string | null> {
  const row = await db
    .selectFrom('changes')
    .selectAll()
    .where('version', '=', version)
    .executeTakeFirst();
  return row ? `${row.at} ${row.listingIds}` : null;
}

/** Drops the log's start, so the rest has no gaps. The last entry older than `time` stays, for `entryAt`. */
export async function pruneChanges(store: Store, time: number): Promise<void> {
  const { last } = await store.reader
    .selectFrom('changes')
    .select(({ fn }) => fn.max<number | null>('version').as('last'))
    .where('at', '<', time)
    .executeTakeFirstOrThrow();
  if (last === null) return;
  await store.write(({ db }) => db.deleteFrom('changes').where('version', '<', last).execute());
}
