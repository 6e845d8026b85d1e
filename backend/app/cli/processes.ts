import cluster from 'node:cluster';
import { once } from 'node:events';
import type { Config } from '../core/config.ts';
import { OperatorError } from '../core/operator-error.ts';
import { connect, type Remote } from '../core/remote.ts';
import { newLimits } from '../services/limits.ts';
import { closeContext, openContext } from '../services/context.ts';
import type { TeamCalls } from '../services/team.ts';
import { buildServer } from '../routers/server.ts';
import { listenUntilStopped, stopSignal, type ListenOptions } from './listen.ts';

interface WorkerCalls {
  catchUp(): Promise<void>;
  isReady(): Promise<boolean>;
  stop(): void;
}

interface PrimaryCalls extends TeamCalls {
  /** Called before a worker reads the database, so that it misses no write. False means stop. */
  join(): boolean;
  listening(address: string): void;
  failed(reason: string): void;
}

/**
 * Runs this command again in `count` workers, and keeps their limits. When one ends, all do, as a
 * lone process would: its supervisor then restarts the whole.
 */
export async function runWorkers(count: number, onListening: (address: string) => void) {
  const limits = newLimits();
  const joined = new Set<Remote<WorkerCalls>>();
  let listening = 0;
  let stopping = false;
  let failure: string | undefined;

  function stopAll(): void {
    stopping = true;
    void Promise.allSettled([...joined].map((worker) => worker.stop()));
  }

  async function runWorker(): Promise<void> {
    const child = cluster.fork();
    const others = () => [...joined].filter((other) => other !== worker);
    const calls: PrimaryCalls = {
      ...limits,
      catchUpOthers: async () =>
        void (await Promise.allSettled(others().map((other) => other.catchUp()))),
      areOthersReady: async () =>
        listening === count &&
        (await Promise.all(others().map((other) => other.isReady().catch(() => false)))).every(
          Boolean,
        ),
      join: () => !stopping && joined.add(worker).has(worker),
      listening: (address) => void (++listening === count && onListening(address)),
      failed: (reason) => void (failure ??= reason),
    };
    const worker: Remote<WorkerCalls> = connect(child, calls);
    const [code, signal] = (await once(child, 'exit')) as [number | null, string | null];
    if (code !== 0 && !stopping)
      failure ??= `A serving process ended with ${signal ?? `code ${code}`}.`;
    joined.delete(worker);
    stopAll();
  }

  void stopSignal().then(stopAll);
  await Promise.all(Array.from({ length: count }, runWorker));
  if (failure) throw new OperatorError(failure);
}

export async function serveAsWorker(config: Config, options: ListenOptions): Promise<void> {
  const self = cluster.worker!;
  const stopping = new AbortController();
  const stopped = Promise.race([stopSignal(), once(stopping.signal, 'abort')]);
  const calls: WorkerCalls = {
    catchUp: async () => (await opening)?.index.catchUp(),
    isReady: async () => (await opening)?.index.isReady() ?? false,
    stop: () => stopping.abort(),
  };
  const primary = connect<PrimaryCalls>(self, calls);
  const opening = primary
    .join()
    .then((go) => (go ? openContext(config, undefined, primary) : null));
  try {
    const context = await opening;
    if (!context) return;
    const announce = (address: string) => void primary.listening(address);
    try {
      await listenUntilStopped(buildServer(context), options, announce, stopped);
    } finally {
      await closeContext(context);
    }
  } catch (error) {
    // The primary prints it, once for all.
    await primary.failed(error instanceof Error ? error.message : String(error));
  } finally {
    self.disconnect();
  }
}
