// Each market has a grid of its own over the map.
import { reachKmOf } from '@kvartal/shared';

/** A comparable is at most this many cells away. */
export const CELLS_IN_REACH = 12;
const SIDE = 2 ** 13;

export const cellKmOf = (market: number) => reachKmOf(market) / CELLS_IN_REACH;

/** Fits 31 bits. */
export function cellKey(market: number, east: number, north: number): number {
  const place = (km: number) => SIDE / 2 + Math.floor(km / cellKmOf(market));
  return (market * SIDE + place(north)) * SIDE + place(east);
}

export const marketOfCell = (key: number) => Math.floor(key / SIDE ** 2);
export const cellBeside = (key: number, east: number, north: number) => key + north * SIDE + east;

/** The cells that hold all points within `km` of this one. */
export function cellsAround(market: number, east: number, north: number, km: number): number[] {
  const first = cellKey(market, east - km, north - km);
  const across = cellKey(market, east + km, north - km) - first;
  const last = cellKey(market, east - km, north + km);
  const keys: number[] = [];
  for (let start = first; start <= last; start += SIDE)
    for (let key = start; key <= start + across; key++) keys.push(key);
  return keys;
}

/** Base64 is text on both databases, and reads many times as quickly as JSON. */
export function packIntegers({ buffer, byteOffset, byteLength }: Int32Array): string {
  return Buffer.from(buffer, byteOffset, byteLength).toString('base64');
}

export function unpackIntegers(text: string): Int32Array {
  return new Int32Array(new Uint8Array(Buffer.from(text, 'base64')).buffer);
}

/** A home as its cell lists it. It holds no price, so most cells stay as they are each day. */
export interface CellHome {
  id: number;
  role: number;
  /** The same for homes whose addresses are written alike. */
  addressHash: number;
  east: number;
  north: number;
  areaM2: number;
}

const INTEGERS_PER_HOME = 5;
const [METRES, HUNDREDTHS, ROLE_BITS] = [1000, 100, 3];

export function packCell(homes: readonly CellHome[]): string {
  const integers = new Int32Array(homes.length * INTEGERS_PER_HOME);
  let at = 0;
  for (const { id, role, addressHash, east, north, areaM2 } of homes) {
    integers[at++] = id;
    integers[at++] = (addressHash << ROLE_BITS) | role;
    integers[at++] = Math.round(east * METRES);
    integers[at++] = Math.round(north * METRES);
    integers[at++] = Math.round(areaM2 * HUNDREDTHS);
  }
  return packIntegers(integers);
}

export function unpackCell(text: string): CellHome[] {
  const integers = unpackIntegers(text);
  const homes: CellHome[] = [];
  for (let at = 0; at < integers.length; at += INTEGERS_PER_HOME) {
    homes.push({
      id: integers[at]!,
      role: integers[at + 1]! & (2 ** ROLE_BITS - 1),
      addressHash: integers[at + 1]! >> ROLE_BITS,
      east: integers[at + 2]! / METRES,
      north: integers[at + 3]! / METRES,
      areaM2: integers[at + 4]! / HUNDREDTHS,
    });
  }
  return homes;
}
