import type { ListingFacts, PlainListing, StoredListing } from '@kvartal/shared';
import { numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { selectLatestVersion } from './changes.ts';

const CARD_COLUMNS = [
  'id',
  'origin',
  'state',
  'ownerUserId',
  'dealType',
  'propertyType',
  'price',
  'areaM2',
  'landM2',
  'rooms',
  'floor',
  'floorsTotal',
  'facts',
  'address',
  'region',
  'district',
  'metro',
  'lat',
  'lng',
  'photos',
  'sellerType',
  'sellerName',
  'sourceCount',
  'firstSeenAt',
  'updatedAt',
  'endedAt',
  'priceChangePct',
  'lastMove',
  'saving',
  'ownerAlsoAdvertises',
] as const;

export type CardRow = Pick<ListingRow, (typeof CARD_COLUMNS)[number]>;

const parseOrNull = <Value>(json: string | null) => (json ? (JSON.parse(json) as Value) : null);

export function toStoredListing(row: CardRow): StoredListing {
  return {
    ...row,
    id: String(row.id),
    facts: JSON.parse(row.facts) as ListingFacts,
    metro: JSON.parse(row.metro) as string[],
    photos: JSON.parse(row.photos) as string[],
    lastMove: parseOrNull(row.lastMove),
    saving: parseOrNull(row.saving),
    ownerAlsoAdvertises: row.ownerAlsoAdvertises === 1,
  };
}

export async function findCards(db: Db, ids: readonly number[]) {
  return db
    .selectFrom('listings')
    .select(CARD_COLUMNS)
    .select(['settlement', 'street'])
    .select(selectLatestVersion(db).as('version'))
    .where('id', 'in', numberList(db, ids))
    .execute();
}

export function toPlainListing(
  row: CardRow & Pick<ListingRow, 'settlement' | 'street'>,
  links: string[] = [],
): PlainListing {
  return { ...toStoredListing(row), settlement: row.settlement, street: row.street, links };
}
