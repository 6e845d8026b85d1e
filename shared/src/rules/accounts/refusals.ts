import {
  MAX_ACTIVE_LISTINGS,
  MAX_FAVOURITES,
  MAX_OWN_LISTINGS,
  MAX_PHOTOS,
  MAX_SAVED_SEARCHES,
} from '../../domain/limits.ts';
import { refusal } from '../../schemas/errors.ts';

const ALLOWANCES = {
  'active listings': ['activeListingsLimit', MAX_ACTIVE_LISTINGS],
  'listings, drafts included': ['listingsLimit', MAX_OWN_LISTINGS],
  'saved searches': ['searchesLimit', MAX_SAVED_SEARCHES],
  favourites: ['favouritesLimit', MAX_FAVOURITES],
  'photos on a listing': ['photosLimit', MAX_PHOTOS],
} as const;

/** Refuses one more of `things` to someone who already holds all that is allowed. */
export function ensureRoomFor(things: keyof typeof ALLOWANCES, held: number): void {
  const [reason, max] = ALLOWANCES[things];
  if (held >= max) throw refusal(reason, { max });
}
