import { setTimeout as sleep } from 'node:timers/promises';
import { lookUpKey } from '../core/hash.ts';
import type { ProgressListener } from '../core/progress.ts';
import { sourceKey } from '../core/source-name.ts';
import type { Store } from '../db/store.ts';

const RETRY_MS = 200;

/** Runs `work` as the only one, in any process, that may move offers. It waits for its turn. */
export async function withRunLock<Result>(
  store: Store,
  onProgress: ProgressListener | undefined,
  work: () => Promise<Result>,
): Promise<Result> {
  for (;;) {
    const release = await store.tryLock('run');
    if (release) return work().finally(release);
    onProgress?.('Waiting for another run to finish', 0, 1);
    await sleep(RETRY_MS);
  }
}

/** Held while a source is fetched and run, so that no two processes share its downloads. */
export function trySourceLock(store: Store, name: string) {
  return store.tryLock(`source-${lookUpKey(sourceKey(name))}`);
}
