import { availableParallelism } from 'node:os';
import type { Piscina } from 'piscina';

/** With more, the main thread cannot keep up. */
export const THREAD_COUNT = Math.min(3, Math.max(1, availableParallelism() - 1));
/** Tasks wait at the thread, so it goes on while the main one is busy. */
const QUEUED_PER_THREAD = 64;
/** What fits in here, and is soon dropped, costs next to nothing to collect. */
const YOUNG_HEAP_MB = 96;
/** A thread needs a tenth of this. From 2 GB on, V8 would let its garbage grow twice as far. */
const OLD_HEAP_MB = 1800;

type Task = (input: never) => unknown;
/** What a thread's entry can do. `close` is its last task. */
export type Tasks = Record<string, Task> & { close(): Promise<void> };

/** `name` is the entry's name in the bundle, and `source` its file. */
export interface ThreadEntry {
  name: string;
  source: URL;
}

function withCode(error: Error): never {
  throw Object.assign(error, error.cause);
}

async function startThread({ name, source }: ThreadEntry): Promise<Piscina> {
  const { Piscina } = await import('piscina');
  const fromSource = import.meta.url.endsWith('.ts');
  return new Piscina({
    filename: new URL(`./${fromSource ? 'thread-from-source' : name}.js`, import.meta.url).href,
    workerData: source.href,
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

/** Worker threads that take tasks in turn. Each starts with its first task, and keeps its state. */
export class Threads<Own extends Tasks> {
  private readonly started: Promise<Piscina>[] = [];
  private sent = 0;

  constructor(
    private readonly entry: ThreadEntry,
    private readonly count = THREAD_COUNT,
  ) {}

  async run<Name extends keyof Own>(
    name: Name,
    input: Parameters<Own[Name]>[0],
  ): Promise<Awaited<ReturnType<Own[Name]>>> {
    const starting = (this.started[this.sent++ % this.count] ??= startThread(this.entry));
    const answer: unknown = await (await starting).run({ name, input }).catch(withCode);
    return answer as Awaited<ReturnType<Own[Name]>>;
  }

  async stop(): Promise<void> {
    const stopping = this.started.splice(0).map(async (starting) => {
      const thread = await starting;
      await thread.run({ name: 'close' }).finally(() => thread.destroy());
    });
    await Promise.allSettled(stopping);
  }
}

/** The default export of a thread's entry. */
export function serveTasks(tasks: Tasks) {
  return async ({ name, input }: { name: string; input: never }) => {
    try {
      return await (tasks[name] as Task)(input);
    } catch (error) {
      // Between threads, SQLite's errors lose their message, and all others their code.
      const { message, code } = error as NodeJS.ErrnoException;
      throw new Error(message, { cause: { code } });
    }
  };
}
