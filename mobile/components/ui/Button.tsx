import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, size, space, useAppTheme, type Palette } from '@/constants';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

type Variant = 'primary' | 'secondary' | 'ghost' | 'danger';
type Color = keyof Palette;

const LOOKS: Record<Variant, { ink: Color; ground?: Color; outline?: Color }> = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'link', outline: 'accent' },
  ghost: { ink: 'link' },
  danger: { ink: 'bad', outline: 'bad' },
};

interface Props extends Omit<TappableProps, 'children'> {
  title: string;
  variant?: Variant;
  small?: boolean;
  icon?: LucideIcon;
  loading?: boolean;
}

export function Button(props: Props) {
  const { title, variant = 'primary', small, icon, loading, disabled, style, ...rest } = props;
  const { colors } = useAppTheme();
  const { ink, ground, outline } = LOOKS[variant];
  return (
    <Tappable
      {...rest}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.pill,
        small && styles.small,
        ground && { backgroundColor: colors[ground] },
        outline && { borderWidth: 1, borderColor: colors[outline] },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={small ? 18 : size.icon} />
      )}
      <Text variant={small ? 'small' : 'body'} weight="bold" color={ink} style={styles.title}>
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.full,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.md },
  title: { flexShrink: 1, textAlign: 'center' },
});
