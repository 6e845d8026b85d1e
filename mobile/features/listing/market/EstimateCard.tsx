import { priceText, type ListingDetail } from '@kvartal/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Banner, Card, Section, Text } from '@/components/ui';
import { useLanguage, useTranslation } from '@/locales';
import { Comparables } from './Comparables';
import { roughly } from './market-texts';
import { RangeBar } from './RangeBar';

export function EstimateCard({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation('market');
  const language = useLanguage();
  const { estimate, price, priceVerdict, dealType } = listing;
  if (!estimate) return null;
  return (
    <Card testID="estimate-card">
      <Section title={t('estimate.title')}>
        <View>
          <Text variant="caption">{t('estimate.label')}</Text>
          <Text variant="title" tabular testID="estimate-price">
            {`≈\u00a0${priceText(roughly(estimate.price), dealType, language)}`}
          </Text>
        </View>
        <RangeBar estimate={estimate} price={price} verdict={priceVerdict ?? 'within'} />
        {priceVerdict === 'tooGood' && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={t('tooGood.title')}
            detail={t('tooGood.detail')}
          />
        )}
        <Text variant="caption">{t('estimate.basis')}</Text>
        <Comparables homes={estimate.comparables} />
      </Section>
    </Card>
  );
}
