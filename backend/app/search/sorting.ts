import { endianness } from 'node:os';

const DIGIT_BITS = 11;
const DIGIT_MASK = (1 << DIGIT_BITS) - 1;
const HIGH_HALF = endianness() === 'LE' ? 1 : 0;

function everyPosition(length: number): Uint32Array {
  const positions = new Uint32Array(length);
  for (let at = 0; at < length; at++) positions[at] = at;
  return positions;
}

/** Positions from the least key to the greatest, by a radix sort that keeps ties in `order`. */
export function sortedPositions(
  keys: Uint32Array,
  order = everyPosition(keys.length),
): Uint32Array {
  let next: Uint32Array = new Uint32Array(keys.length);
  let varyingBits = 0;
  for (let at = 1; at < keys.length; at++) varyingBits |= keys[at]! ^ keys[0]!;
  for (let shift = 0; shift < 32; shift += DIGIT_BITS) {
    if (((varyingBits >>> shift) & DIGIT_MASK) === 0) continue;
    const starts = new Uint32Array(DIGIT_MASK + 2);
    for (let at = 0; at < keys.length; at++) starts[((keys[at]! >>> shift) & DIGIT_MASK) + 1]!++;
    for (let digit = 1; digit < starts.length; digit++) starts[digit]! += starts[digit - 1]!;
    for (let at = 0; at < keys.length; at++)
      next[starts[(keys[order[at]!]! >>> shift) & DIGIT_MASK]!++] = order[at]!;
    [order, next] = [next, order];
  }
  return order;
}

/** The same for doubles, with NaN last: their bits sort as integers once negatives are inverted. */
export function sortedPositionsOfDoubles(values: Float64Array, order?: Uint16Array): Uint32Array {
  const halves = new Uint32Array(values.buffer, values.byteOffset, values.length * 2);
  const highs = new Uint32Array(values.length);
  const lows = new Uint32Array(values.length);
  for (let at = 0; at < values.length; at++) {
    if (Number.isNaN(values[at])) {
      highs[at] = -1;
      continue;
    }
    // Not by the sign's bit, since -0 must tie with 0.
    const inverse = values[at]! < 0 ? -1 : 0;
    highs[at] = (halves[2 * at + HIGH_HALF]! | (1 << 31)) ^ inverse;
    lows[at] = halves[2 * at + 1 - HIGH_HALF]! ^ inverse;
  }
  return sortedPositions(highs, sortedPositions(lows, order && new Uint32Array(order)));
}

/** Binary search: how many of the first `length` positions pass a test that fails from some on. */
export function partitionPoint(length: number, passes: (position: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
