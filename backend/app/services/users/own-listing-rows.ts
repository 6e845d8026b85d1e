import {
  greatCircleKm,
  ownHistoryEntry,
  ownSellerBadge,
  pointOf,
  priceStanding,
  refusal,
  type GeoPoint,
  type HistoryEntry,
  type ListingState,
  type ListingStatement,
} from '@kvartal/shared';
import type { Transaction } from '../../db/store.ts';
import type { ListingRow } from '../../db/tables/catalogue.ts';
import type { LiveGazetteer } from '../../places/index.ts';
import { appendEvent } from '../../repositories/events.ts';
import { deleteListings, standingColumns, updateListing } from '../../repositories/listings.ts';
import { listOwnedListings } from '../../repositories/users/own-listings.ts';
import { queuePhotoSweep } from '../../repositories/users/photo-sweeps.ts';
import { findUser } from '../../repositories/users/users.ts';

const SAME_HOUSE_KM = 0.1;

/** A pin on the very house that the address names takes all that is known of that house. */
async function findPlace(gazetteer: LiveGazetteer, address: string, pin: GeoPoint | null) {
  const named = await gazetteer.resolve(address, null);
  const house = named.precision === 'house' ? pointOf(named) : null;
  const agrees = !pin || (house !== null && greatCircleKm(pin, house) <= SAME_HOUSE_KM);
  return { place: agrees ? named : await gazetteer.resolve(address, pin), point: pin ?? house };
}

/** A listing on the market needs a point: its publisher's pin, or the very house from the gazetteer. */
export async function placeColumns(
  gazetteer: LiveGazetteer,
  listing: Pick<ListingRow, 'address' | 'lat' | 'lng'>,
  state: ListingState,
) {
  const { place, point } = await findPlace(gazetteer, listing.address ?? '', pointOf(listing));
  const { region, district, settlement, street } = place;
  const columns = { region, district, settlement, street, metro: JSON.stringify(place.metro) };
  if (state !== 'active') return columns;
  if (place.outside) throw refusal('outsideRegion');
  if (!point) throw refusal('noPoint');
  return { ...columns, ...point };
}

/** The description is stored apart from the row. */
export function splitStatement({ description, facts, ...rest }: ListingStatement) {
  return { description, columns: { ...rest, facts: JSON.stringify(facts), updatedAt: Date.now() } };
}

export async function recordHistory(
  transaction: Transaction,
  { id, price }: Pick<ListingRow, 'id' | 'price'>,
  kind: HistoryEntry['kind'],
): Promise<void> {
  const now = Date.now();
  const standing = priceStanding(
    await appendEvent(transaction.db, id, ownHistoryEntry(kind, price, now)),
  );
  await updateListing(transaction, id, {
    ...(standing && standingColumns(standing)),
    ...(kind === 'published' && { firstSeenAt: now }),
    // While paused, the history stands at the last price asked, but the publisher's own may move on.
    price,
    updatedAt: now,
  });
}

/** One listing's change can change the badge on the account's others. */
export async function refreshSeller(transaction: Transaction, userId: string): Promise<void> {
  const owned = await listOwnedListings(transaction.db, userId);
  const sellerName = (await findUser(transaction.db, 'id', userId))?.displayName || null;
  for (const listing of owned) {
    const { sellerType } = ownSellerBadge(listing, owned);
    if (sellerType === listing.sellerType && sellerName === listing.sellerName) continue;
    await updateListing(transaction, listing.id, { sellerType, sellerName });
  }
}

/** Follow it with `sweepPhotos`, once the transaction has committed. */
export async function eraseListings(transaction: Transaction, ids: number[]): Promise<void> {
  await deleteListings(transaction, ids);
  for (const id of ids) await queuePhotoSweep(transaction.db, id);
}
