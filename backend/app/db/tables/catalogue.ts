import type {
  DealKind,
  HistoryEntry,
  ListingOrigin,
  ListingState,
  ListingSummary,
  PropertyKind,
  SellerKind,
} from '@kvartal/shared';

export interface ListingRow {
  id: number;
  origin: ListingOrigin;
  state: ListingState;
  ownerUserId: string | null;
  dealType: DealKind;
  propertyType: PropertyKind;
  price: number;
  areaM2: number | null;
  landM2: number | null;
  rooms: number | null;
  floor: number | null;
  floorsTotal: number | null;
  /** JSON ListingFacts. */
  facts: string;
  address: string | null;
  region: string | null;
  district: string | null;
  settlement: string | null;
  street: string | null;
  /** JSON list of station names. */
  metro: string;
  lat: number | null;
  lng: number | null;
  locationPrecision: ListingSummary['locationPrecision'];
  /** JSON list of URLs. */
  photos: string;
  /** As shown, after the five-listing rule. */
  sellerType: SellerKind;
  sellerName: string | null;
  contactPhone: string | null;
  sourceCount: number;
  firstSeenAt: number;
  /** The start of its current spell on the market. */
  listedAt: number;
  /** `listedAt`, moved on by its time off the market since. */
  marketStartAt: number;
  /** By the clock: when it entered the catalogue, or began a new spell. */
  enteredAt: number;
  updatedAt: number;
  /** Its latest sighting when it was derived. Later runs of `shownBy` move that on. */
  checkedAt: number | null;
  /** JSON list of the sources whose latest run showed one of its offers. */
  shownBy: string | null;
  lapsed: 0 | 1;
  /** More sightings alone could change which of its prices is believed. */
  unsettled: 0 | 1;
  /** When it last left the market; null while it is on it. */
  endedAt: number | null;
  priceChangePct: number | null;
  /** JSON, as the API gives it. */
  lastMove: string | null;
  /** JSON, as the API gives it. */
  saving: string | null;
  ownerAlsoAdvertises: 0 | 1;
  ownerPrice: number | null;
  /** Set while `price` is one that its publisher typed during a pause. */
  lastAskedPrice: number | null;
}

/** What runs and merging look at. The bulky rest is in `offerContents`, so this scans quickly. */
export interface OfferRow {
  id: number;
  listingId: number;
  /** The price line that it draws: its own id, or that of the first offer of which it is a repost. */
  line: number;
  source: string;
  externalId: string;
  active: 0 | 1;
  price: number;
  sellerType: SellerKind;
  phone: string | null;
  /** JSON: the rest of what merging compares. */
  traits: string;
  firstSeenAt: number;
  updatedAt: number;
  /** Null while its source still shows it: then it was last seen in the source's last run. */
  lastSeenAt: number | null;
  unreadableSince: number | null;
  /** An operator split it from other offers, so its reposts follow it and no others. */
  pinned: 0 | 1;
  /** Of the raw record; a record with a known fingerprint is not read again. */
  fingerprint: number | null;
  addressBlock: number | null;
  pointBlock: number | null;
  /** Its source and point, when it has no house number: see `crowdedPoints`. */
  loosePoint: number | null;
  linkKey: number | null;
}

export interface OfferContentRow {
  id: number;
  /** JSON: the offer as it was read. It may be written as UTF-8 bytes, and is read as text. */
  offer: string | Buffer;
  /** JSON: where the gazetteer put it. */
  place: string;
}

export interface EventRow extends Required<HistoryEntry> {
  listingId: number;
  /** Counts a listing's entries in the order of writing. */
  position: number;
  /** Null in a user's own listing. */
  offerId: number | null;
}

export interface SourceRow {
  name: string;
  /** The time of the latest run that began to write; no run may be dated before it. */
  writtenAt: number;
  /** The time of the latest run that finished, held or not. */
  readAt: number | null;
  /** Live offers after the latest applied run; null before the first. */
  liveOffers: number | null;
  /** A run began to write and has not finished. */
  unfinished: 0 | 1;
  /** Of the imported places with which its offers were located. */
  placesEdition: number;
}

export interface RunRow {
  id: number;
  source: string;
  status: 'applied' | 'held' | 'failed';
  /** The time that the stock is dated. */
  at: number;
  /** By the clock. */
  finishedAt: number;
  /** JSON RunCounts. */
  counts: string;
  /** Why it failed or was held. */
  error: string | null;
}

export interface CatalogueTables {
  listings: ListingRow;
  /** Of users' own listings. An aggregated one shows its fullest offer's. */
  descriptions: { listingId: number; text: string };
  offers: OfferRow;
  offerContents: OfferContentRow;
  events: EventRow;
  /** Points that a source gives to several homes, such as a village's centre. */
  crowdedPoints: { key: number };
  /** Phones that are on enough active listings to be an agency's. */
  agencyPhones: { phone: string };
  sources: SourceRow;
  runs: RunRow;
}
