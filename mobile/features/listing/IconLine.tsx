import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { typeScale } from '@/constants';

interface Props extends ComponentProps<typeof Text> {
  icon: LucideIcon;
  /** Stands in the icon's place. */
  mark?: ReactNode;
}

const ICON_SIZE = 15;

/** Small text, with an icon of its colour beside the first line. */
export function IconLine({ icon, mark, color = 'secondary', ...text }: Props) {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>{mark || <Icon icon={icon} color={color} size={ICON_SIZE} />}</View>
      <Text variant="small" color={color} {...text} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, flexShrink: 1 },
  icon: {
    width: ICON_SIZE,
    alignItems: 'center',
    height: typeScale.small.lineHeight,
    justifyContent: 'center',
  },
  text: { flexShrink: 1 },
});
