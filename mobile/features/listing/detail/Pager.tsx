import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from './pager-props';

export function Pager({ onPageChange, children }: PagerProps) {
  return (
    <PagerView
      style={styles.fill}
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
    >
      {children.map((child) => (
        // Android would flatten a page that draws nothing itself, and the pager would lose it.
        <View key={child.key} collapsable={false}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
