import { ensureRoomFor, MAX_PHOTOS } from '@kvartal/shared';
import { api } from '@/services/api';
import { fitForUpload, pickFromLibrary } from '@/services/photo-picker';
import { dropShelvedPhoto, readShelvedPhoto, shelvePhoto } from '@/services/photo-shelf';
import type { DraftPhoto, ListingDraft } from '@/stores/draft-schema';
import { changeDraft, latestOf, storedStateOf } from '@/stores/drafts';
import { randomId } from '../random-id';

/** Where the server has the photo, if it has it yet. */
export const pathOf = ({ url, stagedUrl }: DraftPhoto) => url ?? stagedUrl;

function changePhotos(draft: ListingDraft, change: (photos: DraftPhoto[]) => DraftPhoto[]): void {
  changeDraft(draft, { photos: change(latestOf(draft).photos) });
}

/** Tries every item, then throws the first failure. */
async function tryEach<Item>(items: Item[], work: (item: Item) => Promise<void>): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await work(item).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

export async function pickPhotos(draft: ListingDraft): Promise<void> {
  const assets = await pickFromLibrary(MAX_PHOTOS - latestOf(draft).photos.length);
  await tryEach(assets, async (asset) => {
    ensureRoomFor('photos on a listing', latestOf(draft).photos.length);
    const id = `${randomId()}.jpg`;
    await shelvePhoto(id, await fitForUpload(asset));
    changePhotos(draft, (photos) => [...photos, { id }]);
  });
}

export function removePhoto(draft: ListingDraft, photo: DraftPhoto): void {
  changePhotos(draft, (photos) => photos.filter(({ id }) => id !== photo.id));
  if (!photo.url) dropShelvedPhoto(photo.id);
}

export function movePhotoEarlier(draft: ListingDraft, index: number): void {
  changePhotos(draft, (photos) => [
    ...photos.slice(0, index - 1),
    ...photos.slice(index - 1, index + 1).reverse(),
    ...photos.slice(index + 1),
  ]);
}

/** Uploads a photo without changing the listing. Its file stays on the shelf until the draft is saved. */
export async function stagePhoto(
  draft: ListingDraft,
  listingId: string,
  id: string,
  signal?: AbortSignal,
): Promise<void> {
  // Meanwhile another attempt may have sent the photo, or the whole draft.
  const mark = (marked: DraftPhoto) =>
    storedStateOf(draft) &&
    changePhotos(draft, (photos) =>
      photos.map((photo) => (photo.id === id && !pathOf(photo) ? marked : photo)),
    );
  try {
    const { url } = await api.uploadPhoto(
      listingId,
      await readShelvedPhoto(id),
      { staged: true },
      signal,
    );
    mark({ id, stagedUrl: url });
  } catch (error) {
    if (!signal?.aborted) mark({ id, failed: true });
    throw error;
  }
}

export async function stageWaitingPhotos(
  draft: ListingDraft,
  listingId: string,
  signal: AbortSignal,
): Promise<void> {
  const waiting = latestOf(draft).photos.filter((photo) => !pathOf(photo));
  await tryEach(waiting, ({ id }) => stagePhoto(draft, listingId, id, signal));
}

export function forgetUploads(draft: ListingDraft): void {
  changePhotos(draft, (photos) => photos.map(({ id, url }) => ({ id, url })));
}
