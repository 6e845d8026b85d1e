import type { DealKind, PropertyKind, SellerKind } from '../../domain/enums.ts';
import type { ListingFacts } from '../../schemas/facts.ts';

/** One offer of one source, normalised: whole roubles (monthly for rent), m², null if unknown. */
export interface Offer {
  id: string;
  url: string | null;
  dealType: DealKind;
  propertyType: PropertyKind;
  price: number;
  /** The area of the thing that the price buys. */
  areaM2: number | null;
  landM2: number | null;
  rooms: number | null;
  floor: number | null;
  floorsTotal: number | null;
  facts: ListingFacts;
  address: string | null;
  lat: number | null;
  lng: number | null;
  district: string | null;
  metro: string[];
  /** The flat's or plot's own number. */
  unitNumber: string | null;
  cadastralNumber: string | null;
  description: string;
  photos: string[];
  sellerType: SellerKind;
  sellerName: string | null;
  phone: string | null;
  /** The source's own publication date, in epoch milliseconds. */
  publishedAt: number | null;
  /** The prices that the site says it has had, oldest first. */
  reportedPrices?: { at: number; price: number }[];
}

/** Where the gazetteer put an offer. */
export interface Located {
  lat: number | null;
  lng: number | null;
  /** Only the offer's own `pin` and a known `house` stand for one building. */
  precision: 'pin' | 'house' | 'street' | 'complex' | 'settlement' | null;
  /**
   * Set on a pin that several homes share as the middle of this. It is shown as rough, while merging
   * still compares it as the pin that the source gave.
   */
  standsFor?: 'street' | 'complex' | 'settlement';
  region: string | null;
  district: string | null;
  settlement: string | null;
  street: string | null;
  metro: string[];
  /** What is known of its building and its point, whatever its source says. */
  facts?: Pick<ListingFacts, 'yearBuilt' | 'material' | 'mkadKm'>;
}

/** What one source showed of one offer. Everything about a listing follows from these. */
export interface Observation {
  /** The time of its run, or the site's own date if it is `reported`. */
  at: number;
  /**
   * `shown`: the offer appeared, came back or changed its price. `missing`: a run found it gone.
   * `lapsed`: a run found that nobody had seen it for too long.
   */
  kind: 'shown' | 'missing' | 'lapsed';
  /** The offer's price from then on. */
  price: number;
  /** The site told of it from its own past, and we did not see it. */
  reported: boolean;
  /** The offer's last sighting before this observation; null if there was none. */
  seenBefore: number | null;
  /** On `lapsed`, the moment at which the offer's allowance ran out. */
  lapsedAt: number | null;
}

/** An offer as part of a listing. */
export interface ListedOffer {
  id: number;
  source: string;
  /** What users see. Many sources may feed one site. */
  site: string;
  /** It has neither ended nor lapsed. */
  live: boolean;
  lapsed: boolean;
  offer: Offer;
  place: Located;
  /** Oldest first. */
  observations: readonly Observation[];
  /** Its first sighting or, on its source's first run, the site's own date. */
  firstSeenAt: number;
  /** When it last changed. */
  updatedAt: number;
  lastSeenAt: number;
  /** Its source's latest run showed it, so `lastSeenAt` moves on with that source's runs. */
  stillShown: boolean;
  /** The Moscow days on which its source was read, oldest first. */
  daysRead: readonly number[];
}
