/** A set of slots: slot `n` is bit `n & 31` of word `n >>> 5`. */
export type Bitset = Int32Array;

export const SLOTS_PER_WORD = 32;

export const wordsFor = (slots: number) => Math.ceil(slots / SLOTS_PER_WORD);

/** It has an even number of words, so that they can be taken in pairs. */
export const emptyBitset = (slots: number): Bitset => new Int32Array(2 * wordsFor(slots / 2));

export function fullBitset(slots: number): Bitset {
  const bits = emptyBitset(slots).fill(-1);
  dropSlotsFrom(bits, slots);
  return bits;
}

export function addSlot(bits: Bitset, slot: number): void {
  bits[slot >>> 5]! |= 1 << slot;
}

export function dropSlot(bits: Bitset, slot: number): void {
  bits[slot >>> 5]! &= ~(1 << slot);
}

export function flipSlot(bits: Bitset, slot: number): void {
  bits[slot >>> 5]! ^= 1 << slot;
}

export function hasSlot(bits: Bitset, slot: number): boolean {
  return (bits[slot >>> 5]! & (1 << slot)) !== 0;
}

/** The first slot among the `bits` of a word. `bits &= bits - 1` then steps to the next one. */
export function firstSlot(word: number, bits: number): number {
  return (word << 5) | (31 - Math.clz32(bits & -bits));
}

/** V8 compiles `&`, `|` and `^` on these to machine words, which halves the time of a loop. */
const inPairs = (bits: Bitset) => new BigInt64Array(bits.buffer);

export function intersect(target: Bitset, other: Bitset): void {
  const [kept, mask] = [inPairs(target), inPairs(other)];
  for (let pair = 0; pair < kept.length; pair++) kept[pair]! &= mask[pair]!;
}

/** Keeps the slots that are in `outer` but not in `inner`, which is a part of it. */
export function keepBetween(target: Bitset, inner: Bitset, outer: Bitset): void {
  const [kept, less, more] = [inPairs(target), inPairs(inner), inPairs(outer)];
  for (let pair = 0; pair < kept.length; pair++) kept[pair]! &= more[pair]! ^ less[pair]!;
}

export function unite(target: Bitset, other: Bitset): void {
  const [all, added] = [inPairs(target), inPairs(other)];
  for (let pair = 0; pair < all.length; pair++) all[pair]! |= added[pair]!;
}

export function subtract(target: Bitset, other: Bitset): void {
  const [kept, mask] = [inPairs(target), inPairs(other)];
  for (let pair = 0; pair < kept.length; pair++) kept[pair]! ^= kept[pair]! & mask[pair]!;
}

export function flip(target: Bitset, other: Bitset): void {
  const [all, flipped] = [inPairs(target), inPairs(other)];
  for (let pair = 0; pair < all.length; pair++) all[pair]! ^= flipped[pair]!;
}

function countBits(bits: number): number {
  const pairs = (bits - ((bits >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** How many slots from `from` on are in the set. */
export function countSlots(bits: Bitset, from = 0): number {
  const first = from >>> 5;
  if (first >= bits.length) return 0;
  let count = countBits(bits[first]! & (-1 << from));
  for (let word = first + 1; word < bits.length; word++) count += countBits(bits[word]!);
  return count;
}

export function dropSlotsFrom(bits: Bitset, from: number): void {
  if (from & 31) bits[from >>> 5]! &= ~(-1 << from);
  bits.fill(0, wordsFor(from));
}
