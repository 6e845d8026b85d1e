/** The fingerprints of a source's live offers, and which of them a read has met. */
export class StoredRecords {
  private readonly indexOf = new Map<number, number>();
  private readonly met: Uint8Array;

  constructor(private readonly records: [id: number, fingerprint: number][]) {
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

  unmetIds(): Set<number> {
    return new Set(this.records.filter((_, index) => !this.met[index]).map(([id]) => id));
  }
}
