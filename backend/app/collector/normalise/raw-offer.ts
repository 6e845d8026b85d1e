import { FACT_NAMES } from '@kvartal/shared';

/** The columns of our own format, which are also the fields that a mapping can fill. */
export const OFFER_FIELDS = [
  'id',
  'url',
  'dealType',
  'propertyType',
  'isNewbuild',
  'price',
  'priceUnit',
  'pricePeriod',
  'currency',
  'areaM2',
  'landM2',
  'rooms',
  'floor',
  'floorsTotal',
  'country',
  'address',
  'lat',
  'lng',
  'latLng',
  'lngLat',
  'district',
  'metro',
  'unitNumber',
  'cadastralNumber',
  'title',
  'description',
  'photos',
  'sellerType',
  'sellerName',
  'phone',
  'publishedAt',
  'status',
  'validFrom',
  'validUntil',
  'reportedPrices.at',
  'reportedPrices.price',
  ...FACT_NAMES,
] as const;
export type OfferField = (typeof OFFER_FIELDS)[number];

/** Joins the items of `photos`, `metro`, `phone` and the reported prices. */
export const LIST_SEPARATOR = '|';

/**
 * An offer as its source words it: trimmed text, with no empty values. `wholeAreaM2` is the whole
 * flat or building, which is also the area for every type but a room or a share.
 */
export type RawOffer = Partial<Record<OfferField, string>>;

/** A feed's specification fixes its notation. A table's depends on who saved it. */
export type Notation = 'feed' | 'table';

export interface SourceRecord {
  raw: RawOffer;
  notation: Notation;
  /** Where it stands, such as "line 12". */
  position: string;
  fingerprint: number | null;
  /** Why its values cannot be trusted, when the format can tell. */
  flaw?: string;
}

/** A stored number's decimal point is certain, and a fourth decimal keeps 1.234 from looking like 1,234. */
export function rawNumber(value: number): string {
  const text = String(value);
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}
