import type { GeoBounds } from '../../schemas/geo.ts';
import type { MapCluster } from '../../schemas/search-results.ts';

export const WHOLE_WORLD: GeoBounds = { west: -180, south: -90, east: 180, north: 90 };
export const MAX_CLUSTERS = 1024;

/** A map tile is 256 points wide, so a cell is 64: room for one pin with its price. */
const CELLS_PER_TILE = 4;
/** cos 56°, which makes cells square on a map of Moscow. */
const CELL_HEIGHT_TO_WIDTH = 0.56;
const FINEST_ZOOM = 22;

/** Cells are fixed to the globe, not to the bounds, so that pins stay put while the map pans. */
export class ClusterGrid {
  readonly columns: number;
  readonly rows: number;
  readonly columnsPerDegree: number;
  readonly rowsPerDegree: number;
  private readonly firstColumn: number;
  private readonly firstRow: number;

  /** The grid for a zoom, or a coarser one if the bounds would hold too many of its cells. */
  static covering(bounds: GeoBounds, zoom: number): ClusterGrid {
    for (let level = Math.min(Math.round(zoom), FINEST_ZOOM); ; level--) {
      const grid = new ClusterGrid(bounds, level);
      if (grid.columns * grid.rows <= MAX_CLUSTERS) return grid;
    }
  }

  private constructor({ west, south, east, north }: GeoBounds, zoom: number) {
    this.columnsPerDegree = (2 ** zoom * CELLS_PER_TILE) / 360;
    this.rowsPerDegree = this.columnsPerDegree / CELL_HEIGHT_TO_WIDTH;
    this.firstColumn = Math.floor(west * this.columnsPerDegree);
    this.firstRow = Math.floor(south * this.rowsPerDegree);
    this.columns = Math.floor(east * this.columnsPerDegree) - this.firstColumn + 1;
    this.rows = Math.floor(north * this.rowsPerDegree) - this.firstRow + 1;
  }

  /** The number of the cell that holds a point within the bounds. */
  cellOf(lat: number, lng: number): number {
    const row = Math.floor(lat * this.rowsPerDegree) - this.firstRow;
    return row * this.columns + Math.floor(lng * this.columnsPerDegree) - this.firstColumn;
  }
}

export interface CellTotals {
  count: number;
  latSum: number;
  lngSum: number;
  minPrice: number;
  rough: boolean;
  bounds: GeoBounds;
  anyListingId: string;
}

/** To about 10 cm, and never outside the box, so that a lone listing keeps its exact point. */
function mean(sum: number, count: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, Math.round((sum / count) * 1e6) / 1e6));
}

export function clusterOf(cell: CellTotals): MapCluster {
  const { count, minPrice, rough, bounds } = cell;
  return {
    lat: mean(cell.latSum, count, bounds.south, bounds.north),
    lng: mean(cell.lngSum, count, bounds.west, bounds.east),
    count,
    minPrice,
    rough,
    listingId: count === 1 ? cell.anyListingId : null,
    bounds,
  };
}
