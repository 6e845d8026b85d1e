import type { GeoPoint } from '../../schemas/geo.ts';
import { KM_PER_LAT, KM_PER_LNG } from '../geo.ts';

// Fitted to the minutes that listings state, against the straight line to the nearest exit.
const START_MINUTES = 1.5;
const MINUTES_PER_KM = 12.5;

export const DEFAULT_WALK_MINUTES = 20;
/** No longer walk is offered or shown. */
export const LONGEST_WALK_MINUTES = 60;
/** Farther from a station people take a bus, of which nothing is known here. */
export const LONGEST_WALK_TO_TRAIN_MINUTES = 30;

export function kmToNearest(from: GeoPoint, exits: readonly GeoPoint[]): number {
  let least = Infinity;
  for (const { lat, lng } of exits) {
    const [north, east] = [(lat - from.lat) * KM_PER_LAT, (lng - from.lng) * KM_PER_LNG];
    least = Math.min(least, north * north + east * east);
  }
  return Math.sqrt(least);
}

export const minutesToWalk = (km: number) => Math.round(START_MINUTES + MINUTES_PER_KM * km);

/** No walk of this many minutes covers more. */
export const kmWalkedIn = (minutes: number) => (minutes + 0.5 - START_MINUTES) / MINUTES_PER_KM;
