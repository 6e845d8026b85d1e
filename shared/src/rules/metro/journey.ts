import type { GeoPoint } from '../../schemas/geo.ts';
import type { Route, RouteLeg } from '../../schemas/travel.ts';
import { cellAt, cellCentre, NO_CELL } from './cells.ts';
import type { Metro, Walk } from './metro.ts';
import {
  kmToNearest,
  LONGEST_WALK_MINUTES,
  LONGEST_WALK_TO_TRAIN_MINUTES,
  minutesToWalk,
} from './walking.ts';

const inMinutes = (seconds: number) => Math.round(seconds / 60);

const walksToTrains = (metro: Metro, cell: number) =>
  metro.walksFrom(cell, LONGEST_WALK_TO_TRAIN_MINUTES);

/** The quickest ways to one place, from anywhere: on foot, or by the metro with a walk at each end. */
export class Journeys {
  private readonly paths: ReturnType<Metro['pathsTo']>;

  constructor(
    private readonly metro: Metro,
    readonly place: GeoPoint,
  ) {
    const lastWalks = walksToTrains(metro, cellAt(place.lat, place.lng));
    this.paths = metro.pathsTo(
      lastWalks.map(({ station, minutes }) => [
        station,
        metro.stations[station]!.exitSeconds + minutes * 60,
      ]),
    );
  }

  /** From a station's entrance; Infinity if no train leads there. */
  minutesFromStation(station: number): number {
    return inMinutes(this.metro.stations[station]!.enterSeconds + this.paths.seconds[station]!);
  }

  /** Infinity if there is no way. `walks` are the cell's `walksToTrains`. */
  minutesFrom(cell: number, walks = walksToTrains(this.metro, cell)): number {
    return this.quickest(cell, walks).minutes;
  }

  routeFrom(cell: number): Route | null {
    const { minutes, station, walk } = this.quickest(cell, walksToTrains(this.metro, cell));
    if (minutes === Infinity) return null;
    if (station === null) return { minutes, legs: [{ kind: 'walk', minutes, to: null }] };

    const { stations } = this.metro;
    const stopAt = (at: number) => {
      const { name, line, color } = stations[at]!;
      return { name, line, color };
    };
    const legs: RouteLeg[] = [{ kind: 'walk', minutes: walk, to: stopAt(station) }];
    // Rounding the time so far, and not each leg, makes the legs add up to the whole.
    let seconds = 0;
    const spend = (more: number) => -inMinutes(seconds) + inMinutes((seconds += more));
    legs.push({ kind: 'wait', minutes: spend(stations[station]!.enterSeconds), to: null });
    let at = station;
    for (let link; (link = this.paths.firstLinks[at]); at = link.to) {
      const ridden = link.kind === 'ride' && legs.at(-1)?.kind === 'ride' ? legs.pop() : undefined;
      legs.push({
        kind: link.kind,
        minutes: (ridden?.minutes ?? 0) + spend(link.seconds),
        to: stopAt(link.to),
        ...(link.kind === 'ride' && { stops: (ridden?.stops ?? 0) + 1 }),
      });
    }
    legs.push({ kind: 'walk', minutes: spend(this.paths.seconds[at]!), to: null });
    return { minutes, legs };
  }

  private quickest(cell: number, walks: Walk[]) {
    const best = { minutes: Infinity, station: null as number | null, walk: 0 };
    if (cell === NO_CELL || !this.metro.hasRides) return best;
    const onFoot = minutesToWalk(kmToNearest(cellCentre(cell), [this.place]));
    if (onFoot <= LONGEST_WALK_MINUTES) best.minutes = onFoot;
    for (const { station, minutes: walk } of walks) {
      const minutes = walk + this.minutesFromStation(station);
      if (minutes < best.minutes) Object.assign(best, { minutes, station, walk });
    }
    return best;
  }
}

const known = new WeakMap<GeoPoint, { metro: Metro; journeys: Journeys }>();

/** A search asks for each of its places when it filters, when it sorts and for every card. */
export function journeysTo(metro: Metro, place: GeoPoint): Journeys {
  let entry = known.get(place);
  if (entry?.metro !== metro)
    known.set(place, (entry = { metro, journeys: new Journeys(metro, place) }));
  return entry.journeys;
}

/** The minutes from a cell to each place; Infinity where there is no way. */
export function minutesFromCell(metro: Metro, places: readonly GeoPoint[], cell: number): number[] {
  const walks = walksToTrains(metro, cell);
  return places.map((place) => journeysTo(metro, place).minutesFrom(cell, walks));
}
