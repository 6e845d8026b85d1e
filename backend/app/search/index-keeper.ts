import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Store } from '../db/store.ts';
import { pruneChanges } from '../repositories/changes.ts';
import { followLog, loadReplica, type Replica } from './follower.ts';
import { restoreReplica, saveReplica } from './saved-replica.ts';

const POLL_MS = 200;
const PRUNE_EVERY_MS = 10 * 60_000;
/** A process cut off for longer than this loads its index afresh. */
const LOG_KEPT_MS = 60 * 60_000;
/** Often enough that the log still leads on from the file after a kill. */
const SAVE_EVERY_MS = LOG_KEPT_MS / 2;

const reasonOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** Keeps this process's index level with the database, whoever writes to it. */
export class IndexKeeper {
  private replica: Replica | null = null;
  private failing = false;
  private closed = false;
  private readonly oneAtATime = pLimit(1);
  private queuedCatchUp: Promise<Replica> | null = null;
  private pruning: Promise<void> = Promise.resolve();
  private saving: Promise<void> = Promise.resolve();
  private savedVersion: number | null = null;
  private readonly timers: NodeJS.Timeout[];

  constructor(
    private readonly store: Store,
    private readonly log: Logger,
  ) {
    const poll = () => void this.catchUp();
    const prune = () => {
      this.pruning = pruneChanges(store, Date.now() - LOG_KEPT_MS).catch((error: unknown) =>
        this.warn(error, 'the change log was not pruned'),
      );
    };
    this.timers = [
      setInterval(poll, POLL_MS).unref(),
      setInterval(prune, PRUNE_EVERY_MS).unref(),
      setInterval(() => void this.save(), SAVE_EVERY_MS).unref(),
    ];
    store.onListingsChanged(async () => void (await this.catchUp()));
    poll();
  }

  /** Loaded, and its last look at the change log went well. */
  isReady(): boolean {
    return this.replica !== null && !this.failing;
  }

  /** Waits only during the first load. */
  current(): Replica | Promise<Replica> {
    return this.replica ?? this.catchUp();
  }

  /** Resolves once the index holds all that was committed before this call. */
  catchUp(): Promise<Replica> {
    // A job that has not begun yet will see this caller's commit too, so callers share it.
    if (this.queuedCatchUp) return this.queuedCatchUp;
    const job = this.oneAtATime(() => {
      this.queuedCatchUp = null;
      return this.refresh();
    });
    this.queuedCatchUp = job;
    // A job of its own, so that a writer does not wait for it.
    this.oneAtATime(async () => (await job).index.compact()).catch((error: unknown) => {
      if (!this.failing && !this.closed) this.warn(error, 'the search index fell behind');
      this.failing = true;
    });
    return job;
  }

  async close(): Promise<void> {
    this.closed = true;
    for (const timer of this.timers) clearInterval(timer);
    await Promise.all([this.oneAtATime(() => undefined), this.pruning]);
    await this.save();
  }

  /** Searches and writes go on meanwhile. A failure costs only a full load at the next start. */
  private save(): Promise<void> {
    return (this.saving = this.saving.then(async () => {
      if (!this.replica || this.replica.version === this.savedVersion) return;
      const { version } = this.replica;
      await saveReplica(this.store, this.replica).then(
        () => (this.savedVersion = version),
        (error: unknown) => this.warn(error, 'the search index was not saved'),
      );
    }));
  }

  private async restore(): Promise<void> {
    const startedAt = Date.now();
    try {
      ({ replica: this.replica, savedVersion: this.savedVersion } = await restoreReplica(
        this.store,
      ));
      this.log.info({ ms: Date.now() - startedAt }, 'saved search index loaded');
    } catch (error) {
      this.log.info({ reason: reasonOf(error) }, 'no saved search index is used');
    }
  }

  private async refresh(): Promise<Replica> {
    if (this.closed) throw new Error('The search index is closed');
    if (!this.replica && !this.failing) await this.restore();
    while (!this.replica || !(await followLog(this.store, this.replica))) {
      const startedAt = Date.now();
      this.replica = await loadReplica(this.store);
      this.log.info({ ms: Date.now() - startedAt }, 'search index loaded');
      this.savedVersion = null;
      void this.save();
    }
    this.failing = false;
    return this.replica;
  }

  private warn(error: unknown, message: string): void {
    this.log.warn({ reason: reasonOf(error) }, message);
  }
}
