import { monthText, type MarketMonth } from '@kvartal/shared';
import { Text } from '@/components/ui';
import { useLanguage, useTranslation } from '@/locales';
import { dotted } from '../useListingWords';
import { roughMoneyText } from './market-texts';

/** It keeps its line for a month with no figure, so that the chart does not jump under a finger. */
export function MarketReadout({ month }: { month: MarketMonth | undefined }) {
  const { t } = useTranslation('market');
  const language = useLanguage();
  return (
    <Text variant="caption" color="body" numberOfLines={1} tabular>
      {month
        ? dotted([
            t('line.readout', {
              count: month.homeCount,
              price: roughMoneyText(month.price, language),
            }),
            monthText(month.month, language),
          ])
        : t('line.tooFew')}
    </Text>
  );
}
