import type { Offer } from '@kvartal/shared';
import { offerColumnsOf } from '../../catalogue/offer-columns.ts';
import { parseAddress, type Gazetteer } from '../../places/index.ts';

/** Puts spooled offers on the map, and gives what is stored beside their text. */
export async function locateTexts(gazetteer: Gazetteer, texts: Buffer[]) {
  const offers = texts.map((text) => JSON.parse(text.toString()) as Offer);
  const addresses = offers.map(({ address }) => parseAddress(address));
  const places = await gazetteer.locate(offers, addresses);
  return offers.map((offer, index) => ({
    columns: offerColumnsOf(offer, addresses[index]!, places[index]!),
    place: JSON.stringify(places[index]),
    publishedAt: offer.publishedAt,
    reportedPrices: offer.reportedPrices,
  }));
}
