import type { ProgressListener } from '../core/progress.ts';
import { withThreads, type Threads } from '../core/threads.ts';
import { LogKeeper } from '../db/log-keeper.ts';
import type { Store } from '../db/store.ts';
import { withRunLock } from './lock.ts';

/** A long piece of work on the catalogue, done by the holder of the run lock. */
export interface Job {
  store: Store;
  log: LogKeeper;
  threads: Threads;
  onProgress: ProgressListener;
  /** Items per transaction. */
  batchSize: number;
  /** From this many items on, worker threads share the work. */
  threadsFrom: number;
}

/** A caller with several jobs gives them the same `threads`. */
export type JobOptions = Partial<Omit<Job, 'store' | 'log'>>;

/** Waits for the run lock, and does the work. */
export function runJob<Result>(
  store: Store,
  options: JobOptions,
  work: (job: Job) => Promise<Result>,
): Promise<Result> {
  // Fewer items are done before threads would have started and warmed up.
  const { threads, onProgress = () => undefined, batchSize = 2000, threadsFrom = 10_000 } = options;
  if (!threads) return withThreads((threads) => runJob(store, { ...options, threads }, work));
  const log = new LogKeeper(store);
  return withRunLock(store, onProgress, () =>
    work({ store, log, threads, onProgress, batchSize, threadsFrom }).finally(() => log.stop()),
  );
}
