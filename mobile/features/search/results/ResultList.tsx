import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Banner, Icon, Text } from '@/components/ui';
import { size, space, themedStyles } from '@/constants';
import { FavouriteButton } from '@/features/favourites';
import { ListingCard } from '@/features/listing';
import type { PointChoice } from '../point/usePointChoice';
import { areaUnitOf } from '../query/ranges';
import { useFilteredFacts } from '../query/useFilteredFacts';
import { useSentQuery } from '../query/useSentQuery';
import { ResultsFooter } from './ResultsFooter';
import { ResultsHeader } from './ResultsHeader';
import type { ResultRow } from './rows';
import { useReadingOrder } from './useReadingOrder';
import { useResults } from './useResults';

const LEAST_CARD_WIDTH = 340;
const CELL_ID = 'result-cell';

export function ResultList({ choice }: { choice: PointChoice }) {
  const styles = useStyles();
  const sent = useSentQuery();
  const results = useResults(sent);
  const list = useRef<FlashListRef<ResultRow>>(null);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, size.grid);
  const columns = Math.max(1, Math.floor(gridWidth / (LEAST_CARD_WIDTH * Math.max(1, fontScale))));
  const showPlotM2 = areaUnitOf(sent.types) === 'm2';
  const { listKey } = results;

  const sortForReading = useReadingOrder(CELL_ID);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);

  return (
    <FlashList
      ref={list}
      testID="results"
      data={results.rows}
      numColumns={columns}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      overrideItemLayout={(layout, row) => {
        layout.span = row.kind === 'unplaced' ? columns : 1;
      }}
      renderItem={({ item }) => <Row row={item} showPlotM2={showPlotM2} />}
      // It would follow a card to its place in the next search, instead of starting at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: (width - gridWidth) / 2 + space.sm }}
      ListHeaderComponent={<ResultsHeader results={results} choice={choice} />}
      ListFooterComponent={<ResultsFooter key={listKey} results={results} columns={columns} />}
      onCommitLayoutEffect={sortForReading}
      onEndReached={results.loadMore}
      onEndReachedThreshold={2}
      refreshing={results.pulled}
      onRefresh={results.refresh}
      style={styles.list}
    />
  );
}

const Row = memo(function Row({ row, showPlotM2 }: { row: ResultRow; showPlotM2: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const filteredOn = useFilteredFacts();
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
    <View testID={CELL_ID} style={styles.cell}>
      <ListingCard
        listing={row.listing}
        showPlotM2={showPlotM2}
        filteredOn={filteredOn}
        action={<FavouriteButton listing={row.listing} />}
        footer={row.isNew && <Banner tone="good" icon={Sparkles} title={t('results.new')} />}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  list: { flex: 1 },
  cell: { flexGrow: 1, padding: space.sm },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
