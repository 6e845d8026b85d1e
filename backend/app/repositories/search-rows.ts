import type { MaybeEstimated, SearchableListing } from '@kvartal/shared';
import { CompiledQuery } from 'kysely';
import { JSON_SQL, JsonFields, type JsonSql } from '../db/json-sql.ts';
import type { Store } from '../db/store.ts';

export type IndexedListing = SearchableListing & MaybeEstimated & { id: number; isOwn?: boolean };

const INDEXED = new JsonFields<IndexedListing>({
  id: 'json',
  dealType: 'word',
  propertyType: 'word',
  price: 'json',
  estimatePrice: 'json',
  estimateLow: 'json',
  estimateHigh: 'json',
  areaM2: 'json',
  landM2: 'json',
  rooms: 'json',
  floor: 'json',
  floorsTotal: 'json',
  facts: 'json',
  lat: 'json',
  lng: 'json',
  locationPrecision: 'text',
  region: 'text',
  district: 'text',
  settlement: 'text',
  street: 'text',
  metro: 'json',
  sellerType: 'word',
  probableAgency: { holds: '"probableAgency" = 1' },
  firstSeenAt: 'json',
  listedAt: 'json',
  marketStartAt: 'json',
  enteredAt: 'json',
  priceChangePct: 'json',
  lastMove: 'json',
  isOwn: { holds: '"ownerUserId" is not null' },
  hasPhotos: { holds: `photos <> '[]'` },
  hasSaving: { holds: 'saving is not null' },
});

const ESTIMATED = 'listings left join estimates using (id)';
const IN_SEARCH = `state = 'active' and lapsed = 0`;

const selectIndexed = (dialect: JsonSql, from: string) =>
  `select ${INDEXED.asList(dialect)} as json from ${from}`;

async function readIndexed({ reader }: Store, sql: string, parameter: unknown) {
  const { rows } = await reader.executeQuery<{ json: string }>(CompiledQuery.raw(sql, [parameter]));
  return INDEXED.readList(rows[0]!.json);
}

/** The `limit` active listings with the next ids, in no order. */
export function activeListingsAfter(store: Store, id: number, limit: number) {
  const dialect = JSON_SQL[store.kind];
  const next = `select * from ${ESTIMATED}
    where id > ${dialect.parameter} and ${IN_SEARCH} order by id limit ${limit}`;
  return readIndexed(store, selectIndexed(dialect, `(${next}) as next`), id);
}

export function activeListingsAmong(store: Store, ids: readonly number[]) {
  const dialect = JSON_SQL[store.kind];
  const from = `${ESTIMATED} where ${dialect.amongIds} and ${IN_SEARCH}`;
  return readIndexed(store, selectIndexed(dialect, from), dialect.idList(ids));
}

/** The ids of the listings that users made, in any state. */
export async function ownListingIds({ reader }: Store): Promise<number[]> {
  const rows = await reader.selectFrom('ownListings').select('listingId').execute();
  return rows.map(({ listingId }) => listingId);
}
