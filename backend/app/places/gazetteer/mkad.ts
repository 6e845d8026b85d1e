import { KM_PER_LAT, KM_PER_LNG, type GeoPoint } from '@kvartal/shared';
import type { OutlineRow } from '../../db/tables/places.ts';
import { linesOf } from './borders.ts';

type FlatPoint = [x: number, y: number];

const flat = (lng: number, lat: number): FlatPoint => [lng * KM_PER_LNG, lat * KM_PER_LAT];

/** The ring road, which may be imported whole, in pieces, or once for each carriageway. */
export class MkadRing {
  private readonly lines: FlatPoint[][];

  constructor(outlines: OutlineRow[]) {
    this.lines = outlines
      .filter(
        ({ kind, name }) => kind !== 'district' && /^(?:мкад|московская кольцевая)/i.test(name),
      )
      .flatMap(linesOf)
      .map((line) => line.map(([lng, lat]) => flat(lng, lat)));
  }

  /** In a straight line, to one decimal; 0 inside the ring, and null if it is not imported. */
  kmFrom({ lat, lng }: GeoPoint): number | null {
    const [x, y] = flat(lng, lat);
    let least = Infinity;
    const crossed = { north: false, south: false, east: false, west: false };
    for (const line of this.lines) {
      for (let at = 1; at < line.length; at++) {
        const [ax, ay] = [line[at - 1]![0] - x, line[at - 1]![1] - y];
        const [dx, dy] = [line[at]![0] - x - ax, line[at]![1] - y - ay];
        const share = Math.min(1, Math.max(0, -(ax * dx + ay * dy) / (dx * dx + dy * dy || 1)));
        least = Math.min(least, (ax + share * dx) ** 2 + (ay + share * dy) ** 2);
        if (ax < 0 !== ax + dx < 0) crossed[ay - (ax * dy) / dx > 0 ? 'north' : 'south'] = true;
        if (ay < 0 !== ay + dy < 0) crossed[ax - (ay * dx) / dy > 0 ? 'east' : 'west'] = true;
      }
    }
    if (least === Infinity) return null;
    // The ring is near enough to convex for "it lies on all four sides" to mean inside.
    return Object.values(crossed).every(Boolean) ? 0 : Math.round(Math.sqrt(least) * 10) / 10;
  }
}
