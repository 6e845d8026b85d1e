import type { CatalogueQuery, ListingSummary, ResultPage } from '@kvartal/shared';

export type ResultRow =
  | { kind: 'listing'; listing: ListingSummary; isNew: boolean }
  | { kind: 'unplaced'; count: number };

/** The pages as one list. By distance, a divider stands before the listings that have no point. */
export function rowsOf(
  pages: readonly ResultPage[],
  { sort }: CatalogueQuery,
  isNew: (listing: ListingSummary) => boolean = () => false,
): ResultRow[] {
  // A listing whose price changes during the scroll can come again on a later page.
  const rows = new Map<string, ResultRow>();
  for (const { items, withoutPosition } of pages) {
    for (const listing of items) {
      if (sort === 'distance' && listing.distanceKm === null) {
        rows.set('unplaced', { kind: 'unplaced', count: withoutPosition });
      }
      rows.set(listing.id, { kind: 'listing', listing, isNew: isNew(listing) });
    }
  }
  return [...rows.values()];
}
