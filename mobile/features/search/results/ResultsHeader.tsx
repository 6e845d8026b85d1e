import { resultOrderSchema, type ResultOrder } from '@kvartal/shared';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RefreshNotice } from '@/components/RefreshNotice';
import { Select, Skeleton, Text } from '@/components/ui';
import { space } from '@/constants';
import { useTranslation } from '@/locales';
import { useServerInfo } from '@/services/server-info';
import { useCatalogueQuery } from '@/stores/query';
import { CommuteSheet } from '../location/CommuteSheet';
import { PointRow } from '../point/PointRow';
import type { PointChoice } from '../point/usePointChoice';
import { QueryChips } from '../QueryChips';
import type { Results } from './useResults';

interface Props {
  results: Results;
  choice: PointChoice;
  /** Buttons that act on the whole search. */
  actions: ReactNode;
}

/** The controls that scroll away with the cards. */
export function ResultsHeader({ results, choice, actions }: Props) {
  const { t } = useTranslation('search');
  const { sort, filters } = useCatalogueQuery();
  const [asksForWork, setAsksForWork] = useState(false);
  const { total, request, outdated } = results;
  const { demo, metro } = useServerInfo() ?? {};
  const orders = resultOrderSchema.options.filter(
    (order) => order !== 'commute' || metro === 'graph' || order === sort,
  );
  const sortBy = (order: ResultOrder) =>
    order === 'commute' && !filters.commute?.length ? setAsksForWork(true) : choice.sortBy(order);
  return (
    <View style={styles.header}>
      <QueryChips />
      <View style={styles.inset}>
        <View style={styles.line}>
          <View style={styles.summary}>
            <View style={styles.count}>
              {request.isLoading && <Skeleton width={112} height={22} />}
              {total !== undefined && (
                <Text
                  role="heading"
                  aria-live="polite"
                  variant="small"
                  weight="bold"
                  color={outdated ? 'label' : 'heading'}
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
            </View>
            <Select
              inline
              icon={ArrowUpDown}
              label={t('sort.label')}
              options={orders.map((value) => ({
                value,
                label: t(`sort.${value}`),
              }))}
              value={sort}
              onChange={sortBy}
            />
          </View>
          {actions}
        </View>
        <PointRow choice={choice} />
        {total !== undefined && <RefreshNotice request={request} onRetry={results.refresh} />}
      </View>
      <CommuteSheet open={asksForWork} onClose={() => setAsksForWork(false)} />
    </View>
  );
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
