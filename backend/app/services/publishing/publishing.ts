import {
  applyEdit,
  ensureOwned,
  ensureRoomFor,
  nextListingState,
  statementOf,
  type ListingDetail,
  type OwnerMove,
  type OwnListingChange,
  type OwnListingInput,
  type OwnSummary,
} from '@kvartal/shared';
import type { Store, Transaction } from '../../db/store.ts';
import {
  saveOwnership,
  listOwnedListings,
  setDeclaredSellerType,
} from '../../repositories/users/own-listings.ts';
import { queuePhotoSweep } from '../../repositories/users/photo-sweeps.ts';
import { unstagePhotos } from '../../repositories/users/staged-photos.ts';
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
import { photoName } from '../photos/addresses.ts';
import { stagedPhotosOf } from '../photos/photos.ts';
import { sweepPhotos } from '../photos/sweep.ts';
import { withStations } from '../travel.ts';
import { writeAs, type Caller } from '../accounts/sessions.ts';

export async function listingsOf(store: Store, caller: Caller): Promise<OwnSummary[]> {
  const rows = await listOwnedListings(store.reader, caller.id);
  const summarise = await summariserFor(store.reader, caller, rows);
  return rows.map((row) => ({ ...summarise(row), clientId: row.clientId }));
}

/** `work` gives the id of the listing that it changed. */
function writeListing(
  context: Context,
  caller: Caller,
  work: (transaction: Transaction) => Promise<number>,
): Promise<ListingDetail> {
  return writeAs(context.store, caller, async (transaction) => {
    const id = await work(transaction);
    await refreshSeller(transaction, caller.id);
    return withStations(context, await openListing(transaction.db, caller, String(id)));
  });
}

export function createListing(
  context: Context,
  caller: Caller,
  input: OwnListingInput,
): Promise<ListingDetail> {
  const statement = statementOf(input);
  const { clientId = null } = input;
  return writeListing(context, caller, async (transaction) => {
    const { db } = transaction;
    const owned = await listOwnedListings(db, caller.id);
    const earlier = owned.find((row) => clientId !== null && row.clientId === clientId);
    // A late repeat must not undo what was edited after publishing.
    if (earlier && earlier.state !== 'draft') return earlier.id;
    if (!earlier) ensureRoomFor('listings, drafts included', owned.length);

    const id = earlier?.id ?? (await transaction.reserveIds('listings'));
    await saveDraft(
      transaction,
      context.gazetteer,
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

/** Gives the listing's id. A move that has already been made changes nothing. */
async function makeMove(
  { gazetteer }: Context,
  transaction: Transaction,
  caller: Caller,
  id: string,
  move: OwnerMove,
): Promise<number> {
  const listing = ensureOwned(caller, await listingRow(transaction.db, id));
  const state = nextListingState(listing.state, move);
  if (state === listing.state) return listing.id;
  if (state === 'active') {
    const owned = await listOwnedListings(transaction.db, caller.id);
    ensureRoomFor('active listings', owned.filter((row) => row.state === 'active').length);
  }
  await recordMove(transaction, gazetteer, listing, move);
  return listing.id;
}

/** Fields, photos and publishing are one transaction, so a refusal of any leaves the listing as it was. */
export async function changeListing(
  context: Context,
  caller: Caller,
  id: string,
  change: OwnListingChange,
): Promise<ListingDetail> {
  const changed = await writeListing(context, caller, async (transaction) => {
    const { db } = transaction;
    const current = ensureOwned(caller, await openListing(db, caller, id));
    const listingId = Number(current.id);
    const staged = change.photos ? await stagedPhotosOf(context, db, listingId) : [];
    const { statement, photos, isRepriced } = applyEdit(current, change, staged);
    await restate(
      transaction,
      context.gazetteer,
      { id: listingId, state: current.state },
      statement,
    );
    if (change.sellerType) await setDeclaredSellerType(db, listingId, change.sellerType);
    if (change.photos) {
      await setPhotos(transaction, listingId, photos);
      await unstagePhotos(db, listingId, photos.map(photoName));
      await queuePhotoSweep(db, listingId);
    }
    if (isRepriced)
      await recordHistory(transaction, { id: listingId, price: statement.price }, 'priceChanged');
    return change.publish ? makeMove(context, transaction, caller, id, 'publish') : listingId;
  });
  if (change.photos) await sweepPhotos(context);
  return changed;
}

export function moveListing(
  context: Context,
  caller: Caller,
  id: string,
  move: OwnerMove,
): Promise<ListingDetail> {
  return writeListing(context, caller, (transaction) =>
    makeMove(context, transaction, caller, id, move),
  );
}

export async function deleteListing(context: Context, caller: Caller, id: string): Promise<void> {
  await writeAs(context.store, caller, async (transaction) => {
    const listing = ensureOwned(caller, await listingRow(transaction.db, id));
    await eraseListings(transaction, [listing.id]);
    await refreshSeller(transaction, caller.id);
  });
  await sweepPhotos(context);
}
