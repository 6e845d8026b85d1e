import { sql } from 'kysely';
import { insertRows, textList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import { HIDDEN_LISTING_IDS } from './listings.ts';

const LIVE_WITH_PHONE = sql<boolean>`active = 1 and phone is not null`;
const ON_ACTIVE_LISTING = sql<boolean>`${LIVE_WITH_PHONE} and "listingId" not in ${HIDDEN_LISTING_IDS}`;

export async function countListingsWithPhone(db: Db, phone: string): Promise<number> {
  const { count } = await db
    .selectFrom('offers')
    .select(({ fn }) => fn.count<number>('listingId').distinct().as('count'))
    .where('phone', '=', phone)
    .where(ON_ACTIVE_LISTING)
    .executeTakeFirstOrThrow();
  return count;
}

/** Those of the phones that are on `least` active listings or more. It stops counting there. */
export async function findBusyPhones(db: Db, phones: string[], least: number): Promise<string[]> {
  const { rows } = await sql<{ value: string }>`
    select value from ${textList(db, phones)} as asked
    where (
      select distinct "listingId" from offers where phone = asked.value and ${ON_ACTIVE_LISTING}
      order by "listingId" limit 1 offset ${sql.lit(least - 1)}
    ) is not null`.execute(db);
  return rows.map(({ value }) => value);
}

/** The listings on which these phones are not declared as an agency's. */
export async function findListingsByPrivatePhones(db: Db, phones: string[]): Promise<number[]> {
  const rows = await db
    .selectFrom('offers')
    .select('listingId')
    .distinct()
    .where('phone', 'in', textList(db, phones))
    .where(LIVE_WITH_PHONE)
    .where('sellerType', '!=', 'agency')
    .execute();
  return rows.map(({ listingId }) => listingId);
}

export async function findAgencyPhones(db: Db, among: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('agencyPhones')
    .select('phone')
    .where('phone', 'in', textList(db, among))
    .execute();
  return new Set(rows.map(({ phone }) => phone));
}

export async function changeAgencyPhones(
  db: Db,
  added: string[],
  dropped: string[],
): Promise<void> {
  await insertRows(
    db,
    'agencyPhones',
    added.map((phone) => ({ phone })),
  );
  await db.deleteFrom('agencyPhones').where('phone', 'in', textList(db, dropped)).execute();
}
