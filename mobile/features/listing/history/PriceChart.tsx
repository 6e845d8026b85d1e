import { dayText, priceText, roundedAmountText, type ListingDetail } from '@kvartal/shared';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/ui';
import { corner, space, themedStyles } from '@/constants';
import { useListingWords } from '../useListingWords';
import {
  chartGeometry,
  drawnPrices,
  knownUntil,
  scaleOfLines,
  stepIndexAt,
} from './chart-geometry';
import { ChartDrawing, LETTER_WIDTH } from './ChartDrawing';
import { ChartLegend } from './ChartLegend';
import { causeText } from './history-texts';

const HEIGHT = 210;
/** A line that never moved needs less room. */
const FLAT_HEIGHT = 130;
/** Stands until the chart is measured: what a common phone leaves it. */
const ASSUMED_WIDTH = 324;

export function PriceChart({ listing, fetchedAt }: { listing: ListingDetail; fetchedAt: number }) {
  const styles = useStyles();
  const words = useListingWords();
  const { t, language } = words;
  const [width, setWidth] = useState(ASSUMED_WIDTH);
  const [touched, setTouched] = useState(Infinity);

  const height = new Set(drawnPrices(listing)).size > 1 ? HEIGHT : FLAT_HEIGHT;
  const letters = scaleOfLines(listing).ticks.map(
    (tick) => roundedAmountText(tick, language).length,
  );
  const left = Math.max(0, ...letters) * LETTER_WIDTH + 10;
  const plot = { left, right: width - 7, top: 8, bottom: height - 24 };
  const geometry = chartGeometry(listing, plot, knownUntil(listing, fetchedAt));
  const index = Math.min(touched, geometry.lowest.length - 1);
  const selected = geometry.lowest[index];
  if (!selected) return null;

  const { step } = selected;
  const point = (x: number) => setTouched(stepIndexAt(geometry.lowest, x));
  const follow = ({ nativeEvent }: GestureResponderEvent) => point(nativeEvent.locationX);
  return (
    <>
      <View style={styles.readout} testID="chart-readout">
        <View style={styles.figures}>
          <Text variant="subheading" tabular>
            {step.price === null
              ? t('history.offMarket')
              : priceText(step.price, listing.dealType, language)}
          </Text>
          <Text variant="caption">{dayText(step.at, language)}</Text>
        </View>
        <Text variant="caption" numberOfLines={1}>
          {causeText(step, words)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('history.chart')}
        testID="price-chart"
        style={{ height }}
        // A screen that is covered by another measures zero on the web.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onPointerMove={({ nativeEvent }) => point(nativeEvent.offsetX)}
      >
        <View style={styles.drawing}>
          <ChartDrawing {...{ geometry, width, height, selected }} />
        </View>
      </View>
      <ChartLegend geometry={geometry} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  readout: {
    marginTop: space.xs,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: corner.sm,
    backgroundColor: colors.raised,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  // Touches land on the frame, so their positions are measured from its edge.
  drawing: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
}));
