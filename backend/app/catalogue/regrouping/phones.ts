import { AGENCY_PHONE_LISTINGS } from '@kvartal/shared';
import type { Transaction } from '../../db/store.ts';
import { enqueue } from '../../repositories/id-queues.ts';
import {
  changeAgencyPhones,
  findAgencyPhones,
  findBusyPhones,
  findPublishersWithPhones,
  selectListingsByPrivatePhones,
} from '../../repositories/offer-phones.ts';
import { refreshSeller } from '../own-listings.ts';
import type { Plan } from './plan.ts';

export interface PhoneMoves {
  /** They may be on more listings than before. */
  gained: Set<string>;
  lost: Set<string>;
}

/**
 * Applies the five-listing rule to phones whose listings have changed. It queues the listings whose
 * badges that changes, and those which were planned before another transaction changed theirs.
 */
export async function applyPhoneRule(
  transaction: Transaction,
  { gained, lost }: PhoneMoves,
  assumed?: Pick<Plan, 'phones' | 'agencyPhones'>,
): Promise<void> {
  const { db } = transaction;
  const moved = [...gained, ...lost];
  const agencies = await findAgencyPhones(db, [...new Set([...moved, ...(assumed?.phones ?? [])])]);
  const rising = [...gained].filter((phone) => !agencies.has(phone));
  const falling = [...lost].filter((phone) => agencies.has(phone));
  const busy = new Set(await findBusyPhones(db, [...rising, ...falling], AGENCY_PHONE_LISTINGS));
  const added = rising.filter((phone) => busy.has(phone));
  const dropped = falling.filter((phone) => !busy.has(phone));
  const misjudged = assumed?.phones.filter(
    (phone) => agencies.has(phone) !== assumed.agencyPhones.has(phone),
  );
  const flipped = [...added, ...dropped, ...(misjudged ?? [])];
  if (flipped.length > 0) {
    await changeAgencyPhones(db, added, dropped);
    await enqueue(db, 'staleListings', selectListingsByPrivatePhones(db, flipped));
  }
  for (const userId of await findPublishersWithPhones(db, moved))
    await refreshSeller(transaction, userId);
}
