import { createContext, useContext, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type ViewProps } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';

export const InsideSheet = createContext(false);

export interface TappableProps extends Omit<ViewProps, 'hitSlop'> {
  onPress: () => void;
  disabled?: boolean;
  children?: ReactNode;
}

/** The base of everything that can be pressed. It dims under the finger. */
export function Tappable({ onPress, disabled, style, role = 'button', ...rest }: TappableProps) {
  // On Android, Modalize's gesture handlers swallow the presses of React Native's own Pressable.
  const Base = useContext(InsideSheet) && Platform.OS === 'android' ? GesturePressable : Pressable;
  return (
    <Base
      {...rest}
      role={role}
      aria-disabled={disabled}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }: { pressed: boolean }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
