import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const onWeb = Platform.OS === 'web';

/**
 * On the web a stack hides the screen behind with `display: none`, where a list measures itself as
 * empty and loses its place, and tabs leave theirs within the keyboard's reach. So screens are
 * pushed as transparent ones, and those behind are made invisible, which keeps their layout.
 */
export const STACK_PRESENTATION = onWeb ? 'transparentModal' : 'card';

/** A navigator's `screenLayout`. */
export function layOutScreen({ children }: { children: ReactElement }) {
  return onWeb ? <InvisibleBehind>{children}</InvisibleBehind> : children;
}

function InvisibleBehind({ children }: { children: ReactNode }) {
  return <View style={[styles.fill, !useIsFocused() && styles.invisible]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  invisible: { visibility: 'hidden' },
});
