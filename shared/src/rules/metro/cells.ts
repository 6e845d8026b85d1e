import type { GeoPoint } from '../../schemas/geo.ts';
import { COVERED_BOUNDS } from '../geo.ts';

// Walks start from the middle of a cell of about 100 m, the size of a block of flats. A search then
// draws the cells that are near enough, and a listing costs it one look-up.

export const CELL_LAT = 0.001;
export const CELL_LNG = 0.0016;

const { west, south, east, north } = COVERED_BOUNDS;
export const CELL_ROWS = Math.ceil((north - south) / CELL_LAT);
/** A multiple of 32, so that in a set of bits each row starts a word. */
export const CELL_COLUMNS = 32 * Math.ceil((east - west) / CELL_LNG / 32);

/** Stands for a point that is missing, rough or outside the region. */
export const NO_CELL = 0;

export const cellRowOf = (lat: number) => Math.floor((lat - south) / CELL_LAT);
export const cellColumnOf = (lng: number) => Math.floor((lng - west) / CELL_LNG);

/** NaN gives NO_CELL. */
export function cellAt(lat: number, lng: number): number {
  const [row, column] = [cellRowOf(lat), cellColumnOf(lng)];
  const isInside = row >= 0 && row < CELL_ROWS && column >= 0 && column < CELL_COLUMNS;
  return isInside ? row * CELL_COLUMNS + column : NO_CELL;
}

export function cellCentre(cell: number): GeoPoint {
  return {
    lat: south + (Math.floor(cell / CELL_COLUMNS) + 0.5) * CELL_LAT,
    lng: west + ((cell % CELL_COLUMNS) + 0.5) * CELL_LNG,
  };
}

export interface Positioned {
  lat: number | null;
  lng: number | null;
  locationPrecision: string | null;
}

/** Only a point that stands for one building has minutes. */
export function cellOfListing({ lat, lng, locationPrecision }: Positioned): number {
  return locationPrecision === 'house' && lat !== null && lng !== null ? cellAt(lat, lng) : NO_CELL;
}
