// A seller's marks are what the five-listing rule counts: a phone, and an organisation's name.
import { sql } from 'kysely';
import { insertRows, textList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';

/** A name has letters, so it is never taken for a phone. */
export const isPhone = (mark: string) => /^\+\d+$/.test(mark);

export async function countListingsWithPhone(db: Db, phone: string): Promise<number> {
  const { count } = await db
    .selectFrom('members')
    .select(({ fn }) => fn.count<number>('listingId').distinct().as('count'))
    .where('livePhone', '=', phone)
    .executeTakeFirstOrThrow();
  return count;
}

/** Those of the marks that are on `least` active listings or more. It stops counting there. */
export async function findBusyMarks(db: Db, marks: string[], least: number): Promise<string[]> {
  const busyIn = (column: 'livePhone' | 'liveFirm', asked: string[]) => sql`
    select value from ${textList(db, asked)} as asked
    where (
      select distinct "listingId" from members where ${sql.ref(column)} = asked.value
      order by "listingId" limit 1 offset ${sql.lit(least - 1)}
    ) is not null`;
  const [phones, firms] = [marks.filter(isPhone), marks.filter((mark) => !isPhone(mark))];
  const { rows } = await sql<{ value: string }>`
    ${busyIn('livePhone', phones)} union all ${busyIn('liveFirm', firms)}`.execute(db);
  return rows.map(({ value }) => value);
}

/** The listings whose cards depend on whether these marks are an agency's. */
export function selectListingsJudgedBy(db: Db, marks: string[]) {
  const marked = (column: 'livePhone' | 'liveFirm') =>
    db
      .selectFrom('members')
      .innerJoin('offers', 'offers.id', 'members.offerId')
      .select('listingId as id')
      .where(column, 'in', textList(db, marks));
  return marked('livePhone')
    .where('sellerType', '!=', 'agency')
    .unionAll(marked('liveFirm').where('sellerType', '=', 'unknown'));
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

export async function findAgencyMarks(db: Db, among: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('agencyMarks')
    .select('mark')
    .where('mark', 'in', textList(db, among))
    .execute();
  return new Set(rows.map(({ mark }) => mark));
}

export async function changeAgencyMarks(db: Db, added: string[], dropped: string[]): Promise<void> {
  await insertRows(
    db,
    'agencyMarks',
    added.map((mark) => ({ mark })),
  );
  await db.deleteFrom('agencyMarks').where('mark', 'in', textList(db, dropped)).execute();
}
