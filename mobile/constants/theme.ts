import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { createStore } from 'zustand';
import { PALETTES, type Palette } from './colors';

const THEMES = {
  dark: { scheme: 'dark', colors: PALETTES.dark },
  light: { scheme: 'light', colors: PALETTES.light },
} as const;

/** Dark, unless the system asks for light. */
const themeOf = (scheme: string | null | undefined) =>
  THEMES[scheme === 'light' ? 'light' : 'dark'];

// One subscription for the app. On the web, `useColorScheme` subscribes anew at every render of
// every text, and can miss a change that comes during one.
const theme = createStore(() => themeOf(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) => theme.setState(themeOf(colorScheme), true));

export function useAppTheme() {
  return useSyncExternalStore(theme.subscribe, theme.getState);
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
