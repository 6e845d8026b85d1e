import type { ListingState } from '../../domain/enums.ts';
import { refusal } from '../../schemas/errors.ts';

/** What an owner can do to a listing's state, and what its publication history calls that. */
export const OWNER_MOVES = {
  publish: { from: 'draft', to: 'active', event: 'published' },
  pause: { from: 'active', to: 'paused', event: 'removed' },
  resume: { from: 'paused', to: 'active', event: 'republished' },
} as const;

export type OwnerMove = keyof typeof OWNER_MOVES;

export const OWNER_MOVE_NAMES = Object.keys(OWNER_MOVES) as OwnerMove[];

export function ownerMovesFrom(state: ListingState): OwnerMove[] {
  return OWNER_MOVE_NAMES.filter((move) => OWNER_MOVES[move].from === state);
}

/** A move that has already been made changes nothing, so a call whose answer was lost can be repeated. */
export function nextListingState(state: ListingState, move: OwnerMove): ListingState {
  const { from, to } = OWNER_MOVES[move];
  if (state === from || state === to) return to;
  if (state === 'hidden') throw refusal('hidden');
  throw refusal(state === 'draft' ? 'notPublished' : 'alreadyPublished');
}
