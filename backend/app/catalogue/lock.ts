import { setTimeout as sleep } from 'node:timers/promises';
import type { ProgressListener } from '../core/progress.ts';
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
