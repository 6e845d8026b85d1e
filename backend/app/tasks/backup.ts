import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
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

export interface Transfer {
  file: string;
  overwrite: boolean;
  onProgress: ProgressListener;
}

async function addPhotos(backup: Db, dataDir: string): Promise<void> {
  const photos = backupPhotos(backup);
  await photos.createTable();
  for (const [listingId, names] of await photoNamesByListing(backup)) {
    for (const name of names) {
      // Missing only if its owner has deleted it since the rows were copied.
      const content = await photoFilesIn(dataDir).read(listingId, name);
      if (content) await photos.add({ listingId, name, content });
    }
  }
}

/** A backup is one SQLite file, whichever database it came from. Gives its number of listings. */
export async function backUp(
  store: Store,
  { file, overwrite, onProgress }: Transfer,
): Promise<number> {
  if (existsSync(file) && !overwrite)
    throw new OperatorError(`${file} exists. Choose another name, or add --overwrite.`);
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(dirname(file), '.kvartal-'));
  const unfinished = join(folder, SQLITE_FILE);
  try {
    onProgress('copying', 0, 1);
    if (store.kind === 'sqlite') await copySqliteFile(store.reader, unfinished);
    const listings = await withEmbeddedStore(folder, (backup) =>
      backup.write(async ({ db }) => {
        const tables = await dataTables(db);
        if (store.kind === 'postgres')
          await store.snapshot((from) => copyTablesByRow(from, db, tables, onProgress));
        await addPhotos(db, store.location.dataDir);
        return countRows(db, ['listings']);
      }),
    );
    await chmod(unfinished, 0o600);
    await rename(unfinished, file);
    return listings;
  } finally {
    await rm(folder, { recursive: true });
  }
}
