import type { ProfileChange } from '@kvartal/shared';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-cache';
import { discardDrafts } from '@/stores/drafts';
import { endSession, rememberProfile, useSignedInUser } from '@/stores/session';

const profileKeys = { own: ['profile'] } as const;

/** Keeps the session's copy of the profile fresh: an operator can grant the moderator flag. */
export function useProfileRefresh() {
  return useQuery({
    queryKey: profileKeys.own,
    enabled: useSignedInUser() !== null,
    async queryFn({ signal }) {
      const profile = await api.profile(signal);
      rememberProfile(profile);
      return profile;
    },
  });
}

export async function saveProfile(change: ProfileChange): Promise<void> {
  const profile = await api.changeProfile(change);
  await queryClient.cancelQueries({ queryKey: profileKeys.own });
  rememberProfile(profile);
}

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export function signOut(): void {
  api.signOut().catch(() => undefined);
  endSession();
}

export async function eraseAccount(accountId: string): Promise<void> {
  await api.deleteAccount();
  endSession();
  discardDrafts((draft) => draft.accountId === accountId);
}
