import { fractionNamedIn } from '../normalise/fractions.ts';
import { numberOf } from '../normalise/quantities.ts';
import { isYes, propertyNamed, vocabulary } from '../normalise/vocabulary.ts';
import { addressText, listText, type XmlFormat, type XmlRecord } from './xml-record.ts';

const hintNamed = vocabulary({
  commercial: 'коммерческая',
  newbuild: 'первичная продажа, продажа от застройщика, переуступка, primary sale, reassignment',
});

function propertyType(offer: XmlRecord): string | undefined {
  const category = offer.text('category');
  if (hintNamed(category) !== 'commercial') return category;
  const uses = offer.all('commercial-type');
  return uses.some((use) => propertyNamed(use) === 'office')
    ? 'office'
    : [category, ...uses].join(': ');
}

/** `room-space` lists the rooms on offer or all of the flat's; `living-space` is then the offer. */
function offeredRoomsArea(offer: XmlRecord): string | undefined {
  const rooms = offer.all('room-space/value');
  if (rooms.length !== Number(offer.text('rooms-offered') ?? 1)) {
    return offer.text('living-space/value');
  }
  if (rooms.length === 1) return rooms[0];
  return String(rooms.reduce((sum, room) => sum + (numberOf(room, 'feed') ?? NaN), 0));
}

/** Yandex Realty Language. */
export const yrl: XmlFormat = {
  name: 'yrl',
  root: 'realty-feed',
  item: 'offer',
  prose: 'description',
  toRawOffer(offer) {
    const type = propertyType(offer);
    const kind = propertyNamed(type);
    const description = offer.text('description');
    const isFirstSale = hintNamed(offer.text('deal-status')) === 'newbuild';
    return {
      id: offer.text('@internal-id'),
      url: offer.text('url'),
      dealType: offer.text('type'),
      propertyType: type,
      isNewbuild: offer.text('new-flat') ?? String(isFirstSale),
      price: offer.text('price/value'),
      priceUnit: offer.text('price/unit'),
      pricePeriod: offer.text('price/period'),
      currency: offer.text('price/currency'),
      areaM2: kind === 'room' ? offeredRoomsArea(offer) : undefined,
      wholeAreaM2: offer.quantity('area/value', offer.text('area/unit')),
      landM2: offer.quantity('lot-area/value', offer.text('lot-area/unit') ?? 'sotka'),
      kitchenM2: offer.text('kitchen-space/value'),
      shareFraction: kind === 'share' ? fractionNamedIn(description) : undefined,
      rooms: isYes(offer.text('studio')) ? '0' : offer.text('rooms'),
      floor: offer.text('floor'),
      floorsTotal: offer.text('floors-total'),
      isApartments: offer.text('apartments'),
      complex: offer.text('building-name'),
      completionYear: offer.text('built-year'),
      completionQuarter: offer.text('ready-quarter'),
      landStatus: offer.text('lot-type'),
      highway: offer.text('location/direction'),
      mkadKm: offer.text('location/distance'),
      officeClass: offer.text('office-class'),
      deposit: offer.text('rent-deposit'),
      feePct: offer.text('agent-fee') ?? offer.text('commission'),
      country: offer.text('location/country'),
      address: addressText([
        offer.text('location/region'),
        offer.text('location/district'),
        offer.text('location/locality-name'),
        offer.text('location/address'),
      ]),
      lat: offer.text('location/latitude'),
      lng: offer.text('location/longitude'),
      district: offer.text('location/sub-locality-name'),
      metro: listText(offer.all('location/metro/name')),
      unitNumber: offer.text('location/apartment'),
      cadastralNumber: offer.text('cadastral-number'),
      description,
      photos: listText(offer.all('image')),
      sellerType: offer.text('sales-agent/category'),
      sellerName: offer.text('sales-agent/name') ?? offer.text('sales-agent/organization'),
      // A `phone` directly under the offer only says whether the flat has a landline.
      phone: listText(offer.all('sales-agent/phone')),
      publishedAt: offer.text('creation-date'),
    };
  },
};
