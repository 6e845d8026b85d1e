import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles, typeface, typeScale, type Palette } from '@/constants';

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

export const Text = memo(function Text({
  variant = 'body',
  color,
  weight,
  tabular,
  centered,
  style,
  ...rest
}: Props) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles[variant],
        inks[color ?? USUAL_COLOR[variant]],
        weight && styles[weight],
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
});

// The web makes a class of each style in a sheet, and works out any other at every render.
const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...typeScale,
  regular: { fontFamily: typeface.regular },
  semibold: { fontFamily: typeface.semibold },
  bold: { fontFamily: typeface.bold },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
