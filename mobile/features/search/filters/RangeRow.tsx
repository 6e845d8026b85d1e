import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Labelled, useSettled } from '@/components/ui';
import { space } from '@/constants';
import { useTranslation } from '@/locales';
import type { DraftProblem } from './draft';

/** A maximum is below the minimum for its first few digits, so the error waits for a pause. */
const ERROR_AFTER_MS = 700;

interface Props {
  label: string;
  problem?: DraftProblem;
  /** Both, unless given. */
  ends?: readonly ('Min' | 'Max')[];
  renderEnd: (end: 'Min' | 'Max', invalid: boolean) => ReactNode;
  /** Stands in the row, after the fields. */
  beside?: ReactNode;
  children?: ReactNode;
}

export function RangeRow({
  label,
  problem,
  ends = ['Min', 'Max'],
  renderEnd,
  beside,
  children,
}: Props) {
  const { t } = useTranslation('search');
  const shown = useSettled(problem, ERROR_AFTER_MS) && problem;
  return (
    <Labelled label={label} error={shown && t(`problems.${shown}`)}>
      <View style={styles.row}>
        {ends.map((end) => (
          <View key={end} style={styles.end}>
            {renderEnd(end, Boolean(shown))}
          </View>
        ))}
        {beside}
      </View>
      {children}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  end: { flex: 1 },
});
