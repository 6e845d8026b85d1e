// Every home as numbers, in memory that threads share. A home's row is its id less FIRST_ID, but
// `layOut` sorts `values`, where a home is then known by its place in the layout.
import { crc32 } from 'node:zlib';
import { HomeTable, marketOf, MAX_COMPARABLES, roleOf, ROLES } from '@kvartal/shared';
import { FIRST_ID, type Store } from '../../db/store.ts';
import { findDescribedHomes } from '../../repositories/described-homes.ts';
import { sortedPositions } from '../../search/sorting.ts';
import { cellKey } from './cells.ts';

const shared = (bytes: number) => new SharedArrayBuffer(bytes);

/** The price, low and high of each estimate. */
export const ESTIMATE_WIDTH = 3;

export function newHomeArrays(size: number) {
  return {
    values: new Float32Array(shared(size * HomeTable.BYTES_PER_HOME)),
    roles: new Uint8Array(shared(size)),
    cells: new Uint32Array(shared(size * 4)),
    addressHashes: new Uint16Array(shared(size * 2)),
    estimates: new Float64Array(shared(size * ESTIMATE_WIDTH * 8)),
    /** Listing ids, and then zeros. */
    comparables: new Int32Array(shared(size * MAX_COMPARABLES * 4)),
  };
}
export type HomeArrays = ReturnType<typeof newHomeArrays>;

export interface IdRange {
  from: number;
  before: number;
}

export async function loadHomes(store: Store, arrays: HomeArrays, range: IdRange): Promise<void> {
  const table = new HomeTable(arrays.values);
  for (const listing of await findDescribedHomes(store.reader, range)) {
    const market = marketOf(listing);
    const role = roleOf(listing);
    if (market === null || role === ROLES.none) continue;
    const home = listing.id - FIRST_ID;
    table.set(home, listing);
    arrays.roles[home] = role;
    arrays.cells[home] = cellKey(market, table.east(home), table.north(home));
    arrays.addressHashes[home] = crc32(listing.address ?? '');
  }
}

/** The homes by cell. Each cell's comparables come first, from the smallest to the largest. */
export interface Layout {
  /** Each home's row in the other arrays. */
  rows: Uint32Array;
  /** The logarithms of their areas. */
  areas: Float32Array;
  /** Rising. */
  keys: Uint32Array;
  /** Where each cell starts in `rows`, and where the last one ends. */
  starts: Uint32Array;
  comparableEnds: Uint32Array;
}

function toShared(values: ArrayLike<number>): Uint32Array {
  const copy = new Uint32Array(shared(values.length * 4));
  copy.set(values);
  return copy;
}

/** Fine enough to keep the order of any two areas, which are floats of 24 bits. */
const AREA_STEPS = 2 ** 24;
const NOT_COMPARABLE = 2 ** 31;

export function layOut({ values, roles, cells }: HomeArrays): Layout {
  const table = new HomeTable(values);
  const ranks = new Uint32Array(roles.length);
  for (let home = 0; home < roles.length; home++) {
    const isComparable = roles[home] === ROLES.comparable;
    ranks[home] = isComparable ? Math.max(0, table.logArea(home)) * AREA_STEPS : NOT_COMPARABLE;
  }
  const rows = sortedPositions(cells, sortedPositions(ranks));
  // Neighbours then lie together in memory, which makes comparing them quicker.
  table.reorder(rows);
  const areas = new Float32Array(shared(rows.length * 4));
  const [keys, starts, comparableEnds]: [number[], number[], number[]] = [[], [], []];
  rows.forEach((row, home) => {
    if (roles[row] === ROLES.none) return;
    areas[home] = table.logArea(home);
    if (cells[row] !== keys[keys.length - 1]) {
      keys.push(cells[row]!);
      starts.push(home);
      comparableEnds.push(home);
    }
    if (roles[row] === ROLES.comparable) comparableEnds[keys.length - 1] = home + 1;
  });
  starts.push(rows.length);
  return {
    rows: toShared(rows),
    areas,
    keys: toShared(keys),
    starts: toShared(starts),
    comparableEnds: toShared(comparableEnds),
  };
}
