import { describeHistory, toIsoTime, type ListingDetail, type SourceOffer } from '@kvartal/shared';
import { descriptionOf, shownSellerType } from '../collector/merging/presentation.ts';
import { StoredOffer } from '../collector/runs/stored-offer.ts';
import type { Db } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { findEvents } from '../repositories/events.ts';
import { findDescription, findListing } from '../repositories/listings.ts';
import { countListingsWithPhone, findAgencyPhones } from '../repositories/offer-phones.ts';
import { findOffersWithContent } from '../repositories/offers.ts';
import { findSources } from '../repositories/runs.ts';
import { toListingSummary } from './listing-summary.ts';

/** Live offers first, then by price. */
async function describeSources(db: Db, offers: StoredOffer[]): Promise<SourceOffer[]> {
  const readAt = new Map((await findSources(db)).map((source) => [source.name, source.readAt]));
  const agencyPhones = await findAgencyPhones(
    db,
    offers.flatMap(({ row }) => row.phone ?? []),
  );
  return offers
    .toSorted((a, b) => b.row.active - a.row.active || a.row.price - b.row.price)
    .map((stored) => {
      const { row, offer } = stored;
      return {
        id: String(row.id),
        listingId: String(row.listingId),
        sourceSite: row.source,
        externalId: row.externalId,
        externalUrl: offer.url,
        price: row.price,
        firstSeenAt: toIsoTime(row.firstSeenAt),
        lastSeenAt: toIsoTime(
          row.lastSeenAt ?? Math.max(row.updatedAt, readAt.get(row.source) ?? 0),
        ),
        active: stored.live,
        sellerType: shownSellerType(stored, agencyPhones),
        sellerName: offer.sellerName,
        phone: row.phone,
      };
    });
}

async function countBehindAgencyBadge(
  db: Db,
  listing: ListingRow,
  offers: StoredOffer[],
): Promise<number | null> {
  const phone = listing.contactPhone;
  if (listing.sellerType !== 'agency' || phone === null) return null;
  const overruled = offers.some(
    ({ live, row }) => live && row.phone === phone && row.sellerType !== 'agency',
  );
  const counted = overruled && (await findAgencyPhones(db, [phone])).has(phone);
  return counted ? countListingsWithPhone(db, phone) : null;
}

/** Everything about a listing. Who may see what is the caller's business. */
export async function loadListingDetail(db: Db, id: number): Promise<ListingDetail | null> {
  const listing = await findListing(db, id);
  if (!listing) return null;
  const offers = (await findOffersWithContent(db, [id])).map((row) => StoredOffer.fromRow(row));
  return {
    ...toListingSummary(listing, Date.now()),
    ...describeHistory(String(id), await findEvents(db, [id])),
    description: listing.origin === 'user' ? await findDescription(db, id) : descriptionOf(offers),
    contactPhone: listing.contactPhone,
    phoneListingCount: await countBehindAgencyBadge(db, listing, offers),
    sources: await describeSources(db, offers),
  };
}
