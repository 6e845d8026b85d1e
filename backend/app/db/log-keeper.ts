import { Threads } from '../core/threads.ts';
import type { LogTasks } from './log-thread.ts';
import type { Store } from './store.ts';

/** Threads are always reading, so SQLite would never find a moment to start its log afresh. */
const BATCHES_PER_LOG = 24;
/** Batches rewrite the same pages of the index of phones, so moving them early is wasted. */
const MOVE_FROM_BATCH = 14;

/**
 * Takes the disk's work off a writer of many batches. A power cut may then undo the last of them,
 * as if the process had been killed a little earlier.
 */
export class LogKeeper {
  private readonly thread = new Threads<LogTasks>(
    { name: 'log-thread', source: new URL('./log-thread.ts', import.meta.url) },
    1,
  );
  private moving: Promise<void> | undefined;
  private saved = 0;

  constructor(private readonly store: Store) {
    store.deferSyncing(true);
  }

  /** `readersDone` tells when no thread is reading. */
  async afterBatch(readersDone: () => Promise<unknown>): Promise<void> {
    const turn = ++this.saved % BATCHES_PER_LOG;
    if (turn === 0) {
      await Promise.all([readersDone(), this.moving]);
      this.store.checkpoint({ whole: true });
    } else if (turn >= MOVE_FROM_BATCH) {
      // What it fails to move stays in the log, and the next checkpoint here reports the fault.
      this.moving ??= this.thread
        .run('move', this.store.location)
        .catch(() => undefined)
        .finally(() => (this.moving = undefined));
    }
  }

  async close(): Promise<void> {
    await this.thread.stop();
    this.store.deferSyncing(false);
  }
}
