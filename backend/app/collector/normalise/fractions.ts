import { numberWithin } from './quantities.ts';

const FRACTION = /(?<![\d/])([1-9]\d{0,5}) ?\/ ?([1-9]\d{0,5})(?![\d/])/;
const FRACTION_BY_ITS_WORD = new RegExp(
  `дол[яиюей]{1,2}:? (${FRACTION.source})(?! ?эт)|(${FRACTION.source})(?:-?[а-я]{1,2})? (?:дол[яиюей]|част|квартиры|дома)`,
  'gi',
);

function greatestDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestDivisor(b, a % b);
}

function percentIn(text: string): number {
  const number = numberWithin(text, 'feed') ?? 0;
  return text.endsWith('%') ? number : /^0[.,]\d+$/.test(text) ? number * 100 : 0;
}

/** A share written as 2/8, ¼, 0.25 or 25%, in lowest terms, so that equal shares compare equal. */
export function readFraction(text: string | undefined): { text: string; value: number } | null {
  if (!text) return null;
  const written = FRACTION.exec(text.normalize('NFKC').replace('⁄', '/'));
  const percent = percentIn(text);
  const [part, whole] = written
    ? [Number(written[1]), Number(written[2])]
    : [Math.round(percent * 100), 100 * 100];
  if (part <= 0 || part >= whole) return null;
  const divisor = greatestDivisor(part, whole);
  return { text: `${part / divisor}/${whole / divisor}`, value: part / whole };
}

/** The share that prose such as «продаётся 1/4 доли» names, if it names only one. */
export function fractionNamedIn(prose: string | undefined): string | undefined {
  const named = new Set(prose?.match(FRACTION_BY_ITS_WORD)?.map((it) => readFraction(it)?.text));
  return named.size === 1 ? [...named][0] : undefined;
}
