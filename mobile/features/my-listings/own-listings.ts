import type { ListingSummary, OwnerMove, OwnSummary } from '@kvartal/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { listingDetailOptions } from '@/features/listing';
import { api } from '@/services/api';
import { queryClient, refreshCatalogue } from '@/services/query-cache';
import { unlessGone } from '@/services/retries';
import type { ListingDraft } from '@/stores/draft-schema';
import { discardDrafts } from '@/stores/drafts';

const ownListingsOptions = queryOptions({
  queryKey: ['own-listings'],
  queryFn: async ({ signal }) => (await api.ownListings(signal)).items,
  meta: { offline: true },
});

export const useOwnListings = () => useQuery(ownListingsOptions);

/** A draft does not know its listing if the answer to creating that was lost. */
export const isDraftOf = (draft: ListingDraft, { id, clientId }: OwnSummary) =>
  draft.listingId === id || draft.id === clientId;

function record(change: (listings: OwnSummary[]) => OwnSummary[]): void {
  queryClient.setQueryData(ownListingsOptions.queryKey, (listings) => listings && change(listings));
  refreshCatalogue();
}

/** Shows the server's answer in My listings at once, and has every other screen ask again. */
export function recordOwnListing(saved: ListingSummary): void {
  record((listings) =>
    listings.some(({ id }) => id === saved.id)
      ? listings.map((listing) => (listing.id === saved.id ? { ...listing, ...saved } : listing))
      : [{ ...saved, clientId: null }, ...listings],
  );
}

export async function moveOwnListing(id: string, move: OwnerMove): Promise<void> {
  recordOwnListing(await api.moveListing(id, move));
}

export async function deleteOwnListing(listing: OwnSummary): Promise<void> {
  const { id } = listing;
  await unlessGone(api.deleteListing(id), 'noListing');
  discardDrafts((draft) => isDraftOf(draft, listing));
  queryClient.removeQueries({ queryKey: listingDetailOptions(id).queryKey });
  record((listings) => listings.filter((other) => other.id !== id));
}
