import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  errorEnvelopeSchema,
  ownListingSchema,
  parseOrRefuse,
  problemText,
  profileChangeSchema,
  Refusal,
  refusal,
} from '../src/index.ts';
import { CHECK_WORDINGS, FIELD_WORDINGS } from '../src/problems/field-wordings.ts';
import { REFUSAL_WORDINGS } from '../src/problems/refusal-wordings.ts';

function refusalOf(schema, input): Refusal {
  try {
    parseOrRefuse(schema, input);
  } catch (error) {
    return error;
  }
}

const blanksOf = (text: string) => text.match(/\{\w+\}/g) ?? [];

test('a Russian wording uses only the values that its English one is given', () => {
  const tables = [CHECK_WORDINGS, FIELD_WORDINGS, REFUSAL_WORDINGS];
  const reasons = tables.flatMap(Object.keys);
  expect(new Set(reasons).size).toBe(reasons.length);
  for (const { en, ru } of tables.flatMap(Object.values)) {
    expect(ru).toMatch(/[а-я]/);
    expect(blanksOf(en)).toEqual(expect.arrayContaining(blanksOf(ru)));
  }
});

test('a refusal keeps its reason and values over the wire, and both languages come from them', () => {
  const sent = JSON.stringify(refusalOf(ownListingSchema.shape.price, 0).toEnvelope());
  const received = Refusal.fromEnvelope(errorEnvelopeSchema.parse(JSON.parse(sent)));
  expect(received).toMatchObject({
    message: 'Price must be from 1 to 10,000,000,000',
    reason: 'priceRange',
    values: { min: 1, max: 10_000_000_000 },
  });
  expect(problemText(received, 'ru')).toBe(
    'Цена должна быть от 1 до 10\u00a0000\u00a0000\u00a0000',
  );
});

test('a long name is told its limit', () => {
  const refused = refusalOf(profileChangeSchema, { displayName: 'я'.repeat(101) });
  expect(refused.message).toBe('displayName: Must have at most 100 characters');
  expect(problemText(refused, 'ru')).toBe('Можно не больше 100 символов');
});

test.each([
  [z.number(), NaN, 'Enter a number'],
  [z.int(), 1.5, 'Enter a whole number'],
  [z.int().max(2100), 2101, 'Must be at most 2100'],
  [z.number().positive(), 0, 'Must be more than 0'],
  [z.string().min(1), '', 'Fill this in'],
  [z.enum(['a', 'b']), 'c', 'Must be one of: a, b'],
])('a check with no message of its own still says what it wants (%#)', (schema, input, message) => {
  expect(refusalOf(schema, input).message).toBe(message);
});

test('an error from a 1.0.0 server, or with a reason that is not known yet, is still read', () => {
  const old = { error: { code: 'notFound', message: 'No such listing', details: [] } };
  expect(problemText(Refusal.fromEnvelope(errorEnvelopeSchema.parse(old)), 'en')).toBe(
    'No such listing',
  );
  expect(problemText({ reason: 'constructor', values: {} }, 'ru')).toBeUndefined();
  expect(refusal('noPoint').details).toMatchObject([{ field: 'address', reason: 'noPoint' }]);
});
