import type { PublicationEvent } from '../../schemas/history.ts';

/** One thing that one seller did on one site. A listing's whole history follows from these. */
export interface HistoryEntry {
  at: number;
  kind: PublicationEvent['kind'];
  /** Entries of one line are one seller's price on one site, followed across reposts. */
  line: number;
  /** Null in a user's own listing. */
  sourceSite: string | null;
  /** The line's price from then on. */
  price: number;
  /** The site's own date of publication, when that is before our first sighting. */
  publishedAt?: number | null;
}

const TYPO_RATIO = 5;

export function isLikelyTypo(onePrice: number, otherPrice: number): boolean {
  return Math.max(onePrice, otherPrice) >= TYPO_RATIO * Math.min(onePrice, otherPrice);
}

/** An entry of a user's own listing, which has one line and no site. */
export function ownHistoryEntry(
  kind: HistoryEntry['kind'],
  price: number,
  at: number,
): HistoryEntry {
  return { at, kind, line: 0, sourceSite: null, price };
}
