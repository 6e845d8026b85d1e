import type { LucideIcon } from 'lucide-react-native';
import { corner, size, themedStyles, type Palette } from '@/constants';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  color?: keyof Palette;
  filled?: boolean;
  /** `plate` sits on a photo, and `raised` on a page or a map. */
  ground?: 'plate' | 'raised';
}

export function IconButton({ icon, label, color, filled, ground, style, ...rest }: Props) {
  const styles = useStyles();
  const ink = color ?? (ground === 'plate' ? 'onPlate' : 'heading');
  return (
    <Tappable {...rest} aria-label={label} style={[styles.round, ground && styles[ground], style]}>
      <Icon icon={icon} color={ink} filled={filled} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  round: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
  },
  plate: { backgroundColor: colors.plate },
  raised: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
}));
