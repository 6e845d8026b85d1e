import type { Piscina } from 'piscina';
import type { Tasks } from './worker.ts';

const ENTRY = import.meta.url.endsWith('.ts') ? './worker-from-source.js' : './worker.js';
/** Tasks wait at the thread, so it goes on while the main one is busy. */
const QUEUED_PER_THREAD = 64;
/** What fits in here, and is soon dropped, costs next to nothing to collect. */
const YOUNG_HEAP_MB = 96;
/** A thread needs a tenth of this. From 2 GB on, V8 would let its garbage grow twice as far. */
const OLD_HEAP_MB = 1800;

function withCode(error: Error): never {
  throw Object.assign(error, error.cause);
}

async function startThread(): Promise<Piscina> {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL(ENTRY, import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: QUEUED_PER_THREAD,
    recordTiming: false,
    atomics: 'disabled',
    resourceLimits: {
      maxYoungGenerationSizeMb: YOUNG_HEAP_MB,
      maxOldGenerationSizeMb: OLD_HEAP_MB,
    },
  });
}

/** A run's worker threads, by number. Each starts with its first task, and keeps its state. */
export class Threads {
  private readonly started = new Map<number, Promise<Piscina>>();

  async run<Name extends keyof Tasks>(
    thread: number,
    name: Name,
    ...[input]: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const starting = this.started.get(thread) ?? startThread();
    this.started.set(thread, starting);
    const answer: unknown = await (await starting).run({ name, input }).catch(withCode);
    return answer as Awaited<ReturnType<Tasks[Name]>>;
  }

  async stop(): Promise<void> {
    const stopping = [...this.started].map(([number, thread]) =>
      this.run(number, 'closeStore').finally(async () => (await thread).destroy()),
    );
    await Promise.allSettled(stopping);
  }
}
