import { addSlot, dropSlot, emptyBitset, intersect, subtract, type Bitset } from './bitset.ts';
import type { Numbers } from './columns.ts';
import { partitionPoint, sortedPositionsOfDoubles } from './sorting.ts';

/** Each costs a bit per listing, and shortens the stretch that a range clears slot by slot. */
const CHECKPOINTS = 32;
/** A look at a value is a trip to main memory, so a search first goes through these, which lie together. */
const SLOTS_PER_SAMPLE = 32;

/** One column's slots in the order of their values, so that a range of values is a stretch. */
export class SortedColumn {
  /** How many slots have a value. */
  private readonly valued: number;
  private readonly step: number;
  // Made at first use, since some columns are never filtered by, or sorted downwards.
  private falling?: Uint16Array;
  private checkpoints?: Bitset[];
  private samples?: Float64Array;

  constructor(
    readonly values: Numbers,
    private readonly rising: Uint16Array,
  ) {
    this.valued = partitionPoint(values.length, (at) => !Number.isNaN(values[this.rising[at]!]));
    this.step = Math.max(1, Math.ceil(this.valued / CHECKPOINTS));
  }

  static of(values: Numbers, slotsByRisingId: Uint16Array): SortedColumn {
    return new SortedColumn(
      values,
      new Uint16Array(sortedPositionsOfDoubles(new Float64Array(values), slotsByRisingId)),
    );
  }

  /** By value times `sign` and then by rising id. The slots without a value go last. */
  slotsInOrder(sign: 1 | -1): Uint16Array {
    return sign === 1 ? this.rising : (this.falling ??= this.reverseKeepingTies());
  }

  private reverseKeepingTies(): Uint16Array {
    const { values, rising, valued } = this;
    const falling = rising.slice();
    for (let start = 0, end = 1; start < valued; start = end++) {
      while (end < valued && values[rising[end]!] === values[rising[start]!]) end++;
      for (let at = start; at < end; at++) falling[valued - end + at - start] = rising[at]!;
    }
    return falling;
  }

  /** Checkpoint `n` holds the first `n × step` slots that have a value. */
  private makeCheckpoints(): Bitset[] {
    const { rising, valued, step } = this;
    const checkpoints = [emptyBitset(rising.length)];
    for (let start = 0; start < valued; start += step) {
      const checkpoint = checkpoints.at(-1)!.slice();
      const end = Math.min(start + step, valued);
      for (let at = start; at < end; at++) addSlot(checkpoint, rising[at]!);
      checkpoints.push(checkpoint);
    }
    return checkpoints;
  }

  /** How many values pass a test that fails from some value up. */
  private countWhile(passes: (value: number) => boolean): number {
    const { values, rising, valued } = this;
    const samples = (this.samples ??= Float64Array.from(
      { length: Math.floor(valued / SLOTS_PER_SAMPLE) },
      (_, at) => values[rising[(at + 1) * SLOTS_PER_SAMPLE - 1]!]!,
    ));
    const start = partitionPoint(samples.length, (at) => passes(samples[at]!)) * SLOTS_PER_SAMPLE;
    const rest = Math.min(SLOTS_PER_SAMPLE - 1, valued - start);
    return start + partitionPoint(rest, (at) => passes(values[rising[start + at]!]!));
  }

  /**
   * Keeps what lies between the checkpoints around the stretch, then clears the two margins.
   * False means that no slot is in the range, and leaves `matches` as it was.
   */
  keepRange(matches: Bitset, min: number, max: number): boolean {
    const { rising, step, valued } = this;
    const from = min === -Infinity ? 0 : this.countWhile((value) => value < min);
    const to = max === Infinity ? valued : this.countWhile((value) => value <= max);
    if (from >= to) return false;
    if (to - from === rising.length) return true;
    const checkpoints = (this.checkpoints ??= this.makeCheckpoints());
    const first = Math.floor(from / step);
    const last = Math.ceil(to / step);
    if (first > 0) subtract(matches, checkpoints[first]!);
    if (to < rising.length) intersect(matches, checkpoints[last]!);
    for (let at = first * step; at < from; at++) dropSlot(matches, rising[at]!);
    for (let at = Math.min(last * step, valued) - 1; at >= to; at--) dropSlot(matches, rising[at]!);
    return true;
  }
}
