import type { ProgressListener } from '../core/progress.ts';
import { openStore, type Store, type StoreLocation } from '../db/store.ts';
import { readSetting, writeSetting } from '../repositories/settings.ts';

/** Raise it with any change to a listing's row or card, or an offer's match fields, and each is derived anew. */
const DERIVED_VERSION = 2;

const isCurrent = async ({ reader }: Store) =>
  (await readSetting(reader, 'derivedVersion')) === DERIVED_VERSION;

/** Derives anew what an earlier release stored. Listings keep their offers: regrouping is `rebuild`. */
export async function upgradeCatalogue(store: Store, onProgress?: ProgressListener): Promise<void> {
  if (await isCurrent(store)) return;
  // Every command comes here, and nearly none needs these.
  const [{ runJob }, { rederive }] = await Promise.all([
    import('./job.ts'),
    import('./rebuild.ts'),
  ]);
  await runJob(store, { onProgress }, async (job) => {
    if (await isCurrent(store)) return;
    await rederive(job);
    await store.write(({ db }) => writeSetting(db, 'derivedVersion', DERIVED_VERSION));
  });
}

/** Opens the catalogue, upgrading what an earlier release stored. If that is killed, the next opening ends it. */
export async function openCatalogue(
  location: StoreLocation,
  onProgress?: ProgressListener,
): Promise<Store> {
  const store = await openStore(location, onProgress);
  try {
    await upgradeCatalogue(store, onProgress);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}
