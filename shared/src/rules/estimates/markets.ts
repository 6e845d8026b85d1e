import type { PropertyKind } from '../../domain/enums.ts';
import type { GeoPoint } from '../../schemas/geo.ts';
import type { ListingSummary } from '../../schemas/listing.ts';
import { KM_PER_LAT, KM_PER_LNG, MOSCOW_CENTRE } from '../geo.ts';

/** What an estimate reads of a listing, besides its price. */
export const HOME_FIELDS = [
  'dealType',
  'propertyType',
  'areaM2',
  'landM2',
  'rooms',
  'floor',
  'floorsTotal',
  'facts',
  'lat',
  'lng',
  'locationPrecision',
] as const;
export type DescribedHome = Pick<ListingSummary, (typeof HOME_FIELDS)[number]>;

/** Homes are compared within their kind, and no farther off than this many kilometres. */
const REACH_KM = { flats: 3, apartments: 3, rooms: 3, offices: 3, houses: 9, plots: 9 };
type Kind = keyof typeof REACH_KM;
const KINDS = Object.keys(REACH_KM) as Kind[];
const IN_BLOCKS: Kind[] = ['flats', 'apartments', 'rooms'];
const DEALS = ['sale', 'rent', 'shortRent'] as const;

/** A share's price depends on its co-owners more than on the flat. */
const KIND_OF_TYPE: Record<PropertyKind, Kind | null> = {
  flat: 'flats',
  newbuild: 'flats',
  room: 'rooms',
  share: null,
  house: 'houses',
  cottage: 'houses',
  townhouse: 'houses',
  plot: 'plots',
  office: 'offices',
};

/** Beyond this, a point is a mistake. */
const MAX_KM_FROM_MOSCOW = 1000;

/** Flat kilometres east and north of the centre of Moscow. */
export const eastKm = ({ lng }: GeoPoint) => (lng - MOSCOW_CENTRE.lng) * KM_PER_LNG;
export const northKm = ({ lat }: GeoPoint) => (lat - MOSCOW_CENTRE.lat) * KM_PER_LAT;

const kindOf = (market: number) => KINDS[market % KINDS.length]!;

/** The number of a home's market: one kind of home and of deal. Null if it cannot be compared. */
export function marketOf(home: DescribedHome): number | null {
  const { propertyType, dealType, facts, areaM2, lat, lng, locationPrecision } = home;
  const kind = facts.isApartments ? 'apartments' : KIND_OF_TYPE[propertyType];
  if (!kind || !areaM2 || lat === null || lng === null || locationPrecision !== 'house')
    return null;
  if (Math.hypot(eastKm({ lat, lng }), northKm({ lat, lng })) > MAX_KM_FROM_MOSCOW) return null;
  const deal = facts.shortTerm ? 'shortRent' : dealType;
  return DEALS.indexOf(deal) * KINDS.length + KINDS.indexOf(kind);
}

export const isInBlocks = (market: number) => IN_BLOCKS.includes(kindOf(market));
export const reachKmOf = (market: number) => REACH_KM[kindOf(market)];

/** The markets, of the same deal, whose homes may share a building with this one's. */
export function marketsUnderOneRoof(market: number): number[] {
  const kind = kindOf(market);
  const kinds = isInBlocks(market) ? IN_BLOCKS : kind === 'offices' ? [kind] : [];
  return kinds.map((other) => market - KINDS.indexOf(kind) + KINDS.indexOf(other));
}
