import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('buildings').addColumn('yearBuilt', 'integer').execute();
  await db.schema.alterTable('buildings').addColumn('material', 'text').execute();

  const revisedTable = (name: string) =>
    db.schema
      .createTable(name)
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('revision', 'bigint', (column) => column.notNull().unique());
  await revisedTable('sharedPins').execute();
  await revisedTable('metroGraphs')
    .addColumn('graph', 'text', (column) => column.notNull())
    .execute();

  await db.schema.alterTable('listings').addColumn('locationPrecision', 'text').execute();
  await sql`update listings set "locationPrecision" = 'house'
    where origin = 'user' and lat is not null`.execute(db);
}
