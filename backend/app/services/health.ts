import { DAY_MS, toIsoTime } from '@kvartal/shared';
import { z } from 'zod';
import { lastDueTime } from '../collector/sources/schedule.ts';
import type { Store } from '../db/store.ts';
import { recentRuns, type RunRecord } from '../repositories/runs.ts';
import { readSetting } from '../repositories/settings.ts';
import type { Context } from './context.ts';

/** How long after its time a run may finish. */
const GRACE_MS = 2 * 3_600_000;
/** A source imported by hand is watched this long, so that an abandoned one stops alarming. */
const UNSCHEDULED_WATCH_MS = 7 * DAY_MS;

export const collectorHealthSchema = z.object({
  status: z.enum(['ok', 'failing']),
  sources: z.array(
    z.object({
      source: z.string(),
      state: z.enum(['ok', 'waiting', 'overdue', 'failed', 'held']),
      lastRunAt: z.string().nullable(),
    }),
  ),
});
type CollectorHealth = z.infer<typeof collectorHealthSchema>;

/** Rejects, with the cause, when the database does not answer. */
export async function isReady({ store, index }: Context): Promise<boolean> {
  await readSetting(store.reader, 'demo');
  return index.isReady();
}

/** A collector that has stopped reports no error, so its silence has to become one. */
export async function collectorHealth(store: Store, now: number): Promise<CollectorHealth> {
  const schedule = await readSetting(store.reader, 'schedule');
  const lastRuns = await recentRuns(store.reader, 1);
  const recent = lastRuns.filter(({ finishedAt }) => now - finishedAt < UNSCHEDULED_WATCH_MS);

  function stateOf(source: string, run?: RunRecord): CollectorHealth['sources'][number]['state'] {
    if (run && run.status !== 'applied') return run.status;
    if (!schedule?.sources.includes(source)) return 'ok';
    if (!run) return now - schedule.since > GRACE_MS ? 'overdue' : 'waiting';
    return run.finishedAt < lastDueTime(schedule.pattern, now - GRACE_MS) ? 'overdue' : 'ok';
  }

  const names = new Set([...(schedule?.sources ?? []), ...recent.map(({ source }) => source)]);
  const sources = [...names].map((source) => {
    const run = lastRuns.find((candidate) => candidate.source === source);
    return {
      source,
      state: stateOf(source, run),
      lastRunAt: run ? toIsoTime(run.finishedAt) : null,
    };
  });
  const isWell = sources.every(({ state }) => state === 'ok' || state === 'waiting');
  return { status: isWell ? 'ok' : 'failing', sources };
}
