import { phoneText, priceText, type ListingDetail } from '@kvartal/shared';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { Card, Section, Text } from '@/components/ui';
import { space } from '@/constants';
import { SellerBadge } from '../card/MarketBadges';
import { otherContactOf, sellerText } from '../history/offer-texts';
import { IconLine } from '../IconLine';
import { useListingWords } from '../useListingWords';

export function SellerCard({ listing }: { listing: ListingDetail }) {
  const words = useListingWords();
  const { t, language } = words;
  const { sellerName, contactPhone, phoneListingCount, agencySign, state } = listing;
  const other = otherContactOf(listing);
  return (
    <Card>
      <Section title={t('seller.title')}>
        <View style={styles.name}>
          {sellerName !== null && (
            <Text variant="subheading" style={styles.shrink}>
              {sellerName}
            </Text>
          )}
          <SellerBadge listing={listing} />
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
        {other && (
          <IconLine icon={Info}>
            {t('seller.whosePhone', {
              site: other.sourceSite,
              seller: sellerText(other, words),
              price: priceText(other.believedPrice, listing.dealType, language),
            })}
          </IconLine>
        )}
        {agencySign && <IconLine icon={Info}>{t(`seller.probably.${agencySign}`)}</IconLine>}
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
