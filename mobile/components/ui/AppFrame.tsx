import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useAppTheme } from '@/constants';
import { deviceLanguage, i18n } from '@/locales';
import { useQueryRestored } from '@/stores/query';
import { GestureRoot } from './gestures';
import { ToastHost } from './Toast';

const FONTS = { SourceSans3_400Regular, SourceSans3_600SemiBold, SourceSans3_700Bold };
const FILL = { flex: 1 };

void SplashScreen.preventAutoHideAsync();

/** What every screen stands on: fonts, language, theme, gestures and toasts. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { colors, scheme } = useAppTheme();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  // A browser redraws text when its font arrives, so there the first search need not wait.
  const canDraw = fontsLoaded || fontError !== null || Platform.OS === 'web';
  const ready = useQueryRestored() && canDraw;
  useDeviceLanguage();

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);

  if (!ready) return null;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...base.colors,
    primary: colors.link,
    background: colors.page,
    card: colors.card,
    text: colors.heading,
    border: colors.divider,
  };
  return (
    <GestureRoot style={FILL}>
      <ThemeProvider value={{ ...base, colors: navigationColors }}>{children}</ThemeProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ToastHost />
    </GestureRoot>
  );
}

/** Android changes its language without restarting the app. */
function useDeviceLanguage() {
  const locales = useLocales();
  useEffect(() => {
    const language = deviceLanguage();
    if (language !== i18n.language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [locales]);
}
