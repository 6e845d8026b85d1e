import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type GeoPoint } from '@kvartal/shared';
import { lookUpKey } from '../../core/hash.ts';
import { AREA_TOLERANCE, SAME_SPOT_KM } from './compare.ts';

// A block is one number for "this kind of home, of about this area, at this address or in this
// cell of the map". Offers that could merge share a block or lie in adjacent ones. The band of
// kind and area is in the high bits, so a run that works in block order keeps to few index pages.
// Blocks are stored: changing any of this needs a migration.

const KINDS = 128;
const BANDS = 512;
const BAND_WIDTH = Math.log(1.06);
const CELLS = 2 ** 18;
const PLACES = CELLS * CELLS;
const CELL_LAT = 0.001;
const CELL_LNG = 0.002;
const REACH_LAT = (1.01 * SAME_SPOT_KM) / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
const REACH_AREA = 1 - 1.01 * AREA_TOLERANCE;

export interface Blockable {
  dealType: string;
  propertyType: string;
  areaM2?: number | null;
}

function bandOf({ dealType, propertyType }: Blockable, areaM2: number): number {
  const band = Math.min(BANDS - 1, Math.max(0, Math.floor(Math.log(areaM2) / BAND_WIDTH)));
  return ((lookUpKey(dealType + propertyType) % KINDS) * BANDS + band) * PLACES;
}

const rowOf = (lat: number) => Math.floor((lat + 90) / CELL_LAT);
const columnOf = (lng: number) => Math.floor((lng + 180) / CELL_LNG);

/** The blocks in which an offer is filed. One with no area is in none, and so never merges. */
export function blocksOf(
  home: Blockable,
  addressKey: string | null,
  point: GeoPoint | null | undefined,
) {
  const band = home.areaM2 ? bandOf(home, home.areaM2) : null;
  return {
    addressBlock: band !== null && addressKey ? band + lookUpKey(addressKey) : null,
    pointBlock:
      band !== null && point ? band + rowOf(point.lat) * CELLS + columnOf(point.lng) : null,
  };
}

export function bandOfBlock(block: number): number {
  return Math.floor(block / PLACES);
}

/** The blocks in which another offer for the same home can be filed. */
export function blocksAround(
  home: Blockable,
  addressBlock: number | null,
  point: GeoPoint | undefined,
) {
  const byAddress: number[] = [];
  const byPoint: number[] = [];
  if (!home.areaM2) return { byAddress, byPoint };
  const lastBand = bandOf(home, home.areaM2 / REACH_AREA);
  for (let band = bandOf(home, home.areaM2 * REACH_AREA); band <= lastBand; band += PLACES) {
    if (addressBlock !== null) byAddress.push(band + (addressBlock % PLACES));
    if (!point) continue;
    const reachLng = REACH_LAT / Math.cos(point.lat * RADIANS_PER_DEGREE);
    const [west, east] = [columnOf(point.lng - reachLng), columnOf(point.lng + reachLng)];
    for (let row = rowOf(point.lat - REACH_LAT); row <= rowOf(point.lat + REACH_LAT); row++) {
      for (let column = west; column <= east; column++) byPoint.push(band + row * CELLS + column);
    }
  }
  return { byAddress, byPoint };
}
