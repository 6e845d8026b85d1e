import type { StoredRecord } from '../../repositories/offers.ts';

/** The fingerprints of a source's live offers, and which of them a read has met. */
export class StoredRecords {
  private readonly indexOf = new Map<number, number>();
  private readonly met: Uint8Array;

  constructor(private readonly records: StoredRecord[]) {
    records.forEach(([, fingerprint], index) => this.indexOf.set(fingerprint, index));
    this.met = new Uint8Array(records.length);
  }

  has(fingerprint: number): boolean {
    return this.indexOf.has(fingerprint);
  }

  /** False if it was met before. */
  meet(fingerprint: number): boolean {
    const index = this.indexOf.get(fingerprint);
    if (index === undefined || this.met[index]) return false;
    this.met[index] = 1;
    return true;
  }

  metProfiles(): string[] {
    return this.records.filter((_, index) => this.met[index]).map(([, , profile]) => profile);
  }

  unmetIds(): Set<number> {
    return new Set(this.records.filter((_, index) => !this.met[index]).map(([id]) => id));
  }
}
