import type { TextStyle } from 'react-native';

/** Each weight is its own family: Android cannot pick a weight out of a loaded font. */
export const typeface = {
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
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
