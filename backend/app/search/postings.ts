import { partitionPoint, sortedPositions } from './sorting.ts';

const NO_SLOTS = new Uint16Array(0);

/** For each key, the slots that carry it. */
export class Postings {
  private readonly keys: Uint32Array;
  private readonly starts: Uint32Array;
  private readonly slots: Uint16Array;

  /** Takes pairs in any order: `slots[n]` carries `keys[n]`. */
  constructor(keys: Uint32Array, slots: Uint16Array) {
    const order = sortedPositions(keys);
    const distinct: number[] = [];
    const starts: number[] = [];
    this.slots = new Uint16Array(order.length);
    for (let at = 0, previous = -1; at < order.length; at++) {
      const key = keys[order[at]!]!;
      if (key !== previous) {
        distinct.push(key);
        starts.push(at);
      }
      previous = key;
      this.slots[at] = slots[order[at]!]!;
    }
    starts.push(order.length);
    this.keys = Uint32Array.from(distinct);
    this.starts = Uint32Array.from(starts);
  }

  /** Joins postings, moving each part's slots to its `targets`, where -1 drops one. */
  static merge(parts: Postings[], targets: Int32Array[]): Postings {
    const most = parts.reduce((sum, part) => sum + part.slots.length, 0);
    const keys = new Uint32Array(most);
    const slots = new Uint16Array(most);
    let size = 0;
    for (const [part, from] of parts.entries()) {
      const target = targets[part]!;
      for (let entry = 0; entry < from.keys.length; entry++) {
        for (let at = from.starts[entry]!; at < from.starts[entry + 1]!; at++) {
          const slot = target[from.slots[at]!]!;
          if (slot < 0) continue;
          keys[size] = from.keys[entry]!;
          slots[size++] = slot;
        }
      }
    }
    return new Postings(keys.subarray(0, size), slots.subarray(0, size));
  }

  slotsOf(key: number): Uint16Array {
    const entry = partitionPoint(this.keys.length, (at) => this.keys[at]! < key);
    if (this.keys[entry] !== key) return NO_SLOTS;
    return this.slots.subarray(this.starts[entry], this.starts[entry + 1]);
  }
}
