import { nextId } from '../../repositories/counters.ts';
import type { BatchOutcome } from './lane.ts';
import { lanesInPlace, lanesInThreads, type LaneHandle } from './lanes.ts';
import type { Incoming } from './read-source.ts';
import { pauseForOtherWriters, type Run } from './run.ts';
import { scheduleArrivals } from './schedule.ts';
import type { Stock } from './stock.ts';

function noteOutcome(run: Run, stock: Stock, { counts, endedIds }: BatchOutcome): void {
  for (const name of Object.keys(counts) as (keyof typeof counts)[])
    run.counts[name] += counts[name];
  for (const id of endedIds) stock.missing.delete(id);
}

/** Finds or starts a listing for each new offer. Reposts take their old selves out of `stock.missing`. */
export async function settleArrivals(
  run: Run,
  stock: Stock,
  arrivals: Incoming[],
  crowdedPoints: ReadonlySet<number>,
): Promise<void> {
  const lanes = arrivals.length > run.threadsFrom ? lanesInThreads : lanesInPlace;
  const openLane = lanes(run, { missingIds: new Set(stock.missing.keys()), crowdedPoints });
  const firstId = await nextId(run.store.reader, 'offers');

  async function save(lane: LaneHandle, matched: Promise<void>, done: number): Promise<void> {
    run.onProgress('Merging new offers', done, arrivals.length);
    await Promise.all([matched, done > 0 && pauseForOtherWriters()]);
    noteOutcome(run, stock, await lane.save());
  }

  let scheduled = 0;
  for (const round of scheduleArrivals(arrivals, run.batchSize)) {
    const open = new Map<number, { lane: LaneHandle; saved: Promise<void> }>();
    let lastSaved = Promise.resolve();
    for (const batch of round) {
      const done = scheduled;
      scheduled += batch.arrivals.length;
      const { lane, saved } = open.get(batch.lane) ?? {
        lane: openLane(batch.lane),
        saved: Promise.resolve(),
      };
      // A batch is matched once its lane's last one is saved, and saved once every earlier one is.
      const matched = saved.then(() =>
        lane.match({ arrivals: batch.arrivals, firstId: firstId + done }),
      );
      // It is awaited in its turn, and till then a failure would count as unhandled.
      matched.catch(() => undefined);
      lastSaved = lastSaved.then(() => save(lane, matched, done));
      open.set(batch.lane, { lane, saved: lastSaved });
    }
    await lastSaved;
  }
}
