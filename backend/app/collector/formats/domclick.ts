import { isYes } from '../normalise/vocabulary.ts';
import { listText, XmlRecord, type XmlFormat } from './xml-record.ts';

const NOTHING = new XmlRecord();

/** Some exporters write 0 for every id, and a flat is then known by where it is. */
function flatId(flat: XmlRecord, building: XmlRecord, complex: XmlRecord): string | undefined {
  const id = flat.text('flat_id');
  if (id && id !== '0') return id;
  const number = flat.text('apartment');
  return number && [complex.text('name'), building.text('name'), number].join('/');
}

/** Domclick's feed of new-builds. A flat takes its place from its building, or else its complex. */
export const domclick: XmlFormat = {
  name: 'domclick',
  root: 'complexes',
  item: 'flat',
  prose: 'description',
  groups: ['complex', 'building'],
  toRawOffer(flat) {
    const building = flat.group ?? NOTHING;
    const complex = building.group ?? NOTHING;
    const pinned = building.text('latitude') ? building : complex;
    return {
      id: flatId(flat, building, complex),
      dealType: 'sale',
      propertyType: 'newbuild',
      price: flat.text('price'),
      areaM2: flat.text('area'),
      rooms: flat.text('room'),
      floor: flat.text('floor'),
      floorsTotal: building.text('floors'),
      isApartments: flat.text('housing_type'),
      kitchenM2: flat.text('kitchen_area'),
      livingM2: flat.text('living_area'),
      ceilingM: flat.text('ceiling_height') ?? building.text('ceiling_height'),
      repair: flat.text('renovation'),
      bathroom: flat.text('bathroom'),
      hasBalcony: flat.list('balcony', 'loggia'),
      complex: complex.text('name'),
      completionQuarter: building.text('ready_quarter'),
      yearBuilt: building.text('built_year'),
      material: building.text('building_type'),
      hasLift: building.list('passenger_lifts_count', 'cargo_lifts_count'),
      hasParking: complex.text('infrastructure/parking'),
      address: building.text('address') ?? complex.text('address'),
      lat: pinned.text('latitude'),
      lng: pinned.text('longitude'),
      unitNumber: flat.text('apartment'),
      description: flat.text('description') ?? complex.text('description_main/text'),
      photos: listText([
        ...flat.all('plans/plan'),
        ...flat.all('plan'),
        ...complex.all('images/image'),
      ]),
      sellerType: 'developer',
      sellerName: complex.text('developer/name'),
      phone: complex.list('sales_info/sales_phone', 'developer/phone'),
      status: isYes(flat.text('booking')) ? 'booked' : undefined,
    };
  },
};
