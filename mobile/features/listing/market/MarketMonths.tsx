import { distanceText, moneyText, monthText, type MarketLine } from '@kvartal/shared';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { Folded } from '../Folded';
import { dotted } from '../useListingWords';
import { useTableStyles } from '../useTableStyles';
import { roughMoneyText } from './market-texts';

const MONTHS_AT_FIRST = 2;

/** The figures behind the market's line, newest first. They stand where there is no chart, too. */
export function MarketMonths({ market }: { market: MarketLine }) {
  const table = useTableStyles();
  const { t } = useTranslation('market');
  const language = useLanguage();
  const { homeCount, cutCount, radiusKm, months } = market;
  const distance = distanceText(Math.max(0.1, radiusKm), language);
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" aria-level={3} variant="subheading">
          {t('line.title')}
        </Text>
        <Text variant="small" testID="market-counts">
          {`${t('line.seen', { count: homeCount, distance })}; `}
          {cutCount > 0 ? t('line.cut', { count: cutCount }) : t('line.noCuts')}
        </Text>
      </View>
      {months.length > 0 && (
        <>
          <Folded rows={[...months].reverse()} atFirst={MONTHS_AT_FIRST}>
            {(shown) => (
              <View role="table" aria-label={t('line.table')}>
                {shown.map((month) => (
                  <View key={month.month} accessible role="row" style={[table.row, table.ruled]}>
                    <View role="rowheader" style={table.words}>
                      <Text variant="small" weight="semibold" color="heading">
                        {monthText(month.month, language)}
                      </Text>
                      <Text variant="caption">
                        {dotted([
                          t('line.homes', { count: month.homeCount }),
                          month.cutCount > 0 && t('line.cut', { count: month.cutCount }),
                        ])}
                      </Text>
                    </View>
                    <View role="cell" style={table.figures}>
                      <Text variant="small" weight="semibold" color="heading" tabular>
                        {roughMoneyText(month.price, language)}
                      </Text>
                      <Text variant="caption" tabular>
                        {t('line.perM2', { price: moneyText(month.pricePerM2, language) })}
                      </Text>
                    </View>
                  </View>
                ))}
              </View>
            )}
          </Folded>
          <Text variant="caption">{t('line.method')}</Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm } });
