import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** Longer than the gap in a double tap, and shorter than it takes to read a row and aim at it. */
const GUARD_MS = 600;

interface Props {
  /** What is shown, in order. Adding to its end moves nothing. */
  keys: readonly string[];
  /** It takes the place of something else, so its arrival counts as a move. */
  replacing?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Swallows taps for a moment after its contents move, since they were aimed at what was there before. */
export function ShiftGuard({ keys, replacing = false, style, children }: Props) {
  const order = keys.map((key) => `${key}\n`).join('');
  const [seen, setSeen] = useState({ order, guarded: replacing });
  if (order !== seen.order)
    setSeen({ order, guarded: seen.guarded || !order.startsWith(seen.order) });

  useEffect(() => {
    if (!seen.guarded) return;
    const timer = setTimeout(() => setSeen({ ...seen, guarded: false }), GUARD_MS);
    return () => clearTimeout(timer);
  }, [seen]);

  return (
    <View style={style}>
      {children}
      {/* Android would flatten an empty view away. */}
      {seen.guarded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
