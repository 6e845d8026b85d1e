import { addSlot, dropSlot, firstSlot, unite, wordsFor, type Bitset } from './bitset.ts';
import { countAtMost } from './sorting.ts';

const MAX_BINS = 32;
const SAMPLE_SIZE = 2048;

/** Quantiles of a sample. The bins at both ends are narrow, since first pages are found there. */
function chooseEdges(values: Float64Array): Float64Array {
  const stride = Math.ceil(values.length / SAMPLE_SIZE);
  const sample: number[] = [];
  for (let slot = 0; slot < values.length; slot += stride)
    if (!Number.isNaN(values[slot])) sample.push(values[slot]!);
  const sorted = new Float64Array(sample).sort();
  const bins = Math.min(MAX_BINS, Math.floor(Math.sqrt(sorted.length)));
  const edges = new Set<number>();
  for (let bin = 1; bin < bins; bin++)
    edges.add(sorted[Math.floor((sorted.length * (1 - Math.cos((Math.PI * bin) / bins))) / 2)]!);
  return Float64Array.from(edges);
}

/** One column's slots grouped by value, so that a range of values is two bitsets. */
export class ValueBins {
  /** The least and greatest value in each bin. Bins rise, and none is empty. */
  readonly lows: Float64Array;
  readonly highs: Float64Array;
  /** `below[n]` holds the slots of the bins before `n`, so the last holds all that have a value. */
  readonly below: Bitset[];

  constructor(readonly values: Float64Array) {
    const edges = chooseEdges(values);
    const lows = new Float64Array(edges.length + 1).fill(Infinity);
    const highs = new Float64Array(edges.length + 1).fill(-Infinity);
    const words = wordsFor(values.length);
    const memory = new Int32Array((edges.length + 2) * words);
    const below = Array.from({ length: edges.length + 2 }, (_, bin) =>
      memory.subarray(bin * words, (bin + 1) * words),
    );
    for (let slot = 0; slot < values.length; slot++) {
      const value = values[slot]!;
      if (Number.isNaN(value)) continue;
      const bin = countAtMost(edges, value);
      addSlot(below[bin + 1]!, slot);
      if (value < lows[bin]!) lows[bin] = value;
      if (value > highs[bin]!) highs[bin] = value;
    }
    for (let bin = 1; bin < below.length; bin++) unite(below[bin]!, below[bin - 1]!);
    // Each edge is some slot's value, so only the bin before the first edge can be empty.
    const first = lows[0] === Infinity ? 1 : 0;
    this.lows = lows.subarray(first);
    this.highs = highs.subarray(first);
    this.below = below.slice(first);
  }

  /** The bins, from `from` up to but not including `to`, that may hold a value of the range. */
  overlapping(min: number, max: number): { from: number; to: number } {
    let from = 0;
    while (from < this.highs.length && this.highs[from]! < min) from++;
    return { from, to: Math.max(from, countAtMost(this.lows, max)) };
  }

  /** Keeps the slots of the overlapping bins, which is cheap. `trim` finishes the job. */
  keepRoughly(slots: Bitset, min: number, max: number): void {
    const { from, to } = this.overlapping(min, max);
    const lower = this.below[from]!;
    const upper = this.below[to]!;
    for (let word = 0; word < slots.length; word++) slots[word]! &= upper[word]! & ~lower[word]!;
  }

  /** Checks by value the slots in the one or two bins that the range cuts through. */
  trim(slots: Bitset, min: number, max: number): void {
    const { from, to } = this.overlapping(min, max);
    if (from === to) return;
    const cutsFirst = this.lows[from]! < min;
    const cutsLast = this.highs[to - 1]! > max;
    if (!cutsFirst && !cutsLast) return;
    const lower = this.below[cutsFirst ? from + 1 : from]!;
    const upper = this.below[cutsLast ? to - 1 : to]!;
    const { values } = this;
    for (let word = 0; word < slots.length; word++) {
      for (let bits = slots[word]! & (lower[word]! | ~upper[word]!); bits !== 0; bits &= bits - 1) {
        const slot = firstSlot(word, bits);
        if (values[slot]! < min || values[slot]! > max) dropSlot(slots, slot);
      }
    }
  }
}
