import { insertRows, numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import { enqueue } from './id-queues.ts';
import { selectOfferIds } from './offers.ts';

async function queueOffersOn(db: Db, keys: number[]): Promise<void> {
  if (keys.length === 0) return;
  await enqueue(
    db,
    'changedOffers',
    selectOfferIds(db).where('loosePoint', 'in', numberList(db, keys)),
  );
}

/** The offers on a point that is newly crowded are matched again. */
export async function addCrowdedPoints(db: Db, keys: number[], runId: number): Promise<void> {
  const known = await db
    .selectFrom('crowdedPoints')
    .select('key')
    .where('key', 'in', numberList(db, keys))
    .execute();
  const stored = new Set(known.map(({ key }) => key));
  const fresh = keys.filter((key) => !stored.has(key));
  await insertRows(
    db,
    'crowdedPoints',
    fresh.map((key) => ({ key, runId })),
  );
  await queueOffersOn(db, fresh);
}

export async function dropCrowdedPoints(db: Db, runId: number): Promise<void> {
  const rows = await db
    .deleteFrom('crowdedPoints')
    .where('runId', '=', runId)
    .returning('key')
    .execute();
  await queueOffersOn(
    db,
    rows.map(({ key }) => key),
  );
}
