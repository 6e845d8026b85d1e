import type { Language } from './enums.ts';

/** Keeps a number and its unit on one line. */
export const NBSP = '\u00a0';

const SEPARATORS = {
  en: { group: ',', decimal: '.' },
  ru: { group: NBSP, decimal: ',' },
};

/** Grouped digits with at most `decimals` places. Written without Intl, which differs by phone. */
export function numberText(value: number, language: Language, decimals = 0): string {
  return fixedText(value, language, decimals, 0);
}

/** As `numberText`, keeping trailing zeros up to `minDecimals` places. */
export function fixedText(
  value: number,
  language: Language,
  decimals: number,
  minDecimals = decimals,
): string {
  const { group, decimal } = SEPARATORS[language];
  const scaled = Math.round(Math.abs(value) * 10 ** decimals);
  const [whole = '', places = ''] = (scaled / 10 ** decimals).toFixed(decimals).split('.');
  const fraction = places.replace(/0+$/, '').padEnd(minDecimals, '0');
  const sign = value < 0 && scaled > 0 ? '−' : '';
  return sign + whole.replace(/\B(?=(\d{3})+$)/g, group) + (fraction && decimal + fraction);
}

/** The size of a change, without its sign. A real change never reads as 0%. */
export function percentText(pct: number, language: Language): string {
  const size = Math.abs(pct);
  return size < 0.05 ? `<${numberText(0.1, language, 1)}%` : `${numberText(size, language, 1)}%`;
}

/** A noun after 1, after 2 and after 5, as in сотка, сотки, соток. English uses the first two. */
export type NounForms = readonly [one: string, few: string, many?: string];

/** A number with its noun in the form that agrees with the number as shown. */
export function countText(
  value: number,
  [one, few, many = few]: NounForms,
  language: Language,
  decimals = 0,
): string {
  const shown = Math.round(value * 10 ** decimals) / 10 ** decimals;
  const last = shown % 100 >= 11 && shown % 100 <= 14 ? 0 : shown % 10;
  const russian =
    !Number.isInteger(shown) || (last >= 2 && last <= 4) ? few : last === 1 ? one : many;
  const english = shown === 1 ? one : few;
  return numberText(shown, language, decimals) + NBSP + (language === 'ru' ? russian : english);
}

export function toHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
