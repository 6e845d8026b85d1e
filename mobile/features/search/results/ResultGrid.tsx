import { factsFilteredOn } from '@kvartal/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { size, space } from '@/constants';
import { areaUnitOf } from '../query/ranges';
import { CELL_ID, ResultCell } from './ResultCell';
import { ResultsFooter } from './ResultsFooter';
import type { ResultRow } from './rows';
import { useReadingOrder } from './useReadingOrder';
import type { Results } from './useResults';
import { useScreenfulFirst } from './useScreenfulFirst';

const LEAST_CARD_WIDTH = 340;
const USUAL_CARD_HEIGHT = 160;
/** Of the bars above and below the cards. */
const CONTROLS_HEIGHT = 210;

interface Props extends Pick<
  Results,
  'rows' | 'shown' | 'listKey' | 'pulled' | 'refresh' | 'loadMore'
> {
  header: ReactElement;
}

/** The list measures every card at each render, so no prop changes until a search is answered. */
export const ResultGrid = memo(function ResultGrid({ header, shown, listKey, ...results }: Props) {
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
        <ResultCell row={item} showPlotM2={showPlotM2} filteredOn={filteredOn} />
      )}
      // It would follow a card to its place in the next search, instead of starting at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: (width - gridWidth) / 2 + space.sm }}
      ListHeaderComponent={header}
      ListFooterComponent={<ResultsFooter key={listKey} columns={columns} />}
      onCommitLayoutEffect={sortForReading}
      onEndReached={isWhole ? results.loadMore : undefined}
      onEndReachedThreshold={2}
      refreshing={results.pulled}
      onRefresh={results.refresh}
      style={styles.list}
    />
  );
});

const styles = StyleSheet.create({ list: { flex: 1 } });
