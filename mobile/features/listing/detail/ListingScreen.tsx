import {
  dayText,
  listingTitle,
  priceText,
  propertyKindText,
  Refusal,
  uncheckedSince,
  type ListingDetail,
  type ListingSummary,
} from '@kvartal/shared';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { RefreshNotice } from '@/components/RefreshNotice';
import { Banner, EmptyNotice, IconButton, Loadable, Screen, Skeleton } from '@/components/ui';
import { corner } from '@/constants';
import { useTranslation } from '@/locales';
import { HistoryCard } from '../history/HistoryCard';
import { inTableOrder } from '../history/offer-texts';
import { SourcesCard } from '../history/SourcesCard';
import { TimelineCard } from '../history/TimelineCard';
import { LocationCard } from '../location/LocationCard';
import { BuildingCard } from '../market/BuildingCard';
import { EstimateCard } from '../market/EstimateCard';
import { originalLinkOf, shareListing } from '../outside-actions';
import { listingDetailOptions, tappedSummaryOptions } from '../queries';
import { dotted, useListingWords } from '../useListingWords';
import { ContactBar } from './ContactBar';
import { DescriptionCard } from './DescriptionCard';
import { FactsCard } from './FactsCard';
import { Gallery, GALLERY_RATIO } from './Gallery';
import { HeaderCard } from './HeaderCard';
import { OriginalButton } from './OriginalButton';
import { SellerCard } from './SellerCard';

interface Props {
  id: string;
  /** The header's buttons that belong to other features. */
  actions: (listing: ListingSummary) => ReactNode;
}

export function ListingScreen({ id, actions }: Props) {
  const { t, language } = useListingWords();
  const request = useQuery(listingDetailOptions(id));
  const tapped = useQuery(tappedSummaryOptions(id));
  if (request.error instanceof Refusal && request.error.code === 'notFound') return <GoneScreen />;

  const listing = request.data ?? tapped.data;
  const isPublic = listing && listing.state !== 'draft' && listing.state !== 'hidden';
  return (
    <Screen
      back
      title={listing ? propertyKindText(listing.propertyType, language) : t('title')}
      actions={
        isPublic && (
          <>
            <ShareButton listing={listing} />
            {actions(listing)}
          </>
        )
      }
      footer={request.data && mainActionOf(request.data)}
    >
      <RefreshNotice request={request} onRetry={() => void request.refetch()} />
      {listing && <Overview listing={listing} />}
      <Loadable request={request} skeleton={<DetailSkeleton withPhoto={!listing} />}>
        {(detail) => (
          <>
            <EstimateCard listing={detail} />
            <HistoryCard listing={detail} fetchedAt={request.dataUpdatedAt} />
            <SourcesCard listing={detail} />
            <FactsCard listing={detail} />
            <DescriptionCard text={detail.description} />
            <LocationCard listing={detail} />
            <BuildingCard listing={detail} />
            <SellerCard listing={detail} />
            <TimelineCard listing={detail} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}

/** Call, or with no phone the cheapest advert that may still be up. */
function mainActionOf(listing: ListingDetail): ReactNode {
  const { contactPhone, sources } = listing;
  if (contactPhone) return <ContactBar listing={listing} phone={contactPhone} />;
  for (const offer of inTableOrder(sources)) {
    const link = (offer.active || offer.lapsed) && originalLinkOf(offer);
    if (link) return <OriginalButton site={offer.sourceSite} link={link} />;
  }
  return undefined;
}

/** The part that a summary is enough for. */
function Overview({ listing }: { listing: ListingSummary }) {
  const { t, language } = useListingWords();
  const { state, lapsed } = listing;
  const checkedAt = uncheckedSince(listing);
  return (
    <>
      {checkedAt !== null && (
        <Banner
          tone="warning"
          icon={ClockAlert}
          title={t('unchecked.title', { date: dayText(checkedAt, language) })}
          detail={t(lapsed ? 'unchecked.lapsed' : 'unchecked.detail')}
        />
      )}
      {state !== 'active' && (
        <Banner
          tone="warning"
          icon={EyeOff}
          title={t(`state.${state}`)}
          detail={t(`stateDetail.${state}`)}
        />
      )}
      <Gallery photos={listing.photos} state={listing.state} />
      <HeaderCard listing={listing} />
    </>
  );
}

function ShareButton({ listing }: { listing: ListingSummary }) {
  const { t, language } = useListingWords();
  const { id, price, dealType } = listing;
  const headline = dotted([listingTitle(listing, language), priceText(price, dealType, language)]);
  return (
    <IconButton icon={Share} label={t('share')} onPress={() => void shareListing(id, headline)} />
  );
}

function DetailSkeleton({ withPhoto }: { withPhoto: boolean }) {
  return (
    <>
      {withPhoto && (
        <Skeleton width="100%" aspectRatio={GALLERY_RATIO} borderRadius={corner.card} />
      )}
      <Skeleton width="100%" height={280} borderRadius={corner.card} />
    </>
  );
}

function GoneScreen() {
  const { t } = useTranslation(['listing', 'common']);
  return (
    <Screen back title={t('title')}>
      <EmptyNotice
        icon={SearchX}
        title={t('gone.title')}
        message={t('gone.message')}
        action={{ title: t('common:notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
