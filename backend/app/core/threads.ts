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
/** What an entry can do. `close` is its last task. */
export type Tasks = Record<string, Task> & { close(): Promise<void> };

/** `name` is the entry's name in the bundle, and `source` its file. */
export interface ThreadEntry<Own extends Tasks = Tasks> {
  name: string;
  source: URL;
  /** Never set: it gives the types of the entry's tasks. */
  tasks?: Own;
}

interface Thread {
  started: Promise<Piscina>;
  entries: Set<ThreadEntry>;
  unfinished: number;
}

function withCode(error: Error): never {
  throw Object.assign(error, error.cause);
}

async function startThread(): Promise<Piscina> {
  const { Piscina } = await import('piscina');
  return new Piscina({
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

async function send(thread: Thread, entry: ThreadEntry, task: object): Promise<unknown> {
  const file = import.meta.url.endsWith('.ts') ? 'thread-from-source' : entry.name;
  const filename = new URL(`./${file}.js`, import.meta.url).href;
  thread.entries.add(entry);
  thread.unfinished++;
  return (await thread.started)
    .run({ ...task, source: entry.source.href }, { filename })
    .catch(withCode)
    .finally(() => thread.unfinished--);
}

/**
 * Worker threads, each started by its first task. They serve all the stages of a command, since a
 * new thread takes seconds to load and compile its code.
 */
export class Threads {
  private readonly all: Thread[] = [];

  constructor(private readonly count = THREAD_COUNT) {}

  get haveStarted(): boolean {
    return this.all.length > 0;
  }

  run<Own extends Tasks, Name extends keyof Own>(
    entry: ThreadEntry<Own>,
    name: Name,
    input: Parameters<Own[Name]>[0],
  ): Promise<Awaited<ReturnType<Own[Name]>>> {
    const { all } = this;
    if (all.length < this.count)
      all.push({ started: startThread(), entries: new Set(), unfinished: 0 });
    const freest = all.reduce((best, next) => (next.unfinished < best.unfinished ? next : best));
    return send(freest, entry, { name, input }) as Promise<Awaited<ReturnType<Own[Name]>>>;
  }

  async stop(): Promise<void> {
    const stopping = this.all.splice(0).map(async (thread) => {
      try {
        for (const entry of thread.entries) await send(thread, entry, { name: 'close' });
      } finally {
        await (await thread.started).destroy();
      }
    });
    await Promise.allSettled(stopping);
  }
}

export function withThreads<Result>(work: (threads: Threads) => Promise<Result>) {
  const threads = new Threads();
  return work(threads).finally(() => threads.stop());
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
