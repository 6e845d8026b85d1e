import type {
  DealKind,
  ListingOrigin,
  ListingState,
  ListingSummary,
  OwnerAction,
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
  probableAgency: 0 | 1;
  ownerPrice: number | null;
  /** Set while `price` is one that its publisher typed during a pause. */
  lastAskedPrice: number | null;
  /** JSON list of AskingSpan. A user's listing has none. */
  askingSpans?: string | null;
}

/** A listing as search sends it. It is written whenever the listing's row is. */
export interface CardRow extends Pick<ListingRow, 'id' | 'enteredAt'> {
  /** JSON list of the values that a request needs besides. */
  basis: string;
  /** JSON of what `fixedPartOf` gives. */
  fixed: string;
}

/** What the publisher of a user's own listing did. */
export interface EventRow extends OwnerAction {
  listingId: number;
  /** Counts a listing's entries in the order of writing. */
  position: number;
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
  /** What users see. Many sources may feed one site. */
  site: string;
  /** JSON list of the Moscow days of its runs. */
  daysRead: string;
  /** Null for the default. */
  staleAfterDays: number | null;
  retiredAt: number | null;
  /** JSON of the options that its fingerprints are salted with, which outlast a change of options. */
  firstReading: string | null;
  /** JSON SourceTrack; null until a run has written one. */
  track: string | null;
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
  cards: CardRow;
  /** Of users' own listings. An aggregated one shows its fullest offer's. */
  descriptions: { listingId: number; text: string };
  events: EventRow;
  sources: SourceRow;
  runs: RunRow;
}
