import { setTimeout as sleep } from 'node:timers/promises';
import { inSlices } from '../core/lists.ts';
import type { ProgressListener } from '../core/progress.ts';
import { THREAD_COUNT } from '../core/threads.ts';
import { LogKeeper } from '../db/log-keeper.ts';
import type { Store } from '../db/store.ts';

/** Long enough for a waiting writer, which retries every 2 ms, to take its turn. */
const PAUSE_MS = 5;
/** Each thread has one batch in hand and one waiting. */
const BATCHES_AHEAD = 2 * THREAD_COUNT;

/** A long piece of work on the catalogue, done by the holder of the run lock. */
export interface Job {
  store: Store;
  onProgress: ProgressListener;
  /** Items per transaction. */
  batchSize: number;
  /** From this many items on, worker threads share the work. */
  threadsFrom: number;
}

export function jobOn(store: Store, options: Partial<Omit<Job, 'store'>> = {}): Job {
  // Fewer items are done before threads would have started and warmed up.
  const { onProgress = () => undefined, batchSize = 2000, threadsFrom = 10_000 } = options;
  return { store, onProgress, batchSize, threadsFrom };
}

/** Each batch is one short transaction, so that users' writes get in between. */
export function inBatches<Item>(
  job: Job,
  stage: string,
  items: readonly Item[],
  save: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  return inPipeline({ ...job, threadsFrom: Infinity }, stage, items, async () => null, save);
}

/**
 * Saves batches in order. When there are many, later ones are prepared meanwhile: `prepare` is then
 * told to use a thread, and must not count on seeing the batches just before its own.
 */
export async function inPipeline<Item, Prepared>(
  { store, onProgress, batchSize, threadsFrom }: Job,
  stage: string,
  items: readonly Item[],
  prepare: (batch: Item[], inThread: boolean) => Promise<Prepared>,
  save: (batch: Item[], prepared: Prepared) => Promise<unknown>,
): Promise<void> {
  const inThreads = items.length > threadsFrom;
  const waiting: { batch: Item[]; prepared: Promise<Prepared> }[] = [];
  const log = inThreads && store.kind === 'sqlite' ? new LogKeeper(store) : null;
  let done = 0;

  async function saveNext(): Promise<void> {
    const { batch, prepared } = waiting.shift()!;
    onProgress(stage, done, items.length);
    await Promise.all([prepared, done > 0 && sleep(PAUSE_MS)]);
    await save(batch, await prepared);
    await log?.afterBatch(() => Promise.all(waiting.map((next) => next.prepared)));
    done += batch.length;
  }

  try {
    for (const batch of inSlices(items, batchSize)) {
      const prepared = prepare(batch, inThreads);
      // It is awaited in its turn, and till then a failure would count as unhandled.
      prepared.catch(() => undefined);
      waiting.push({ batch, prepared });
      if (waiting.length > (inThreads ? BATCHES_AHEAD : 0)) await saveNext();
    }
    while (waiting.length > 0) await saveNext();
  } finally {
    await log?.close();
  }
}
