import { DAY_MS } from '@kvartal/shared';
import type { SourceRow } from '../../db/tables/catalogue.ts';
import { enqueue } from '../../repositories/id-queues.ts';
import { findObservations, insertObservations } from '../../repositories/observations.ts';
import { findOffers, findUnseenOffers, updateOffers } from '../../repositories/offers.ts';
import { findLatestAppliedRun, findSources } from '../../repositories/runs.ts';
import { inBatches } from '../batches.ts';
import type { Job } from '../job.ts';
import { lastSighting } from '../listed-offers.ts';

const DEFAULT_STALE_AFTER_DAYS = 14;

/** How long a source's offers may go unseen. */
export const staleAfterMs = ({ staleAfterDays }: SourceRow) =>
  (staleAfterDays ?? DEFAULT_STALE_AFTER_DAYS) * DAY_MS;

interface Clock {
  at: number;
  runId: number;
}

async function lapseOffersOf(job: Job, source: SourceRow, { at, runId }: Clock): Promise<number> {
  const allowance = staleAfterMs(source);
  const { retiredAt, writtenAt } = source;
  const seenBy = retiredAt === null ? at - allowance : Number.MAX_SAFE_INTEGER;
  const ids = await findUnseenOffers(job.store.reader, source.name, seenBy, writtenAt < seenBy);
  await inBatches(job, `Lapsing the offers of ${source.name}`, ids, (batch) =>
    job.store.write(async ({ db }) => {
      const observed = await findObservations(db, batch);
      const lapses = (await findOffers(db, batch)).map((row) => {
        const seenBefore = lastSighting(row, source);
        const lapsedAt = Math.min(
          seenBefore + allowance,
          Math.max(seenBefore, retiredAt ?? Infinity),
        );
        const position = observed.get(row.id)!.at(-1)!.position + 1;
        const stamp =
          retiredAt === null ? { at, runId } : { at: Math.max(retiredAt, lapsedAt), runId: 0 };
        const { id: offerId, price } = row;
        return {
          offerId,
          position,
          ...stamp,
          kind: 'lapsed',
          price,
          reported: 0,
          seenBefore,
          lapsedAt,
        } as const;
      });
      await insertObservations(db, lapses);
      await updateOffers(db, batch, { lapsed: 1 });
      await enqueue(db, 'changedOffers', batch);
    }),
  );
  return ids.length;
}

/**
 * Lapses the offers that nobody has seen for too long, and gives their number. Time is told by the
 * latest applied run and not by the clock, so a catalogue that nobody collects stays as it was.
 */
export async function lapseDueOffers(job: Job, current?: Clock): Promise<number> {
  const { reader } = job.store;
  const latest = await findLatestAppliedRun(reader);
  const { at, runId } =
    current && current.at >= (latest?.at ?? 0) ? current : (latest ?? { at: 0, runId: 0 });
  const clock = { at: Math.min(at, Date.now()), runId };
  let count = 0;
  for (const source of await findSources(reader)) count += await lapseOffersOf(job, source, clock);
  return count;
}
