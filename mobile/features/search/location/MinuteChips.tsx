import { Chip, ChipGroup } from '@/components/ui';
import { useTranslation } from '@/locales';
import { including } from '../query/edits';

interface Props {
  label: string;
  usual: readonly number[];
  value: number | undefined;
  onPress: (minutes: number) => void;
}

export function MinuteChips({ label, usual, value, onPress }: Props) {
  const { t } = useTranslation('places');
  return (
    <ChipGroup label={label}>
      {including(usual, value).map((count) => (
        <Chip
          key={count}
          single
          label={t('minutes', { count })}
          selected={count === value}
          onPress={() => onPress(count)}
        />
      ))}
    </ChipGroup>
  );
}
