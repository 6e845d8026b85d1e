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
  LONGEST_WALK_TO_TRAIN_MINUTES,
  minutesToWalk,
  NO_CELL,
  type GeoPoint,
  type MetroStation,
} from '@kvartal/shared';

/** Rows and columns of cells, both ends included. */
export interface CellBox {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

export function boxAround(exits: readonly GeoPoint[], minutes: number): CellBox {
  const km = kmWalkedIn(minutes);
  const [lats, lngs] = [exits.map(({ lat }) => lat), exits.map(({ lng }) => lng)];
  return {
    bottom: Math.max(0, cellRowOf(Math.min(...lats) - km / KM_PER_LAT)),
    top: Math.min(CELL_ROWS - 1, cellRowOf(Math.max(...lats) + km / KM_PER_LAT)),
    left: Math.max(0, cellColumnOf(Math.min(...lngs) - km / KM_PER_LNG)),
    right: Math.min(CELL_COLUMNS - 1, cellColumnOf(Math.max(...lngs) + km / KM_PER_LNG)),
  };
}

export function visitCellsWithin(
  exits: readonly GeoPoint[],
  longest: number,
  visit: (cell: number, minutes: number) => void,
): void {
  const { top, bottom, left, right } = boxAround(exits, longest);
  for (let row = bottom; row <= top; row++) {
    for (let cell = row * CELL_COLUMNS + left; cell <= row * CELL_COLUMNS + right; cell++) {
      const minutes = minutesToWalk(kmToNearest(cellCentre(cell), exits));
      if (minutes <= longest && cell !== NO_CELL) visit(cell, minutes);
    }
  }
}

/** The cells from which people walk to one station, the nearest first. */
export interface Catchment {
  cells: Uint32Array;
  /** For each number of minutes, how many of the cells lie within it, and their box. */
  ends: number[];
  boxes: CellBox[];
}

const catchments = new WeakMap<MetroStation, Catchment>();

/** It reaches at least `minutes`. Kept for as long as its graph is in use: about 7 KB a station. */
export function catchmentOf(station: MetroStation, minutes: number): Catchment {
  const known = catchments.get(station);
  if (known && known.ends.length > minutes) return known;
  const longest = Math.max(minutes, LONGEST_WALK_TO_TRAIN_MINUTES);
  const byMinutes = Array.from({ length: longest + 1 }, (): number[] => []);
  visitCellsWithin(station.exits, longest, (cell, walk) => byMinutes[walk]!.push(cell));
  let end = 0;
  const catchment = {
    cells: Uint32Array.from(byMinutes.flat()),
    ends: byMinutes.map(({ length }) => (end += length)),
    boxes: byMinutes.map((_, walk) => boxAround(station.exits, walk)),
  };
  catchments.set(station, catchment);
  return catchment;
}
