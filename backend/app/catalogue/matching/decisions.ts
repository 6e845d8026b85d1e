import type { DecisionRow } from '../../db/tables/offers.ts';
import type { TrackedOffer } from './candidate.ts';

type Decided = Pick<TrackedOffer, 'decisions'>;

export const hasDecision = ({ decisions }: Decided, kind: DecisionRow['kind']) =>
  decisions.some((decision) => decision.kind === kind);

/** What people last decided about these two offers, if anything. */
export function verdictOn(a: Decided, b: Decided): 'together' | 'apart' | null {
  let latest: DecisionRow | null = null;
  for (const mine of a.decisions) {
    const theirs = b.decisions.find(({ id }) => id === mine.id);
    const speaks =
      mine.kind === 'together' || (mine.kind === 'apart' && mine.side !== theirs?.side);
    if (theirs && speaks && (!latest || mine.id > latest.id)) latest = mine;
  }
  return (latest?.kind as 'together' | 'apart' | undefined) ?? null;
}
