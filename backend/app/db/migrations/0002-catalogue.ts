import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import { isSqlite } from '../bulk.ts';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.primaryKey();

async function createListings(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('listings')
    .addColumn('id', 'integer', key)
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
  await db.schema
    .createIndex('hiddenListings')
    .on('listings')
    .column('id')
    .where(sql<boolean>`state = 'hidden'`)
    .execute();
  await db.schema
    .createTable('descriptions')
    .addColumn('listingId', 'integer', key)
    .addColumn('text', 'text', required)
    .execute();
  await db.schema
    .createTable('events')
    .addColumn('listingId', 'integer', required)
    .addColumn('position', 'integer', required)
    .addColumn('offerId', 'integer')
    .addColumn('at', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('line', 'integer', required)
    .addColumn('sourceSite', 'text')
    .addColumn('price', 'bigint', required)
    .addColumn('publishedAt', 'bigint')
    .addPrimaryKeyConstraint('eventsKey', ['listingId', 'position'])
    // Rows are then kept in the order of their key, as one tree.
    .modifyEnd(isSqlite(db) ? sql`without rowid` : sql``)
    .execute();
}

async function createOffers(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('offers')
    .addColumn('id', 'integer', key)
    .addColumn('listingId', 'integer', required)
    .addColumn('line', 'integer', required)
    .addColumn('source', 'text', required)
    .addColumn('externalId', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('price', 'bigint', required)
    .addColumn('sellerType', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('traits', 'text', required)
    .addColumn('firstSeenAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('unreadableSince', 'bigint')
    .addColumn('pinned', 'integer', required)
    .addColumn('fingerprint', 'bigint')
    .addColumn('addressBlock', 'bigint')
    .addColumn('pointBlock', 'bigint')
    .addColumn('loosePoint', 'bigint')
    .addColumn('linkKey', 'bigint')
    .execute();
  const index = (name: string, ...columns: string[]) =>
    db.schema.createIndex(name).on('offers').columns(columns);
  for (const statement of [
    index('offersByListing', 'listingId'),
    index('liveOffers', 'source').where(sql<boolean>`active = 1`),
    index('endedOffers', 'source', 'externalId').where(sql<boolean>`active = 0`),
    index('offersByAddress', 'addressBlock').where('addressBlock', 'is not', null),
    index('offersByPoint', 'pointBlock').where('pointBlock', 'is not', null),
    // Keys are random, so under one order a batch of new offers would rewrite a page for each.
    index('offersByLink')
      .expression(sql`(id / 16384), "linkKey"`)
      .where('linkKey', 'is not', null),
    index('liveOffersByPhone', 'phone', 'listingId').where(
      sql<boolean>`active = 1 and phone is not null`,
    ),
  ]) {
    await statement.execute();
  }
  await db.schema
    .createTable('offerContents')
    .addColumn('id', 'integer', key)
    .addColumn('offer', 'text', required)
    .addColumn('place', 'text', required)
    .execute();
  await db.schema.createTable('crowdedPoints').addColumn('key', 'bigint', key).execute();
  await db.schema.createTable('agencyPhones').addColumn('phone', 'text', key).execute();
}

async function createRuns(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('sources')
    .addColumn('name', 'text', key)
    .addColumn('writtenAt', 'bigint', required)
    .addColumn('readAt', 'bigint')
    .addColumn('liveOffers', 'integer')
    .addColumn('unfinished', 'integer', required)
    .addColumn('placesEdition', 'bigint', required)
    .execute();
  await db.schema
    .createTable('runs')
    .addColumn('id', 'integer', key)
    .addColumn('source', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('finishedAt', 'bigint', required)
    .addColumn('counts', 'text', required)
    .addColumn('error', 'text')
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createListings(db);
  await createOffers(db);
  await createRuns(db);
}
