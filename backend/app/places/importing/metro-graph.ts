import {
  COVERED_BOUNDS,
  isWithin,
  latitudeSchema,
  longitudeSchema,
  plainStation,
  type MetroGraph,
  type MetroLink,
  type MetroStation,
} from '@kvartal/shared';
import { z } from 'zod';
import { OperatorError } from '../../core/operator-error.ts';
import { isNear } from '../gazetteer/place.ts';
import { checkerOf } from './checked.ts';
import type { PlaceFile } from './save.ts';

export const MAX_STATIONS = 2000;
const MAX_LINKS = 10_000;
const MAX_EXITS = 50;
/** The operator's file has a few exits in the wrong place, one of them 2,000 km off. */
const FARTHEST_EXIT_KM = 1;

const id = z.union([z.int(), z.string()]);
const text = z
  .string()
  .trim()
  .min(1)
  .max(100)
  .regex(/^\P{Cc}*$/u);
const name = z.object({ ru: text }).transform(({ ru }) => ru);
const seconds = z.number().min(0).max(7200);
const point = z
  .object({ lat: latitudeSchema, lon: longitudeSchema })
  .transform(({ lat, lon }) => ({ lat, lng: lon }));
/** Planned, and not open yet. */
const perspective = z.boolean().nullish();

const lineSchema = z.object({ id, name, color: z.string().nullish(), perspective });
const stationSchema = z.object({
  id,
  name,
  lineId: id,
  location: point,
  exits: z.array(point).max(MAX_EXITS).nullish(),
  enterTime: seconds.nullish(),
  exitTime: seconds.nullish(),
  perspective,
});
const linkSchema = z.object({
  stationFromId: id,
  stationToId: id,
  pathLength: seconds,
  bi: z.boolean().nullish(),
  closedBackward: z.boolean().nullish(),
  perspective,
});
const list = (most: number) => z.array(z.unknown()).max(most);
const schemeSchema = z.object({
  lines: list(MAX_STATIONS),
  stations: list(MAX_STATIONS),
  connections: list(MAX_LINKS),
  transitions: list(MAX_LINKS).default([]),
});

const checked = checkerOf('a metro graph');

export const colorOf = (written: string | null | undefined) =>
  /^#?([\da-f]{6})$/i
    .exec(written ?? '')?.[1]
    ?.toLowerCase()
    .replace(/^/, '#') ?? null;

/** A graph is saved whole or not at all, since a missing station would change the times. */
export function metroFile(graph: MetroGraph, read: number): PlaceFile {
  const stray = graph.stations.find((station) => !isWithin(station, COVERED_BOUNDS));
  if (stray) {
    throw new OperatorError(
      `the station ${stray.name} is not in Moscow or its oblast (are lat and lng swapped?)`,
    );
  }
  if (!graph.links.some(({ kind }) => kind === 'ride'))
    throw new OperatorError('not a metro graph: no line has two stations');
  return { content: 'stations of a metro graph', inputs: [{ kind: 'metro', graph }], read };
}

export const isMetroScheme = (json: unknown) =>
  typeof json === 'object' && json !== null && 'stations' in json;

/** Reads the scheme that the metro's operator publishes, with its times in seconds. */
export function readMetroScheme(json: unknown): PlaceFile {
  const scheme = checked(schemeSchema, json, []);
  const each = <Value>(key: keyof typeof scheme, schema: z.ZodType<Value>) =>
    scheme[key].map((entry, at) => checked(schema, entry, [key, at]));
  const lines = new Map(each('lines', lineSchema).map((line) => [line.id, line]));

  const stations: MetroStation[] = [];
  /** Null for a station that is not open. */
  const positions = new Map<z.infer<typeof id>, number | null>();
  for (const station of each('stations', stationSchema)) {
    const line = lines.get(station.lineId);
    if (!line) throw new OperatorError(`${station.name} is on an unknown line ${station.lineId}`);
    if (positions.has(station.id))
      throw new OperatorError(`two stations have the id ${station.id}`);
    const isOpen = !station.perspective && !line.perspective;
    positions.set(station.id, isOpen ? stations.length : null);
    if (!isOpen) continue;
    const plain = plainStation(station.name, station.location);
    const exits = station.exits?.filter((exit) => isNear(exit, plain, FARTHEST_EXIT_KM)) ?? [];
    stations.push({
      ...plain,
      line: line.name,
      color: colorOf(line.color),
      exits: exits.length > 0 ? exits : plain.exits,
      enterSeconds: station.enterTime ?? plain.enterSeconds,
      exitSeconds: station.exitTime ?? plain.exitSeconds,
    });
  }

  const positionOf = (stationId: z.infer<typeof id>) => {
    const position = positions.get(stationId);
    if (position === undefined) throw new OperatorError(`a link names no station: ${stationId}`);
    return position;
  };
  const linksOf = (key: 'connections' | 'transitions', kind: MetroLink['kind']) =>
    each(key, linkSchema).flatMap((link): MetroLink[] => {
      const [from, to] = [positionOf(link.stationFromId), positionOf(link.stationToId)];
      if (from === null || to === null || link.perspective) return [];
      const forth = { kind, from, to, seconds: link.pathLength };
      const isOneWay = link.bi === false || link.closedBackward;
      return isOneWay ? [forth] : [forth, { ...forth, from: to, to: from }];
    });
  const links = [...linksOf('connections', 'ride'), ...linksOf('transitions', 'change')];
  return metroFile({ stations, links }, scheme.stations.length);
}
