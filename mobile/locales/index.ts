// Hermes has no Intl.PluralRules, and without it Russian plurals show their raw keys.
import 'intl-pluralrules';
import { numberText, type Language } from '@kvartal/shared';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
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

void i18n.use(initReactI18next).init({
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

export function useLanguage(): Language {
  return asLanguage(useTranslation().i18n.language);
}
