import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('listings')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('origin', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('ownerUserId', 'text')
    .addColumn('dealType', 'text', required)
    .addColumn('propertyType', 'text', required)
    .addColumn('price', 'bigint', required)
    .addColumn('areaM2', 'double precision')
    .addColumn('landM2', 'double precision')
    .addColumn('rooms', 'integer')
    .addColumn('floor', 'integer')
    .addColumn('floorsTotal', 'integer')
    .addColumn('facts', 'text', required)
    .addColumn('address', 'text')
    .addColumn('region', 'text')
    .addColumn('district', 'text')
    .addColumn('settlement', 'text')
    .addColumn('street', 'text')
    .addColumn('metro', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('photos', 'text', required)
    .addColumn('sellerType', 'text', required)
    .addColumn('sellerName', 'text')
    .addColumn('contactPhone', 'text')
    .addColumn('sourceCount', 'integer', required)
    .addColumn('firstSeenAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('priceChangePct', 'double precision')
    .addColumn('lastMove', 'text')
    .addColumn('saving', 'text')
    .addColumn('ownerAlsoAdvertises', 'integer', required)
    .execute();
}
