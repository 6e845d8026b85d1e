import { foldText } from '../domain/text.ts';

const MAX_TYPED_LENGTH = 40;

const MULTIPLIERS: [word: RegExp, zeros: number][] = [
  [/^(k|к|т|тыс|тысяч[аи]?|thousand)$/, 3],
  [/^(m|м|mln|млн|миллион(а|ов)?|million)$/, 6],
  [/^(b|bn|млрд|миллиард(а|ов)?|billion)$/, 9],
];

const CURRENCY = / ?(₽|rub|р|руб|рубл(ь|я|ей))\.?$/;

/** Digits in threes, with one kind of separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([ ,.])\d{3}(\1\d{3})*$/;

/** Every number that the digits can mean, as plain decimals: "1,500" is 1500 or 1.500. */
function readingsOf(digits: string): string[] {
  const ungrouped = (text: string) =>
    /^\d+$/.test(text) || GROUPED.test(text) ? [text.replace(/\D/g, '')] : [];
  const [, whole = '', point = '', fraction = ''] = /^(.+)([.,])(\d+)$/.exec(digits) ?? [];
  const decimals = whole.includes(point) ? [] : ungrouped(whole);
  return [...ungrouped(digits), ...decimals.map((units) => `${units}.${fraction}`)];
}

/** A typed area, floor or count: "54,5", "1 200", "-1". Null unless it has exactly one reading. */
export function parseTypedNumber(text: string): number | null {
  if (text.length > MAX_TYPED_LENGTH) return null;
  const typed = foldText(text);
  const digits = typed.replace(/^[-−]/, '');
  const readings = readingsOf(digits);
  if (readings.length !== 1) return null;
  return digits === typed ? Number(readings[0]) : 0 - Number(readings[0]);
}

/**
 * Whole roubles as people type them: "18 млн", "18,5m", "60к", "18 500 000 ₽".
 * Null unless there is exactly one reading: "1,500 m" could be 1.5 or 1,500 million.
 */
export function parseTypedAmount(text: string): number | null {
  if (text.length > MAX_TYPED_LENGTH) return null;
  const typed = foldText(text).replace(CURRENCY, '');
  const [, digits = '', word] = /^([\d .,]*\d)(?: ?([a-zа-я]+)\.?)?$/.exec(typed) ?? [];
  const zeros = word ? MULTIPLIERS.find(([pattern]) => pattern.test(word))?.[1] : 0;
  if (zeros === undefined) return null;
  // Kopecks never take three places, so a bare "60,000" has one reading.
  const readings = readingsOf(digits).filter((reading) => word || !/\.\d{3}/.test(reading));
  const roubles = Number(`${readings[0]}e${zeros}`);
  return readings.length === 1 && Number.isSafeInteger(roubles) ? roubles : null;
}
