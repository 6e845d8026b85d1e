import {
  dayText,
  moneyText,
  numberText,
  percentText,
  isOutOfTown,
  shortAmountText,
  unitPriceTexts,
  type DealKind,
  type Language,
  type ListingFacts,
  type ListingSummary,
  type PriceMove,
} from '@kvartal/shared';
import { dotted, type ListingWords } from '../useListingWords';

/** "500,000 ₽ (5.6%) · 3 Feb". The arrow beside it gives the direction. */
export function moveText({ amount, pct, at }: PriceMove, { language }: ListingWords): string {
  const size = `${moneyText(Math.abs(amount), language)} (${percentText(pct, language)})`;
  return dotted([size, dayText(at, language)]);
}

/** "8.5 m ₽". */
export function shortMoneyText(roubles: number, language: Language): string {
  return `${shortAmountText(roubles, language)}\u00a0₽`;
}

/** A price in a sentence: "8.5 m ₽", or "60,000 ₽ a month". */
export function shortPriceText(roubles: number, deal: DealKind, { t, language }: ListingWords) {
  const money = shortMoneyText(roubles, language);
  return deal === 'rent' ? t('history.monthly', { money }) : money;
}

export function marketTimeText(days: number, { t }: ListingWords): string {
  return days === 0 ? t('underADay') : t('daysOnMarket', { count: days });
}

/** Unit prices, then a rental's deposit and fee where they are known. */
export function termsText(listing: ListingSummary, { t, language }: ListingWords): string {
  const { deposit, feePct } = listing.dealType === 'rent' ? listing.facts : {};
  return dotted([
    ...unitPriceTexts(listing, language),
    deposit
      ? t('deposit', { amount: moneyText(deposit, language) })
      : deposit === 0 && t('noDeposit'),
    feePct ? t('fee', { percent: percentText(feePct, language) }) : feePct === 0 && t('noFee'),
  ]);
}

/** "Q3 2027", or the year alone. */
export function completionText(facts: ListingFacts, { t }: ListingWords): string | undefined {
  const { completionYear: year, completionQuarter: quarter } = facts;
  return year && quarter ? t('facts.quarter', { quarter, year }) : year?.toString();
}

/** What buyers ask next: a new-build's complex and date, or the road to a place out of town. */
export function settingText({ facts, propertyType }: ListingSummary, words: ListingWords): string {
  const { complex, highway, mkadKm } = facts;
  const { t, language } = words;
  return isOutOfTown(propertyType)
    ? dotted([
        // «Каширское» alone reads as a village.
        highway?.replace(/ое$/, 'ое\u00a0ш.'),
        mkadKm !== undefined && t('fromMkad', { km: numberText(mkadKm, language, 1) }),
      ])
    : dotted([complex, completionText(facts, words)]);
}

export function addressText(listing: ListingSummary, { t }: ListingWords): string {
  return listing.address ?? listing.district ?? listing.region ?? t('noAddress');
}
