import { moneyChangeText, type Favourite } from '@kvartal/shared';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { RefreshedList } from '@/components/RefreshedList';
import { Banner, EmptyNotice } from '@/components/ui';
import { ListingCard, ListingCardSkeleton } from '@/features/listing';
import { useLanguage } from '@/locales';
import { FavouriteButton } from './FavouriteButton';
import { useFavourites } from './favourites';

function FavouriteCard({ favourite: { listing, priceAtSave } }: { favourite: Favourite }) {
  const { t } = useTranslation(['favourites', 'listing']);
  const language = useLanguage();
  const change = listing.price - priceAtSave;
  const moved = change !== 0 && (
    <Banner
      tone={change < 0 ? 'good' : 'bad'}
      icon={change < 0 ? ArrowDown : ArrowUp}
      title={t('sinceSaving', { change: moneyChangeText(change, language) })}
    />
  );
  const ended = listing.state !== 'active' && (
    <Banner tone="warning" icon={CircleOff} title={t(`listing:state.${listing.state}`)} />
  );
  return (
    <ListingCard
      listing={listing}
      action={<FavouriteButton listing={listing} />}
      footer={
        (ended || moved) && (
          <>
            {ended}
            {moved}
          </>
        )
      }
    />
  );
}

export function FavouriteList() {
  const { t } = useTranslation('favourites');
  const request = useFavourites();
  return (
    <RefreshedList
      request={request}
      rows={request.data ?? []}
      keyOf={({ listingId }) => listingId}
      renderRow={(favourite) => <FavouriteCard favourite={favourite} />}
      skeleton={<ListingCardSkeleton />}
      empty={
        <EmptyNotice
          icon={Heart}
          title={t('empty')}
          message={t('emptyHint')}
          action={{ title: t('toSearch'), onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}
