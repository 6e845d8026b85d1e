import { Threads, type ThreadEntry } from '../core/threads.ts';
import type { LogTasks } from './log-thread.ts';
import type { Store } from './store.ts';

/** Threads are always reading, so SQLite would never find a moment to start its log afresh. */
const MAX_LOG_PAGES = 48_000;
/** Batches rewrite the same pages of the indexes, so moving them early is wasted. */
const PAGES_PER_MOVE = 10_000;

const LOG_THREAD: ThreadEntry<LogTasks> = {
  name: 'log-thread',
  source: new URL('./log-thread.ts', import.meta.url),
};

/**
 * Takes the disk's work off a writer of many batches. A power cut may then undo the last of them,
 * as if the process had been killed a little earlier.
 */
export class LogKeeper {
  private readonly thread = new Threads(1);
  private moving: Promise<void> | undefined;
  private isOn = false;
  private pagesBefore = 0;

  constructor(private readonly store: Store) {}

  async start(): Promise<void> {
    await this.store.deferSyncing((this.isOn = true));
  }

  /** `readersDone` tells when no thread is reading. */
  async afterBatch(readersDone: () => Promise<unknown>): Promise<void> {
    if (!this.isOn) return;
    const { pages, unmoved } = await this.store.logSize();
    // A long reader, such as a backup, keeps the log from starting afresh. The next try is then as far on.
    const isFull = Math.floor(pages / MAX_LOG_PAGES) > Math.floor(this.pagesBefore / MAX_LOG_PAGES);
    this.pagesBefore = pages;
    if (isFull) {
      await Promise.all([readersDone(), this.move()]);
      await this.store.checkpoint({ whole: true });
    } else if (unmoved >= PAGES_PER_MOVE) void this.move();
  }

  /** All that was committed is then on disk. */
  async stop(): Promise<void> {
    if (!this.isOn) return;
    await this.thread.stop();
    await this.store.deferSyncing((this.isOn = false));
  }

  /** What it fails to move stays in the log, and the writer's next checkpoint reports the fault. */
  private move(): Promise<void> {
    return (this.moving ??= this.thread
      .run(LOG_THREAD, 'move', this.store.location)
      .catch(() => undefined)
      .finally(() => (this.moving = undefined)));
  }
}
