import {
  FACTS,
  foldText,
  toHundredths,
  type FactName,
  type FactUnit,
  type FactValue,
  type NumberFact,
} from '@kvartal/shared';
import { memoize } from '../../core/memo.ts';
import { FACT_WORDS, SILENT } from './fact-words.ts';
import { readFraction } from './fractions.ts';
import { plainName } from './plain-text.ts';
import { splitAmount } from './price.ts';
import { areaOf, numberOf, splitQuantity } from './quantities.ts';
import type { Notation } from './raw-offer.ts';

/**
 * Null when the text says that the fact is unknown, and undefined when it cannot be read. The whole
 * text must be understood, since scraped tables have scraps of pages in their columns.
 */
export type FactReader = (
  text: string,
  notation: Notation,
  price: number,
) => FactValue | null | undefined;

const MAX_VALUE_LENGTH = 200;
const MAX_DEPOSIT_MONTHS = 24;
const CM_PER_M = 100;

/** A count of lifts or balconies answers the question too. */
const YES_OR_NO = {
  true: String.raw`true|yes|да|есть|истина|\+|[1-9]\d?(?:\.0)?`,
  false: String.raw`false|no|нет|ложь|-|0(?:\.0)?`,
};

/** Gives the meaning of each item of a list such as «1 лоджия, 1 балкон», if all have one. */
function meaningsReader(...tables: (Record<string, string> | undefined)[]) {
  const patterns = tables
    .flatMap((table) => Object.entries(table ?? {}))
    .map(([meaning, words]) => ({
      meaning,
      pattern: new RegExp(`^(?:${words.replace(/\n\s*/g, '|')})$`),
    }));
  return (text: string): string[] | undefined => {
    if (text.length > MAX_VALUE_LENGTH) return undefined;
    const items = foldText(text.replace(/ж\/б/i, 'жб'))
      .replace(/^(\d+),0$/, '$1')
      .split(/ ?[,;|/] ?/);
    const meanings = items.map((item) => patterns.find((it) => it.pattern.test(item))?.meaning);
    return meanings.every((it) => it !== undefined)
      ? meanings.filter((it) => it !== SILENT)
      : undefined;
  };
}

function flagReader(name: FactName): FactReader {
  const meaningsOf = meaningsReader(FACT_WORDS[name], YES_OR_NO);
  return memoize((text) => {
    const meanings = meaningsOf(text);
    return meanings && (meanings.length > 0 ? meanings.includes('true') : null);
  });
}

function choiceReader(name: FactName, options: readonly string[]): FactReader {
  const ownWords = Object.fromEntries(options.map((option) => [option, foldText(option)]));
  const meaningsOf = meaningsReader(ownWords, FACT_WORDS[name]);
  return memoize((text) => {
    const meanings = meaningsOf(text);
    if (!meanings) return undefined;
    if (meanings.length > 1 && options.includes('several')) return 'several';
    // A complex lists the walls of all its blocks, which does not tell this one's.
    return new Set(meanings).size === 1 ? meanings[0] : null;
  });
}

/** A number between an optional label and an optional unit, as in «комиссия 50%». */
function measured(label: RegExp, unit: RegExp) {
  return (text: string, notation: Notation): number | null => {
    const quantity = splitQuantity(text.replace(label, ''));
    return quantity && unit.test(quantity.words) ? numberOf(quantity.digits, notation) : null;
  };
}

const metres = measured(/^потолки:? /i, /^(?:[сc]?[мm]\.?|метр[а-я]*)?$/i);
const percent = measured(/^комисси[яи]:? /i, /^%?$/);
const isNone = (text: string) => /^(?:без [а-я]+|нет)$/i.test(text);

/** «2027», «2027-12-31», «31.12.2027» or «Сдача корпуса в 4 кв. 2027 г.». */
const YEAR =
  /^(?:.*(?:кв(?:\.|артале?)|сда[а-я]+(?: в)?|постро[а-я]+(?: в)?):? |\d\d?\.\d\d\.|q[1-4] )?(\d{4})(?:[.,]0| ?г(?:\.|ода?|оду)?|-\d\d-\d\d.*)?$/i;
/** A spreadsheet may format a year as any other number. */
const THOUSANDS_IN_YEAR = /^([12])[\s.,](\d{3})$/;
const QUARTER =
  /^([1-4])(?:[.,]0)?$|^(?:.* )?([1-4]|I{1,3}|IV)(?:-?[йм])? ?кв(?:\.|артале?)?(?: \d{4}|$)/i;
const DEPOSIT_UNIT = /^\s*(?:(мес[а-я]*)|₽|р|руб[а-я]*|rub)?\.?\s*$/i;
const ROMAN_QUARTERS = ['I', 'II', 'III', 'IV'];

/** Null for text that is no such number. */
type NumberReader = (text: string, notation: Notation, price: number) => number | null;

const BY_UNIT: Record<FactUnit, NumberReader> = {
  m2: areaOf,
  m(text, notation) {
    const height = metres(text, notation);
    // No ceiling is a hundred metres high: those are centimetres.
    return height !== null && height >= CM_PER_M ? height / CM_PER_M : height;
  },
  km: measured(/^~/, /^(?:(?:км|km)\.?(?: (?:от|до) мкад)?)?$/i),
  percent: (text, notation) => (isNone(text) ? 0 : percent(text, notation)),
  year: (text) =>
    Number(text) === 0
      ? 0
      : Number(YEAR.exec(text.replace(THOUSANDS_IN_YEAR, '$1$2'))?.[1]) || null,
  quarter(text) {
    const [, bare, worded = ''] = QUARTER.exec(text) ?? [];
    const quarter = Number(bare ?? worded) || ROMAN_QUARTERS.indexOf(worded.toUpperCase()) + 1;
    // One column often gives the year and, when it is known, the quarter.
    return quarter || (Number(text) === 0 || YEAR.test(text) ? 0 : null);
  },
  /** «залог 80 000 ₽», «1,5 месяца» or «без залога». */
  roubles(text, _notation, price) {
    if (isNone(text)) return 0;
    const written = splitAmount(text.replace(/^(?:залог|депозит):? /i, ''));
    const words = written && DEPOSIT_UNIT.exec(written.words);
    if (!words) return null;
    const roubles = words[1] ? written.amount * price : written.amount;
    return roubles <= price * MAX_DEPOSIT_MONTHS ? roubles : null;
  },
};

function numberReader({ unit, min, max, whole }: NumberFact): FactReader {
  return (text, notation, price) => {
    if (text.length > MAX_VALUE_LENGTH) return undefined;
    // 3,115 has one reading where 3115 is too much for the fact.
    const isCertain = Number(text.replace(/\D/g, '')) > max;
    const number = BY_UNIT[unit](text, isCertain ? 'feed' : notation, price);
    if (number === null) return undefined;
    // Adding zero turns -0 into 0.
    if (number >= min && number <= max)
      return (whole ? Math.round(number) : toHundredths(number)) + 0;
    // Exporters fill a number that they do not know with 0.
    return number === 0 ? null : undefined;
  };
}

/** A name has one line. */
const nameReader: FactReader = (text) =>
  text.length > MAX_VALUE_LENGTH || text.includes('\n') ? undefined : plainName(text);

export function factReader(name: FactName): FactReader {
  const fact = FACTS[name];
  switch (fact.kind) {
    case 'number':
      return numberReader(fact);
    case 'flag':
      return flagReader(name);
    case 'choice':
      return choiceReader(name, fact.options);
    case 'name':
      return nameReader;
    case 'fraction':
      return (text) => readFraction(text)?.text;
  }
}
