import type { ListingSummary, SellerKind } from '@kvartal/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui';
import { space } from '@/constants';

export function SellerBadge({ kind }: { kind: SellerKind }) {
  const { t } = useTranslation();
  return <Badge label={t(`seller.${kind}`)} tone={kind === 'owner' ? 'accent' : 'neutral'} />;
}

export function MarketBadges({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation('listing');
  const { sellerType, sourceCount, daysOnMarket, state } = listing;
  return (
    <View style={styles.badges}>
      <SellerBadge kind={sellerType} />
      {sourceCount > 0 && <Badge label={t('sourceCount', { count: sourceCount })} />}
      {daysOnMarket > 0 && <Badge label={t('daysOnMarket', { count: daysOnMarket })} />}
      {daysOnMarket === 0 && state === 'active' && <Badge label={t('newToday')} tone="good" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
});
