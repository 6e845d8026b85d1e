import { deriveOwn, type OwnerAction } from '@kvartal/shared';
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

/** Collected listings are derived anew after an upgrade. Users' listings are derived here. */
async function deriveUsersListings(db: Kysely<unknown>): Promise<void> {
  const { rows: listings } = await sql<{ id: number }>`
    update listings
    set "listedAt" = "firstSeenAt", "marketStartAt" = "firstSeenAt", "enteredAt" = "firstSeenAt"
    where id in (select "listingId" from "ownListings") returning id`.execute(db);
  for (const { id } of listings) {
    const { rows: actions } = await sql<OwnerAction>`
      select at, kind, price from events where "listingId" = ${id} order by position`.execute(db);
    if (actions.length === 0) continue;
    const own = deriveOwn(actions);
    await sql`update listings
      set "listedAt" = ${own.listedAt}, "marketStartAt" = ${own.marketStartAt},
        "enteredAt" = ${own.enteredAt}, "lastAskedPrice" = ${own.lastAskedPrice},
        "priceChangePct" = ${own.priceChangePct},
        "lastMove" = ${own.lastMove && JSON.stringify(own.lastMove)}
      where id = ${id}`.execute(db);
  }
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
  await deriveUsersListings(db);
}
