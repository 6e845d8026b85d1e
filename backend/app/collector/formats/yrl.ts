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

/** The total that a buyer pays. Exporters with no discount to give write 0. */
function discountedPrice(offer: XmlRecord): string | undefined {
  const price = offer.text('discount/final-price');
  return price && /[1-9]/.test(price) ? price : undefined;
}

/** Yandex Realty Language. */
export const yrl: XmlFormat = {
  name: 'yrl',
  root: 'realty-feed',
  item: 'offer',
  prose: 'description',
  feedDate: 'generation-date',
  toRawOffer(offer) {
    const type = propertyType(offer);
    const kind = propertyNamed(type);
    const description = offer.text('description');
    const discounted = discountedPrice(offer);
    const isFirstSale = hintNamed(offer.text('deal-status')) === 'newbuild';
    return {
      id: offer.text('@internal-id'),
      url: offer.text('url'),
      dealType: offer.text('type'),
      propertyType: type,
      isNewbuild: offer.text('new-flat') ?? String(isFirstSale),
      price: discounted ?? offer.text('price/value'),
      priceUnit: discounted ? undefined : offer.text('price/unit'),
      pricePeriod: offer.text('price/period'),
      currency: offer.text('price/currency'),
      areaM2: kind === 'room' ? offeredRoomsArea(offer) : undefined,
      wholeAreaM2: offer.quantity('area/value', offer.text('area/unit')),
      landM2: offer.quantity('lot-area/value', offer.text('lot-area/unit') ?? 'sotka'),
      shareFraction: kind === 'share' ? fractionNamedIn(description) : undefined,
      rooms: isYes(offer.text('studio')) ? '0' : offer.text('rooms'),
      floor: offer.text('floor'),
      floorsTotal: offer.text('floors-total'),
      isApartments: offer.text('apartments'),
      kitchenM2: offer.text('kitchen-space/value'),
      livingM2: offer.text('living-space/value'),
      ceilingM: offer.text('ceiling-height'),
      repair: offer.text('renovation') ?? offer.text('decoration-type'),
      bathroom: offer.text('bathroom-unit'),
      hasBalcony: offer.text('balcony'),
      furnished: offer.text('room-furniture'),
      complex: offer.text('building-name'),
      completionQuarter: offer.text('ready-quarter'),
      officeClass: offer.text('office-class'),
      yearBuilt: offer.text('built-year'),
      material: offer.text('building-type'),
      hasLift: offer.text('lift'),
      hasParking: offer.list('parking', 'parking-type'),
      highway: offer.text('location/direction'),
      mkadKm: offer.text('location/distance'),
      landStatus: offer.text('lot-type'),
      hasGas: offer.text('gas-supply'),
      hasWater: offer.text('water-supply'),
      hasElectricity: offer.text('electricity-supply'),
      hasSewer: offer.text('sewerage-supply'),
      mortgageAllowed: offer.text('mortgage'),
      feePct: offer.text('agent-fee') ?? offer.text('commission'),
      deposit: offer.text('rent-deposit'),
      utilitiesIncluded: offer.text('utilities-included'),
      hasWasher: offer.text('washing-machine'),
      petsAllowed: offer.text('with-pets'),
      childrenAllowed: offer.text('with-children'),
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
      status: offer.text('status'),
      validUntil: offer.text('expire-date'),
    };
  },
};
