import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SourcesFile } from '../collector/sources/sources-file.ts';
import { writeSetting } from '../repositories/settings.ts';
import type { Context } from '../services/context.ts';
import { dueSources } from './collect.ts';

const CHECK_EVERY_MS = 5000;
const PAUSE_AFTER_FAILURE_MS = 60_000;

/** In a process of its own, a run takes neither the API's event loop nor, afterwards, its memory. */
async function collectInChild(
  { config, log }: Context,
  file: SourcesFile,
  signal: AbortSignal,
): Promise<void> {
  const command = [...process.execArgv, ...process.argv.slice(1, 2)];
  const child = spawn(
    process.execPath,
    [...command, 'collect', '--due', '--json', '--sources', file.path, '--data', config.dataDir],
    { signal, stdio: ['ignore', 'pipe', 'pipe'] },
  );
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  for (const output of [child.stdout, child.stderr]) {
    createInterface(output).on('line', (line) => line && log.info({ task: 'collect' }, line));
  }
  const [exitCode] = (await once(child, 'close')) as [number | null];
  if (exitCode !== 0) throw new Error('a source failed or was held; `kvartal runs` says which');
}

/** Keeps the sources collected on their schedule, until the function that it gives is called. */
export async function startScheduler(
  context: Context,
  file: SourcesFile,
): Promise<() => Promise<void>> {
  const { store, log } = context;
  const sources = file.sources.map(({ name }) => name);
  await store.write(({ db }) =>
    writeSetting(db, 'schedule', { pattern: file.schedule, sources, since: Date.now() }),
  );
  const stopping = new AbortController();
  const { signal } = stopping;

  async function collectIfDue(): Promise<void> {
    if ((await dueSources(store, file)).length === 0) return;
    // Of several servers, one collects; its child looks again at what is due.
    const release = await store.tryLock('schedule');
    if (release) await collectInChild(context, file, signal).finally(release);
  }

  const running = (async () => {
    while (!signal.aborted) {
      const pause = await collectIfDue().then(
        () => CHECK_EVERY_MS,
        ({ message }: Error) => {
          if (!signal.aborted) log.error(`The scheduled run did not succeed: ${message}`);
          return PAUSE_AFTER_FAILURE_MS;
        },
      );
      await sleep(pause, undefined, { signal }).catch(() => undefined);
    }
  })();

  return () => {
    stopping.abort();
    return running;
  };
}
