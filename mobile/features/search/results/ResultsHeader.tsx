import { resultOrderSchema } from '@kvartal/shared';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Badge, Select, Skeleton, Text } from '@/components/ui';
import { space } from '@/constants';
import { useServerInfo } from '@/services/server-info';
import { useCatalogueQuery } from '@/stores/query';
import { PointRow } from '../point/PointRow';
import type { PointChoice } from '../point/usePointChoice';
import { QueryChips } from '../QueryChips';
import type { Results } from './useResults';

/** The controls that scroll away with the cards. */
export function ResultsHeader({ results, choice }: { results: Results; choice: PointChoice }) {
  const { t } = useTranslation('search');
  const { sort } = useCatalogueQuery();
  const { total, request } = results;
  const demo = useServerInfo()?.demo;
  return (
    <View style={styles.header}>
      <QueryChips />
      <View style={styles.inset}>
        <View style={styles.summary}>
          <View style={styles.count}>
            <Text role="heading" aria-live="polite" variant="subheading" tabular>
              {total === undefined ? null : t('found', { count: total })}
            </Text>
            {request.isLoading && <Skeleton width={112} height={16} />}
            {demo && <Badge tone="warning" label={t('demo')} />}
          </View>
          <Select
            inline
            icon={ArrowUpDown}
            label={t('sort.label')}
            options={resultOrderSchema.options.map((value) => ({
              value,
              label: t(`sort.${value}`),
            }))}
            value={sort}
            onChange={choice.sortBy}
          />
        </View>
        <PointRow choice={choice} />
        <OfflineBanner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The list is inset for its cards, and the chip rows run to the screen's edge.
  header: { marginHorizontal: -space.sm },
  inset: { gap: space.xs, paddingHorizontal: space.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    flexShrink: 1,
  },
});
