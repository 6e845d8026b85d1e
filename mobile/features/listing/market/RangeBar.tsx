import { moneyText, type PriceEstimate, type PriceVerdict } from '@kvartal/shared';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { corner, themedStyles, useAppTheme } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { VERDICT_INKS } from '../card/Verdict';
import { roughMoneyText } from './market-texts';

const MARKER = 18;

/** From 0 to 1. The range is the bar's middle half, and a price far outside it stays at the end. */
function placeOnBar(price: number, { low, high }: PriceEstimate): number {
  const place = 0.25 + (0.5 * (price - low)) / Math.max(1, high - low);
  return Math.max(0.03, Math.min(0.97, place));
}

interface Props {
  estimate: PriceEstimate;
  price: number;
  verdict: PriceVerdict;
}

export function RangeBar({ estimate, price, verdict }: Props) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { t } = useTranslation('market');
  const language = useLanguage();
  const low = roughMoneyText(estimate.low, language);
  const high = roughMoneyText(estimate.high, language);
  const place = placeOnBar(price, estimate);
  const ink = VERDICT_INKS[verdict];
  return (
    <View
      accessible
      role="img"
      aria-label={t('estimate.range', { low, high, price: moneyText(price, language) })}
    >
      <View style={styles.row}>
        <View style={{ flexGrow: place }} />
        <Text variant="caption" weight="semibold" color={ink}>
          {t('estimate.thisPrice')}
        </Text>
        <View style={{ flexGrow: 1 - place }} />
      </View>
      <View style={styles.bar}>
        <View style={styles.track}>
          <View style={styles.range} />
        </View>
        <View style={[styles.tick, { left: `${100 * placeOnBar(estimate.price, estimate)}%` }]} />
        <View style={[styles.marker, { left: `${100 * place}%`, backgroundColor: colors[ink] }]} />
      </View>
      <View style={styles.row}>
        {[low, high].map((end, index) => (
          <Text key={index} variant="small" tabular centered style={styles.end}>
            {end}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  end: { flex: 1 },
  bar: { height: MARKER + 4, justifyContent: 'center' },
  track: { alignItems: 'center', borderRadius: corner.full, backgroundColor: colors.skeleton },
  range: {
    width: '50%',
    height: 8,
    borderRadius: corner.full,
    backgroundColor: colors.accent,
    opacity: 0.5,
  },
  tick: { position: 'absolute', width: 2, height: 14, backgroundColor: colors.secondary },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: corner.full,
    borderWidth: 3,
    borderColor: colors.card,
  },
}));
