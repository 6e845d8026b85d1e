import type { Kysely } from 'kysely';

/** The cards are written when the catalogue is derived anew. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('cards')
    .addColumn('id', 'integer', (column) =>
      column.primaryKey().references('listings.id').onDelete('cascade'),
    )
    .addColumn('enteredAt', 'bigint', (column) => column.notNull())
    .addColumn('basis', 'text', (column) => column.notNull())
    .addColumn('fixed', 'text', (column) => column.notNull())
    .execute();
  // "hiddenListings" is the same index.
  await db.schema.dropIndex('listings_hidden').execute();
}
