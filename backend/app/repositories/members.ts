import { insertRows, numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { AliasRow, MemberRow } from '../db/tables/offers.ts';
import { listIds } from './id-queues.ts';

const selectOffers = (db: Db) =>
  db
    .selectFrom('offers')
    .leftJoin('members', 'members.offerId', 'offers.id')
    .leftJoin('crowdedPoints', 'crowdedPoints.key', 'offers.loosePoint')
    .select(['id', 'source', 'externalId', 'active', 'lapsed', 'price', 'sellerType', 'phone'])
    .select(['fields', 'firstSeenAt', 'updatedAt', 'lastSeenAt', 'addressBlock', 'pointBlock'])
    .select(['linkKey', 'listingId', 'anchor', 'livePhone', 'liveFirm'])
    .select('crowdedPoints.key as crowdedPoint');

/** An offer with its place in a listing. A new one has none yet. */
export type PlacedOffer = Awaited<ReturnType<typeof findPlacedOffers>>[number];

export function findPlacedOffers(db: Db, ids: readonly number[]) {
  return selectOffers(db).where('id', 'in', numberList(db, ids)).orderBy('id').execute();
}

const selectMemberIds = (db: Db, listingIds: readonly number[]) =>
  db
    .selectFrom('members')
    .select('offerId as id')
    .where('listingId', 'in', numberList(db, listingIds));

export const listOffersOfListings = (db: Db, listingIds: readonly number[]) =>
  listIds(db, selectMemberIds(db, listingIds));

/** Ended ones too, oldest first. */
export function findOffersOfListings(db: Db, listingIds: readonly number[]) {
  // With the condition on the outer join, SQLite would read every offer.
  return selectOffers(db)
    .where('id', 'in', selectMemberIds(db, listingIds))
    .orderBy('id')
    .execute();
}

export interface Blocks {
  byAddress: number[];
  byPoint: number[];
}

export function selectIdsInBlocks(db: Db, { byAddress, byPoint }: Blocks) {
  const idsIn = (column: 'addressBlock' | 'pointBlock', blocks: number[]) =>
    db.selectFrom('offers').select('id').where(column, 'in', numberList(db, blocks));
  return idsIn('addressBlock', byAddress).unionAll(idsIn('pointBlock', byPoint));
}

export const listOffersInBlocks = (db: Db, blocks: Blocks) =>
  listIds(db, selectIdsInBlocks(db, blocks));

export async function saveMembers(db: Db, added: MemberRow[], changed: MemberRow[]): Promise<void> {
  // Rows that cannot replace any other are much quicker to insert.
  await insertRows(db, 'members', added);
  await insertRows(db, 'members', changed, 'offerId');
}

export async function setAnchor(db: Db, listingId: number, offerId: number): Promise<void> {
  await db.updateTable('members').set({ anchor: 0 }).where('listingId', '=', listingId).execute();
  await db.updateTable('members').set({ anchor: 1 }).where('offerId', '=', offerId).execute();
}

export function findAliases(db: Db, offerIds: readonly number[]): Promise<AliasRow[]> {
  return db
    .selectFrom('aliases')
    .selectAll()
    .where('offerId', 'in', numberList(db, offerIds))
    .execute();
}

export async function changeAliases(db: Db, saved: AliasRow[], dropped: number[]): Promise<void> {
  await insertRows(db, 'aliases', saved, 'id');
  await db.deleteFrom('aliases').where('id', 'in', numberList(db, dropped)).execute();
}

/** The id of the listing that this id opens, which is itself unless it has joined another. */
export async function currentListingId(db: Db, id: number): Promise<number> {
  const row = await db
    .selectFrom('aliases')
    .innerJoin('members', 'members.offerId', 'aliases.offerId')
    .select('listingId')
    .where('aliases.id', '=', id)
    .executeTakeFirst();
  return row?.listingId ?? id;
}
