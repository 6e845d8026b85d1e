import { figure } from '../collector/run/judging/many.ts';
import { qualityLines } from '../collector/tally.ts';
import type { RunRecord } from '../repositories/runs.ts';

const OUTCOMES = ['created', 'merged', 'repriced', 'removed', 'republished'] as const;

/** What a run read and did, or why it failed, on one line. */
export function describeRun(run: RunRecord): string {
  if (run.status === 'failed') return `failed: ${run.error}`;
  const reasons = Object.entries(run.rejected).map(
    ([reason, count]) => `${figure(count)} ${reason}`,
  );
  return [
    `${run.status}: ${figure(run.accepted)} of ${figure(run.read)} accepted`,
    reasons.length > 0 ? ` (rejected: ${reasons.join(', ')})` : '',
    `; ${OUTCOMES.map((name) => `${figure(run[name])} ${name}`).join(', ')}`,
    run.lapsed > 0 ? `; ${figure(run.lapsed)} lapsed, as no run has seen them for too long` : '',
    run.partial ? `; partial, so absence ended nothing${run.gap ? `: ${run.gap}` : ''}` : '',
  ].join('');
}

export function runAsJson({ at, finishedAt, ...run }: RunRecord): string {
  return JSON.stringify({ ...run, at: new Date(at), finishedAt: new Date(finishedAt) });
}

/** Prints a run's outcome. Any but `applied` also says why on stderr and fails the command. */
export function printRunReport(run: RunRecord, json = false): void {
  if (json) console.log(runAsJson(run));
  else if (run.status !== 'failed') {
    console.log(`${run.source} ${describeRun(run)}`);
    // Fill rates are for `runs` to show; what was lost is said at once.
    const losses = run.quality ? qualityLines({ ...run.quality, filled: {} }) : [];
    for (const line of losses) console.log(`  ${line}`);
  }
  if (run.status === 'applied') return;
  console.error(`error: ${run.source}: ${run.error}`);
  process.exitCode = 1;
}
