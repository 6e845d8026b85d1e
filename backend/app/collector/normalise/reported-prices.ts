import { EARLIEST_REAL_DATE, type Offer } from '@kvartal/shared';
import type { ValueContext } from './context.ts';
import { readDate } from './dates.ts';
import { OfferFault } from './faults.ts';
import { LIST_SEPARATOR, type RawOffer } from './raw-offer.ts';

const MAX_REPORTED_PRICES = 200;
/** A step this large is a change of unit: CIAN keeps some offices' history as the price of a m². */
const MAX_STEP = 5;

type PriceReader = (terms: RawOffer) => number;

function priceOrNull(terms: RawOffer, read: PriceReader): number | null {
  try {
    return read(terms);
  } catch (error) {
    if (error instanceof OfferFault) return null;
    throw error;
  }
}

/**
 * The site's own history of an offer, oldest first. It goes back from today's price for as long as
 * it can be believed, and no offer is lost over it. Its amounts are on the offer's own terms.
 */
export function readReportedPrices(
  raw: RawOffer,
  today: number,
  read: PriceReader,
  context: ValueContext,
): Offer['reportedPrices'] {
  const times = raw['reportedPrices.at']?.split(LIST_SEPARATOR);
  const amounts = raw['reportedPrices.price']?.split(LIST_SEPARATOR);
  if (!times || times.length !== amounts?.length) return undefined;
  const latestFirst = times
    .map((time, index) => ({
      at: readDate('reportedPrices.at', time.trim(), context) ?? 0,
      text: amounts[index]!.trim(),
    }))
    .filter(({ at }) => at >= EARLIEST_REAL_DATE)
    .sort((a, b) => b.at - a.at)
    .slice(0, MAX_REPORTED_PRICES);

  const believed: { at: number; price: number }[] = [];
  for (const { at, text } of latestFirst) {
    const price = priceOrNull({ ...raw, price: text }, read);
    const next = believed.at(-1);
    const later = next?.price ?? today;
    if (!price || Math.max(price / later, later / price) >= MAX_STEP) break;
    if (next?.price === price) next.at = at;
    else if (next?.at !== at) believed.push({ at, price });
  }
  return believed.length > 0 ? believed.reverse() : undefined;
}
