import { setTimeout as sleep } from 'node:timers/promises';
import { insertRows } from '../../db/bulk.ts';
import type { Store } from '../../db/store.ts';
import type { BuildingRow, PlaceTables, SpotRow } from '../../db/tables/places.ts';
import { findPlaceRows, PLACE_EDITIONS, PLACE_REVISIONS } from '../../repositories/places.ts';

export interface SaveCounts {
  added: number;
  updated: number;
  /** Inputs outside the region, with no usable name, or with a point that is not believed. */
  skipped: number;
}

const ROWS_PER_WRITE = 2000;
/** Lets other processes' writes in between two of ours. */
const PAUSE_MS = 10;

export type Draft<Table extends keyof PlaceTables> = Omit<PlaceTables[Table], 'revision'> & {
  id: string;
};

/** The row to store in place of one with the same id, or null to keep that one. */
type Update<Row> = (row: Row, stored: Row) => Row | null;

const differs = (row: object, stored: object) =>
  Object.entries(row).some(([name, value]) => value !== Reflect.get(stored, name));

export const ifDifferent = <Row extends object>(row: Row, stored: Row) =>
  differs(row, stored) ? row : null;

/** What is learned must be twice as well attested to move, so that points hold still between runs. */
export function ifBetter<Row extends SpotRow>(row: Row, stored: Row): Row | null {
  if (row.imported !== stored.imported) return row.imported ? row : null;
  if (row.imported) return row.weight >= stored.weight ? ifDifferent(row, stored) : null;
  return row.weight >= Math.max(1, stored.weight * 2) ? row : null;
}

/** One file may have the better points, and another the years and walls. */
export function updateBuilding(row: BuildingRow, stored: BuildingRow): BuildingRow | null {
  const updated = {
    ...(ifBetter(row, stored) ?? stored),
    yearBuilt: row.yearBuilt ?? stored.yearBuilt,
    material: row.material ?? stored.material,
  };
  return ifDifferent(updated, stored);
}

export async function writeRows<Table extends keyof PlaceTables>(
  store: Store,
  table: Table,
  rows: Draft<Table>[],
  update: Update<Draft<Table>>,
  counts: SaveCounts,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_WRITE) {
    const batch = rows.slice(start, start + ROWS_PER_WRITE);
    if (start > 0) await sleep(PAUSE_MS);
    await store.write(async (transaction) => {
      const found = await findPlaceRows(
        transaction.db,
        table,
        batch.map(({ id }) => id),
      );
      const stored = new Map(found.map((row) => [row.id, row]));
      let changed = batch.flatMap((row) => {
        const old = stored.get(row.id);
        return (old ? update(row, old) : row) ?? [];
      });
      if (changed.length === 0) return;
      for (const { id } of changed) counts[stored.has(id) ? 'updated' : 'added']++;
      const isLearned =
        table === 'sharedPins' || changed.every((row) => 'imported' in row && row.imported === 0);
      if (!isLearned) await transaction.reserveIds(PLACE_EDITIONS);
      if (table !== 'buildings') {
        const first = await transaction.reserveIds(PLACE_REVISIONS, changed.length);
        changed = changed.map((row, index) => ({ ...row, revision: first + index }));
      }
      await insertRows<keyof PlaceTables>(
        transaction.db,
        table,
        changed as PlaceTables[Table][],
        'id',
      );
    });
  }
}
