import type { Rank } from '@kvartal/shared';

const START: Rank<number> = { key: -Infinity, id: 0 };

/** The first `size` of the ranks offered to it that come after a cursor, in order. */
export class Shortlist {
  readonly ranks: Rank<number>[] = [];
  readonly after: Rank<number>;
  /** No key above this can enter. */
  worstKey = Infinity;

  constructor(
    readonly size: number,
    after?: Rank<number> | null,
  ) {
    this.after = after ?? START;
  }

  /** Offering a rank again changes nothing. */
  offer(key: number, id: number): void {
    const { ranks, after, size } = this;
    if (key < after.key || (key === after.key && id <= after.id)) return;
    let at = ranks.length;
    for (; at > 0; at--) {
      const before = ranks[at - 1]!;
      if (before.key === key && before.id === id) return;
      if (before.key < key || (before.key === key && before.id < id)) break;
    }
    if (at === size) return;
    for (let to = Math.min(ranks.length, size - 1); to > at; to--) ranks[to] = ranks[to - 1]!;
    ranks[at] = { key, id };
    if (ranks.length === size) this.worstKey = ranks[size - 1]!.key;
  }
}
