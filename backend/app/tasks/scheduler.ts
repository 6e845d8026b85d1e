import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { trySourceLock } from '../catalogue/lock.ts';
import { loadSourcesFile, type SourcesFile } from '../collector/sources/sources-file.ts';
import { writeSetting } from '../repositories/settings.ts';
import type { Context } from '../services/context.ts';
import { dueSources } from './collect.ts';

const CHECK_EVERY_MS = 5000;
/** A child has this long to take up a source, and one that crashes is started no more often. */
const RESTART_AFTER_MS = 50_000;
/** A child that waits for a slow source leaves the next due ones to another. */
const MAX_CHILDREN = 4;

export type SchedulerContext = Pick<Context, 'config' | 'log' | 'store'>;

/** In a process of its own, a run takes neither the API's event loop nor, afterwards, its memory. */
async function collectInChild(
  { config, log }: SchedulerContext,
  path: string,
  signal: AbortSignal,
) {
  const command = [...process.execArgv, ...process.argv.slice(1, 2)];
  const child = spawn(
    process.execPath,
    [...command, 'collect', '--due', '--json', '--sources', path, '--data', config.dataDir],
    { signal, stdio: ['ignore', 'pipe', 'pipe'] },
  );
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  for (const output of [child.stdout, child.stderr]) {
    createInterface(output).on('line', (line) => line && log.info({ task: 'collect' }, line));
  }
  const [exitCode] = (await once(child, 'close')) as [number | null];
  if (exitCode !== 0) throw new Error('a source failed or was held; `kvartal runs` says which');
}

/** Keeps the sources collected on their schedules, until the function that it gives is called. */
export async function startScheduler(
  context: SchedulerContext,
  firstRead: SourcesFile,
): Promise<() => Promise<void>> {
  const { store, log } = context;
  const stopping = new AbortController();
  const { signal } = stopping;
  const children = new Set<Promise<unknown>>();
  const startedAt = new Map<string, number>();
  let [published, lastComplaint] = ['', ''];

  async function publishSchedule({ schedule, sources }: SourcesFile): Promise<void> {
    const setting = {
      pattern: schedule,
      sources: sources.map(({ name }) => name),
      patterns: sources.map((source) => source.schedule),
    };
    if (JSON.stringify(setting) === published) return;
    await store.write(({ db }) => writeSetting(db, 'schedule', { ...setting, since: Date.now() }));
    published = JSON.stringify(setting);
  }

  function complain({ message }: Error): void {
    if (!signal.aborted) log.error(`The scheduled run did not succeed: ${message}`);
  }

  async function startWhatIsDue(): Promise<void> {
    // The child reads the file as it is now, and the two must agree on what is due.
    const file = await loadSourcesFile(firstRead.path);
    await publishSchedule(file);
    if (children.size >= MAX_CHILDREN) return;
    const now = performance.now();
    let isAnyWaiting = false;
    for (const source of await dueSources(store, file.sources)) {
      if (now - (startedAt.get(source.name) ?? -Infinity) < RESTART_AFTER_MS) continue;
      const release = await trySourceLock(store, source.name);
      if (!release) continue;
      await release();
      startedAt.set(source.name, now);
      isAnyWaiting = true;
    }
    if (!isAnyWaiting) return;
    const child = collectInChild(context, file.path, signal).catch(complain);
    children.add(child);
    void child.then(() => children.delete(child));
  }

  await publishSchedule(firstRead);
  const running = (async () => {
    while (!signal.aborted) {
      lastComplaint = await startWhatIsDue().then(
        () => '',
        (error: Error) => {
          if (error.message !== lastComplaint) complain(error);
          return error.message;
        },
      );
      await sleep(CHECK_EVERY_MS, undefined, { signal }).catch(() => undefined);
    }
    await Promise.all(children);
  })();

  return () => {
    stopping.abort();
    return running;
  };
}
