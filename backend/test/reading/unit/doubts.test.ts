import { describe, expect, test } from 'vitest';
import { ADDRESS, avito, cian, dropped, inputOf, own, read, readAll, yrl } from '../support.ts';

const flat = (fields) => own({ price: 15_000_000, areaM2: 54, address: ADDRESS, ...fields });
const OBLAST = 'Московская область, Шатура, Советская улица, 3';
const DOUBTFUL = { reason: 'doubtful-price' };

describe('impossible values', () => {
  test.each([
    [{ price: 15_000 }, DOUBTFUL],
    [{ price: 60_000 }, DOUBTFUL],
    [{ price: 1_500_000_000 }, DOUBTFUL],
    [{ price: 250_000 }, DOUBTFUL],
    [{ price: 250_000, address: OBLAST }, { price: 250_000 }],
    [{ dealType: 'rent' }, DOUBTFUL],
    [{ dealType: 'rent', areaM2: null }, DOUBTFUL],
    [{ dealType: 'rent', propertyType: 'house' }, DOUBTFUL],
    [{ dealType: 'rent', price: 3500 }, DOUBTFUL],
    [{ dealType: 'rent', price: 3_000_000, areaM2: 400 }, { price: 3_000_000 }],
    // Only its history can tell that a price is ten times off.
    ...[1_500_000, 150_000_000].map((price) => [{ price }, { price }]),
    [{ propertyType: 'share', price: 60_000 }, { price: 60_000 }],
    [{ propertyType: 'office', price: 40e9, areaM2: 90_000 }, { areaM2: 90_000 }],
    [{ propertyType: 'office', dealType: 'rent', price: 90e6, areaM2: 30_000 }, { price: 90e6 }],
    [{ propertyType: 'office', dealType: 'rent', price: 2500, areaM2: 2 }, { areaM2: 2 }],
    ...[{ areaM2: 1 }, { areaM2: 5430 }, { areaM2: 495, rooms: 1 }].map((fields) => [
      fields,
      { price: 15_000_000, areaM2: null, ...dropped('areaM2') },
    ]),
    [{ areaM2: 495, rooms: 1, price: 400e6 }, { areaM2: 495 }],
    [{ kitchenM2: 60 }, { areaM2: 54, ...dropped('kitchenM2', 'larger than the home') }],
    [{ propertyType: 'room', areaM2: 9, wholeAreaM2: 70, kitchenM2: 12 }, { kitchenM2: 12 }],
  ])('%j gives %j', async (fields, expected) => {
    expect(await read(flat(fields))).toMatchObject([expected]);
  });
});

describe('what is not on offer', () => {
  const at = Date.parse('2025-04-30T12:00+03:00');

  test.each([
    yrl({ 'expire-date': '2025-04-30T11:59:00+03:00' }),
    avito({ DateEnd: '2025-04-29' }),
    avito({ DateBegin: '2025-05-01' }),
    cian({ IsInHiddenBase: true }),
    ...['Продано', 'Сдано', 'Забронировано', 'Снято', 'SOLD'].map((status) => flat({ status })),
    flat({ status: 'Продано', price: null }),
  ])('is rejected with its id (%#)', async (feed) => {
    expect(await read(feed, { at })).toMatchObject([{ id: '1', reason: 'not-on-offer' }]);
  });

  test.each([
    yrl({ 'expire-date': '2025-04-30T12:01:00+03:00' }),
    yrl({ 'expire-date': '1970-01-01T03:00:00+03:00' }),
    avito({ DateBegin: '2025-04-30', DateEnd: '2025-04-30' }),
    cian({ IsInHiddenBase: false }),
    ...['Свободно', 'active', 'Сдан'].map((status) => flat({ status })),
  ])('is told from what is (%#)', async (feed) => {
    expect(await read(feed, { at })).toMatchObject([{ price: expect.any(Number) }]);
  });

  test('an offer expires though its record stays the same', async () => {
    const feed = avito({ DateEnd: '2025-04-30' });
    const [{ fingerprint }] = await readAll(inputOf(feed), { at });
    const nextDay = { at: Date.parse('2025-05-01T12:00+03:00') };
    expect(await readAll(inputOf(feed), nextDay, (it) => it === fingerprint)).toMatchObject([
      { rejection: { reason: 'not-on-offer' } },
    ]);
  });
});

