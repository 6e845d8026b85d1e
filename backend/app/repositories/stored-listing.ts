import type { ListingFacts, StoredListing } from '@kvartal/shared';
import type { ListingRow } from '../db/tables/catalogue.ts';

export const parseOrNull = <Value>(json: string | null) =>
  json ? (JSON.parse(json) as Value) : null;

/** The row as it was written: later runs may have checked the listing since. */
export function toStoredListing(
  row: ListingRow,
): StoredListing & Pick<ListingRow, 'settlement' | 'street'> {
  return {
    origin: row.origin,
    state: row.state,
    ownerUserId: row.ownerUserId,
    dealType: row.dealType,
    propertyType: row.propertyType,
    price: row.price,
    areaM2: row.areaM2,
    landM2: row.landM2,
    rooms: row.rooms,
    floor: row.floor,
    floorsTotal: row.floorsTotal,
    address: row.address,
    region: row.region,
    district: row.district,
    settlement: row.settlement,
    street: row.street,
    lat: row.lat,
    lng: row.lng,
    locationPrecision: row.locationPrecision,
    sellerType: row.sellerType,
    sellerName: row.sellerName,
    sourceCount: row.sourceCount,
    firstSeenAt: row.firstSeenAt,
    listedAt: row.listedAt,
    marketStartAt: row.marketStartAt,
    enteredAt: row.enteredAt,
    updatedAt: row.updatedAt,
    endedAt: row.endedAt,
    priceChangePct: row.priceChangePct,
    ownerPrice: row.ownerPrice,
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
