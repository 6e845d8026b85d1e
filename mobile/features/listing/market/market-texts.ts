import { moneyText, percentText, roundedAmountText, type Language } from '@kvartal/shared';

/** An estimate has three digits at most, so that it does not pass for a price that was asked. */
export const roughly = (roubles: number) => Number(roubles.toPrecision(3));

/** "12.4 m ₽", or "62,500 ₽". */
export function roughMoneyText(roubles: number, language: Language): string {
  return roubles < 1e6
    ? moneyText(roughly(roubles), language)
    : `${roundedAmountText(roubles, language)}\u00a0₽`;
}

export function signedPercentText(pct: number, language: Language): string {
  return (pct < 0 ? '−' : '+') + percentText(pct, language);
}
