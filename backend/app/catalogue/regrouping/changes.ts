import { groupBy } from '../../core/lists.ts';
import type { Grouping } from '../matching/grouping.ts';
import type { Evidence, MergeRefusal } from '../matching/rules.ts';
import type { FullOffer } from './regroup.ts';

/** Listings that become one, or a listing whose offers part, with the reason. */
export type GroupChange =
  | { kind: 'joined'; listingIds: number[]; offerIds: number[]; evidence: Evidence[] }
  | { kind: 'split'; listingIds: [number]; offerIds: number[]; rule: MergeRefusal };

/** How a cluster's new groups differ from its stored listings. */
export function changesIn(grouping: Grouping<FullOffer>, groups: FullOffer[][]): GroupChange[] {
  const changes: GroupChange[] = [];
  const firstOf = new Map<number, FullOffer>();
  for (const group of groups) {
    const placed = group.filter(({ row }) => row.listingId !== null);
    const parts = groupBy(placed, ({ row }) => row.listingId!);
    for (const [listingId, [offer]] of parts) {
      const first = firstOf.get(listingId);
      if (!first) firstOf.set(listingId, offer!);
      else {
        const rule = grouping.whyApart([first, offer!]);
        changes.push({
          kind: 'split',
          listingIds: [listingId],
          offerIds: [first.id, offer!.id],
          rule,
        });
      }
    }
    if (parts.size < 2) continue;
    const { pair, evidence } = grouping
      .mergesOf(group[0]!)
      .find(({ pair: [a, b] }) => a.row.listingId !== b.row.listingId)!;
    const listingIds = [...parts.keys()].sort((a, b) => a - b);
    changes.push({ kind: 'joined', listingIds, offerIds: pair.map(({ id }) => id), evidence });
  }
  return changes;
}
