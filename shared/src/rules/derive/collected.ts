import { toIsoTime } from '../../domain/time.ts';
import type { SourceOffer } from '../../schemas/history.ts';
import { askingSpansOf, describeHistory, priceLinesOf, summarisePrices } from '../history/index.ts';
import type { ListedOffer } from '../listing/offers.ts';
import { currentOffers, describeHome, descriptionOf } from '../listing/presentation.ts';
import { factOriginsOf, factsOfHome } from './home-facts.ts';
import { priceOffers, savingOf, type PricedOffer } from './priced-offers.ts';
import { agencySignOf, contactOf, describeSeller, offersToCall } from './seller.ts';

function workOut(offers: readonly ListedOffer[], agencyMarks: ReadonlySet<string>) {
  const lines = priceLinesOf(offers);
  const prices = summarisePrices(lines);
  if (!prices) throw new Error('A collected listing needs an offer that was seen');
  return { lines, prices, ranked: priceOffers(offers, lines, agencyMarks) };
}

/**
 * The card of a listing with these offers. `agencyMarks` are the phones, and the organisations'
 * names as `sellerKey` gives them, that are on five listings.
 */
export function deriveCollected(offers: readonly ListedOffer[], agencyMarks: ReadonlySet<string>) {
  const { lines, prices, ranked } = workOut(offers, agencyMarks);
  const current = currentOffers(offers);
  const { dealType, propertyType } = current[0]!.offer;
  const live = offers.filter((listed) => listed.live);
  return Object.assign(describeHome(offers), prices, describeSeller(ranked, prices.lapsed), {
    state: live.length > 0 || prices.lapsed ? ('active' as const) : ('removed' as const),
    dealType,
    propertyType,
    probableAgency: agencySignOf(offersToCall(ranked, prices.lapsed), agencyMarks) !== null,
    facts: factsOfHome(offers, ranked),
    saving: savingOf(ranked),
    sourceCount: new Set(live.map(({ site }) => site)).size,
    firstSeenAt: Math.min(...offers.map(({ firstSeenAt }) => firstSeenAt)),
    updatedAt: Math.max(...offers.map(({ updatedAt }) => updatedAt)),
    lastCheckedAt: Math.max(...current.map(({ lastSeenAt }) => lastSeenAt)),
    unsettled: lines.unsettled,
    askingSpans: askingSpansOf(lines),
  });
}

function describeSource(listingId: string, priced: PricedOffer): SourceOffer {
  const { listed, price, suspect, sellerType } = priced;
  const { offer } = listed;
  return {
    id: String(listed.id),
    listingId,
    sourceSite: listed.site,
    externalId: offer.id,
    externalUrl: offer.url,
    price: offer.price,
    believedPrice: price,
    likelyTypo: suspect,
    areaM2: offer.areaM2,
    rooms: offer.rooms,
    floor: offer.floor,
    address: offer.address,
    photo: offer.photos[0] ?? null,
    firstSeenAt: toIsoTime(listed.firstSeenAt),
    lastSeenAt: toIsoTime(listed.lastSeenAt),
    active: listed.live,
    lapsed: listed.lapsed,
    sellerType,
    sellerName: offer.sellerName,
    phone: offer.phone,
  };
}

/** What a collected listing's detail adds to its card. */
export function describeCollected(
  listingId: string,
  offers: readonly ListedOffer[],
  agencyMarks: ReadonlySet<string>,
) {
  const { lines, prices, ranked } = workOut(offers, agencyMarks);
  const callable = offersToCall(ranked, prices.lapsed);
  const contact = contactOf(callable);
  return {
    ...describeHistory(listingId, lines),
    description: descriptionOf(offers),
    contactOfferId: contact ? String(contact.listed.id) : null,
    agencySign: agencySignOf(callable, agencyMarks),
    factOrigins: factOriginsOf(offers, ranked),
    sources: ranked.map((priced) => describeSource(listingId, priced)),
  };
}
