import {
  summariseListing,
  type ListingFacts,
  type ListingSummary,
  type StoredListing,
} from '@kvartal/shared';
import type { ListingRow } from '../db/tables/catalogue.ts';

const parseOrNull = <Value>(json: string | null) => (json ? (JSON.parse(json) as Value) : null);

export function toStoredListing(row: ListingRow): StoredListing {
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

export function toListingSummary(row: ListingRow, now: number): ListingSummary {
  return summariseListing(toStoredListing(row), now);
}
