import { StyleSheet, Switch, View } from 'react-native';
import { size, space, useAppTheme } from '@/constants';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const SWITCH_ROOM = 72;

/** A switch whose whole row can be pressed. */
export function Toggle({ label, hint, value, onChange, disabled }: Props) {
  const { colors } = useAppTheme();
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const thumb = { thumbColor: colors.onPlate, activeThumbColor: colors.onPlate };
  return (
    <View>
      <Tappable
        aria-hidden
        tabIndex={-1}
        role="none"
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <Text color="heading">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Tappable>
      <View style={styles.switch}>
        <Switch
          {...thumb}
          aria-label={label}
          accessibilityHint={hint}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingRight: SWITCH_ROOM,
  },
  switch: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
