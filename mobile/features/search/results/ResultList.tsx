import { factsFilteredOn, type FactName } from '@kvartal/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Banner, Icon, loadDeferred, Text } from '@/components/ui';
import { size, space, themedStyles } from '@/constants';
import { FavouriteButton } from '@/features/favourites';
import { ListingCard } from '@/features/listing';
import { useTranslation } from '@/locales';
import type { PointChoice } from '../point/usePointChoice';
import { areaUnitOf } from '../query/ranges';
import { useSentQuery } from '../query/useSentQuery';
import { ResultsFooter } from './ResultsFooter';
import { ResultsHeader } from './ResultsHeader';
import type { ResultRow } from './rows';
import { useReadingOrder } from './useReadingOrder';
import { useResults } from './useResults';
import { useScreenfulFirst } from './useScreenfulFirst';

const LEAST_CARD_WIDTH = 340;
const USUAL_CARD_HEIGHT = 160;
/** Of the bars above and below the cards. */
const CONTROLS_HEIGHT = 210;
/** Time for the first cards to be drawn, before the rest of the app competes with them. */
const FIRST_PAINT_MS = 200;
const CELL_ID = 'result-cell';

export function ResultList({ choice, actions }: { choice: PointChoice; actions: ReactNode }) {
  const styles = useStyles();
  const results = useResults(useSentQuery());
  const { listKey, shown, outdated, request } = results;
  const list = useRef<FlashListRef<ResultRow>>(null);
  const { width, height, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, size.grid);
  const columns = Math.max(1, Math.floor(gridWidth / (LEAST_CARD_WIDTH * Math.max(1, fontScale))));
  const screenful = columns * Math.ceil((height - CONTROLS_HEIGHT) / USUAL_CARD_HEIGHT);
  const { rows, isWhole } = useScreenfulFirst(results.rows, Math.max(columns, screenful), listKey);
  const showPlotM2 = areaUnitOf(shown.types) === 'm2';
  const filteredOn = useMemo(() => factsFilteredOn(shown.filters), [shown]);

  const sortForReading = useReadingOrder(CELL_ID);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);
  useEffect(() => {
    if (request.isPending) return;
    const timer = setTimeout(loadDeferred, FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [request.isPending]);

  return (
    <FlashList
      ref={list}
      testID="results"
      data={rows}
      numColumns={columns}
      // Cells go by position, so that a new search's cards keep the order in which they are read.
      keyExtractor={(_, index) => String(index)}
      getItemType={(row) => row.kind}
      overrideItemLayout={(layout, row) => {
        layout.span = row.kind === 'unplaced' ? columns : 1;
      }}
      renderItem={({ item }) => (
        <View
          testID={CELL_ID}
          aria-busy={outdated}
          style={[styles.cell, outdated && styles.dimmed]}
        >
          <Row row={item} showPlotM2={showPlotM2} filteredOn={filteredOn} />
        </View>
      )}
      // It would follow a card to its place in the next search, instead of starting at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: (width - gridWidth) / 2 + space.sm }}
      ListHeaderComponent={<ResultsHeader results={results} choice={choice} actions={actions} />}
      ListFooterComponent={<ResultsFooter key={listKey} results={results} columns={columns} />}
      onCommitLayoutEffect={sortForReading}
      onEndReached={isWhole ? results.loadMore : undefined}
      onEndReachedThreshold={2}
      refreshing={results.pulled}
      onRefresh={results.refresh}
      style={styles.list}
    />
  );
}

interface RowProps {
  row: ResultRow;
  showPlotM2: boolean;
  filteredOn: readonly FactName[];
}

const Row = memo(function Row({ row, showPlotM2, filteredOn }: RowProps) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  if (row.kind === 'unplaced') {
    return (
      <View style={styles.divider}>
        <Icon icon={MapPinOff} size={16} />
        <Text role="heading" aria-level={2} variant="small" weight="semibold" color="secondary">
          {t('results.unplaced', { count: row.count })}
        </Text>
        <View style={styles.rule} />
      </View>
    );
  }
  return (
    <ListingCard
      listing={row.listing}
      showPlotM2={showPlotM2}
      filteredOn={filteredOn}
      action={<FavouriteButton listing={row.listing} />}
      footer={row.isNew && <Banner tone="good" icon={Sparkles} title={t('results.new')} />}
    />
  );
});

const useStyles = themedStyles((colors) => ({
  list: { flex: 1 },
  cell: { flexGrow: 1, padding: space.xs },
  dimmed: { opacity: 0.45 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
