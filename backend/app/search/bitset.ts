/** A set of slots: slot `n` is bit `n & 31` of word `n >>> 5`. */
export type Bitset = Int32Array;

export const SLOTS_PER_WORD = 32;

export const wordsFor = (slots: number) => Math.ceil(slots / SLOTS_PER_WORD);

export const emptyBitset = (slots: number): Bitset => new Int32Array(wordsFor(slots));

export function fullBitset(slots: number): Bitset {
  const bits = emptyBitset(slots).fill(-1);
  if (slots & 31) bits[bits.length - 1] = ~(-1 << slots);
  return bits;
}

export function addSlot(bits: Bitset, slot: number): void {
  bits[slot >>> 5]! |= 1 << slot;
}

export function dropSlot(bits: Bitset, slot: number): void {
  bits[slot >>> 5]! &= ~(1 << slot);
}

export function hasSlot(bits: Bitset, slot: number): boolean {
  return (bits[slot >>> 5]! & (1 << slot)) !== 0;
}

/** The first slot among the `bits` of a word. `bits &= bits - 1` then steps to the next one. */
export function firstSlot(word: number, bits: number): number {
  return (word << 5) | (31 - Math.clz32(bits & -bits));
}

export function intersect(target: Bitset, other: Bitset): void {
  for (let word = 0; word < target.length; word++) target[word]! &= other[word]!;
}

export function unite(target: Bitset, other: Bitset): void {
  for (let word = 0; word < target.length; word++) target[word]! |= other[word]!;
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
