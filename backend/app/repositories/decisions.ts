import { groupBy } from '../core/lists.ts';
import { insertRows, numberList } from '../db/bulk.ts';
import type { Db, Transaction } from '../db/store.ts';
import type { DecisionRow } from '../db/tables/offers.ts';
import { readCounter } from './counters.ts';

export async function findDecisions(db: Db, offerIds: readonly number[]) {
  const rows = await db
    .selectFrom('decisions')
    .selectAll()
    .where('offerId', 'in', numberList(db, offerIds))
    .execute();
  return groupBy(rows, ({ offerId }) => offerId);
}

/** Changes with every decision, made or withdrawn. */
export const decisionsVersion = (db: Db) => readCounter(db, 'decisions');

/** `sides` are lists of offer ids. Only `apart` has more than one. */
export async function saveDecision(
  transaction: Transaction,
  kind: DecisionRow['kind'],
  ...sides: number[][]
): Promise<void> {
  const [id, at] = [await transaction.reserveIds('decisions'), Date.now()];
  const rows = sides.flatMap((ids, side) =>
    ids.map((offerId) => ({ id, offerId, kind, side, at })),
  );
  await insertRows(transaction.db, 'decisions', rows);
}

export async function withdrawHide(transaction: Transaction, offerIds: number[]): Promise<void> {
  const { db } = transaction;
  await transaction.reserveIds('decisions');
  await db
    .deleteFrom('decisions')
    .where('offerId', 'in', numberList(db, offerIds))
    .where('kind', '=', 'hidden')
    .execute();
}
