import { textList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { BuildingRow, PlaceTables } from '../db/tables/places.ts';
import { readCounter } from './counters.ts';

export function findPlaceRows<Table extends keyof PlaceTables>(
  db: Db,
  table: Table,
  ids: string[],
): Promise<PlaceTables[Table][]> {
  const from: keyof PlaceTables = table;
  const rows = db.selectFrom(from).selectAll().where('id', 'in', textList(db, ids)).execute();
  return rows as Promise<PlaceTables[Table][]>;
}

export function findBuildings(
  db: Db,
  by: 'key' | 'baseKey',
  keys: string[],
): Promise<BuildingRow[]> {
  return db.selectFrom('buildings').selectAll().where(by, 'in', textList(db, keys)).execute();
}

/** The next rows in the order of their writing. */
export function rowsAfter<Table extends Exclude<keyof PlaceTables, 'buildings'>>(
  db: Db,
  table: Table,
  revision: number,
  limit: number,
): Promise<PlaceTables[Table][]> {
  const from: Exclude<keyof PlaceTables, 'buildings'> = table;
  const rows = db
    .selectFrom(from)
    .selectAll()
    .where('revision', '>', revision)
    .orderBy('revision')
    .limit(limit)
    .execute();
  return rows as Promise<PlaceTables[Table][]>;
}

/** Counts the writes of imported places. */
export const PLACE_EDITIONS = 'placeEditions';

export const readPlaceEdition = (db: Db) => readCounter(db, PLACE_EDITIONS);

/** Numbers the rows that processes keep in memory. */
export const PLACE_REVISIONS = 'placeRevisions';

export const readPlaceRevision = (db: Db) => readCounter(db, PLACE_REVISIONS);
