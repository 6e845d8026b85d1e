import type { Language } from '../domain/enums.ts';
import { countText, fixedText, NBSP, numberText } from '../domain/numbers.ts';
import { M2_PER_HECTARE, M2_PER_SOTKA } from '../domain/property-types.ts';

const UNITS = {
  en: { m2: 'm²', hectare: 'ha', km: 'km', sotka: ['sotka', 'sotki'] },
  ru: { m2: 'м²', hectare: 'га', km: 'км', sotka: ['сотка', 'сотки', 'соток'] },
} as const;

/** "54.3 m²". */
export function areaText(m2: number, language: Language): string {
  return numberText(m2, language, 2) + NBSP + UNITS[language].m2;
}

/** "8.5 sotki", or "1.2 ha" from a hectare up. */
export function landText(m2: number, language: Language): string {
  return m2 >= M2_PER_HECTARE
    ? numberText(m2 / M2_PER_HECTARE, language, 2) + NBSP + UNITS[language].hectare
    : countText(m2 / M2_PER_SOTKA, UNITS[language].sotka, language, 2);
}

/** "3.0 km", always to one place. */
export function distanceText(km: number, language: Language): string {
  return fixedText(km, language, 1) + NBSP + UNITS[language].km;
}
