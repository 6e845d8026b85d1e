import type { StoredFingerprints } from '../../repositories/offers.ts';

const EMPTY = -1;

/** The fingerprints of a source's live offers, and which of them a read has met. */
export class StoredRecords {
  readonly count: number;
  /** A hash table of their indexes. A Map would allocate each fingerprint. */
  private readonly slots: Int32Array;
  private readonly met: Uint8Array;

  constructor(private readonly stored: StoredFingerprints) {
    this.count = stored.ids.length;
    this.met = new Uint8Array(this.count);
    this.slots = new Int32Array(2 * this.count + 1).fill(EMPTY);
    stored.fingerprints.forEach((fingerprint, index) => {
      if (fingerprint >= 0) this.slots[this.slotOf(fingerprint)] = index;
    });
  }

  has(fingerprint: number): boolean {
    return this.slots[this.slotOf(fingerprint)] !== EMPTY;
  }

  /** False if it was met before. */
  meet(fingerprint: number): boolean {
    const index = this.slots[this.slotOf(fingerprint)]!;
    if (index === EMPTY || this.met[index]) return false;
    this.met[index] = 1;
    return true;
  }

  metProfiles(): string[] {
    return this.stored.profiles.filter((_, index) => this.met[index]);
  }

  unmetIds(): Set<number> {
    return new Set(this.stored.ids.filter((_, index) => !this.met[index]));
  }

  /** Where the fingerprint is, or would go. */
  private slotOf(fingerprint: number): number {
    const { slots, stored } = this;
    let slot = (fingerprint >>> 0) % slots.length;
    while (slots[slot] !== EMPTY && stored.fingerprints[slots[slot]!] !== fingerprint)
      slot = (slot + 1) % slots.length;
    return slot;
  }
}
