import type { NearbyStation, NearestStation } from '../../schemas/travel.ts';
import { plainStationName, stationNameKey } from '../place-names/keys.ts';
import { cellOfListing, NO_CELL, type Positioned } from './cells.ts';
import type { Metro } from './metro.ts';
import { LONGEST_WALK_MINUTES } from './walking.ts';

/** Most homes have a station within the first, and looking that far is much cheaper. */
const SEARCH_STEPS_MINUTES = [20, LONGEST_WALK_MINUTES];

function byWalking(metro: Metro, cell: number, among?: number[]): NearestStation | undefined {
  for (const minutes of SEARCH_STEPS_MINUTES) {
    const [walk] = metro.walksFrom(cell, minutes, among);
    if (!walk) continue;
    const { name, line, color } = metro.stations[walk.station]!;
    return { name, line, color, walkMinutes: walk.minutes };
  }
}

function byName(metro: Metro, written: string | undefined): NearestStation | undefined {
  if (written === undefined) return undefined;
  const station = metro.stations[metro.named(written)[0] ?? -1];
  const { name = plainStationName(written), line = null, color = null } = station ?? {};
  return { name, line, color, walkMinutes: null };
}

/**
 * The station on a card: the nearest of the `chosen` ones, or else of all. With no exact point or
 * no known stations, it is the one that the source names, and has no minutes.
 */
export function nearestStationOf(
  metro: Metro,
  listing: Positioned & { metro: string[] },
  chosen: readonly string[] = [],
): NearestStation | null {
  const cell = cellOfListing(listing);
  const isMeasured = cell !== NO_CELL && metro.stations.length > 0;
  if (chosen.length > 0) {
    const keys = chosen.map(stationNameKey);
    const named = listing.metro.find(
      (name) =>
        keys.includes(stationNameKey(name)) && !(isMeasured && metro.named(name).length > 0),
    );
    const among = chosen.flatMap((name) => metro.named(name));
    const station = byWalking(metro, cell, among) ?? byName(metro, named);
    if (station) return station;
  }
  return (isMeasured ? byWalking(metro, cell) : byName(metro, listing.metro[0])) ?? null;
}

/** The nearest few stations, each name once. */
export function stationsAround(metro: Metro, cell: number, count: number): NearbyStation[] {
  const found = new Map<string, NearbyStation>();
  for (const { station, minutes } of metro.walksFrom(cell, LONGEST_WALK_MINUTES)) {
    const { name, line, color, lat, lng } = metro.stations[station]!;
    if (found.size < count && !found.has(stationNameKey(name)))
      found.set(stationNameKey(name), { name, line, color, lat, lng, walkMinutes: minutes });
  }
  return [...found.values()];
}
