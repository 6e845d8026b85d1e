import { MAX_AREA_GAP, type HomeTable } from './home-table.ts';

export const MAX_COMPARABLES = 10;
/** They take the places of copies. */
const SPARES = 2;

/** The homes most like one home, among those offered. Of two that may be copies, one stays. */
export class TopComparables {
  /** The most alike first. */
  readonly homes: number[] = [];
  private readonly costs: number[] = [];
  /** A home that is less alike than this cannot get in. */
  worstCost = Infinity;

  constructor(
    private readonly table: HomeTable,
    private readonly home: number,
    private readonly reachKm: number,
  ) {}

  offer(other: number): void {
    const { table, home, homes, costs } = this;
    const cost = table.unlikeness(home, other, this.worstCost);
    if (cost > this.worstCost || table.mayBeCopies(home, other)) return;
    if (table.km(home, other) > this.reachKm) return;
    if (Math.abs(table.logArea(home) - table.logArea(other)) > MAX_AREA_GAP) return;

    let at = homes.length;
    while (at > 0 && (costs[at - 1]! - cost || homes[at - 1]! - other) > 0) {
      homes[at] = homes[at - 1]!;
      costs[at] = costs[at - 1]!;
      at--;
    }
    homes[at] = other;
    costs[at] = cost;
    if (homes.length > MAX_COMPARABLES + SPARES) {
      homes.pop();
      costs.pop();
    }
    if (homes.length === MAX_COMPARABLES + SPARES) this.worstCost = costs[homes.length - 1]!;
  }

  comparables(): number[] {
    const kept: number[] = [];
    for (const other of this.homes) {
      if (kept.length === MAX_COMPARABLES) break;
      if (!kept.some((earlier) => this.table.mayBeCopies(earlier, other))) kept.push(other);
    }
    return kept;
  }
}
