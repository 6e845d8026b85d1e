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
import { loadListedOffers } from './listed-offers.ts';
import { marksOf } from './seller-marks.ts';
import { summariserFor } from './summary.ts';

async function loadCollected(db: Db, { id, sellerType, contactPhone }: ListingRow) {
  const offers = await loadListedOffers(db, id);
  const agencyMarks = await findAgencyMarks(db, marksOf(offers));
  const isOverruled =
    sellerType === 'agency' &&
    contactPhone !== null &&
    agencyMarks.has(contactPhone) &&
    offers.some(
      ({ live, offer }) => live && offer.phone === contactPhone && offer.sellerType !== 'agency',
    );
  return {
    ...describeCollected(String(id), offers, agencyMarks),
    phoneListingCount: isOverruled ? await countListingsWithPhone(db, contactPhone) : null,
  };
}

async function loadOwn(db: Db, { id }: ListingRow) {
  return {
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
  const summarise = await summariserFor(db, viewer);
  return {
    ...summarise(listing),
    ...NO_MARKET_CONTEXT,
    ...(await (listing.origin === 'user' ? loadOwn : loadCollected)(db, listing)),
    contactPhone: listing.contactPhone,
  };
}
