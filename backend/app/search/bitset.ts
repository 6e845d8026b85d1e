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
const inPairs = (bits: Bitset) => new BigInt64Array(bits.buffer, 0, bits.length >>> 1);

export function intersect(target: Bitset, other: Bitset): void {
  const [kept, mask] = [inPairs(target), inPairs(other)];
  for (let pair = 0; pair < kept.length; pair++) kept[pair]! &= mask[pair]!;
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

const carryOf = (a: number, b: number, c: number) => (a & (b ^ c)) | (b & c);

/** How many slots from `from` on are in the set. */
export function countSlots(bits: Bitset, from = 0): number {
  const first = from >>> 5;
  if (first >= bits.length) return 0;
  let count = countBits(bits[first]! & (-1 << from));
  // Harley and Seal's method: four words are added bit by bit, and only the carries are counted.
  let [word, ones, twos] = [first + 1, 0, 0];
  for (; word + 3 < bits.length; word += 4) {
    const a = bits[word]!;
    const b = bits[word + 1]!;
    const c = bits[word + 2]!;
    const d = bits[word + 3]!;
    const carried = carryOf(ones, a, b);
    const alsoCarried = carryOf((ones ^= a ^ b), c, d);
    ones ^= c ^ d;
    count += 4 * countBits(carryOf(twos, carried, alsoCarried));
    twos ^= carried ^ alsoCarried;
  }
  for (; word < bits.length; word++) count += countBits(bits[word]!);
  return count + 2 * countBits(twos) + countBits(ones);
}

export function dropSlotsFrom(bits: Bitset, from: number): void {
  if (from & 31) bits[from >>> 5]! &= ~(-1 << from);
  bits.fill(0, wordsFor(from));
}
