import type { GeoPoint } from '../../schemas/geo.ts';
import type { ListingSummary } from '../../schemas/listing.ts';
import { greatCircleKm, pointOf } from '../geo.ts';
import { pricePerM2 } from '../property-types.ts';
import { toIsoTime, wholeDaysBetween } from '../time.ts';

type Derived = 'pricePerM2' | 'distanceKm' | 'priceDropped' | 'daysOnMarket';

/** What is kept of a listing, from which its summary follows. Times are epoch milliseconds. */
export interface StoredListing extends Omit<ListingSummary, Derived | 'firstSeenAt' | 'updatedAt'> {
  firstSeenAt: number;
  updatedAt: number;
  /** When it last left the market; null while it is on it. */
  endedAt: number | null;
}

/** Fields are named one by one, so that nothing else of `listing`, such as a phone, gets out. */
export function summariseListing(
  listing: StoredListing,
  now: number,
  near?: GeoPoint | null,
): ListingSummary {
  const point = near && pointOf(listing);
  return {
    id: listing.id,
    origin: listing.origin,
    state: listing.state,
    dealType: listing.dealType,
    propertyType: listing.propertyType,
    price: listing.price,
    areaM2: listing.areaM2,
    landM2: listing.landM2,
    rooms: listing.rooms,
    floor: listing.floor,
    floorsTotal: listing.floorsTotal,
    facts: listing.facts,
    address: listing.address,
    region: listing.region,
    district: listing.district,
    metro: listing.metro,
    lat: listing.lat,
    lng: listing.lng,
    photos: listing.photos,
    sellerType: listing.sellerType,
    sellerName: listing.sellerName,
    firstSeenAt: toIsoTime(listing.firstSeenAt),
    updatedAt: toIsoTime(listing.updatedAt),
    ownerUserId: listing.ownerUserId,
    sourceCount: listing.sourceCount,
    pricePerM2: pricePerM2(listing.price, listing.areaM2),
    distanceKm: point ? Math.round(greatCircleKm(near, point) * 10) / 10 : null,
    priceDropped: listing.lastMove !== null && listing.lastMove.amount < 0,
    lastMove: listing.lastMove,
    priceChangePct: listing.priceChangePct,
    saving: listing.saving,
    ownerAlsoAdvertises: listing.ownerAlsoAdvertises,
    daysOnMarket: wholeDaysBetween(listing.firstSeenAt, listing.endedAt ?? now),
  };
}
