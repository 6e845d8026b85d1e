import type { SellerKind } from '../../domain/enums.ts';
import { compareTexts } from '../../domain/text.ts';
import type { ListingSummary } from '../../schemas/listing.ts';
import { sellerOf, type PriceLines } from '../history/price-lines.ts';
import { lastQuote } from '../history/stints.ts';
import type { ListedOffer } from '../listing/offers.ts';
import { sameSeller } from '../listing/same-seller.ts';

/** An offer with what its listing's other offers say of its price and its seller. */
export interface PricedOffer {
  listed: ListedOffer;
  /** Its own price, unless that is a likely typo. */
  price: number;
  suspect: boolean;
  sellerType: SellerKind;
}

/** The site's own flag, unless the five-listing rule overrules it. */
function statedType({ live, offer }: ListedOffer, agencyMarks: ReadonlySet<string>): SellerKind {
  return live && offer.phone !== null && agencyMarks.has(offer.phone) ? 'agency' : offer.sellerType;
}

/** An offer that states no type takes that of its seller's other offers. */
function sellerTypeOf(
  listed: ListedOffer,
  offers: readonly ListedOffer[],
  agencyMarks: ReadonlySet<string>,
): SellerKind {
  const stated = statedType(listed, agencyMarks);
  if (stated !== 'unknown' || offers.length === 1) return stated;
  const seller = sellerOf(listed);
  const types = offers
    .filter((other) => other.offer.sellerType !== 'unknown' && sameSeller(seller, sellerOf(other)))
    .map((other) => statedType(other, agencyMarks));
  return types.includes('agency') ? 'agency' : (types[0] ?? 'unknown');
}

/** Live offers, then lapsed ones, then ended ones, each from the cheapest. */
export function priceOffers(
  offers: readonly ListedOffer[],
  { stints }: PriceLines,
  agencyMarks: ReadonlySet<string>,
): PricedOffer[] {
  const latest = new Map(stints.map((stint) => [stint.advert, lastQuote(stint)]));
  return offers
    .map((listed): PricedOffer => {
      const quote = latest.get(listed);
      const suspect = quote?.suspect === true && quote.price === listed.offer.price;
      const price = suspect ? quote.believed : listed.offer.price;
      return { listed, price, suspect, sellerType: sellerTypeOf(listed, offers, agencyMarks) };
    })
    .sort(
      (a, b) =>
        Number(b.listed.live) - Number(a.listed.live) ||
        Number(b.listed.lapsed) - Number(a.listed.lapsed) ||
        a.price - b.price ||
        Number(a.suspect) - Number(b.suspect) ||
        compareTexts(a.listed.site, b.listed.site) ||
        compareTexts(a.listed.offer.id, b.listed.offer.id),
    );
}

/** An opening bid is no asking price, and a price with VAT on top is not one with it included. */
function areComparable({ listed: a }: PricedOffer, { listed: b }: PricedOffer): boolean {
  const [one, other] = [a.offer.facts, b.offer.facts];
  return !one.isAuction && !other.isAuction && !one.vatExcluded === !other.vatExcluded;
}

/** How far the lowest price is below the dearest other site's best price. */
export function savingOf(ranked: readonly PricedOffer[]): ListingSummary['saving'] {
  const [cheapest, ...others] = ranked.filter(({ listed }) => listed.live);
  if (!cheapest) return null;
  const sitesSeen = new Set([cheapest.listed.site]);
  let dearest = cheapest;
  for (const other of others) {
    // A site that shows a typo has no price that a reader could check a saving against.
    const counts = !other.suspect && areComparable(cheapest, other);
    if (counts && !sitesSeen.has(other.listed.site)) dearest = other;
    sitesSeen.add(other.listed.site);
  }
  const amount = dearest.price - cheapest.price;
  return amount > 0
    ? { amount, cheapestSite: cheapest.listed.site, dearestSite: dearest.listed.site }
    : null;
}
