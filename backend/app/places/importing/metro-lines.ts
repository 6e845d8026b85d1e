import {
  greatCircleKm,
  plainStation,
  stationNameKey,
  type GeoPoint,
  type MetroGraph,
  type MetroLink,
  type MetroStation,
} from '@kvartal/shared';
import { listAt } from '../../core/lists.ts';
import { OperatorError } from '../../core/operator-error.ts';
import { colorOf, MAX_STATIONS } from './metro-graph.ts';

export interface LineStop extends GeoPoint {
  name: string;
  line: string;
  color?: string;
  /** Its number along the line. */
  order?: number;
}

// Fitted to the operator's own times.
const STOP_SECONDS = 50;
const RIDE_SECONDS_PER_KM = 66;
const CHANGE_SECONDS = 180;
const CHANGE_SECONDS_PER_KM = 600;
const CHANGE_KM = 0.4;
const NAMESAKE_CHANGE_KM = 1;
/** In order, a line is hardly longer than the shortest tree that joins its stations. */
const MOST_DETOUR = 1.2;

function runsInOrder(line: LineStop[]): boolean {
  const stops = line.at(-1)?.name === line[0]?.name ? line.slice(0, -1) : line;
  const length = stops.slice(1).reduce((sum, stop, at) => sum + greatCircleKm(stops[at]!, stop), 0);
  // Prim's algorithm.
  const gaps = new Map(stops.map((stop, at) => [stop, at === 0 ? 0 : Infinity]));
  let tree = 0;
  while (gaps.size > 0) {
    const [joined, gap] = [...gaps].reduce((best, next) => (next[1] < best[1] ? next : best));
    tree += gap;
    gaps.delete(joined);
    for (const [stop, km] of gaps) gaps.set(stop, Math.min(km, greatCircleKm(joined, stop)));
  }
  return length <= tree * MOST_DETOUR;
}

function bothWays(kind: MetroLink['kind'], from: number, to: number, time: number): MetroLink[] {
  const seconds = Math.round(time);
  return [
    { kind, from, to, seconds },
    { kind, from: to, to: from, seconds },
  ];
}

function changesBetween(stations: MetroStation[]): MetroLink[] {
  const keys = stations.map(({ name }) => stationNameKey(name));
  return stations.flatMap((station, from) =>
    stations.slice(0, from).flatMap((other, to) => {
      const km = greatCircleKm(station, other);
      const reach = keys[from] === keys[to] ? NAMESAKE_CHANGE_KM : CHANGE_KM;
      if (station.line === other.line || km > reach) return [];
      return bothWays('change', from, to, CHANGE_SECONDS + CHANGE_SECONDS_PER_KM * km);
    }),
  );
}

/**
 * The graph of lines whose stations are listed in order, with times estimated from distance. A ring
 * repeats its first station at the end. Null if they have no numbers and do not follow their lines.
 */
export function graphOfLines(stops: LineStop[]): MetroGraph | null {
  const isNumbered = stops.some(({ order }) => order !== undefined);
  const faulty = stops.find(
    ({ name, line, lat, lng, order = 0 }) => !name || !line || Number.isNaN(lat + lng + order),
  );
  if (isNumbered && faulty)
    throw new OperatorError(`${faulty.name || 'a station'} lacks its name, line, order or point`);
  if (isNumbered && stops.length > MAX_STATIONS)
    throw new OperatorError(`a metro graph has at most ${MAX_STATIONS} stations`);
  if (faulty || stops.length > MAX_STATIONS) return null;

  const byLine = new Map<string, LineStop[]>();
  for (const stop of stops) listAt(byLine, stop.line).push(stop);
  const lines = [...byLine.values()];
  if (isNumbered) for (const line of lines) line.sort((a, b) => a.order! - b.order!);
  else if (!lines.some((line) => line.length > 2) || !lines.every(runsInOrder)) return null;

  const stations: MetroStation[] = [];
  const links: MetroLink[] = [];
  for (const line of lines) {
    const color = colorOf(line.find((stop) => stop.color)?.color);
    const positions = new Map<string, number>();
    line.forEach((stop, at) => {
      if (!positions.has(stop.name)) {
        positions.set(stop.name, stations.length);
        stations.push({ ...plainStation(stop.name, stop), line: stop.line, color });
      }
      const last = line[at - 1];
      if (!last) return;
      const seconds = STOP_SECONDS + RIDE_SECONDS_PER_KM * greatCircleKm(last, stop);
      links.push(
        ...bothWays('ride', positions.get(last.name)!, positions.get(stop.name)!, seconds),
      );
    });
  }
  return { stations, links: [...links, ...changesBetween(stations)] };
}
