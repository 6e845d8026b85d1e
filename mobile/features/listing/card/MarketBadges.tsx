import { dayText, uncheckedSince, type ListingSummary } from '@kvartal/shared';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { StyleSheet, View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import { space } from '@/constants';
import { useTranslation } from '@/locales';
import { dotted, useListingWords } from '../useListingWords';
import { shortMoneyText } from './card-texts';

/** An owner who asks more than the headline has that price beside the badge. */
export function SellerBadge({ listing: { sellerType, ownerPrice } }: { listing: ListingSummary }) {
  const { language } = useListingWords();
  const kind = useTranslation().t(`seller.${sellerType}`);
  return (
    <Badge
      label={dotted([kind, ownerPrice ? shortMoneyText(ownerPrice, language) : null])}
      tone={sellerType === 'owner' ? 'accent' : 'neutral'}
    />
  );
}

/** Nobody knows whether a listing that goes unchecked is still on the market. */
function TimeBadge({ listing }: { listing: ListingSummary }) {
  const { t, language } = useListingWords();
  const { daysOnMarket, state } = listing;
  const checkedAt = uncheckedSince(listing);
  if (checkedAt !== null) {
    const label = t('unchecked.title', { date: dayText(checkedAt, language) });
    return <Badge label={label} tone="warning" icon={ClockAlert} />;
  }
  if (daysOnMarket > 0)
    return <Text variant="caption">{t('daysOnMarket', { count: daysOnMarket })}</Text>;
  return state === 'active' && <Badge label={t('newToday')} tone="good" />;
}

export function MarketBadges({ listing }: { listing: ListingSummary }) {
  const { t } = useListingWords();
  const { sourceCount } = listing;
  return (
    <View style={styles.badges}>
      <SellerBadge listing={listing} />
      {sourceCount > 0 && <Text variant="caption">{t('sourceCount', { count: sourceCount })}</Text>}
      <TimeBadge listing={listing} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 2,
    marginTop: space.xs,
  },
});
