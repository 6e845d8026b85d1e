import type { ListingSummary } from '@kvartal/shared';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { router } from 'expo-router';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-cache';

export function listingDetailOptions(id: string) {
  return queryOptions({
    queryKey: ['listing', id],
    queryFn: ({ signal }) => api.listing(id, signal),
  });
}

/** The summary of the card that was tapped. It fills the screen until the detail arrives. */
export function tappedSummaryOptions(id: string) {
  return queryOptions<ListingSummary>({ queryKey: ['tappedSummary', id], queryFn: skipToken });
}

export function openListing(listing: ListingSummary): void {
  queryClient.setQueryData(tappedSummaryOptions(listing.id).queryKey, listing);
  // Unlike `push`, this opens one screen for a double tap.
  router.navigate({ pathname: '/listing/[id]', params: { id: listing.id } });
}
