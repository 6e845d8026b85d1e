import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('offers').addColumn('profile', 'text').execute();
  await db.schema.alterTable('sources').addColumn('track', 'text').execute();
  await db.schema.createIndex('runsBySource').on('runs').columns(['source', 'id']).execute();
}
