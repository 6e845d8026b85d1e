const DIGIT_BITS = 11;
const DIGIT_MASK = (1 << DIGIT_BITS) - 1;

/** The positions of `keys` from the least key to the greatest, by a stable radix sort. */
export function sortedPositions(keys: Uint32Array): Uint32Array {
  let order = new Uint32Array(keys.length);
  let next = new Uint32Array(keys.length);
  let usedBits = 0;
  for (let at = 0; at < keys.length; at++) {
    order[at] = at;
    usedBits |= keys[at]!;
  }
  for (let shift = 0; shift < 32 - Math.clz32(usedBits); shift += DIGIT_BITS) {
    const starts = new Uint32Array(DIGIT_MASK + 2);
    for (let at = 0; at < keys.length; at++) starts[((keys[at]! >>> shift) & DIGIT_MASK) + 1]!++;
    for (let digit = 1; digit < starts.length; digit++) starts[digit]! += starts[digit - 1]!;
    for (let at = 0; at < keys.length; at++)
      next[starts[(keys[order[at]!]! >>> shift) & DIGIT_MASK]!++] = order[at]!;
    [order, next] = [next, order];
  }
  return order;
}

/** How many of the `sorted` values are at most `value`. */
export function countAtMost(sorted: Uint32Array | Float64Array, value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}
