import {
  bathroomsCounted,
  landStatusCoded,
  officeClassCoded,
  quarterCoded,
  splitCategory,
} from '../normalise/cian-codes.ts';
import { isYes, propertyNamed, vocabulary } from '../normalise/vocabulary.ts';
import { listText, type XmlFormat, type XmlRecord } from './xml-record.ts';

const roomsCoded = vocabulary({ studio: '9', 'open plan': '7' });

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
  feedDate: 'generated',
  toRawOffer(object) {
    const { dealType, propertyType } = splitCategory(object.text('Category'));
    const flatRooms = object.text('FlatRoomsCount');
    const names = [...object.all('SubAgent/FirstName'), ...object.all('SubAgent/LastName')];
    return {
      id: object.text('ExternalId'),
      dealType,
      propertyType,
      price: object.text('BargainTerms/Price'),
      priceUnit: object.text('BargainTerms/PriceType'),
      pricePeriod: object.text('BargainTerms/PaymentPeriod'),
      currency: object.text('BargainTerms/Currency'),
      areaM2: propertyNamed(propertyType) === 'room' ? object.text('RoomArea') : undefined,
      wholeAreaM2: object.text('TotalArea'),
      landM2: object.quantity('Land/Area', object.text('Land/AreaUnitType') ?? 'sotka'),
      shareFraction: object.text('ShareAmount'),
      rooms: roomsCoded(flatRooms) ?? flatRooms ?? object.text('RoomsCount'),
      floor: object.text('FloorNumber'),
      floorsTotal: object.text('Building/FloorsCount'),
      isApartments: object.text('IsApartments'),
      vatExcluded: object.text('BargainTerms/VatType'),
      kitchenM2: object.text('KitchenArea'),
      livingM2: object.text('LivingArea'),
      ceilingM: object.text('Building/CeilingHeight') ?? object.text('CeilingHeight'),
      repair: object.text('RepairType') ?? object.text('Decoration'),
      bathroom: bathroomsCounted(object.text('CombinedWcsCount'), object.text('SeparateWcsCount')),
      hasBalcony: object.list('BalconiesCount', 'LoggiasCount'),
      furnished: object.text('HasFurniture'),
      complex: object.text('JKSchema/Name'),
      completionYear: object.text('Building/Deadline/Year'),
      completionQuarter: quarterCoded(object.text('Building/Deadline/Quarter')),
      officeClass: officeClassCoded(object.text('Building/ClassType')),
      yearBuilt: object.text('Building/BuildYear'),
      material: object.text('Building/MaterialType'),
      hasLift: object.list('Building/PassengerLiftsCount', 'Building/CargoLiftsCount'),
      hasParking: object.text('Building/Parking/Type'),
      mkadKm: object.text('Highway/Distance') ?? object.text('Highways/HighwayInfoSchema/Distance'),
      landStatus: landStatusCoded(object.text('Land/Status')),
      hasGas: object.text('HasGas'),
      hasWater: object.text('HasWater'),
      hasElectricity: object.text('HasElectricity'),
      hasSewer: object.text('HasDrainage'),
      mortgageAllowed: object.text('BargainTerms/MortgageAllowed'),
      feePct: object.text('BargainTerms/ClientFee'),
      deposit: object.text('BargainTerms/Deposit') ?? object.text('BargainTerms/SecurityDeposit'),
      utilitiesIncluded: object.text('BargainTerms/UtilitiesTerms/IncludedInPrice'),
      shortTerm: object.text('BargainTerms/LeaseTermType'),
      hasWasher: object.text('HasWasher'),
      petsAllowed: object.text('PetsAllowed'),
      childrenAllowed: object.text('ChildrenAllowed'),
      address: object.text('Address') ?? object.text('SettlementName'),
      lat: object.text('Coordinates/Lat'),
      lng: object.text('Coordinates/Lng'),
      unitNumber: object.text('JKSchema/House/Flat/FlatNumber') ?? object.text('Apartment'),
      cadastralNumber: object.text('CadastralNumber'),
      description: object.text('Description'),
      photos: photos(object),
      sellerName: names.join(' ') || undefined,
      phone: listText(object.all('Phones/PhoneSchema/Number')),
      status: isYes(object.text('IsInHiddenBase')) ? 'hidden' : undefined,
    };
  },
};
