import { stationNameKey } from '../place-names/keys.ts';
import { cellCentre, NO_CELL } from './cells.ts';
import type { MetroGraph, MetroLink, MetroStation } from './graph.ts';
import { KM_PER_LAT, KM_PER_LNG } from '../geo.ts';
import { kmToNearest, kmWalkedIn, minutesToWalk } from './walking.ts';

const STRIP_DEGREES = 1 / 128;
const MAX_STRIPS = 90 / STRIP_DEGREES;

export interface Walk {
  /** Its position in `Metro.stations`. */
  station: number;
  minutes: number;
  km: number;
}

/** A graph, ready for questions. */
export class Metro {
  readonly stations: readonly MetroStation[];
  /** Times between stations are known. */
  readonly hasRides: boolean;
  private readonly linksInto: MetroLink[][];
  private readonly byName = new Map<string, number[]>();
  /** South, north, west and east of each station's exits. */
  private readonly boxes: Float64Array;
  /** What `stationsBetween` has found. Every card asks, and looking at all stations would show. */
  private readonly strips = new Map<number, number[]>();

  constructor({ stations, links }: MetroGraph) {
    this.stations = stations;
    this.hasRides = links.length > 0;
    this.linksInto = stations.map(() => []);
    for (const link of links) this.linksInto[link.to]!.push(link);
    stations.forEach(({ name }, at) =>
      this.byName.set(stationNameKey(name), [...this.named(name), at]),
    );
    this.boxes = new Float64Array(
      stations.flatMap(({ exits }) =>
        [exits.map(({ lat }) => lat), exits.map(({ lng }) => lng)].flatMap((degrees) => [
          Math.min(...degrees),
          Math.max(...degrees),
        ]),
      ),
    );
  }

  /** «Кунцевская» and «Кунцевская (ФЛ)» both mean all the platforms of that name. */
  named(name: string): readonly number[] {
    return this.byName.get(stationNameKey(name)) ?? [];
  }

  /** The walks from a cell that take at most `minutes`, the shortest first. */
  walksFrom(cell: number, minutes: number, among?: readonly number[]): Walk[] {
    if (cell === NO_CELL) return [];
    const from = cellCentre(cell);
    const { boxes } = this;
    const [up, across] = [kmWalkedIn(minutes) / KM_PER_LAT, kmWalkedIn(minutes) / KM_PER_LNG];
    const [south, north] = [from.lat - up, from.lat + up];
    const [west, east] = [from.lng - across, from.lng + across];
    const walks: Walk[] = [];
    for (const station of among ?? this.stationsBetween(south, north)) {
      const box = station * 4;
      if (boxes[box]! > north || boxes[box + 1]! < south) continue;
      if (boxes[box + 2]! > east || boxes[box + 3]! < west) continue;
      const km = kmToNearest(from, this.stations[station]!.exits);
      if (minutesToWalk(km) <= minutes) walks.push({ station, km, minutes: minutesToWalk(km) });
    }
    return walks.sort((a, b) => a.km - b.km || a.station - b.station);
  }

  /** Those with an exit between two latitudes, and a few more. */
  private stationsBetween(south: number, north: number): number[] {
    const [first, last] = [Math.floor(south / STRIP_DEGREES), Math.ceil(north / STRIP_DEGREES)];
    const key = first * MAX_STRIPS + last;
    let found = this.strips.get(key);
    if (!found) {
      found = [...this.stations.keys()].filter(
        (at) =>
          this.boxes[at * 4]! <= last * STRIP_DEGREES &&
          this.boxes[at * 4 + 1]! >= first * STRIP_DEGREES,
      );
      this.strips.set(key, found);
    }
    return found;
  }

  /**
   * The shortest paths to any of some stations, each of which adds its own seconds at the end. For
   * every station it gives the seconds and the link to take first.
   */
  pathsTo(ends: Iterable<[station: number, seconds: number]>) {
    const seconds = new Float64Array(this.stations.length).fill(Infinity);
    const firstLinks = new Array<MetroLink | null>(this.stations.length).fill(null);
    const isQueued = new Uint8Array(this.stations.length);
    const queue: number[] = [];
    const improve = (station: number, time: number, link: MetroLink | null) => {
      if (time >= seconds[station]!) return;
      seconds[station] = time;
      firstLinks[station] = link;
      if (!isQueued[station]) queue.push(station);
      isQueued[station] = 1;
    };
    for (const [station, time] of ends) improve(station, time, null);
    // Bellman–Ford with a queue, which on a metro's long chains meets a station only a few times.
    for (const station of queue) {
      isQueued[station] = 0;
      for (const link of this.linksInto[station]!)
        improve(link.from, seconds[station]! + link.seconds, link);
    }
    return { seconds, firstLinks };
  }
}

export const NO_METRO = new Metro({ stations: [], links: [] });
