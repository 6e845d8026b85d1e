import {
  describeCollected,
  describeOwn,
  NO_MARKET_CONTEXT,
  type ListingDetail,
  type Viewer,
} from '@kvartal/shared';
import type { Db } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { findEvents } from '../repositories/events.ts';
import { findDescription, findListing } from '../repositories/listings.ts';
import { countListingsWithPhone, findAgencyMarks } from '../repositories/seller-marks.ts';
import { deriveListingRow } from './derive.ts';
import { loadListedOffers } from './listed-offers.ts';
import { marksOf } from './seller-marks.ts';
import { summariserFor } from './summary.ts';

/** A run records offers before it rewrites their rows, so the row is derived here to agree with them. */
async function loadCollected(db: Db, stored: ListingRow) {
  const { id } = stored;
  const offers = await loadListedOffers(db, id);
  if (offers.length === 0) return null;
  const agencyMarks = await findAgencyMarks(db, marksOf(offers));
  const hidden = stored.state === 'hidden';
  const row = { ...stored, ...deriveListingRow(id, offers, { hidden, agencyMarks }) };
  const { sellerType, contactPhone } = row;
  const isOverruled =
    sellerType === 'agency' &&
    contactPhone !== null &&
    agencyMarks.has(contactPhone) &&
    offers.some(
      ({ live, offer }) => live && offer.phone === contactPhone && offer.sellerType !== 'agency',
    );
  const phoneListingCount = isOverruled ? await countListingsWithPhone(db, contactPhone) : null;
  return { row, ...describeCollected(String(id), offers, agencyMarks), phoneListingCount };
}

async function loadOwn(db: Db, row: ListingRow) {
  const { id } = row;
  return {
    row,
    ...describeOwn(String(id), await findEvents(db, [id])),
    description: await findDescription(db, id),
    phoneListingCount: null,
  };
}

/** Everything about a listing, at the price that this viewer sees. `detailShownTo` guards the rest. */
export async function loadListingDetail(
  db: Db,
  id: number,
  viewer: Viewer = null,
): Promise<ListingDetail | null> {
  const listing = await findListing(db, id);
  if (!listing) return null;
  const loaded = await (listing.origin === 'user' ? loadOwn : loadCollected)(db, listing);
  // Its offers have moved to another listing since its row was read.
  if (!loaded)
    return (await findListing(db, id))?.id === listing.id
      ? null
      : loadListingDetail(db, id, viewer);
  const { row, ...rest } = loaded;
  const summarise = await summariserFor(db, viewer, [listing]);
  return { ...summarise(row), ...NO_MARKET_CONTEXT, ...rest, contactPhone: row.contactPhone };
}
