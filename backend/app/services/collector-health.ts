// A collector that has stopped reports no error, so its silence has to become one.
import { DAY_MS, HOUR_MS, toIsoTime } from '@kvartal/shared';
import { z } from 'zod';
import { trySourceLock } from '../catalogue/lock.ts';
import { staleAfterMs } from '../catalogue/recording/lapses.ts';
import { findSourceNamed } from '../catalogue/sources.ts';
import { isAhead, lastDueTime } from '../core/schedule.ts';
import { sourceKey } from '../core/source-name.ts';
import type { Store } from '../db/store.ts';
import type { SourceRow } from '../db/tables/catalogue.ts';
import { findSources, recentRuns, type RunRecord } from '../repositories/runs.ts';
import { readSetting } from '../repositories/settings.ts';
import { trackOf } from '../repositories/source-track.ts';

/** How long after its time a run may finish. */
const GRACE_MS = 2 * HOUR_MS;
/** The same for one that is under way, since a polite walk of a site's pages can take a day. */
const RUNNING_GRACE_MS = 2 * DAY_MS;
const FROZEN_AFTER_MS = 14 * DAY_MS;

const WELL = ['ok', 'waiting', 'running'] as const;
const UNWELL = ['ahead', 'blocked', 'failed', 'held', 'overdue', 'lapsed', 'frozen'] as const;
const stateSchema = z.enum([...WELL, ...UNWELL]);
type State = z.infer<typeof stateSchema>;

export const collectorHealthSchema = z.object({
  status: z.enum(['ok', 'failing']),
  sources: z.array(
    z.object({ source: z.string(), state: stateSchema, lastRunAt: z.string().nullable() }),
  ),
});

interface Watched {
  name: string;
  /** Absent until a run of it has written. */
  row?: SourceRow;
  lastRun?: RunRecord;
  schedule?: { pattern: string; since: number };
  isBlocked: boolean;
}

/** Every source that is scheduled, or has run and is not retired. */
async function watchedSources({ reader }: Store): Promise<Watched[]> {
  const schedule = await readSetting(reader, 'schedule');
  const refusals = await readSetting(reader, 'refusals');
  const [rows, lastRuns] = [await findSources(reader), await recentRuns(reader, 1)];
  const watched = new Map<string, Watched>();
  function watch(name: string, known: Partial<Watched>): void {
    const key = sourceKey(name);
    const [row, isBlocked] = [findSourceNamed(rows, name), refusals?.[key]?.blocked ?? false];
    watched.set(key, { ...watched.get(key), name, row, isBlocked, ...known });
  }

  schedule?.sources.forEach((name, index) => {
    const pattern = schedule.patterns?.[index] ?? schedule.pattern;
    watch(name, { schedule: { pattern, since: schedule.since } });
  });
  for (const lastRun of lastRuns) watch(lastRun.source, { lastRun });
  return [...watched.values()].filter((source) => source.schedule || !source.row?.retiredAt);
}

function isLate({ schedule, lastRun }: Watched, time: number): boolean {
  if (!schedule) return false;
  return lastRun ? lastRun.finishedAt < lastDueTime(schedule.pattern, time) : schedule.since < time;
}

async function isBeingCollected(store: Store, name: string): Promise<boolean> {
  const release = await trySourceLock(store, name);
  await release?.();
  return !release;
}

/** `catalogueTime` is the date of the latest applied run, by which offers lapse. */
async function stateOf(store: Store, source: Watched, now: number, catalogueTime: number) {
  const { name, row, lastRun } = source;
  if (row && isAhead(row.writtenAt, now)) return 'ahead';
  if (source.isBlocked) return 'blocked';
  if (lastRun && lastRun.status !== 'applied') return lastRun.status;
  if (isLate(source, now - GRACE_MS)) {
    const mayRun = !isLate(source, now - RUNNING_GRACE_MS);
    return mayRun && (await isBeingCollected(store, name)) ? 'running' : 'overdue';
  }
  if (!row || !lastRun) return 'waiting';
  const silence = Math.max(catalogueTime - row.writtenAt, now - lastRun.finishedAt);
  if (silence > staleAfterMs(row)) return 'lapsed';
  const sameFor = row.writtenAt - (trackOf(row).sameSince ?? Infinity);
  return sameFor >= FROZEN_AFTER_MS ? 'frozen' : 'ok';
}

export async function collectorHealth(
  store: Store,
  now: number,
): Promise<z.infer<typeof collectorHealthSchema>> {
  const watched = await watchedSources(store);
  const applied = watched.map(({ lastRun }) => (lastRun?.status === 'applied' ? lastRun.at : 0));
  const catalogueTime = Math.min(now, Math.max(0, ...applied));
  const sources = [];
  for (const source of watched) {
    const state: State = await stateOf(store, source, now, catalogueTime);
    const lastRunAt = source.lastRun ? toIsoTime(source.lastRun.finishedAt) : null;
    sources.push({ source: source.name, state, lastRunAt });
  }
  const isWell = sources.every(({ state }) => WELL.some((well) => well === state));
  return { status: isWell ? 'ok' : 'failing', sources };
}
