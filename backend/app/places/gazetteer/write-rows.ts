import { setTimeout as sleep } from 'node:timers/promises';
import { insertRows } from '../../db/bulk.ts';
import type { Store } from '../../db/store.ts';
import type { PlaceTables, SpotRow } from '../../db/tables/places.ts';
import { findPlaceRows, PLACE_EDITIONS } from '../../repositories/places.ts';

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

export const differs = (row: object, stored: object) =>
  Object.entries(row).some(([name, value]) => value !== Reflect.get(stored, name));

/** What is learned must be twice as well attested to move, so that points hold still between runs. */
export function supersedes(row: SpotRow, stored: SpotRow): boolean {
  if (row.imported !== stored.imported) return row.imported === 1;
  return row.imported
    ? row.weight >= stored.weight && differs(row, stored)
    : row.weight >= Math.max(1, stored.weight * 2);
}

export async function writeRows<Table extends keyof PlaceTables>(
  store: Store,
  table: Table,
  rows: Draft<Table>[],
  replaces: (row: Draft<Table>, stored: PlaceTables[Table]) => boolean,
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
      let changed = batch.filter((row) => {
        const old = stored.get(row.id);
        return !old || replaces(row, old);
      });
      if (changed.length === 0) return;
      for (const { id } of changed) counts[stored.has(id) ? 'updated' : 'added']++;
      const isLearned = changed.every((row) => 'imported' in row && row.imported === 0);
      if (!isLearned) await transaction.reserveIds(PLACE_EDITIONS);
      if (table !== 'buildings') {
        const first = await transaction.reserveIds('placeRevisions', changed.length);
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
