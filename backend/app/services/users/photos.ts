import { posix } from 'node:path';
import { ensureOwned, ensureRoomFor, Refusal, type ListingDetail } from '@kvartal/shared';
import type { Db } from '../../db/store.ts';
import { parseRowId, updateListing } from '../../repositories/listings.ts';
import { clearPhotoSweeps, listPhotoSweeps } from '../../repositories/users/photo-sweeps.ts';
import type { Context } from '../context.ts';
import { listingRow, openListing } from './listing-access.ts';
import { photoFilesIn } from './photo-files.ts';
import { preparePhoto } from './photo-processing.ts';
import { sha256 } from './secrets.ts';
import { writeAs, type Caller } from './sessions.ts';

const PHOTO_NAME = /^[\da-f]{32}\.jpg$/;

const parseUrls = (json: string | null) => JSON.parse(json ?? '[]') as string[];

/** A photo is named after its upload, so one that is sent again is recognised. */
const nameOf = (upload: Buffer) => `${sha256(upload).slice(0, 32)}.jpg`;

/** `receive` reads the upload. A caller with no right to the listing is refused before that. */
export async function addPhoto(
  { store, config }: Context,
  caller: Caller,
  id: string,
  receive: () => Promise<Buffer>,
): Promise<ListingDetail & { url: string }> {
  const ownListing = async (db: Db) => ensureOwned(caller, await listingRow(db, id));
  await ownListing(store.reader);
  const upload = await receive();
  const photo = await preparePhoto(upload);
  const name = nameOf(upload);

  return writeAs(store, caller, async (transaction) => {
    const listing = await ownListing(transaction.db);
    const urls = parseUrls(listing.photos);
    const url = `/photos/${listing.id}/${name}`;
    if (!urls.includes(url)) {
      ensureRoomFor('photos on a listing', urls.length);
      // As the only writer, so that no deletion comes between the file and its row.
      await photoFilesIn(config.dataDir).put(listing.id, name, photo);
      const photos = JSON.stringify([...urls, url]);
      await updateListing(transaction, listing.id, { photos, updatedAt: Date.now() });
    }
    return { ...(await openListing(transaction.db, caller, id)), url };
  });
}

export async function readPhoto({ config }: Context, id: string, name: string): Promise<Buffer> {
  const listingId = parseRowId(id);
  const isWellFormed = listingId !== null && PHOTO_NAME.test(name);
  const photo = isWellFormed && (await photoFilesIn(config.dataDir).read(listingId, name));
  if (!photo) throw new Refusal('notFound', 'No such photo');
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
