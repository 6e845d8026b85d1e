import { Picker } from '@react-native-picker/picker';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, size, space, themedStyles, typeScale } from '@/constants';
import { useTranslation } from '@/locales';
import { Button } from './Button';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import type { Choice } from './Segmented';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  /** Shown while the value is undefined, in place of that option's label. */
  placeholder?: string;
  /** Drawn as a line of text, with no box and no visible label. */
  inline?: boolean;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** One choice from a list, made in the platform's own picker. */
export function Select<Value>(props: Props<Value>) {
  const { label, options, value, onChange, error, labelHidden, placeholder, inline, icon, style } =
    props;
  const styles = useStyles();
  const index = options.findIndex((option) => option.value === value);
  const unset = value === undefined && placeholder !== undefined;
  const boxInk = unset ? 'label' : 'heading';
  const Control = Platform.OS === 'ios' ? WheelInSheet : Dropdown;
  const choose = (chosenIndex: number) => {
    const chosen = options[chosenIndex];
    if (chosen && chosenIndex !== index) onChange(chosen.value);
  };
  return (
    <Labelled label={inline || labelHidden ? undefined : label} error={error} style={style}>
      <Control label={label} names={options.map((o) => o.label)} index={index} onChoose={choose}>
        <View style={[styles.face, !inline && styles.box, Boolean(error) && styles.wrong]}>
          {icon && <Icon icon={icon} size={16} color={inline ? 'link' : 'secondary'} />}
          <Text
            variant={inline ? 'small' : 'body'}
            weight={inline ? 'semibold' : 'regular'}
            color={inline ? 'link' : boxInk}
            numberOfLines={1}
            style={styles.value}
          >
            {unset ? placeholder : options[index]?.label}
          </Text>
          <Icon icon={ChevronDown} size={16} color={inline ? 'link' : 'secondary'} />
        </View>
      </Control>
    </Labelled>
  );
}

interface ControlProps {
  label: string;
  names: string[];
  index: number;
  onChoose: (index: number) => void;
  children: ReactNode;
}

const pickerItems = (names: string[]) =>
  names.map((name, index) => <Picker.Item key={name} label={name} value={index} />);

/** Android and the web open a menu of their own, so an unseen picker lies over our face. */
function Dropdown({ label, names, index, onChoose, children }: ControlProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={focused && styles.focused}>
      <View aria-hidden>{children}</View>
      <Picker
        // The Android picker ignores `aria-label`.
        accessibilityLabel={label}
        prompt={label}
        selectedValue={index}
        onValueChange={(_, chosen) => onChoose(chosen)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.unseen}
      >
        {pickerItems(names)}
      </Picker>
    </View>
  );
}

/** iOS has only the wheel, which needs room. The choice counts when the sheet has closed. */
function WheelInSheet({ label, names, index, onChoose, children }: ControlProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [turnedTo, setTurnedTo] = useState(index);
  const show = () => {
    setTurnedTo(index);
    setOpen(true);
  };
  const cancel = () => {
    setTurnedTo(index);
    setOpen(false);
  };
  return (
    <>
      <Tappable aria-label={label} aria-valuetext={names[index]} onPress={show}>
        {children}
      </Tappable>
      <Sheet
        open={open}
        title={label}
        onClose={cancel}
        onClosed={() => onChoose(turnedTo)}
        footer={<Button title={t('done')} onPress={() => setOpen(false)} />}
      >
        <Picker
          selectedValue={turnedTo}
          onValueChange={(_, chosen) => setTurnedTo(chosen)}
          itemStyle={styles.wheel}
        >
          {pickerItems(names)}
        </Picker>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  face: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.touch },
  box: {
    minHeight: size.input,
    paddingHorizontal: 12,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.raised,
  },
  wrong: { borderColor: colors.bad },
  focused: { borderRadius: corner.input, boxShadow: `0 0 0 2px ${colors.accent}` },
  value: { flexGrow: 1, flexShrink: 1 },
  unseen: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    // Android's accessibility services skip a fully transparent view.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    // Smaller text makes Safari zoom the page.
    fontSize: typeScale.body.fontSize,
  },
  wheel: { color: colors.heading, fontSize: typeScale.heading.fontSize },
}));
