import { join } from 'node:path';
import { runSource, type RunRequest } from '../collector/run/index.ts';
import { feedInputs } from '../collector/sources/inputs.ts';
import { isDue } from '../collector/sources/schedule.ts';
import type { Source, SourcesFile } from '../collector/sources/sources-file.ts';
import type { Store } from '../db/store.ts';
import { recentRuns } from '../repositories/runs.ts';
import type { RunRecord } from '../repositories/runs.ts';

type RunOptions = Pick<RunRequest, 'acceptRemovals' | 'onProgress'>;

export function collectSource(
  store: Store,
  dataDir: string,
  source: Source,
  options: RunOptions = {},
): Promise<RunRecord> {
  const keepIn = join(dataDir, 'downloads', Buffer.from(source.name).toString('base64url'));
  return runSource(store, {
    ...options,
    source: source.name,
    inputs: feedInputs(source.locations, { settings: source.fetching, keepIn }),
    reading: source.reading,
  });
}

export async function dueSources(
  store: Store,
  { schedule, sources }: SourcesFile,
): Promise<Source[]> {
  const lastRuns = await recentRuns(store.reader, 1);
  return sources.filter(({ name }) =>
    isDue(
      schedule,
      lastRuns.find(({ source }) => source === name),
      Date.now(),
    ),
  );
}
