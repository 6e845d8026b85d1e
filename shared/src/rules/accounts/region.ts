import type { GeoPoint } from '../../schemas/geo.ts';
import { greatCircleKm, MOSCOW_CENTRE, RADIANS_PER_DEGREE } from '../geo.ts';

/**
 * How far Moscow and its oblast reach from the centre, in km, for each 3° clockwise from north, with
 * 2 km to spare. Measured on the municipal borders of OpenStreetMap (© its contributors).
 */
const REACH_KM = [
  137, 137, 132, 130, 119, 121, 125, 122, 111, 99, 95, 93, 90, 83, 77, 79, 79, 74, 72, 71, 72, 71,
  75, 77, 86, 95, 95, 111, 146, 146, 153, 159, 165, 168, 170, 173, 171, 165, 161, 163, 164, 154,
  154, 154, 157, 161, 163, 163, 157, 155, 176, 176, 182, 179, 129, 122, 114, 105, 117, 118, 116,
  111, 106, 107, 106, 106, 94, 90, 82, 80, 78, 77, 83, 83, 79, 83, 85, 110, 116, 121, 129, 130, 155,
  158, 158, 153, 152, 150, 146, 147, 149, 154, 158, 158, 155, 153, 155, 152, 152, 159, 158, 134,
  120, 114, 114, 112, 110, 109, 107, 107, 109, 106, 99, 99, 120, 120, 120, 119, 122, 133,
];

/** It needs no imported outlines, and errs towards yes near the border. */
export function isInRegion(point: GeoPoint): boolean {
  const east = (point.lng - MOSCOW_CENTRE.lng) * Math.cos(MOSCOW_CENTRE.lat * RADIANS_PER_DEGREE);
  const turns = (Math.atan2(east, point.lat - MOSCOW_CENTRE.lat) / (2 * Math.PI) + 1) % 1;
  return greatCircleKm(MOSCOW_CENTRE, point) <= REACH_KM[Math.floor(turns * REACH_KM.length)]!;
}
