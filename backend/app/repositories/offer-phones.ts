import { sql } from 'kysely';
import { insertRows, textList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';

export async function countListingsWithPhone(db: Db, phone: string): Promise<number> {
  const { count } = await db
    .selectFrom('members')
    .select(({ fn }) => fn.count<number>('listingId').distinct().as('count'))
    .where('livePhone', '=', phone)
    .executeTakeFirstOrThrow();
  return count;
}

/** Those of the phones that are on `least` active listings or more. It stops counting there. */
export async function findBusyPhones(db: Db, phones: string[], least: number): Promise<string[]> {
  const { rows } = await sql<{ value: string }>`
    select value from ${textList(db, phones)} as asked
    where (
      select distinct "listingId" from members where "livePhone" = asked.value
      order by "listingId" limit 1 offset ${sql.lit(least - 1)}
    ) is not null`.execute(db);
  return rows.map(({ value }) => value);
}

/** The listings on which these phones are not declared as an agency's. */
export function selectListingsByPrivatePhones(db: Db, phones: string[]) {
  return db
    .selectFrom('members')
    .innerJoin('offers', 'offers.id', 'members.offerId')
    .select('listingId as id')
    .where('livePhone', 'in', textList(db, phones))
    .where('sellerType', '!=', 'agency');
}

/** The users who give one of these phones on a listing of their own. */
export async function findPublishersWithPhones(db: Db, phones: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('listings')
    .select('ownerUserId')
    .distinct()
    .where('id', 'in', db.selectFrom('ownListings').select('listingId'))
    .where('contactPhone', 'in', textList(db, phones))
    .execute();
  return rows.flatMap(({ ownerUserId }) => ownerUserId ?? []);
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
