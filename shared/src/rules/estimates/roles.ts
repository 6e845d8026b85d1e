import type { ListingSummary } from '../../schemas/listing.ts';

/** The part that a listing plays among its neighbours. A later role is a fuller one. */
export const ROLES = {
  none: 0,
  /** Nobody knows whether it is still offered, but its past prices were seen. */
  lapsed: 1,
  gone: 2,
  /** An auction's opening bid is not an asking price. */
  live: 3,
  /** It gets an estimate, and sways no other: it is a user's, or its price is in doubt. */
  estimated: 4,
  comparable: 5,
};

export type RoleFields = Pick<ListingSummary, 'origin' | 'state' | 'lapsed' | 'facts'> & {
  unsettled?: boolean;
};

export function roleOf({ origin, state, lapsed, facts, unsettled }: RoleFields): number {
  const isCollected = origin === 'aggregated';
  if (state !== 'active') return isCollected && state === 'removed' ? ROLES.gone : ROLES.none;
  if (lapsed) return ROLES.lapsed;
  if (facts.isAuction) return ROLES.live;
  return isCollected && !unsettled ? ROLES.comparable : ROLES.estimated;
}
