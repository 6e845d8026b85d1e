import type { OwnerAction } from './adverts.ts';

/** A row of the `events` table. */
export interface HistoryEntry extends OwnerAction {
  line: number;
  /** Null in a user's own listing. */
  sourceSite: string | null;
  /** The site's own date of publication, when that is before our first sighting. */
  publishedAt?: number | null;
}

/** An entry of a user's own listing, which has one line and no site. */
export function ownHistoryEntry(
  kind: HistoryEntry['kind'],
  price: number,
  at: number,
): HistoryEntry {
  return { at, kind, line: 0, sourceSite: null, price };
}
