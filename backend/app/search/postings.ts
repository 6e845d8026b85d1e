import { groupSlots, type Groups } from './grouping.ts';
import { partitionPoint, sortedPositions } from './sorting.ts';

const NO_SLOTS = new Uint16Array(0);

/** For each key, the slots that carry it. */
export class Postings {
  constructor(readonly groups: Groups) {}

  /** Takes pairs in any order: `slots[n]` carries `keys[n]`. */
  static of(keys: Uint32Array, slots: Uint16Array): Postings {
    return new Postings(groupSlots(keys, slots, sortedPositions(keys)));
  }

  /** Joins postings, moving each part's slots to its `targets`, where -1 drops one. */
  static merge(parts: Postings[], targets: Int32Array[]): Postings {
    const most = parts.reduce((sum, part) => sum + part.groups.slots.length, 0);
    const keys = new Uint32Array(most);
    const slots = new Uint16Array(most);
    let size = 0;
    for (const [part, { groups: from }] of parts.entries()) {
      const target = targets[part]!;
      for (let entry = 0; entry < from.distinct.length; entry++) {
        for (let at = from.starts[entry]!; at < from.starts[entry + 1]!; at++) {
          const slot = target[from.slots[at]!]!;
          if (slot < 0) continue;
          keys[size] = from.distinct[entry]!;
          slots[size++] = slot;
        }
      }
    }
    return Postings.of(keys.subarray(0, size), slots.subarray(0, size));
  }

  slotsOf(key: number): Uint16Array {
    const { distinct, starts, slots } = this.groups;
    const entry = partitionPoint(distinct.length, (at) => distinct[at]! < key);
    return distinct[entry] === key ? slots.subarray(starts[entry], starts[entry + 1]) : NO_SLOTS;
  }
}
