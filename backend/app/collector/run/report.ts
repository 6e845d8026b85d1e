import { insertRun, type RunCounts, type RunRecord } from '../../repositories/runs.ts';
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

export function reportOf(
  { source, at, counts }: Run,
  status: RunRecord['status'],
  error: string | null,
): RunRecord {
  return { source: source.name, status, ...counts, at, finishedAt: Date.now(), error };
}

export async function recordFailure(run: Run, error: unknown): Promise<RunRecord> {
  const message = error instanceof Error ? error.message : String(error);
  // It may quote a feed, and it goes to the database and the terminal.
  const report = reportOf(run, 'failed', message.replace(/\p{Cc}+/gu, ' '));
  await run.store.write((transaction) => insertRun(transaction, report));
  return report;
}
