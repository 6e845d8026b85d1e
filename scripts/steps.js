// Plain JavaScript on Node's own modules: this runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

/**
 * Runs a command line of our own, and exits if it fails.
 * @param {string} command
 * @param {{ folder?: string, env?: Record<string, string>, quiet?: boolean }} [options]
 */
export function run(command, { folder = '.', env, quiet = false } = {}) {
  const { status, stdout, stderr } = spawnSync(command, {
    shell: true,
    cwd: join(ROOT, folder),
    env: { ...process.env, ...env },
    stdio: quiet ? 'pipe' : 'inherit',
    encoding: 'utf8',
  });
  if (status === 0) return;
  console.error(`${stdout ?? ''}${stderr ?? ''}error: "${command}" failed`);
  process.exit(status ?? 1);
}

/**
 * @param {string} path
 * @returns {string[]}
 */
export function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !/^(\..*|node_modules|dist|test|ios|android)$/.test(name))
    .flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Does `work` unless its inputs are what they were when it last succeeded.
 * @param {{ title: string, inputs: string[], stamp: string }} step
 * @param {() => void} work
 */
export function whenStale({ title, inputs, stamp }, work) {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input)))) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const stampPath = join(ROOT, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === fingerprint) return;
  console.error(`${title}…`);
  work();
  writeFileSync(stampPath, fingerprint);
}
