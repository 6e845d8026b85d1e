import type { Db } from '../../db/store.ts';
import { findDecisions } from '../../repositories/decisions.ts';
import { loadObservedOffers, type ObservedOffer, type Sources } from '../listed-offers.ts';
import type { Pair, TrackedOffer } from '../matching/candidate.ts';
import { Grouping } from '../matching/grouping.ts';
import { timelineOf } from '../matching/timeline.ts';
import type { Cluster, ClusterOffer } from './clusters.ts';
import { withPhotoTest } from './photos.ts';

export type FullOffer = TrackedOffer & ClusterOffer & { observed: ObservedOffer };

/** Gives each cluster's offers with their pasts. */
export async function loadPasts(db: Db, clusters: Cluster[], sources: Sources) {
  const offers = clusters.flatMap((cluster) => cluster.offers);
  const observed = await loadObservedOffers(
    db,
    offers.map(({ row }) => row),
    sources,
  );
  const decisions = await findDecisions(
    db,
    offers.map(({ id }) => id),
  );
  offers.forEach((offer, at) => {
    const own = observed[at] as ObservedOffer;
    Object.assign(offer, {
      observed: own,
      timeline: timelineOf(own.observationRows),
      decisions: decisions.get(offer.id) ?? [],
      photos: own.offer.photos,
    } satisfies Omit<FullOffer, keyof ClusterOffer>);
  });
  return clusters as { seed: number; offers: FullOffer[] }[];
}

function pairsAmong(offers: FullOffer[]): Pair<FullOffer>[] {
  return offers.flatMap((a) =>
    [...(a.links as Set<FullOffer>)].filter((b) => a.id < b.id).map((b): Pair<FullOffer> => [a, b]),
  );
}

/** Groups a cluster's offers, and gives what `read` takes from the outcome. */
export function regroup<Result>(
  db: Db,
  offers: FullOffer[],
  read: (grouping: Grouping<FullOffer>) => Result,
) {
  const pairs = pairsAmong(offers);
  return withPhotoTest(db, offers, (isOwnPhoto) => read(new Grouping(offers, pairs, isOwnPhoto)));
}
