import { constants, existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { withRunLock } from '../catalogue/lock.ts';
import { upgradeCatalogue } from '../catalogue/upgrade.ts';
import { OperatorError } from '../core/operator-error.ts';
import { SQLITE_FILE } from '../db/sqlite.ts';
import { withEmbeddedStore, withStoreAt, type Db, type Store } from '../db/store.ts';
import { writeSetting } from '../repositories/settings.ts';
import { queuePhotoSweep } from '../repositories/users/photo-sweeps.ts';
import {
  backupPhotos,
  copyTablesByRow,
  copyTablesFromSqliteFile,
  countRows,
  dataTables,
  emptyTables,
  listCounters,
  moveCountersPast,
  photoNamesByListing,
  type TableName,
} from '../repositories/whole-catalogue.ts';
import { photoFilesIn } from '../services/photos/files.ts';
import type { Transfer } from './backup.ts';

/** The name is fixed, so that the next restore removes what a killed one left. */
const SCRATCH_FOLDER = '.restoring';

/** Says whose damage it is, which SQLite's own error does not. */
const ifDamaged = (message: string) => (error: NodeJS.ErrnoException) => {
  throw /^SQLITE_(NOTADB|CORRUPT)/.test(error.code ?? '') ? new OperatorError(message) : error;
};

async function refuseUnaskedOverwrite(db: Db, { overwrite }: Transfer): Promise<void> {
  if (overwrite || (await countRows(db, ['listings', 'users', 'places', 'outlines'])) === 0) return;
  throw new OperatorError(
    'There is a catalogue here already. Restore into an empty one, or add --overwrite to replace it.',
  );
}

async function clearCatalogue(db: Db, tables: TableName[], transfer: Transfer) {
  await refuseUnaskedOverwrite(db, transfer);
  const counters = await listCounters(db);
  const listingsWithFiles = [...(await photoNamesByListing(db)).keys()];
  await emptyTables(db, tables);
  return { counters, listingsWithFiles };
}

async function replaceCatalogue(store: Store, backup: Store, transfer: Transfer): Promise<number> {
  const { file, onProgress } = transfer;
  const from = backup.reader;
  const photos = backupPhotos(from);
  if (!(await photos.hasTable())) throw new OperatorError(`${file} is not a Kvartal backup`);
  await upgradeCatalogue(backup, onProgress);
  const tables = await dataTables(from);
  const photoFiles = photoFilesIn(store.location.dataDir);

  const replaced = await store.write(async ({ db }) => {
    const { counters, listingsWithFiles } = await clearCatalogue(db, tables, transfer).catch(
      ifDamaged('The catalogue here is damaged. Restore into an empty folder with --data.'),
    );
    const path = join(backup.location.dataDir, SQLITE_FILE);
    if (store.kind === 'sqlite') await copyTablesFromSqliteFile(path, db, tables, onProgress);
    else await copyTablesByRow(from, db, tables, onProgress);
    // No id is then used twice, and running servers see a gap in the change log and reload.
    await moveCountersPast(db, counters);
    await writeSetting(db, 'restoredAt', Date.now());
    for await (const { listingId, name, content } of photos.all())
      await photoFiles.put(Number(listingId), basename(name), content);
    // For the next server to finish, should this process die before it has deleted them.
    for (const id of listingsWithFiles) await queuePhotoSweep(db, id);
    return listingsWithFiles;
  });
  const kept = await photoNamesByListing(from);
  for (const id of replaced) await photoFiles.keepOnly(id, kept.get(id) ?? []);
  return countRows(from, ['listings']);
}

/** Lends a copy of the backup, so that one from an earlier version is migrated and left as it was. */
async function withCopyOf(file: string, folder: string, work: (backup: Store) => Promise<number>) {
  const removeFolder = () => rm(folder, { recursive: true, force: true });
  await removeFolder();
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    await copyFile(file, join(folder, SQLITE_FILE), constants.COPYFILE_FICLONE);
    await chmod(join(folder, SQLITE_FILE), 0o600);
    return await withEmbeddedStore(folder, work);
  } finally {
    await removeFolder();
  }
}

/** All or nothing. Gives the backup's number of listings. */
export async function restore(store: Store, transfer: Transfer): Promise<number> {
  const { file, onProgress } = transfer;
  if (!existsSync(file)) throw new OperatorError(`${file}: no such file`);
  await refuseUnaskedOverwrite(store.reader, transfer);
  // A run that went on after the restore would write to whatever listings now have the ids it knows.
  return withRunLock(store, onProgress, () =>
    withCopyOf(file, join(store.location.dataDir, SCRATCH_FOLDER), (backup) =>
      // On connections of its own, since closing them is what detaches the copy.
      withStoreAt(store.location, (target) => replaceCatalogue(target, backup, transfer)),
    ).catch(ifDamaged(`${file} is not a Kvartal backup, or is damaged`)),
  );
}
