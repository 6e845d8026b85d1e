import { sql } from 'kysely';
import { groupBy } from '../core/lists.ts';
import { insertRows, numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { ObservationRow } from '../db/tables/offers.ts';

/** By offer, in the order of writing. */
export async function findObservations(db: Db, offerIds: readonly number[]) {
  const rows = await db
    .selectFrom('observations')
    .selectAll()
    .where('offerId', 'in', numberList(db, offerIds))
    .orderBy('offerId')
    .orderBy('position')
    .execute();
  return groupBy(rows, ({ offerId }) => offerId);
}

export function insertObservations(db: Db, rows: readonly ObservationRow[]): Promise<void> {
  return insertRows(db, 'observations', rows);
}

export async function deleteObservations(db: Db, offerIds: readonly number[]): Promise<void> {
  await db.deleteFrom('observations').where('offerId', 'in', numberList(db, offerIds)).execute();
}

export async function findOffersLapsedBy(db: Db, runId: number): Promise<number[]> {
  const rows = await db
    .selectFrom('observations')
    .select('offerId')
    .where('kind', '=', sql.lit('lapsed'))
    .where('runId', '=', runId)
    .execute();
  return rows.map(({ offerId }) => offerId);
}
