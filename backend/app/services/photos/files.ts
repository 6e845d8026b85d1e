import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const PHOTOS_FOLDER = 'photos';

/** Where listings' photos are kept. */
interface PhotoFiles {
  /** Resolves once the photo would survive a power cut. */
  put(listingId: number, name: string, content: Uint8Array): Promise<void>;
  read(listingId: number, name: string): Promise<Buffer | null>;
  /** Deletes every other photo of the listing. */
  keepOnly(listingId: number, names: string[]): Promise<void>;
}

/** A new file's name is on disk only once its folder is. */
async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder, and NTFS journals names itself.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export function photoFilesIn(dataDir: string): PhotoFiles {
  const root = join(dataDir, PHOTOS_FOLDER);
  const folderOf = (listingId: number) => join(root, String(listingId));

  return {
    async put(listingId, name, content) {
      const folder = folderOf(listingId);
      const created = await mkdir(folder, { recursive: true, mode: 0o700 });
      const unfinished = join(folder, `${name}.part`);
      await writeFile(unfinished, content, { flush: true });
      await rename(unfinished, join(folder, name));
      for (const path of created ? [folder, root, dataDir] : [folder]) await flushFolder(path);
    },
    read: (listingId, name) => readFile(join(folderOf(listingId), name)).catch(nullIfMissing),
    async keepOnly(listingId, names) {
      const folder = folderOf(listingId);
      if (names.length === 0) return rm(folder, { recursive: true, force: true });
      for (const name of (await readdir(folder).catch(nullIfMissing)) ?? []) {
        if (!names.includes(name)) await rm(join(folder, name), { force: true });
      }
    },
  };
}
