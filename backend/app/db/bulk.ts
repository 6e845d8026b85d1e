import { CompiledQuery, SqliteAdapter, sql, type RawBuilder } from 'kysely';
import type { Db } from './engine.ts';
import type { Tables } from './tables/index.ts';

/** Few sizes, so that SQLite's prepared statements are reused. */
const ROWS_PER_STATEMENT = [512, 64, 8, 1];

const statements = new Map<string, string>();

function isSqlite(db: Db): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

function targetText(db: Db, table: string, columns: string[], rowCount: number): string {
  const name = [isSqlite(db), table, rowCount, columns].join();
  let text = statements.get(name);
  if (!text) {
    let count = 0;
    const placeholder = isSqlite(db) ? () => '?' : () => `$${++count}`;
    const rows = Array.from({ length: rowCount }, () => `(${columns.map(placeholder).join()})`);
    text = `into "${table}" ("${columns.join('","')}") values ${rows.join()}`;
    statements.set(name, text);
  }
  return text;
}

/**
 * Inserts rows that all have the same keys. With `replaceBy`, a row that exists is overwritten.
 * The query builder takes longer over each value than the database does, so it is bypassed.
 */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Tables[Table][],
  replaceBy?: keyof Tables[Table] & string,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const updates = columns
    .filter((name) => name !== replaceBy)
    .map((name) => `"${name}" = excluded."${name}"`);
  const onConflict = replaceBy
    ? ` on conflict ("${replaceBy}") do update set ${updates.join()}`
    : '';
  // To undo one failed statement, SQLite copies each page that it touches; we undo the transaction.
  const verb = isSqlite(db) && !replaceBy ? 'insert or fail' : 'insert';
  let done = 0;
  for (const size of ROWS_PER_STATEMENT) {
    for (; rows.length - done >= size; done += size) {
      const values: unknown[] = [];
      for (const row of rows.slice(done, done + size))
        for (const name of columns) values.push(row[name]);
      await db.executeQuery(
        CompiledQuery.raw(`${verb} ${targetText(db, table, columns, size)}${onConflict}`, values),
      );
    }
  }
}

/** A subquery with one column, `value`, over any number of values sent as one parameter. */
function valueList<Value>(
  db: Db,
  values: readonly Value[],
  type: 'text' | 'bigint',
): RawBuilder<Value> {
  return isSqlite(db)
    ? sql`(select value from json_each(${JSON.stringify(values)}))`
    : sql`(select unnest(${values}::${sql.raw(type)}[]) as value)`;
}

export const numberList = (db: Db, values: readonly number[]) => valueList(db, values, 'bigint');
export const textList = (db: Db, values: readonly string[]) => valueList(db, values, 'text');
