import {
  dayText,
  moneyChangeText,
  priceText,
  propertyKindText,
  type Favourite,
  type GoneFavourite,
} from '@kvartal/shared';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Heart from 'lucide-react-native/icons/heart';
import { RefreshedList } from '@/components/RefreshedList';
import { Banner, EmptyNotice } from '@/components/ui';
import { useAction } from '@/components/useAction';
import { ListingCard, ListingCardSkeleton } from '@/features/listing';
import { useLanguage, useTranslation } from '@/locales';
import { FavouriteButton } from './FavouriteButton';
import { isListed, useWishedFavourites, wishFavourite } from './favourites';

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

function GoneNotice({ favourite }: { favourite: GoneFavourite }) {
  const { t } = useTranslation('favourites');
  const language = useLanguage();
  const { listingId, propertyType, dealType, priceAtSave, savedAt } = favourite;
  const removal = useAction(() => wishFavourite(listingId, false));
  return (
    <Banner
      tone="warning"
      icon={CircleOff}
      title={t('gone.title')}
      detail={t('gone.detail', {
        kind: propertyKindText(propertyType, language),
        day: dayText(savedAt, language),
        price: priceText(priceAtSave, dealType, language),
      })}
      action={{ title: t('gone.remove'), onPress: () => removal.mutate() }}
    />
  );
}

export function FavouriteList() {
  const { t } = useTranslation('favourites');
  const { request, rows } = useWishedFavourites();
  return (
    <RefreshedList
      request={request}
      rows={rows}
      keyOf={({ listingId }) => listingId}
      renderRow={(favourite) =>
        isListed(favourite) ? (
          <FavouriteCard favourite={favourite} />
        ) : (
          <GoneNotice favourite={favourite} />
        )
      }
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
