import { hasTrait, toHundredths, type PropertyKind } from '@kvartal/shared';
import { LAND_BOUNDS, POSSIBLE_AREAS, type Bounds } from './bounds.ts';
import type { ValueContext } from './context.ts';
import { readFraction } from './fractions.ts';
import { areaOf, hasTwoReadings } from './quantities.ts';
import type { RawOffer } from './raw-offer.ts';
import { isHousePart } from './vocabulary.ts';

/** Agents write a flat's total, living and kitchen areas as 54/32/9. */
const THREE_AREAS = /\/([\d.,]{1,8})\/([\d.,]{1,8})/;
/** The second of two may be either, and is not read. A share's 1/4 has no such total. */
const TWO_AREAS = /^(\d\d[\d.,]{0,6})\/[\d.,]{1,8}/;

type AreaField = 'areaM2' | 'wholeAreaM2' | 'landM2';

function readArea(
  field: AreaField,
  text: string | undefined,
  [min, max]: Bounds,
  context: ValueContext,
): number | null {
  if (!text) return null;
  const areaM2 = areaOf(text.replace(THREE_AREAS, '').replace(TWO_AREAS, '$1'), context.notation);
  if (areaM2 === 0) return null;
  if (areaM2 !== null && areaM2 >= min && areaM2 <= max) return areaM2;
  const problem =
    areaM2 !== null
      ? `is not from ${min} to ${max} m²`
      : hasTwoReadings(text)
        ? 'is ambiguous: write it with no thousands separator and at most two decimals'
        : 'is not a number of m², sotki or hectares';
  return context.drop(field, text, problem);
}

function offeredArea(raw: RawOffer, type: PropertyKind, context: ValueContext) {
  const area = (text?: string) => readArea('areaM2', text, POSSIBLE_AREAS[type], context);
  if (type === 'room') return area(raw.areaM2);
  if (type === 'plot') return area(raw.landM2) ?? area(raw.areaM2 ?? raw.wholeAreaM2);
  if (type !== 'share') return area(raw.areaM2) ?? area(raw.wholeAreaM2);

  const whole = readArea('wholeAreaM2', raw.wholeAreaM2, POSSIBLE_AREAS.house, context);
  if (whole === null) return area(raw.areaM2);
  const fraction = readFraction(raw.shareFraction);
  return fraction && (toHundredths(whole * fraction.value) || null);
}

/** The area of the thing that the price buys, and of its land. */
export function readAreas(raw: RawOffer, type: PropertyKind, context: ValueContext) {
  const hasLand = hasTrait(type, 'land') || type === 'share';
  return {
    areaM2: offeredArea(raw, type, context),
    landM2: hasLand ? readArea('landM2', raw.landM2, LAND_BOUNDS, context) : null,
  };
}

/** Moves areas that a source writes in one field to the fields that they belong to. */
export function withAreasInPlace(raw: RawOffer): RawOffer {
  // A part of a house has its own walls, so its area is its own unless a fraction says otherwise.
  if (isHousePart(raw.propertyType) && !readFraction(raw.shareFraction)) {
    return { ...raw, areaM2: raw.areaM2 ?? raw.wholeAreaM2, wholeAreaM2: undefined };
  }
  const [, living, kitchen] = THREE_AREAS.exec(raw.areaM2 ?? raw.wholeAreaM2 ?? '') ?? [];
  return living
    ? { ...raw, livingM2: raw.livingM2 ?? living, kitchenM2: raw.kitchenM2 ?? kitchen }
    : raw;
}
