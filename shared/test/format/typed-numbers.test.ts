import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  moneyText,
  numberText,
  parseTypedAmount,
  parseTypedNumber,
  shortAmountText,
} from '../../src/index.ts';

const SEEDED = { seed: 20_260_203, numRuns: 2000 };
const language = fc.constantFrom('en', 'ru');

describe('typed amounts', () => {
  it.each([
    ['18 млн', 18_000_000],
    ['18,5m', 18_500_000],
    ['18.5 М', 18_500_000],
    ['8,2 млн. руб.', 8_200_000],
    ['0,500 млн', 500_000],
    ['1 500 тыс', 1_500_000],
    ['1,2 млрд', 1_200_000_000],
    ['60к', 60_000],
    ['60 т.р.', 60_000],
    ['60,000', 60_000],
    ['60.000', 60_000],
    [' 18\u00a0500\u202f000 ₽', 18_500_000],
    ['18,500,000.00', 18_500_000],
    ['0', 0],
  ])('reads %j as %i', (text, roubles) => expect(parseTypedAmount(text)).toBe(roubles));

  it.each([
    ...['', 'млн', '1,500 m', '12.350 млн', '18,5', '18 5', '1 50 000', '1,000.000', '18-20 млн'],
    ...['-5', '1e6', '0x10', '$100', '100 usd', '5 млн 500', '1,2345k', '9'.repeat(17), '5..'],
  ])('refuses %j', (text) => expect(parseTypedAmount(text)).toBeNull());

  it('reads back every amount that the app writes exactly', () => {
    const amounts = fc
      .tuple(fc.integer({ min: 0, max: 999_999 }), fc.integer({ min: 0, max: 6 }))
      .map(([digits, zeros]) => digits * 10 ** zeros);
    const writers = fc.constantFrom(numberText, moneyText, shortAmountText);
    fc.assert(
      fc.property(amounts, language, writers, (roubles, lang, write) => {
        expect(parseTypedAmount(write(roubles, lang))).toBe(roubles);
      }),
      SEEDED,
    );
  });

  it('keeps the typed digits, in order, in whatever it accepts', () => {
    const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const keys = fc.constantFrom(...'0012359 .,-e', '000', 'm', 'к', 'млн', '₽');
    let accepted = 0;
    fc.assert(
      fc.property(fc.string({ unit: keys, maxLength: 7 }), (text) => {
        const roubles = parseTypedAmount(text);
        if (roubles === null) return;
        accepted += 1;
        expect(significant(String(roubles))).toBe(significant(text));
      }),
      SEEDED,
    );
    expect(accepted).toBeGreaterThan(100);
  });
});

it.each([
  ['54,5', 54.5],
  ['54.25', 54.25],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['−1', -1],
  ['-0', 0],
  ['1,200', null],
  ['5 m', null],
  ['', null],
])('reads the typed number %j as %s', (text, value) => expect(parseTypedNumber(text)).toBe(value));
