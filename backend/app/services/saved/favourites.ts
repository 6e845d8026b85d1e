import { canOpen, ensureOpenable, ensureRoomFor, toIsoTime, type Favourite } from '@kvartal/shared';
import type { Store } from '../../db/store.ts';
import type { ListingRow } from '../../db/tables/catalogue.ts';
import { parseRowId } from '../../repositories/listings.ts';
import {
  deleteFavourite,
  insertFavourite,
  listFavourites,
} from '../../repositories/users/favourites.ts';
import { summariserFor, type Summariser } from '../../catalogue/summary.ts';
import { listingRow } from '../listing-access.ts';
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

/** A favourite that a moderator has hidden is left out, and comes back if the hide is undone. */
export async function favouritesOf(store: Store, caller: Caller): Promise<Favourite[]> {
  const rows = await listFavourites(store.reader, caller.id);
  const summarise = await summariserFor(store.reader, caller);
  return rows.filter((row) => canOpen(caller, row)).map((row) => toFavourite(row, summarise));
}

/** Saving again keeps the first price. */
export function addFavourite(store: Store, caller: Caller, id: string): Promise<Favourite> {
  return writeAs(store, caller, async ({ db }) => {
    const listing = ensureOpenable(caller, await listingRow(db, id));
    const saved = await listFavourites(db, caller.id);
    const earlier = saved.find((row) => row.id === listing.id);
    const summarise = await summariserFor(db, caller);
    if (earlier) return toFavourite(earlier, summarise);
    ensureRoomFor('favourites', saved.filter((row) => canOpen(caller, row)).length);
    const saving = { priceAtSave: summarise(listing).price, savedAt: Date.now() };
    await insertFavourite(db, { userId: caller.id, listingId: listing.id, ...saving });
    return toFavourite({ ...listing, ...saving }, summarise);
  });
}

export async function removeFavourite(store: Store, caller: Caller, id: string): Promise<void> {
  const listingId = parseRowId(id);
  if (listingId !== null) await store.write(({ db }) => deleteFavourite(db, caller.id, listingId));
}
