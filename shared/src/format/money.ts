import type { DealKind, Language } from '../domain/enums.ts';
import { fixedText, NBSP, numberText } from '../domain/numbers.ts';
import { M2_PER_SOTKA, pricePerM2, PROPERTY_KIND_RULES } from '../domain/property-types.ts';
import { MONTHS_PER_YEAR } from '../domain/time.ts';
import type { ListingSummary } from '../schemas/listing.ts';

const SCALES = [
  { size: 1e9, en: 'bn', ru: 'млрд' },
  { size: 1e6, en: 'm', ru: 'млн' },
  { size: 1e3, en: 'k', ru: 'тыс.' },
];

const PER = {
  en: { month: '/month', m2: '/m²', sotka: '/sotka', m2Year: '/m²/year' },
  ru: { month: '/мес.', m2: '/м²', sotka: '/сотка', m2Year: '/м² в год' },
};

/** "8,500,000 ₽". */
export function moneyText(roubles: number, language: Language): string {
  return `${numberText(roubles, language)}${NBSP}₽`;
}

/** A difference with its sign: "−500,000 ₽" or "+20,000 ₽". */
export function moneyChangeText(roubles: number, language: Language): string {
  return (roubles > 0 ? '+' : '') + moneyText(roubles, language);
}

/** An asking price: "8,500,000 ₽", or "60,000 ₽/month" for a rental. */
export function priceText(roubles: number, deal: DealKind, language: Language): string {
  return moneyText(roubles, language) + (deal === 'rent' ? PER[language].month : '');
}

function scaledText(roubles: number, language: Language): string {
  const scale = SCALES.find(({ size }) => roubles >= size);
  if (!scale) return numberText(roubles, language);
  const value = roubles / scale.size;
  const minDecimals = language === 'en' && scale.size > 1e3 && value < 10 ? 1 : 0;
  return fixedText(value, language, 2, minDecimals) + NBSP + scale[language];
}

/** Rounded to three digits, for map pins and chart axes: "8.55 m", "62.5 k". */
export function roundedAmountText(roubles: number, language: Language): string {
  return scaledText(Number(roubles.toPrecision(3)), language);
}

/** The shortest form that loses nothing: "8.5 m", but "8,499,000" and "60,000". */
export function shortAmountText(roubles: number, language: Language): string {
  const lastPlace = roubles >= 1e9 ? 1e7 : 1e4;
  const isRound = roubles >= 1e6 && roubles % lastPlace === 0;
  return isRound ? scaledText(roubles, language) : numberText(roubles, language);
}

/** The unit prices that buyers of this type compare, the main one first. None without an area. */
export function unitPriceTexts(
  listing: Pick<ListingSummary, 'dealType' | 'propertyType' | 'price' | 'areaM2'>,
  language: Language,
): string[] {
  const { areaUnit, yearlyRate } = PROPERTY_KIND_RULES[listing.propertyType];
  const rate = (factor: number, unit: keyof typeof PER.en) => {
    const roubles = pricePerM2(listing.price * factor, listing.areaM2);
    return roubles ? [moneyText(roubles, language) + PER[language][unit]] : [];
  };
  return [
    ...(areaUnit === 'sotka' ? rate(M2_PER_SOTKA, 'sotka') : []),
    ...rate(1, 'm2'),
    ...(yearlyRate && listing.dealType === 'rent' ? rate(MONTHS_PER_YEAR, 'm2Year') : []),
  ];
}
