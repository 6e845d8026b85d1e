import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeface, typeScale, useAppTheme, type Palette } from '@/constants';

type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  color?: keyof Palette;
  weight?: keyof typeof typeface;
  /** Digits of one width, for money and columns. */
  tabular?: boolean;
  centered?: boolean;
}

const USUAL_COLOR: Record<Variant, keyof Palette> = {
  display: 'heading',
  title: 'heading',
  heading: 'heading',
  subheading: 'heading',
  body: 'body',
  small: 'body',
  caption: 'secondary',
  label: 'label',
};

export function Text({
  variant = 'body',
  color,
  weight,
  tabular,
  centered,
  style,
  ...rest
}: Props) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles[variant],
        { color: colors[color ?? USUAL_COLOR[variant]] },
        weight && { fontFamily: typeface[weight] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
