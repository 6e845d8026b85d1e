import { Platform, type TextStyle } from 'react-native';

/** A browser draws in the fallback until the font arrives. Phones take a single name. */
const family = (name: string) => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

/** Each weight is its own family: Android cannot pick a weight out of a loaded font. */
export const typeface = {
  regular: family('SourceSans3_400Regular'),
  semibold: family('SourceSans3_600SemiBold'),
  bold: family('SourceSans3_700Bold'),
} as const;

export const typeScale = {
  display: { fontFamily: typeface.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: typeface.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: typeface.semibold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: typeface.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: typeface.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: typeface.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
