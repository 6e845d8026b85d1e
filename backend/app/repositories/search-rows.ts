import type { SearchableListing } from '@kvartal/shared';
import { CompiledQuery } from 'kysely';
import { JSON_SQL, JsonFields, type JsonSql } from '../db/json-sql.ts';
import type { Store } from '../db/store.ts';

export type IndexedListing = SearchableListing & { id: number; isOwn?: boolean };

const INDEXED = new JsonFields<IndexedListing>({
  id: 'column',
  dealType: 'column',
  propertyType: 'column',
  price: 'column',
  estimatePrice: 'column',
  estimateLow: 'column',
  areaM2: 'column',
  landM2: 'column',
  rooms: 'column',
  floor: 'column',
  floorsTotal: 'column',
  facts: 'json',
  lat: 'column',
  lng: 'column',
  locationPrecision: 'column',
  region: 'column',
  district: 'column',
  settlement: 'column',
  street: 'column',
  metro: 'json',
  sellerType: 'column',
  probableAgency: { holds: '"probableAgency" = 1' },
  firstSeenAt: 'column',
  listedAt: 'column',
  marketStartAt: 'column',
  enteredAt: 'column',
  priceChangePct: 'column',
  lastMove: 'json',
  isOwn: { holds: '"ownerUserId" is not null' },
  hasPhotos: { holds: `photos <> '[]'` },
  hasSaving: { holds: 'saving is not null' },
});

const ESTIMATED = 'listings left join estimates using (id)';
const IN_SEARCH = `state = 'active' and lapsed = 0`;

const selectIndexed = (dialect: JsonSql, from: string) =>
  `select cast(${dialect.arrayOfRows(INDEXED.asArray(dialect))} as text) as json from ${from}`;

async function readIndexed({ reader }: Store, sql: string, parameter: unknown) {
  const { rows } = await reader.executeQuery<{ json: string }>(CompiledQuery.raw(sql, [parameter]));
  return (JSON.parse(rows[0]!.json) as unknown[]).map(INDEXED.rowOf);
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
