import { EARTH_RADIUS_KM, hasTrait, RADIANS_PER_DEGREE, type GeoPoint } from '@kvartal/shared';
import { lookUpKey } from '../../core/hash.ts';
import { memoize } from '../../core/memo.ts';
import type { Blocks } from '../../repositories/members.ts';
import { AREA_TOLERANCE, SAME_SPOT_KM } from './compare.ts';
import type { MatchFields } from './fields.ts';

// A block is one number for "this kind of home, of about this area, at this address or in this
// cell of the map, on this floor". Offers that could merge share a block or lie in adjacent ones.
// The band of kind and area is in the high bits, so a run that works in block order keeps to few
// index pages. Each part wraps around, which costs only comparisons.
// Blocks are stored: after changing any of this, raise DERIVED_VERSION.

const KINDS = 128;
const BANDS = 512;
/** Any width is right, since the bands to search follow from AREA_TOLERANCE. This one makes them few. */
const BAND_WIDTH = Math.log(1.06);
const CELLS = 2 ** 16;
/** The first stands for an unknown floor. */
const FLOORS = 16;
const ANY_FLOOR = Array.from({ length: FLOORS }, (_, floor) => floor);
const BLOCKS_PER_BAND = CELLS * CELLS * FLOORS;
const CELL_LAT = 0.001;
const CELL_LNG = 0.002;
const REACH_LAT = (1.01 * SAME_SPOT_KM) / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
const REACH_AREA = 1 - 1.01 * AREA_TOLERANCE;

interface Blockable extends Pick<MatchFields, 'dealType' | 'propertyType' | 'areaM2' | 'floor'> {
  point?: GeoPoint;
}

const kindOf = memoize((dealAndType) => lookUpKey(dealAndType) % KINDS);

function bandOf({ dealType, propertyType }: Blockable, areaM2: number): number {
  const band = Math.min(BANDS - 1, Math.max(0, Math.floor(Math.log(areaM2) / BAND_WIDTH)));
  return kindOf(dealType + propertyType) * BANDS + band;
}

const rowOf = (lat: number) => Math.floor((lat + 90) / CELL_LAT);
const columnOf = (lng: number) => Math.floor((lng + 180) / CELL_LNG);
const cellAt = (row: number, column: number) => (row % CELLS) * CELLS + (column % CELLS);
const floorOf = ({ floor }: Blockable) =>
  floor === undefined ? 0 : 1 + (Math.abs(floor) % (FLOORS - 1));
const blockAt = (band: number, place: number, floor: number) =>
  band * BLOCKS_PER_BAND + place * FLOORS + floor;

/** The blocks in which an offer is filed. One with no area is in none, and so never merges. */
export function blocksOf(home: Blockable, addressKey: string | null) {
  if (!home.areaM2) return { addressBlock: null, pointBlock: null };
  const [band, floor, { point }] = [bandOf(home, home.areaM2), floorOf(home), home];
  return {
    addressBlock: addressKey ? blockAt(band, lookUpKey(addressKey), floor) : null,
    pointBlock: point ? blockAt(band, cellAt(rowOf(point.lat), columnOf(point.lng)), floor) : null,
  };
}

function floorsAround(home: Blockable): number[] {
  if (home.floor !== undefined) return [floorOf(home), 0];
  return hasTrait(home.propertyType, 'floor') ? ANY_FLOOR : [0];
}

function cellsAround({ lat, lng }: GeoPoint): number[] {
  const reachLng = REACH_LAT / Math.cos(lat * RADIANS_PER_DEGREE);
  const [west, east] = [columnOf(lng - reachLng), columnOf(lng + reachLng)];
  const cells: number[] = [];
  for (let row = rowOf(lat - REACH_LAT); row <= rowOf(lat + REACH_LAT); row++)
    for (let column = west; column <= east; column++) cells.push(cellAt(row, column));
  return cells;
}

/** The blocks in which another offer for the same home can be filed. */
export function blocksAround(home: Blockable, addressBlock: number | null) {
  const byAddress: number[] = [];
  const byPoint: number[] = [];
  if (!home.areaM2) return { byAddress, byPoint };
  const address =
    addressBlock === null ? null : Math.floor((addressBlock % BLOCKS_PER_BAND) / FLOORS);
  const cells = home.point ? cellsAround(home.point) : [];
  const lastBand = bandOf(home, home.areaM2 / REACH_AREA);
  for (let band = bandOf(home, home.areaM2 * REACH_AREA); band <= lastBand; band++) {
    for (const floor of floorsAround(home)) {
      if (address !== null) byAddress.push(blockAt(band, address, floor));
      for (const cell of cells) byPoint.push(blockAt(band, cell, floor));
    }
  }
  return { byAddress, byPoint };
}

export const joinBlocks = (all: Blocks[]): Blocks => ({
  byAddress: all.flatMap(({ byAddress }) => byAddress),
  byPoint: all.flatMap(({ byPoint }) => byPoint),
});
