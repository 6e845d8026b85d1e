import {
  foldText,
  MONTHS_PER_YEAR,
  parseTypedAmount,
  isOutOfTown,
  type DealKind,
  type PropertyKind,
} from '@kvartal/shared';
import { memoize } from '../../core/memo.ts';
import { OfferFault, quoted, unreadable } from './faults.ts';
import { areaUnitNamed, M2_PER_UNIT, splitQuantity, type AreaUnit } from './quantities.ts';
import type { RawOffer } from './raw-offer.ts';
import { vocabulary } from './vocabulary.ts';

/** Anything lower stands for "ask us". */
const MIN_PRICE: Record<DealKind, number> = { sale: 10_000, rent: 500 };
const MAX_PRICE = 1e12;

/** Roubles per m² above which a "rate" is far more likely to be the total, mislabelled. */
const MAX_RATE = { inTown: 3_000_000, outOfTown: 500_000, monthly: 15_000 };

const termNamed = vocabulary({
  roubles: '₽, р, руб, рубль, рубля, рублей, rub, rur',
  foreign: '$, €, £, ¥, usd, eur, cny, gbp, долл, долларов, евро',
  month: 'мес, месяц, monthly, mo',
  year: 'год, annual, yearly',
  night: 'день, сут, сутки, посуточно, day, daily',
  filler: 'за, в, все, кв, all, per, sq, a, торг, без, торга, возможен, уместен',
});

interface Terms {
  unit?: AreaUnit;
  period?: 'month' | 'year' | 'night';
  isForeign?: boolean;
  unknownWord?: string;
}

/** What words such as «₽ в год за м²» say about an amount. */
const termsOf = memoize((words): Terms => {
  const terms: Terms = {};
  for (const word of foldText(words.replace(/sq\.? ?m\b/i, 'm2')).match(/[^\s./,()!]+/g) ?? []) {
    const term = termNamed(word);
    const unit = areaUnitNamed(word);
    if (unit) terms.unit = unit;
    else if (term === 'foreign') terms.isForeign = true;
    else if (term === undefined) terms.unknownWord ??= word;
    else if (term !== 'roubles' && term !== 'filler') terms.period = term;
  }
  return terms;
});

/** Spreadsheets write 1.23E+07 after dropping digits, whereas programs' 1.234E7 and 5e+06 are exact. */
const PLAIN_AMOUNT = /^\d+(?:\.\d\d?|\.\d{4,}|(?:\.\d+)?(?:e\+?|E)\d\d?)?$/;

/** «18,5 млн ₽/мес.» as its roubles and the words after them; null when it is no amount. */
export function splitAmount(text: string): { amount: number; words: string } | null {
  if (PLAIN_AMOUNT.test(text)) return { amount: Number(text), words: '' };
  const [, sign = '', rest = ''] = /^([₽$€£¥]|rub\b)?\s*(.*)$/is.exec(text) ?? [];
  const quantity = splitQuantity(rest);
  if (!quantity) return null;
  const { digits, words } = quantity;
  const multiplier = /^(?:тыс|млн|млрд|мил)[а-я]*/i.exec(words)?.[0] ?? '';
  // A rate's kopecks count, once they are multiplied by the area.
  const kopecks = multiplier ? null : /[.,](\d\d?)$/.exec(digits);
  const roubles = parseTypedAmount(`${digits.slice(0, kopecks?.index)} ${multiplier}`);
  if (roubles === null) return null;
  const amount = roubles + Number(`0.${kopecks?.[1] ?? 0}`);
  return { amount, words: `${sign} ${words.slice(multiplier.length)}` };
}

/** Pages put the size of a discount after the price that it has led to. */
const DISCOUNT_BADGE = / ?\(?[-−–] ?\d\d?(?:[.,]\d)? ?%\)?$/;

/** Also «8 млн 500 тыс», whose second part is less than a million. */
function splitPrice(text: string): ReturnType<typeof splitAmount> {
  const first = splitAmount(text.replace(DISCOUNT_BADGE, ''));
  const rest = first && /^[\s.]*(\d{1,3} ?тыс.*)$/i.exec(first.words)?.[1];
  const second = rest && first.amount % 1e6 === 0 ? splitAmount(rest) : null;
  return first && second ? { ...second, amount: first.amount + second.amount } : first;
}

interface Priced {
  dealType: DealKind;
  propertyType: PropertyKind;
  areaM2: number | null;
  landM2: number | null;
}

function maxRate({ dealType, propertyType }: Priced): number {
  if (dealType === 'rent') return MAX_RATE.monthly;
  return isOutOfTown(propertyType) ? MAX_RATE.outOfTown : MAX_RATE.inTown;
}

function totalOf(rate: number, unit: AreaUnit, raw: RawOffer, offer: Priced): number {
  const areaM2 = unit === 'm2' || offer.propertyType === 'plot' ? offer.areaM2 : offer.landM2;
  const ratePerM2 = rate / M2_PER_UNIT[unit];
  // «Соток» counts sotki and cannot follow "per": the exporter copied it from the area.
  if (ratePerM2 > maxRate(offer) || foldText(raw.priceUnit ?? '') === 'соток') {
    throw new OfferFault(
      'doubtful-price',
      `price ${quoted(raw.price ?? '')} is marked per ${unit} but looks like a total; ` +
        'if this source gives totals, use --prices-are-totals',
    );
  }
  if (areaM2 === null) {
    throw new OfferFault('no-price', `the price is per ${unit}, and the area is missing`);
  }
  return ratePerM2 * areaM2;
}

/** Whole roubles: the total for a sale, the monthly rent for a rental. */
export function readPrice(raw: RawOffer, offer: Priced, pricesAreTotals = false): number {
  const { price: text = '', currency } = raw;
  if (currency && termNamed(currency) !== 'roubles') {
    throw new OfferFault('foreign-currency', `the currency is ${quoted(currency)}`);
  }
  if (!/\d/.test(text)) {
    throw new OfferFault(
      'no-price',
      text ? `the price is ${quoted(text)}` : 'the price is missing',
    );
  }
  const written = splitPrice(text);
  if (!written) throw unreadable('price', text, 'is not one exact amount, such as 8500000');

  // Exporters fill the period's field on sales too.
  const periodWords = offer.dealType === 'rent' ? raw.pricePeriod : undefined;
  const { unit, period, isForeign, unknownWord } = termsOf(
    `${written.words} ${raw.priceUnit ?? ''} ${periodWords ?? ''}`,
  );
  if (isForeign) throw new OfferFault('foreign-currency', `the price is ${quoted(text)}`);
  if (period === 'night') throw new OfferFault('nightly-or-bed-rent', 'the price is per night');
  if (unknownWord) throw unreadable('price', text, `has the unknown unit ${quoted(unknownWord)}`);
  if (period && offer.dealType === 'sale') throw unreadable('price', text, 'is a rent, on a sale');

  const amount = period === 'year' ? written.amount / MONTHS_PER_YEAR : written.amount;
  const price = Math.round(unit && !pricesAreTotals ? totalOf(amount, unit, raw, offer) : amount);
  if (price < MIN_PRICE[offer.dealType]) {
    throw new OfferFault('no-price', `price ${quoted(text)} is too low to be real`);
  }
  if (price > MAX_PRICE) throw unreadable('price', text, 'is too high to be real');
  return price;
}
