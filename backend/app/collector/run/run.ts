import { setTimeout as sleep } from 'node:timers/promises';
import type { ProgressListener } from '../../core/progress.ts';
import type { Store } from '../../db/store.ts';
import type { SourceRow } from '../../db/tables/catalogue.ts';
import type { Gazetteer } from '../../places/index.ts';
import type { RunCounts } from '../../repositories/runs.ts';
import type { Spool } from './spool.ts';
import type { Threads } from './threads.ts';

/** Long enough for a waiting writer, which retries every 2 ms, to take its turn. */
export const pauseForOtherWriters = () => sleep(5);

/** What the stages of one run share. */
export interface Run {
  store: Store;
  gazetteer: Gazetteer;
  spool: Spool;
  threads: Threads;
  /** As it was before the run. */
  source: SourceRow;
  at: number;
  counts: RunCounts;
  batchSize: number;
  /** From this many new or changed offers on, worker threads share the work. */
  threadsFrom: number;
  onProgress: ProgressListener;
}

/**
 * Each batch is one short transaction. A run that is killed and repeated finds the batches done
 * so far unchanged, so it cuts the rest at the same places and comes to the same catalogue.
 */
export async function inBatches<Item>(
  { batchSize, onProgress }: Run,
  stage: string,
  items: readonly Item[],
  work: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let done = 0; done < items.length; done += batchSize) {
    if (done > 0) await pauseForOtherWriters();
    onProgress(stage, done, items.length);
    await work(items.slice(done, done + batchSize));
  }
}
