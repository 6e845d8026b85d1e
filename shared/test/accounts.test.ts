import { expect, test } from 'vitest';
import { because, normalisePhone, ownListingSchema, withoutPhones } from '../src/index.ts';

test.each([
  '+79161234567',
  '89161234567',
  '9161234567',
  '8 (916) 123-45-67',
  '+7 916 123 45 67',
  '(916) 123‑4567',
  '7-916-123.45.67',
])('%s is one number, as a field and within text', (phone) => {
  expect(normalisePhone(phone)).toBe('+79161234567');
  expect(withoutPhones(`Тел.: ${phone}, Анна`)).toBe('Тел.: …, Анна');
});

test.each([
  '',
  '916123456',
  '+19161234567',
  '891612345678',
  'phone',
  '8 916 123 45 6',
  '8916123456',
  '7 (916) 123-45-6',
  '8 (495) 12-34-56',
])('«%s» is no phone', (text) => {
  expect(normalisePhone(text)).toBeNull();
});

test.each([
  '9 000 000 - 8 500 000 ₽',
  '01.02.2026 - 03.04.2026',
  '77:01:0004012:3456',
  '498765432101234',
])('%s is left in a description', (text) => {
  expect(withoutPhones(text)).toBe(text);
});

test.each(['(812) 123-45-67', '812 123 45 67', '8 812 123 45 67'])(
  '%s is in St Petersburg',
  (text) => {
    expect(normalisePhone(text)).toBe('+78121234567');
  },
);

test('a floor above the total is named even while the rest of the form is empty', () => {
  const { error } = ownListingSchema.safeParse({ floor: 12, floorsTotal: 9 });
  expect(error.issues).toContainEqual(
    expect.objectContaining({ path: ['floor'], message: because('floorAboveTotal') }),
  );
});
