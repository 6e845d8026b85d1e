import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useAppTheme } from '@/constants';
import { useTranslation } from '@/locales';
import { pointPath, type ChartGeometry } from './chart-geometry';

const SITE_INKS = ['warning', 'heading', 'good'] as const;
const SITE_DASHES = [undefined, '5 3', '2 2', '9 3 2 3'];
/** The lowest price is always some site's, so it is wide and pale enough for that line to show on it. */
const BAND = { strokeWidth: 8, strokeOpacity: 0.5 };

/** Sites differ by dash as well as colour, and twelve pass before a look repeats. */
export function useLineLooks({ sites }: ChartGeometry) {
  const { colors } = useAppTheme();
  const overlaid = sites.length > 0;
  return {
    lowest: { fill: 'none', stroke: colors.accent, ...(overlaid ? BAND : { strokeWidth: 3 }) },
    point: { fill: 'none', stroke: colors.accent, strokeWidth: 2 },
    market: {
      fill: 'none',
      stroke: colors.secondary,
      strokeWidth: 2.5,
      strokeDasharray: '0.1 5',
      strokeLinecap: 'round' as const,
    },
    gap: { stroke: colors.skeleton, strokeWidth: 12 },
    unchecked: { stroke: colors.warningTint, strokeWidth: 12 },
    site: (index: number) => ({
      fill: 'none',
      stroke: colors[SITE_INKS[index % SITE_INKS.length] ?? 'label'],
      strokeWidth: 1.4,
      strokeDasharray: SITE_DASHES[index % SITE_DASHES.length],
    }),
  };
}

export function ChartLegend({ geometry }: { geometry: ChartGeometry }) {
  const { lowest, sites, unchecked, market } = geometry;
  const { t } = useTranslation(['listing', 'market']);
  const looks = useLineLooks(geometry);
  const entries = [
    sites.length + market.length > 0 && {
      name: t(sites.length > 0 ? 'history.lowest' : 'market:line.thisHome'),
      look: looks.lowest,
    },
    ...sites.map(({ name }, index) => ({ name, look: looks.site(index) })),
    market.length > 0 && { name: t('market:line.legend'), look: looks.market },
    lowest.some(({ y }) => y === null) && { name: t('history.offMarket'), look: looks.gap },
    unchecked.length > 0 && { name: t('history.unchecked'), look: looks.unchecked },
    lowest.some(({ step }) => step.reported) && {
      name: t('history.reported'),
      look: { ...looks.point, d: pointPath(9, 6, 3.5, true) },
    },
  ].filter((entry) => entry !== false);
  if (entries.length === 0) return null;
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ name, look }) => (
        <View key={name} style={styles.entry}>
          <Svg width={18} height={12}>
            <Path d="M0 6H18" {...look} />
          </Svg>
          <Text variant="caption" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
