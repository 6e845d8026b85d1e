import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { corner, size, space, themedStyles, typeScale, useAppTheme } from '@/constants';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  error?: string;
  /** Marks the field as wrong when its error is shown elsewhere. */
  invalid?: boolean;
  hint?: string;
  icon?: LucideIcon;
  unit?: string;
  /** A control at the field's end, such as an IconButton. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field(props: TextFieldProps) {
  const { label, labelHidden, error, invalid, hint, icon, unit, accessory, style, ...input } =
    props;
  const styles = useStyles();
  const { colors, scheme } = useAppTheme();
  const [focused, setFocused] = useState(false);
  const wrong = invalid || Boolean(error);
  return (
    <Labelled label={labelHidden ? undefined : label} error={error} hint={hint} style={style}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          wrong && styles.wrong,
          wrong && focused && styles.wrongFocused,
        ]}
      >
        {icon && <Icon icon={icon} size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={wrong}
          placeholderTextColor={colors.label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {unit ? <Text color="secondary">{unit}</Text> : null}
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 12,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  wrong: { borderColor: colors.bad },
  wrongFocused: { boxShadow: `0 0 0 1px ${colors.bad}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.input - 2,
    padding: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.heading,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: 12, textAlignVertical: 'top' },
  accessory: { marginRight: -12 },
}));
