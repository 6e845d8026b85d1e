// Hermes has no Intl.PluralRules, and without it Russian plurals show their raw keys.
import 'intl-pluralrules';
import { numberText, type Language } from '@kvartal/shared';
import { getLocales } from 'expo-localization';
import { createInstance, type Namespace } from 'i18next';
import { useMemo, useSyncExternalStore } from 'react';
import en from './en';
import ru from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const asLanguage = (code?: string | null): Language => (code === 'ru' ? 'ru' : 'en');

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  const codes = getLocales().map(({ languageCode }) => languageCode);
  return asLanguage(codes.find((code) => code === 'ru' || code === 'en'));
}

export const i18n = createInstance();

void i18n.init({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en, ru },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('grouped', (value: number, code) =>
  numberText(value, asLanguage(code)),
);

const currentLanguage = () => asLanguage(i18n.language);

function onLanguageChange(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, currentLanguage);
}

/**
 * In place of react-i18next's hook, which checks at every render whether the texts have loaded,
 * and copies the i18next instance at every mount. A card calls this some twenty times.
 */
export function useTranslation<const Names extends Namespace = 'common'>(names?: Names) {
  const language = useLanguage();
  // The other namespaces are for the compiler: their keys carry a prefix.
  const main = typeof names === 'object' ? names[0] : names;
  return useMemo(() => ({ t: i18n.getFixedT<Names>(language, main as Names) }), [language, main]);
}
