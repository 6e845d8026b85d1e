import { COVERED_BOUNDS } from '@kvartal/shared';

/** Steps along each side of the covered region: about 10 m each. */
const SIDE = 2 ** 15;

function step(value: number, min: number, max: number): number {
  return Math.min(SIDE - 1, Math.max(0, Math.floor(((value - min) / (max - min)) * SIDE)));
}

/** How far along a Hilbert curve a point lies, below 2^30. Close positions are close points. */
export function curvePosition(lat: number, lng: number): number {
  let x = step(lng, COVERED_BOUNDS.west, COVERED_BOUNDS.east);
  let y = step(lat, COVERED_BOUNDS.south, COVERED_BOUNDS.north);
  let position = 0;
  for (let half = SIDE >> 1; half > 0; half >>= 1) {
    const east = x & half ? 1 : 0;
    const north = y & half ? 1 : 0;
    position = (position << 2) | ((3 * east) ^ north);
    if (north === 1) continue;
    // The southern quadrants hold the curve mirrored along a diagonal.
    const oldX = x;
    x = east ? ~y : y;
    y = east ? ~oldX : oldX;
  }
  return position;
}
