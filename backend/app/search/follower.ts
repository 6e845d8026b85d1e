import type { Store } from '../db/store.ts';
import { changesAfter, latestVersion } from '../repositories/changes.ts';
import { activeListingsAfter, activeListingsAmong } from '../repositories/search-rows.ts';
import { ListingIndex } from './listing-index.ts';
import { yieldToEventLoop } from './pacing.ts';

const ROWS_PER_SCAN = 2000;
/** Small, because SQLite answers on the event loop and requests wait meanwhile. */
const ROWS_PER_RELOAD = 200;
const CHANGES_PER_READ = 50;
const IDS_PER_STEP = 5000;

/** An index that holds every change up to `version`, and perhaps some later ones. */
export interface Replica {
  index: ListingIndex;
  version: number;
}

async function* scanActive(store: Store) {
  for (let lastId = 0; ;) {
    const listings = await activeListingsAfter(store, lastId, ROWS_PER_SCAN);
    if (listings.length === 0) return;
    for (const { id } of listings) lastId = Math.max(lastId, id);
    yield listings;
    await yieldToEventLoop();
  }
}

export async function* reload(store: Store, ids: number[]) {
  for (let at = 0; at < ids.length; at += ROWS_PER_RELOAD) {
    yield await activeListingsAmong(store, ids.slice(at, at + ROWS_PER_RELOAD));
    await yieldToEventLoop();
  }
}

/** Needs no snapshot: whatever changes during the scan is in the log after `version`. */
export async function loadReplica(store: Store): Promise<Replica> {
  const version = await latestVersion(store.reader);
  const index = new ListingIndex();
  await index.replace([], scanActive(store));
  return { index, version };
}

/** Applies the changes committed so far. False means that the log no longer leads on from here. */
export async function followLog(store: Store, replica: Replica): Promise<boolean> {
  const target = await latestVersion(store.reader);
  if (target < replica.version) return false;
  for (let steps = 0; replica.version < target; steps++) {
    if (steps > 0) await replica.index.compact();
    const ids = new Set<number>();
    let reached = replica.version;
    for (const change of await changesAfter(store.reader, reached, CHANGES_PER_READ)) {
      if (change.version !== reached + 1 || ids.size >= IDS_PER_STEP) break;
      for (const id of change.listingIds) ids.add(id);
      reached = change.version;
    }
    if (reached === replica.version) return false;
    await replica.index.replace([...ids], reload(store, [...ids]));
    replica.version = reached;
  }
  return true;
}
