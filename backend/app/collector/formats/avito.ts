import { fractionNamedIn } from '../normalise/fractions.ts';
import { readTitle } from '../normalise/titles.ts';
import { dealNamed, propertyNamed, vocabulary } from '../normalise/vocabulary.ts';
import { addressText, listText, type XmlFormat, type XmlRecord } from './xml-record.ts';

const broadCategory = vocabulary({
  houses: 'Дома дачи коттеджи',
  commercial: 'Коммерческая недвижимость',
});

function propertyType(ad: XmlRecord): string | undefined {
  const category = ad.text('Category');
  const broad = broadCategory(category?.replaceAll(',', ''));
  const type = broad
    ? (ad.text('ObjectType') ?? (broad === 'houses' ? 'house' : category))
    : category;
  // The format has no category for a share: only the title tells.
  const title = ad.text('Title');
  const isShare =
    title && /дол[яию]|част[ьи]/i.test(title) && readTitle(title).propertyType === 'share';
  const kind = propertyNamed(type);
  return isShare && (kind === 'flat' || broad === 'houses') ? 'share' : type;
}

/** Avito's Autoload format, version 3. */
export const avito: XmlFormat = {
  name: 'avito',
  root: 'Ads',
  item: 'Ad',
  prose: 'Description',
  toRawOffer(ad) {
    const type = propertyType(ad);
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
      areaM2: kind === 'room' ? ad.text('Square') : undefined,
      wholeAreaM2: kind === 'room' ? undefined : ad.text('Square'),
      landM2: ad.quantity('LandArea', 'sotka'),
      kitchenM2: ad.text('KitchenSpace'),
      shareFraction:
        kind === 'share'
          ? (fractionNamedIn(ad.text('Title')) ?? fractionNamedIn(description))
          : undefined,
      rooms: ad.text('Rooms'),
      floor: ad.text('Floor'),
      floorsTotal: ad.text('Floors'),
      isApartments: String(ad.text('Status') === 'Апартаменты'),
      landStatus: kind === 'plot' ? ad.text('ObjectType') : ad.text('LandStatus'),
      officeClass: ad.text('BuildingClass'),
      deposit: ad.text('DepositAmount') ?? ad.text('LeaseDeposit'),
      feePct: ad.text('LeaseCommissionSize'),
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
    };
  },
};
