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

  return {
    kind: 'postgres',
    reader,
    transact: (work) =>
      inTurn(() =>
        writer.transaction().execute(async (db) => {
          await sql`select pg_advisory_xact_lock(hashtext('kvartal:write'))`.execute(db);
          return work(db);
        }),
      ),
    // The server has processes of its own for writing to disk.
    deferSyncing: () => undefined,
    checkpoint: () => undefined,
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
        const { rows } = await client.query<{ taken: boolean }>(
          'select pg_try_advisory_lock(hashtext($1)) as taken',
          [`kvartal:${name}`],
        );
        taken = rows[0]?.taken ?? false;
        return taken ? () => client.end() : null;
      } finally {
        if (!taken) await client.end();
      }
    },
    async close() {
      await Promise.all([reader.destroy(), inTurn(() => writer.destroy())]);
    },
  };
}
