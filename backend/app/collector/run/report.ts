import {
  insertRun,
  latestRunsOf,
  type RunCounts,
  type RunQuality,
  type RunRecord,
} from '../../repositories/runs.ts';
import type { Run } from './run.ts';

/** Failed runs, which have no quality, come as often as hourly. */
const RUNS_TO_LOOK_BACK = 100;

export function noCounts(): RunCounts {
  return {
    read: 0,
    accepted: 0,
    rejected: {},
    created: 0,
    merged: 0,
    repriced: 0,
    removed: 0,
    republished: 0,
    lapsed: 0,
  };
}

/** A value that was dropped from an unchanged record was last read, and quoted, by an earlier run. */
async function qualityOf({ store, source, tally }: Run): Promise<RunQuality> {
  const quality = tally.quality();
  const unquoted = Object.entries(quality.dropped).filter(([, { examples }]) => !examples.length);
  if (unquoted.length === 0) return quality;
  const earlier = await latestRunsOf(store.reader, source.name, RUNS_TO_LOOK_BACK);
  for (const [field, dropped] of unquoted) {
    const quoting = earlier.find((run) => run.quality?.dropped[field]?.examples.length);
    dropped.examples = quoting?.quality?.dropped[field]?.examples ?? [];
  }
  return quality;
}

/** A message may quote a feed, and it goes to the database and the terminal. */
const printable = (message: string) => message.replace(/\p{Cc}+/gu, ' ');

export async function reportOf(
  run: Run,
  status: RunRecord['status'],
  error: string | null,
): Promise<RunRecord> {
  const { source, at, counts, partial, gap } = run;
  return {
    source: source.name,
    status,
    ...counts,
    at,
    finishedAt: Date.now(),
    error: error && printable(error),
    ...(counts.read > 0 && { quality: await qualityOf(run) }),
    ...(partial && status !== 'failed' && { partial, ...(gap && { gap: printable(gap) }) }),
  };
}

/** Records a run that leaves its source as it was. */
export async function recordUnapplied(
  run: Run,
  status: 'held' | 'failed',
  cause: unknown,
): Promise<RunRecord> {
  const report = await reportOf(
    run,
    status,
    cause instanceof Error ? cause.message : String(cause),
  );
  await run.store.write((transaction) => insertRun(transaction, report));
  return report;
}
