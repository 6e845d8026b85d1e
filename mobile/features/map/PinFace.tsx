import { numberText, roundedAmountText, type MapCluster } from '@kvartal/shared';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { corner, size, space, themedStyles } from '@/constants';
import { useLanguage } from '@/locales';
import { isOnePlace } from './pins';

const FIXED_TEXT = { variant: 'caption', weight: 'bold', allowFontScaling: false } as const;

/** A price for one place, with how many more homes it has; a count for a wider cluster. */
export function PinFace({ cluster }: { cluster: MapCluster }) {
  const styles = useStyles();
  const language = useLanguage();
  const { count, minPrice, rough } = cluster;
  const mark = rough ? '≈ ' : '';
  return (
    <View style={styles.target}>
      {isOnePlace(cluster) ? (
        <View style={[styles.price, rough && styles.rough]}>
          <Text {...FIXED_TEXT} color={rough ? 'heading' : 'onAccent'}>
            {mark + roundedAmountText(minPrice, language) + (count > 1 ? ` +${count - 1}` : '')}
          </Text>
        </View>
      ) : (
        <View style={[styles.count, rough && styles.rough]}>
          <Text {...FIXED_TEXT} color="heading">
            {mark + numberText(count, language)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  price: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.full,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  count: {
    minWidth: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.full,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  rough: { borderStyle: 'dashed', borderColor: colors.accent, backgroundColor: colors.card },
}));
