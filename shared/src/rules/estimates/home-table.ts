import type { GeoPoint } from '../../schemas/geo.ts';
import { eastKm, northKm, type DescribedHome } from './markets.ts';
import { traitNumber, TRAITS } from './traits.ts';

const [EAST, NORTH, PRICE, FLOOR, FIRST_TRAIT] = [0, 1, 2, 3, 4];
const WIDTH = FIRST_TRAIT + TRAITS.length;
const column = (name: Parameters<typeof traitNumber>[0]) => FIRST_TRAIT + traitNumber(name);
const [AREA, HEIGHT, ROOMS] = [column('area'), column('height'), column('rooms')];
const [NEWNESS, NEWBUILD, REPAIR] = [column('newness'), column('newbuild'), column('repair')];

/** Areas are compared as logarithms: this is half as large again. */
export const MAX_AREA_GAP = 0.4;
/** Two adverts this close, on one floor, may be for one home. */
const COPY = { km: 0.1, areaGap: 0.06 };

/** Each of these gaps makes a home twice as unlike. Height is a logarithm, and newness counts 50 years as 1. */
const DOUBLING = {
  km: 0.15,
  area: 0.18,
  height: 0.5,
  rooms: 3,
  newness: 0.33,
  newbuild: 1,
  repair: 6,
};

export const distanceCost = (km: number) => 1 + km / DOUBLING.km;
export const areaCost = (gap: number) => 1 + (gap * gap) / (DOUBLING.area * DOUBLING.area);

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

  /** How much more of a trait a home has than another; 0 if either does not state it. */
  excess(home: number, other: number, trait: number): number {
    return this.difference(home, other, FIRST_TRAIT + trait);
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

  /** 1 for a twin next door. It is never below the product of `distanceCost` and `areaCost`. */
  unlikeness(home: number, other: number): number {
    return (
      distanceCost(this.km(home, other)) *
      areaCost(this.gap(home, other, AREA)) *
      (1 + this.gap(home, other, HEIGHT) / DOUBLING.height) *
      (1 + this.gap(home, other, ROOMS) / DOUBLING.rooms) *
      (1 + this.gap(home, other, NEWNESS) / DOUBLING.newness) *
      (1 + this.gap(home, other, NEWBUILD) / DOUBLING.newbuild) *
      (1 + this.gap(home, other, REPAIR) / DOUBLING.repair)
    );
  }
}
