import { StyleSheet, View } from 'react-native';
import { FailureNotice, Loadable, SlowNotice, Text } from '@/components/ui';
import { space } from '@/constants';
import { ListingCardSkeleton } from '@/features/listing';
import { useTranslation } from '@/locales';
import { NothingFound } from './NothingFound';
import { useListResults } from './results-context';

/** What follows the cards, or stands in for them: loading, failed, empty or ended. */
export function ResultsFooter({ columns }: { columns: number }) {
  const { t } = useTranslation('search');
  const { request, rows, outdated } = useListResults();
  const retryPage = () => void request.fetchNextPage();

  const skeletons = (
    <View style={styles.skeletons}>
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} style={styles.column}>
          <ListingCardSkeleton />
          {rows.length === 0 && <ListingCardSkeleton />}
        </View>
      ))}
    </View>
  );

  const afterCards = () => {
    if (outdated) return rows.length === 0 && skeletons;
    if (rows.length === 0) return <NothingFound />;
    if (!request.hasNextPage) {
      return (
        <Text variant="caption" centered>
          {t('results.end')}
        </Text>
      );
    }
    if (request.isFetchNextPageError && !request.isFetching) {
      return <FailureNotice error={request.error} onRetry={retryPage} />;
    }
    // A skeleton pulses out of sight too, and in a browser that keeps the page busy.
    return (
      request.isFetchingNextPage && (
        <>
          <SlowNotice onRetry={retryPage} />
          {skeletons}
        </>
      )
    );
  };

  return (
    <View style={styles.footer}>
      <Loadable request={request} skeleton={skeletons}>
        {afterCards}
      </Loadable>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: space.xs, paddingBottom: space.lg },
  skeletons: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1, gap: space.sm },
});
