import type { Rank } from '@kvartal/shared';
import type { Columns } from './columns.ts';

/** A rank, and where its listing is. */
export type FoundRank = Rank<number> & { columns: Columns | undefined; slot: number };

const START: Rank<number> = { key: -Infinity, id: 0 };

/** The first `size` of the ranks offered to it that come after a cursor, in order. */
export class TopK {
  readonly ranks: FoundRank[] = [];
  readonly after: Rank<number>;
  /** No key above this can enter. */
  worstKey = Infinity;
  private worstId = Infinity;

  constructor(
    readonly size: number,
    after?: Rank<number> | null,
  ) {
    this.after = after ?? START;
  }

  isPassed(key: number, id: number): boolean {
    const { after } = this;
    return key < after.key || (key === after.key && id <= after.id);
  }

  /** The list is full, and this rank comes after its last. */
  isBeyond(key: number, id: number): boolean {
    return key > this.worstKey || (key === this.worstKey && id > this.worstId);
  }

  /** Offering a rank again changes nothing. */
  offer(key: number, id: number, columns?: Columns, slot = 0): void {
    if (this.isBeyond(key, id) || this.isPassed(key, id)) return;
    const { ranks, size } = this;
    let at = ranks.length;
    for (; at > 0; at--) {
      const before = ranks[at - 1]!;
      if (before.key === key && before.id === id) return;
      if (before.key < key || (before.key === key && before.id < id)) break;
    }
    for (let to = Math.min(ranks.length, size - 1); to > at; to--) ranks[to] = ranks[to - 1]!;
    ranks[at] = { key, id, columns, slot };
    if (ranks.length === size) ({ key: this.worstKey, id: this.worstId } = ranks[size - 1]!);
  }
}
