import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { trySourceLock } from '../catalogue/lock.ts';
import { runSource, type RunRequest } from '../collector/run/index.ts';
import { isDue } from '../core/schedule.ts';
import { FetchRefused, type Refusal, type Snapshot } from '../collector/sources/snapshot.ts';
import type { Source } from '../collector/sources/sources-file.ts';
import { sourceKey } from '../core/source-name.ts';
import type { Store } from '../db/store.ts';
import { recentRuns, type RunRecord } from '../repositories/runs.ts';
import { readSetting, writeSetting } from '../repositories/settings.ts';

const LOCK_RETRY_MS = 1000;
const MAX_FILE_NAME = 255;

export type RunOptions = Omit<RunRequest, 'source' | 'inputs' | 'reading'>;

/** One process's runs queue here, in the order in which their fetching ended. */
const inTurn = pLimit(1);

/** A source that could not be fetched has a run all the same, which fails with the cause. */
function failedSnapshot(error: Error): Snapshot {
  return {
    inputs: { [Symbol.asyncIterator]: () => ({ next: () => Promise.reject(error) }) },
    whole: false,
    ...(error instanceof FetchRefused && {
      blocked: error.refusal.blocked ? error.message : undefined,
      retryAt: error.refusal.retryAt,
    }),
  };
}

async function noteRefusal(store: Store, name: string, { blocked, retryAt }: Snapshot) {
  const key = sourceKey(name);
  const refusal: Refusal | undefined =
    blocked || retryAt ? { blocked: Boolean(blocked), retryAt } : undefined;
  if (!refusal && !(await readSetting(store.reader, 'refusals'))?.[key]) return;
  await store.write(async ({ db }) =>
    writeSetting(db, 'refusals', { ...(await readSetting(db, 'refusals')), [key]: refusal }),
  );
}

/** Fetches with no lock on the catalogue, and then runs what came. */
export async function fetchAndRun(
  store: Store,
  fetching: Promise<Snapshot>,
  request: Omit<RunRequest, 'inputs'>,
): Promise<RunRecord> {
  const snapshot = await fetching.catch(failedSnapshot);
  const { inputs, whole, statedTotal, blocked, held, gap = blocked } = snapshot;
  let applied = false;
  try {
    await noteRefusal(store, request.source, snapshot);
    const partial = !whole || blocked !== undefined || request.partial;
    const report = await inTurn(() =>
      runSource(store, { ...request, inputs, partial, statedTotal, held, gap }),
    );
    applied = report.status === 'applied';
    return report;
  } finally {
    await snapshot.close?.(applied);
  }
}

function collectLocked(store: Store, source: Source, options: RunOptions): Promise<RunRecord> {
  const { name, site = null, partial, staleAfterDays = null, reading } = source;
  const { onProgress = () => undefined } = options;
  const folderName = Buffer.from(name).toString('base64url').slice(0, MAX_FILE_NAME);
  const folder = join(store.location.dataDir, 'downloads', folderName);
  const request = { source: name, site, partial, staleAfterDays, reading, ...options };
  return fetchAndRun(store, source.fetch({ folder, onProgress }), request);
}

export async function collectSource(
  store: Store,
  source: Source,
  options: RunOptions = {},
): Promise<RunRecord> {
  for (;;) {
    const release = await trySourceLock(store, source.name);
    if (release) return collectLocked(store, source, options).finally(release);
    options.onProgress?.(`Waiting for another run of ${source.name}`, 0, 1);
    await sleep(LOCK_RETRY_MS);
  }
}

/** Gives null if the source is not due, or another process is collecting it. */
export async function collectIfDue(
  store: Store,
  source: Source,
  options: RunOptions = {},
): Promise<RunRecord | null> {
  const release = await trySourceLock(store, source.name);
  if (!release) return null;
  try {
    const [due] = await dueSources(store, [source]);
    return due ? await collectLocked(store, source, options) : null;
  } finally {
    await release();
  }
}

export async function dueSources(
  store: Store,
  sources: Source[],
  now = Date.now(),
): Promise<Source[]> {
  const runs = await recentRuns(store.reader, 1);
  const lastRuns = new Map(runs.map((run) => [sourceKey(run.source), run]));
  const refusals = await readSetting(store.reader, 'refusals');
  return sources.filter(({ name, schedule }) => {
    const key = sourceKey(name);
    return isDue(schedule, lastRuns.get(key), now, refusals?.[key]?.retryAt);
  });
}
