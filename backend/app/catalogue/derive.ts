import {
  currentOffers,
  describeHome,
  describeSeller,
  priceStanding,
  savingOf,
} from '@kvartal/shared';
import type { EventRow, ListingRow } from '../db/tables/catalogue.ts';
import { standingColumns } from '../repositories/listings.ts';
import { listedOffers, type StoredOffer } from './stored-offer.ts';

/** All that an aggregated listing is derived from, oldest first. */
export interface ListingRecord {
  id: number;
  offers: StoredOffer[];
  events: EventRow[];
}

/** The listing's row, but for what can change outside a run: its seller, and whether it is hidden. */
export function draftListingRow({ id, offers, events }: ListingRecord): ListingRow {
  const standing = priceStanding(events);
  const [oldest] = currentOffers(offers);
  if (!standing || !oldest) throw new Error(`Listing ${id} has no offers or no history`);
  const { price, endedAt, priceChangePct, lastMove } = standingColumns(standing);
  const listed = listedOffers(offers, events);
  const home = describeHome(listed);
  const saving = savingOf(listed);
  return {
    id,
    origin: 'aggregated',
    state: oldest.live ? 'active' : 'removed',
    ownerUserId: null,
    dealType: oldest.offer.dealType,
    propertyType: oldest.offer.propertyType,
    price,
    areaM2: home.areaM2,
    landM2: home.landM2,
    rooms: home.rooms,
    floor: home.floor,
    floorsTotal: home.floorsTotal,
    facts: JSON.stringify(home.facts),
    address: home.address,
    region: home.region,
    district: home.district,
    settlement: home.settlement,
    street: home.street,
    metro: JSON.stringify(home.metro),
    lat: home.lat,
    lng: home.lng,
    photos: JSON.stringify(home.photos),
    sellerType: 'unknown',
    sellerName: null,
    contactPhone: null,
    sourceCount: new Set(offers.filter(({ live }) => live).map(({ source }) => source)).size,
    firstSeenAt: Math.min(...offers.map(({ row }) => row.firstSeenAt)),
    updatedAt: Math.max(...offers.map(({ row }) => row.updatedAt)),
    endedAt,
    priceChangePct,
    lastMove,
    saving: saving && JSON.stringify(saving),
    ownerAlsoAdvertises: 0,
  };
}

export function completeListingRow(
  draft: ListingRow,
  { id, offers, events }: ListingRecord,
  hidden: boolean,
  agencyPhones: ReadonlySet<string>,
): ListingRow {
  const { ownerAlsoAdvertises, ...seller } = describeSeller(
    listedOffers(offers, events),
    agencyPhones,
  );
  const state = hidden ? 'hidden' : draft.state;
  return Object.assign(draft, seller, {
    id,
    state,
    ownerAlsoAdvertises: Number(ownerAlsoAdvertises),
  });
}
