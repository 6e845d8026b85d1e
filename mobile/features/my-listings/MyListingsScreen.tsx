import type { OwnSummary } from '@kvartal/shared';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { RefreshedList } from '@/components/RefreshedList';
import { Button, EmptyNotice, Screen } from '@/components/ui';
import { SignInInvitation, whenSignedIn } from '@/features/account';
import { ListingCardSkeleton } from '@/features/listing';
import { useTranslation } from '@/locales';
import type { ListingDraft } from '@/stores/draft-schema';
import { useDraftStore } from '@/stores/drafts';
import { useSignedInUser } from '@/stores/session';
import { isDraftOf, useOwnListings } from './own-listings';
import { OwnActions } from './OwnActions';
import { OwnRow, type OwnEntry } from './OwnRow';
import { randomId } from './random-id';

function entriesOf(listings: OwnSummary[], drafts: ListingDraft[]): OwnEntry[] {
  const isListed = (draft: ListingDraft) => listings.some((listing) => isDraftOf(draft, listing));
  return [
    ...drafts.filter((draft) => !isListed(draft)).map((draft) => ({ draft })),
    ...listings.map((listing) => ({
      listing,
      draft: drafts.find((draft) => isDraftOf(draft, listing)),
    })),
  ];
}

function OwnList({ accountId }: { accountId: string }) {
  const { t } = useTranslation('myListings');
  const request = useOwnListings();
  const drafts = useDraftStore().drafts.filter((draft) => draft.accountId === accountId);
  // The entry outlives its menu, which still needs it while it closes.
  const [menu, setMenu] = useState<{ entry: OwnEntry; open: boolean }>();
  return (
    <>
      <RefreshedList
        request={request}
        rows={entriesOf(request.data ?? [], drafts)}
        keyOf={({ listing, draft }) => (listing ? listing.id : draft.id)}
        renderRow={(entry) => (
          <OwnRow entry={entry} onPress={() => setMenu({ entry, open: true })} />
        )}
        skeleton={<ListingCardSkeleton />}
        empty={<EmptyNotice icon={Building} title={t('empty')} message={t('emptyHint')} />}
      />
      {menu && <OwnActions {...menu} onClose={() => setMenu({ ...menu, open: false })} />}
    </>
  );
}

const startListing = () => router.push({ pathname: '/editor', params: { draft: randomId() } });

export function MyListingsScreen() {
  const { t } = useTranslation('myListings');
  const user = useSignedInUser();
  const footer = (
    <Button
      title={t('newListing')}
      icon={Plus}
      variant={user ? 'primary' : 'secondary'}
      onPress={() => whenSignedIn(startListing)}
    />
  );
  return (
    <Screen title={t('title')} scroll={false} footer={footer}>
      {user ? (
        <OwnList key={user.id} accountId={user.id} />
      ) : (
        <SignInInvitation icon={Building} title={t('guest')} message={t('guestHint')} />
      )}
    </Screen>
  );
}
