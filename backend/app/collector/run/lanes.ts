import { Lane } from './lane.ts';
import type { Run } from './run.ts';
import { LANES } from './schedule.ts';
import type { Circumstances } from './surroundings.ts';

/** Lanes are always reading, so SQLite would never find a moment to start its log afresh. */
const BATCHES_PER_LOG = 24;
/** Batches rewrite the same pages of the index of phones, so moving them early is wasted. */
const MOVE_FROM_BATCH = 14;
const LOG_THREAD = LANES;

export type LaneHandle = Pick<Lane, 'match' | 'save'>;

/** Gives a lane that knows nothing of earlier rounds. */
type OpenLane = (number: number) => LaneHandle;

/** Each lane is in a thread, and one more thread moves SQLite's log into the database. */
export function lanesInThreads(run: Run, circumstances: Circumstances): OpenLane {
  const { threads, store, source, at, spool } = run;
  const { location } = store;
  const setUp = { location, source, at, spoolFile: spool.share(), circumstances };
  let moving: Promise<void> | undefined;
  let saved = 0;

  // What it fails to move stays in the log, and the commit that moves it reports the fault.
  const moveLog = (whole: boolean) =>
    threads.run(LOG_THREAD, 'checkpoint', { location, whole }).catch(() => undefined);

  return (number) => {
    let opened: Promise<void> | undefined;
    return {
      async match(batch) {
        await (opened ??= threads.run(number, 'openLane', setUp));
        await threads.run(number, 'match', batch);
      },
      async save() {
        if (++saved % BATCHES_PER_LOG === 0) await moveLog(true);
        else if (saved % BATCHES_PER_LOG >= MOVE_FROM_BATCH)
          moving ??= moveLog(false).finally(() => (moving = undefined));
        return threads.run(number, 'save');
      },
    };
  };
}

export const lanesInPlace =
  (run: Run, circumstances: Circumstances): OpenLane =>
  () =>
    new Lane(run, circumstances);
