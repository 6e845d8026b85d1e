import { Kysely, PostgresDialect, sql } from 'kysely';
import pLimit from 'p-limit';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Db, Engine } from './engine.ts';

const CONNECT_TIMEOUT_MS = 10_000;

// Prices and times need 64-bit columns, yet stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** A lost connection fails its next query too, which is where it is reported. */
const ignoreLostConnection = () => undefined;

/** The server ends a lock with its connection, and the holder may not have noticed. */
async function confirmLocks(db: Db, holders: number[]): Promise<void> {
  if (holders.length === 0) return;
  const { rows } = await sql`
    select from pg_locks where locktype = 'advisory' and granted and pid = any(${holders})
  `.execute(db);
  if (rows.length < holders.length)
    throw new Error('Connection terminated that held the lock, so the work stopped. Repeat it');
}

export function openPostgres(connectionString: string): Engine {
  const settings = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const connect = (max: number): Db => {
    const pool = new pg.Pool({ ...settings, max });
    pool.on('error', ignoreLostConnection);
    pool.on('connect', (client) => client.on('error', ignoreLostConnection));
    return new Kysely({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });
  };
  const reader = connect(10);
  // Writers queue here, where they neither starve readers nor meet the pool's time-out.
  const writer = connect(1);
  const inTurn = pLimit(1);
  /** The server's process for each lock that is held here. */
  const lockHolders = new Set<number>();

  return {
    kind: 'postgres',
    reader,
    transact: (work) =>
      inTurn(() =>
        writer.transaction().execute(async (db) => {
          await sql`select pg_advisory_xact_lock(hashtext('kvartal:write'))`.execute(db);
          await confirmLocks(db, [...lockHolders]);
          return work(db);
        }),
      ),
    // The server has processes of its own for writing to disk.
    deferSyncing: async () => undefined,
    logSize: async () => ({ pages: 0, unmoved: 0 }),
    checkpoint: async () => undefined,
    // Autovacuum reuses the space; the server's files are its operator's to protect.
    purgeDeleted: () => Promise.resolve(),
    snapshot: (work) =>
      reader
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(work),
    async tryLock(name) {
      const client = new pg.Client(settings).on('error', ignoreLostConnection);
      await client.connect();
      let taken = false;
      try {
        const { rows } = await client.query<{ taken: boolean; pid: number }>(
          'select pg_try_advisory_lock(hashtext($1)) as taken, pg_backend_pid() as pid',
          [`kvartal:${name}`],
        );
        const [row] = rows;
        if (!row?.taken) return null;
        taken = true;
        lockHolders.add(row.pid);
        // In turn, so that no write under way finds it gone.
        return () => inTurn(() => lockHolders.delete(row.pid)).then(() => client.end());
      } finally {
        if (!taken) await client.end();
      }
    },
    async close() {
      await Promise.all([reader.destroy(), inTurn(() => writer.destroy())]);
    },
  };
}
