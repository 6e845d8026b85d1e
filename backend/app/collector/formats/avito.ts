import { fractionNamedIn } from '../normalise/fractions.ts';
import { readTitle } from '../normalise/titles.ts';
import { dealNamed, propertyNamed, vocabulary } from '../normalise/vocabulary.ts';
import { addressText, listText, type XmlFormat, type XmlRecord } from './xml-record.ts';

const broadCategory = vocabulary({
  houses: 'Дома дачи коттеджи',
  commercial: 'Коммерческая недвижимость',
});

/** An element that holds `Option` elements or, in some exports, the options themselves. */
function options(ad: XmlRecord, name: string): string | undefined {
  return ad.list(`${name}/Option`, name);
}

/** What only the title and the terms of sale tell. Most say nothing of the kind. */
function hints(ad: XmlRecord) {
  const title = ad.text('Title');
  const terms = options(ad, 'SaleOptions') ?? '';
  const inTitle = title && /дол[яию]|част[ьи]|аукцион|торгов/i.test(title) ? readTitle(title) : {};
  const namesPart = propertyNamed(inTitle.propertyType) === 'share';
  return {
    part: namesPart ? inTitle.propertyType : /продажа доли/i.test(terms) ? 'share' : undefined,
    isAuction: /аукцион/i.test(terms) ? 'true' : inTitle.isAuction,
    mortgageAllowed: /ипотек/i.test(terms) ? 'true' : undefined,
  };
}

/** The format has no category for a share. */
function propertyType(ad: XmlRecord, part: string | undefined): string | undefined {
  const category = ad.text('Category');
  const objectType = ad.text('ObjectType');
  const broad = broadCategory(category?.replaceAll(',', ''));
  const type = broad ? (objectType ?? (broad === 'houses' ? 'house' : category)) : category;
  return part && (propertyNamed(type) === 'flat' || broad === 'houses') ? part : type;
}

/** Avito's Autoload format, version 3. */
export const avito: XmlFormat = {
  name: 'avito',
  root: 'Ads',
  item: 'Ad',
  prose: 'Description',
  toRawOffer(ad) {
    const { part, isAuction, mortgageAllowed } = hints(ad);
    const type = propertyType(ad, part);
    const square = ad.text('Square');
    const roomArea = ad.text('RoomArea');
    const distance = ad.text('DistanceToCity');
    const highway = ad.text('DirectionRoad');
    const kind = propertyNamed(type);
    const description = ad.text('Description');
    return {
      id: ad.text('Id'),
      dealType:
        dealNamed(ad.text('LeaseType')) === 'nightly' ? 'nightly' : ad.text('OperationType'),
      propertyType: type,
      isNewbuild: ad.text('MarketType'),
      price: ad.text('Price'),
      priceUnit: ad.text('PriceType'),
      areaM2: kind === 'room' ? (roomArea ?? square) : undefined,
      wholeAreaM2: kind === 'room' && !roomArea ? undefined : square,
      landM2: ad.quantity('LandArea', 'sotka'),
      shareFraction:
        kind === 'share'
          ? (fractionNamedIn(ad.text('Title')) ?? fractionNamedIn(description))
          : undefined,
      rooms: ad.text('Rooms'),
      floor: ad.text('Floor'),
      floorsTotal: ad.text('Floors'),
      isApartments: ad.text('Status'),
      status: ad.text('Status'),
      isAuction,
      kitchenM2: ad.text('KitchenSpace'),
      livingM2: ad.text('LivingSpace'),
      ceilingM: ad.text('CeilingHeight'),
      repair: ad.text('Renovation') ?? ad.text('Decoration'),
      bathroom: options(ad, 'BathroomMulti') ?? ad.text('Bathroom'),
      hasBalcony: options(ad, 'BalconyOrLoggiaMulti') ?? ad.text('BalconyOrLoggia'),
      furnished: options(ad, 'Furniture'),
      officeClass: ad.text('BuildingClass'),
      yearBuilt: ad.text('BuiltYear'),
      material: ad.text('HouseType') ?? ad.text('WallsType'),
      hasLift: ad.list('PassengerElevator', 'FreightElevator'),
      hasParking: options(ad, 'Parking') ?? options(ad, 'ParkingType'),
      highway,
      // The distance is to the nearest town, which is Moscow when a highway is named.
      mkadKm: highway && distance,
      landStatus: kind === 'plot' ? ad.text('ObjectType') : ad.text('LandStatus'),
      hasGas: ad.text('GasSupply'),
      hasWater: ad.text('WaterSupply'),
      hasElectricity: ad.text('Electricity'),
      hasSewer: ad.text('Sewerage'),
      mortgageAllowed,
      feePct: ad.text('LeaseCommissionSize'),
      deposit: ad.text('DepositAmount') ?? ad.text('LeaseDeposit'),
      utilitiesIncluded: ad.text('OtherUtilities'),
      hasWasher: /стиральная/i.test(options(ad, 'LeaseAppliances') ?? '') ? 'true' : undefined,
      petsAllowed: ad.text('PetsAllowed'),
      childrenAllowed: ad.text('ChildrenAllowed'),
      address:
        ad.text('Address') ?? addressText([ad.text('Region'), ad.text('City'), ad.text('Street')]),
      lat: ad.text('Latitude'),
      lng: ad.text('Longitude'),
      district: ad.text('District'),
      metro: ad.text('Subway'),
      unitNumber: ad.text('ApartmentNumber'),
      cadastralNumber: ad.text('CadastralNumber'),
      description,
      photos: listText(ad.all('Images/Image/@url')),
      sellerType: ad.text('PropertyRights'),
      sellerName: ad.text('ManagerName') ?? ad.text('CompanyName'),
      phone: ad.text('ContactPhone'),
      publishedAt: ad.text('DateBegin'),
      validFrom: ad.text('DateBegin'),
      validUntil: ad.text('DateEnd'),
    };
  },
};
