import { dayText, priceText, roundedAmountText, type ListingDetail } from '@kvartal/shared';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/ui';
import { corner, space, themedStyles } from '@/constants';
import { MarketReadout } from '../market/MarketReadout';
import { useListingWords } from '../useListingWords';
import { chartGeometry, knownUntil, monthAt, scaleOfLines, stepIndexAt } from './chart-geometry';
import { ChartDrawing, LETTER_WIDTH } from './ChartDrawing';
import { ChartLegend } from './ChartLegend';
import { causeText } from './history-texts';

const HEIGHT = 210;
/** Stands until the chart is measured: what a common phone leaves it. */
const ASSUMED_WIDTH = 324;

export function PriceChart({ listing, fetchedAt }: { listing: ListingDetail; fetchedAt: number }) {
  const styles = useStyles();
  const words = useListingWords();
  const { t, language } = words;
  const [width, setWidth] = useState(ASSUMED_WIDTH);
  const [touchedX, setTouchedX] = useState(Infinity);

  const until = knownUntil(listing, fetchedAt);
  const letters = scaleOfLines(listing, until).ticks.map(
    (tick) => roundedAmountText(tick, language).length,
  );
  const left = Math.max(0, ...letters) * LETTER_WIDTH + 10;
  const plot = { left, right: width - 7, top: 8, bottom: HEIGHT - 24 };
  const geometry = chartGeometry(listing, plot, until);
  const selected = geometry.lowest[stepIndexAt(geometry.lowest, touchedX)];
  if (!selected) return null;

  const { step } = selected;
  const follow = ({ nativeEvent }: GestureResponderEvent) => setTouchedX(nativeEvent.locationX);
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
        {geometry.market.length > 0 && <MarketReadout month={monthAt(geometry, touchedX)} />}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('history.chart')}
        testID="price-chart"
        style={{ height: HEIGHT }}
        // A screen that is covered by another measures zero on the web.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onPointerMove={({ nativeEvent }) => setTouchedX(nativeEvent.offsetX)}
      >
        <View style={styles.drawing}>
          <ChartDrawing {...{ geometry, width, selected }} height={HEIGHT} />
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
