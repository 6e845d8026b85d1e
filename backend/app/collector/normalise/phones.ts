import { normalisePhone } from '@kvartal/shared';
import { findPhoneNumbersInText } from 'libphonenumber-js/min';
import { memoize } from '../../core/memo.ts';
import type { ValueContext } from './context.ts';
import { isRoundedBySpreadsheet, ROUNDED_BY_SPREADSHEET } from './quantities.ts';

const MAX_SEARCHED_LENGTH = 300;
/** The library takes «8 916 123-45-67 8 926 765-43-21» for one long number. */
const BEFORE_NEXT_NUMBER = /(?<=\d\d) (?=[78][ (-]+\d{3})/g;

/** Searching is slow, so it is kept for cells that hold more than a number. */
const firstPhoneIn = memoize(
  (text) =>
    normalisePhone(text) ??
    findPhoneNumbersInText(text.replace(BEFORE_NEXT_NUMBER, '; '), 'RU').find(
      ({ number }) => number.countryCallingCode === '7',
    )?.number.number,
);

/** The first number in the text, as +7 and ten digits. */
export function readPhone(text: string | undefined, context: ValueContext): string | null {
  if (!text) return null;
  if (isRoundedBySpreadsheet(text)) return context.drop('phone', text, ROUNDED_BY_SPREADSHEET);
  return (
    firstPhoneIn(text.slice(0, MAX_SEARCHED_LENGTH)) ??
    context.drop('phone', text, 'holds no Russian phone number')
  );
}
