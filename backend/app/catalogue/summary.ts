import {
  priceShownTo,
  summariseListing,
  type ListingFacts,
  type ListingSummary,
  type StoredListing,
  type Viewer,
} from '@kvartal/shared';
import type { Db } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { findEstimates } from '../repositories/estimates.ts';
import { findReadTimes, lastCheckedAt } from '../repositories/read-times.ts';

const parseOrNull = <Value>(json: string | null) => (json ? (JSON.parse(json) as Value) : null);

/** The row as it was written: later runs may have checked the listing since. */
export function toStoredListing(row: ListingRow): StoredListing {
  return {
    ...row,
    id: String(row.id),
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

export type Summariser = (row: ListingRow) => ListingSummary;

/** Gives a function that makes this viewer's card of any of these rows. */
export async function summariserFor(
  db: Db,
  viewer: Viewer,
  rows: readonly { id: number }[],
): Promise<Summariser> {
  const found = await findEstimates(
    db,
    rows.map(({ id }) => id),
  );
  const estimates = new Map(found.map(({ id, ...estimate }) => [id, estimate]));
  const readAt = await findReadTimes(db);
  return (row) =>
    summariseListing(
      Object.assign(toStoredListing(row), estimates.get(row.id), {
        price: priceShownTo(viewer, row),
        lastCheckedAt: lastCheckedAt(row.checkedAt, parseOrNull(row.shownBy), readAt),
      }),
      Date.now(),
    );
}
