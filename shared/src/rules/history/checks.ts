import { DAY_MS } from '../../domain/time.ts';
import type { ListingSummary } from '../../schemas/listing.ts';

/** A price that was last seen longer ago than this is not called the current one. */
const FRESH_DAYS = 3;

/** When a listing that still counts as advertised was last checked, if that is too long ago. */
export function uncheckedSince(
  { state, lapsed, lastCheckedAt }: Pick<ListingSummary, 'state' | 'lapsed' | 'lastCheckedAt'>,
  now = Date.now(),
): string | null {
  if (state !== 'active' || !lastCheckedAt) return null;
  return lapsed || now - Date.parse(lastCheckedAt) > FRESH_DAYS * DAY_MS ? lastCheckedAt : null;
}
