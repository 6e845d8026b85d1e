import type { Kysely } from 'kysely';
import { OperatorError } from '../core/operator-error.ts';
import type { ProgressListener } from '../core/progress.ts';
import type { Engine } from './engine.ts';
import * as bookkeeping from './migrations/0001-bookkeeping.ts';
import * as catalogue from './migrations/0002-catalogue.ts';
import * as places from './migrations/0003-places.ts';
import * as accounts from './migrations/0004-accounts.ts';
import * as observations from './migrations/0005-observations.ts';
import * as marketTime from './migrations/0006-market-time.ts';
import * as safeWrites from './migrations/0007-safe-writes.ts';
import * as locating from './migrations/0008-locating.ts';
import * as judging from './migrations/0009-judging.ts';
import * as probableAgencies from './migrations/0010-probable-agencies.ts';
import * as estimates from './migrations/0011-estimates.ts';
import * as photoKeys from './migrations/0012-photo-keys.ts';
import * as linkIds from './migrations/0014-link-ids.ts';
import * as cards from './migrations/0015-cards.ts';

/** In order. A released migration never changes: add a new one. */
const MIGRATIONS = {
  '0001-bookkeeping': bookkeeping,
  '0002-catalogue': catalogue,
  '0003-places': places,
  '0004-accounts': accounts,
  '0005-observations': observations,
  '0006-market-time': marketTime,
  '0007-safe-writes': safeWrites,
  '0008-locating': locating,
  '0009-judging': judging,
  '0010-probable-agencies': probableAgencies,
  '0011-estimates': estimates,
  '0012-photo-keys': photoKeys,
  '0014-link-ids': linkIds,
  '0015-cards': cards,
};

type Ledger = Kysely<{ migrations: { name: string; appliedAt: number } }>;

async function pendingMigrations(db: Ledger) {
  const tables = await db.introspection.getTables();
  const rows = tables.some(({ name }) => name === 'migrations')
    ? await db.selectFrom('migrations').select('name').execute()
    : [];
  const applied = rows.map(({ name }) => name);
  const unknown = applied.find((name) => !(name in MIGRATIONS));
  if (unknown) {
    throw new OperatorError(
      `This data was written by a newer version of Kvartal (migration ${unknown}). Upgrade Kvartal to open it.`,
    );
  }
  return Object.entries(MIGRATIONS).filter(([name]) => !applied.includes(name));
}

/** Kysely's own migrator gives SQLite no transaction and no lock; a write transaction is both. */
export async function migrate(
  engine: Engine,
  onProgress: ProgressListener = () => undefined,
): Promise<void> {
  if ((await pendingMigrations(engine.reader as unknown as Ledger)).length === 0) return;
  await engine.transact(async (transaction) => {
    const db = transaction as unknown as Ledger;
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('appliedAt', 'bigint', (column) => column.notNull())
      .execute();
    for (const [name, migration] of await pendingMigrations(db)) {
      await migration.up(transaction as unknown as Kysely<unknown>, onProgress);
      await db.insertInto('migrations').values({ name, appliedAt: Date.now() }).execute();
    }
  });
}
