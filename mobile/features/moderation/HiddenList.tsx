import { useQuery } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import { RefreshedList } from '@/components/RefreshedList';
import { Button, EmptyNotice } from '@/components/ui';
import { useAction } from '@/components/useAction';
import { useUndoToast } from '@/components/useUndoToast';
import { ListingCard, ListingCardSkeleton } from '@/features/listing';
import { useTranslation } from '@/locales';
import { hiddenOptions, moderate } from './queue';

function UnhideButton({ listingId }: { listingId: string }) {
  const { t } = useTranslation('moderation');
  const undoToast = useUndoToast();
  const { mutate, isPending } = useAction(async () => {
    await moderate(listingId, 'unhide');
    undoToast(t('done.unhide'), () => moderate(listingId, 'hide'));
  });
  return (
    <Button
      small
      title={t('unhide')}
      variant="secondary"
      loading={isPending}
      onPress={() => mutate()}
    />
  );
}

export function HiddenList() {
  const { t } = useTranslation('moderation');
  const request = useQuery(hiddenOptions);
  return (
    <RefreshedList
      request={request}
      rows={request.data ?? []}
      keyOf={({ id }) => id}
      renderRow={(listing) => (
        <ListingCard listing={listing} footer={<UnhideButton listingId={listing.id} />} />
      )}
      skeleton={<ListingCardSkeleton />}
      empty={<EmptyNotice icon={Eye} title={t('noneHidden')} message={t('noneHiddenHint')} />}
    />
  );
}
