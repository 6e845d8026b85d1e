import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import { join } from 'node:path';
import { VERSION } from '../core/version.ts';
import { tryFileLock } from '../db/sqlite.ts';
import type { Store } from '../db/store.ts';
import { entryAt, latestVersion, touchedSince } from '../repositories/changes.ts';
import { ownListingIds } from '../repositories/search-rows.ts';
import { followLog, reload, type Replica } from './follower.ts';
import { ListingIndex, type SavedIndex } from './listing-index.ts';
import { recordsIn, writeRecords } from './record-file.ts';

export const INDEX_FILE = 'search-index';

/** Past this share of the listings, and past a few, catching up takes longer than a full load. */
const MOST_TOUCHED = { share: 1 / 3, count: 1000 };

/** A bundle's file names its imports by their content, so any change to the index's code changes this. */
const BUILD = hash(
  'sha256',
  `${VERSION} ${process.arch} ${readFileSync(import.meta.filename, 'utf8')}`,
);

interface Head {
  build: string;
  version: number;
  /** The log's newest entry, which is no older than anything in the file. */
  witness: { version: number; digest: string };
  listings: number;
  segments: number;
}

async function digestAt({ reader }: Store, version: number): Promise<string | null> {
  const entry = await entryAt(reader, version);
  return entry && hash('sha256', entry);
}

/** Does nothing while another process is saving to the same folder. */
export async function saveReplica(store: Store, { index, version }: Replica): Promise<void> {
  const { names, segments } = index.save();
  const newest = await latestVersion(store.reader);
  const digest = await digestAt(store, newest);
  if (!digest) return;
  const head: Head = {
    build: BUILD,
    version,
    witness: { version: newest, digest },
    listings: segments.reduce((sum, { segment }) => sum + segment.ids.length, 0),
    segments: segments.length,
  };
  const { dataDir } = store.location;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const unlock = tryFileLock(join(dataDir, `${INDEX_FILE}.lock`));
  if (unlock)
    await writeRecords(join(dataDir, INDEX_FILE), [head, names, ...segments]).finally(unlock);
}

async function ensureUsable(store: Store, { build, version, witness, listings }: Head) {
  if (build !== BUILD) throw new Error('another build wrote it');
  if (witness.digest !== (await digestAt(store, witness.version)))
    throw new Error('it is too old, or of another catalogue');
  const most = Math.max(MOST_TOUCHED.count, listings * MOST_TOUCHED.share);
  if ((await touchedSince(store.reader, version)) > most) throw new Error('too much has changed');
}

async function readReplica(store: Store): Promise<Replica> {
  const file = await open(join(store.location.dataDir, INDEX_FILE));
  try {
    const next = await recordsIn(file);
    const head = (await next()) as Head;
    await ensureUsable(store, head);
    const saved = { names: await next(), segments: [] as unknown[] };
    while (saved.segments.length < head.segments) saved.segments.push(await next());
    return { index: await ListingIndex.restore(saved as SavedIndex), version: head.version };
  } finally {
    await file.close();
  }
}

/** The saved index, brought up to date, and the version that was saved. Throws if it cannot be used. */
export async function restoreReplica(store: Store) {
  const replica = await readReplica(store);
  const savedVersion = replica.version;
  await replica.index.replace([], reload(store, await ownListingIds(store)));
  if (!(await followLog(store, replica))) throw new Error('the change log has a gap');
  return { replica, savedVersion };
}
