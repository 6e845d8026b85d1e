import type { DealKind, ListingFacts, PropertyKind, SellerKind } from '@kvartal/shared';
import type { AddressReading } from '../places/index.ts';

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
}

export type RejectionReason =
  | 'no-id'
  | 'repeated-id'
  | 'no-price'
  | 'doubtful-price'
  | 'foreign-currency'
  | 'nightly-or-bed-rent'
  | 'deal-not-covered'
  | 'type-not-covered'
  | 'outside-region'
  | 'unreadable-value';

export interface Rejection {
  /** Null when even the id could not be read. */
  id: string | null;
  /** What the run counts it under. */
  reason: RejectionReason;
  /** The value at fault and where it stands, for a person. */
  detail: string;
}

/**
 * A fingerprint is a 52-bit hash of a record's text, the reading options and the reader's version.
 * It is null for a record whose text cannot be told from its neighbours'.
 */
export type OfferReading =
  { offer: Offer; address: AddressReading; fingerprint: number | null } | { rejection: Rejection };

/** A record whose fingerprint the caller knows, so it was not read again. */
export interface UnchangedRecord {
  unchanged: number;
}

export function repeatedId(id: string): Rejection {
  return { id, reason: 'repeated-id', detail: 'an earlier offer has this id' };
}
