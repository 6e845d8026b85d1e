import { ensureSplittable, refusal, type Split } from '@kvartal/shared';
import { splitOffer } from '../../catalogue/corrections.ts';
import { OperatorError } from '../../core/operator-error.ts';
import type { Store } from '../../db/store.ts';
import { openListing } from '../listing-access.ts';
import type { Caller } from '../accounts/sessions.ts';

/** The listing's reports stay open, since more of its offers may be for other homes. */
export async function splitOff(
  store: Store,
  moderator: Caller,
  listingId: string,
  offerId: string,
): Promise<Split> {
  ensureSplittable(await openListing(store.reader, moderator, listingId), offerId);
  try {
    const { to } = await splitOffer(store, offerId);
    return { listingId: String(to) };
  } catch (error) {
    // Another split or a run came between the check and the write.
    throw error instanceof OperatorError ? refusal('onlyOffer') : error;
  }
}
