import { sql } from 'kysely';
import { changeRows, insertRows, numberList, readColumns, textList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { OfferContentRow, OfferRow } from '../db/tables/offers.ts';

export function findOffers(db: Db, ids: readonly number[]): Promise<OfferRow[]> {
  return db.selectFrom('offers').selectAll().where('id', 'in', numberList(db, ids)).execute();
}

export async function findOfferContents(db: Db, ids: readonly number[]) {
  const rows = await db
    .selectFrom('offerContents')
    .selectAll()
    .where('id', 'in', numberList(db, ids))
    .$narrowType<{ offer: string }>()
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** For each offer in a range of ids, its id and then its photos' keys. One long text costs far less than many rows. */
export async function findPhotoKeys(db: Db, from: number, before: number): Promise<string[][]> {
  const { text } = await db
    .selectFrom('offers')
    .select(sql<string | null>`string_agg(id || ' ' || "photoKeys", ',')`.as('text'))
    .where('id', '>=', from)
    .where('id', '<', before)
    .executeTakeFirstOrThrow();
  return text?.split(',').map((offer) => offer.split(' ')) ?? [];
}

export async function findLastOfferId(db: Db): Promise<number> {
  const row = await db
    .selectFrom('offers')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.id ?? 0;
}

export async function insertOffers(db: Db, rows: OfferRow[], contents: OfferContentRow[]) {
  await insertRows(db, 'offers', rows);
  await insertRows(db, 'offerContents', contents);
}

export async function replaceOffers(db: Db, rows: OfferRow[], contents: OfferContentRow[]) {
  await insertRows(db, 'offers', rows, 'id');
  await insertRows(db, 'offerContents', contents, 'id');
}

/** Quicker than `replaceOffers`, for a caller that has the stored rows. */
export async function changeOffers(
  db: Db,
  changes: { before: OfferRow; row: OfferRow }[],
  contents: OfferContentRow[],
) {
  await changeRows(db, 'offers', 'id', changes);
  await replaceOffers(db, [], contents);
}

export async function updateOffers(db: Db, ids: readonly number[], change: Partial<OfferRow>) {
  await db.updateTable('offers').set(change).where('id', 'in', numberList(db, ids)).execute();
}

/** Deletes all trace of the offers. Their listings are the caller's business. */
export async function deleteOffers(db: Db, ids: readonly number[]): Promise<void> {
  for (const table of ['observations', 'decisions', 'members', 'aliases'] as const)
    await db.deleteFrom(table).where('offerId', 'in', numberList(db, ids)).execute();
  for (const table of ['changedOffers', 'offerContents', 'offers'] as const)
    await db.deleteFrom(table).where('id', 'in', numberList(db, ids)).execute();
}

export const selectOfferIds = (db: Db) => db.selectFrom('offers').select('id');

const offersOf = (db: Db, source: string, active: 0 | 1) =>
  db.selectFrom('offers').where('source', '=', source).where('active', '=', sql.lit(active));

/** The source's live offers that were last seen before `time`; `unmarked` adds those that its last run showed. */
export async function findUnseenOffers(db: Db, source: string, time: number, unmarked: boolean) {
  const live = offersOf(db, source, 1).select('id').where('lapsed', '=', 0);
  const marked = await live.where('lastSeenAt', '<', time).execute();
  const rest = unmarked ? await live.where('lastSeenAt', 'is', null).execute() : [];
  return [...marked, ...rest].map(({ id }) => id).sort((a, b) => a - b);
}

const KNOWN_COLUMNS = [
  'id',
  'externalId',
  'lapsed',
  'fingerprint',
  'loosePoint',
  'lastSeenAt',
  'unreadableSince',
] as const;

export type KnownOffer = Pick<OfferRow, (typeof KNOWN_COLUMNS)[number]>;

export interface StoredFingerprints {
  ids: number[];
  /** −1 for an offer that must be read again. */
  fingerprints: number[];
  profiles: string[];
}

/** Of a source's active offers. */
export function findFingerprints(
  db: Db,
  source: string,
  readingKey: number,
): Promise<StoredFingerprints> {
  const print = sql`coalesce(case when "readingKey" = ${readingKey} and profile is not null then fingerprint end, -1)`;
  return readColumns<{ ids: number; fingerprints: number; profiles: string }>(
    db,
    offersOf(db, source, 1).select(['id as ids', print.as('fingerprints'), 'profile as profiles']),
    { ids: 'value', fingerprints: 'value', profiles: 'value' },
  );
}

/** The active offers that are marked as absent, or have one of these ids, external ids or loose points. */
export function findActiveOffers(
  db: Db,
  source: string,
  wanted: { ids: number[]; externalIds: string[]; loosePoints: number[] },
): Promise<KnownOffer[]> {
  return offersOf(db, source, 1)
    .select(KNOWN_COLUMNS)
    .where((where) =>
      where.or([
        where('lapsed', '=', 1),
        where('lastSeenAt', 'is not', null),
        where('unreadableSince', 'is not', null),
        where('id', 'in', numberList(db, wanted.ids)),
        where('externalId', 'in', textList(db, wanted.externalIds)),
        where('loosePoint', 'in', numberList(db, wanted.loosePoints)),
      ]),
    )
    .orderBy('id')
    .execute();
}

/** Oldest first: a source can use one id for several homes in turn. */
export function findEndedOffers(
  db: Db,
  source: string,
  externalIds: string[],
): Promise<KnownOffer[]> {
  return offersOf(db, source, 0)
    .select(KNOWN_COLUMNS)
    .where('externalId', 'in', textList(db, externalIds))
    .orderBy('id')
    .execute();
}
