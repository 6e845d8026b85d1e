import type { Kysely } from 'kysely';

/** The column is filled when the offers are derived anew, which follows every upgrade. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('offers').addColumn('photoKeys', 'text').execute();
}
