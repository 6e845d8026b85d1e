import {
  ensureModeratable,
  QUEUE_LENGTH,
  resumesOnUnhide,
  type ListingSummary,
  type ModeratorAction,
} from '@kvartal/shared';
import { hideListing, restoreListing } from '../../catalogue/corrections.ts';
import { recordMove, refreshSeller } from '../../catalogue/own-listings.ts';
import { summariserFor } from '../../catalogue/summary.ts';
import type { Store, Transaction } from '../../db/store.ts';
import type { ListingRow } from '../../db/tables/catalogue.ts';
import { listHiddenListings, saveHide, takeHide } from '../../repositories/users/hides.ts';
import { listOwnedListings } from '../../repositories/users/own-listings.ts';
import { setReportState } from '../../repositories/users/reports.ts';
import type { Context } from '../context.ts';
import { listingRow } from '../listing-access.ts';

async function hide(transaction: Transaction, listing: ListingRow): Promise<void> {
  if (listing.state === 'hidden') return;
  await saveHide(transaction.db, {
    listingId: listing.id,
    hiddenAt: Date.now(),
    stateBefore: listing.state,
  });
  await hideListing(transaction, listing);
}

async function unhide(
  { gazetteer }: Context,
  transaction: Transaction,
  listing: ListingRow,
): Promise<void> {
  if (listing.state !== 'hidden') return;
  const { db } = transaction;
  const record = await takeHide(db, listing.id);
  await restoreListing(transaction, listing);
  const owner = listing.ownerUserId;
  if (owner === null || !resumesOnUnhide(record, await listOwnedListings(db, owner))) return;
  await recordMove(transaction, gazetteer, listing, 'resume');
  await refreshSeller(transaction, owner);
}

/** Without `reportIds`, a verdict closes all of the listing's reports, and undoing one reopens none. */
export function moderate(
  context: Context,
  id: string,
  action: ModeratorAction,
  reportIds?: string[],
): Promise<void> {
  return context.store.write(async (transaction) => {
    const { db } = transaction;
    const listing = ensureModeratable(await listingRow(db, id));
    if (action === 'hide' || action === 'dismiss')
      await setReportState(db, listing.id, 'resolved', reportIds);
    else await setReportState(db, listing.id, 'open', reportIds ?? []);
    if (action === 'hide') await hide(transaction, listing);
    if (action === 'unhide') await unhide(context, transaction, listing);
  });
}

export async function hiddenListings({ reader }: Store): Promise<ListingSummary[]> {
  const rows = await listHiddenListings(reader, QUEUE_LENGTH);
  return rows.map(await summariserFor(reader, null, rows));
}
