import { phoneText, type ListingDetail } from '@kvartal/shared';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Section, Text } from '@/components/ui';
import { space } from '@/constants';
import { IconLine } from '../card/IconLine';
import { SellerBadge } from '../card/MarketBadges';

export function SellerCard({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation('listing');
  const { sellerName, sellerType, contactPhone, phoneListingCount, state } = listing;
  return (
    <Card>
      <Section title={t('seller.title')}>
        <View style={styles.name}>
          {sellerName !== null && (
            <Text variant="subheading" style={styles.shrink}>
              {sellerName}
            </Text>
          )}
          <SellerBadge kind={sellerType} />
        </View>
        {contactPhone ? (
          <Text variant="heading" tabular selectable>
            {phoneText(contactPhone)}
          </Text>
        ) : (
          <Text variant="small" color="secondary">
            {t(state === 'active' ? 'seller.noPhone' : 'seller.phoneWithheld')}
          </Text>
        )}
        {phoneListingCount !== null && (
          <IconLine icon={Info}>{t('seller.manyListings', { count: phoneListingCount })}</IconLine>
        )}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
});
