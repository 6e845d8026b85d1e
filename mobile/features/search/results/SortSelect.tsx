import { resultOrderSchema, type ResultOrder } from '@kvartal/shared';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { Select } from '@/components/ui';
import { useTranslation } from '@/locales';
import { useServerInfo } from '@/services/server-info';
import { currentQuery, useQueryPart } from '@/stores/query';
import type { PointChoice } from '../point/usePointChoice';

interface Props {
  choice: PointChoice;
  /** The time to work was chosen, and the search has no workplace. */
  onNeedsWorkplace: () => void;
}

export function SortSelect({ choice, onNeedsWorkplace }: Props) {
  const { t } = useTranslation('search');
  const sort = useQueryPart((query) => query.sort);
  const hasGraph = useServerInfo()?.metro === 'graph';
  const orders = resultOrderSchema.options.filter(
    (order) => order !== 'commute' || hasGraph || order === sort,
  );
  const sortBy = (order: ResultOrder) =>
    order === 'commute' && !currentQuery().filters.commute?.length
      ? onNeedsWorkplace()
      : choice.sortBy(order);
  return (
    <Select
      inline
      icon={ArrowUpDown}
      label={t('sort.label')}
      options={orders.map((value) => ({ value, label: t(`sort.${value}`) }))}
      value={sort}
      onChange={sortBy}
    />
  );
}
