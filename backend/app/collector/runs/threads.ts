import type { Piscina } from 'piscina';
import type { Tasks } from './worker.ts';

const ENTRY = import.meta.url.endsWith('.ts') ? './worker-from-source.js' : './worker.js';
/** Tasks wait at the thread, so it goes on while the main one is busy. */
const QUEUED_PER_THREAD = 16;

function withCode(error: Error): never {
  throw Object.assign(error, error.cause);
}

/** Worker threads that start with the first task. */
export class Threads {
  private pool: Promise<Piscina> | undefined;

  /** What fits into `youngHeapMb`, and is soon dropped, costs next to nothing to collect. */
  constructor(
    private readonly count: number,
    private readonly youngHeapMb = 48,
  ) {}

  async run<Name extends keyof Tasks>(
    name: Name,
    ...[input]: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const pool = await (this.pool ??= this.start());
    return (await pool.run({ name, input }).catch(withCode)) as Awaited<ReturnType<Tasks[Name]>>;
  }

  async stop(): Promise<void> {
    await (await this.pool)?.destroy();
  }

  private async start(): Promise<Piscina> {
    const { Piscina } = await import('piscina');
    return new Piscina({
      filename: new URL(ENTRY, import.meta.url).href,
      minThreads: this.count,
      maxThreads: this.count,
      concurrentTasksPerWorker: QUEUED_PER_THREAD,
      recordTiming: false,
      atomics: 'disabled',
      resourceLimits: { maxYoungGenerationSizeMb: this.youngHeapMb },
    });
  }
}
