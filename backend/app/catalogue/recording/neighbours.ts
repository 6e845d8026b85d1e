import type { Db } from '../../db/store.ts';
import type { OfferRow } from '../../db/tables/offers.ts';
import { enqueue } from '../../repositories/id-queues.ts';
import { selectIdsInBlocks } from '../../repositories/members.ts';
import { selectOfferIds } from '../../repositories/offers.ts';
import { blocksAround, joinBlocks } from '../matching/blocks.ts';
import type { MatchFields } from '../matching/fields.ts';

/**
 * For offers that are no longer as these rows have them. One of them may have been all that kept an
 * ended advert nearby from having exactly one successor, so those are matched again.
 */
export async function queueNeighbours(db: Db, rows: Pick<OfferRow, 'fields' | 'addressBlock'>[]) {
  if (rows.length === 0) return;
  const arounds = rows.map((row) =>
    blocksAround(JSON.parse(row.fields) as MatchFields, row.addressBlock),
  );
  const nearby = selectIdsInBlocks(db, joinBlocks(arounds));
  const gone = selectOfferIds(db)
    .where('id', 'in', nearby)
    .where((where) => where.or([where('active', '=', 0), where('lapsed', '=', 1)]));
  await enqueue(db, 'changedOffers', gone);
}
