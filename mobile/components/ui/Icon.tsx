import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { size as sizes, useAppTheme, type Palette } from '@/constants';

interface Props {
  icon: LucideIcon;
  color?: keyof Palette;
  size?: number;
  /** Centres the icon on a line of text this high. */
  height?: number;
  filled?: boolean;
}

const LIKE_A_VIEW = { position: 'relative', flexShrink: 0, pointerEvents: 'none' } as const;

/** A decorative icon: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon(props: Props) {
  const { icon: Glyph, color = 'secondary', size = sizes.icon, height = size, filled } = props;
  const ink = useAppTheme().colors[color];
  const look = { size, height, color: ink, fill: filled ? ink : 'none' };
  if (Platform.OS === 'web') return <Glyph {...look} aria-hidden style={LIKE_A_VIEW} />;
  return (
    <View aria-hidden style={styles.box}>
      <Glyph {...look} />
    </View>
  );
});

const styles = StyleSheet.create({ box: { pointerEvents: 'none' } });
