import { createStore, del, get, set } from 'idb-keyval';

// A picked file's `blob:` address dies with the page, and localStorage is too small for photos.
const shelf = createStore('kvartal', 'draft-photos');
const addresses = new Map<string, string>();

export async function readPickedPhoto(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function shelvePhoto(id: string, uri: string): Promise<void> {
  // A copy of the bytes: a stored File still points at the original, which its owner may move.
  const file = await readPickedPhoto(uri);
  await set(id, new Blob([await file.arrayBuffer()], { type: file.type }), shelf);
}

export async function readShelvedPhoto(id: string): Promise<Blob> {
  const photo = await get<Blob>(id, shelf);
  if (!photo) throw new Error('The photo is gone');
  return photo;
}

export async function shelvedPhotoUri(id: string): Promise<string> {
  const address = addresses.get(id) ?? URL.createObjectURL(await readShelvedPhoto(id));
  addresses.set(id, address);
  return address;
}

export function dropShelvedPhoto(id: string): void {
  URL.revokeObjectURL(addresses.get(id) ?? '');
  addresses.delete(id);
  void del(id, shelf);
}
