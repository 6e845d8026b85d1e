import { deriveCollected, type ListedOffer } from '@kvartal/shared';
import type { ListingRow } from '../db/tables/catalogue.ts';

export const flag = (holds: boolean) => (holds ? 1 : 0);
export const jsonOrNull = (value: object | null) => value && JSON.stringify(value);

/** It leaves out the source's runs, which are added when a card is read, and can be undone. */
const sightingFloor = ({ stillShown, updatedAt, lastSeenAt }: ListedOffer) =>
  stillShown ? updatedAt : lastSeenAt;

/** A collected listing's row. `agencyMarks` are its phones and firms that are on five listings. */
export function deriveListingRow(
  id: number,
  offers: readonly ListedOffer[],
  { hidden, agencyMarks }: { hidden: boolean; agencyMarks: ReadonlySet<string> },
): Omit<ListingRow, 'enteredAt'> {
  // A hidden listing takes no part in the five-listing rule.
  const card = deriveCollected(offers, hidden ? new Set() : agencyMarks);
  const shownBy = offers.filter(({ live, stillShown }) => live && stillShown);
  return {
    id,
    origin: 'aggregated',
    state: hidden ? 'hidden' : card.state,
    ownerUserId: null,
    dealType: card.dealType,
    propertyType: card.propertyType,
    price: card.price,
    areaM2: card.areaM2,
    landM2: card.landM2,
    rooms: card.rooms,
    floor: card.floor,
    floorsTotal: card.floorsTotal,
    facts: JSON.stringify(card.facts),
    address: card.address,
    region: card.region,
    district: card.district,
    settlement: card.settlement,
    street: card.street,
    metro: JSON.stringify(card.metro),
    lat: card.lat,
    lng: card.lng,
    locationPrecision: card.locationPrecision,
    photos: JSON.stringify(card.photos),
    sellerType: card.sellerType,
    sellerName: card.sellerName,
    contactPhone: card.contactPhone,
    sourceCount: card.sourceCount,
    firstSeenAt: card.firstSeenAt,
    listedAt: card.listedAt,
    marketStartAt: card.marketStartAt,
    updatedAt: card.updatedAt,
    checkedAt:
      shownBy.length > 0
        ? Math.max(...offers.filter(({ live }) => live).map(sightingFloor))
        : card.lastCheckedAt,
    shownBy: JSON.stringify([...new Set(shownBy.map(({ source }) => source))].sort()),
    lapsed: flag(card.lapsed),
    unsettled: flag(card.unsettled),
    endedAt: card.endedAt,
    priceChangePct: card.priceChangePct,
    lastMove: jsonOrNull(card.lastMove),
    saving: jsonOrNull(card.saving),
    ownerAlsoAdvertises: flag(card.ownerAlsoAdvertises),
    probableAgency: flag(card.probableAgency),
    ownerPrice: card.ownerPrice,
    lastAskedPrice: null,
    askingSpans: JSON.stringify(card.askingSpans),
  };
}
