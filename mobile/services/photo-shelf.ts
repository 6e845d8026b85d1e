import { Directory, File, Paths } from 'expo-file-system';

// The picker's copies lie in the cache, which the system may empty at any time. Files are found
// by id, since the path of the documents folder changes when iOS updates the app.
const shelf = () => new Directory(Paths.document, 'draft-photos');
const fileOf = (id: string) => new File(shelf(), id);

/** The picker's output. On Android the asset's own type and size describe the original instead. */
export function readPickedPhoto(uri: string): Promise<Blob> {
  return Promise.resolve(new File(uri));
}

export async function shelvePhoto(id: string, uri: string): Promise<void> {
  shelf().create({ idempotent: true });
  await new File(uri).copy(fileOf(id));
}

/** A File, because Expo's fetch cannot send React Native's `{ uri }` form parts. */
export function readShelvedPhoto(id: string): Promise<Blob> {
  const file = fileOf(id);
  return file.exists ? Promise.resolve(file) : Promise.reject(new Error('The photo is gone'));
}

export function shelvedPhotoUri(id: string): Promise<string> {
  return Promise.resolve(fileOf(id).uri);
}

export function dropShelvedPhoto(id: string): void {
  const file = fileOf(id);
  if (file.exists) file.delete();
}
