import { OperatorError } from '../core/operator-error.ts';
import type { Store } from '../db/store.ts';
import { enqueue } from '../repositories/id-queues.ts';
import { selectOfferIds } from '../repositories/offers.ts';
import { findSources, moveSource, saveSource } from '../repositories/runs.ts';
import { runJob, type JobOptions } from './job.ts';
import { refreshEstimates } from './estimates/refresh.ts';
import { lapseDueOffers } from './recording/lapses.ts';
import { settleListings } from './regrouping/passes.ts';
import { findSourceNamed, sourceNamed } from './sources.ts';

/** Lapses the source's offers and gives their number. Its next run, if any, brings it back. */
export function retireSource(
  store: Store,
  name: string,
  options: JobOptions = {},
): Promise<number> {
  return runJob(store, options, async (job) => {
    const source = await sourceNamed(store.reader, name);
    await store.write(({ db }) =>
      saveSource(db, { ...source, retiredAt: source.retiredAt ?? Date.now() }),
    );
    const lapsed = await lapseDueOffers(job);
    await settleListings(job);
    await refreshEstimates(job);
    return lapsed;
  });
}

/** Its site is renamed too, unless that has a name of its own. */
export function renameSource(store: Store, from: string, to: string, options: JobOptions = {}) {
  return runJob(store, options, async (job) => {
    await store.write(async ({ db }) => {
      const { name } = await sourceNamed(db, from);
      const others = (await findSources(db)).filter((source) => source.name !== name);
      if (findSourceNamed(others, to))
        throw new OperatorError(
          `There is a source "${to}" already. To show both as one site, give them one "site".`,
        );
      await moveSource(db, name, to);
      await enqueue(db, 'changedOffers', selectOfferIds(db).where('source', '=', to));
    });
    await settleListings(job);
    await refreshEstimates(job);
  });
}
