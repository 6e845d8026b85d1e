import type { Db } from '../../db/store.ts';
import type { BuildingRow } from '../../db/tables/places.ts';
import { findBuildings } from '../../repositories/places.ts';

/** About 20 MB, and enough for all of Moscow's blocks of flats. */
const MAX_KEYS = 50_000;

/** The buildings that a run has asked for, since one building's offers come in many batches. */
export class BuildingCache {
  private known = new Map<string, BuildingRow[]>();

  constructor(private readonly db: Db) {}

  /** The answer has at least these keys. */
  async withKeys(keys: string[]): Promise<ReadonlyMap<string, BuildingRow[]>> {
    if (this.known.size > MAX_KEYS) this.known = new Map();
    const { known } = this;
    const found = new Map<string, BuildingRow[]>();
    for (const key of keys) if (!known.has(key)) found.set(key, []);
    if (found.size === 0) return known;
    for (const row of await findBuildings(this.db, 'key', [...found.keys()]))
      found.get(row.key)!.push(row);
    for (const [key, rows] of found) known.set(key, rows);
    return known;
  }
}
