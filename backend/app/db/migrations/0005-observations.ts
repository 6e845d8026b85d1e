import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import type { ProgressListener } from '../../core/progress.ts';
import { isSqlite } from '../bulk.ts';

type Db = Kysely<unknown>;

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.primaryKey();
const zeroAtFirst = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);
/** Rows are then kept in the order of their key, as one tree. */
const clustered = (db: Db) => (isSqlite(db) ? sql`without rowid` : sql``);

async function runAll(db: Db, ...statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** A repost used to end its original without an event, so that ending is written out here. */
async function moveHistory(db: Db): Promise<void> {
  await db.schema
    .createTable('observations')
    .addColumn('offerId', 'integer', required)
    .addColumn('position', 'integer', required)
    .addColumn('runId', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('price', 'bigint', required)
    .addColumn('reported', 'integer', required)
    .addColumn('seenBefore', 'bigint')
    .addColumn('lapsedAt', 'bigint')
    .addPrimaryKeyConstraint('observationsKey', ['offerId', 'position'])
    .modifyEnd(clustered(db))
    .execute();
  await runAll(
    db,
    `create index "runsByTime" on runs (source, at)`,
    `with lined as (
       select *, lead("offerId") over line as "nextOfferId", lead(at) over line as "nextAt"
       from events where "offerId" is not null
       window line as (partition by "listingId", line order by position)
     ), seen as (
       select "offerId", 2 * position as position, at, price, "sourceSite",
         case when kind = 'removed' then 'missing' else 'shown' end as kind
       from lined
       union all
       select "offerId", 2 * position + 1, "nextAt", price, "sourceSite", 'missing'
       from lined where kind <> 'removed' and "nextOfferId" <> "offerId"
     ), followed as (
       select *, lag(kind) over offer as "lastKind", lag(at) over offer as "lastAt"
       from seen window offer as (partition by "offerId" order by position)
     )
     insert into observations
     select "offerId", position, 0, at, kind, price, 0,
       case when "lastKind" is not null then coalesce((
         select max(runs.at) from runs
         where source = "sourceSite" and status <> 'failed'
           and runs.at < case when "lastKind" = 'missing' then "lastAt" else followed.at end
           and ("lastKind" = 'missing' or runs.at >= "lastAt")
       ), "lastAt") end,
       null
     from followed`,
    `delete from events where "offerId" is not null`,
    ...['"offerId"', 'line', '"sourceSite"', '"publishedAt"'].map(
      (name) => `alter table events drop column ${name}`,
    ),
    `create index "lapsesByRun" on observations ("runId") where kind = 'lapsed'`,
  );
}

async function moveGroups(db: Db): Promise<void> {
  await db.schema
    .createTable('members')
    .addColumn('offerId', 'integer', key)
    .addColumn('listingId', 'integer', required)
    .addColumn('anchor', 'integer', required)
    .addColumn('livePhone', 'text')
    .execute();
  await db.schema
    .createTable('decisions')
    .addColumn('offerId', 'integer', required)
    .addColumn('id', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('side', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('decisionsKey', ['offerId', 'id'])
    .execute();
  const hidden = `"listingId" in (select id from listings where state = 'hidden')`;
  await runAll(
    db,
    `insert into members
     select id, "listingId",
       case when id = min(id) over (partition by "listingId") then 1 else 0 end,
       case when active = 1 and not ${hidden} then phone end
     from offers order by id`,
    `create index "membersByListing" on members ("listingId")`,
    `create index "membersByPhone" on members ("livePhone", "listingId") where "livePhone" is not null`,
    // Which splits were made is not known, only the offers that they touched: none of their listings may join.
    `insert into decisions select id, 1, 'apart', "listingId", "updatedAt" from offers where pinned = 1`,
    `insert into decisions select id, 2, 'hidden', 0, "updatedAt" from offers where ${hidden}`,
  );
}

async function reshapeOffers(db: Db): Promise<void> {
  await db.schema.alterTable('offers').renameTo('groupedOffers').execute();
  await db.schema
    .createTable('offers')
    .addColumn('id', 'integer', required)
    .addColumn('source', 'text', required)
    .addColumn('externalId', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('lapsed', 'integer', required)
    .addColumn('price', 'bigint', required)
    .addColumn('sellerType', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('fields', 'text', required)
    .addColumn('firstSeenAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('unreadableSince', 'bigint')
    .addColumn('fingerprint', 'bigint')
    .addColumn('readingKey', 'bigint')
    .addColumn('addressBlock', 'bigint')
    .addColumn('pointBlock', 'bigint')
    .addColumn('loosePoint', 'bigint')
    .addColumn('linkKey', 'bigint')
    .addPrimaryKeyConstraint('offersKey', ['id'])
    .execute();
  await runAll(
    db,
    `insert into offers
     select id, source, "externalId", active, 0, price, "sellerType", phone, traits, "firstSeenAt",
       "updatedAt", "lastSeenAt", "unreadableSince", fingerprint, null, "addressBlock", "pointBlock",
       "loosePoint", "linkKey"
     from "groupedOffers" order by id`,
    `drop table "groupedOffers"`,
  );
}

const indexOffers = (db: Db) =>
  runAll(
    db,
    `create index "activeOffers" on offers (source, lapsed, "lastSeenAt") where active = 1`,
    `create index "endedOffers" on offers (source, "externalId") where active = 0`,
    `create index "offersByAddress" on offers ("addressBlock") where "addressBlock" is not null`,
    `create index "offersByPoint" on offers ("pointBlock") where "pointBlock" is not null`,
    // Keys are random, so under one order a batch of new offers would rewrite a page for each.
    `create index "offersByLink" on offers ((id / 16384), "linkKey") where "linkKey" is not null`,
  );

async function describeSources(db: Db): Promise<void> {
  const sources = () => db.schema.alterTable('sources');
  await sources().dropColumn('placesEdition').execute();
  await sources()
    .addColumn('site', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await sources().addColumn('staleAfterDays', 'integer').execute();
  await sources().addColumn('retiredAt', 'bigint').execute();
  await sources().addColumn('firstReading', 'text').execute();
  await sources()
    .addColumn('daysRead', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
  const { rows } = await sql<{ source: string; day: number }>`
    select distinct source, (at + 10800000) / 86400000 as day from runs
    where status <> 'failed' order by day`.execute(db);
  for (const name of new Set(rows.map(({ source }) => source))) {
    const days = rows.filter(({ source }) => source === name).map(({ day }) => day);
    await sql`update sources set "daysRead" = ${JSON.stringify(days)} where name = ${name}`.execute(
      db,
    );
  }
  await runAll(db, `update sources set site = name`);
}

async function createBookkeeping(db: Db): Promise<void> {
  for (const statement of [
    db.schema
      .createTable('aliases')
      .addColumn('id', 'integer', key)
      .addColumn('offerId', 'integer', required),
    db.schema.createIndex('aliasesByOffer').on('aliases').column('offerId'),
    db.schema.createTable('changedOffers').addColumn('id', 'integer', key),
    db.schema.createTable('staleListings').addColumn('id', 'integer', key),
    db.schema
      .createTable('photoHolders')
      .addColumn('photoKey', 'bigint', key)
      .addColumn('offerIds', 'text', required),
    db.schema
      .createTable('undoableRuns')
      .addColumn('id', 'integer', key)
      .addColumn('source', 'text', required)
      .addColumn('reportId', 'integer')
      .addColumn('startedAt', 'bigint', required)
      .addColumn('firstOfferId', 'integer', required)
      .addColumn('sourceBefore', 'text'),
    db.schema
      .createTable('undoLog')
      .addColumn('runId', 'integer', required)
      .addColumn('step', 'integer', required)
      .addColumn('offerId', 'integer', required)
      .addColumn('record', 'text', required)
      .addColumn('offer', 'text')
      .addColumn('place', 'text'),
    db.schema.createIndex('undoLogBySteps').on('undoLog').columns(['runId', 'step']),
    db.schema.alterTable('crowdedPoints').addColumn('runId', 'integer', zeroAtFirst),
    db.schema.alterTable('favourites').addColumn('savedAs', 'integer'),
    db.schema.alterTable('reports').addColumn('savedAs', 'integer'),
  ]) {
    await statement.execute();
  }
}

export async function up(db: Db, onProgress: ProgressListener): Promise<void> {
  const steps = [
    moveHistory,
    moveGroups,
    reshapeOffers,
    indexOffers,
    describeSources,
    createBookkeeping,
  ];
  for (const [done, step] of steps.entries()) {
    onProgress('Upgrading the database', done, steps.length);
    await step(db);
  }
}
