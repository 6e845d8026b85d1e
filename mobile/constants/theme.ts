import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './colors';

const THEMES = {
  dark: { scheme: 'dark', colors: PALETTES.dark },
  light: { scheme: 'light', colors: PALETTES.light },
} as const;

/** Dark, unless the system asks for light. */
export function useAppTheme() {
  return useColorScheme() === 'light' ? THEMES.light : THEMES.dark;
}

/** Builds a style sheet once per palette, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(describe(PALETTES.dark)),
    light: StyleSheet.create(describe(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[useAppTheme().scheme];
  };
}
