import { moscowDay, type PriceEvent, type PriceStep } from '@kvartal/shared';
import { dotted, type ListingWords } from '../useListingWords';

type Told = Pick<PriceStep, 'sourceSite' | 'reported'>;

/** "B", or "as B reports". */
export function siteText({ sourceSite, reported }: Told, { t }: ListingWords): string | null {
  return reported ? t('history.reportedBy', { site: sourceSite }) : sourceSite;
}

/** Why the chart's line moved: "Price cut · B". */
export function causeText(step: PriceStep, words: ListingWords): string {
  return dotted([words.t(`history.cause.${step.cause}`), siteText(step, words)]);
}

export function kindOfChange({ oldPrice, newPrice, suspect, likelyTypo }: PriceEvent) {
  if (suspect) return 'typo';
  if (oldPrice === null) return 'firstSeen';
  if (likelyTypo) return 'corrected';
  return newPrice < oldPrice ? 'cut' : 'raised';
}

/** A row of the price table: "Price cut · B". */
export function changeText(event: PriceEvent, words: ListingWords): string {
  return dotted([words.t(`history.cause.${kindOfChange(event)}`), siteText(event, words)]);
}

/** One day's events go by site, since the order in which the sites were read means nothing. */
export function newestFirst<Event extends { at: string; sourceSite: string | null }>(
  events: readonly Event[],
): Event[] {
  const dayOf = ({ at }: Event) => moscowDay(Date.parse(at));
  return [...events]
    .reverse()
    .sort((a, b) => dayOf(b) - dayOf(a) || (a.sourceSite ?? '').localeCompare(b.sourceSite ?? ''));
}
