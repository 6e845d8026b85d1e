import { deriveOwn } from '@kvartal/shared';
import { groupBy } from '../core/lists.ts';
import { findEvents } from '../repositories/events.ts';
import { listIds } from '../repositories/id-queues.ts';
import { updateListing } from '../repositories/listing-writes.ts';
import { selectOwnListings } from '../repositories/users/own-listings.ts';
import { inBatches } from './batches.ts';
import type { Job } from './job.ts';
import { jsonOrNull } from './derive.ts';

/** Works out anew what its history puts on the row of each user's listing. A draft has no history. */
export async function rederiveOwnListings(job: Job): Promise<void> {
  const { reader } = job.store;
  const ids = await listIds(reader, selectOwnListings(reader));
  await inBatches(job, "Refreshing users' listings", ids, (batch) =>
    job.store.write(async (transaction) => {
      const events = await findEvents(transaction.db, batch);
      for (const [id, actions] of groupBy(events, ({ listingId }) => listingId)) {
        const own = deriveOwn(actions);
        await updateListing(transaction, id, {
          listedAt: own.listedAt,
          marketStartAt: own.marketStartAt,
          enteredAt: own.enteredAt,
          lastAskedPrice: own.lastAskedPrice,
          priceChangePct: own.priceChangePct,
          lastMove: jsonOrNull(own.lastMove),
        });
      }
    }),
  );
}
