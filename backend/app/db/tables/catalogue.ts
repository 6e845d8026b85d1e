import type {
  DealKind,
  ListingOrigin,
  ListingState,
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
  /** JSON list of URLs. */
  photos: string;
  /** As shown, after the five-listing rule. */
  sellerType: SellerKind;
  sellerName: string | null;
  contactPhone: string | null;
  sourceCount: number;
  firstSeenAt: number;
  updatedAt: number;
  /** When it last left the market; null while it is on it. */
  endedAt: number | null;
  priceChangePct: number | null;
  /** JSON, as the API gives it. */
  lastMove: string | null;
  /** JSON, as the API gives it. */
  saving: string | null;
  ownerAlsoAdvertises: 0 | 1;
}

export interface CatalogueTables {
  listings: ListingRow;
}
