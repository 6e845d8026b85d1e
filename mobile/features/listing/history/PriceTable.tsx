import { dayText, moneyChangeText, moneyText, percentText, type PriceEvent } from '@kvartal/shared';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { Folded } from '../Folded';
import { useListingWords } from '../useListingWords';
import { useTableStyles } from '../useTableStyles';
import { changeText, newestFirst } from './history-texts';

/** Every price that every site has shown, newest first. */
export function PriceTable({ events }: { events: PriceEvent[] }) {
  const { t } = useListingWords();
  return (
    <Folded rows={newestFirst(events)}>
      {(rows) => (
        <View role="table" aria-label={t('history.table')}>
          {rows.map((event) => (
            <PriceRow key={event.id} event={event} />
          ))}
        </View>
      )}
    </Folded>
  );
}

function PriceRow({ event }: { event: PriceEvent }) {
  const styles = useTableStyles();
  const words = useListingWords();
  const { language } = words;
  const { at, newPrice, change, suspect } = event;
  const pct = (100 * change) / (newPrice - change);
  return (
    <View accessible role="row" style={[styles.row, styles.ruled]}>
      <View role="rowheader" style={styles.words}>
        <Text variant="small" weight="semibold" color="heading">
          {dayText(at, language)}
        </Text>
        <Text variant="caption" color={suspect ? 'warning' : 'secondary'}>
          {changeText(event, words)}
        </Text>
      </View>
      <View role="cell" style={styles.figures}>
        <Text variant="small" weight="semibold" color={suspect ? 'warning' : 'heading'} tabular>
          {moneyText(newPrice, language)}
        </Text>
        {change !== 0 && (
          <Text variant="caption" color={change < 0 ? 'good' : 'bad'} tabular>
            {`${moneyChangeText(change, language)} (${percentText(pct, language)})`}
          </Text>
        )}
      </View>
    </View>
  );
}
