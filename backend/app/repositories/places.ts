import { textList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { BuildingRow, OutlineRow, PlaceRow, PlaceTables } from '../db/tables/places.ts';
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

export function placesAfter(db: Db, revision: number, limit: number): Promise<PlaceRow[]> {
  return db
    .selectFrom('places')
    .selectAll()
    .where('revision', '>', revision)
    .orderBy('revision')
    .limit(limit)
    .execute();
}

export function outlinesAfter(db: Db, revision: number): Promise<OutlineRow[]> {
  return db
    .selectFrom('outlines')
    .selectAll()
    .where('revision', '>', revision)
    .orderBy('revision')
    .execute();
}

/** Counts the writes of imported places. */
export const PLACE_EDITIONS = 'placeEditions';

export const readPlaceEdition = (db: Db) => readCounter(db, PLACE_EDITIONS);
