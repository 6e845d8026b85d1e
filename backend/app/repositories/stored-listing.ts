import { wellFormed, type ListingFacts, type StoredListing } from '@kvartal/shared';
import type { ListingRow } from '../db/tables/catalogue.ts';

export const parseOrNull = <Value>(json: string | null) =>
  json ? (JSON.parse(json) as Value) : null;

/** The row as it was written: later runs may have checked the listing since. */
export function toStoredListing(
  row: ListingRow,
): StoredListing & Pick<ListingRow, 'settlement' | 'street'> {
  return {
    ...row,
    id: String(row.id),
    address: row.address && wellFormed(row.address),
    facts: JSON.parse(row.facts) as ListingFacts,
    metro: JSON.parse(row.metro) as string[],
    photos: JSON.parse(row.photos) as string[],
    lastCheckedAt: row.checkedAt,
    lapsed: row.lapsed === 1,
    lastMove: parseOrNull(row.lastMove),
    saving: parseOrNull(row.saving),
    ownerAlsoAdvertises: row.ownerAlsoAdvertises === 1,
    probableAgency: row.probableAgency === 1,
  };
}
