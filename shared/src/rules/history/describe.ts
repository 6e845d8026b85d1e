import type { PriceEvent, PublicationEvent } from '../../schemas/history.ts';
import type { ListingDetail } from '../../schemas/listing.ts';
import { toIsoTime } from '../time.ts';
import { isLikelyTypo, type HistoryEntry } from './entries.ts';
import { replayHistory, type Turn } from './replay.ts';
import { dailySteps } from './series.ts';

type History = Pick<
  ListingDetail,
  'priceEvents' | 'publicationEvents' | 'priceSeries' | 'siteSeries'
>;
type Unnumbered<Event> = Omit<Event, 'id' | 'listingId' | 'at'> & { at: number };

function priceEventsOf({ entry, oldPrice }: Turn): Unnumbered<PriceEvent>[] {
  const { at, sourceSite, price } = entry;
  if (price === oldPrice) return [];
  const likelyTypo = oldPrice !== null && isLikelyTypo(oldPrice, price);
  return [{ at, sourceSite, oldPrice, newPrice: price, likelyTypo }];
}

function publicationEventsOf({ entry, oldPrice, cause }: Turn): Unnumbered<PublicationEvent>[] {
  const { at, kind, sourceSite } = entry;
  const events = [{ at: entry.publishedAt ?? at, kind, sourceSite }];
  if (sourceSite !== null && (cause === 'removed' || cause === 'republished')) {
    events.push({ at, kind: cause, sourceSite: null });
  }
  if (kind !== 'priceChanged' && oldPrice !== null && oldPrice !== entry.price) {
    events.push({ at, kind: 'priceChanged', sourceSite });
  }
  return events;
}

/** A listing's history as its detail shows it, oldest first. */
export function describeHistory(listingId: string, entries: readonly HistoryEntry[]): History {
  const turns = replayHistory(entries);
  const numbered = <Event extends { at: number }>(prefix: string, events: Event[]) =>
    events
      .sort((a, b) => a.at - b.at)
      .map((event, index) => ({
        ...event,
        id: `${listingId}-${prefix}-${index + 1}`,
        listingId,
        at: toIsoTime(event.at),
      }));
  const sites = new Set(turns.flatMap(({ entry }) => entry.sourceSite ?? []));
  return {
    priceEvents: numbered('price', turns.flatMap(priceEventsOf)),
    publicationEvents: numbered('publication', turns.flatMap(publicationEventsOf)),
    priceSeries: dailySteps(turns),
    siteSeries: [...sites].map((site) => ({
      sourceSite: site,
      steps: dailySteps(replayHistory(entries.filter(({ sourceSite }) => sourceSite === site))),
    })),
  };
}
