import {
  because,
  fromMessage,
  hasTrait,
  M2_PER_SOTKA,
  ownListingSchema,
  parseTypedAmount,
  parseTypedNumber,
  phoneText,
  pointOf,
  PROPERTY_KIND_RULES,
  toHundredths,
  WITH_REASONS,
  type EditableListing,
  type OwnListingInput,
  type PropertyKind,
} from '@kvartal/shared';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { DraftValues } from '@/stores/draft-schema';
import { factTextsOf, readFacts } from './fact-values';

/** An empty field is unknown. An unreadable one is NaN, which the schema refuses. */
function read(text: string, parse = parseTypedNumber): number | null {
  return text.trim() === '' ? null : (parse(text) ?? NaN);
}

const scaled = (value: number | null, factor: number) => value && toHundredths(value * factor);

const m2PerAreaUnit = (kind: PropertyKind) =>
  PROPERTY_KIND_RULES[kind].areaUnit === 'sotka' ? M2_PER_SOTKA : 1;

/** The price buys the share, so the area that counts is the whole area times the fraction. */
function readShare(typedFraction: string, wholeAreaM2: number) {
  const shareFraction = typedFraction.replace(/\s/g, '');
  const [part = NaN, whole = NaN] = shareFraction.split('/').map(Number);
  if (!(part < whole)) return { areaM2: wholeAreaM2, facts: { shareFraction: '' } };
  return {
    areaM2: toHundredths((wholeAreaM2 * part) / whole),
    facts: { shareFraction, wholeAreaM2 },
  };
}

/** Fields that the type hides keep their text, in case the user switches back, and are not sent. */
export function toListingInput(values: DraftValues): OwnListingInput {
  const { dealType, propertyType, address, point, description, contactPhone, sellerType } = values;
  const hasFloor = hasTrait(propertyType, 'floor');
  const hasLand = hasTrait(propertyType, 'land');
  const area = scaled(read(values.areaM2), m2PerAreaUnit(propertyType)) ?? NaN;
  const share = propertyType === 'share' ? readShare(values.facts.shareFraction ?? '', area) : null;
  return {
    dealType,
    propertyType,
    price: read(values.price, parseTypedAmount) ?? NaN,
    areaM2: share?.areaM2 ?? area,
    landM2: hasLand ? scaled(read(values.landM2), M2_PER_SOTKA) : null,
    rooms: hasTrait(propertyType, 'rooms') ? values.rooms : null,
    floor: hasFloor ? read(values.floor) : null,
    floorsTotal: hasFloor || hasLand ? read(values.floorsTotal) : null,
    facts: { ...readFacts(values), ...share?.facts },
    address,
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
    description,
    contactPhone,
    sellerType,
  };
}

/** The schema's limits are in m², and land is typed in sotki. */
function inTypedUnits(message: string, kind: PropertyKind): string {
  const { reason, values } = fromMessage(message);
  const isLand = reason === 'landRange' || (reason === 'areaRange' && m2PerAreaUnit(kind) > 1);
  if (!isLand) return message;
  return because('sotkaRange', {
    min: Number(values.min) / M2_PER_SOTKA,
    max: Number(values.max) / M2_PER_SOTKA,
  });
}

export const draftValuesSchema = z.custom<DraftValues>().transform((values, context) => {
  const { data, error } = ownListingSchema.safeParse(toListingInput(values), WITH_REASONS);
  for (const { path, message } of error?.issues ?? [])
    context.addIssue({ code: 'custom', path, message: inTypedUnits(message, values.propertyType) });
  return data ?? z.NEVER;
});
export type CheckedListing = z.output<typeof draftValuesSchema>;
export type EditorControl = Control<DraftValues, unknown, CheckedListing>;

/** Three decimals would read as a thousands group, so they get a fourth. */
function typed(value: number | null | undefined, perUnit = 1): string {
  if (value == null) return '';
  return String(Number((value / perUnit).toFixed(4))).replace(/\.\d{3}$/, '$&0');
}

/** The editor's fields for a listing, or for as much of one as is known. */
export function toDraftValues(listing: Partial<EditableListing>): DraftValues {
  const { dealType = 'sale', propertyType = 'flat', facts = {}, lat = null, lng = null } = listing;
  const area = propertyType === 'share' ? facts.wholeAreaM2 : listing.areaM2;
  return {
    dealType,
    propertyType,
    price: typed(listing.price),
    areaM2: typed(area, m2PerAreaUnit(propertyType)),
    landM2: typed(listing.landM2, M2_PER_SOTKA),
    rooms: listing.rooms ?? null,
    floor: typed(listing.floor),
    floorsTotal: typed(listing.floorsTotal),
    facts: factTextsOf(facts, typed),
    address: listing.address ?? '',
    point: pointOf({ lat, lng }),
    description: listing.description ?? '',
    contactPhone: phoneText(listing.contactPhone ?? ''),
    sellerType: listing.sellerType ?? 'owner',
  };
}
