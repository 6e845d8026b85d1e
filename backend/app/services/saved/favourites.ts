import {
  canOpen,
  ensureOpenable,
  ensureRoomFor,
  MAX_OFFLINE_DETAILS,
  toIsoTime,
  type Favourite,
  type FavouriteList,
  type ListingDetail,
  type Saving,
} from '@kvartal/shared';
import type { Store } from '../../db/store.ts';
import type { ListingRow } from '../../db/tables/catalogue.ts';
import { parseRowId } from '../../repositories/listings.ts';
import { currentListingId } from '../../repositories/members.ts';
import {
  deleteFavourite,
  insertFavourite,
  listFavourites,
  listGoneFavourites,
} from '../../repositories/users/favourites.ts';
import { summariserFor, type Summariser } from '../../catalogue/summary.ts';
import { listingRow, openListing } from '../listing-access.ts';
import { writeAs, type Caller } from '../accounts/sessions.ts';

function toFavourite(
  row: ListingRow & { priceAtSave: number; savedAt: number },
  summarise: Summariser,
): Favourite {
  return {
    listingId: String(row.id),
    priceAtSave: row.priceAtSave,
    savedAt: toIsoTime(row.savedAt),
    listing: summarise(row),
  };
}

/** A favourite that a moderator has hidden counts as gone, and comes back if the hide is undone. */
export async function favouritesOf({ reader }: Store, caller: Caller): Promise<FavouriteList> {
  const rows = await listFavourites(reader, caller.id);
  const summarise = await summariserFor(reader, caller, rows);
  const hidden = rows
    .filter((row) => !canOpen(caller, row))
    .map((row) => ({ ...row, listingId: row.id }));
  const gone = [...hidden, ...(await listGoneFavourites(reader, caller.id))];
  return {
    items: rows.filter((row) => canOpen(caller, row)).map((row) => toFavourite(row, summarise)),
    gone: gone.map(({ listingId, priceAtSave, savedAt, dealType, propertyType }) => ({
      listingId: String(listingId),
      priceAtSave,
      savedAt: toIsoTime(savedAt),
      dealType,
      propertyType,
    })),
  };
}

/** Of `ids`, those that are among the caller's latest favourites. */
export async function favouriteDetails(
  { reader }: Store,
  caller: Caller,
  ids: string[],
): Promise<ListingDetail[]> {
  const latest = (await listFavourites(reader, caller.id))
    .filter((row) => canOpen(caller, row))
    .slice(0, MAX_OFFLINE_DETAILS);
  const details = [];
  for (const id of latest.map((row) => String(row.id))) {
    if (ids.includes(id)) details.push(await openListing(reader, caller, id));
  }
  return details;
}

/** Saving again keeps the first price. */
export function addFavourite(
  store: Store,
  caller: Caller,
  id: string,
  restored?: Saving | null,
): Promise<Favourite> {
  return writeAs(store, caller, async ({ db }) => {
    const listing = ensureOpenable(caller, await listingRow(db, id));
    const saved = await listFavourites(db, caller.id);
    const earlier = saved.find((row) => row.id === listing.id);
    const summarise = await summariserFor(db, caller, [listing]);
    if (earlier) return toFavourite(earlier, summarise);
    ensureRoomFor('favourites', saved.filter((row) => canOpen(caller, row)).length);
    const saving = restored
      ? { priceAtSave: restored.priceAtSave, savedAt: Date.parse(restored.savedAt) }
      : { priceAtSave: summarise(listing).price, savedAt: Date.now() };
    await insertFavourite(db, { userId: caller.id, listingId: listing.id, ...saving });
    return toFavourite({ ...listing, ...saving }, summarise);
  });
}

export async function removeFavourite(store: Store, caller: Caller, id: string): Promise<void> {
  const listingId = parseRowId(id);
  if (listingId === null) return;
  await store.write(async ({ db }) =>
    deleteFavourite(db, caller.id, await currentListingId(db, listingId)),
  );
}
