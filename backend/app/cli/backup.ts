import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Command } from 'commander';
import { readConfig } from '../core/config.ts';
import { OperatorError } from '../core/operator-error.ts';
import { SQLITE_FILE } from '../db/sqlite.ts';
import { backUp } from '../tasks/backup.ts';
import { restore } from '../tasks/restore.ts';
import { dataCommand, withStore, type DataOption } from './command.ts';
import { withProgressBar } from './progress.ts';

type TransferOptions = DataOption & { overwrite: boolean; skipMissingPhotos?: boolean };

function transfer(move: typeof backUp, file: string, options: TransferOptions): Promise<number> {
  return withStore(options, (store) =>
    withProgressBar((onProgress) => move(store, { ...options, file, onProgress })),
  );
}

export function addBackupCommand(program: Command): void {
  dataCommand(program, 'backup <file>')
    .description('write the whole catalogue, accounts and photos to one file')
    .option('--overwrite', 'replace the file if it exists', false)
    .option('--skip-missing-photos', 'back up although some photo files are lost')
    .action(async (file: string, options: TransferOptions) => {
      // A mistyped folder must not give a good-looking backup of nothing.
      const { databaseUrl, dataDir } = readConfig(options.data);
      if (!databaseUrl && !existsSync(join(dataDir, SQLITE_FILE)))
        throw new OperatorError(`There is no catalogue in ${dataDir}`);
      console.log(`Backed up ${await transfer(backUp, file, options)} listings to ${file}`);
    });
}

export function addRestoreCommand(program: Command): void {
  dataCommand(program, 'restore <file>')
    .description('load a backup into an empty catalogue, on either database')
    .option('--overwrite', 'replace the catalogue that is there', false)
    .action(async (file: string, options: TransferOptions) => {
      console.log(`Restored ${await transfer(restore, file, options)} listings from ${file}`);
    });
}
