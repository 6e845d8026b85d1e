import { OperatorError } from '../core/operator-error.ts';
import { withRunLock } from './lock.ts';
import { CatalogueWriter } from './writer.ts';
import type { StoredOffer } from './stored-offer.ts';
import type { ProgressListener } from '../core/progress.ts';
import type { Store, Transaction } from '../db/store.ts';
import type { EventRow, ListingRow } from '../db/tables/catalogue.ts';
import { deleteEvents, findEvents } from '../repositories/events.ts';
import { updateListing } from '../repositories/listing-writes.ts';
import { findListing, parseRowId } from '../repositories/listings.ts';
import { findListingOfOffer } from '../repositories/offers.ts';
import { recordHistory, refreshSeller } from './own-listings.ts';

/** Hidden listings do not count for the five-listing rule, so hiding can change other badges. */
async function setHidden(transaction: Transaction, id: number, hidden: boolean): Promise<void> {
  await updateListing(transaction, id, { state: hidden ? 'hidden' : 'active' });
  const revision = await new CatalogueWriter().load(transaction.db, [id]);
  revision.refresh(id);
  await revision.save(transaction);
}

export async function hideListing(transaction: Transaction, listing: ListingRow): Promise<void> {
  if (listing.ownerUserId === null) return setHidden(transaction, listing.id, true);
  await updateListing(transaction, listing.id, { state: 'hidden' });
  if (listing.state !== 'active') return;
  await recordHistory(transaction, listing, 'removed');
  await refreshSeller(transaction, listing.ownerUserId);
}

/** Gives the listing's new state. A user's listing waits for its owner to put it back on the market. */
export function unhideListing(store: Store, listingId: string): Promise<string> {
  return store.write(async (transaction) => {
    const { db } = transaction;
    const listing = await findListing(db, parseRowId(listingId) ?? 0);
    if (!listing) throw new OperatorError(`There is no listing ${listingId}`);
    const { id, state, origin, sourceCount } = listing;
    if (state !== 'hidden') throw new OperatorError(`Listing ${id} is not hidden: it is ${state}`);
    if (origin === 'aggregated') {
      await setHidden(transaction, id, false);
      return sourceCount > 0 ? 'active' : 'removed';
    }
    const restored = (await findEvents(db, [id])).length > 0 ? 'paused' : 'draft';
    await updateListing(transaction, id, { state: restored });
    return restored;
  });
}

/** Makes the offers one listing with their own events. A line that was cut gets a start and an end. */
function regroup(
  revision: CatalogueWriter,
  listingId: number,
  offers: StoredOffer[],
  events: EventRow[],
  line?: number,
): void {
  const lineOf = new Map<number | null, number>();
  const lastOnLine = new Map<number, { offer: StoredOffer; event: EventRow }>();
  for (const offer of offers) {
    revision.put(offer.with({ listingId, line: line ?? offer.row.line, pinned: 1 }));
    lineOf.set(offer.row.id, line ?? offer.row.line);
  }
  for (const event of events) {
    const [id, ownLine] = [event.offerId, lineOf.get(event.offerId)];
    if (id === null || ownLine === undefined) continue;
    const kind = lastOnLine.has(ownLine) ? event.kind : 'published';
    revision.append({ ...event, listingId, line: ownLine, kind });
    lastOnLine.set(ownLine, { offer: revision.offer({ id, listingId }), event });
  }
  for (const { offer, event } of lastOnLine.values()) {
    if (!offer.live && event.kind !== 'removed')
      revision.record(offer, 'removed', offer.row.updatedAt);
  }
  revision.refresh(listingId);
}

async function split(
  transaction: Transaction,
  offerId: string,
): Promise<{ from: number; to: number }> {
  const { db } = transaction;
  const id = parseRowId(offerId) ?? 0;
  const from = await findListingOfOffer(db, id);
  if (from === null)
    throw new OperatorError(`There is no offer ${offerId}. Use an id from a listing's "sources"`);
  const before = await new CatalogueWriter().load(db, [from]);
  const { offers, events } = before.dossier(from);
  if (offers.length === 1)
    throw new OperatorError(`Offer ${id} is already the only one in listing ${from}`);

  // An offer leaves with its reposts. If there is nothing else, the repost is the wrong merge.
  const offer = before.offer({ id, listingId: from });
  const reposts = offers.filter(({ row }) => row.line === offer.row.line);
  const leaving = reposts.length < offers.length ? reposts : [offer];
  const to = await transaction.reserveIds('listings');
  await deleteEvents(db, [from]);
  const after = new CatalogueWriter();
  regroup(
    after,
    from,
    offers.filter((other) => !leaving.includes(other)),
    events,
  );
  regroup(after, to, leaving, events, leaving[0]?.row.id);
  await after.save(transaction);
  if ((await findListing(db, from))?.state === 'hidden') await setHidden(transaction, to, true);
  return { from, to };
}

/** Moves an offer, with its history, to a listing of its own. */
export function splitOffer(store: Store, offerId: string, onProgress?: ProgressListener) {
  return withRunLock(store, onProgress, () =>
    store.write((transaction) => split(transaction, offerId)),
  );
}
