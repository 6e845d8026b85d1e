import { propertyKindSchema, type DealKind, type PropertyKind } from '../enums.ts';

export type FactUnit = 'm2' | 'm' | 'km' | 'roubles' | 'percent' | 'year' | 'quarter';

interface Scope {
  types: readonly PropertyKind[];
  /** Without one, both deals have the fact. */
  deal?: DealKind;
  /** A term belongs to one seller's price, so it is never taken from an offer at another price. */
  term?: true;
  /** It may have changed since an offer ended, so only current offers speak for it. */
  mayChange?: true;
}

export interface NumberFact extends Scope {
  kind: 'number';
  unit: FactUnit;
  min: number;
  max: number;
  whole?: true;
  /** Part of the home's area, so never more than it. */
  withinArea?: true;
  /** The ends of a range that the sheet asks for. The API takes both, unless it is `none`. */
  filter: 'min' | 'max' | 'range' | 'none';
}

export interface FlagFact extends Scope {
  kind: 'flag';
  /** Cards always say it. Sources mention it only when it holds, so silence counts as no. */
  warning?: true;
  /** The sheet asks for a no as well as a yes. The API always takes both. */
  filter?: 'either';
}

/** One of a fixed list. */
export interface ChoiceFact extends Scope {
  kind: 'choice';
  options: readonly [string, ...string[]];
}

/** A name in its source's spelling. The choices are those that the catalogue holds. */
export interface NameFact extends Scope {
  kind: 'name';
}

/** Such as `1/4`. It has no filter. */
export interface FractionFact extends Scope {
  kind: 'fraction';
}

export type Fact = NumberFact | FlagFact | ChoiceFact | NameFact | FractionFact;

const FLATS = ['flat', 'newbuild'] as const;
const PARTS = ['room', 'share'] as const;
const HOUSES = ['house', 'cottage', 'townhouse'] as const;
const HOMES = [...FLATS, ...PARTS, ...HOUSES] as const;
const BUILDINGS = [...HOMES, 'office'] as const;
const OUT_OF_TOWN = [...HOUSES, 'plot'] as const;
const ANY = propertyKindSchema.options;

const RENT_TERM = { deal: 'rent', term: true } as const;
const UTILITY = { kind: 'flag', types: OUT_OF_TOWN, mayChange: true } as const;
const YEAR = { kind: 'number', unit: 'year', max: 2100, whole: true } as const;
const INNER_AREA = { kind: 'number', unit: 'm2', min: 1, max: 10_000, withinArea: true } as const;

/**
 * Every fact that only some listings have, in the order in which screens list them. The schemas,
 * readers, filters, index, sheet, chips, card, detail and editor all follow this table.
 */
// prettier-ignore
const TABLE = {
  isApartments: { kind: 'flag', types: FLATS, warning: true },
  isAuction: { kind: 'flag', types: ANY, warning: true, term: true },
  vatExcluded: { kind: 'flag', types: ['office'], warning: true, term: true },

  shareFraction: { kind: 'fraction', types: ['share'] },
  wholeAreaM2: { kind: 'number', types: PARTS, unit: 'm2', min: 1, max: 100_000, filter: 'none' },
  kitchenM2: { ...INNER_AREA, types: HOMES, filter: 'min' },
  livingM2: { ...INNER_AREA, types: [...FLATS, ...HOUSES], filter: 'min' },
  ceilingM: { kind: 'number', types: BUILDINGS, unit: 'm', min: 1.8, max: 15, filter: 'min' },
  repair: { kind: 'choice', types: BUILDINGS, mayChange: true, options: ['none', 'cosmetic', 'euro', 'designer'] },
  bathroom: { kind: 'choice', types: HOMES, options: ['combined', 'separate', 'several'] },
  hasBalcony: { kind: 'flag', types: [...FLATS, ...PARTS] },
  furnished: { kind: 'flag', types: BUILDINGS, mayChange: true, filter: 'either' },

  complex: { kind: 'name', types: FLATS },
  completionYear: { ...YEAR, types: ['newbuild'], mayChange: true, min: 1900, filter: 'max' },
  completionQuarter: { kind: 'number', types: ['newbuild'], mayChange: true, unit: 'quarter', min: 1, max: 4, whole: true, filter: 'none' },
  officeClass: { kind: 'name', types: ['office'] },
  yearBuilt: { ...YEAR, types: BUILDINGS, min: 1600, filter: 'range' },
  material: { kind: 'choice', types: BUILDINGS, options: ['panel', 'brick', 'monolith', 'block', 'wood'] },
  hasLift: { kind: 'flag', types: [...FLATS, ...PARTS, 'office'] },
  hasParking: { kind: 'flag', types: BUILDINGS },

  highway: { kind: 'name', types: OUT_OF_TOWN },
  mkadKm: { kind: 'number', types: OUT_OF_TOWN, unit: 'km', min: 0, max: 500, filter: 'max' },
  landStatus: { kind: 'name', types: OUT_OF_TOWN },
  hasGas: UTILITY,
  hasWater: UTILITY,
  hasElectricity: UTILITY,
  hasSewer: UTILITY,

  mortgageAllowed: { kind: 'flag', types: ANY, deal: 'sale', mayChange: true },
  feePct: { kind: 'number', types: ANY, ...RENT_TERM, unit: 'percent', min: 0, max: 300, filter: 'max' },
  deposit: { kind: 'number', types: ANY, ...RENT_TERM, unit: 'roubles', min: 0, max: 10_000_000_000, whole: true, filter: 'max' },
  utilitiesIncluded: { kind: 'flag', types: BUILDINGS, ...RENT_TERM },
  shortTerm: { kind: 'flag', types: BUILDINGS, ...RENT_TERM, filter: 'either' },
  hasWasher: { kind: 'flag', types: HOMES, deal: 'rent', mayChange: true },
  petsAllowed: { kind: 'flag', types: HOMES, deal: 'rent', mayChange: true },
  childrenAllowed: { kind: 'flag', types: HOMES, deal: 'rent', mayChange: true },
} as const satisfies Record<string, Fact>;

/** The table with each row's exact values, from which the types of facts and filters follow. */
export type FactTable = typeof TABLE;
export type FactName = keyof FactTable;

/** The facts whose rows match, as in `FactsWhere<{ kind: 'flag' }>`. */
export type FactsWhere<Row> = {
  [Name in FactName]: FactTable[Name] extends Row ? Name : never;
}[FactName];

export const FACTS: { [Name in FactName]: Extract<Fact, Pick<FactTable[Name], 'kind'>> } = TABLE;
export const FACT_NAMES = Object.keys(TABLE) as FactName[];

export function factsOfKind<Kind extends Fact['kind']>(kind: Kind) {
  return FACT_NAMES.filter((name) => FACTS[name].kind === kind) as FactsWhere<{ kind: Kind }>[];
}

export function hasFact(name: FactName, propertyType: PropertyKind, dealType: DealKind): boolean {
  const { types, deal = dealType } = FACTS[name];
  return deal === dealType && types.includes(propertyType);
}

const namesByType = (deal: DealKind) =>
  new Map(ANY.map((type) => [type, FACT_NAMES.filter((name) => hasFact(name, type, deal))]));
const NAMES = { sale: namesByType('sale'), rent: namesByType('rent') };

export function factNamesOf(propertyType: PropertyKind, dealType: DealKind): readonly FactName[] {
  return NAMES[dealType].get(propertyType)!;
}
