import type { ListingDetail, PriceEvent, PublicationEvent } from '@kvartal/shared';

export interface TimelineEntry {
  event: PublicationEvent;
  /** The prices behind a `priceChanged` event. */
  change: PriceEvent | undefined;
}

const momentOf = ({ at, sourceSite }: PriceEvent | PublicationEvent) => `${at} ${sourceSite}`;

/** Publication events, newest first, each change of price joined to its figures. */
export function timelineEntries(
  history: Pick<ListingDetail, 'priceEvents' | 'publicationEvents'>,
): TimelineEntry[] {
  // Several agents on one site can change their prices in one run, so a moment holds a queue.
  const changes = new Map<string, PriceEvent[]>();
  for (const change of history.priceEvents) {
    if (change.oldPrice === null) continue;
    changes.set(momentOf(change), [...(changes.get(momentOf(change)) ?? []), change]);
  }
  return history.publicationEvents
    .map((event) => ({
      event,
      change: event.kind === 'priceChanged' ? changes.get(momentOf(event))?.shift() : undefined,
    }))
    .reverse();
}
