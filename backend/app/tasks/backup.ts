import { existsSync } from 'node:fs';
import { chmod, mkdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OperatorError } from '../core/operator-error.ts';
import type { ProgressListener } from '../core/progress.ts';
import { SQLITE_FILE } from '../db/sqlite.ts';
import { withEmbeddedStore, type Db, type Store } from '../db/store.ts';
import {
  backupPhotos,
  copySqliteFile,
  copyTablesByRow,
  countRows,
  dataTables,
  photoNamesByListing,
} from '../repositories/whole-catalogue.ts';
import { photoFilesIn } from '../services/photos/files.ts';
import { withWorkFolder } from './work-folder.ts';

export interface Transfer {
  file: string;
  overwrite: boolean;
  skipMissingPhotos?: boolean;
  onProgress: ProgressListener;
}

/** Gives the photos whose files were not there, by listing. */
async function addPhotos(backup: Db, dataDir: string): Promise<[number, string][]> {
  const photos = backupPhotos(backup);
  await photos.createTable();
  const absent: [number, string][] = [];
  for (const [listingId, names] of await photoNamesByListing(backup)) {
    for (const name of names) {
      const content = await photoFilesIn(dataDir).read(listingId, name);
      if (content) await photos.add({ listingId, name, content });
      else absent.push([listingId, name]);
    }
  }
  return absent;
}

/** A photo may be absent only because its owner has deleted it since the rows were copied. */
async function refuseLostPhotos(store: Store, absent: [number, string][]): Promise<void> {
  if (absent.length === 0) return;
  const current = await photoNamesByListing(store.reader);
  const lost = absent.filter(([listingId, name]) => current.get(listingId)?.includes(name));
  if (lost.length === 0) return;
  throw new OperatorError(
    `${store.location.dataDir} lacks ${lost.length} of the catalogue's photos. Name the server's folder with --data, or add --skip-missing-photos if they are lost.`,
  );
}

/** A backup is one SQLite file, whichever database it came from. Gives its number of listings. */
export async function backUp(
  store: Store,
  { file, overwrite, skipMissingPhotos, onProgress }: Transfer,
): Promise<number> {
  if (existsSync(file) && !overwrite)
    throw new OperatorError(`${file} exists. Choose another name, or add --overwrite.`);
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  return withWorkFolder(dirname(file), async (folder) => {
    const unfinished = join(folder, SQLITE_FILE);
    onProgress('copying', 0, 1);
    if (store.kind === 'sqlite') await copySqliteFile(store.reader, unfinished);
    const listings = await withEmbeddedStore(folder, (backup) =>
      backup.write(async ({ db }) => {
        const tables = await dataTables(db);
        if (store.kind === 'postgres')
          await store.snapshot((from) => copyTablesByRow(from, db, tables, onProgress));
        const absent = await addPhotos(db, store.location.dataDir);
        if (!skipMissingPhotos) await refuseLostPhotos(store, absent);
        return countRows(db, ['listings']);
      }),
    );
    await chmod(unfinished, 0o600);
    await rename(unfinished, file);
    return listings;
  });
}
