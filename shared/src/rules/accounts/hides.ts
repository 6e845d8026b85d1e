import type { ListingState } from '../../domain/enums.ts';
import { MAX_ACTIVE_LISTINGS } from '../../domain/limits.ts';

const UNDO_MS = 10 * 60_000;

/**
 * Whether unhiding puts a user's listing back on the market. Only the quick undoing of a slip does:
 * by a later day the home may be sold, so the listing waits, paused, for its owner.
 */
export function resumesOnUnhide(
  hide: { hiddenAt: number; stateBefore: ListingState } | undefined,
  ofSameAccount: readonly { state: ListingState }[],
): boolean {
  const active = ofSameAccount.filter(({ state }) => state === 'active').length;
  return (
    hide?.stateBefore === 'active' &&
    Date.now() - hide.hiddenAt < UNDO_MS &&
    active < MAX_ACTIVE_LISTINGS
  );
}
