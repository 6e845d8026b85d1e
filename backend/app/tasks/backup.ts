import { constants, existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { OperatorError } from '../core/operator-error.ts';
import type { ProgressListener } from '../core/progress.ts';
import { SQLITE_FILE } from '../db/sqlite.ts';
import { withEmbeddedStore, type Db, type Store } from '../db/store.ts';
import { writeSetting } from '../repositories/settings.ts';
import {
  backupPhotos,
  copySqliteFile,
  copyTables,
  countRows,
  dataTables,
  replaceTables,
  usersListingPhotos,
} from '../repositories/whole-catalogue.ts';
import { photoFilesIn } from '../services/users/photo-files.ts';

interface Transfer {
  file: string;
  dataDir: string;
  overwrite: boolean;
  onProgress: ProgressListener;
}

async function withScratchFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(parent, '.kvartal-'));
  return work(folder).finally(() => rm(folder, { recursive: true }));
}

async function photoNamesByListing(db: Db): Promise<Map<number, string[]>> {
  const rows = await usersListingPhotos(db);
  return new Map(
    rows.map(({ id, photos }) => [
      id,
      (JSON.parse(photos) as string[]).map((url) => basename(url)),
    ]),
  );
}

function rowCounter(total: number, onProgress: Transfer['onProgress']) {
  let done = 0;
  return (rows: number) => onProgress('copying', (done += rows), total);
}

/** A backup is one SQLite file, whichever database it came from. Gives its number of listings. */
export async function backUp(
  store: Store,
  { file, dataDir, overwrite, onProgress }: Transfer,
): Promise<number> {
  if (existsSync(file) && !overwrite)
    throw new OperatorError(`${file} exists. Choose another name, or add --overwrite.`);
  const photoFiles = photoFilesIn(dataDir);

  async function addRows(from: Db, to: Db): Promise<void> {
    const tables = await dataTables(to);
    await copyTables(from, to, tables, rowCounter(await countRows(from, tables), onProgress));
  }

  async function addPhotos(backup: Db): Promise<void> {
    const photos = backupPhotos(backup);
    await photos.createTable();
    for (const [listingId, names] of await photoNamesByListing(backup)) {
      for (const name of names) {
        // Missing only if its owner has deleted it since the rows were copied.
        const content = await photoFiles.read(listingId, name);
        if (content) await photos.add({ listingId, name, content });
      }
    }
  }

  return withScratchFolder(dirname(file), async (folder) => {
    onProgress('copying', 0, 1);
    if (store.kind === 'sqlite') await copySqliteFile(store.reader, join(folder, SQLITE_FILE));
    const listings = await withEmbeddedStore(folder, (backup) =>
      backup.write(async ({ db }) => {
        if (store.kind === 'postgres') await store.snapshot((from) => addRows(from, db));
        await addPhotos(db);
        return countRows(db, ['listings']);
      }),
    );
    await chmod(join(folder, SQLITE_FILE), 0o600);
    await rename(join(folder, SQLITE_FILE), file);
    return listings;
  });
}

/** All or nothing. A backup from an earlier version is migrated on a copy. Gives its number of listings. */
export async function restore(
  store: Store,
  { file, dataDir, overwrite, onProgress }: Transfer,
): Promise<number> {
  const photoFiles = photoFilesIn(dataDir);

  async function refuseUnaskedOverwrite(db: Db): Promise<void> {
    if (!overwrite && (await countRows(db, ['listings', 'users'])) > 0) {
      throw new OperatorError(
        'There is a catalogue here already. Restore into an empty one, or add --overwrite to replace it.',
      );
    }
  }

  async function copy(from: Db): Promise<number> {
    const photos = backupPhotos(from);
    await photos.count().catch(() => {
      throw new OperatorError(`${file} is not a Kvartal backup`);
    });
    const tables = await dataTables(from);
    const onRows = rowCounter(await countRows(from, tables), onProgress);
    const replaced = await store.write(async ({ db }) => {
      await refuseUnaskedOverwrite(db);
      const oldPhotos = await photoNamesByListing(db);
      await replaceTables(from, db, tables, onRows);
      await writeSetting(db, 'restoredAt', Date.now());
      for await (const { listingId, name, content } of photos.all())
        await photoFiles.put(Number(listingId), basename(name), content);
      return oldPhotos;
    });
    const kept = await photoNamesByListing(from);
    for (const id of replaced.keys()) await photoFiles.keepOnly(id, kept.get(id) ?? []);
    return countRows(from, ['listings']);
  }

  if (!existsSync(file)) throw new OperatorError(`${file}: no such file`);
  await refuseUnaskedOverwrite(store.reader);
  return withScratchFolder(dataDir, async (folder) => {
    await copyFile(file, join(folder, SQLITE_FILE), constants.COPYFILE_FICLONE);
    await chmod(join(folder, SQLITE_FILE), 0o600);
    return withEmbeddedStore(folder, (backup) => backup.snapshot(copy)).catch(
      (error: NodeJS.ErrnoException) => {
        if (!/^SQLITE_(NOTADB|CORRUPT)/.test(error.code ?? '')) throw error;
        throw new OperatorError(`${file} is not a Kvartal backup, or is damaged`);
      },
    );
  });
}
