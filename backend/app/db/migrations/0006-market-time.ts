import { sql, type Kysely } from 'kysely';

const COUNTED = [
  ['listedAt', 'bigint'],
  ['marketStartAt', 'bigint'],
  ['enteredAt', 'bigint'],
  ['lapsed', 'integer'],
  ['unsettled', 'integer'],
] as const;

const OPTIONAL = [
  ['checkedAt', 'bigint'],
  ['shownBy', 'text'],
  ['ownerPrice', 'bigint'],
  ['lastAskedPrice', 'bigint'],
] as const;

/** All listings are derived anew after an upgrade, but a draft has no history to derive from. */
async function dateUsersListings(db: Kysely<unknown>): Promise<void> {
  await sql`update listings
    set "listedAt" = "firstSeenAt", "marketStartAt" = "firstSeenAt", "enteredAt" = "firstSeenAt"
    where id in (select "listingId" from "ownListings")`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const listings = db.schema.alterTable('listings');
  for (const [name, type] of COUNTED)
    await listings.addColumn(name, type, (column) => column.notNull().defaultTo(0)).execute();
  for (const [name, type] of OPTIONAL) await listings.addColumn(name, type).execute();
  await db.schema
    .createIndex('unsettledListings')
    .on('listings')
    .column('id')
    .where(sql<boolean>`unsettled = 1`)
    .execute();
  await dateUsersListings(db);
}
