import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, size, themedStyles } from '@/constants';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value>({ label, options, value, onChange, style }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="small" weight="bold" color={chosen ? 'onAccent' : 'body'} centered>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: corner.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  // The targets overlap the track's border, so that the whole control is one touch high.
  target: { flexGrow: 1, flexShrink: 1, minHeight: size.touch, margin: -1, padding: 4 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: corner.full,
  },
  chosen: { backgroundColor: colors.accent },
}));
