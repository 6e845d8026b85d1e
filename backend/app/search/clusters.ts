import { clusterOf, type ClusterGrid, type MapCluster } from '@kvartal/shared';
import { firstSlot } from './bitset.ts';
import type { Segment } from './segment.ts';

/** The totals of one cell of the grid. */
class Cell {
  count = 0;
  rough = true;
  // Declared as fractions, so that V8 never has to change how it stores them.
  latSum = -0;
  lngSum = -0;
  minPrice = Infinity;
  west = Infinity;
  south = Infinity;
  east = -Infinity;
  north = -Infinity;

  constructor(readonly anyId: number) {}

  /** Adds some `bits` of one word. The totals stay in registers meanwhile. */
  add({ numbers, tags }: Segment['columns'], word: number, bits: number): void {
    const { lat: lats, lng: lngs, price: prices } = numbers;
    let { count, latSum, lngSum, minPrice, west, south, east, north } = this;
    if ((tags.exactPoint[word]! & bits) !== 0) this.rough = false;
    for (; bits !== 0; bits &= bits - 1) {
      const slot = firstSlot(word, bits);
      const lat = lats[slot]!;
      const lng = lngs[slot]!;
      count++;
      latSum += lat;
      lngSum += lng;
      if (prices[slot]! < minPrice) minPrice = prices[slot]!;
      if (lng < west) west = lng;
      if (lng > east) east = lng;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
    }
    this.count = count;
    this.latSum = latSum;
    this.lngSum = lngSum;
    this.minPrice = minPrice;
    this.west = west;
    this.south = south;
    this.east = east;
    this.north = north;
  }

  toCluster(): MapCluster {
    const { count, latSum, lngSum, minPrice, rough, west, south, east, north } = this;
    const [bounds, anyListingId] = [{ west, south, east, north }, String(this.anyId)];
    return clusterOf({ count, latSum, lngSum, minPrice, rough, bounds, anyListingId });
  }
}

function addMatches(
  { matches, columns, patches }: Segment,
  grid: ClusterGrid,
  cells: (Cell | null)[],
) {
  const { lat, lng } = patches;
  for (let word = 0; word < patches.words; word++) {
    let bits = matches[word]!;
    if (bits === 0) continue;
    const isInOneCell = patches.liesInOneCell(word, grid);
    while (bits !== 0) {
      const slot = firstSlot(word, bits);
      const taken = isInOneCell ? bits : bits & -bits;
      const cell = (cells[grid.cellOf(lat[slot]!, lng[slot]!)] ??= new Cell(columns.ids[slot]!));
      cell.add(columns, word, taken);
      bits ^= taken;
    }
  }
}

/** Groups the segments' matches, which must all lie within the grid. */
export function clusterMatches(segments: Segment[], grid: ClusterGrid): MapCluster[] {
  const cells = new Array<Cell | null>(grid.columns * grid.rows).fill(null);
  for (const segment of segments) addMatches(segment, grid, cells);
  return cells.filter((cell) => cell !== null).map((cell) => cell.toCluster());
}
