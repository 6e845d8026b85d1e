import type { Favourite } from '@kvartal/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-cache';
import { useSignedInUser } from '@/stores/session';

const favouritesOptions = queryOptions({
  queryKey: ['favourites'],
  queryFn: async ({ signal }) => (await api.favourites(signal)).items,
  meta: { offline: true },
});

export function useFavourites() {
  return useQuery({ ...favouritesOptions, enabled: useSignedInUser() !== null });
}

/** What the user last asked of each heart that the server has yet to confirm. */
const useWishes = create<Record<string, boolean | undefined>>(() => ({}));

export function useIsFavourite(listingId: string): boolean {
  const signedIn = useSignedInUser() !== null;
  const wish = useWishes((wishes) => wishes[listingId]);
  // Every card has a heart, so they only watch the list that FavouritesSync fetches.
  const { data: saved } = useQuery({
    ...favouritesOptions,
    enabled: false,
    select: (favourites) => favourites.some((favourite) => favourite.listingId === listingId),
  });
  return signedIn && (wish ?? saved ?? false);
}

async function sendWish(listingId: string, wish: boolean): Promise<void> {
  let added: Favourite[] = [];
  if (wish) added = [await api.addFavourite(listingId)];
  else await api.removeFavourite(listingId);

  const { queryKey } = favouritesOptions;
  // A list that was asked for before this change would undo it on arrival.
  const outdated = queryClient.isFetching({ queryKey }) > 0 || !queryClient.getQueryData(queryKey);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (favourites = []) => [
    ...added,
    ...favourites.filter((favourite) => favourite.listingId !== listingId),
  ]);
  if (outdated) void queryClient.invalidateQueries({ queryKey });
}

/** Sends one change of a heart at a time, so that quick taps end on the last of them. */
export async function wishFavourite(listingId: string, wish: boolean): Promise<void> {
  const sending = useWishes.getState()[listingId] !== undefined;
  useWishes.setState({ [listingId]: wish });
  if (sending) return;
  try {
    for (let next = wish; ; next = !next) {
      await sendWish(listingId, next);
      if (useWishes.getState()[listingId] === next) return;
    }
  } finally {
    useWishes.setState({ [listingId]: undefined });
  }
}
