import { columnKey, mappedReader, type Layout } from './layout.ts';
import type { Mapping } from './mapping.ts';

const COLUMNS: Mapping['columns'] = {
  url: 'url',
  dealType: 'deal_type',
  propertyType: 'accommodation_type',
  isNewbuild: 'object_type',
  price: 'price',
  wholeAreaM2: 'total_meters',
  kitchenM2: 'kitchen_meters',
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
        raw.wholeAreaM2 ??= cell('living_meters');
      }
      if (/rent/i.test(raw.dealType ?? '')) raw.price = cell('price_per_month') ?? raw.price;
      if (cell('price_per_day')) raw.dealType = 'nightly';
      // A house number says nothing without its street.
      if (!cell('street')) raw.address = cell('location');
      return raw;
    },
  };
}
