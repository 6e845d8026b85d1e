import { Select } from '@/components/ui';
import { useTranslation } from '@/locales';
import { including } from '../query/edits';
import type { FilterForm } from './form';
import { RangeRow } from './RangeRow';

const FLOORS = Array.from({ length: 100 }, (_, index) => index + 1);

export function FloorRow({ form: { picked, problems, pick } }: { form: FilterForm }) {
  const { t } = useTranslation('search');
  const name = t('filters.floor');
  return (
    <RangeRow
      label={name}
      problem={problems.floor}
      renderEnd={(end) => {
        const value = picked[`floor${end}`];
        const word = t(end === 'Min' ? 'filters.from' : 'filters.to');
        const floors = including(FLOORS, value).map((floor) => ({
          value: floor,
          label: `${word} ${floor}`,
        }));
        return (
          <Select
            labelHidden
            label={t(end === 'Min' ? 'filters.min' : 'filters.max', { name })}
            placeholder={word}
            options={[{ value: undefined, label: t('filters.any') }, ...floors]}
            value={value}
            onChange={(floor) => pick({ [`floor${end}`]: floor })}
          />
        );
      }}
    />
  );
}
