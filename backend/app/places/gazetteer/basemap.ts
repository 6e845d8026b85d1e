import type { Basemap } from '@kvartal/shared';
import simplify from 'simplify-js';
import type { PlaceCache } from './place-cache.ts';
import { linesOf, type Line } from './borders.ts';
import { isSamePlace, type Place } from './place.ts';

/** In degrees: about 30 m, which a map without streets cannot show. */
const FINEST_TOLERANCE = 0.0004;
const MAX_POINTS = 15_000;
const MAX_OUTLINES = 2000;
const MAX_STATIONS = 600;
const MAX_TOWNS = 100;
const MIN_TOWN_POPULATION = 10_000;

const rounded = (degrees: number) => Number(degrees.toFixed(4));

function thinned(line: Line, tolerance: number): Line {
  return simplify(
    line.map(([x, y]) => ({ x, y })),
    tolerance,
  ).map(({ x, y }) => [rounded(x), rounded(y)]);
}

function drawOutlines(cache: PlaceCache): Basemap['outlines'] {
  let outlines = [...cache.outlines.values()]
    .slice(0, MAX_OUTLINES)
    .map((row) => ({ name: row.name, kind: row.kind, lines: linesOf(row) }));
  for (let tolerance = FINEST_TOLERANCE; ; tolerance *= 2) {
    outlines = outlines.map((outline) => ({
      ...outline,
      lines: outline.lines.map((line) => thinned(line, tolerance)),
    }));
    const points = outlines
      .flatMap(({ lines }) => lines)
      .reduce((sum, line) => sum + line.length, 0);
    if (points <= MAX_POINTS || tolerance > 1) return outlines;
  }
}

/** An interchange is imported once for each of its lines. */
function isFirstOfItsName(station: Place, index: number, stations: Place[]): boolean {
  return index === stations.findIndex((other) => isSamePlace(other, station));
}

export function drawBasemap(cache: PlaceCache): Basemap {
  const label =
    (kind: 'station' | 'town') =>
    ({ name, lat, lng }: Place) => ({ name, kind, lat: rounded(lat), lng: rounded(lng) });
  const stations = cache.imported('station').slice(0, MAX_STATIONS).filter(isFirstOfItsName);
  const towns = cache.imported('settlement').filter(({ weight }) => weight >= MIN_TOWN_POPULATION);
  return {
    outlines: drawOutlines(cache),
    labels: [...towns.slice(0, MAX_TOWNS).map(label('town')), ...stations.map(label('station'))],
  };
}
