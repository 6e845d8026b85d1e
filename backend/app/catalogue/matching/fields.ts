import {
  hasTrait,
  sellerKey,
  type DealKind,
  type Located,
  type Offer,
  type PropertyKind,
} from '@kvartal/shared';
import { lookUpKey } from '../../core/hash.ts';
import type { AddressReading } from '../../places/index.ts';

/** What merging compares, each in the form in which it is compared. Unknown values are left out. */
export interface MatchFields {
  dealType: DealKind;
  propertyType: PropertyKind;
  areaM2?: number;
  landM2?: number;
  rooms?: number;
  floor?: number;
  /** Only if it has a house number. */
  address?: string;
  /** Only the site's own pin, or the building's point. */
  point?: { lat: number; lng: number; isPin: boolean };
  unitNumber?: string;
  cadastralNumber?: string;
  share?: number;
  sellerName?: string;
  /** Of the description. */
  textKey?: number;
}

function shareOf(fraction: string): number {
  const [numerator, denominator] = fraction.split('/');
  return Number(numerator) / Number(denominator);
}

export function matchFieldsOf(
  offer: Offer,
  address: AddressReading,
  { lat, lng, precision }: Located,
): MatchFields {
  const { dealType, propertyType, facts } = offer;
  const rooms = hasTrait(propertyType, 'rooms') ? offer.rooms : null;
  const floor = hasTrait(propertyType, 'floor') ? offer.floor : null;
  const exact = lat !== null && lng !== null && (precision === 'pin' || precision === 'house');
  const unitNumber = offer.unitNumber ?? address.plotNumber;
  return {
    dealType,
    propertyType,
    areaM2: offer.areaM2 || undefined,
    landM2: (hasTrait(propertyType, 'land') && offer.landM2) || undefined,
    rooms: rooms ?? undefined,
    // Sites write a semi-basement as 0 or as −1.
    floor: floor === -1 ? 0 : (floor ?? undefined),
    address: (address.key && offer.address) ?? undefined,
    point: exact ? { lat, lng, isPin: precision === 'pin' } : undefined,
    unitNumber: unitNumber?.toLowerCase().replace(/^[№0\s]+|\s/g, '') || undefined,
    cadastralNumber: offer.cadastralNumber?.match(/[1-9]\d*/g)?.join(':'),
    share: facts.shareFraction ? shareOf(facts.shareFraction) : undefined,
    sellerName: sellerKey(offer.sellerName),
    textKey: offer.description ? lookUpKey(offer.description) : undefined,
  };
}
