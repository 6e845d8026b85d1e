import { sql, type Kysely } from 'kysely';
import { insertRows } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { Tables } from '../db/tables/index.ts';

type TableName = keyof Tables;
type OnRows = (count: number) => void;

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
    const { rows } = await sql<{
      count: number;
    }>`select count(*) as count from ${sql.table(table)}`.execute(db);
    total += rows[0]?.count ?? 0;
  }
  return total;
}

/** One consistent copy, much quicker than row by row, and with no trace of deleted rows. */
export async function copySqliteFile(sqlite: Db, path: string): Promise<void> {
  await sql`vacuum into ${path}`.execute(sqlite);
}

export async function copyTables(
  from: Db,
  to: Db,
  tables: TableName[],
  onRows: OnRows,
): Promise<void> {
  for (const table of tables) {
    const batch: Tables[TableName][] = [];
    const flush = async () => {
      onRows(batch.length);
      await insertRows(to, table, batch.splice(0));
    };
    for await (const row of from.selectFrom(table).selectAll().stream(ROWS_PER_BATCH)) {
      if (batch.push(row) >= ROWS_PER_BATCH) await flush();
    }
    await flush();
  }
}

/**
 * Puts `from`'s rows in place of all that `to` holds. Counters move past both sides' values, so no
 * id is used twice, and running servers see a gap in the change log and reload.
 */
export async function replaceTables(
  from: Db,
  to: Db,
  tables: TableName[],
  onRows: OnRows,
): Promise<void> {
  const readCounters = () => to.selectFrom('counters').selectAll().execute();
  const before = await readCounters();
  for (const table of [...tables, 'changes' as const].reverse())
    await to.deleteFrom(table).execute();
  await copyTables(from, to, tables, onRows);
  const restored = new Map((await readCounters()).map(({ name, value }) => [name, value]));
  const counters = before.map(({ name, value }) => ({
    name,
    value: Math.max(value, restored.get(name) ?? 0) + 1,
  }));
  await insertRows(to, 'counters', counters, 'name');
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
    add: (photo: BackupPhoto) => db.insertInto('backupPhotos').values(photo).execute(),
    all: () => db.selectFrom('backupPhotos').selectAll().stream(),
    count: () => countRows(backup, ['backupPhotos' as TableName]),
  };
}

/** Users' listings are the only ones with photo files. */
export function usersListingPhotos(db: Db) {
  return db.selectFrom('listings').select(['id', 'photos']).where('origin', '=', 'user').execute();
}
