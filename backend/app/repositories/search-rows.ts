import type { SearchableListing } from '@kvartal/shared';
import { sql } from 'kysely';
import { numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';

export type IndexedListing = SearchableListing & { id: number };

function selectActive(db: Db) {
  return db
    .selectFrom('listings')
    .select(['id', 'dealType', 'propertyType', 'price', 'areaM2', 'landM2', 'rooms', 'floor'])
    .select(['floorsTotal', 'lat', 'lng', 'region', 'district', 'settlement', 'street', 'metro'])
    .select(['sellerType', 'firstSeenAt', 'priceChangePct'])
    .select(sql<boolean | 0 | 1>`photos <> '[]'`.as('hasPhotos'))
    .select(sql<boolean | 0 | 1>`saving is not null`.as('hasSaving'))
    .where('state', '=', 'active');
}

async function read(query: ReturnType<typeof selectActive>): Promise<IndexedListing[]> {
  return (await query.execute()).map((row) => ({
    ...row,
    metro: JSON.parse(row.metro) as string[],
    hasPhotos: Boolean(row.hasPhotos),
    hasSaving: Boolean(row.hasSaving),
  }));
}

export function activeListingsAfter(db: Db, id: number, limit: number): Promise<IndexedListing[]> {
  return read(selectActive(db).where('id', '>', id).orderBy('id').limit(limit));
}

export function activeListingsAmong(db: Db, ids: readonly number[]): Promise<IndexedListing[]> {
  return read(selectActive(db).where('id', 'in', numberList(db, ids)));
}
