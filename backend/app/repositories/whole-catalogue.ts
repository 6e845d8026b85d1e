import { posix } from 'node:path';
import { sql, type Kysely } from 'kysely';
import type { ProgressListener } from '../core/progress.ts';
import { insertRows } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { Tables } from '../db/tables/index.ts';

export type TableName = keyof Tables;

const ROWS_PER_BATCH = 2048;
/** Each database keeps its own ledger and change log; the rest belong to the backup file. */
const NOT_DATA = ['migrations', 'changes', 'backupPhotos'];

/** The tables of a SQLite catalogue in the order of their creation, so parents come first. */
export async function dataTables(sqlite: Db): Promise<TableName[]> {
  const { rows } = await sql<{ name: TableName }>`
    select name from sqlite_schema where type = 'table' and name not like 'sqlite_%' order by rowid
  `.execute(sqlite);
  return rows.map(({ name }) => name).filter((name) => !NOT_DATA.includes(name));
}

export async function countRows(db: Db, tables: TableName[]): Promise<number> {
  let total = 0;
  for (const table of tables) {
    const { count } = await db
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    total += count;
  }
  return total;
}

/** One consistent copy, much quicker than row by row, and with no trace of deleted rows. */
export async function copySqliteFile(sqlite: Db, path: string): Promise<void> {
  await sql`vacuum into ${path}`.execute(sqlite);
}

/**
 * Between empty tables that the same migrations made, SQLite moves records and index entries
 * without decoding them. The file stays attached until the connection closes.
 */
export async function copyTablesFromSqliteFile(
  path: string,
  sqlite: Db,
  tables: TableName[],
  onProgress: ProgressListener,
): Promise<void> {
  await sql`attach ${path} as backup`.execute(sqlite);
  for (const [done, table] of tables.entries()) {
    onProgress('copying', done, tables.length);
    // A plain insert would keep a journal of its own, in memory; we undo the transaction instead.
    await sql`insert or fail into ${sql.id('main', table)} select * from ${sql.id('backup', table)}`.execute(
      sqlite,
    );
  }
}

/** Works between any two databases. */
export async function copyTablesByRow(
  from: Db,
  to: Db,
  tables: TableName[],
  onProgress: ProgressListener,
): Promise<void> {
  const total = await countRows(from, tables);
  let done = 0;
  for (const table of tables) {
    const batch: Tables[TableName][] = [];
    const flush = async () => {
      onProgress('copying', (done += batch.length), total);
      await insertRows(to, table, batch.splice(0));
    };
    for await (const row of from.selectFrom(table).selectAll().stream(ROWS_PER_BATCH)) {
      if (batch.push(row) >= ROWS_PER_BATCH) await flush();
    }
    await flush();
  }
}

/** Empties the change log too. */
export async function emptyTables(db: Db, tables: TableName[]): Promise<void> {
  for (const table of [...tables, 'changes' as const].reverse())
    await db.deleteFrom(table).execute();
}

export function listCounters(db: Db): Promise<Tables['counters'][]> {
  return db.selectFrom('counters').selectAll().execute();
}

/** Moves each of these counters past both its earlier value and its present one. */
export async function moveCountersPast(db: Db, earlier: Tables['counters'][]): Promise<void> {
  const present = new Map((await listCounters(db)).map(({ name, value }) => [name, value]));
  const counters = earlier.map(({ name, value }) => ({
    name,
    value: Math.max(value, present.get(name) ?? 0) + 1,
  }));
  await insertRows(db, 'counters', counters, 'name');
}

interface BackupPhoto {
  listingId: number;
  name: string;
  content: Buffer;
}

/** The one table that a backup has and a catalogue has not. */
export function backupPhotos(backup: Db) {
  const db = backup as unknown as Kysely<{ backupPhotos: BackupPhoto }>;
  return {
    createTable: () =>
      db.schema
        .createTable('backupPhotos')
        .addColumn('listingId', 'integer')
        .addColumn('name', 'text')
        .addColumn('content', 'blob')
        .execute(),
    hasTable: async () =>
      (await db.introspection.getTables()).some(({ name }) => name === 'backupPhotos'),
    add: (photo: BackupPhoto) => db.insertInto('backupPhotos').values(photo).execute(),
    all: () => db.selectFrom('backupPhotos').selectAll().stream(),
  };
}

/** Users' listings are the only ones with photo files. */
export async function photoNamesByListing(db: Db): Promise<Map<number, string[]>> {
  const rows = await db
    .selectFrom('listings')
    .select(['id', 'photos'])
    .where('id', 'in', db.selectFrom('ownListings').select('listingId'))
    .execute();
  const namesIn = (json: string) =>
    (JSON.parse(json) as string[]).map((url) => posix.basename(url));
  return new Map(rows.map(({ id, photos }) => [id, namesIn(photos)]));
}
