/** Slots grouped by a number, from the least up. */
export interface Groups {
  distinct: Float64Array;
  /** Where each number's slots start, and then the end. */
  starts: Uint32Array;
  slots: Uint16Array;
}

/** `slots[n]` has the number `keys[n]`, and `order` sorts the keys. */
export function groupSlots(
  keys: ArrayLike<number>,
  slots: Uint16Array,
  order: ArrayLike<number>,
): Groups {
  const distinct: number[] = [];
  const starts: number[] = [];
  const grouped = new Uint16Array(order.length);
  for (let at = 0, previous = NaN; at < order.length; at++) {
    const key = keys[order[at]!]!;
    if (key !== previous) {
      distinct.push(key);
      starts.push(at);
    }
    previous = key;
    grouped[at] = slots[order[at]!]!;
  }
  starts.push(order.length);
  return {
    distinct: Float64Array.from(distinct),
    starts: Uint32Array.from(starts),
    slots: grouped,
  };
}
