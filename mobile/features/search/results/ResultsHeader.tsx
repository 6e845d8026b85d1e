import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RefreshNotice } from '@/components/RefreshNotice';
import { Skeleton, Text } from '@/components/ui';
import { space } from '@/constants';
import { useTranslation } from '@/locales';
import { useServerInfo } from '@/services/server-info';
import { CommuteSheet } from '../location/CommuteSheet';
import { PointRow } from '../point/PointRow';
import type { PointChoice } from '../point/usePointChoice';
import { QueryChips } from '../QueryChips';
import { useListResults } from './results-context';
import { SortSelect } from './SortSelect';

interface Props {
  choice: PointChoice;
  /** Buttons that act on the whole search. */
  actions: ReactNode;
}

/** The controls that scroll away with the cards. Each follows the search by itself. */
export function ResultsHeader({ choice, actions }: Props) {
  const [asksForWork, setAsksForWork] = useState(false);
  return (
    <View style={styles.header}>
      <QueryChips />
      <View style={styles.inset}>
        <View style={styles.line}>
          <View style={styles.summary}>
            <View style={styles.count}>
              <ResultCount />
            </View>
            <SortSelect choice={choice} onNeedsWorkplace={() => setAsksForWork(true)} />
          </View>
          {actions}
        </View>
        <PointRow choice={choice} />
        <StaleNotice />
      </View>
      <CommuteSheet open={asksForWork} onClose={() => setAsksForWork(false)} />
    </View>
  );
}

function ResultCount() {
  const { t } = useTranslation('search');
  const { total, request, dimmed } = useListResults();
  const demo = useServerInfo()?.demo;
  return (
    <>
      {request.isLoading && <Skeleton width={112} height={22} />}
      {total !== undefined && (
        <Text
          role="heading"
          aria-live="polite"
          variant="small"
          weight="bold"
          color={dimmed ? 'label' : 'heading'}
          tabular
        >
          {t('found', { count: total })}
        </Text>
      )}
      {demo && (
        <Text variant="label" color="warning">
          {t('demo')}
        </Text>
      )}
    </>
  );
}

function StaleNotice() {
  const { total, request, refresh } = useListResults();
  return total !== undefined && <RefreshNotice request={request} onRetry={refresh} />;
}

const styles = StyleSheet.create({
  // The list is inset for its cards, and the chip rows run to the screen's edge.
  header: { marginHorizontal: -space.sm },
  inset: { gap: space.xs, paddingHorizontal: space.md },
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  // A long count wraps sooner than it pushes the sort to a line of its own.
  count: { flexGrow: 1, flexBasis: 100, paddingVertical: 2 },
});
