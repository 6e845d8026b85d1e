import type { Store } from '../../db/store.ts';
import type { OfferContentRow, OfferRow } from '../../db/tables/catalogue.ts';
import { endOffer } from './removals.ts';
import { Revision } from './revision.ts';
import type { Run } from './run.ts';
import { StoredOffer } from './stored-offer.ts';

/** A new offer whose listing is chosen. Its rows have 0 for the ids that saving gives. */
export interface PlacedOffer {
  row: OfferRow;
  content: OfferContentRow;
  /** Which of the batch's new listings it is in, if it has no `listingId`. */
  newListing: number;
  /** Its price carries on from an earlier offer's. */
  continues: boolean;
  /** The live offer of which it is a repost. */
  ends: number | null;
}

/** Plain data, so that another thread can save it. */
export interface ArrivalBatch extends Pick<Run, 'at' | 'source'> {
  arrivals: PlacedOffer[];
  newListings: number;
}

/** Ids are given in turn from these. */
export interface FirstIds {
  listingId: number;
  offerId: number;
}

export function saveArrivals(store: Store, batch: ArrivalBatch): Promise<FirstIds> {
  const arrivals = batch.arrivals.map((placed) => ({
    placed,
    offer: new StoredOffer(placed.row, placed.content),
  }));
  return store.write(async (transaction) => {
    const joined = new Set(batch.arrivals.flatMap(({ row }) => row.listingId || []));
    const revision = await new Revision(transaction).load([...joined]);
    const listingId = await transaction.reserveIds('listings', batch.newListings);
    const offerId = await transaction.reserveIds('offers', arrivals.length);
    arrivals.forEach(({ placed: { row, content, newListing, continues, ends }, offer }, index) => {
      row.id = content.id = offerId + index;
      row.line ||= row.id;
      row.listingId ||= listingId + newListing;
      revision.put(offer);
      revision.record(offer, continues ? 'republished' : 'published', batch.at);
      if (ends === null) return;
      // The old offer ends after its repost has begun, so that the listing never leaves the market.
      const old = revision.offer({ id: ends, listingId: row.listingId });
      endOffer(batch, revision, old, { lineGoesOn: continues });
    });
    await revision.save();
    return { listingId, offerId };
  });
}
