import { AGENCY_PHONE_LISTINGS } from '@kvartal/shared';
import type { Transaction } from '../../db/store.ts';
import { enqueue } from '../../repositories/id-queues.ts';
import {
  changeAgencyMarks,
  findAgencyMarks,
  findBusyMarks,
  findPublishersWithPhones,
  isPhone,
  selectListingsJudgedBy,
} from '../../repositories/seller-marks.ts';
import { refreshSeller } from '../own-listings.ts';
import type { Plan } from './plan.ts';

export interface MarkMoves {
  /** They may be on more listings than before. */
  gained: Set<string>;
  lost: Set<string>;
}

/**
 * Applies the five-listing rule to the phones and organisations' names whose listings have changed.
 * It queues the listings whose cards that changes, and those which were planned before another
 * transaction changed theirs.
 */
export async function applyFiveListingRule(
  transaction: Transaction,
  { gained, lost }: MarkMoves,
  assumed?: Pick<Plan, 'marks' | 'agencyMarks'>,
): Promise<void> {
  const { db } = transaction;
  const moved = [...gained, ...lost];
  const agencies = await findAgencyMarks(db, [...new Set([...moved, ...(assumed?.marks ?? [])])]);
  const rising = [...gained].filter((mark) => !agencies.has(mark));
  const falling = [...lost].filter((mark) => agencies.has(mark));
  const busy = new Set(await findBusyMarks(db, [...rising, ...falling], AGENCY_PHONE_LISTINGS));
  const added = rising.filter((mark) => busy.has(mark));
  const dropped = falling.filter((mark) => !busy.has(mark));
  const misjudged = assumed?.marks.filter(
    (mark) => agencies.has(mark) !== assumed.agencyMarks.has(mark),
  );
  const flipped = [...added, ...dropped, ...(misjudged ?? [])];
  if (flipped.length > 0) {
    await changeAgencyMarks(db, added, dropped);
    await enqueue(db, 'staleListings', selectListingsJudgedBy(db, flipped));
  }
  for (const userId of await findPublishersWithPhones(db, moved.filter(isPhone)))
    await refreshSeller(transaction, userId);
}
