import type { PropertyKind } from './enums.ts';

export const M2_PER_SOTKA = 100;
export const M2_PER_HECTARE = 10_000;

/** What a property of some types has, and so can be filtered by, edited and compared on. */
export type PropertyTrait =
  'rooms' | 'floor' | 'storeys' | 'notFirstOrLast' | 'newbuildOnly' | 'land';

export interface PropertyKindRules {
  /** How its title is built. */
  title: 'flat' | 'room' | 'share' | 'house' | 'plot' | 'office';
  /** The unit in which its buyers think of its area and unit price. */
  areaUnit: 'm2' | 'sotka';
  /** Its rent is also quoted per m² a year. */
  yearlyRate: boolean;
  traits: readonly PropertyTrait[];
}

const IN_A_BLOCK = ['rooms', 'floor', 'storeys', 'notFirstOrLast'] as const;
const BY_THE_M2 = { areaUnit: 'm2', yearlyRate: false } as const;

const FLAT: PropertyKindRules = {
  ...BY_THE_M2,
  title: 'flat',
  traits: [...IN_A_BLOCK, 'newbuildOnly'],
};

const HOUSE: PropertyKindRules = {
  ...BY_THE_M2,
  title: 'house',
  traits: ['rooms', 'storeys', 'land'],
};

/** The one table that the filters, card, detail, editor and merge all read. */
export const PROPERTY_KIND_RULES: Record<PropertyKind, PropertyKindRules> = {
  flat: FLAT,
  newbuild: FLAT,
  room: { ...BY_THE_M2, title: 'room', traits: IN_A_BLOCK },
  share: { ...BY_THE_M2, title: 'share', traits: IN_A_BLOCK },
  house: HOUSE,
  cottage: HOUSE,
  townhouse: HOUSE,
  plot: { title: 'plot', areaUnit: 'sotka', yearlyRate: false, traits: [] },
  office: { title: 'office', areaUnit: 'm2', yearlyRate: true, traits: ['floor', 'storeys'] },
};

export function hasTrait(kind: PropertyKind, trait: PropertyTrait): boolean {
  return PROPERTY_KIND_RULES[kind].traits.includes(trait);
}

export function isOutOfTown(kind: PropertyKind): boolean {
  return kind === 'plot' || hasTrait(kind, 'land');
}

export function pricePerM2(price: number, areaM2: number | null): number | null {
  return areaM2 ? Math.round(price / areaM2) : null;
}
