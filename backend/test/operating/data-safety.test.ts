import { spawnSync } from 'node:child_process';
import { chmodSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { SQLITE_FILE } from '../../app/db/sqlite.ts';
import { withEmbeddedStore, withStoreAt } from '../../app/db/store.ts';
import { backUp } from '../../app/tasks/backup.ts';
import { withWorkFolder } from '../../app/tasks/work-folder.ts';
import { importOffers } from '../support/runs.ts';
import { flats } from '../support/stock.ts';
import { emptyStore, postgresUrl, scratchDir } from '../support/store.ts';
import { serve } from '../users/people.ts';
import { picture } from '../users/samples.ts';

const databaseFiles = (folder) =>
  readdirSync(folder)
    .filter((name) => name.startsWith(SQLITE_FILE))
    .map((name) => join(folder, name));

test('a backup that cannot find the photos is refused, and the good one stays', async () => {
  const { store, user } = await serve();
  const owner = await user();
  await owner.uploadPhoto((await owner.publish()).id, new Blob([await picture().png().toBuffer()]));
  const transfer = { file: join(scratchDir(), 'backup'), overwrite: true, onProgress() {} };
  await backUp(store, transfer);
  const good = readFileSync(transfer.file);

  const elsewhere = { ...store, location: { ...store.location, dataDir: scratchDir() } };
  await expect(backUp(elsewhere, transfer)).rejects.toThrow(/lacks 1 of .* photos.*--data/);
  expect(readFileSync(transfer.file).equals(good)).toBe(true);
  expect(await backUp(elsewhere, { ...transfer, skipMissingPhotos: true })).toBe(1);
});

function interruptedWork(folder, signal) {
  const script = `
    const { withWorkFolder } = await import('./backend/app/tasks/work-folder.ts');
    await withWorkFolder(process.argv[1], () => new Promise(() => {
      setInterval(() => {}, 1000);
      process.kill(process.pid, '${signal}');
    }));`;
  const argv = ['--import', 'tsx', '--input-type=module', '-e', script, folder];
  return spawnSync(process.execPath, argv).signal;
}

test.skipIf(postgresUrl)('an interrupted backup leaves no partial copy', async () => {
  const folder = scratchDir();
  expect(interruptedWork(folder, 'SIGTERM')).toBe('SIGTERM');
  expect(readdirSync(folder)).toEqual([]);

  // One that was killed outright is cleared by the next, which leaves a running one alone.
  mkdirSync(join(folder, '.kvartal-a1B2c3'));
  writeFileSync(join(folder, '.kvartal-a1B2c3', SQLITE_FILE), 'half a copy');
  await withWorkFolder(folder, async (running) => {
    await backUp(await emptyStore(), { file: join(folder, 'backup'), onProgress() {} });
    expect(readdirSync(folder).map((name) => join(folder, name))).toEqual([
      running,
      join(folder, 'backup'),
    ]);
  });
});

test.skipIf(postgresUrl)('a deleted account is in none of the database’s files', async () => {
  const { store, user } = await serve();
  const [anna, boris] = [await user('anna@secret.example'), await user('boris@kept.example')];
  await anna.changeProfile({ displayName: 'Анна', phone: '+79165550142' });
  await anna.publish({ contactPhone: '+79165550142' });
  await boris.publish();
  const { passwordHash } = await store.reader
    .selectFrom('users')
    .selectAll()
    .where('email', '=', anna.email)
    .executeTakeFirst();
  // Another process, since closing a database's file would drop this one's locks on it.
  const isFound = (text) =>
    spawnSync('grep', ['-qaF', text, ...databaseFiles(store.location.dataDir)]).status === 0;
  const traces = () => [anna.email, '9165550142', passwordHash, boris.email].map(isFound);
  expect(traces()).toEqual([true, true, true, true]);

  // A backup that is under way delays it.
  await store.snapshot(async (db) => {
    await db.selectFrom('users').selectAll().execute();
    await anna.deleteAccount();
  });
  await expect.poll(traces, { timeout: 20_000 }).toEqual([false, false, false, true]);
});

test.skipIf(postgresUrl)('the database’s files are private in any folder', async () => {
  const folder = scratchDir();
  chmodSync(folder, 0o755);
  const modes = async () => databaseFiles(folder).map((file) => statSync(file).mode & 0o777);
  expect(await withEmbeddedStore(folder, modes)).toEqual([0o600, 0o600, 0o600]);
  chmodSync(join(folder, SQLITE_FILE), 0o644);
  expect(await withEmbeddedStore(folder, modes)).toEqual([0o600, 0o600, 0o600]);
});

test.runIf(postgresUrl)('a run whose lock is lost stops, and its repeat finishes', async () => {
  const store = await emptyStore();
  async function* afterLosingTheLock() {
    await withStoreAt(store.location, ({ reader }) =>
      sql`
        select pg_terminate_backend(pid, 10000) from pg_locks
        where locktype = 'advisory'
          and database = (select oid from pg_database where datname = current_database())
      `.execute(reader),
    );
    yield Buffer.from(JSON.stringify(flats(3)));
  }
  const inputs = [{ name: 'feed', open: afterLosingTheLock }];
  await expect(importOffers(store, 'A', [], { inputs })).rejects.toThrow('held the lock');
  expect(await store.reader.selectFrom('listings').select('id').execute()).toEqual([]);
  expect(await importOffers(store, 'A', flats(3))).toMatchObject({ status: 'applied', created: 3 });
});
