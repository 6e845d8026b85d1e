import type { z } from 'zod';
import { factNamesOf } from '../../domain/facts/table.ts';
import { hasTrait } from '../../domain/property-types.ts';
import { refusal } from '../../schemas/errors.ts';
import type { ListingFacts } from '../../schemas/facts.ts';
import type { GeoPoint } from '../../schemas/geo.ts';
import type { ownListingSchema } from '../../schemas/own-listing.ts';
import { greatCircleKm, pointOf } from '../geo.ts';
import { isInRegion } from './region.ts';

const ROUNDING_M2 = 0.5;
const MAX_PIN_OFFSET_KM = 2;

type CheckedInput = z.output<typeof ownListingSchema>;

/** All that a publisher has stated about a listing, with null for what they have not. */
export type ListingStatement = ReturnType<typeof statementOf>;

function factsThatFit({ facts = {}, propertyType, dealType }: CheckedInput): ListingFacts {
  const fitting: readonly string[] = factNamesOf(propertyType, dealType);
  return Object.fromEntries(Object.entries(facts).filter(([name]) => fitting.includes(name)));
}

function checkedPoint({ lat = null, lng = null }: CheckedInput) {
  const point = pointOf({ lat, lng });
  if ((lat === null) !== (lng === null)) throw refusal('halfPoint');
  if (point && !isInRegion(point)) throw refusal('outsideRegion');
  return { lat, lng };
}

/** The area is of what the price buys. A share given its flat's area would look many times cheaper. */
function checkedArea({ propertyType, areaM2, facts }: CheckedInput): number {
  if (propertyType !== 'share' || !facts?.shareFraction || !facts.wholeAreaM2) return areaM2;
  const [part = 0, whole = 1] = facts.shareFraction.split('/').map(Number);
  const offBy = Math.abs(areaM2 - (facts.wholeAreaM2 * part) / whole);
  if (part >= whole || offBy > ROUNDING_M2) throw refusal('shareArea');
  return areaM2;
}

/** Drops whatever does not fit the listing's type, such as a plot's rooms. */
export function statementOf(input: CheckedInput) {
  const { dealType, propertyType, price, address, contactPhone, sellerType } = input;
  const hasFloor = hasTrait(propertyType, 'floor');
  const hasLand = hasTrait(propertyType, 'land');
  const keep = (fits: boolean, value: number | null = null) => (fits ? value : null);
  return {
    dealType,
    propertyType,
    price,
    areaM2: checkedArea(input),
    landM2: keep(hasLand, input.landM2),
    rooms: keep(hasTrait(propertyType, 'rooms'), input.rooms),
    floor: keep(hasFloor, input.floor),
    // A house has storeys, though it is on no floor.
    floorsTotal: keep(hasFloor || hasLand, input.floorsTotal),
    facts: factsThatFit(input),
    address,
    ...checkedPoint(input),
    description: input.description ?? '',
    contactPhone,
    sellerType,
  };
}

/** A house that the geocoder knows is where it is, whatever the pin says. */
export function ensurePinNear(house: GeoPoint | null, pin: GeoPoint | null): void {
  const km = house && pin ? greatCircleKm(house, pin) : 0;
  if (km > MAX_PIN_OFFSET_KM) throw refusal('pinFarFromHouse', { km: Math.round(km) });
}
