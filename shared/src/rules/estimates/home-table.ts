import type { GeoPoint } from '../../schemas/geo.ts';
import { eastKm, northKm, type DescribedHome } from './markets.ts';
import { traitNumber, TRAITS, type Worths } from './traits.ts';

const EAST = 0;
const NORTH = 1;
const PRICE = 2;
const FLOOR = 3;
const FIRST_TRAIT = 4;
const WIDTH = FIRST_TRAIT + TRAITS.length;
const column = (name: Parameters<typeof traitNumber>[0]) => FIRST_TRAIT + traitNumber(name);
const AREA = column('area');
const NEWBUILD = column('newbuild');

/** Areas are compared as logarithms: this is half as large again. */
export const MAX_AREA_GAP = 0.4;
/** Two adverts this close, on one floor, may be for one home. */
const COPY = { km: 0.1, areaGap: 0.06 };

/** Each of these gaps doubles a home's unlikeness. They are in the units of `TRAITS`. */
const DOUBLING_KM = 0.15;
const DOUBLING_AREA = 0.18;
const DOUBLING = { height: 0.5, newness: 0.33, newbuild: 1, rooms: 3, repair: 6 };
const LIKENESS_COLUMNS = Int32Array.from(
  Object.keys(DOUBLING) as (keyof typeof DOUBLING)[],
  column,
);
const LIKENESS_RATES = Float64Array.from(Object.values(DOUBLING), (gap) => 1 / gap);

export const distanceCost = (km: number) => 1 + km / DOUBLING_KM;
export const areaCost = (gap: number) => 1 + (gap * gap) / (DOUBLING_AREA * DOUBLING_AREA);

/** Homes as rows of numbers, so that a million can be compared. A home is the number of its row. */
export class HomeTable {
  static readonly BYTES_PER_HOME = WIDTH * Float32Array.BYTES_PER_ELEMENT;

  constructor(private readonly values: Float32Array) {}

  static of(listings: readonly (DescribedHome & { price: number })[]): HomeTable {
    const table = new HomeTable(new Float32Array(listings.length * WIDTH));
    listings.forEach((listing, home) => table.set(home, listing));
    return table;
  }

  /** The listing must have a market. */
  set(home: number, listing: DescribedHome & { price: number }): void {
    const { values } = this;
    const at = home * WIDTH;
    values[at + EAST] = eastKm(listing as GeoPoint);
    values[at + NORTH] = northKm(listing as GeoPoint);
    values[at + PRICE] = Math.log(listing.price);
    values[at + FLOOR] = listing.floor ?? NaN;
    for (let trait = 0; trait < TRAITS.length; trait++)
      values[at + FIRST_TRAIT + trait] = TRAITS[trait]!.of(listing);
  }

  /** Moves home `order[n]` to row `n`, with no second table. */
  reorder(order: Uint32Array): void {
    const { values } = this;
    const isPlaced = new Uint8Array(order.length);
    for (let start = 0; start < order.length; start++) {
      if (isPlaced[start]) continue;
      const first = values.slice(start * WIDTH, (start + 1) * WIDTH);
      let to = start;
      for (let from = order[to]!; from !== start; to = from, from = order[to]!) {
        values.copyWithin(to * WIDTH, from * WIDTH, (from + 1) * WIDTH);
        isPlaced[from] = 1;
      }
      values.set(first, to * WIDTH);
    }
  }

  east(home: number): number {
    return this.values[home * WIDTH + EAST]!;
  }

  north(home: number): number {
    return this.values[home * WIDTH + NORTH]!;
  }

  floor(home: number): number {
    return this.values[home * WIDTH + FLOOR]!;
  }

  logPrice(home: number): number {
    return this.values[home * WIDTH + PRICE]!;
  }

  logArea(home: number): number {
    return this.values[home * WIDTH + AREA]!;
  }

  newbuild(home: number): 0 | 1 {
    return this.values[home * WIDTH + NEWBUILD] as 0 | 1;
  }

  /** How much more of a trait a home has than another; 0 if either does not state it. */
  excess(home: number, other: number, trait: number): number {
    return this.difference(home, other, FIRST_TRAIT + trait);
  }

  /** The logarithm of what `other` would ask if it had the traits of `home`. */
  adjustedLogPrice(home: number, other: number, worths: Worths): number {
    const { values } = this;
    const a = home * WIDTH + FIRST_TRAIT;
    const b = other * WIDTH + FIRST_TRAIT;
    let logPrice = this.logPrice(other);
    for (let trait = 0; trait < worths.length; trait++) {
      const excess = values[a + trait]! - values[b + trait]!;
      if (!Number.isNaN(excess)) logPrice += worths[trait]! * excess;
    }
    return logPrice;
  }

  private difference(home: number, other: number, at: number): number {
    return this.values[home * WIDTH + at]! - this.values[other * WIDTH + at]! || 0;
  }

  private gap(home: number, other: number, at: number): number {
    return Math.abs(this.difference(home, other, at));
  }

  km(home: number, other: number): number {
    const east = this.difference(home, other, EAST);
    const north = this.difference(home, other, NORTH);
    return Math.sqrt(east * east + north * north);
  }

  /** It goes by no price, so that a home's own price cannot choose its comparables. */
  mayBeCopies(home: number, other: number): boolean {
    return (
      this.gap(home, other, FLOOR) === 0 &&
      this.gap(home, other, AREA) <= COPY.areaGap &&
      this.km(home, other) <= COPY.km
    );
  }

  /**
   * 1 for a twin next door, and never below the product of `distanceCost` and `areaCost`. Once it is
   * past `limit`, the rest is not counted. A refresh spends most of its time here.
   */
  unlikeness(home: number, other: number, limit = Infinity): number {
    const { values } = this;
    const a = home * WIDTH;
    const b = other * WIDTH;
    const east = values[a + EAST]! - values[b + EAST]!;
    const north = values[a + NORTH]! - values[b + NORTH]!;
    let cost = distanceCost(Math.sqrt(east * east + north * north));
    cost *= areaCost(values[a + AREA]! - values[b + AREA]!);
    for (let at = 0; at < LIKENESS_COLUMNS.length && cost <= limit; at++) {
      const gap = Math.abs(values[a + LIKENESS_COLUMNS[at]!]! - values[b + LIKENESS_COLUMNS[at]!]!);
      if (!Number.isNaN(gap)) cost *= 1 + gap * LIKENESS_RATES[at]!;
    }
    return cost;
  }
}
