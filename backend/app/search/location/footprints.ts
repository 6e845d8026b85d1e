import {
  CELL_COLUMNS,
  CELL_ROWS,
  cellCentre,
  cellColumnOf,
  cellRowOf,
  KM_PER_LAT,
  KM_PER_LNG,
  kmToNearest,
  kmWalkedIn,
  minutesToWalk,
  type GeoPoint,
  type MetroStation,
} from '@kvartal/shared';

/** Some cells, as pairs of numbers: a word of a `CellSet`, and its bits. */
export type Footprint = ArrayLike<number>;

/** The cells from which the walk to a point takes at most `minutes`. */
export function footprintOf(point: GeoPoint, minutes: number): number[] {
  const km = kmWalkedIn(minutes);
  const exits = [point];
  const isWithin = (cell: number) => minutesToWalk(kmToNearest(cellCentre(cell), exits)) <= minutes;
  const pairs: number[] = [];
  const top = Math.min(CELL_ROWS - 1, cellRowOf(point.lat + km / KM_PER_LAT));
  for (let row = Math.max(0, cellRowOf(point.lat - km / KM_PER_LAT)); row <= top; row++) {
    const start = row * CELL_COLUMNS;
    const north = (cellCentre(start).lat - point.lat) * KM_PER_LAT;
    const across = Math.sqrt(Math.max(0, km * km - north * north)) / KM_PER_LNG;
    // The circle gives each end to within a cell, and the rule that cards use settles it.
    let first = start + Math.max(0, cellColumnOf(point.lng - across));
    let last = start + Math.min(CELL_COLUMNS - 1, cellColumnOf(point.lng + across));
    while (first <= last && !isWithin(first)) first++;
    while (first < last && !isWithin(last)) last--;
    for (let cell = first; cell <= last; cell = (cell | 31) + 1)
      pairs.push(cell >>> 5, (-1 << cell) & (-1 >>> (31 - (Math.min(last, cell | 31) & 31))));
  }
  return pairs;
}

const known = new WeakMap<MetroStation, Footprint[]>();

/** The same, for the nearest of a station's exits. Kept for as long as its graph is in use. */
export function stationFootprint(station: MetroStation, minutes: number): Footprint {
  let byMinutes = known.get(station);
  if (!byMinutes) known.set(station, (byMinutes = []));
  return (byMinutes[minutes] ??= united(station.exits.map((exit) => footprintOf(exit, minutes))));
}

function united(footprints: number[][]): Footprint {
  const words = new Map<number, number>();
  for (const pairs of footprints)
    for (let at = 0; at < pairs.length; at += 2)
      words.set(pairs[at]!, (words.get(pairs[at]!) ?? 0) | pairs[at + 1]!);
  return new Int32Array([...words].flat());
}
