import { sql } from 'kysely';
import { insertRows, numberList, textList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { OfferContentRow, OfferRow } from '../db/tables/catalogue.ts';

/** The offers of these listings, ended ones too, oldest first within each. */
export function findOffersWithContent(
  db: Db,
  listingIds: number[],
): Promise<(OfferRow & OfferContentRow)[]> {
  return db
    .selectFrom('offers')
    .innerJoin('offerContents', 'offerContents.id', 'offers.id')
    .selectAll('offers')
    .select(['offer', 'place'])
    .where('listingId', 'in', numberList(db, listingIds))
    .orderBy('listingId')
    .orderBy('offers.id')
    .execute();
}

export async function findListingOfOffer(db: Db, id: number): Promise<number | null> {
  const row = await db
    .selectFrom('offers')
    .select('listingId')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.listingId ?? null;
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

export async function saveOffers(
  db: Db,
  rows: OfferRow[],
  contents: OfferContentRow[],
): Promise<void> {
  // Rows that cannot replace any other are much quicker to insert.
  const lastId = await findLastOfferId(db);
  const isNew = ({ id }: { id: number }) => id > lastId;
  const isStored = ({ id }: { id: number }) => id <= lastId;
  await insertRows(db, 'offers', rows.filter(isStored), 'id');
  await insertRows(db, 'offers', rows.filter(isNew));
  await insertRows(db, 'offerContents', contents.filter(isStored), 'id');
  await insertRows(db, 'offerContents', contents.filter(isNew));
}

const STOCK_COLUMNS = [
  'id',
  'listingId',
  'externalId',
  'loosePoint',
  'lastSeenAt',
  'unreadableSince',
] as const;

export type StockRow = Pick<OfferRow, (typeof STOCK_COLUMNS)[number]>;

const offersOf = (db: Db, source: string, active: 0 | 1) =>
  db.selectFrom('offers').where('source', '=', source).where('active', '=', sql.lit(active));

/** Ids and fingerprints of a source's live offers. One long text costs far less than many rows. */
export async function findFingerprints(
  db: Db,
  source: string,
): Promise<[id: number, fingerprint: number][]> {
  const { pairs } = await offersOf(db, source, 1)
    .select(
      sql<string | null>`string_agg('[' || id || ',' || coalesce(fingerprint, -1) || ']', ',')`.as(
        'pairs',
      ),
    )
    .executeTakeFirstOrThrow();
  return JSON.parse(`[${pairs ?? ''}]`) as [number, number][];
}

/** The live offers that are marked as absent, or have one of these ids, external ids or loose points. */
export function findLiveOffers(
  db: Db,
  source: string,
  wanted: { ids: number[]; externalIds: string[]; loosePoints: number[] },
): Promise<StockRow[]> {
  return offersOf(db, source, 1)
    .select(STOCK_COLUMNS)
    .where((where) =>
      where.or([
        where('lastSeenAt', 'is not', null),
        where('unreadableSince', 'is not', null),
        where('id', 'in', numberList(db, wanted.ids)),
        where('externalId', 'in', textList(db, wanted.externalIds)),
        where('loosePoint', 'in', numberList(db, wanted.loosePoints)),
      ]),
    )
    .execute();
}

/** Oldest first: a source can use one id for several homes in turn. */
export function findEndedOffers(
  db: Db,
  source: string,
  externalIds: string[],
): Promise<StockRow[]> {
  return offersOf(db, source, 0)
    .select(STOCK_COLUMNS)
    .where('externalId', 'in', textList(db, externalIds))
    .orderBy('id')
    .execute();
}

export async function markOffers(
  db: Db,
  ids: number[],
  marks: Partial<Pick<OfferRow, 'lastSeenAt' | 'unreadableSince'>>,
): Promise<void> {
  await db.updateTable('offers').set(marks).where('id', 'in', numberList(db, ids)).execute();
}

const NEIGHBOUR_COLUMNS = [
  'id',
  'listingId',
  'line',
  'source',
  'externalId',
  'active',
  'price',
  'phone',
  'traits',
  'pinned',
  'addressBlock',
  'pointBlock',
  'loosePoint',
] as const;

export type NeighbourRow = Pick<OfferRow, (typeof NEIGHBOUR_COLUMNS)[number]>;

/** All the offers of each listing that has one in any of these blocks, oldest first. */
export function findNeighbours(
  db: Db,
  addressBlocks: number[],
  pointBlocks: number[],
): Promise<NeighbourRow[]> {
  const listingsIn = (column: 'addressBlock' | 'pointBlock', blocks: number[]) =>
    db.selectFrom('offers').select('listingId').where(column, 'in', numberList(db, blocks));
  return db
    .selectFrom('offers')
    .select(NEIGHBOUR_COLUMNS)
    .where(
      'listingId',
      'in',
      listingsIn('addressBlock', addressBlocks).unionAll(listingsIn('pointBlock', pointBlocks)),
    )
    .orderBy('listingId')
    .orderBy('id')
    .execute();
}

export async function findCrowdedPoints(db: Db): Promise<Set<number>> {
  const rows = await db.selectFrom('crowdedPoints').select('key').execute();
  return new Set(rows.map(({ key }) => key));
}

export function insertCrowdedPoints(db: Db, keys: number[]): Promise<void> {
  return insertRows(
    db,
    'crowdedPoints',
    keys.map((key) => ({ key })),
  );
}
