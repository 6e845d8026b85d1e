import { setTimeout as sleep } from 'node:timers/promises';
import { inSlices } from '../core/lists.ts';
import { THREAD_COUNT } from '../core/threads.ts';
import type { Job } from './job.ts';

/** Long enough for a waiting writer, which retries every 2 ms, to take its turn. */
const PAUSE_MS = 5;
/** Each thread has one batch in hand and one waiting. */
const BATCHES_AHEAD = 2 * THREAD_COUNT;

/** Each batch is one short transaction, so that users' writes get in between. */
export function inBatches<Item>(
  job: Job,
  stage: string,
  items: readonly Item[],
  save: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  return inPipeline(job, stage, items, async () => null, save);
}

/**
 * Saves batches in order. When there are many, later ones are prepared meanwhile: `prepare` is then
 * told to use a thread, and must not count on seeing the batches just before its own.
 */
export async function inPipeline<Item, Prepared>(
  { log, threads, onProgress, batchSize, threadsFrom }: Job,
  stage: string,
  items: readonly Item[],
  prepare: (batch: Item[], inThread: boolean) => Promise<Prepared>,
  save: (batch: Item[], prepared: Prepared) => Promise<unknown>,
): Promise<void> {
  const inThreads = items.length > threadsFrom || (threads.haveStarted && items.length > batchSize);
  const waiting: { batch: Item[]; prepared: Promise<Prepared> }[] = [];
  if (inThreads) await log.start();
  let done = 0;

  async function saveNext(): Promise<void> {
    const { batch, prepared } = waiting.shift()!;
    onProgress(stage, done, items.length);
    await Promise.all([prepared, done > 0 && sleep(PAUSE_MS)]);
    await save(batch, await prepared);
    await log.afterBatch(() => Promise.all(waiting.map((next) => next.prepared)));
    done += batch.length;
  }

  for (const batch of inSlices(items, batchSize)) {
    const prepared = prepare(batch, inThreads);
    // It is awaited in its turn, and till then a failure would count as unhandled.
    prepared.catch(() => undefined);
    waiting.push({ batch, prepared });
    if (waiting.length > (inThreads ? BATCHES_AHEAD : 0)) await saveNext();
  }
  while (waiting.length > 0) await saveNext();
}
