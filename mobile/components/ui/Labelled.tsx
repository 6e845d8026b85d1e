import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants';
import { Text } from './Text';

interface Props {
  label?: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A form row: the label above a control, and its error or hint below. */
export function Labelled({ label, error, hint, style, children }: Props) {
  return (
    <View style={[styles.row, style]}>
      {label ? (
        <Text variant="small" weight="semibold" color="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs } });
