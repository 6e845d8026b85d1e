import type { Favourite, GoneFavourite, Saving } from '@kvartal/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-cache';
import { useSessionStore, useSignedInUser } from '@/stores/session';
import { announceCuts } from './new-matches';

export const isListed = (favourite: Favourite | GoneFavourite) => 'listing' in favourite;

const favouritesOptions = queryOptions({
  queryKey: ['favourites'],
  async queryFn({ signal }): Promise<(Favourite | GoneFavourite)[]> {
    const { items, gone } = await api.favourites(signal);
    const { user } = useSessionStore.getState();
    if (user) void announceCuts(user, items);
    return [...gone, ...items];
  },
  meta: { offline: true },
});

export function useFavourites(refetchInterval?: number) {
  return useQuery({ ...favouritesOptions, refetchInterval, enabled: useSignedInUser() !== null });
}

/** What the user last asked of each heart that the server has yet to confirm. */
const useWishes = create<Record<string, boolean | undefined>>(() => ({}));

/** The list as it will be once the server has heard of the hearts that were taken off. */
export function useWishedFavourites() {
  const request = useFavourites();
  const wishes = useWishes();
  return {
    request,
    rows: request.data?.filter(({ listingId }) => wishes[listingId] !== false) ?? [],
  };
}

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

/** Hearting it again is an undo, so it keeps the price that it was first saved at. */
let lastRemoved: { key: string; saving: Saving } | undefined;

const latestFirst = (one: Saving, other: Saving) => other.savedAt.localeCompare(one.savedAt);

async function sendWish(listingId: string, wish: boolean): Promise<void> {
  const { queryKey } = favouritesOptions;
  const key = `${useSessionStore.getState().accountId} ${listingId}`;
  let added: Favourite[] = [];
  if (wish) {
    added = [
      await api.addFavourite(listingId, lastRemoved?.key === key ? lastRemoved.saving : undefined),
    ];
  } else {
    const saved = queryClient
      .getQueryData(queryKey)
      ?.find((other) => other.listingId === listingId);
    if (saved)
      lastRemoved = { key, saving: { priceAtSave: saved.priceAtSave, savedAt: saved.savedAt } };
    await api.removeFavourite(listingId);
  }

  // A list that was asked for before this change would undo it on arrival.
  const outdated = queryClient.isFetching({ queryKey }) > 0 || !queryClient.getQueryData(queryKey);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (favourites = []) => {
    const others = favourites.filter((favourite) => favourite.listingId !== listingId);
    const listed = [...added, ...others.filter(isListed)].sort(latestFirst);
    return [...others.filter((favourite) => !isListed(favourite)), ...listed];
  });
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
