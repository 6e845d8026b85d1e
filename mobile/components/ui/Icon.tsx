import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { size as sizes, useAppTheme, type Palette } from '@/constants';

interface Props {
  icon: LucideIcon;
  color?: keyof Palette;
  size?: number;
  filled?: boolean;
}

/** A decorative icon: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon(props: Props) {
  const { icon: Glyph, color = 'secondary', size = sizes.icon, filled } = props;
  const ink = useAppTheme().colors[color];
  return (
    <View aria-hidden style={styles.box}>
      <Glyph size={size} color={ink} fill={filled ? ink : 'none'} />
    </View>
  );
});

const styles = StyleSheet.create({ box: { pointerEvents: 'none' } });
