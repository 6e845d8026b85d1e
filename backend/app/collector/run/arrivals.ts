import { compareTexts } from '@kvartal/shared';
import { recordSpooled } from './record-offers.ts';
import type { WritingRun } from './run.ts';
import type { SpooledOffer } from './spooled-offer.ts';

/**
 * Stores new offers in an order that depends only on their content, so a run that is killed and
 * repeated gives them the same ids. Neighbours get close ids, and are then matched in one batch.
 */
export function addOffers(run: WritingRun, arrivals: SpooledOffer[]): Promise<void> {
  arrivals.sort((a, b) => a.block - b.block || compareTexts(a.externalId, b.externalId));
  return recordSpooled(run, 'Adding new offers', arrivals, async (recorder, batch, transaction) => {
    const firstId = await transaction.reserveIds('offers', batch.length);
    // Ids break ties in "newest", which should follow the feed and not group by type and area.
    batch.sort(([a], [b]) => a.offset - b.offset);
    batch.forEach(([, located], index) => recorder.add(firstId + index, located));
  });
}
