import { chmodSync, mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import pLimit from 'p-limit';
import type { Db, Engine } from './engine.ts';
import { rowMaker } from './row-maker.ts';

export const SQLITE_FILE = 'kvartal.sqlite';

const WRITE_WAIT_MS = 60_000;
const RETRY_MS = 2;
const READERS_WAIT_MS = 200;
const PURGE_RETRY_MS = 1000;
const CACHED_STATEMENTS = 300;

const SYNCING = `
  pragma synchronous = full;
  pragma wal_autocheckpoint = 16000;
  pragma journal_size_limit = 134217728;
`;

const WRITER_SETTINGS = `
  -- Halves the system calls of an import. Larger pages make a daily run's scattered writes dear.
  pragma page_size = 8192;
  pragma journal_mode = wal;
  pragma foreign_keys = on;
  -- A deleted account must not stay in free pages.
  pragma secure_delete = on;
  -- For runs: a many-row insert keeps a journal of its own, and batches rewrite the same pages.
  pragma temp_store = memory;
  pragma cache_size = -64000;
  ${SYNCING}
`;

const DEFERRED_SYNCING = `
  pragma synchronous = normal;
  pragma wal_autocheckpoint = 0;
  -- Writing over the old log is twice as quick as growing a new one.
  pragma journal_size_limit = -1;
`;

function isBusy(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
}

/** The driver's own waiting blocks the event loop, so waiting is done here. */
async function whenFree(attempt: () => unknown): Promise<void> {
  const deadline = Date.now() + WRITE_WAIT_MS;
  for (;;) {
    try {
      attempt();
      return;
    } catch (error) {
      if (!isBusy(error) || Date.now() > deadline) throw error;
    }
    await sleep(RETRY_MS);
  }
}

/**
 * The driver takes three times as long to make a row's object as to give its values, and binds
 * arguments more quickly than a list of them.
 */
function tuned(statement: Sqlite.Statement<unknown[]>): SqliteStatement {
  const plain = {
    reader: statement.reader,
    all: (parameters: readonly unknown[]) => statement.all(parameters),
    run: (parameters: readonly unknown[]) => statement.run(...parameters),
    // A statement that is being streamed cannot be run again meanwhile, so this one is not shared.
    iterate: (parameters: readonly unknown[]) =>
      statement.database.prepare(statement.source).iterate(parameters),
  };
  if (!statement.reader) return plain;
  const toRow = rowMaker(statement.columns().map(({ name }) => name));
  statement.raw();
  return { ...plain, all: (parameters) => plain.all(parameters).map(toRow) };
}

function withKysely(connection: Sqlite.Database): Db {
  const statements = new Map<string, SqliteStatement>();
  const prepare = (sql: string) => {
    // A migration may change what the columns of a kept statement are.
    if (/^(?:alter|drop) /.test(sql)) statements.clear();
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      statement = tuned(connection.prepare(sql));
      statements.set(sql, statement);
    }
    return statement;
  };
  return new Kysely({
    dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }),
  });
}

/** The operating system frees a database file's lock when its process ends. */
export function tryFileLock(path: string): (() => void) | null {
  const lock = new Sqlite(path, { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => void lock.close();
  } catch (error) {
    lock.close();
    if (isBusy(error)) return null;
    throw error;
  }
}

/** The files hold password hashes and phones. SQLite gives a new log the database's mode. */
function keepPrivate(file: string): void {
  for (const path of [file, `${file}-wal`, `${file}-shm`]) {
    const found = statSync(path, { throwIfNoEntry: false });
    if (found && found.uid === process.getuid?.() && found.mode & 0o077) chmodSync(path, 0o600);
  }
}

export async function openSqlite(dataDir: string): Promise<Engine> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, SQLITE_FILE);
  const writing = new Sqlite(file, { timeout: 0 });
  keepPrivate(file);
  await whenFree(() => writing.exec(WRITER_SETTINGS));
  const writer = withKysely(writing);
  const reading = new Sqlite(file, { readonly: true });
  // Cards are scattered, so a larger cache would spare few reads.
  reading.pragma('cache_size = -4000');
  const inTurn = pLimit(1);

  async function transactNow<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    await whenFree(() => writing.exec('begin immediate'));
    try {
      const result = await work(writer);
      writing.exec('commit');
      return result;
    } finally {
      if (writing.inTransaction) writing.exec('rollback');
    }
  }

  /** The log keeps earlier versions of each page, and cannot be emptied while it is in use. */
  let nextPurge: NodeJS.Timeout | undefined;
  const purgeDeleted = (): Promise<void> =>
    inTurn(() => {
      clearTimeout(nextPurge);
      if (!writing.open) return;
      writing.pragma('busy_timeout = 0');
      if (writing.pragma('wal_checkpoint(truncate)', { simple: true }) === 0) return;
      nextPurge = setTimeout(() => void purgeDeleted().catch(() => undefined), PURGE_RETRY_MS);
      nextPurge.unref();
    });

  return {
    kind: 'sqlite',
    reader: withKysely(reading),
    transact: (work) => inTurn(() => transactNow(work)),
    async deferSyncing(on) {
      await inTurn(() => writing.exec(on ? DEFERRED_SYNCING : SYNCING));
      // A commit that changes nothing puts all the earlier ones on disk.
      if (!on) await inTurn(() => whenFree(() => writing.pragma('user_version = 0')));
    },
    logSize: () =>
      inTurn(() => {
        const [size] = writing.pragma('wal_checkpoint(noop)') as [
          { log: number; checkpointed: number },
        ];
        return { pages: size.log, unmoved: size.log - size.checkpointed };
      }),
    async checkpoint({ whole }) {
      const [waitMs, mode] = whole ? [READERS_WAIT_MS, 'restart'] : [0, 'passive'];
      await inTurn(() =>
        writing.exec(
          `pragma busy_timeout = ${waitMs}; pragma wal_checkpoint(${mode}); pragma busy_timeout = 0`,
        ),
      );
    },
    async snapshot(work) {
      const connection = new Sqlite(file, { readonly: true });
      try {
        return await work(withKysely(connection.exec('begin')));
      } finally {
        connection.close();
      }
    },
    purgeDeleted,
    async tryLock(name) {
      const release = tryFileLock(join(dataDir, `${name}.lock`));
      return release && (async () => release());
    },
    async close() {
      clearTimeout(nextPurge);
      reading.close();
      await inTurn(() => writing.close());
    },
  };
}
