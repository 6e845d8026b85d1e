import type { CatalogueQuery, ListingFilters } from '@kvartal/shared';
import type { DraftProblems, FilterDraft } from './draft';

/** What each control of the sheet is given. */
export interface FilterForm extends FilterDraft {
  query: CatalogueQuery;
  problems: DraftProblems;
  pick: (change: ListingFilters) => void;
  type: (change: FilterDraft['typed']) => void;
}
