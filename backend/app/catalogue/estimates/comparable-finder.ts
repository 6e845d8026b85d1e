import {
  areaCost,
  distanceCost,
  HomeTable,
  MAX_AREA_GAP,
  reachKmOf,
  ROLES,
  Shortlist,
} from '@kvartal/shared';
import { partitionPoint } from '../../search/sorting.ts';
import { cellBeside, cellKmOf, CELLS_IN_REACH, marketOfCell } from './cells.ts';
import type { Layout, Survey } from './survey.ts';

/** A tower may have thousands of flats of one size, and any of them will do. */
const MAX_STEPS = 48;

const OFFSETS = Array.from({ length: 2 * CELLS_IN_REACH + 1 }, (_, at) => at - CELLS_IN_REACH);
const cellsBetween = (offset: number) => Math.max(0, Math.abs(offset) - 1);
/** The cells around one, nearest first. No two of their points are less than `gap` cells apart. */
const SURROUNDINGS = OFFSETS.flatMap((east) =>
  OFFSETS.map((north) => ({
    east,
    north,
    gap: Math.hypot(cellsBetween(east), cellsBetween(north)),
  })),
)
  .filter(({ gap }) => gap < CELLS_IN_REACH)
  .sort((a, b) => a.gap - b.gap || Math.hypot(a.east, a.north) - Math.hypot(b.east, b.north));

/** A cell's comparables, as places in the layout. */
interface Stock {
  start: number;
  end: number;
  east: number;
  north: number;
  gap: number;
}

/** Searches outwards on the map and in area, until nothing farther could be more alike. */
export class ComparableFinder {
  readonly table: HomeTable;
  private key = -1;
  /** The cells around `key` that have comparables, found as they are needed. */
  private stocks: Stock[] = [];
  private lookedAt = 0;

  constructor(
    private readonly survey: Survey,
    private readonly layout: Layout,
  ) {
    this.table = new HomeTable(survey.values);
  }

  /** Quickest when the homes of one cell are asked for one after another. */
  comparablesOf(home: number): number[] {
    const { table } = this;
    const key = this.survey.cells[home]!;
    if (key !== this.key) [this.key, this.stocks, this.lookedAt] = [key, [], 0];
    const market = marketOfCell(key);
    const cellKm = cellKmOf(market);
    const list = new Shortlist(table, home, reachKmOf(market));
    const [east, north] = [table.east(home) / cellKm, table.north(home) / cellKm];
    for (let at = 0; ; at++) {
      const stock = this.stocks[at] ?? this.nextStock();
      if (!stock || distanceCost(stock.gap * cellKm) > list.worstCost) break;
      const [across, up] = [cellsTo(east, stock.east), cellsTo(north, stock.north)];
      const leastCost = distanceCost(Math.sqrt(across * across + up * up) * cellKm);
      if (leastCost <= list.worstCost) this.offerStock(stock, home, leastCost, list);
    }
    return list.comparables();
  }

  private nextStock(): Stock | null {
    const { keys, starts, homes } = this.layout;
    const { roles } = this.survey;
    while (this.lookedAt < SURROUNDINGS.length) {
      const { east, north, gap } = SURROUNDINGS[this.lookedAt++]!;
      const key = cellBeside(this.key, east, north);
      const cell = partitionPoint(keys.length, (at) => keys[at]! < key);
      if (keys[cell] !== key) continue;
      const start = starts[cell]!;
      const isComparable = (at: number) => roles[homes[start + at]!] === ROLES.comparable;
      const end = start + partitionPoint(starts[cell + 1]! - start, isComparable);
      const stock = { start, end, east, north, gap };
      this.stocks.push(stock);
      return stock;
    }
    return null;
  }

  private offerStock({ start, end }: Stock, home: number, leastCost: number, list: Shortlist) {
    const { table } = this;
    const { homes } = this.layout;
    const area = table.logArea(home);
    let above =
      start + partitionPoint(end - start, (at) => table.logArea(homes[start + at]!) < area);
    let below = above - 1;
    for (let steps = 0; steps < MAX_STEPS; steps++) {
      const over = above < end ? table.logArea(homes[above]!) - area : Infinity;
      const under = below >= start ? area - table.logArea(homes[below]!) : Infinity;
      const gap = Math.min(over, under);
      if (gap > MAX_AREA_GAP || leastCost * areaCost(gap) > list.worstCost) return;
      list.offer(homes[over <= under ? above++ : below--]!);
    }
  }
}

/** From a position to the nearest edge of the cell that is `offset` cells from its own. */
function cellsTo(position: number, offset: number): number {
  const within = position - Math.floor(position);
  return Math.max(0, offset - within, within - offset - 1);
}
