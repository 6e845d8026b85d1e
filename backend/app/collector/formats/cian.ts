import { isYes, propertyNamed, vocabulary } from '../normalise/vocabulary.ts';
import { listText, type XmlFormat, type XmlRecord } from './xml-record.ts';

const roomsCoded = vocabulary({ studio: '9', 'open plan': '7' });
const quarterCoded = vocabulary({ 1: 'first', 2: 'second', 3: 'third', 4: 'fourth' });
const officeClassCoded = vocabulary({
  'A+': 'aPlus',
  A: 'a',
  'B+': 'bPlus',
  B: 'b',
  'B-': 'bMinus',
  C: 'c',
});
const landStatusCoded = vocabulary({
  ИЖС: 'individualHousingConstruction',
  Садоводство: 'gardening',
  ДНП: 'suburbanNonProfitPartnership',
  ЛПХ: 'privateFarm',
  'Фермерское хозяйство': 'farm',
});

function photos(object: XmlRecord): string | undefined {
  const urls = object.all('Photos/PhotoSchema/FullUrl');
  const flags = object.all('Photos/PhotoSchema/IsDefault');
  // The flags line up with the photos only when every photo has one.
  const cover = flags.length === urls.length ? urls[flags.findIndex(isYes)] : undefined;
  const others = [...object.all('PhotoSchema/FullUrl'), ...object.all('LayoutPhoto/FullUrl')];
  return listText([...(cover ? [cover] : []), ...urls, ...others]);
}

/** CIAN's feed, version 2. */
export const cian: XmlFormat = {
  name: 'cian',
  root: 'feed',
  item: 'object',
  prose: 'Description',
  toRawOffer(object) {
    const category = object.text('Category');
    const [, daily, type = category, deal] =
      /^(daily)?(.+)(Sale|Rent)$/i.exec(category ?? '') ?? [];
    const rooms = object.text('FlatRoomsCount') ?? object.text('RoomsCount');
    const names = [...object.all('SubAgent/FirstName'), ...object.all('SubAgent/LastName')];
    return {
      id: object.text('ExternalId'),
      dealType: daily ? 'nightly' : deal,
      propertyType: type,
      price: object.text('BargainTerms/Price'),
      priceUnit: object.text('BargainTerms/PriceType'),
      pricePeriod: object.text('BargainTerms/PaymentPeriod'),
      currency: object.text('BargainTerms/Currency'),
      areaM2: propertyNamed(type) === 'room' ? object.text('RoomArea') : undefined,
      wholeAreaM2: object.text('TotalArea'),
      landM2: object.quantity('Land/Area', object.text('Land/AreaUnitType') ?? 'sotka'),
      kitchenM2: object.text('KitchenArea'),
      shareFraction: object.text('ShareAmount'),
      rooms: roomsCoded(rooms) ?? rooms,
      floor: object.text('FloorNumber'),
      floorsTotal: object.text('Building/FloorsCount'),
      isApartments: object.text('IsApartments'),
      complex: object.text('JKSchema/Name'),
      completionYear: object.text('Building/Deadline/Year'),
      completionQuarter: quarterCoded(object.text('Building/Deadline/Quarter')),
      landStatus: landStatusCoded(object.text('Land/Status')),
      mkadKm: object.text('Highway/Distance'),
      officeClass: officeClassCoded(object.text('Building/ClassType')),
      deposit: object.text('BargainTerms/Deposit') ?? object.text('BargainTerms/SecurityDeposit'),
      feePct: object.text('BargainTerms/ClientFee'),
      address: object.text('Address') ?? object.text('SettlementName'),
      lat: object.text('Coordinates/Lat'),
      lng: object.text('Coordinates/Lng'),
      unitNumber: object.text('JKSchema/House/Flat/FlatNumber') ?? object.text('Apartment'),
      cadastralNumber: object.text('CadastralNumber'),
      description: object.text('Description'),
      photos: photos(object),
      sellerName: names.join(' ') || undefined,
      phone: listText(object.all('Phones/PhoneSchema/Number')),
    };
  },
};
