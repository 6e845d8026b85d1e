import { expect, test } from 'vitest';
import { dropped, own, read } from '../support.ts';

const RENT = { dealType: 'rent' };
const UNREADABLE = { reason: 'unreadable-value' };
const at = (iso) => ({ publishedAt: Date.parse(iso) });

test.each([
  ...[
    '28 306 109 ₽',
    '28\u00a0306\u00a0109 руб.',
    '28,306,109',
    '28.306.109,00',
    "28'306'109",
    '2.8306109E7',
    '₽28306109',
  ].map((price) => [{ price }, { price: 28_306_109 }]),
  [{ price: '18,5 млн ₽' }, { price: 18_500_000 }],
  [{ ...RENT, price: '45.000' }, { price: 45_000 }],
  [{ ...RENT, price: '80 000 ₽/мес.' }, { price: 80_000 }],
  [{ ...RENT, price: '1 000,50 ₽/м² в месяц', areaM2: 100 }, { price: 100_050 }],
  [{ ...RENT, propertyType: 'plot', price: 500 }, { price: 500 }],
  [{ ...RENT, price: 499 }, { reason: 'no-price' }],
  [{ ...RENT, price: '3 500 ₽/сутки' }, { reason: 'nightly-or-bed-rent' }],
  ...['по запросу', '', -1, 0, 9999].map((price) => [{ price }, { reason: 'no-price' }]),
  ...['$300,000', '300 000 €', '300000 USD'].map((price) => [
    { price },
    { reason: 'foreign-currency' },
  ]),
  ...[
    '2.83E+07',
    'от 5 000 000',
    '5-6 млн',
    '5 000 000 - 6 000 000',
    '1,500 млн',
    '80 000 ₽/мес.',
    '500000 тенге',
    1e15,
  ].map((price) => [{ price }, UNREADABLE]),

  [{ areaM2: '54,3 м²' }, { areaM2: 54.3 }],
  [{ areaM2: '1 054.3 кв.м' }, { areaM2: 1054.3 }],
  [{ areaM2: '54/32/9' }, { areaM2: 54 }],
  [{ areaM2: 54.125 }, { areaM2: 54.13 }],
  ...['-1', -1, 0, 'n/a', null].map((areaM2) => [{ areaM2 }, { areaM2: null }]),
  ...['1,200', '1.200'].map((areaM2) => [
    { areaM2 },
    { areaM2: null, ...dropped('areaM2', 'ambiguous') },
  ]),
  [
    { propertyType: 'house', landM2: '2,7 сот.', rooms: 0 },
    { landM2: 270, rooms: null },
  ],
  [{ propertyType: 'plot', landM2: '0,125 га' }, { areaM2: 1250 }],
  [{ propertyType: 'share', areaM2: 15 }, { areaM2: 15 }],
  [
    { propertyType: 'share', wholeAreaM2: 60, shareFraction: '25%' },
    { areaM2: 15, shareFraction: '1/4' },
  ],
  ...['½', 0.5, '0,5'].map((shareFraction) => [
    { propertyType: 'share', wholeAreaM2: 60, shareFraction },
    { areaM2: 30 },
  ]),
  [{ propertyType: 'share', wholeAreaM2: 60, shareFraction: '5/4' }, { areaM2: null }],

  [{ floor: '16 из 16' }, { floor: 16, floorsTotal: 16 }],
  [{ floor: '5/12 эт.' }, { floor: 5, floorsTotal: 12 }],
  [{ rooms: '10 и более' }, { rooms: 10 }],
  ...[
    ['floor', 2.5],
    ['floor', 2 ** 31],
    ['floor', 'Мансарда'],
    ['floorsTotal', '4 и более'],
    ['rooms', '2-3'],
  ].map(([field, value]) => [{ [field]: value }, { [field]: null, ...dropped(field) }]),

  ...[
    '2025-04-30',
    '30.04.2025',
    '30.04.25',
    '30/04/2025',
    '4/30/2025',
    '30 апреля 2025 г.',
    'Apr 30, 2025',
    '20250430',
    '45777',
  ].map((publishedAt) => [{ publishedAt }, at('2025-04-30T00:00+03:00')]),
  ...[
    '2025-04-03 19:05',
    '03.04.2025, 7:05 PM',
    '2025-04-03T16:05:00Z',
    '2025-04-03T19:05+0300',
    1743696300,
  ].map((publishedAt) => [{ publishedAt }, at('2025-04-03T16:05Z')]),
  [{ publishedAt: '03/04/2025' }, { publishedAt: null, ...dropped('publishedAt', 'ambiguous') }],
  [{ publishedAt: '0000-00-00 00:00:00' }, { publishedAt: null }],
  ...['вчера', '7 мая 19:01', '31.02.2025'].map((publishedAt) => [
    { publishedAt },
    { publishedAt: null, ...dropped('publishedAt') },
  ]),

  [
    { lat: '55,75', lng: '37,61' },
    { lat: 55.75, lng: 37.61 },
  ],
  [{ latLng: '(55.75, 37.61)' }, { lat: 55.75, lng: 37.61 }],
  [{ lngLat: '37.61,55.75' }, { lat: 55.75, lng: 37.61 }],
  [
    { lat: 37.61, lng: 55.75 },
    { lat: null, ...dropped('point', 'swapped') },
  ],

  [
    { ...RENT, deposit: 'залог 80 000 ₽', feePct: 'комиссия 50%', price: 80_000 },
    { deposit: 80_000, feePct: 50 },
  ],
  [
    { ...RENT, deposit: 'без залога', feePct: 'без комиссии' },
    { deposit: 0, feePct: 0 },
  ],
  ...['77:01:0001001:1234', '77:1:1001:1234'].map((cadastralNumber) => [
    { cadastralNumber },
    { cadastralNumber },
  ]),
  [{ phone: '+7 (495) 000-00-01 (доб. 12)' }, { phone: '+74950000001' }],
  [{ sellerType: 'representative' }, { sellerType: 'agency' }],
  [{ metro: 'м. Динамо|метро Сокол' }, { metro: ['Динамо', 'Сокол'] }],
  [{ cadastralNumber: '00:00:0000000:000' }, { cadastralNumber: null }],
  [{ id: undefined, url: 'https://a.example/1' }, { id: 'https://a.example/1' }],
  [{ id: 'x'.repeat(501) }, { id: null, reason: 'no-id' }],
  [{ id: 2 ** 60 }, UNREADABLE],
  [{ id: '1152921504606846977' }, { id: '1152921504606846977' }],

  [
    { description: '<p>Один&nbsp;&amp; два</p><p>три<br>четыре</p>' },
    { description: 'Один & два\n\nтри\nчетыре' },
  ],
  [
    { description: '&lt;b&gt;Да&lt;/b&gt;<script>alert(1)</script>, 1 < 2' },
    { description: 'Да, 1 < 2' },
  ],
  [
    { description: 'a\u0000b\ud800\r\n\r\n\r\nc', address: 'Моск\u0000ва,\n Лесная' },
    { description: 'ab\n\nc', address: 'Москва, Лесная' },
  ],
  [
    {
      url: 'javascript:alert(1)',
      photos: ['data:,', 'https://a.example/a b', 'https://a.example/a%20b'],
    },
    { url: null, photos: ['https://a.example/a%20b'] },
  ],
])('%j gives %j', async (fields, expected) => {
  expect(await read(own(fields))).toMatchObject([expected]);
});

