import type { PlainListing, SearchableListing } from '@kvartal/shared';
import { ListingReader, type Reader } from './search-json.ts';

export type IndexedListing = SearchableListing & { id: number };

const ACTIVE = `state = 'active'`;

const SEARCHED = {
  dealType: 'column',
  propertyType: 'column',
  price: 'column',
  areaM2: 'column',
  landM2: 'column',
  rooms: 'column',
  floor: 'column',
  floorsTotal: 'column',
  lat: 'column',
  lng: 'column',
  region: 'column',
  district: 'column',
  settlement: 'column',
  street: 'column',
  metro: 'json',
  sellerType: 'column',
  firstSeenAt: 'column',
  priceChangePct: 'column',
} as const;

const indexed = new ListingReader<IndexedListing>({
  ...SEARCHED,
  id: 'column',
  hasPhotos: { holds: `photos <> '[]'` },
  hasSaving: { holds: 'saving is not null' },
});

const cards = new ListingReader<Omit<PlainListing, 'links'>>({
  ...SEARCHED,
  id: { sql: 'cast(id as text)' },
  origin: 'column',
  state: 'column',
  ownerUserId: 'column',
  facts: 'json',
  address: 'column',
  photos: 'json',
  sellerName: 'column',
  sourceCount: 'column',
  updatedAt: 'column',
  endedAt: 'column',
  lastMove: 'json',
  saving: 'json',
  ownerAlsoAdvertises: { holds: '"ownerAlsoAdvertises" = 1' },
});

export async function activeListingsAfter(store: Reader, id: number, limit: number) {
  return (await indexed.after(store, id, limit, ACTIVE)).listings;
}

export async function activeListingsAmong(store: Reader, ids: readonly number[]) {
  return (await indexed.among(store, ids, ACTIVE)).listings;
}

export function findCards(store: Reader, ids: readonly number[]) {
  return cards.among(store, ids);
}
