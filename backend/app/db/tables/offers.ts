import type { Observation, SellerKind } from '@kvartal/shared';

/** What runs and merging look at. The bulky rest is in `offerContents`, so this scans quickly. */
export interface OfferRow {
  id: number;
  source: string;
  externalId: string;
  /** 0 once it has ended. A lapsed offer has not. */
  active: 0 | 1;
  lapsed: 0 | 1;
  price: number;
  sellerType: SellerKind;
  phone: string | null;
  /** JSON MatchFields. */
  fields: string;
  firstSeenAt: number;
  updatedAt: number;
  /** Null while its source still shows it: then it was last seen in the source's last run. */
  lastSeenAt: number | null;
  unreadableSince: number | null;
  /** Of the raw record's text. */
  fingerprint: number | null;
  /** Of the reader, options and places that it was read with. A record is read again when this or its text changes. */
  readingKey: number | null;
  /** Which fields its record filled, and which values were dropped. */
  profile: string | null;
  addressBlock: number | null;
  pointBlock: number | null;
  /** Its source and point, when it has no house number: see `crowdedPoints`. */
  loosePoint: number | null;
  linkKey: number | null;
  /** Of its photos, joined by spaces; null if it has none. */
  photoKeys: string | null;
}

export interface OfferContentRow {
  id: number;
  /** JSON: the offer as it was read. It may be written as UTF-8 bytes, and is read as text. */
  offer: string | Buffer;
  /** JSON: where the gazetteer put it. */
  place: string;
}

export interface ObservationRow extends Omit<Observation, 'reported'> {
  offerId: number;
  /** Counts an offer's observations in the order of writing. */
  position: number;
  /** An id of `undoableRuns`; 0 if no run can take it back. */
  runId: number;
  reported: 0 | 1;
}

/** One offer's part in what a person decided about some offers. */
export interface DecisionRow {
  /** Later decisions have greater ids. */
  id: number;
  offerId: number;
  kind: 'hidden' | 'apart' | 'together';
  /** Offers on different sides of an `apart` are not one home. */
  side: number;
  at: number;
}

/** Which listing an offer is in. It is derived, but for the listings' ids. */
export interface MemberRow {
  offerId: number;
  listingId: number;
  /** The listing's id goes wherever this offer goes. */
  anchor: 0 | 1;
  /** Its phone, while that counts for the five-listing rule. */
  livePhone: string | null;
  /** Likewise its seller's name, if that is an organisation's. */
  liveFirm: string | null;
}

/** The id of a listing that joined an older one. It opens the listing that holds its offer. */
export interface AliasRow {
  id: number;
  offerId: number;
}

export interface UndoableRunRow {
  id: number;
  source: string;
  /** Its row in `runs`; null until it has finished. */
  reportId: number | null;
  /** By the clock. */
  startedAt: number;
  /** The source's offers from this id on are new in it. */
  firstOfferId: number;
  /** JSON SourceRow; null on the source's first run. */
  sourceBefore: string | null;
}

/** An offer as it was before one transaction of a run. */
export interface UndoRow {
  runId: number;
  step: number;
  offerId: number;
  /** JSON of the offer's row and observations. */
  record: string;
  /** Its content, if that changed. */
  offer: string | null;
  place: string | null;
}

export interface OfferTables {
  offers: OfferRow;
  offerContents: OfferContentRow;
  observations: ObservationRow;
  decisions: DecisionRow;
  members: MemberRow;
  aliases: AliasRow;
  /** Offers that changed after their listings were last worked out. */
  changedOffers: { id: number };
  /** Listings whose rows are out of date, though their offers stay the same. */
  staleListings: { id: number };
  /** Points that a source gives to several homes, such as a village's centre. */
  crowdedPoints: { key: number; runId: number };
  /** The phones and organisations' names that are on five listings. */
  agencyMarks: { mark: string };
  /** The offers that had a photo when a merge first depended on it, as a JSON list of ids. */
  photoHolders: { photoKey: number; offerIds: string };
  undoableRuns: UndoableRunRow;
  undoLog: UndoRow;
}
