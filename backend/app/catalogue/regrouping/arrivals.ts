import { sameSeller } from '@kvartal/shared';
import type { TrackedOffer } from '../matching/candidate.ts';
import { compareMoments } from '../matching/timeline.ts';

export type ArrivalCount = 'created' | 'merged' | 'republished' | 'repriced';

/** The source's ended offer whose place this one takes. */
function predecessorOf(offer: TrackedOffer, older: TrackedOffer[]): TrackedOffer | undefined {
  const ofSource = older.filter(({ source }) => source === offer.source);
  const vacant = ofSource.filter(
    ({ timeline: { end } }) =>
      end && !ofSource.some(({ timeline }) => compareMoments(timeline.start, end) >= 0),
  );
  return vacant.findLast((old) => sameSeller(old, offer)) ?? vacant.at(-1);
}

/** What a run's report says of the offers that it added to this group, oldest first. */
export function countArrivals(group: TrackedOffer[], runId: number): ArrivalCount[] {
  return group.flatMap((offer, index): ArrivalCount[] => {
    if (offer.timeline.start.runId !== runId) return [];
    if (index === 0) return ['created'];
    const old = predecessorOf(offer, group.slice(0, index));
    if (!old) return ['merged'];
    const kind = old.timeline.end?.runId === runId ? 'merged' : 'republished';
    return sameSeller(old, offer) && old.price !== offer.price ? [kind, 'repriced'] : [kind];
  });
}
