import { toQueryString, type CatalogueQuery, type ListingSummary } from '@kvartal/shared';
import { useCallback } from 'react';
import { useNewIds, useRerun } from '@/stores/rerun';
import { sentQuery } from '../query/edits';

/**
 * Tells a saved search's new listings, while that search is on screen in any order. A card's date
 * tells most of them at once. Only the server knows those that came back, or came with an old date.
 */
export function useIsNew(sent: CatalogueQuery) {
  const rerun = useRerun();
  const newIds = useNewIds();
  const saved = rerun && toQueryString({ ...sentQuery(rerun.query), sort: sent.sort });
  const lastRunAt = saved === toQueryString(sent) ? rerun?.lastRunAt : undefined;
  return useCallback(
    ({ id, firstSeenAt }: ListingSummary) =>
      lastRunAt !== undefined && (firstSeenAt > lastRunAt || newIds.includes(id)),
    [lastRunAt, newIds],
  );
}
