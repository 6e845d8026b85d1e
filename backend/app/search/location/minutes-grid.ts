import {
  CELL_COLUMNS,
  CELL_ROWS,
  cellCentre,
  CELL_LAT,
  CELL_LNG,
  type GeoBounds,
  type GeoPoint,
  type MetroStation,
} from '@kvartal/shared';
import { boxAround, catchmentOf, visitCellsWithin, type CellBox } from './catchments.ts';

/** A cell holds this less its minutes, so that 0 means "not reached" and clearing is a fill. */
export const NO_MINUTES = 255;

const emptyBox = (): CellBox => ({ top: -1, bottom: CELL_ROWS, left: CELL_COLUMNS, right: -1 });

/**
 * The fewest minutes from each cell of the region to somewhere, for one query at a time. It spans
 * 9 MB, but the system gives memory only to the rows that are written: about 2 MB for Moscow.
 */
export class MinutesGrid {
  readonly cells = new Uint8Array(CELL_ROWS * CELL_COLUMNS);
  private box = emptyBox();

  clear(): this {
    const { top, bottom, left, right } = this.box;
    for (let row = bottom; row <= top; row++)
      this.cells.fill(0, row * CELL_COLUMNS + left, row * CELL_COLUMNS + right + 1);
    this.box = emptyBox();
    return this;
  }

  /** Marks the cells within a walk of a station, from which the rest of the way takes `onward`. */
  addStation(station: MetroStation, longestWalk: number, onward = 0): void {
    if (longestWalk < 0) return;
    const { cells } = this;
    const { cells: around, ends, boxes } = catchmentOf(station, longestWalk);
    for (let walk = 0, at = 0; walk <= longestWalk; walk++) {
      const value = NO_MINUTES - onward - walk;
      for (const end = ends[walk]!; at < end; at++) {
        const cell = around[at]!;
        // The greater of the two, with no branch for the processor to guess.
        const lead = cells[cell]! - value;
        cells[cell] = value + (lead & ~(lead >> 31));
      }
    }
    this.cover(boxes[longestWalk]!);
  }

  addWalksTo(place: GeoPoint, longestWalk: number): void {
    const { cells } = this;
    visitCellsWithin([place], longestWalk, (cell, walk) => {
      cells[cell] = Math.max(cells[cell]!, NO_MINUTES - walk);
    });
    this.cover(boxAround([place], longestWalk));
  }

  /** Holds every cell that is reached. */
  bounds(): GeoBounds {
    const { top, bottom, left, right } = this.box;
    const origin = cellCentre(0);
    return {
      west: origin.lng + (left - 1) * CELL_LNG,
      east: origin.lng + (right + 1) * CELL_LNG,
      south: origin.lat + (bottom - 1) * CELL_LAT,
      north: origin.lat + (top + 1) * CELL_LAT,
    };
  }

  private cover({ top, bottom, left, right }: CellBox): void {
    if (top < bottom || right < left) return;
    const { box } = this;
    box.top = Math.max(box.top, top);
    box.bottom = Math.min(box.bottom, bottom);
    box.left = Math.min(box.left, left);
    box.right = Math.max(box.right, right);
  }
}
