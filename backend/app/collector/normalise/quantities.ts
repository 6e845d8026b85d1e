import {
  foldText,
  M2_PER_HECTARE,
  M2_PER_SOTKA,
  parseTypedNumber,
  toHundredths,
} from '@kvartal/shared';
import { memoize } from '../../core/memo.ts';
import type { ValueContext } from './context.ts';
import type { Notation, OfferField } from './raw-offer.ts';
import { vocabulary } from './vocabulary.ts';

const MAX_QUANTITY_LENGTH = 100;
const MAX_ROOMS = 100;
const LOWEST_FLOOR = -10;
const HIGHEST_FLOOR = 200;

const PLAIN_NUMBER = /^-?\d+(?:\.\d+)?(?:e[+-]?\d+)?$/i;
/** In a table, 1.234 and 1,234 may be a little over one or over a thousand. */
const TWO_READINGS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export const M2_PER_UNIT = { m2: 1, sotka: M2_PER_SOTKA, hectare: M2_PER_HECTARE };
export type AreaUnit = keyof typeof M2_PER_UNIT;

const unitNamed = vocabulary<AreaUnit>({
  m2: 'м2, м², m², м, квм, кв м, м кв, кв метров, sq m, sqm, squareMeter',
  sotka: 'сот, сотка, сотки, сотку, соток, sotki',
  hectare: 'га, гектар, гектара, гектаров, ha',
});

/** One copy of the YRL specification spells «сотка» with a Latin c, and exporters paste it. */
export const areaUnitNamed = memoize((words) =>
  unitNamed(foldText(words.replaceAll('.', ' ')).replace(/^[cс][oо](?=т)/, 'со')),
);

/** «2,7 сот.» as its digits and the words after them. */
export function splitQuantity(text: string): { digits: string; words: string } | null {
  if (text.length > MAX_QUANTITY_LENGTH) return null;
  const digits = /^[-−]?\d(?:[\d\s.,'’]*\d)?(?:e[+-]?\d+)?/i.exec(text)?.[0];
  if (!digits) return null;
  return { digits: digits.replace(/['’]/g, ' '), words: text.slice(digits.length).trim() };
}

export function numberOf(digits: string, notation: Notation): number | null {
  if (TWO_READINGS.test(digits)) {
    return notation === 'feed' ? Number(digits.replace(',', '.')) : null;
  }
  return PLAIN_NUMBER.test(digits) ? Number(digits) : parseTypedNumber(digits);
}

/** The first number in a phrase such as «комиссия 50%». */
export function numberWithin(text: string | undefined, notation: Notation): number | null {
  const quantity = text ? splitQuantity(text.replace(/^[^\d−-]+/, '')) : null;
  return quantity && numberOf(quantity.digits, notation);
}

/** Square metres, or null when the text is no area. A bare number is in m². */
export function areaOf(text: string, notation: Notation): number | null {
  const quantity = splitQuantity(text);
  const unit = quantity?.words ? areaUnitNamed(quantity.words) : 'm2';
  const value = quantity && numberOf(quantity.digits, notation);
  if (value === null || !unit) return null;
  return value >= 0 && value < Infinity ? toHundredths(value * M2_PER_UNIT[unit]) : null;
}

export function hasTwoReadings(text: string): boolean {
  return TWO_READINGS.test(splitQuantity(text)?.digits ?? '');
}

/** A spreadsheet shows a long number as 3,12E+08, and saves what it shows. */
export function isRoundedBySpreadsheet(text: string): boolean {
  return /^\d(?:[.,]\d+)?E\+\d+$/i.test(text);
}

export const ROUNDED_BY_SPREADSHEET =
  'has lost its digits in a spreadsheet: format the column as text, and export it again';

function countOf(text: string, pattern: RegExp, min: number, max: number): number | null {
  const count = /^\d+$/.test(text) ? Number(text) : Number(pattern.exec(foldText(text))?.[1]);
  // Adding zero turns -0 into 0.
  return count >= min && count <= max ? count + 0 : null;
}

const noCount = (min: number, max: number) => `is not a whole number from ${min} to ${max}`;

const layoutNamed = vocabulary({
  studio: 'студия, квартира-студия',
  'open plan': 'своб. планировка, свободная планировка, многокомнатная',
});

const ROOMS = /^(\d+)(?:[.,]0+|\+| и более|[- ]?к[а-я.]*)?$/;

export function readRooms(text: string | undefined, context: ValueContext): number | null {
  if (!text) return null;
  const layout = layoutNamed(text);
  if (layout) return layout === 'studio' ? 0 : null;
  return countOf(text, ROOMS, 0, MAX_ROOMS) ?? context.drop('rooms', text, noCount(0, MAX_ROOMS));
}

const FLOOR = /^(-?\d+)(?:[.,]0+)?(?: ?эт[а-я.]*)?$/;
const FLOOR_OF_TOTAL = /^([^/]{1,20}?) ?(?:\/|из|of) ?(\d.*)$/i;

const basementNamed = vocabulary({ '0': 'цокольный, цоколь', '-1': 'подвальный, подвал' });

function readFloor(field: OfferField, text: string | undefined, context: ValueContext) {
  if (!text) return null;
  return (
    countOf(basementNamed(text) ?? text.replace('−', '-'), FLOOR, LOWEST_FLOOR, HIGHEST_FLOOR) ??
    context.drop(field, text, noCount(LOWEST_FLOOR, HIGHEST_FLOOR))
  );
}

/** The floor may carry the total, as in «16 из 16». */
export function readFloors(
  floorText: string | undefined,
  totalText: string | undefined,
  context: ValueContext,
) {
  const [, floorPart = floorText, totalPart] = FLOOR_OF_TOTAL.exec(floorText ?? '') ?? [];
  const floor = readFloor('floor', floorPart?.trim(), context);
  const total = readFloor('floorsTotal', totalText ?? totalPart, context);
  // Feeds fill a required total with 0 or 1 when they do not know it.
  return { floor, floorsTotal: total !== null && total >= Math.max(floor ?? 1, 1) ? total : null };
}
