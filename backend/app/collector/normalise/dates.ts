import { DAY_MS, foldText, MOSCOW_OFFSET_MS } from '@kvartal/shared';
import type { ValueContext } from './context.ts';
import type { OfferField } from './raw-offer.ts';

const MAX_DATE_LENGTH = 60;
/** A spreadsheet cell that has lost its date format counts days from here. */
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30) - MOSCOW_OFFSET_MS;
const MONTHS =
  'янв|jan фев|feb мар|mar апр|apr ма[йя]|may июн|jun июл|jul авг|aug сен|sep окт|oct ноя|nov дек|dec'
    .split(' ')
    .map((names) => new RegExp(`^(?:${names})`));

/** How MySQL exports a date that was never set. */
const NO_DATE = /^0000-00-00/;
const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d)$/;
const CLOCK =
  /[t ,]+(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(am|pm)? ?(z|utc|gmt|[+-]\d\d:?(?:\d\d)?)?$/;
const YEAR_FIRST = /^(?<year>\d{4})[-./]?(?<month>\d\d|\d(?=\D))[-./]?(?<day>\d\d?)$/;
const DAY_FIRST =
  /^(?<day>\d\d?)[-./ ](?<month>\d\d?|[a-zа-я]+)[-./, ]+(?<year>\d{4}|\d\d)(?: ?г\.?)?$/;
const MONTH_FIRST = /^(?<month>[a-zа-я]+)\.? (?<day>\d\d?),? (?<year>\d{4})$/;

function offsetMs(zone: string | undefined): number {
  if (!zone) return MOSCOW_OFFSET_MS;
  const [, sign, hours = '0', minutes = '0'] = /([+-])(\d\d):?(\d\d)?/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
}

/** Midnight UTC of a written day. */
function dayOf(text: string): number | 'ambiguous' | null {
  const parts = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text) ?? MONTH_FIRST.exec(text))?.groups;
  const { year = '', month: monthText = '', day: dayText } = parts ?? {};
  let day = Number(dayText);
  let month = Number(monthText) || MONTHS.findIndex((name) => name.test(monthText)) + 1;
  // Dots mean day first; slashes and dashes are used for both orders.
  if (/^\d\d?[-/]\d/.test(text)) {
    if (month > 12) [day, month] = [month, day];
    else if (day <= 12 && day !== month) return 'ambiguous';
  }
  const date = new Date(Date.UTC(Number(year.padStart(4, '20')), month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : null;
}

/** Epoch milliseconds; a time with no zone is Moscow's. */
export function instantOf(written: string): number | 'ambiguous' | null {
  if (written.length > MAX_DATE_LENGTH) return null;
  if (ISO_INSTANT.test(written)) {
    const at = Date.parse(written);
    return Number.isNaN(at) ? null : at;
  }
  if (/^[3-6]\d{4}(?:\.\d+)?$/.test(written)) {
    return SPREADSHEET_EPOCH + Math.round(Number(written) * DAY_MS);
  }
  if (/^\d{10}$/.test(written)) return Number(written) * 1000;
  if (/^\d{13}$/.test(written)) return Number(written);

  const text = foldText(written);
  const clock = CLOCK.exec(text);
  const day = dayOf(text.slice(0, clock?.index));
  if (typeof day !== 'number') return day;
  const [, hourText = '0', minutes = '0', seconds = '0', half, zone] = clock ?? [];
  const hours = half ? (Number(hourText) % 12) + (half === 'pm' ? 12 : 0) : Number(hourText);
  if (hours > 23 || Number(minutes) > 59) return null;
  return day + ((hours * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000 - offsetMs(zone);
}

export function readDate(
  field: OfferField,
  text: string | undefined,
  context: ValueContext,
): number | null {
  if (!text || NO_DATE.test(text)) return null;
  const at = instantOf(text);
  if (typeof at === 'number') return at;
  const problem = at ? 'is ambiguous between day and month' : 'is not a full date';
  return context.drop(field, text, `${problem}: write it as 2025-04-30 or 30.04.2025`);
}
