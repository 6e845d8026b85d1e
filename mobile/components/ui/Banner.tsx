import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, size, space, useAppTheme } from '@/constants';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface Action {
  title: string;
  onPress: () => void;
}

interface Props {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ title, detail, tone = 'accent', icon, action, style }: Props) {
  const { colors } = useAppTheme();
  const { ink, ground } = TONES[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[ground] }, style]}
    >
      {icon && <Icon icon={icon} color={ink} size={18} />}
      <View style={styles.text}>
        <Text variant="small" weight="semibold" color={ink}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="body">
            {detail}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} small variant="ghost" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: 12,
    borderRadius: corner.md,
  },
  text: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '50%', marginRight: -12 },
});
