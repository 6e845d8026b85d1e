import {
  areaCost,
  distanceCost,
  HomeTable,
  MAX_AREA_GAP,
  reachKmOf,
  TopComparables,
} from '@kvartal/shared';
import { cellBeside, cellKmOf, CELLS_IN_REACH, marketOfCell } from './cells.ts';
import type { Layout, HomeArrays } from './home-arrays.ts';

/** A tower may have thousands of flats of one size, and any of them will do. */
const MAX_STEPS = 32;
/** No farther cell is opened after this many homes. It halves the work, and adds 1% to the errors. */
const MAX_OFFERED = 48;
/** In cells. A home's surroundings are looked up a ring at a time, as they are needed. */
const RINGS = [0, 2, 5, CELLS_IN_REACH];

/** A cell's comparables, as places in the layout, and its offset from the home's cell. */
interface NearCell {
  start: number;
  end: number;
  east: number;
  north: number;
  /** No point of it is nearer to the home's cell than this many cells. */
  gap: number;
}

/** `partitionPoint` takes a function, and calling that would double the cost of a refresh. */
function firstAtLeast(sorted: Uint32Array | Float32Array, from: number, to: number, value: number) {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (sorted[middle]! < value) from = middle + 1;
    else to = middle;
  }
  return from;
}

const lengthOf = (across: number, up: number) => Math.sqrt(across * across + up * up);
const cellsBetween = (offset: number) => Math.max(0, Math.abs(offset) - 1);
const nearestFirst = (a: NearCell, b: NearCell) =>
  a.gap - b.gap || lengthOf(a.east, a.north) - lengthOf(b.east, b.north);

/** From a position in its cell, 0 to 1, to the nearest edge of the cell at `offset`. */
const cellsTo = (within: number, offset: number) =>
  Math.max(0, offset - within, within - offset - 1);

/** Searches outwards on the map and in area, until nothing farther could be more alike, or enough was seen. */
export class ComparableFinder {
  readonly table: HomeTable;
  private key = -1;
  /** The cells around `key`, nearest first, out to `RINGS[ring]`. */
  private nearCells: NearCell[] = [];
  private ring = 0;
  private offered = 0;

  constructor(
    private readonly arrays: HomeArrays,
    private readonly layout: Layout,
  ) {
    this.table = new HomeTable(arrays.values);
  }

  /** Quickest when the homes of one cell are asked for one after another. */
  comparablesOf(home: number): number[] {
    const { table } = this;
    const key = this.arrays.cells[this.layout.rows[home]!]!;
    if (key !== this.key) [this.key, this.nearCells, this.ring] = [key, [], 0];
    const { nearCells } = this;
    this.offered = 0;
    const market = marketOfCell(key);
    const cellKm = cellKmOf(market);
    const list = new TopComparables(table, home, reachKmOf(market));
    const across = table.east(home) / cellKm - Math.floor(table.east(home) / cellKm);
    const up = table.north(home) / cellKm - Math.floor(table.north(home) / cellKm);
    for (let at = 0; ; at++) {
      while (at === nearCells.length) {
        const reached = RINGS[this.ring]!;
        if (reached === CELLS_IN_REACH || distanceCost(reached * cellKm) > list.worstCost)
          return list.comparables();
        this.addRing();
      }
      const nearCell = nearCells[at]!;
      if (this.offered >= MAX_OFFERED || distanceCost(nearCell.gap * cellKm) > list.worstCost)
        return list.comparables();
      const km = lengthOf(cellsTo(across, nearCell.east), cellsTo(up, nearCell.north)) * cellKm;
      const leastCost = distanceCost(km);
      if (leastCost <= list.worstCost) this.offerCell(nearCell, home, leastCost, list);
    }
  }

  private addRing(): void {
    const { keys, starts, comparableEnds } = this.layout;
    const [inner, outer] = [RINGS[this.ring]!, RINGS[++this.ring]!];
    const added: NearCell[] = [];
    for (let north = -outer; north <= outer; north++) {
      const middle = cellBeside(this.key, 0, north);
      let cell = firstAtLeast(keys, 0, keys.length, middle - outer);
      for (; cell < keys.length && keys[cell]! <= middle + outer; cell++) {
        const east = keys[cell]! - middle;
        const gap = lengthOf(cellsBetween(east), cellsBetween(north));
        if (gap >= inner && gap < outer)
          added.push({ start: starts[cell]!, end: comparableEnds[cell]!, east, north, gap });
      }
    }
    this.nearCells.push(...added.sort(nearestFirst));
  }

  private offerCell(
    { start, end }: NearCell,
    home: number,
    leastCost: number,
    list: TopComparables,
  ) {
    const { areas } = this.layout;
    const area = this.table.logArea(home);
    let above = firstAtLeast(areas, start, end, area);
    let below = above - 1;
    for (let steps = 0; steps < MAX_STEPS; steps++) {
      const over = above < end ? areas[above]! - area : Infinity;
      const under = below >= start ? area - areas[below]! : Infinity;
      const gap = over <= under ? over : under;
      if (gap > MAX_AREA_GAP || leastCost * areaCost(gap) > list.worstCost) return;
      this.offered++;
      list.offer(over <= under ? above++ : below--);
    }
  }
}
