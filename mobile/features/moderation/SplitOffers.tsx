import type { SourceOffer } from '@kvartal/shared';
import { useQuery } from '@tanstack/react-query';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState } from 'react';
import { Button, ConfirmPrompt, Loadable, Skeleton, Text, toast } from '@/components/ui';
import { useAction } from '@/components/useAction';
import { listingDetailOptions } from '@/features/listing';
// Not through the feature's index, all of which the web app loads before its first card.
import { useTranslation } from '@/locales';
import { OfferColumns } from '../listing/history/OfferColumns';
import { api } from '@/services/api';
import { refreshCatalogue } from '@/services/query-cache';

/** Lets a moderator compare a listing's offers, and move one that is for another home. */
export function SplitOffers({ listingId }: { listingId: string }) {
  const { t } = useTranslation('moderation');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="ghost"
        icon={Columns2}
        title={t('split.compare')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && <Comparison listingId={listingId} />}
    </>
  );
}

function Comparison({ listingId }: { listingId: string }) {
  const { t } = useTranslation('moderation');
  const request = useQuery({ ...listingDetailOptions(listingId), staleTime: 0 });
  const [chosen, setChosen] = useState<SourceOffer | null>(null);
  const { mutate, isPending } = useAction(async ({ id }: SourceOffer) => {
    try {
      await api.splitOffer(listingId, id);
      toast(t('split.done'));
    } finally {
      // After a refusal or a lost answer too, the offers may no longer be those on the screen.
      setChosen(null);
      refreshCatalogue();
    }
  });
  const splitButton = (offer: SourceOffer) => (
    <Button
      small
      variant="secondary"
      title={t('split.action')}
      aria-label={t('split.actionOn', { site: offer.sourceSite })}
      onPress={() => setChosen(offer)}
    />
  );
  return (
    <>
      <Loadable request={request} skeleton={<Skeleton width="100%" height={240} />}>
        {({ sources }) =>
          sources.length > 1 ? (
            <OfferColumns offers={sources} action={splitButton} />
          ) : (
            <Text variant="small">{t('split.single')}</Text>
          )
        }
      </Loadable>
      <ConfirmPrompt
        open={chosen !== null}
        title={t('split.title', { site: chosen?.sourceSite ?? '' })}
        message={t('split.message')}
        confirmTitle={t('split.action')}
        loading={isPending}
        onConfirm={() => chosen && mutate(chosen)}
        onCancel={() => setChosen(null)}
      />
    </>
  );
}
