import { posix } from 'node:path';
import {
  canOpen,
  ensureOwned,
  ensureRoomFor,
  refusal,
  type ListingDetail,
  type Viewer,
} from '@kvartal/shared';
import { setPhotos } from '../../catalogue/own-listings.ts';
import type { Db } from '../../db/store.ts';
import { clearPhotoSweeps, listPhotoSweeps } from '../../repositories/users/photo-sweeps.ts';
import type { Context } from '../context.ts';
import { listingRow, openListing } from '../listing-access.ts';
import { photoFilesIn } from './files.ts';
import { preparePhoto } from './processing.ts';
import { withUpload } from './uploads.ts';
import { sha256 } from '../accounts/secrets.ts';
import { writeAs, type Caller } from '../accounts/sessions.ts';

const urlOf = (listingId: number, name: string) => `/photos/${listingId}/${name}`;

const parseUrls = (json: string | null) => JSON.parse(json ?? '[]') as string[];

/** A photo is named after its upload, so one that is sent again is recognised. */
const nameOf = (upload: Buffer) => `${sha256(upload).slice(0, 32)}.jpg`;

/** `receive` reads the upload. A caller with no right to the listing is refused before that. */
export async function addPhoto(
  { store, config }: Context,
  caller: Caller,
  id: string,
  receive: () => AsyncIterable<Buffer>,
): Promise<ListingDetail & { url: string }> {
  const ownListing = async (db: Db) => ensureOwned(caller, await listingRow(db, id));
  await ownListing(store.reader);
  const { name, photo } = await withUpload(receive(), async (upload) => ({
    name: nameOf(upload),
    photo: await preparePhoto(upload),
  }));

  return writeAs(store, caller, async (transaction) => {
    const listing = await ownListing(transaction.db);
    const urls = parseUrls(listing.photos);
    const url = urlOf(listing.id, name);
    if (!urls.includes(url)) {
      ensureRoomFor('photos on a listing', urls.length);
      // As the only writer, so that no deletion comes between the file and its row.
      await photoFilesIn(config.dataDir).put(listing.id, name, photo);
      await setPhotos(transaction, listing.id, [...urls, url]);
    }
    return { ...(await openListing(transaction.db, caller, id)), url };
  });
}

/**
 * A hidden listing's addresses were public once, so its photos need a viewer who can open it.
 * A draft's are told to its owner alone, and cannot be guessed.
 */
export async function readPhoto(
  { store, config }: Context,
  viewer: Viewer,
  id: string,
  name: string,
): Promise<Buffer> {
  const listing = await listingRow(store.reader, id);
  const photo =
    listing &&
    parseUrls(listing.photos).includes(urlOf(listing.id, name)) &&
    (listing.state !== 'hidden' || canOpen(viewer, listing)) &&
    (await photoFilesIn(config.dataDir).read(listing.id, name));
  if (!photo) throw refusal('noPhoto');
  return photo;
}

/** Deletes the files that queued listings no longer show. If it fails, the next sweep takes over. */
export async function sweepPhotos({ store, config, log }: Context): Promise<void> {
  try {
    if ((await listPhotoSweeps(store.reader)).length === 0) return;
    await store.write(async ({ db }) => {
      for (const { listingId, photos } of await listPhotoSweeps(db)) {
        const names = parseUrls(photos).map((url) => posix.basename(url));
        await photoFilesIn(config.dataDir).keepOnly(listingId, names);
      }
      await clearPhotoSweeps(db);
    });
  } catch (error) {
    log.error({ cause: String(error) }, 'could not delete photo files');
  }
}
