import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { corner, size, space, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Makes the chip a choice. Without it, the chip is a button. */
  selected?: boolean;
  /** The choice excludes the others of its group. */
  single?: boolean;
  /** Pressing the chip takes it away. */
  removable?: boolean;
  icon?: LucideIcon;
}

export function Chip({ label, onPress, selected, single, removable, icon }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const choiceRole = single ? 'radio' : 'checkbox';
  const restingInk = removable ? 'link' : 'body';
  const ink = selected ? 'onAccent' : restingInk;
  return (
    <Tappable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      aria-label={removable ? t('removeNamed', { name: label }) : label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, removable && styles.removable, selected && styles.selected]}>
        {icon && <Icon icon={icon} color={ink} size={16} />}
        <Text variant="small" weight="semibold" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {removable && <Icon icon={X} color={ink} size={14} />}
      </View>
    </Tappable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

interface RowProps {
  label: string;
  onScroll?: (offset: number) => void;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** Chips on one line that scrolls from edge to edge of the screen. */
export function ChipRow({ label, onScroll, ...rest }: RowProps) {
  const styles = useStyles();
  return (
    <ScrollView
      {...rest}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.x)}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.chip,
    minWidth: size.touch,
    paddingHorizontal: 12,
    borderRadius: corner.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  removable: { backgroundColor: colors.accentTint, borderColor: colors.cardBorder },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: space.sm, paddingHorizontal: space.md },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
