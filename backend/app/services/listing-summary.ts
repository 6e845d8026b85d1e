import { summariseListing, type GeoPoint, type ListingSummary } from '@kvartal/shared';
import { toStoredListing, type CardRow } from '../repositories/search-cards.ts';

export function toListingSummary(
  row: CardRow,
  now: number,
  near?: GeoPoint | null,
): ListingSummary {
  return summariseListing(toStoredListing(row), now, near);
}
