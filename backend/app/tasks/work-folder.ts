import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { STOP_SIGNALS } from '../core/signals.ts';
import { tryFileLock } from '../db/sqlite.ts';

const PREFIX = '.kvartal-';
const NAME = /^\.kvartal-[\dA-Za-z]{6}$/;

const tryOwning = (folder: string) => tryFileLock(join(folder, 'in-use.lock'));
const remove = (folder: string) => rmSync(folder, { recursive: true, force: true });

function removeAbandoned(parent: string): void {
  for (const name of readdirSync(parent).filter((entry) => NAME.test(entry))) {
    try {
      const release = tryOwning(join(parent, name));
      release?.();
      if (release) remove(join(parent, name));
    } catch {
      // It is another user's, in a shared folder.
    }
  }
}

/**
 * Lends a hidden folder in `parent`, which goes when the work ends or the process is stopped.
 * What a killed process leaves goes the next time.
 */
export async function withWorkFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  removeAbandoned(parent);
  const folder = mkdtempSync(join(parent, PREFIX));
  const release = tryOwning(folder);

  function cleanUp(): void {
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
    release?.();
    remove(folder);
  }
  function stop(signal: NodeJS.Signals): void {
    cleanUp();
    process.kill(process.pid, signal);
  }

  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  return work(folder).finally(cleanUp);
}
