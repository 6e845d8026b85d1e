import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Palette } from './colors';

const THEMES = {
  dark: { scheme: 'dark', colors: PALETTES.dark },
  light: { scheme: 'light', colors: PALETTES.light },
} as const;

// One subscription for the app. On the web, `useColorScheme` subscribes anew at every render of
// every text, and can miss a change that comes during one.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

/** Dark, unless the system asks for light. */
export function useAppTheme() {
  return useAppearance(({ colorScheme }) => THEMES[colorScheme === 'light' ? 'light' : 'dark']);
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
