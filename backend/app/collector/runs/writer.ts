import type { Store } from '../../db/store.ts';
import type { ArrivalBatch, FirstIds } from './save-arrivals.ts';
import { Threads } from './threads.ts';

/** SQLite starts its log afresh only when a write finds all of it moved into the database. */
const BATCHES_PER_LOG = 6;
const BATCH_HEAP_MB = 192;

export type Save = (batch: ArrivalBatch) => Promise<FirstIds>;

/** Lends a thread that saves batches, one at a time, while another moves their log to the database. */
export async function withWriter(
  { location }: Store,
  work: (save: Save) => Promise<void>,
): Promise<void> {
  const [writer, mover] = [new Threads(1, BATCH_HEAP_MB), new Threads(1)];
  let moving: Promise<void> | undefined;
  let saved = 0;
  try {
    await work(async (batch) => {
      await moving;
      // What it fails to move stays in the log, and the commit that moves it reports the fault.
      moving = mover.run('checkpoint', location).catch(() => undefined);
      if (++saved % BATCHES_PER_LOG === 0) await moving;
      return writer.run('save', { location, batch });
    });
  } finally {
    await Promise.all(
      [writer, mover].map((thread) => thread.run('closeStore').finally(() => thread.stop())),
    );
  }
}
