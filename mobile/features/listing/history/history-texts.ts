import {
  DAY_MS,
  dayText,
  shortAmountText,
  type ListingDetail,
  type PriceStep,
} from '@kvartal/shared';
import { marketTimeText } from '../card/card-texts';
import { dotted, type ListingWords } from '../useListingWords';
import { trustedPrice } from './chart-geometry';

type History = Pick<
  ListingDetail,
  'priceSeries' | 'siteSeries' | 'priceEvents' | 'firstSeenAt' | 'daysOnMarket'
>;

/** Each step with its change from the last price that was not a typo, across any gap. */
export function withChanges(steps: readonly PriceStep[]) {
  let previous: number | null = null;
  return steps.map((step, index) => {
    const price = trustedPrice(step);
    const change = price === null || previous === null ? 0 : price - previous;
    previous = price ?? previous;
    const pct = price === null ? 0 : (100 * change) / (price - change);
    return { step, change, pct, afterTypo: steps[index - 1]?.likelyTypo ?? false };
  });
}

const isSellersMove = ({ cause }: PriceStep) => cause === 'cut' || cause === 'raised';

/** "Price cut · B". */
export function causeText(
  { step, afterTypo }: { step: PriceStep; afterTypo: boolean },
  { t }: ListingWords,
): string {
  const cause = afterTypo && isSellersMove(step) ? 'corrected' : step.cause;
  return dotted([
    step.likelyTypo ? t('history.likelyTypo') : t(`history.cause.${cause}`),
    step.sourceSite,
  ]);
}

/** "after 2 cuts and one rise". Another site's arrival or end is no move of a seller's. */
function movesText({ priceSeries, priceEvents }: History, { t }: ListingWords): string {
  const isSellersRepost = ({ cause, at }: PriceStep) =>
    cause === 'republished' &&
    priceEvents.some((event) => event.at === at && event.oldPrice !== null);
  const changes = withChanges(priceSeries)
    .filter(({ step }) => isSellersMove(step) || isSellersRepost(step))
    .map(({ change }) => change);
  const cuts = changes.filter((change) => change < 0).length;
  const rises = changes.filter((change) => change > 0).length;
  const moves = [
    cuts > 0 && (cuts === 1 ? t('history.oneCut') : t('history.cuts', { count: cuts })),
    rises > 0 && (rises === 1 ? t('history.oneRise') : t('history.rises', { count: rises })),
  ].filter(Boolean);
  return moves.length > 0 ? t('history.after', { moves: moves.join(t('history.and')) }) : '';
}

/** "First asked 9.0 m on 3 Feb; now 8.5 m after one cut; 64 days on the market". */
export function historySentence(history: History, words: ListingWords): string {
  const { t, language } = words;
  const { priceSeries, siteSeries, firstSeenAt, daysOnMarket } = history;
  const priced = priceSeries.filter(({ price }) => price !== null);
  const first = priced.find(({ likelyTypo }) => !likelyTypo);
  const last = priced.at(-1);
  if (!first || !last) return '';
  const ended = last !== priceSeries.at(-1);
  const amount = ({ price }: PriceStep) => shortAmountText(price ?? 0, language);
  const opening = { price: amount(first), date: dayText(first.at, language) };
  const marketTime = marketTimeText(daysOnMarket, words);
  if (priced.every(({ price }) => price === first.price)) {
    return `${t(ended ? 'history.steadyEnded' : 'history.steady', opening)}; ${marketTime}`;
  }

  // A site may have carried the home, at prices unknown to us, before we first read it.
  const seenLate = Date.parse(first.at) - Date.parse(firstSeenAt) >= DAY_MS;
  const firstSite = siteSeries.find(({ sourceSite }) => sourceSite === first.sourceSite);
  const movedSite =
    last.cause !== 'cheapestEnded' &&
    last.sourceSite !== first.sourceSite &&
    firstSite?.steps.at(-1)?.price !== last.price;
  const latest = [
    t(ended ? 'history.last' : 'history.now', { price: amount(last) }),
    last.likelyTypo && t('history.typoAside'),
    movedSite && t('history.onSite', { site: last.sourceSite }),
    movesText(history, words),
    last.cause === 'cheapestEnded' && t('history.sinceEnded'),
  ];
  const earliest = t(seenLate ? 'history.firstKnown' : 'history.first', opening);
  return [earliest, latest.filter(Boolean).join(' '), marketTime].join('; ');
}
