import { HOME_FIELDS } from '@kvartal/shared';
import type { Transaction } from '../../db/store.ts';
import type { ListingRow } from '../../db/tables/catalogue.ts';
import { saveEstimates } from '../../repositories/estimates.ts';
import { findListing } from '../../repositories/listings.ts';

/** Call it before an edit is saved. A home that is described anew has no estimate until the next refresh. */
export async function dropOutdatedEstimate(
  transaction: Transaction,
  id: number,
  edit: Partial<ListingRow>,
): Promise<void> {
  const stored = await findListing(transaction.db, id);
  if (HOME_FIELDS.some((field) => field in edit && edit[field] !== stored?.[field]))
    await saveEstimates(transaction, { rows: [], dropped: [id], moved: [id] });
}
