import { Refusal, type ProfileChange, type UserProfile } from '@kvartal/shared';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-cache';
import { unlessGone } from '@/services/retries';
import {
  endSession,
  forgetDeletedAccount,
  rememberProfile,
  useSessionStore,
  useSignedInUser,
} from '@/stores/session';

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

export async function saveProfile(change: ProfileChange): Promise<UserProfile> {
  const profile = await api.changeProfile(change);
  await queryClient.cancelQueries({ queryKey: profileKeys.own });
  rememberProfile(profile);
  return profile;
}

/** Few, since the keychain takes about 2 KB. */
const MAX_SIGNED_OUT = 10;

/** Works offline too: the device stops using the token now, and `revokeSignedOut` tells the server. */
export function signOut(): void {
  const { token, signedOut } = useSessionStore.getState();
  if (token) useSessionStore.setState({ signedOut: [...signedOut, token].slice(-MAX_SIGNED_OUT) });
  endSession();
}

export async function revokeSignedOut(token: string): Promise<void> {
  const ended = await api.signOut(token).then(
    () => true,
    (error: unknown) => error instanceof Refusal && error.code === 'unauthenticated',
  );
  if (ended)
    useSessionStore.setState(({ signedOut }) => ({
      signedOut: signedOut.filter((other) => other !== token),
    }));
}

export async function eraseAccount(): Promise<void> {
  await unlessGone(api.deleteAccount(), 'accountDeleted');
  forgetDeletedAccount();
}
