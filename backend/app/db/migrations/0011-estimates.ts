import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const key = (column: ColumnDefinitionBuilder) => column.primaryKey();
const required = (column: ColumnDefinitionBuilder) => column.notNull();

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('listings').addColumn('askingSpans', 'text').execute();
  await db.schema
    .createTable('estimates')
    .addColumn('id', 'integer', key)
    .addColumn('estimatePrice', 'bigint', required)
    .addColumn('estimateLow', 'bigint', required)
    .addColumn('estimateHigh', 'bigint', required)
    .addColumn('comparables', 'text', required)
    .execute();
  for (const table of ['priceModels', 'homeCells']) {
    await db.schema
      .createTable(table)
      .addColumn('id', 'integer', key)
      .addColumn('content', 'text', required)
      .execute();
  }
}
