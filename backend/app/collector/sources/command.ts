// The kind of source that runs an outside collector and reads what it prints.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../core/operator-error.ts';
import { STOP_SIGNALS } from '../../core/signals.ts';
import { fileInput } from './inputs.ts';
import type { Fetcher } from './snapshot.ts';

const ERROR_TAIL_LENGTH = 300;
/** The catalogue's own settings, its database's password among them, are not the program's business. */
const OWN_VARIABLE = /^(?:KVARTAL_|DATABASE_URL$|PGPASSWORD$)/;

export interface CommandSettings {
  /** The program and its arguments, each passed as it is. */
  command: string[];
  workingFolder: string;
  environment: NodeJS.ProcessEnv;
  timeLimitMinutes: number;
  maxDownloadMb: number;
}

/** Calls `stop` if this process ends first. Gives the function that takes that back. */
function onOwnEnd(stop: () => void): () => void {
  function onSignal(signal: NodeJS.Signals): void {
    stop();
    // A listener takes the place of the signal's default action.
    if (process.listenerCount(signal) === 0) process.kill(process.pid, signal);
  }
  process.once('exit', stop);
  for (const signal of STOP_SIGNALS) process.once(signal, onSignal);
  return () => {
    process.off('exit', stop);
    for (const signal of STOP_SIGNALS) process.off(signal, onSignal);
  };
}

async function runToFile(settings: CommandSettings, path: string): Promise<void> {
  const { command, workingFolder, environment, timeLimitMinutes, maxDownloadMb } = settings;
  const [program = '', ...args] = command;
  const failure = (problem: string) => new OperatorError(`The command ${program} ${problem}`);
  const child = spawn(program, args, {
    cwd: workingFolder,
    env: Object.fromEntries(
      Object.entries(environment).filter(([name]) => !OWN_VARIABLE.test(name)),
    ),
    stdio: ['ignore', 'pipe', 'pipe'],
    // In a group of its own, so that a browser that it starts is stopped with it.
    detached: process.platform !== 'win32',
  });
  await once(child, 'spawn').catch(({ code }: NodeJS.ErrnoException) => {
    throw failure(code === 'ENOENT' ? 'was not found' : `could not be started (${code})`);
  });

  function stop(): void {
    try {
      process.kill(-child.pid!, 'SIGKILL');
    } catch {
      child.kill('SIGKILL');
    }
  }
  async function* limited(chunks: AsyncIterable<Buffer>) {
    let size = 0;
    for await (const chunk of chunks) {
      if ((size += chunk.length) > maxDownloadMb * 2 ** 20) {
        throw failure(`printed over ${maxDownloadMb} MB (maxDownloadMb)`);
      }
      yield chunk;
    }
  }

  let errors = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    errors = (errors + text).slice(-ERROR_TAIL_LENGTH);
  });
  const release = onOwnEnd(stop);
  // What it leaves running would hold its output open.
  child.once('exit', stop);
  const signal = AbortSignal.timeout(Math.ceil(timeLimitMinutes * 60_000));
  try {
    await Promise.all([
      pipeline(child.stdout, limited, createWriteStream(path, { mode: 0o600 }), { signal }),
      once(child, 'close', { signal }),
    ]);
  } catch (error) {
    stop();
    child.stderr.destroy();
    throw signal.aborted
      ? failure(`ran for over ${timeLimitMinutes} minutes (timeLimitMinutes)`)
      : error;
  } finally {
    release();
  }
  if (child.exitCode === 0) return;
  const end = child.signalCode
    ? `was ended by ${child.signalCode}`
    : `exited with ${child.exitCode}`;
  throw failure(errors.trim() ? `${end}: ${errors.trim()}` : end);
}

export function commandFetcher(settings: CommandSettings): Fetcher {
  return async ({ folder }) => {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const path = join(folder, 'output');
    const close = () => rm(path, { force: true });
    try {
      await runToFile(settings, path);
    } catch (error) {
      await close();
      throw error;
    }
    return {
      inputs: [await fileInput(path, `The output of ${settings.command[0]}`)],
      whole: true,
      close,
    };
  };
}
