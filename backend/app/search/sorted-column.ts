import { addSlot, dropSlot, wordsFor, type Bitset } from './bitset.ts';
import { countPassing, sortedPositionsOfDoubles } from './sorting.ts';

/** Each costs a bit per listing, and shortens the stretch that a range clears slot by slot. */
const CHECKPOINTS = 16;

/** One column's slots in the order of their values, so that a range of values is a stretch. */
export class SortedColumn {
  /** Rising by value, and then the slots without one. */
  readonly slots: Uint16Array;
  /** How many slots have a value. */
  readonly valued: number;
  private readonly step: number;
  /** `checkpoints[n]` holds the first `n × step` slots that have a value. */
  private readonly checkpoints: Bitset[];

  constructor(readonly values: Float64Array) {
    this.slots = new Uint16Array(sortedPositionsOfDoubles(values));
    this.valued = countPassing(values.length, (at) => !Number.isNaN(values[this.slots[at]!]));
    this.step = Math.max(1, Math.ceil(this.valued / CHECKPOINTS));
    this.checkpoints = [new Int32Array(wordsFor(values.length))];
    for (let start = 0; start < this.valued; start += this.step) {
      const checkpoint = this.checkpoints.at(-1)!.slice();
      const end = Math.min(start + this.step, this.valued);
      for (let at = start; at < end; at++) addSlot(checkpoint, this.slots[at]!);
      this.checkpoints.push(checkpoint);
    }
  }

  /** The values from `min` to `max` are at positions `from` up to but not including `to`. */
  stretch(min: number, max: number): { from: number; to: number } {
    const { values, slots, valued } = this;
    return {
      from: min === -Infinity ? 0 : countPassing(valued, (at) => values[slots[at]!]! < min),
      to: max === Infinity ? valued : countPassing(valued, (at) => values[slots[at]!]! <= max),
    };
  }

  /** Keeps what lies between the checkpoints around the stretch, then clears the two margins. */
  keepRange(matches: Bitset, min: number, max: number): void {
    const { slots, step, valued } = this;
    const { from, to } = this.stretch(min, max);
    if (from >= to) return void matches.fill(0);
    if (to - from === slots.length) return;
    const first = Math.floor(from / step);
    const last = Math.ceil(to / step);
    const lower = this.checkpoints[first]!;
    const upper = this.checkpoints[last]!;
    for (let word = 0; word < matches.length; word++)
      matches[word]! &= upper[word]! & ~lower[word]!;
    for (let at = first * step; at < from; at++) dropSlot(matches, slots[at]!);
    for (let at = Math.min(last * step, valued) - 1; at >= to; at--) dropSlot(matches, slots[at]!);
  }
}
