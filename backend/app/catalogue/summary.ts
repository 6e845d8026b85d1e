import { priceShownTo, summariseListing, type ListingSummary, type Viewer } from '@kvartal/shared';
import type { Db } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { findEstimates } from '../repositories/estimates.ts';
import { findReadTimes, lastCheckedAt } from '../repositories/read-times.ts';
import { parseOrNull, toStoredListing } from '../repositories/stored-listing.ts';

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
