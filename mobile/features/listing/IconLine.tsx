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
const LINE_HEIGHT = typeScale.small.lineHeight;

/** Small text, with an icon of its colour beside the first line. */
export function IconLine({ icon, mark, color = 'secondary', ...text }: Props) {
  return (
    <View style={styles.line}>
      {mark ? (
        <View style={styles.mark}>{mark}</View>
      ) : (
        <Icon icon={icon} color={color} size={ICON_SIZE} height={LINE_HEIGHT} />
      )}
      <Text variant="small" color={color} {...text} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, flexShrink: 1 },
  mark: { width: ICON_SIZE, alignItems: 'center', height: LINE_HEIGHT, justifyContent: 'center' },
  text: { flexShrink: 1 },
});
