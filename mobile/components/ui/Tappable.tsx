import { createContext, useContext, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type ViewProps } from 'react-native';
import { GesturePressable } from './gestures';

export const InsideSheet = createContext(false);

export interface TappableProps extends Omit<ViewProps, 'hitSlop'> {
  onPress: () => void;
  disabled?: boolean;
  children?: ReactNode;
}

/** The base of everything that can be pressed. It dims under the finger. */
export function Tappable({ onPress, disabled, style, role = 'button', ...rest }: TappableProps) {
  const insideSheet = useContext(InsideSheet);
  const props = {
    ...rest,
    role,
    disabled,
    onPress: () => onPress(),
    style: ({ pressed }: { pressed: boolean }) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ],
  };
  if (!insideSheet || Platform.OS !== 'android') return <Pressable {...props} />;

  // On Android, Modalize's gesture handlers swallow the presses of React Native's own Pressable.
  // This one hands its props straight to a native view, which does not read `aria-*`.
  return (
    <GesturePressable
      {...props}
      accessibilityLabel={rest['aria-label']}
      accessibilityState={{ checked: rest['aria-checked'], busy: rest['aria-busy'], disabled }}
      importantForAccessibility={rest['aria-hidden'] ? 'no-hide-descendants' : 'auto'}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
