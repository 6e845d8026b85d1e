import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { corner, space, useAppTheme } from '@/constants';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { colors } = useAppTheme();
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Icon icon={icon} color={ink} size={14} />}
      <Text variant="caption" weight="semibold" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.sm,
  },
  label: { flexShrink: 1 },
});
