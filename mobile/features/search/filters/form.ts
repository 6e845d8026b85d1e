import type { CatalogueQuery, ListingFilters } from '@kvartal/shared';
import type { DraftProblems, FilterDraft } from './draft';
import type { Offered } from './offered';

/** What each control of the sheet is given. */
export interface FilterForm extends FilterDraft {
  query: CatalogueQuery;
  /** The filters as they would be sent, with the typed ones read. */
  meant: ListingFilters;
  offered: Offered;
  /** By fact, the listings that are hidden only because they do not state it. */
  unstated: Partial<Record<string, number>> | undefined;
  problems: DraftProblems;
  pick: (change: ListingFilters) => void;
  type: (change: FilterDraft['typed']) => void;
}
