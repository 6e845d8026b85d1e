import {
  moneyText,
  percentOver,
  percentText,
  roundedAmountText,
  type Adjustment,
  type Language,
} from '@kvartal/shared';

/** An estimate has three digits at most, so that it does not pass for a price that was asked. */
export const roughly = (roubles: number) => Number(roubles.toPrecision(3));

/** "12.4 m ₽", or "62,500 ₽". */
export function roughMoneyText(roubles: number, language: Language): string {
  return roubles < 1e6
    ? moneyText(roughly(roubles), language)
    : `${roundedAmountText(roubles, language)}\u00a0₽`;
}

const MOST_PARTS = 4;

/** The largest differences, and the rest as one, so that the lines still make up the adjustment. */
export function mainParts(parts: Adjustment['parts']) {
  if (parts.length <= MOST_PARTS) return parts;
  const named = parts.slice(0, MOST_PARTS - 1);
  const rest = parts.slice(named.length).reduce((ratio, { pct }) => ratio * (1 + pct / 100), 1);
  const other = { factor: 'other' as const, pct: percentOver(rest) };
  return other.pct === 0 ? named : [...named, other];
}

export function signedPercentText(pct: number, language: Language): string {
  return (pct < 0 ? '−' : '+') + percentText(pct, language);
}
