import type { PriceFactor } from '../../schemas/estimate.ts';
import type { DescribedHome } from './markets.ts';

interface Trait {
  factor: PriceFactor;
  /** What one more of it adds to the logarithm of a price, until the catalogue shows otherwise. */
  worth: number;
  /** NaN is unknown: a trait adjusts a price only if both homes state it. */
  of(home: DescribedHome): number;
}

const trait = (factor: PriceFactor, worth: number, of: Trait['of']): Trait => ({
  factor,
  worth,
  of,
});

const log = (value: number | null | undefined) => (value ? Math.log(value) : NaN);
const clamp = (least: number, value: number, most: number) =>
  Math.min(most, Math.max(least, value));
const YEAR_2000 = 2000;

/** A home that does not mention it counts as halfway between those with it and those without. */
const yesOrNo = (value: boolean | undefined) => (value === undefined ? 0.5 : +value);

/** What a price is adjusted for. Those that likeness reads come first, to share a cache line. */
const TABLE = {
  area: trait('area', 0.8, ({ areaM2 }) => log(areaM2)),
  height: trait('building', 0.03, ({ floorsTotal }) => log(floorsTotal)),
  rooms: trait('layout', 0, ({ rooms }) => Math.min(rooms ?? NaN, 5)),
  newness: trait('building', 0.1, ({ facts }) => {
    const year = facts.yearBuilt ?? facts.completionYear ?? NaN;
    return (clamp(1955, year, 2050) - YEAR_2000) / 50;
  }),
  newbuild: trait('building', 0, ({ propertyType }) => +(propertyType === 'newbuild')),
  repair: trait('repair', 0.03, ({ facts: { repair } }) =>
    repair ? { none: 0, cosmetic: 1, euro: 2, designer: 3 }[repair] : 1,
  ),
  designer: trait('repair', 0.05, ({ facts }) => +(facts.repair === 'designer')),
  bare: trait('repair', 0, ({ facts }) => +(facts.repair === 'none')),
  largeArea: trait('area', 0, ({ areaM2 }) => Math.max(0, log(areaM2) - Math.log(70))),
  land: trait('land', 0.2, ({ landM2 }) => log(landM2)),
  studio: trait('layout', 0, ({ rooms }) => (rooms === null ? NaN : +(rooms === 0))),
  kitchen: trait('layout', 0.03, ({ facts }) => log(facts.kitchenM2)),
  ceiling: trait('layout', 0.05, ({ facts }) => clamp(2.4, facts.ceilingM ?? NaN, 3.6)),
  floor: trait('floor', 0.01, ({ floor }) => (floor === null ? NaN : log(Math.max(1, floor)))),
  groundFloor: trait('floor', -0.05, ({ floor }) => (floor === null ? NaN : +(floor <= 1))),
  topFloor: trait('floor', -0.02, ({ floor, floorsTotal }) =>
    floor === null || floorsTotal === null ? NaN : +(floor >= floorsTotal),
  ),
  cheapWalls: trait('building', -0.03, ({ facts: { material } }) =>
    material ? +(material !== 'brick' && material !== 'monolith') : NaN,
  ),
  monolith: trait('building', 0, ({ facts: { material } }) =>
    material ? +(material === 'monolith') : NaN,
  ),
  bathrooms: trait('amenities', 0, ({ facts }) => +(facts.bathroom === 'several')),
  balcony: trait('amenities', 0, ({ facts }) => yesOrNo(facts.hasBalcony)),
  furnished: trait('amenities', 0, ({ facts }) => yesOrNo(facts.furnished)),
  gas: trait('amenities', 0, ({ facts }) => yesOrNo(facts.hasGas)),
  utilities: trait('terms', 0, ({ facts }) => yesOrNo(facts.utilitiesIncluded)),
  fee: trait('terms', 0, ({ facts }) => Math.min(facts.feePct ?? NaN, 100) / 100),
};

export const TRAITS = Object.values(TABLE);
export const traitNumber = (name: keyof typeof TABLE) => Object.keys(TABLE).indexOf(name);

/** What each trait is worth, in the order of `TRAITS`. */
export type Worths = readonly number[];
export const USUAL_WORTHS: Worths = TRAITS.map(({ worth }) => worth);
