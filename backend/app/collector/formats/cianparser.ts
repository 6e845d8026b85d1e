import { columnKey, mappedReader, type Layout } from './layout.ts';
import type { Mapping } from './mapping.ts';

const COLUMNS: Mapping['columns'] = {
  url: 'url',
  dealType: 'deal_type',
  propertyType: 'accommodation_type',
  isNewbuild: 'object_type',
  isApartments: 'object_type',
  price: 'price',
  wholeAreaM2: 'total_meters',
  kitchenM2: 'kitchen_meters',
  livingM2: 'living_meters',
  repair: 'finish_type',
  bathroom: 'bathroom',
  yearBuilt: 'year_of_construction',
  material: 'house_material_type',
  hasGas: 'gas_type',
  hasWater: 'water_supply_type',
  hasSewer: 'sewage_system',
  landM2: { column: 'land_plot', unit: 'sotka' },
  landStatus: 'land_plot_status',
  rooms: 'rooms_count',
  floor: 'floor',
  floorsTotal: 'floors_count',
  complex: 'residential_complex',
  feePct: 'commissions',
  address: ['location', 'street', 'house_number'],
  latLng: 'coordinates',
  district: 'district',
  metro: 'underground',
  sellerType: 'author_type',
  sellerName: 'author',
  phone: 'phone',
  publishedAt: 'date',
};

/** The tables that the cianparser Python library writes, for flats and for suburban property. */
export function cianparserLayout(constants: Mapping['constants']): Layout {
  const read = mappedReader({ columns: COLUMNS, constants });
  return {
    required: [['url'], ['deal_type'], ['accommodation_type']],
    toRawOffer(row) {
      const cell = (name: string) => row(columnKey(name));
      const raw = read(row);
      const suburbanType = cell('suburban_type');
      if (suburbanType) {
        raw.propertyType = suburbanType;
        // Suburban tables keep the building's total area in this column.
        raw.wholeAreaM2 ??= raw.livingM2;
        raw.livingM2 = undefined;
      }
      const rent = cell('price_per_month');
      if (rent && /rent/i.test(raw.dealType ?? '')) raw.price = rent;
      if (cell('price_per_day')) raw.dealType = 'nightly';
      // A house number says nothing without its street.
      if (!cell('street')) raw.address = cell('location');
      return raw;
    },
  };
}
