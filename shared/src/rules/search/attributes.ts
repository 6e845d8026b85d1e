import type { FactName } from '../../domain/facts/table.ts';
import type { FactValue } from '../../schemas/facts.ts';
import type { ListingSummary } from '../../schemas/listing.ts';
import { isBelowEstimate, vsEstimatePct, type MaybeEstimated } from '../estimates/verdict.ts';

/** What search reads of a listing. A null is an unknown value, which fails every filter on it. */
export interface SearchableListing
  extends
    Omit<MaybeEstimated, 'estimateHigh'>,
    Pick<
      ListingSummary,
      | 'dealType'
      | 'propertyType'
      | 'price'
      | 'areaM2'
      | 'landM2'
      | 'rooms'
      | 'floor'
      | 'floorsTotal'
      | 'facts'
      | 'lat'
      | 'lng'
      | 'locationPrecision'
      | 'region'
      | 'district'
      | 'metro'
      | 'sellerType'
      | 'probableAgency'
      | 'priceChangePct'
      | 'lastMove'
    > {
  firstSeenAt: number;
  listedAt: number;
  marketStartAt: number;
  enteredAt: number;
  settlement: string | null;
  street: string | null;
  hasPhotos: boolean;
  hasSaving: boolean;
}

/** The numbers that filters bound and orders compare. */
export const MEASURES = {
  price: ({ price }) => price,
  area: ({ areaM2 }) => areaM2 || null,
  land: ({ propertyType, areaM2, landM2 }) => (propertyType === 'plot' ? areaM2 : landM2) || null,
  floor: ({ floor }) => floor,
  listedAt: ({ listedAt }) => listedAt,
  marketStartAt: ({ marketStartAt }) => marketStartAt,
  /** A saved search that last ran before this counts the listing as new. */
  newAt: ({ firstSeenAt, enteredAt }: { firstSeenAt: number; enteredAt: number }) =>
    Math.max(firstSeenAt, enteredAt),
  /** When its seller cut the price, if that is the price's last move. */
  cutAt: ({ lastMove }) => (lastMove && lastMove.amount < 0 ? Date.parse(lastMove.at) : null),
  unitPrice: ({ price, areaM2 }) => (areaM2 ? price / areaM2 : null),
  priceChange: ({ priceChangePct }) => priceChangePct,
  vsEstimate: vsEstimatePct,
} satisfies Record<string, (listing: SearchableListing) => number | null>;
export type Measure = keyof typeof MEASURES;

/** The yes-or-no questions that filters ask, besides those of the table of facts. */
export const TAGS = {
  studio: ({ rooms }) => rooms === 0,
  oneRoom: ({ rooms }) => rooms === 1,
  twoRooms: ({ rooms }) => rooms === 2,
  threeRooms: ({ rooms }) => rooms === 3,
  fourOrMoreRooms: ({ rooms }) => rooms !== null && rooms >= 4,
  owner: ({ sellerType }) => sellerType === 'owner',
  agency: ({ sellerType }) => sellerType === 'agency',
  unknown: ({ sellerType }) => sellerType === 'unknown',
  notAgency: ({ sellerType, probableAgency }) => sellerType !== 'agency' && !probableAgency,
  middleFloor: ({ floor, floorsTotal }) =>
    floor !== null && floorsTotal !== null && floor > 1 && floor < floorsTotal,
  newbuild: ({ propertyType }) => propertyType === 'newbuild',
  exactPoint: ({ locationPrecision }) => locationPrecision === 'house',
  photographed: ({ hasPhotos }) => hasPhotos,
  discounted: ({ priceChangePct }) => priceChangePct !== null && priceChangePct < 0,
  dearerElsewhere: ({ hasSaving }) => hasSaving,
  belowEstimate: isBelowEstimate,
} satisfies Record<string, (listing: SearchableListing) => boolean>;
export type Tag = keyof typeof TAGS;

/** The building's height is searched as a fact is, since no order needs it as a measure. */
export type SearchedFact = FactName | 'floorsTotal';

export function factOf(listing: SearchableListing, fact: SearchedFact): FactValue | undefined {
  return fact === 'floorsTotal' ? (listing.floorsTotal ?? undefined) : listing.facts[fact];
}