test.each([
  [
    '2-к. квартира, 54,3 м², 5/12 эт.',
    { propertyType: 'flat', rooms: 2, areaM2: 54.3, floor: 5, floorsTotal: 12 },
  ],
  ['Апартаменты-студия, 24 м², 3/9 этаж', { propertyType: 'flat', rooms: 0, isApartments: true }],
  ['Продажа 2-комнатной квартиры, 33.5м²', { propertyType: 'flat', rooms: 2, areaM2: 33.5 }],
  ['Аукцион: своб. планировка, 80 м², 2/5 эт.', { propertyType: 'flat', rooms: null }],
  ['Комната 14 м² в 3-к., 4/9 эт.', { propertyType: 'room', areaM2: 14, rooms: 3, floor: 4 }],
  [
    'Доля в 2-к. квартире, 60 м², 1/4 эт.',
    { propertyType: 'share', areaM2: null, wholeAreaM2: 60, floor: 1 },
  ],
  [
    '1/4 доля в 2-к. квартире, 60 м², 2/5 эт.',
    { propertyType: 'share', areaM2: 15, rooms: 2, floor: 2 },
  ],
  [
    '2-этажный дом 1 140 м² на участке 8 сот.',
    { propertyType: 'house', areaM2: 1140, landM2: 800, floorsTotal: 2 },
  ],
  [
    'Участок 1,2 га (ИЖС) в коттеджном посёлке',
    { propertyType: 'plot', areaM2: 12_000, landStatus: 'ИЖС' },
  ],
  ['Офис, 120 м²', { propertyType: 'office', areaM2: 120 }],
  ['Койко-место в 3-к. квартире', { reason: 'nightly-or-bed-rent' }],
  ['Гараж у дома, 18 м²', { reason: 'type-not-covered' }],
])('the title «%s» is read', async (title, expected) => {
  expect(await read(own({ title, propertyType: undefined }))).toMatchObject([expected]);
});

test.each([
  [
    { title: '1-к. квартира, 38 м²', propertyType: 'newbuild', rooms: 2 },
    { propertyType: 'newbuild', rooms: 2, areaM2: 38 },
  ],
  [{ title: 'Дом у парка!' }, { propertyType: 'flat' }],
  [
    { title: 'Доля в квартире', areaM2: 60 },
    { propertyType: 'share', areaM2: null, wholeAreaM2: 60 },
  ],
  [
    { title: 'Комната 14 м²', areaM2: 60 },
    { propertyType: 'room', areaM2: 14 },
  ],
  [{ title: 'Студия посуточно', ...RENT }, { reason: 'nightly-or-bed-rent' }],
])('a title overrules a column only to say that less is on offer: %j', async (fields, expected) => {
  expect(await read(own(fields))).toMatchObject([expected]);
});
