import { flip, flipSlot, emptyBitset, hasSlot, type Bitset } from './bitset.ts';
import { groupSlots, type Groups } from './grouping.ts';
import { partitionPoint, sortedPositionsOfDoubles } from './sorting.ts';

/** At most this many to a column. Each costs a bit per listing. */
const CHECKPOINTS = 16;

/** The listings that state a fact: `slots[n]` has the value `codes[n]`. */
export interface StatedFact {
  codes: Float64Array | Uint16Array;
  slots: Uint16Array;
}

/**
 * The slots that state one fact, grouped by value from the least up, so a range or a choice is a
 * stretch of them. It costs two bytes for a listing that states the fact, and none for the others.
 */
export class FactColumn implements StatedFact {
  readonly slots: Uint16Array;
  /** Each holds the slots before its position. Made at first use, since many facts are never asked. */
  private checkpoints?: { position: number; bits: Bitset }[];

  constructor(
    readonly groups: Groups,
    private readonly segmentSize: number,
  ) {
    this.slots = groups.slots;
  }

  /** Joins parts, moving each one's slots to its `targets`, where -1 drops one. */
  static merge(parts: (StatedFact | undefined)[], targets: Int32Array[], segmentSize: number) {
    const most = parts.reduce((sum, part) => sum + (part?.slots.length ?? 0), 0);
    const mergedCodes = new Float64Array(most);
    const mergedSlots = new Uint16Array(most);
    let size = 0;
    for (const [index, part] of parts.entries()) {
      if (!part) continue;
      const { codes, slots } = part;
      const target = targets[index]!;
      for (let at = 0; at < slots.length; at++) {
        if (target[slots[at]!]! < 0) continue;
        mergedCodes[size] = codes[at]!;
        mergedSlots[size++] = target[slots[at]!]!;
      }
    }
    const order = sortedPositionsOfDoubles(mergedCodes.subarray(0, size));
    return new FactColumn(groupSlots(mergedCodes, mergedSlots, order), segmentSize);
  }

  get codes(): Float64Array {
    const codes = new Float64Array(this.slots.length);
    const { distinct, starts } = this.groups;
    distinct.forEach((code, at) => codes.fill(code, starts[at], starts[at + 1]));
    return codes;
  }

  /** Flips, in `target`, the slots whose values lie from `min` to `max`. */
  flipRange(target: Bitset, min: number, max: number): void {
    const { distinct, starts } = this.groups;
    const from = starts[partitionPoint(distinct.length, (at) => distinct[at]! < min)]!;
    const to = starts[partitionPoint(distinct.length, (at) => distinct[at]! <= max)]!;
    // Flipping a whole checkpoint costs about as much as this many single slots.
    if (to - from <= target.length) return this.flipStretch(target, from, to);
    this.flipBefore(target, from);
    this.flipBefore(target, to);
  }

  /** Calls back with each value that a live slot has, and with how many have it, up to `enough`. */
  tally(live: Bitset, enough: number, add: (code: number, count: number) => void): void {
    const { distinct, starts, slots } = this.groups;
    distinct.forEach((code, entry) => {
      let count = 0;
      for (let at = starts[entry]!; at < starts[entry + 1]! && count < enough; at++)
        if (hasSlot(live, slots[at]!)) count++;
      if (count > 0) add(code, count);
    });
  }

  private flipStretch(target: Bitset, from: number, to: number): void {
    const { slots } = this;
    for (let at = from; at < to; at++) flipSlot(target, slots[at]!);
  }

  private flipBefore(target: Bitset, end: number): void {
    if (end === 0) return;
    const nearest = (this.checkpoints ??= this.makeCheckpoints()).reduce((best, next) =>
      Math.abs(next.position - end) < Math.abs(best.position - end) ? next : best,
    );
    flip(target, nearest.bits);
    this.flipStretch(target, Math.min(nearest.position, end), Math.max(nearest.position, end));
  }

  /** They stand between values, so a fact with few values needs no slot flipped singly. */
  private makeCheckpoints() {
    const step = this.segmentSize / CHECKPOINTS;
    const bits = emptyBitset(this.segmentSize);
    const checkpoints = [];
    let reached = 0;
    for (const position of this.groups.starts) {
      if (position - reached < step && position < this.slots.length) continue;
      this.flipStretch(bits, reached, position);
      checkpoints.push({ position, bits: bits.slice() });
      reached = position;
    }
    return checkpoints;
  }
}
