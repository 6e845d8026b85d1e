import { currentOffers } from '@kvartal/shared';
import { areRivalAgents, continuesPriceOf, looksLikeOneHome, type Comparable } from './compare.ts';

/** Far above any real home's; it bounds the comparisons that one arrival can need. */
const MAX_LIVE_OFFERS = 50;

export interface Member extends Comparable {
  /** False from the start of the run in which it is missing. */
  live: boolean;
  /** Missing from this run, and not yet ended. */
  vanishing: boolean;
  line: number;
  pinned: boolean;
}

/** One listing's offers, oldest first. */
interface Home<Offer extends Member> {
  offers: Offer[];
}

export interface Match<Offer extends Member, Listing> {
  home: Listing;
  priceGap: number;
  areaGap: number;
  /** The ended or vanishing offer of the same source whose place the arrival takes. */
  replaces: Offer | null;
  /** Its price carries on from that offer's. */
  continues: boolean;
  /** That offer is vanishing, so this one ends it. */
  ends: boolean;
}

/** Of each of the source's ended lines, its latest offer is a candidate. The same seller's comes first. */
function formerOffer<Offer extends Member>(arrival: Comparable, offers: Offer[]): Offer | null {
  const linesSeen = new Set(offers.filter(({ live }) => live).map(({ line }) => line));
  let fallback: Offer | null = null;
  for (const offer of offers
    .toSorted((a, b) => Number(a.vanishing) - Number(b.vanishing))
    .reverse()) {
    if (offer.source !== arrival.source || linesSeen.has(offer.line)) continue;
    if (continuesPriceOf(arrival, offer)) return offer;
    linesSeen.add(offer.line);
    fallback ??= offer;
  }
  return fallback;
}

/** An arrival must pass against every current offer, so that matches do not chain. */
export function matchWith<Offer extends Member, Listing extends Home<Offer>>(
  arrival: Comparable,
  home: Listing & Home<Offer>,
): Match<Offer, Listing> | null {
  const current = currentOffers(home.offers);
  if (current.length >= MAX_LIVE_OFFERS && current[0]?.live) return null;
  let priceGap = Infinity;
  let areaGap = Infinity;
  for (const offer of current) {
    if (offer.live && offer.source === arrival.source && !areRivalAgents(arrival, offer))
      return null;
    if (!looksLikeOneHome(arrival, offer)) return null;
    priceGap = Math.min(priceGap, Math.abs(offer.price - arrival.price));
    areaGap = Math.min(
      areaGap,
      Math.abs((offer.traits.areaM2 ?? 0) - (arrival.traits.areaM2 ?? 0)),
    );
  }
  const replaces = home.offers.every(({ live }) => live) ? null : formerOffer(arrival, home.offers);
  return {
    home,
    priceGap,
    areaGap,
    replaces,
    continues: replaces !== null && continuesPriceOf(arrival, replaces),
    ends: replaces?.vanishing ?? false,
  };
}

type AnyMatch = Match<Member, unknown>;

const followsSplit = (match: AnyMatch) => Number(match.continues && match.replaces?.pinned);

/** Sorts the better match first: an operator's split, the closest price, area, the same seller. */
export function compareMatches(a: AnyMatch, b: AnyMatch): number {
  return (
    followsSplit(b) - followsSplit(a) ||
    a.priceGap - b.priceGap ||
    a.areaGap - b.areaGap ||
    Number(b.continues) - Number(a.continues)
  );
}
