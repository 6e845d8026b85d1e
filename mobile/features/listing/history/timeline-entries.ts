import type { ListingDetail, PriceEvent, PublicationEvent } from '@kvartal/shared';
import { newestFirst } from './history-texts';

export interface TimelineEntry extends PublicationEvent {
  /** The prices behind a `priceChanged` event. */
  change: PriceEvent | undefined;
  /** The collected listing as a whole left the market, or came back. */
  wholeListing: boolean;
}

const momentOf = ({ at, sourceSite }: PriceEvent | PublicationEvent) => `${at} ${sourceSite}`;

/** The site's event that made the whole listing leave the market, or come back. */
function causeOf(whole: PublicationEvent, events: readonly PublicationEvent[]) {
  return events.find(
    ({ at, kind, sourceSite }) => sourceSite !== null && at === whole.at && kind === whole.kind,
  );
}

/** Publication events, newest first and each once, with the figures of each change of price. */
export function timelineEntries(
  history: Pick<ListingDetail, 'priceEvents' | 'publicationEvents' | 'siteSeries'>,
): TimelineEntry[] {
  const { priceEvents, publicationEvents, siteSeries } = history;
  // Several agents on one site can change their prices in one run, so a moment holds a queue.
  const changes = new Map<string, PriceEvent[]>();
  for (const change of priceEvents) {
    if (change.oldPrice === null) continue;
    changes.set(momentOf(change), [...(changes.get(momentOf(change)) ?? []), change]);
  }
  const isCollected = siteSeries.length > 0;
  const ofWhole = publicationEvents.filter(({ sourceSite }) => isCollected && sourceSite === null);
  // On one site, what happened to the offer happened to the listing.
  const isToldTwice = (event: PublicationEvent) =>
    siteSeries.length === 1 && causeOf(event, publicationEvents) !== undefined;
  const hidden = new Set(ofWhole.filter(isToldTwice));
  return newestFirst(
    publicationEvents
      .filter((event) => !hidden.has(event))
      .map((event) => ({
        ...event,
        change: event.kind === 'priceChanged' ? changes.get(momentOf(event))?.shift() : undefined,
        wholeListing: ofWhole.includes(event),
      })),
  );
}
