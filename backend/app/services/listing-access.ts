import { detailShownTo, type ListingDetail, type Viewer } from '@kvartal/shared';
import type { Db } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { findListing, parseRowId } from '../repositories/listings.ts';
import { listOwnedListings } from '../repositories/users/own-listings.ts';
import { loadMarketContext } from '../catalogue/estimates/context.ts';
import { badgeOf } from '../catalogue/own-listings.ts';
import { loadListingDetail } from '../catalogue/read.ts';

/** `id` is as a request gave it. */
export async function listingRow(db: Db, id: string): Promise<ListingRow | null> {
  const rowId = parseRowId(id);
  return rowId === null ? null : findListing(db, rowId);
}

/** As much of a listing as this viewer may see. */
export async function openListing(db: Db, viewer: Viewer, id: string): Promise<ListingDetail> {
  const rowId = parseRowId(id);
  const detail = detailShownTo(
    viewer,
    rowId === null ? null : await loadListingDetail(db, rowId, viewer),
  );
  Object.assign(detail, await loadMarketContext(db, detail));
  if (detail.ownerUserId === null || detail.sellerType !== 'agency') return detail;
  const owned = await listOwnedListings(db, detail.ownerUserId);
  const listing = owned.find((row) => row.id === rowId);
  return { ...detail, ...(listing && (await badgeOf(db, listing, owned))) };
}
