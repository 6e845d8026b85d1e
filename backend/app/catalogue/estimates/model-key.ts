import type { HomeTable } from '@kvartal/shared';

/** Each market has this many models, each fitted without one share of its homes. */
export const FOLDS = 5;

/** By place and floor, so that a home's copies are left out with it. */
export function foldOf(table: HomeTable, home: number): number {
  const metres = Math.round(table.east(home) * 1000) + Math.round(table.north(home) * 1000);
  return Math.abs(metres + (table.floor(home) || 0)) % FOLDS;
}

/** The model that never saw this home's price. */
export const modelKeyOf = (market: number, fold: number) => market * FOLDS + fold;
