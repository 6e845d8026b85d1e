import {
  describeHistory,
  descriptionOf,
  shownSellerType,
  toIsoTime,
  type ListedOffer,
  type ListingDetail,
  type SourceOffer,
} from '@kvartal/shared';
import { loadListedOffers } from './stored-offer.ts';
import type { Db } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { findEvents } from '../repositories/events.ts';
import { findDescription, findListing } from '../repositories/listings.ts';
import { countListingsWithPhone, findAgencyPhones } from '../repositories/offer-phones.ts';
import { toListingSummary } from './summary.ts';

/** Live offers first, then by price. */
async function describeSources(
  db: Db,
  listingId: number,
  offers: ListedOffer[],
): Promise<SourceOffer[]> {
  const agencyPhones = await findAgencyPhones(
    db,
    offers.flatMap(({ offer }) => offer.phone ?? []),
  );
  return offers
    .toSorted((a, b) => Number(b.live) - Number(a.live) || a.offer.price - b.offer.price)
    .map((listed) => {
      const { offer } = listed;
      return {
        id: String(listed.id),
        listingId: String(listingId),
        sourceSite: listed.site,
        externalId: offer.id,
        externalUrl: offer.url,
        price: offer.price,
        firstSeenAt: toIsoTime(listed.firstSeenAt),
        lastSeenAt: toIsoTime(listed.lastSeenAt),
        active: listed.live,
        sellerType: shownSellerType(listed, agencyPhones),
        sellerName: offer.sellerName,
        phone: offer.phone,
      };
    });
}

async function countBehindAgencyBadge(
  db: Db,
  listing: ListingRow,
  offers: ListedOffer[],
): Promise<number | null> {
  const phone = listing.contactPhone;
  if (listing.sellerType !== 'agency' || phone === null) return null;
  const overruled = offers.some(
    ({ live, offer }) => live && offer.phone === phone && offer.sellerType !== 'agency',
  );
  const counted = overruled && (await findAgencyPhones(db, [phone])).has(phone);
  return counted ? countListingsWithPhone(db, phone) : null;
}

/** Everything about a listing. Who may see what is the caller's business. */
export async function loadListingDetail(db: Db, id: number): Promise<ListingDetail | null> {
  const listing = await findListing(db, id);
  if (!listing) return null;
  const offers = await loadListedOffers(db, id);
  return {
    ...toListingSummary(listing, Date.now()),
    ...describeHistory(String(id), await findEvents(db, [id])),
    description: listing.origin === 'user' ? await findDescription(db, id) : descriptionOf(offers),
    contactPhone: listing.contactPhone,
    phoneListingCount: await countBehindAgencyBadge(db, listing, offers),
    sources: await describeSources(db, id, offers),
  };
}
