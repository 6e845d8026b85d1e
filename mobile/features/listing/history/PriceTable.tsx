import { dayText, moneyChangeText, moneyText, percentText, type PriceStep } from '@kvartal/shared';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useListingWords } from '../useListingWords';
import { Folded } from './Folded';
import { causeText, withChanges } from './history-texts';
import { useTableStyles } from './useTableStyles';

/** The chart's steps in words, newest first. */
export function PriceTable({ steps }: { steps: PriceStep[] }) {
  const styles = useTableStyles();
  const words = useListingWords();
  const { t, language } = words;
  return (
    <Folded rows={withChanges(steps).reverse()}>
      {(rows) => (
        <View role="table" aria-label={t('history.table')}>
          {rows.map(({ step, change, pct, afterTypo }, index) => (
            <View key={index} accessible role="row" style={[styles.row, styles.ruled]}>
              <View role="rowheader" style={styles.words}>
                <Text variant="small" weight="semibold" color="heading">
                  {dayText(step.at, language)}
                </Text>
                <Text variant="caption" color={step.likelyTypo ? 'bad' : 'secondary'}>
                  {causeText({ step, afterTypo }, words)}
                </Text>
              </View>
              <View role="cell" style={styles.figures}>
                <Text variant="small" weight="semibold" color="heading" tabular>
                  {step.price === null ? '—' : moneyText(step.price, language)}
                </Text>
                {change !== 0 && (
                  <Text variant="caption" color={change < 0 ? 'good' : 'bad'} tabular>
                    {`${moneyChangeText(change, language)} (${percentText(pct, language)})`}
                  </Text>
                )}
              </View>
            </View>
          ))}
        </View>
      )}
    </Folded>
  );
}
