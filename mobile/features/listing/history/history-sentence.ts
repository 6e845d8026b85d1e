import {
  dayText,
  DAY_MS,
  moscowDay,
  uncheckedSince,
  type ListingDetail,
  type PriceMove,
  type PriceStep,
} from '@kvartal/shared';
import { marketTimeText, shortPriceText } from '../card/card-texts';
import type { ListingWords } from '../useListingWords';

type Priced = PriceStep & { price: number };

/** "after 2 cuts and one rise". Another site's arrival or end is no move of a seller's. */
function movesText(moves: readonly PriceMove[], { t }: ListingWords): string {
  const cuts = moves.filter(({ amount }) => amount < 0).length;
  const rises = moves.length - cuts;
  const counts = [
    cuts > 0 && (cuts === 1 ? t('history.oneCut') : t('history.cuts', { count: cuts })),
    rises > 0 && (rises === 1 ? t('history.oneRise') : t('history.rises', { count: rises })),
  ].filter(Boolean);
  return counts.length > 0 ? t('history.after', { moves: counts.join(t('history.and')) }) : '';
}

/** The prices and moves of the current spell, and the last price of the spell before it. */
function currentSpell({ priceSeries, priceMoves, listedAt, firstSeenAt }: ListingDetail) {
  const priced = priceSeries.filter((step): step is Priced => step.price !== null);
  const start = listedAt > firstSeenAt ? priced.findIndex(({ at }) => at >= listedAt) : -1;
  const first = priced[start];
  if (!first || start === 0) return { steps: priced, moves: priceMoves, before: undefined };
  const moves = priceMoves.filter(({ at }) => at > first.at);
  return { steps: priced.slice(start), moves, before: priced[start - 1] };
}

function openingText(listing: ListingDetail, first: Priced, words: ListingWords, before?: Priced) {
  const { t, language } = words;
  const priceOf = ({ price }: Priced) => shortPriceText(price, listing.dealType, words);
  const opening = { price: priceOf(first), date: dayText(first.at, language) };
  if (before) {
    const text = t('history.again', opening);
    return before.price === first.price
      ? text
      : `${text} ${t('history.before', { price: priceOf(before) })}`;
  }
  if (first.reported) return t('history.firstReported', { ...opening, site: first.sourceSite });
  // A site may have carried the home, at prices unknown to us, before we first read it.
  const seenLate = Date.parse(first.at) - Date.parse(listing.firstSeenAt) >= DAY_MS;
  return t(seenLate ? 'history.firstKnown' : 'history.first', opening);
}

function steadyText(listing: ListingDetail, first: Priced, words: ListingWords): string {
  const { t, language } = words;
  const price = shortPriceText(first.price, listing.dealType, words);
  const opening = { price, date: dayText(first.at, language) };
  const checkedAt = uncheckedSince(listing);
  if (checkedAt === null)
    return t(isOffMarket(listing) ? 'history.steadyEnded' : 'history.steady', opening);
  return moscowDay(Date.parse(checkedAt)) <= moscowDay(Date.parse(first.at))
    ? t('history.firstKnown', opening)
    : t('history.steadyUntil', { ...opening, until: dayText(checkedAt, language) });
}

const isOffMarket = ({ priceSeries }: ListingDetail) => priceSeries.at(-1)?.price === null;

function latestText(
  listing: ListingDetail,
  first: Priced,
  last: Priced,
  moves: PriceMove[],
  words: ListingWords,
) {
  const { t, language } = words;
  const price = shortPriceText(last.price, listing.dealType, words);
  const checkedAt = uncheckedSince(listing);
  const lostCheaper = last.cause === 'cheapestEnded' || last.cause === 'cheapestLapsed';
  const firstSite = listing.siteSeries.find(({ sourceSite }) => sourceSite === first.sourceSite);
  const movedSite =
    !lostCheaper &&
    last.sourceSite !== first.sourceSite &&
    firstSite?.steps.at(-1)?.price !== last.price;
  return [
    checkedAt === null
      ? t(isOffMarket(listing) ? 'history.last' : 'history.now', { price })
      : t('history.lastSeen', { price, date: dayText(checkedAt, language) }),
    movedSite && t('history.onSite', { site: last.sourceSite }),
    movesText(moves, words),
    last.cause === 'cheapestEnded' && t('history.sinceEnded'),
    last.cause === 'cheapestLapsed' && t('history.sinceLapsed'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "First asked 9.0 m ₽ on 3 Feb; now 8.5 m ₽ after one cut; 64 days on the market". */
export function historySentence(listing: ListingDetail, words: ListingWords): string {
  const { steps, moves, before } = currentSpell(listing);
  const [first, last] = [steps[0], steps.at(-1)];
  if (!first || !last) return '';
  const isSteady = moves.length === 0 && steps.every(({ price }) => price === first.price);
  const prices =
    isSteady && !before && !first.reported
      ? [steadyText(listing, first, words)]
      : [
          openingText(listing, first, words, before),
          !isSteady && latestText(listing, first, last, moves, words),
        ];
  const time = uncheckedSince(listing)
    ? words.t('history.notCheckedSince')
    : marketTimeText(listing.daysOnMarket, words);
  return [...prices, time].filter(Boolean).join('; ');
}
