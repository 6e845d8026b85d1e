import {
  findLatestQuality,
  insertRun,
  type RunCounts,
  type RunQuality,
  type RunRecord,
} from '../../repositories/runs.ts';
import type { Run } from './run.ts';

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

/** What only parsing a record shows comes, for the unchanged ones, from the run before. */
async function qualityOf({ store, source, tally, skipped }: Run): Promise<RunQuality> {
  if (!skipped) return tally.quality();
  const before = await findLatestQuality(store.reader, source.name);
  before?.unusedColumns.forEach(tally.addUnusedColumn);
  const quality = tally.quality();
  for (const [field, dropped] of Object.entries(quality.dropped)) {
    if (dropped.examples.length === 0) dropped.examples = before?.dropped[field]?.examples ?? [];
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
