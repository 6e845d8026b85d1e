import {
  areaText,
  FACTS,
  landText,
  M2_PER_SOTKA,
  moneyText,
  MONTHS_PER_YEAR,
  numberText,
  PROPERTY_KIND_RULES,
  RANGE_FACTS,
  shortAmountText,
  type Language,
  type PropertyKind,
  type RangeFact,
  type RangeName,
  type SearchScope,
} from '@kvartal/shared';
import { factLabel, factNumberText, factUnitText } from '@/locales/fact-texts';
import { i18n } from '@/locales';

export function areaUnitOf(types: readonly PropertyKind[]): 'm2' | 'sotka' {
  const inSotki = (type: PropertyKind) => PROPERTY_KIND_RULES[type].areaUnit === 'sotka';
  return types.length > 0 && types.every(inSotki) ? 'sotka' : 'm2';
}

/** The unit price that people who look for these types compare. */
export function rateOf({ dealType, types }: SearchScope): 'm2' | 'sotka' | 'm2Year' {
  const isYearly = (type: PropertyKind) => PROPERTY_KIND_RULES[type].yearlyRate;
  const allYearly = dealType === 'rent' && types.length > 0 && types.every(isYearly);
  return allYearly ? 'm2Year' : areaUnitOf(types);
}

export const isRangeFact = (range: string): range is RangeFact =>
  (RANGE_FACTS as string[]).includes(range);

export const isMoney = (range: RangeName) =>
  isRangeFact(range) ? FACTS[range].unit === 'roubles' : range === 'price' || range === 'unitPrice';

/** How many of the API's units make one of those that the user types. */
export function scaleOf(range: RangeName, scope: SearchScope): number {
  if (range === 'unitPrice')
    return { m2: 1, sotka: 1 / M2_PER_SOTKA, m2Year: 1 / MONTHS_PER_YEAR }[rateOf(scope)];
  const inSotki = range === 'land' || (range === 'area' && areaUnitOf(scope.types) === 'sotka');
  return inSotki ? M2_PER_SOTKA : 1;
}

interface RangeWords {
  name: string;
  /** Of what is typed. */
  unit?: string;
  /** Writes a value that is in the API's units. */
  write: (value: number) => string;
}

export function rangeWordsOf(range: RangeName, scope: SearchScope, language: Language): RangeWords {
  const t = i18n.getFixedT(language, 'search');
  const written = (text: (value: number, language: Language) => string) => (value: number) =>
    text(value, language);
  if (isRangeFact(range)) {
    const { unit } = FACTS[range];
    return {
      name: factLabel(range, language),
      unit: factUnitText(unit, language),
      write: (value) => factNumberText(unit, value, language),
    };
  }
  switch (range) {
    case 'price': {
      const unit = scope.dealType === 'rent' ? t('filters.perMonth') : '₽';
      return { name: t('filters.price'), unit, write: written(shortAmountText) };
    }
    case 'unitPrice': {
      const write = (value: number) => moneyText(value / scaleOf(range, scope), language);
      return { name: t(`filters.rate.${rateOf(scope)}`), unit: '₽', write };
    }
    case 'area':
    case 'land': {
      const unit = scaleOf(range, scope) === 1 ? 'm2' : 'sotka';
      const write = written(unit === 'm2' ? areaText : landText);
      return { name: t(`filters.${range}`), unit: t(`filters.${unit}`), write };
    }
    default:
      return { name: t(`filters.${range}`), write: written(numberText) };
  }
}
