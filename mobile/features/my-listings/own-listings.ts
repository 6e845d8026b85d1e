import type { ListingSummary, OwnerMove } from '@kvartal/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { listingDetailOptions } from '@/features/listing';
import { api } from '@/services/api';
import { queryClient, refreshCatalogue } from '@/services/query-cache';
import { discardDrafts } from '@/stores/drafts';

const ownListingsOptions = queryOptions({
  queryKey: ['own-listings'],
  queryFn: async ({ signal }) => (await api.ownListings(signal)).items,
  meta: { offline: true },
});

export const useOwnListings = () => useQuery(ownListingsOptions);

function record(change: (listings: ListingSummary[]) => ListingSummary[]): void {
  queryClient.setQueryData(ownListingsOptions.queryKey, (listings) => listings && change(listings));
  refreshCatalogue();
}

/** Shows the server's answer in My listings at once, and has every other screen ask again. */
export function recordOwnListing(saved: ListingSummary): void {
  record((listings) =>
    listings.some(({ id }) => id === saved.id)
      ? listings.map((listing) => (listing.id === saved.id ? saved : listing))
      : [saved, ...listings],
  );
}

export async function moveOwnListing(id: string, move: OwnerMove): Promise<void> {
  recordOwnListing(await api.moveListing(id, move));
}

export async function deleteOwnListing(id: string): Promise<void> {
  await api.deleteListing(id);
  discardDrafts((draft) => draft.listingId === id);
  queryClient.removeQueries({ queryKey: listingDetailOptions(id).queryKey });
  record((listings) => listings.filter((listing) => listing.id !== id));
}
