import { clusterOf, type CellTotals, type ClusterGrid, type MapCluster } from '@kvartal/shared';
import { firstSlot, hasSlot } from './bitset.ts';
import type { Segment } from './segment.ts';

type Cell = Omit<CellTotals, 'anyListingId'> & { anyId: number };

function emptyCell(anyId: number): Cell {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  return { count: 0, latSum: 0, lngSum: 0, minPrice: Infinity, rough: true, bounds, anyId };
}

function addMatches({ matches, columns }: Segment, grid: ClusterGrid, cells: (Cell | null)[]) {
  const { lat: lats, lng: lngs, price: prices } = columns.numbers;
  for (let word = 0; word < matches.length; word++) {
    for (let bits = matches[word]!; bits !== 0; bits &= bits - 1) {
      const slot = firstSlot(word, bits);
      const lat = lats[slot]!;
      const lng = lngs[slot]!;
      const cell = (cells[grid.cellOf(lat, lng)] ??= emptyCell(columns.ids[slot]!));
      const { bounds } = cell;
      cell.count++;
      if (cell.rough && hasSlot(columns.tags.exactPoint, slot)) cell.rough = false;
      cell.latSum += lat;
      cell.lngSum += lng;
      if (prices[slot]! < cell.minPrice) cell.minPrice = prices[slot]!;
      if (lng < bounds.west) bounds.west = lng;
      if (lng > bounds.east) bounds.east = lng;
      if (lat < bounds.south) bounds.south = lat;
      if (lat > bounds.north) bounds.north = lat;
    }
  }
}

/** Groups the segments' matches, which must all lie within the grid. */
export function clusterMatches(segments: Segment[], grid: ClusterGrid): MapCluster[] {
  const cells = new Array<Cell | null>(grid.columns * grid.rows).fill(null);
  for (const segment of segments) addMatches(segment, grid, cells);
  return cells
    .filter((cell) => cell !== null)
    .map((cell) => clusterOf({ ...cell, anyListingId: String(cell.anyId) }));
}
