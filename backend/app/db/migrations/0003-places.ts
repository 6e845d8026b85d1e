import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const spotTable = (name: string) =>
    db.schema
      .createTable(name)
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('municipality', 'text')
      .addColumn('settlement', 'text')
      .addColumn('quarter', 'text')
      .addColumn('lat', 'double precision', (column) => column.notNull())
      .addColumn('lng', 'double precision', (column) => column.notNull())
      .addColumn('imported', 'integer', (column) => column.notNull())
      .addColumn('weight', 'integer', (column) => column.notNull());

  await spotTable('buildings')
    .addColumn('key', 'text', (column) => column.notNull())
    .addColumn('baseKey', 'text', (column) => column.notNull())
    .addColumn('house', 'text', (column) => column.notNull())
    .addColumn('district', 'text')
    .execute();
  await db.schema.createIndex('buildingsByKey').on('buildings').column('key').execute();
  await db.schema.createIndex('buildingsByBase').on('buildings').column('baseKey').execute();

  await spotTable('places')
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('baseKey', 'text')
    .addColumn('region', 'text')
    .addColumn('estate', 'text')
    .addColumn('revision', 'bigint', (column) => column.notNull().unique())
    .execute();

  await db.schema
    .createTable('outlines')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('region', 'text')
    .addColumn('lines', 'text', (column) => column.notNull())
    .addColumn('revision', 'bigint', (column) => column.notNull().unique())
    .execute();
}
