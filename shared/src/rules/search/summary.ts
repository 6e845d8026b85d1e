import { pricePerM2 } from '../../domain/property-types.ts';
import { toIsoTime, wholeDaysBetween } from '../../domain/time.ts';
import type { ListingSummary } from '../../schemas/listing.ts';
import { priceVerdict, vsEstimatePct, type MaybeEstimated } from '../estimates/verdict.ts';
import { greatCircleKm, pointOf } from '../geo.ts';
import { NO_METRO, type Metro } from '../metro/metro.ts';
import { nearestStationOf } from '../metro/nearest-station.ts';
import { minutesTo } from './location.ts';
import type { CatalogueQuery } from './query.ts';

type Derived =
  | 'pricePerM2'
  | 'distanceKm'
  | 'nearestStation'
  | 'commuteMinutes'
  | 'priceDropped'
  | 'vsEstimatePct'
  | 'priceVerdict'
  | 'daysOnMarket';

type Times = 'firstSeenAt' | 'listedAt' | 'updatedAt' | 'lastCheckedAt';

/** A listing's times, in epoch milliseconds. */
interface StoredTimes {
  firstSeenAt: number;
  listedAt: number;
  updatedAt: number;
  lastCheckedAt: number | null;
  /** `listedAt`, moved on by its time off the market since. */
  marketStartAt: number;
  /** When it last left the market; null while it is on it. */
  endedAt: number | null;
  /** By the clock: when it entered the catalogue, or began a new spell. */
  enteredAt: number;
}

/** What is kept of a listing, from which its summary follows. */
export type StoredListing = Omit<ListingSummary, Derived | Times> & StoredTimes & MaybeEstimated;

/** What a summary's figures are worked out from. */
export type SummaryBasis = { id: string | number } & MaybeEstimated &
  Pick<StoredListing, 'price' | 'lat' | 'lng' | 'locationPrecision' | 'metro'> &
  Pick<StoredTimes, 'lastCheckedAt' | 'marketStartAt' | 'endedAt'>;

/** What a card's distances and minutes are measured against. */
export interface Viewpoint extends Partial<Pick<CatalogueQuery, 'near' | 'filters'>> {
  metro?: Metro;
}

/** A summary's id, and the part of it that can change while its listing does not. */
export function workOutFigures(
  listing: SummaryBasis,
  now: number,
  { near, filters: { stations, commute } = {}, metro = NO_METRO }: Viewpoint = {},
) {
  const point = near && pointOf(listing);
  return {
    id: String(listing.id),
    nearestStation: nearestStationOf(metro, listing, stations),
    commuteMinutes: commute?.length ? minutesTo(metro, commute, listing) : null,
    distanceKm: point ? Math.round(greatCircleKm(near, point) * 10) / 10 : null,
    lastCheckedAt: listing.lastCheckedAt === null ? null : toIsoTime(listing.lastCheckedAt),
    daysOnMarket: wholeDaysBetween(listing.marketStartAt, listing.endedAt ?? now),
    vsEstimatePct: vsEstimatePct(listing),
    priceVerdict: priceVerdict(listing),
  };
}

/** The rest of it. Fields are named one by one, so that nothing else, such as a phone, gets out. */
export function fixedPartOf(listing: StoredListing) {
  return {
    price: listing.price,
    areaM2: listing.areaM2,
    pricePerM2: pricePerM2(listing.price, listing.areaM2),
    lat: listing.lat,
    lng: listing.lng,
    locationPrecision: listing.locationPrecision,
    metro: listing.metro,
    firstSeenAt: toIsoTime(listing.firstSeenAt),
    listedAt: toIsoTime(listing.listedAt),
    updatedAt: toIsoTime(listing.updatedAt),
    lastMove: listing.lastMove,
    priceDropped: listing.lastMove !== null && listing.lastMove.amount < 0,
    origin: listing.origin,
    state: listing.state,
    dealType: listing.dealType,
    propertyType: listing.propertyType,
    landM2: listing.landM2,
    rooms: listing.rooms,
    floor: listing.floor,
    floorsTotal: listing.floorsTotal,
    facts: listing.facts,
    address: listing.address,
    region: listing.region,
    district: listing.district,
    photos: listing.photos,
    sellerType: listing.sellerType,
    sellerName: listing.sellerName,
    ownerUserId: listing.ownerUserId,
    sourceCount: listing.sourceCount,
    priceChangePct: listing.priceChangePct,
    saving: listing.saving,
    ownerAlsoAdvertises: listing.ownerAlsoAdvertises,
    probableAgency: listing.probableAgency,
    ownerPrice: listing.ownerPrice,
    lapsed: listing.lapsed,
  };
}

export function summariseListing(
  listing: StoredListing,
  now: number,
  viewpoint?: Viewpoint,
): ListingSummary {
  return Object.assign(fixedPartOf(listing), workOutFigures(listing, now, viewpoint));
}
