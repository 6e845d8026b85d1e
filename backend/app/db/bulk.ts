import { CompiledQuery, SqliteAdapter, sql, type Expression, type RawBuilder } from 'kysely';
import { groupBy } from '../core/lists.ts';
import type { Db } from './engine.ts';
import { JSON_SQL } from './json-sql.ts';
import type { Tables } from './tables/index.ts';

/** Few sizes, so that statements are reused. SQLite is quickest with short ones, and needs no trips. */
const ROWS_PER_STATEMENT = { sqlite: [32, 1], postgres: [512, 64, 8, 1] };

const statements = new Map<string, string>();

export function isSqlite(db: Pick<Db, 'getExecutor'>): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

export const engineOf = (db: Db) => (isSqlite(db) ? 'sqlite' : 'postgres');

function targetText(db: Db, table: string, sample: object, rowCount: number): string {
  // SQLite would keep bytes as a blob, even in a column of text.
  const marks = Object.values(sample).map((value) =>
    Buffer.isBuffer(value) ? 'cast(? as text)' : '?',
  );
  const columns = Object.keys(sample);
  const name = [isSqlite(db), table, rowCount, columns, marks].join();
  let text = statements.get(name);
  if (!text) {
    let count = 0;
    const row = () => `(${(isSqlite(db) ? marks : marks.map(() => `$${++count}`)).join()})`;
    text = `into "${table}" ("${columns.join('","')}") values ${Array.from({ length: rowCount }, row).join()}`;
    statements.set(name, text);
  }
  return text;
}

/**
 * Inserts rows that all have the same keys. With `replaceBy`, a row that exists is overwritten,
 * whole or in its `replaced` columns. Bytes are stored as the UTF-8 text that they hold. The query
 * builder takes longer over each value than the database does, so it is bypassed.
 */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Tables[Table][],
  replaceBy?: keyof Tables[Table] & string,
  replaced?: string[],
): Promise<void> {
  const [sample = {}] = rows;
  const columns = Object.keys(sample) as (keyof Tables[Table] & string)[];
  const updates = (replaced ?? columns)
    .filter((name) => name !== replaceBy)
    .map((name) => `"${name}" = excluded."${name}"`);
  const onConflict = replaceBy
    ? ` on conflict ("${replaceBy}") do update set ${updates.join()}`
    : '';
  // To undo one failed statement, SQLite copies each page that it touches; we undo the transaction.
  const verb = isSqlite(db) && !replaceBy ? 'insert or fail' : 'insert';
  let done = 0;
  for (const size of ROWS_PER_STATEMENT[engineOf(db)]) {
    let text: string | undefined;
    for (; rows.length - done >= size; done += size) {
      text ??= `${verb} ${targetText(db, table, sample, size)}${onConflict}`;
      const values: unknown[] = [];
      for (const row of rows.slice(done, done + size))
        for (const name of columns) values.push(row[name]);
      await db.executeQuery(CompiledQuery.raw(text, values));
    }
  }
}

/** Sets only the columns that differ, since SQLite rewrites each index of a column that is set. */
export async function changeRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  key: keyof Tables[Table] & string,
  changes: readonly { before: Tables[Table]; row: Tables[Table] }[],
): Promise<void> {
  const alike = groupBy(changes, ({ before, row }) =>
    (Object.keys(row) as (typeof key)[]).filter((name) => row[name] !== before[name]).join(),
  );
  alike.delete('');
  for (const [names, group] of alike) {
    const rows = group.map(({ row }) => row);
    await insertRows(db, table, rows, key, names.split(','));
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

/**
 * Reads a query's columns, each as one list in JSON, which costs far less than many rows.
 * Those that are `'json'` hold JSON already.
 */
export async function readColumns<Row>(
  db: Db,
  query: Expression<{ [Name in keyof Row]: unknown }>,
  kinds: Record<keyof Row, 'value' | 'json'>,
): Promise<{ [Name in keyof Row]: Row[Name][] }> {
  const { arrayOfRows } = JSON_SQL[engineOf(db)];
  const lists = Object.entries(kinds).map(([name, kind]) => {
    const list =
      kind === 'json'
        ? `concat('[', string_agg(coalesce("${name}", 'null'), ','), ']')`
        : arrayOfRows(`"${name}"`);
    return `cast(${list} as text) as "${name}"`;
  });
  const { rows } = await sql<Record<string, string>>`
    select ${sql.raw(lists.join())} from ${query} as asked`.execute(db);
  const columns = Object.entries(rows[0]!).map(([name, list]) => [name, JSON.parse(list)] as const);
  return Object.fromEntries(columns) as { [Name in keyof Row]: Row[Name][] };
}
