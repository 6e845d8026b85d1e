import {
  areaText,
  FACTS,
  moneyText,
  numberText,
  type FactName,
  type FactUnit,
  type FactValue,
  type Language,
} from '@kvartal/shared';
import { i18n } from './index';

/** A fact's word for `key` in the locale's `facts` file, or undefined if it has none. */
export function factWord(fact: FactName, key: string, language: Language): string | undefined {
  return i18n.getResource(language, 'facts', `${fact}.${key}`) as string | undefined;
}

export const factLabel = (fact: FactName, language: Language) => factWord(fact, 'label', language)!;

/** Years and quarters have none. */
export function factUnitText(unit: FactUnit, language: Language): string | undefined {
  if (unit === 'year' || unit === 'quarter') return undefined;
  return i18n.getFixedT(language, 'listing')(`facts.unit.${unit}`);
}

export function factNumberText(unit: FactUnit, value: number, language: Language): string {
  if (unit === 'm2') return areaText(value, language);
  if (unit === 'roubles') return moneyText(value, language);
  const sign = factUnitText(unit, language);
  if (!sign) return String(value);
  return (
    numberText(value, language, unit === 'km' ? 1 : 2) + (unit === 'percent' ? '' : '\u00a0') + sign
  );
}

/** A value without its fact's name: "10 m²", "Brick", "No lift". */
export function factValueText(fact: FactName, value: FactValue, language: Language): string {
  const row = FACTS[fact];
  if (row.kind === 'number') return factNumberText(row.unit, Number(value), language);
  if (row.kind === 'flag') return factWord(fact, value ? 'yes' : 'no', language)!;
  return row.kind === 'choice' ? factWord(fact, String(value), language)! : String(value);
}

/** A value that reads alone: "Kitchen 10 m²", "No fee", "Brick". */
export function factPhrase(fact: FactName, value: FactValue, language: Language): string {
  const text = factValueText(fact, value, language);
  if (FACTS[fact].kind !== 'number') return text;
  return (
    (value === 0 && factWord(fact, 'zero', language)) || `${factLabel(fact, language)} ${text}`
  );
}
