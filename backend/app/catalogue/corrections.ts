// What people decide about collected listings is stored with the offers, and the listings follow.
import { sameSeller, sellerOf, type ListingState } from '@kvartal/shared';
import { OperatorError } from '../core/operator-error.ts';
import type { Db, Store, Transaction } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import { saveDecision, withdrawHide } from '../repositories/decisions.ts';
import { findEvents } from '../repositories/events.ts';
import { updateListing } from '../repositories/listing-writes.ts';
import { findListing, parseRowId } from '../repositories/listings.ts';
import { findOffersOfListings, findPlacedOffers, setAnchor } from '../repositories/members.ts';
import { loadListedOffers, type ObservedOffer } from './listed-offers.ts';
import { overlap, timelineOf } from './matching/timeline.ts';
import { recordHistory, refreshSeller } from './own-listings.ts';
import { regroupNow } from './regrouping/passes.ts';

const idsOf = (offers: { id: number }[]) => offers.map(({ id }) => id);

async function listingNamed(db: Db, id: string): Promise<ListingRow> {
  const listing = await findListing(db, parseRowId(id) ?? 0);
  if (!listing) throw new OperatorError(`There is no listing ${id}`);
  return listing;
}

export async function collectedListingNamed(db: Db, id: string): Promise<ListingRow> {
  const listing = await listingNamed(db, id);
  if (listing.origin === 'user')
    throw new OperatorError(`Listing ${id} is a user's own, and those never merge`);
  return listing;
}

export async function hideListing(transaction: Transaction, listing: ListingRow): Promise<void> {
  if (listing.ownerUserId === null) {
    const offerIds = idsOf(await findOffersOfListings(transaction.db, [listing.id]));
    await saveDecision(transaction, 'hidden', offerIds);
    return regroupNow(transaction, offerIds);
  }
  await updateListing(transaction, listing.id, { state: 'hidden' });
  if (listing.state !== 'active') return;
  await recordHistory(transaction, listing, 'removed');
  await refreshSeller(transaction, listing.ownerUserId);
}

/** Gives the listing's new state. A user's listing waits for its owner to put it back on the market. */
export async function restoreListing(
  transaction: Transaction,
  { id, origin }: ListingRow,
): Promise<ListingState> {
  const { db } = transaction;
  if (origin === 'user') {
    const state = (await findEvents(db, [id])).length > 0 ? 'paused' : 'draft';
    await updateListing(transaction, id, { state });
    return state;
  }
  const offerIds = idsOf(await findOffersOfListings(db, [id]));
  await withdrawHide(transaction, offerIds);
  await regroupNow(transaction, offerIds);
  return (await findListing(db, id))!.state;
}

export function unhideListing(store: Store, listingId: string): Promise<ListingState> {
  return store.write(async (transaction) => {
    const listing = await listingNamed(transaction.db, listingId);
    if (listing.state !== 'hidden')
      throw new OperatorError(`Listing ${listing.id} is not hidden: it is ${listing.state}`);
    return restoreListing(transaction, listing);
  });
}

function isRepostOf(offer: ObservedOffer, other: ObservedOffer): boolean {
  const [one, two] = [timelineOf(offer.observationRows), timelineOf(other.observationRows)];
  if (offer.site !== other.site || !sameSeller(sellerOf(offer), sellerOf(other))) return false;
  return !overlap(one, two, offer.source === other.source) || one.end !== null || two.end !== null;
}

/** Moves an offer, with its history, to a listing of its own. The listing that it leaves keeps its id. */
export async function splitOff(
  transaction: Transaction,
  offerId: string,
): Promise<{ from: number; to: number }> {
  const { db } = transaction;
  const id = parseRowId(offerId) ?? 0;
  const listingOfOffer = async () => (await findPlacedOffers(db, [id]))[0]?.listingId;
  const from = await listingOfOffer();
  if (!from)
    throw new OperatorError(`There is no offer ${offerId}. Use an id from a listing's "sources"`);
  const offers = await loadListedOffers(db, from);
  if (offers.length === 1)
    throw new OperatorError(`Offer ${id} is already the only one in listing ${from}`);

  // An offer leaves with its reposts. If there is nothing else, the repost is the wrong merge.
  const offer = offers.find((other) => other.id === id)!;
  const reposts = offers.filter((other) => other === offer || isRepostOf(offer, other));
  const leaving = reposts.length < offers.length ? reposts : [offer];
  const staying = idsOf(offers.filter((other) => !leaving.includes(other)));
  if (leaving.some(({ row }) => row.anchor)) await setAnchor(db, from, staying[0]!);
  if ((await findListing(db, from))?.state === 'hidden')
    await saveDecision(transaction, 'hidden', idsOf(offers));
  await saveDecision(transaction, 'apart', staying, idsOf(leaving));
  await regroupNow(transaction, idsOf(offers));
  return { from, to: (await listingOfOffer())! };
}

export const splitOffer = (store: Store, offerId: string) =>
  store.write((transaction) => splitOff(transaction, offerId));

/** Joins two listings for good, whatever the rules say, and gives the id that stays. */
export function joinListings(store: Store, oneId: string, otherId: string): Promise<number> {
  return store.write(async (transaction) => {
    const { db } = transaction;
    const [one, other] = [
      await collectedListingNamed(db, oneId),
      await collectedListingNamed(db, otherId),
    ];
    if (one.id === other.id)
      throw new OperatorError(`${oneId} and ${otherId} are one listing already`);
    if (one.dealType !== other.dealType)
      throw new OperatorError(
        'A sale and a rental cannot be one listing, since their prices do not compare',
      );
    const offerIds = idsOf(await findOffersOfListings(db, [one.id, other.id]));
    await saveDecision(transaction, 'together', offerIds);
    await regroupNow(transaction, offerIds);
    return (await findListing(db, one.id))!.id;
  });
}
