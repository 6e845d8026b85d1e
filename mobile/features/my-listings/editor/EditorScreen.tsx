import { refusal } from '@kvartal/shared';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { Loadable, Screen, Skeleton } from '@/components/ui';
import { SignInInvitation } from '@/features/account';
import { useTranslation } from '@/locales';
import { api } from '@/services/api';
import type { ListingDraft } from '@/stores/draft-schema';
import { useDraftStore } from '@/stores/drafts';
import { useSessionStore } from '@/stores/session';
import { randomId } from '../random-id';
import { caughtUp } from './draft-edits';
import { toDraftValues } from './draft-values';
import { EditorForm } from './EditorForm';

interface Target {
  accountId: string;
  draftId?: string;
  listingId?: string;
}

function blankDraft(accountId: string, id: string): ListingDraft {
  const values = toDraftValues({ contactPhone: useSessionStore.getState().user?.phone });
  return {
    id,
    accountId,
    listingId: null,
    published: false,
    values,
    photos: [],
    base: {},
    sent: {},
  };
}

function draftOnDevice({ accountId, draftId, listingId }: Target): ListingDraft | undefined {
  const stored = useDraftStore
    .getState()
    .drafts.find(
      (draft) =>
        draft.accountId === accountId &&
        (draftId ? draft.id === draftId : draft.listingId === listingId),
    );
  if (stored || !draftId) return stored;
  return blankDraft(accountId, draftId);
}

/** Edits start from the server's copy as it is now, never from a cached one. */
async function draftFromServer({ accountId, listingId = '' }: Target, signal: AbortSignal) {
  const listing = await api.listing(listingId, signal);
  if (listing.ownerUserId !== accountId) throw refusal('notYours');
  return caughtUp({ ...blankDraft(accountId, listingId), values: toDraftValues({}) }, listing);
}

function OpenedEditor(target: Target) {
  const { t } = useTranslation('myListings');
  const [onDevice] = useState(() => draftOnDevice(target));
  const request = useQuery({
    queryKey: ['editor-start', target],
    queryFn: ({ signal }) => draftFromServer(target, signal),
    enabled: !onDevice,
    staleTime: 'static',
    gcTime: 0,
  });
  const draft = onDevice ?? request.data;
  if (draft) return <EditorForm draft={draft} />;
  return (
    <Screen back title={t('editTitle')}>
      <Loadable request={request} skeleton={<Skeleton height={280} />}>
        {() => null}
      </Loadable>
    </Screen>
  );
}

/** `?draft=` opens or starts a draft on the device, and `?listing=` edits one on the server. */
export function EditorScreen() {
  const { t } = useTranslation('myListings');
  const { draft, listing } = useLocalSearchParams<{ draft?: string; listing?: string }>();
  // The account, not the user, so that the form outlasts an expired session.
  const accountId = useSessionStore((session) => session.accountId);
  if (!accountId) {
    return (
      <Screen back title={t('newListing')} scroll={false}>
        <SignInInvitation icon={SquarePen} title={t('guest')} message={t('guestHint')} />
      </Screen>
    );
  }
  if (!draft && !listing)
    return <Redirect href={{ pathname: '/editor', params: { draft: randomId() } }} />;
  return (
    <OpenedEditor
      key={`${accountId} ${draft} ${listing}`}
      accountId={accountId}
      draftId={draft}
      listingId={listing}
    />
  );
}
