import {
  ensureRoomFor,
  ownListingSchema,
  passwordResetSchema,
  searchToSaveSchema,
  signInSchema,
} from '@kvartal/shared';
import { readFileSync } from 'node:fs';
import { knownMessage } from '../locales/messages';

const messagesOf = (schema, input) =>
  schema.safeParse(input).error.issues.map(({ message }) => message);

const LISTING = { dealType: 'sale', propertyType: 'flat', sellerType: 'owner' };
const ALL_WRONG = {
  price: 0,
  areaM2: 0,
  landM2: 0,
  rooms: 21,
  floor: 300,
  floorsTotal: 0,
  address: '',
  contactPhone: '',
  description: 'x'.repeat(3001),
};

function limitMessage(things) {
  try {
    ensureRoomFor(things, Infinity);
  } catch ({ message }) {
    return message;
  }
}

const refusals = readFileSync(
  require.resolve('../../shared/src/rules/accounts/refusals.ts'),
  'utf8',
);
const refusalSentences = [...refusals.matchAll(/\[\s*'\w+',\s*['`]([^'`]+)/g)]
  .map(([, sentence]) => sentence.replace(/\$\{\w+\}/, '10'))
  // The app always sends both.
  .filter((sentence) => sentence !== 'Send both lat and lng, or neither');

test('every sentence of the forms’ schemas and the account rules has a Russian form', () => {
  const sentences = [
    ...messagesOf(ownListingSchema, { ...LISTING, ...ALL_WRONG }),
    ...messagesOf(ownListingSchema, { ...LISTING, ...ALL_WRONG, floor: 12, floorsTotal: 9 }),
    ...messagesOf(signInSchema, { email: '', password: '' }),
    ...messagesOf(passwordResetSchema, { email: '', code: '', newPassword: '' }),
    ...messagesOf(searchToSaveSchema, { name: '', query: {} }),
    ...[
      'active listings',
      'listings, drafts included',
      'saved searches',
      'favourites',
      'photos on a listing',
    ].map(limitMessage),
    ...refusalSentences,
  ];
  expect(sentences).toEqual(
    expect.arrayContaining(['Floor exceeds total floors', 'Wrong email or password']),
  );
  expect(sentences.filter((sentence) => !knownMessage(sentence, 'ru'))).toEqual([]);
});

test.each([
  [
    'Price must be from 1 to 10,000,000,000',
    'Цена должна быть от 1 до 10\u00a0000\u00a0000\u00a0000',
  ],
  ['Phone must be +7 and 10 digits', 'Номер должен состоять из +7 и 10 цифр'],
  ['constructor', undefined],
])('“%s” in Russian is %s', (english, russian) => {
  expect(knownMessage(english, 'ru')).toBe(russian);
});
