import {
  deriveOwn,
  ensurePinNear,
  greatCircleKm,
  OWNER_MOVES,
  ownSellerBadge,
  pointOf,
  refusal,
  unpublished,
  type GeoPoint,
  type OwnerAction,
  type ListingState,
  type ListingStatement,
  type OwnerMove,
} from '@kvartal/shared';
import type { Db, Transaction } from '../db/store.ts';
import type { ListingRow } from '../db/tables/catalogue.ts';
import type { LiveGazetteer } from '../places/index.ts';
import { appendEvent } from '../repositories/events.ts';
import { deleteListings, saveListings, updateListing } from '../repositories/listing-writes.ts';
import { saveDescription } from '../repositories/listings.ts';
import { countListingsWithPhone } from '../repositories/seller-marks.ts';
import { noteFavouritesGone } from '../repositories/users/favourites.ts';
import { listOwnedListings, type OwnedListing } from '../repositories/users/own-listings.ts';
import { queuePhotoSweep } from '../repositories/users/photo-sweeps.ts';
import { findUser } from '../repositories/users/users.ts';
import { jsonOrNull } from './derive.ts';
import { dropOutdatedEstimate } from './estimates/outdating.ts';

const SAME_HOUSE_KM = 0.1;

/** A pin on the very house that the address names takes all that is known of that house. */
async function findPlace(gazetteer: LiveGazetteer, address: string, pin: GeoPoint | null) {
  const named = await gazetteer.resolve(address, null);
  const house = named.precision === 'house' ? pointOf(named) : null;
  const agrees = !pin || (house !== null && greatCircleKm(pin, house) <= SAME_HOUSE_KM);
  return { place: agrees ? named : await gazetteer.resolve(address, pin), house };
}

/** A listing on the market needs a point: its publisher's pin, or the very house from the gazetteer. */
async function placeColumns(
  gazetteer: LiveGazetteer,
  listing: Pick<ListingRow, 'address' | 'lat' | 'lng'>,
  state: ListingState,
) {
  const pin = pointOf(listing);
  const { place, house } = await findPlace(gazetteer, listing.address ?? '', pin);
  const { region, district, settlement, street } = place;
  const hasPoint = state === 'active' || pointOf(listing) !== null;
  const locationPrecision = hasPoint ? ('house' as const) : null;
  const metro = JSON.stringify(place.metro);
  const columns = { region, district, settlement, street, metro, locationPrecision };
  if (state !== 'active') return columns;
  if (place.outside) throw refusal('outsideRegion');
  ensurePinNear(house, pin);
  const point = pin ?? house;
  if (!point) throw refusal('noPoint');
  return { ...columns, ...point };
}

/** The description is stored apart from the row. */
function splitStatement({ description, facts, ...rest }: ListingStatement) {
  return { description, columns: { ...rest, facts: JSON.stringify(facts), updatedAt: Date.now() } };
}

function blankDraft(id: number, ownerUserId: string) {
  return {
    id,
    origin: 'user',
    state: 'draft',
    ownerUserId,
    photos: '[]',
    sellerName: null,
    ...unpublished(Date.now()),
    checkedAt: null,
    shownBy: null,
    lapsed: 0,
    unsettled: 0,
    ownerAlsoAdvertises: 0,
    probableAgency: 0,
  } satisfies Partial<ListingRow>;
}

export async function saveDraft(
  transaction: Transaction,
  gazetteer: LiveGazetteer,
  { id, ownerUserId, photos }: { id: number; ownerUserId: string; photos?: string },
  statement: ListingStatement,
): Promise<void> {
  const { columns, description } = splitStatement(statement);
  const place = await placeColumns(gazetteer, statement, 'draft');
  await saveListings(transaction, [
    { ...blankDraft(id, ownerUserId), ...(photos && { photos }), ...columns, ...place },
  ]);
  await saveDescription(transaction.db, id, description);
}

/** Replaces all that the publisher states. */
export async function restate(
  transaction: Transaction,
  gazetteer: LiveGazetteer,
  { id, state }: Pick<ListingRow, 'id' | 'state'>,
  statement: ListingStatement,
): Promise<void> {
  const { columns, description } = splitStatement(statement);
  const place = await placeColumns(gazetteer, statement, state);
  await dropOutdatedEstimate(transaction, id, { ...columns, ...place });
  await updateListing(transaction, id, { ...columns, ...place });
  await saveDescription(transaction.db, id, description);
}

export function setPhotos(transaction: Transaction, id: number, urls: string[]): Promise<void> {
  return updateListing(transaction, id, { photos: JSON.stringify(urls), updatedAt: Date.now() });
}

export async function recordMove(
  transaction: Transaction,
  gazetteer: LiveGazetteer,
  listing: ListingRow,
  move: OwnerMove,
): Promise<void> {
  const { to: state, event } = OWNER_MOVES[move];
  const place = await placeColumns(gazetteer, listing, state);
  await updateListing(transaction, listing.id, { ...place, state });
  await recordHistory(transaction, listing, event);
}

export async function recordHistory(
  transaction: Transaction,
  { id, price }: Pick<ListingRow, 'id' | 'price'>,
  kind: OwnerAction['kind'],
): Promise<void> {
  const now = Date.now();
  const own = deriveOwn(await appendEvent(transaction.db, id, { at: now, kind, price }));
  await updateListing(transaction, id, {
    ...own,
    lastMove: jsonOrNull(own.lastMove),
    updatedAt: now,
  });
}

/** `owned` are all the listings of its account. */
export async function badgeOf(db: Db, listing: OwnedListing, owned: OwnedListing[]) {
  const { contactPhone, declaredSellerType } = listing;
  const matters = contactPhone !== null && declaredSellerType !== 'agency';
  return ownSellerBadge(
    listing,
    owned,
    matters ? await countListingsWithPhone(db, contactPhone) : 0,
  );
}

/** One listing's change can change the badge on the account's others. */
export async function refreshSeller(transaction: Transaction, userId: string): Promise<void> {
  const owned = await listOwnedListings(transaction.db, userId);
  const sellerName = (await findUser(transaction.db, 'id', userId))?.displayName || null;
  for (const listing of owned) {
    const { sellerType } = await badgeOf(transaction.db, listing, owned);
    if (sellerType === listing.sellerType && sellerName === listing.sellerName) continue;
    await updateListing(transaction, listing.id, { sellerType, sellerName });
  }
}

/** Follow it with `sweepPhotos`, once the transaction has committed. */
export async function eraseListings(transaction: Transaction, ids: number[]): Promise<void> {
  for (const id of ids) await noteFavouritesGone(transaction.db, id);
  await deleteListings(transaction, ids);
  for (const id of ids) await queuePhotoSweep(transaction.db, id);
}
