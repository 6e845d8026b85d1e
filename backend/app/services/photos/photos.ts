import {
  canOpen,
  ensureOwned,
  ensureRoomFor,
  MAX_PHOTOS,
  refusal,
  type ListingDetail,
  type Viewer,
} from '@kvartal/shared';
import { setPhotos } from '../../catalogue/own-listings.ts';
import type { Db } from '../../db/store.ts';
import { queuePhotoSweep } from '../../repositories/users/photo-sweeps.ts';
import {
  listStagedPhotos,
  saveStagedPhoto,
  unstagePhotos,
} from '../../repositories/users/staged-photos.ts';
import type { Context } from '../context.ts';
import { listingRow, openListing } from '../listing-access.ts';
import { withStations } from '../travel.ts';
import { parseUrls, photoUrl } from './addresses.ts';
import { photoFilesIn } from './files.ts';
import { preparePhoto } from './processing.ts';
import { sweepPhotos } from './sweep.ts';
import { withUpload } from './uploads.ts';
import { sha256 } from '../accounts/secrets.ts';
import { writeAs, type Caller } from '../accounts/sessions.ts';

/** A photo is named after its upload, so one that is sent again is recognised. */
const nameOf = (upload: Buffer) => `${sha256(upload).slice(0, 32)}.jpg`;

/** Past a listing's worth of waiting uploads, the oldest give way. */
async function stage(db: Db, listingId: number, name: string): Promise<void> {
  const others = (await listStagedPhotos(db, listingId)).filter((other) => other !== name);
  await unstagePhotos(db, listingId, others.slice(MAX_PHOTOS - 1));
  if (others.length >= MAX_PHOTOS) await queuePhotoSweep(db, listingId);
  await saveStagedPhoto(db, listingId, name);
}

/**
 * `receive` reads the upload. A caller with no right to the listing is refused before that.
 * A staged photo changes nothing until an edit names it.
 */
export async function addPhoto(
  context: Context,
  caller: Caller,
  { id, staged }: { id: string; staged: boolean },
  receive: () => AsyncIterable<Buffer>,
): Promise<ListingDetail & { url: string }> {
  const { store, config } = context;
  const ownListing = async (db: Db) => ensureOwned(caller, await listingRow(db, id));
  await ownListing(store.reader);
  const { name, photo } = await withUpload(context.team, receive(), async (upload) => ({
    name: nameOf(upload),
    photo: await preparePhoto(upload),
  }));

  const added = await writeAs(store, caller, async (transaction) => {
    const listing = await ownListing(transaction.db);
    const urls = parseUrls(listing.photos);
    const url = photoUrl(listing.id, name);
    if (staged) await stage(transaction.db, listing.id, name);
    else if (!urls.includes(url)) {
      ensureRoomFor('photos on a listing', urls.length);
      await setPhotos(transaction, listing.id, [...urls, url]);
    }
    // As the only writer, so that no deletion comes between the file and its row.
    if (!urls.includes(url)) await photoFilesIn(config.dataDir).put(listing.id, name, photo);
    return { ...withStations(context, await openListing(transaction.db, caller, id)), url };
  });
  await sweepPhotos(context);
  return added;
}

/** The uploads that an edit may add to a listing. A backup holds no files of these, so each is looked for. */
export async function stagedPhotosOf(
  { config }: Context,
  db: Db,
  listingId: number,
): Promise<string[]> {
  const urls = [];
  for (const name of await listStagedPhotos(db, listingId)) {
    if (await photoFilesIn(config.dataDir).read(listingId, name))
      urls.push(photoUrl(listingId, name));
  }
  return urls;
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
    parseUrls(listing.photos).includes(photoUrl(listing.id, name)) &&
    (listing.state !== 'hidden' || canOpen(viewer, listing)) &&
    (await photoFilesIn(config.dataDir).read(listing.id, name));
  if (!photo) throw refusal('noPhoto');
  return photo;
}