describe('what the price buys', () => {
  const office = (VatType) =>
    cian({ Category: 'officeSale', BargainTerms: { Price: 9e6, VatType } });

  test.each([
    [
      'a discount',
      yrl({ price: { value: 10e6 }, discount: { 'final-price': 8e6 } }),
      { price: 8e6 },
    ],
    ['no discount', yrl({ discount: { 'final-price': 0 } }), { price: 9e6 }],
    [
      'a discount on a rate',
      yrl({
        area: { value: 50 },
        price: { value: 200_000, unit: 'кв. м' },
        discount: { 'final-price': 8e6 },
      }),
      { price: 8e6 },
    ],
    [
      'an opening bid',
      flat({ title: 'Аукцион: 2-к. квартира, 54 м², 2/5 эт.' }),
      { isAuction: true },
    ],
    ['an opening bid in a title', avito({ Title: 'Аукцион: 2-к. квартира' }), { isAuction: true }],
    [
      'an opening bid in the terms',
      avito({ SaleOptions: { Option: 'Аукцион' } }),
      { isAuction: true },
    ],
    [
      'a share in the terms',
      avito({ SaleOptions: 'Продажа доли', Square: 60 }),
      { propertyType: 'share', areaM2: null },
    ],
    [
      'a room',
      avito({ Category: 'Комнаты', RoomArea: 14, Square: 72 }),
      { areaM2: 14, wholeAreaM2: 72 },
    ],
    ['nine rooms', cian({ Category: 'roomSale', RoomsCount: 9 }), { rooms: 9 }],
    ['VAT on top', office('notIncluded'), { price: 9e6, vatExcluded: true }],
    ['VAT on top, in the older code', office('vatNotIncluded'), { vatExcluded: true }],
  ])('%s', async (_name, feed, expected) => {
    expect(await read(feed)).toMatchObject([expected]);
  });

  test.each([office('included'), office('usn'), flat({ title: 'Квартира, не аукцион' })])(
    'a plain price has no warning (%#)',
    async (feed) => expect((await read(feed))[0].facts).toEqual({}),
  );
});

describe('cells as people fill them', () => {
  const [A, B] = ['https://a.example/1.jpg', 'https://a.example/w_1,h_2/2.jpg'];
  const SPREADSHEET = expect.stringContaining('spreadsheet');

  test.each([
    ...['8.5 млн ₽ торг', '8 млн 500 тыс', '8 млн. 500 тыс. руб.', '8 500 000 ₽ (торг)'].map(
      (price) => [{ price }, { price: 8_500_000 }],
    ),
    [{ price: '11 400 000 ₽ −5%' }, { price: 11_400_000 }],
    ...['от 8,5 млн', '8–9 млн', '8 млн 500', '8 млн - 9 млн', '8 500 000 500 тыс'].map((price) => [
      { price },
      { reason: 'unreadable-value' },
    ]),
    ...[
      ...[', ', ',', ' ', '\n', '; ', ' | '].map((gap) => A + gap + B),
      `['${A}', '${B}']`,
      `["${A}","${B}"]`,
      `${A.slice(6)} ${B.slice(6)}`,
    ].map((photos) => [{ photos }, { photos: [A, B], dropped: [] }]),
    [{ photos: '1.jpg' }, { photos: [], ...dropped('photos') }],
    ...[
      'тел. 8 916 123-45-67',
      '8 916 123-45-67 Анна',
      '8 916 123-45-67 8 926 765-43-21',
      '+79161234567 +79267654321',
      '89161234567/89267654321',
      '89161234567 89267654321',
      '8 (916) 123-45-67 / 8 (926) 765-43-21',
    ].map((phone) => [{ phone }, { phone: '+79161234567' }]),
    [{ phone: 'звоните' }, { phone: null, ...dropped('phone') }],
    [{ phone: '8,91612E+10' }, { phone: null, ...dropped('phone', 'spreadsheet') }],
    [{ id: '3,12E+08' }, { id: null, reason: 'unreadable-value', detail: SPREADSHEET }],
    [{ sellerName: 'ГК &quot;А&amp;Б&quot;' }, { sellerName: 'ГК "А&Б"' }],
    [{ id: '3E08' }, { id: '3E08' }],
    [{ areaM2: '45/22.4' }, { areaM2: 45 }],
  ])('%j gives %j', async (fields, expected) => {
    expect(await read(flat(fields))).toMatchObject([expected]);
  });
});

test.each([
  ['https://a.example/1?context=H4sIA', 'https://a.example/1'],
  ['https://a.example/1/?utm_source=a&utm_medium=b', 'https://a.example/1/'],
  ['https://a.example/flat?utm_source=a&id=7#plan', 'https://a.example/flat?id=7#plan'],
  ['https://a.example/flat?id=7&contextual=1', 'https://a.example/flat?id=7&contextual=1'],
  [`https://a.example/1?context=${'a'.repeat(900)}`, 'https://a.example/1'],
])('a link as the id loses only its tracking (%#)', async (url, id) => {
  expect(await read(`${flat({ id: undefined, url })}\n${flat({ id: url })}`)).toMatchObject([
    { id, url },
    { id },
  ]);
});
