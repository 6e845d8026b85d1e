import type { ListingSummary } from '../../schemas/listing.ts';

/** The part that a listing plays among its neighbours. A later role is a fuller one. */
export const ROLES = {
  none: 0,
  /** Nobody knows whether it is still offered, but its past prices were seen. */
  lapsed: 1,
  gone: 2,
  /** An auction's opening bid is not an asking price. */
  live: 3,
  /** It gets an estimate. Which of two prices to believe is still open, so it gives none. */
  estimated: 4,
  comparable: 5,
};

export type Standing = Pick<ListingSummary, 'origin' | 'state' | 'lapsed' | 'facts'> & {
  unsettled?: boolean;
};

export function roleOf({ origin, state, lapsed, facts, unsettled }: Standing): number {
  if (origin !== 'aggregated' || (state !== 'active' && state !== 'removed')) return ROLES.none;
  if (state === 'removed') return ROLES.gone;
  if (lapsed) return ROLES.lapsed;
  if (facts.isAuction) return ROLES.live;
  return unsettled ? ROLES.estimated : ROLES.comparable;
}
