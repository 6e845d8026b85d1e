import type { ListingSummary, ModeratorAction, QueuedReport } from '@kvartal/shared';
import { queryOptions } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient, refreshCatalogue } from '@/services/query-cache';

export interface ReportedListing {
  listing: ListingSummary;
  reports: QueuedReport[];
}

function byListing(reports: QueuedReport[]): ReportedListing[] {
  const groups = new Map<string, ReportedListing>();
  for (const report of reports) {
    const group = groups.get(report.listingId) ?? { listing: report.listing, reports: [] };
    group.reports.push(report);
    groups.set(report.listingId, group);
  }
  return [...groups.values()];
}

export const queueOptions = queryOptions({
  queryKey: ['reports'],
  queryFn: async ({ signal }) => byListing((await api.openReports(signal)).items),
});

export const hiddenOptions = queryOptions({
  queryKey: ['hidden-listings'],
  queryFn: async ({ signal }) => (await api.hiddenListings(signal)).items,
});

/** Only the reports in `reportIds` are closed or reopened, so one that came meanwhile stays in the queue. */
export async function moderate(
  listingId: string,
  action: ModeratorAction,
  reportIds: string[] = [],
): Promise<void> {
  await api.moderate(listingId, action, reportIds);
  if (action === 'unhide') {
    queryClient.setQueryData(hiddenOptions.queryKey, (hidden) =>
      hidden?.filter(({ id }) => id !== listingId),
    );
  } else if (action !== 'reopen') {
    queryClient.setQueryData(
      queueOptions.queryKey,
      (queue) =>
        queue &&
        byListing(
          queue.flatMap(({ reports }) => reports).filter(({ id }) => !reportIds.includes(id)),
        ),
    );
  }
  refreshCatalogue();
}
