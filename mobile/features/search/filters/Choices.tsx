import { Chip, ChipGroup, Labelled } from '@/components/ui';

interface Props<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  isChosen: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

export function Choices<Value extends string | number | boolean>(props: Props<Value>) {
  const { label, labelHidden, values, labelOf, isChosen, onPress } = props;
  return (
    <Labelled label={labelHidden ? undefined : label}>
      <ChipGroup label={label}>
        {values.map((value) => (
          <Chip
            key={String(value)}
            label={labelOf(value)}
            selected={isChosen(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </ChipGroup>
    </Labelled>
  );
}
