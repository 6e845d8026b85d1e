// What a source's walks remember, in a SQLite file of its own. Each page is one transaction, so a
// walk that is killed goes on where it was, and memory does not grow with the portal.
import Sqlite from 'better-sqlite3';

const TABLES = `
  pragma journal_mode = wal;
  pragma synchronous = normal;
  pragma cache_size = -8000;

  create table if not exists notes (name text primary key, value text not null);

  create table if not exists links (
    url text not null unique,
    offerId text,
    seenIn integer not null,
    summary text,
    isListed integer not null,
    askedIn integer not null default 0,
    askedAt integer not null default 0,
    askedSummary text,
    outcome text,
    misses integer not null default 0,
    conditions text,
    readIn integer not null default 0
  );
  create index if not exists links_by_offer on links (offerId);

  -- Apart from the links, whose rows change daily and should stay small.
  create table if not exists offers (link integer primary key, listed text, page text);

  create table if not exists searches (
    id integer primary key,
    root integer not null,
    isOpen integer not null,
    progress text not null
  );
  create index if not exists open_searches on searches (id) where isOpen;
  create index if not exists searches_by_root on searches (root);
  create table if not exists mentions (
    search integer not null,
    link integer not null,
    pass integer not null,
    primary key (search, link)
  ) without rowid;

  create table if not exists sitemaps (url text not null unique, isOpen integer not null);
  create index if not exists open_sitemaps on sitemaps (isOpen);
`;

export class WalkDatabase {
  private readonly sqlite: Sqlite.Database;
  private readonly statements = new Map<string, Sqlite.Statement>();

  constructor(path: string) {
    this.sqlite = new Sqlite(path);
    this.sqlite.exec(TABLES);
  }

  private statement(sql: string): Sqlite.Statement {
    const statement = this.statements.get(sql) ?? this.sqlite.prepare(sql);
    this.statements.set(sql, statement);
    return statement;
  }

  /** Gives the number of rows that it changed. */
  run(sql: string, ...values: unknown[]): number {
    return this.statement(sql).run(...values).changes;
  }

  one<Row>(sql: string, ...values: unknown[]): Row | undefined {
    return this.statement(sql).get(...values) as Row | undefined;
  }

  all<Row>(sql: string, ...values: unknown[]): Row[] {
    return this.statement(sql).all(...values) as Row[];
  }

  /** `rows` is the query from its `from` on. */
  count(rows: string, ...values: unknown[]): number {
    return this.one<{ count: number }>(`select count(*) as count from ${rows}`, ...values)!.count;
  }

  /** For a table whose rows are only added, this is how many it has. */
  lastRow(table: string): number {
    return this.one<{ row: number | null }>(`select max(rowid) as row from ${table}`)!.row ?? 0;
  }

  atomically<Result>(work: () => Result): Result {
    return this.sqlite.transaction(work)();
  }

  note<Value>(name: string): Value | undefined {
    const row = this.one<{ value: string }>('select value from notes where name = ?', name);
    return row && (JSON.parse(row.value) as Value);
  }

  setNote(name: string, value: unknown): void {
    this.run('insert or replace into notes values (?, ?)', name, JSON.stringify(value));
  }

  close(): void {
    this.sqlite.close();
  }
}
