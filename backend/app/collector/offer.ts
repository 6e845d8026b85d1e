import type { DealKind, ListingFacts, PropertyKind, SellerKind } from '@kvartal/shared';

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

export interface Rejection {
  /** Null when even the id could not be read. */
  id: string | null;
  /** What the run counts it under. */
  reason: string;
  /** The value at fault and where it stands, for a person. */
  detail: string;
}

export type OfferReading = { offer: Offer } | { rejection: Rejection };
