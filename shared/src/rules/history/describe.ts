import { compareTexts } from '../../domain/text.ts';
import { toIsoTime } from '../../domain/time.ts';
import type { PriceEvent, PriceStep, PublicationEvent } from '../../schemas/history.ts';
import type { ListingDetail } from '../../schemas/listing.ts';
import { headlineOf, type Headline, type HeadlineStep } from './headline.ts';
import { startOf, type PriceLines } from './price-lines.ts';
import { firstQuote, quoteBefore, type Stint } from './stints.ts';
import { describeMove } from './summary.ts';

export type ListingHistory = Pick<
  ListingDetail,
  'priceEvents' | 'publicationEvents' | 'priceSeries' | 'siteSeries' | 'priceMoves' | 'lapses'
>;
type Unnumbered<Event> = Omit<Event, 'id' | 'listingId' | 'at'> & { at: number };

const isNewOnItsSite = ({ opening, previous, advert }: Stint) =>
  opening === 'first' && previous?.advert.site !== advert.site;

function priceEventsOf(stint: Stint): Unnumbered<PriceEvent>[] {
  return stint.quotes.flatMap((quote, index) => {
    const before = quoteBefore(stint, index);
    const isChange = before !== null && before.price !== quote.price;
    if (!isChange && !(index === 0 && isNewOnItsSite(stint))) return [];
    return {
      at: quote.at,
      sourceSite: stint.advert.site,
      oldPrice: isChange ? before.price : null,
      newPrice: quote.price,
      change: quote.believed - (before ?? quote).believed,
      suspect: quote.suspect,
      likelyTypo: isChange ? quote.suspect || before.suspect : quote.suspect,
      reported: quote.reported,
    };
  });
}

function publicationEventsOf(stint: Stint): Unnumbered<PublicationEvent>[] {
  const { opening, removedAt, superseded } = stint;
  const sourceSite = stint.advert.site;
  const events: Unnumbered<PublicationEvent>[] = [];
  if (isNewOnItsSite(stint)) events.push({ at: startOf(stint), kind: 'published', sourceSite });
  else if (opening !== 'seenAgain')
    events.push({ at: firstQuote(stint).at, kind: 'republished', sourceSite });
  for (const { at, oldPrice } of priceEventsOf(stint))
    if (oldPrice !== null) events.push({ at, kind: 'priceChanged', sourceSite });
  if (removedAt !== null && !superseded)
    events.push({ at: removedAt, kind: 'removed', sourceSite });
  return events;
}

/** The collected listing as a whole leaving the market, and coming back. */
function wholeListingEvents(steps: readonly HeadlineStep[]): Unnumbered<PublicationEvent>[] {
  return steps.flatMap(({ at, cause, site }) =>
    site !== null && (cause === 'removed' || cause === 'republished')
      ? { at, kind: cause, sourceSite: null }
      : [],
  );
}

/** A return of the whole listing follows its site's, and comes before the change of price. */
function withWholeListing(events: Unnumbered<PublicationEvent>[], steps: readonly HeadlineStep[]) {
  for (const whole of wholeListingEvents(steps)) {
    const isItsCause = ({ at, kind }: Unnumbered<PublicationEvent>) =>
      at === whole.at && kind !== 'priceChanged';
    events.splice(events.map(isItsCause).lastIndexOf(true) + 1, 0, whole);
  }
  return events;
}

function inTimeOrder<Event extends { at: number; sourceSite: string | null }>(events: Event[]) {
  return events.sort((a, b) => a.at - b.at || compareTexts(a.sourceSite, b.sourceSite));
}

function describeSteps(steps: readonly HeadlineStep[] = []): PriceStep[] {
  return steps.map(({ at, price, cause, site, reported }) => ({
    at: toIsoTime(at),
    price,
    cause,
    sourceSite: site,
    likelyTypo: false,
    reported,
  }));
}

function describeLapses(lapses: Headline['lapses'] = []): ListingHistory['lapses'] {
  return lapses.map(({ from, until }) => ({
    from: toIsoTime(from),
    until: until === null ? null : toIsoTime(until),
  }));
}

/** A listing's history as its detail shows it, oldest first. */
export function describeHistory(listingId: string, { stints }: PriceLines): ListingHistory {
  const headline = headlineOf(stints);
  const numbered = <Event extends { at: number }>(prefix: string, events: Event[]) =>
    events
      .sort((a, b) => a.at - b.at)
      .map((event, index) => ({
        ...event,
        id: `${listingId}-${prefix}-${index + 1}`,
        listingId,
        at: toIsoTime(event.at),
      }));
  const ofSites = inTimeOrder(stints.flatMap(publicationEventsOf));
  const sites = new Set(stints.flatMap(({ advert }) => advert.site ?? []));
  return {
    priceEvents: numbered('price', inTimeOrder(stints.flatMap(priceEventsOf))),
    publicationEvents: numbered('publication', withWholeListing(ofSites, headline?.steps ?? [])),
    priceSeries: describeSteps(headline?.steps),
    priceMoves: headline?.moves.map(describeMove) ?? [],
    lapses: describeLapses(headline?.lapses),
    siteSeries: [...sites].map((site) => {
      const own = headlineOf(stints.filter(({ advert }) => advert.site === site));
      return {
        sourceSite: site,
        steps: describeSteps(own?.steps),
        lapses: describeLapses(own?.lapses),
      };
    }),
  };
}
