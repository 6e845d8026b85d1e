import { ensureRoomFor, MAX_PHOTO_BYTES, MAX_PHOTOS, refusal } from '@kvartal/shared';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { api } from '@/services/api';
import {
  dropShelvedPhoto,
  pickedFile,
  readShelvedPhoto,
  shelvePhoto,
} from '@/services/photo-shelf';
import { changeDraft, latestOf, type DraftPhoto, type ListingDraft } from '@/stores/drafts';
import { randomId } from '../random-id';

function changePhotos(draft: ListingDraft, change: (photos: DraftPhoto[]) => DraftPhoto[]): void {
  changeDraft(draft, { photos: change(latestOf(draft).photos) });
}

async function addPhoto(draft: ListingDraft, asset: ImagePickerAsset): Promise<void> {
  ensureRoomFor('photos on a listing', latestOf(draft).photos.length);
  const { type, size } = pickedFile(asset);
  if (type !== 'image/jpeg' && type !== 'image/png') throw refusal('notAPhoto');
  if (size > MAX_PHOTO_BYTES) throw refusal('photoTooLarge');
  const id = `${randomId()}.${type === 'image/png' ? 'png' : 'jpg'}`;
  await shelvePhoto(id, asset);
  changePhotos(draft, (photos) => [...photos, { id }]);
}

/** Tries every item, then throws the first failure. */
async function tryEach<Item>(items: Item[], work: (item: Item) => Promise<void>): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await work(item).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

export async function pickPhotos(draft: ListingDraft): Promise<void> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_PHOTOS - latestOf(draft).photos.length,
    // These turn a phone's HEIC into JPEG: the first on iOS, the second on Android.
    preferredAssetRepresentationMode: Representation.Compatible,
    quality: 0.9,
  });
  await tryEach(assets ?? [], (asset) => addPhoto(draft, asset));
}

export function removePhoto(draft: ListingDraft, photo: DraftPhoto): void {
  changePhotos(draft, (photos) => photos.filter(({ id }) => id !== photo.id));
  if (!photo.url) dropShelvedPhoto(photo.id);
}

export async function sendPhoto(draft: ListingDraft, listingId: string, id: string): Promise<void> {
  // A photo that another attempt has sent meanwhile stays sent.
  const mark = (marked: DraftPhoto) =>
    changePhotos(draft, (photos) =>
      photos.map((photo) => (photo.id === id && !photo.url ? marked : photo)),
    );
  try {
    const { url } = await api.uploadPhoto(listingId, await readShelvedPhoto(id));
    mark({ id, url });
    dropShelvedPhoto(id);
  } catch (error) {
    mark({ id, failed: true });
    throw error;
  }
}

export async function sendWaitingPhotos(draft: ListingDraft, listingId: string): Promise<void> {
  const waiting = latestOf(draft).photos.filter(({ url }) => !url);
  await tryEach(waiting, ({ id }) => sendPhoto(draft, listingId, id));
}
