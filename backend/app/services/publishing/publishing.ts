import {
  ensureOwned,
  ensureRoomFor,
  nextListingState,
  revisePhotos,
  reviseStatement,
  statementOf,
  type ListingDetail,
  type ListingSummary,
  type OwnerMove,
  type OwnListingChange,
  type OwnListingInput,
} from '@kvartal/shared';
import type { Store, Transaction } from '../../db/store.ts';
import {
  saveOwnership,
  listOwnedListings,
  setDeclaredSellerType,
} from '../../repositories/users/own-listings.ts';
import { queuePhotoSweep } from '../../repositories/users/photo-sweeps.ts';
import type { Context } from '../context.ts';
import { summariserFor } from '../../catalogue/summary.ts';
import { listingRow, openListing } from '../listing-access.ts';
import {
  eraseListings,
  recordHistory,
  recordMove,
  refreshSeller,
  restate,
  saveDraft,
  setPhotos,
} from '../../catalogue/own-listings.ts';
import { sweepPhotos } from '../photos/photos.ts';
import { writeAs, type Caller } from '../accounts/sessions.ts';

export async function listingsOf(store: Store, caller: Caller): Promise<ListingSummary[]> {
  const rows = await listOwnedListings(store.reader, caller.id);
  return rows.map(await summariserFor(store.reader, caller));
}

/** `work` gives the id of the listing that it changed. */
function writeListing(
  store: Store,
  caller: Caller,
  work: (transaction: Transaction) => Promise<number>,
): Promise<ListingDetail> {
  return writeAs(store, caller, async (transaction) => {
    const id = await work(transaction);
    await refreshSeller(transaction, caller.id);
    return openListing(transaction.db, caller, String(id));
  });
}

export function createListing(
  { store, gazetteer }: Context,
  caller: Caller,
  input: OwnListingInput,
): Promise<ListingDetail> {
  const statement = statementOf(input);
  const { clientId = null } = input;
  return writeListing(store, caller, async (transaction) => {
    const { db } = transaction;
    const owned = await listOwnedListings(db, caller.id);
    const earlier = owned.find((row) => clientId !== null && row.clientId === clientId);
    // A late repeat must not undo what was edited after publishing.
    if (earlier && earlier.state !== 'draft') return earlier.id;
    if (!earlier) ensureRoomFor('listings, drafts included', owned.length);

    const id = earlier?.id ?? (await transaction.reserveIds('listings'));
    await saveDraft(
      transaction,
      gazetteer,
      { id, ownerUserId: caller.id, photos: earlier?.photos },
      statement,
    );
    await saveOwnership(db, {
      listingId: id,
      userId: caller.id,
      clientId,
      declaredSellerType: statement.sellerType,
    });
    return id;
  });
}

export async function changeListing(
  context: Context,
  caller: Caller,
  id: string,
  change: OwnListingChange,
): Promise<ListingDetail> {
  const changed = await writeListing(context.store, caller, async (transaction) => {
    const { db } = transaction;
    const current = ensureOwned(caller, await openListing(db, caller, id));
    const listingId = Number(current.id);
    const wasPublished = current.priceEvents.length > 0;
    const statement = reviseStatement(current, change, wasPublished);
    await restate(
      transaction,
      context.gazetteer,
      { id: listingId, state: current.state },
      statement,
    );
    await setPhotos(transaction, listingId, revisePhotos(current.photos, change.photos));
    if (change.sellerType) await setDeclaredSellerType(db, listingId, change.sellerType);
    if (change.photos) await queuePhotoSweep(db, listingId);
    if (wasPublished && statement.price !== current.price) {
      await recordHistory(transaction, { id: listingId, price: statement.price }, 'priceChanged');
    }
    return listingId;
  });
  if (change.photos) await sweepPhotos(context);
  return changed;
}

export function moveListing(
  { store, gazetteer }: Context,
  caller: Caller,
  id: string,
  move: OwnerMove,
): Promise<ListingDetail> {
  return writeListing(store, caller, async (transaction) => {
    const listing = ensureOwned(caller, await listingRow(transaction.db, id));
    const state = nextListingState(listing.state, move);
    if (state === listing.state) return listing.id;
    if (state === 'active') {
      const owned = await listOwnedListings(transaction.db, caller.id);
      ensureRoomFor('active listings', owned.filter((row) => row.state === 'active').length);
    }
    await recordMove(transaction, gazetteer, listing, move);
    return listing.id;
  });
}

export async function deleteListing(context: Context, caller: Caller, id: string): Promise<void> {
  await writeAs(context.store, caller, async (transaction) => {
    const listing = ensureOwned(caller, await listingRow(transaction.db, id));
    await eraseListings(transaction, [listing.id]);
    await refreshSeller(transaction, caller.id);
  });
  await sweepPhotos(context);
}
