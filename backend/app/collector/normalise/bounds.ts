import { type DealKind, type Offer, type PropertyKind } from '@kvartal/shared';
import { OfferFault } from './faults.ts';

export type Bounds = readonly [min: number, max: number];

const MAX_AREA_M2 = 1e9;
const FLAT_AREA: Bounds = [5, 3000];
const HOUSE_AREA: Bounds = [5, 20_000];
export const LAND_BOUNDS: Bounds = [10, MAX_AREA_M2];

/** In m². An office may be one desk or a whole tower. */
export const POSSIBLE_AREAS: Record<PropertyKind, Bounds> = {
  flat: FLAT_AREA,
  newbuild: FLAT_AREA,
  room: [3, 300],
  share: [0.01, HOUSE_AREA[1]],
  house: HOUSE_AREA,
  cottage: HOUSE_AREA,
  townhouse: HOUSE_AREA,
  plot: LAND_BOUNDS,
  office: [1, MAX_AREA_M2],
};

/** In roubles; a month's for rent. */
interface PriceBounds {
  minInMoscow: number;
  minElsewhere: number;
  max: number;
  /** Houses have none, since a cabin's price may be all in its land. */
  maxPerM2?: number;
}

// prettier-ignore
const BOUNDS = {
  flat: {
    sale: { minInMoscow: 300_000, minElsewhere: 100_000, max: 20e9, maxPerM2: 20_000_000 },
    rent: { minInMoscow: 5000, minElsewhere: 2000, max: 10e6, maxPerM2: 40_000 },
  },
  room: {
    sale: { minInMoscow: 100_000, minElsewhere: 50_000, max: 500e6, maxPerM2: 20_000_000 },
    rent: { minInMoscow: 2000, minElsewhere: 1000, max: 1e6, maxPerM2: 40_000 },
  },
  house: {
    sale: { minInMoscow: 100_000, minElsewhere: 50_000, max: 30e9 },
    rent: { minInMoscow: 2000, minElsewhere: 2000, max: 12e6 },
  },
};

/**
 * These stop the impossible, such as a price in thousands or a sale filed as a rent. They are wide
 * enough for a price that is ten times off, which only the offer's own history can tell.
 * Shares, plots and offices come in every size, and so at every price.
 */
const POSSIBLE_PRICES: Partial<Record<PropertyKind, Record<DealKind, PriceBounds>>> = {
  flat: BOUNDS.flat,
  newbuild: BOUNDS.flat,
  room: BOUNDS.room,
  house: BOUNDS.house,
  cottage: BOUNDS.house,
  townhouse: BOUNDS.house,
};

const LARGE_FOR_ONE_ROOM = { areaM2: 200, minPricePerM2: 100_000 };

type Priced = Pick<Offer, 'dealType' | 'propertyType' | 'price' | 'areaM2'>;

export function checkPriceIsPossible(offer: Priced, isInMoscow: boolean): void {
  const { dealType, propertyType, price, areaM2 } = offer;
  const bounds = POSSIBLE_PRICES[propertyType]?.[dealType];
  if (!bounds) return;
  const min = isInMoscow ? bounds.minInMoscow : bounds.minElsewhere;
  const sizedMax = (areaM2 ?? Infinity) * (bounds.maxPerM2 ?? Infinity);
  const max = Math.round(Math.min(bounds.max, sizedMax));
  if (price >= min && price <= max) return;
  const [side, bound] = price < min ? ['under', min] : ['over', max];
  throw new OfferFault(
    'doubtful-price',
    `price ${price} is ${side} the ${bound} that this ${propertyType} for ${dealType} could cost; ` +
      'check its unit and its deal type',
  );
}

/** A penthouse with one room costs what its size does. At a small flat's price, 495 m² is 49.5. */
export function isTooLargeForOneRoom(offer: Priced, rooms: number | null): boolean {
  const { dealType, propertyType, price, areaM2 } = offer;
  const isOneRoomFlat = rooms === 1 && POSSIBLE_PRICES[propertyType] === BOUNDS.flat;
  if (!isOneRoomFlat || dealType !== 'sale' || !areaM2) return false;
  return areaM2 > LARGE_FOR_ONE_ROOM.areaM2 && price / areaM2 < LARGE_FOR_ONE_ROOM.minPricePerM2;
}
