import { describe, expect, test } from 'vitest';
import { toOwnLine } from '../../../app/collector/formats/own.ts';
import { ADDRESS, avito, cian, dropped, inputOf, read, readAll, yrl } from '../support.ts';

const m2 = (value) => ({ value, unit: 'кв. м' });
const HOUSES = 'Дома, дачи, коттеджи';
const AVITO_OFFICE = { Category: 'Коммерческая недвижимость', ObjectType: 'Офисное помещение' };
const YRL_OFFICE = { category: 'коммерческая', 'commercial-type': ['retail', 'office'] };

/** One property in YRL, CIAN and Avito, and what all three must give. */
const SAME_IN_EVERY_FORMAT = [
  [
    {
      propertyType: 'flat',
      areaM2: 54.3,
      rooms: 2,
      floor: 5,
      floorsTotal: 12,
      kitchenM2: 9,
      isApartments: true,
      address: ADDRESS,
      phone: '+79160000001',
      photos: ['https://a.example/1.jpg'],
    },
    {
      area: m2(54.3),
      rooms: 2,
      floor: 5,
      'floors-total': 12,
      'kitchen-space': m2(9),
      apartments: 'да',
      phone: 'да',
      'sales-agent': { phone: ['12', '+7(916)000-00-01'] },
      image: 'https://a.example/1.jpg',
    },
    {
      TotalArea: 54.3,
      FlatRoomsCount: 2,
      FloorNumber: 5,
      Building: { FloorsCount: 12 },
      KitchenArea: 9,
      IsApartments: true,
      Phones: { PhoneSchema: { CountryCode: '+7', Number: 9160000001 } },
      PhotoSchema: { FullUrl: 'https://a.example/1.jpg' },
    },
    {
      Square: 54.3,
      Rooms: 2,
      Floor: 5,
      Floors: 12,
      KitchenSpace: 9,
      Status: 'Апартаменты',
      ContactPhone: '8 916 000 00 01',
      Images: '<Image url="https://a.example/1.jpg"/><Image name="2.jpg"/>',
    },
  ],
  [
    { propertyType: 'newbuild', rooms: 0 },
    { 'new-flat': true, studio: 1 },
    { Category: 'newBuildingFlatSale', FlatRoomsCount: 9 },
    { MarketType: 'Новостройка', Rooms: 'Студия' },
  ],
  [
    { propertyType: 'room', areaM2: 14, rooms: 3 },
    { category: 'комната', area: m2(70), 'room-space': m2(14), rooms: 3 },
    { Category: 'roomSale', TotalArea: 70, RoomArea: 14, RoomsCount: 3 },
    { Category: 'Комнаты', Square: 14, Rooms: 3 },
  ],
  [
    { propertyType: 'share', areaM2: 15, wholeAreaM2: 60, shareFraction: '1/4' },
    { category: 'часть дома', area: m2(60), description: 'Продаётся 1/4 доли.' },
    { Category: 'flatShareSale', TotalArea: 60, ShareAmount: '2/8' },
    { Title: 'Доля 1/4 в 2-к. квартире', Square: 60 },
  ],
  [
    { propertyType: 'share', areaM2: 60, landM2: 300 },
    { category: 'часть дома', area: m2(60), 'lot-area': { value: 3, unit: 'сотка' } },
    { Category: 'houseShareSale', TotalArea: 60, Land: { Area: 3 } },
    { Category: HOUSES, Title: 'Часть дома 60 м² на участке 3 сот.', Square: 60, LandArea: 3 },
  ],
  ...[
    ['house', 'дача', 'Дача'],
    ['cottage', 'коттедж', 'Коттедж'],
    ['townhouse', 'дуплекс', 'Таунхаус'],
  ].map(([kind, category, ObjectType]) => [
    { propertyType: kind, areaM2: 140, landM2: 800, floorsTotal: 2, floor: null },
    {
      category,
      area: m2(140),
      'lot-area': { value: 8, unit: 'cотка' },
      'floors-total': 2,
      floor: 1,
    },
    {
      Category: `${kind}Sale`,
      TotalArea: 140,
      Land: { Area: 0.08, AreaUnitType: 'hectare' },
      Building: { FloorsCount: 2 },
    },
    { Category: HOUSES, ObjectType, Square: 140, LandArea: 8, Floors: 2 },
  ]),
  [
    { propertyType: 'plot', areaM2: 1000, landM2: null, landStatus: 'ИЖС', price: 2_000_000 },
    {
      category: 'участок',
      'lot-area': { value: 10, unit: 'соток' },
      'lot-type': 'ИЖС',
      price: { value: 200_000, unit: 'сотка' },
    },
    {
      Category: 'landSale',
      Land: { Area: 10, AreaUnitType: 'sotka', Status: 'individualHousingConstruction' },
      BargainTerms: { Price: 20_000_000, PriceType: 'hectare' },
    },
    { Category: 'Земельные участки', ObjectType: 'ИЖС', LandArea: 10, Price: 2_000_000 },
  ],
  [
    {
      propertyType: 'office',
      dealType: 'rent',
      areaM2: 50,
      price: 100_000,
      officeClass: 'B+',
      rooms: null,
    },
    {
      ...YRL_OFFICE,
      type: 'аренда',
      area: m2(50),
      rooms: 3,
      'office-class': 'B+',
      price: { value: 2000, unit: 'sq. m', period: 'month' },
    },
    {
      Category: 'officeRent',
      TotalArea: 50,
      Building: { ClassType: 'bPlus' },
      BargainTerms: { Price: 24_000, PriceType: 'squareMeter', PaymentPeriod: 'annual' },
    },
    {
      ...AVITO_OFFICE,
      OperationType: 'Сдам',
      Square: 50,
      LandArea: 832,
      BuildingClass: 'B+',
      Price: 1_200_000,
      PriceType: 'в год',
    },
  ],
  [
    { dealType: 'rent', price: 60_000, deposit: 90_000, feePct: 50 },
    { type: 'аренда', price: { value: 60_000 }, 'rent-deposit': 90_000, 'agent-fee': 50 },
    { Category: 'flatRent', BargainTerms: { Price: 60_000, Deposit: 90_000, ClientFee: 50 } },
    { OperationType: 'Сдам', Price: 60_000, LeaseDeposit: '1,5 месяца', LeaseCommissionSize: 50 },
  ],
  [{ rooms: null }, { 'open-plan': 'да' }, { FlatRoomsCount: 7 }, { Rooms: 'Своб. планировка' }],
  [
    { reason: 'nightly-or-bed-rent', id: '1' },
    { type: 'аренда', price: { value: 3500, period: 'day' } },
    { Category: 'dailyFlatRent' },
    { OperationType: 'Сдам', LeaseType: 'Посуточно' },
  ],
  [
    { reason: 'type-not-covered', id: '1' },
    { category: 'commercial', 'commercial-type': 'retail' },
    { Category: 'buildingSale' },
    { ...AVITO_OFFICE, ObjectType: 'Помещение свободного назначения' },
  ],
  [
    { reason: 'no-price', id: '1' },
    { price: { value: '' } },
    { BargainTerms: { Price: 9999 } },
    { Price: undefined },
  ],
  [
    { reason: 'outside-region', id: '1' },
    { location: { country: 'Турция' } },
    { Address: 'Санкт-Петербург, Невский проспект, 1' },
    { Address: undefined, Latitude: 59.93, Longitude: 30.31 },
  ],
];

const inEachFormat = ([expected, ...[inYrl, inCian, inAvito]]) => [
  ['YRL', expected, yrl(inYrl)],
  ['CIAN', expected, cian(inCian)],
  ['Avito', expected, avito(inAvito)],
];

const PARTICULAR = [
  [
    'YRL',
    { complex: 'Свет', completionYear: 2029, completionQuarter: 1 },
    yrl({
      'deal-status': 'переуступка',
      'building-name': 'Свет',
      'built-year': 2029,
      'ready-quarter': 1,
    }),
  ],
  [
    'YRL',
    { areaM2: 26.5, wholeAreaM2: 70 },
    yrl({ category: 'room', area: m2(70), 'rooms-offered': 2, 'room-space': [m2(14), m2('12,5')] }),
  ],
  [
    'YRL',
    { areaM2: 12 },
    yrl({ category: 'room', 'room-space': [m2(20), m2(12)], 'living-space': m2(12) }),
  ],
  ['YRL', { areaM2: null, wholeAreaM2: 70 }, yrl({ category: 'room', area: m2(70) })],
  [
    'YRL',
    { areaM2: 54.13, floor: 3, floorsTotal: null },
    yrl({ area: m2('54.125'), floor: 3, 'floors-total': 1 }),
  ],
  [
    'YRL',
    { address: ADDRESS, metro: ['Сокол', 'Аэропорт'], unitNumber: '52' },
    yrl({
      location: {
        region: 'Москва',
        'locality-name': 'Москва',
        address: ADDRESS,
        apartment: 52,
        metro: [{ name: 'Сокол' }, { name: 'м. Аэропорт' }],
      },
    }),
  ],
  [
    'YRL',
    { highway: 'Каширское', mkadKm: 38 },
    yrl({ category: 'дом', location: { direction: 'Каширское', distance: 38 } }),
  ],
  [
    'YRL',
    { sellerType: 'agency', sellerName: 'Дом' },
    yrl({ 'sales-agent': { category: 'застройщик', organization: 'Дом' } }),
  ],
  [
    'YRL',
    { description: 'Светлая\nтихая квартира' },
    yrl({ description: 'Светлая<br/>тихая <b>квартира</b>' }),
  ],
  [
    'YRL',
    { publishedAt: null, url: null },
    yrl({ 'creation-date': '0000-00-00', url: 'www.a.example' }),
  ],
  ['YRL', { reason: 'foreign-currency' }, yrl({ price: { value: 100_000, currency: 'USD' } })],
  ['YRL', { reason: 'no-price' }, yrl({ price: { value: 200_000, unit: 'кв. м' } })],
  [
    'Avito',
    { areaM2: null, wholeAreaM2: 60 },
    avito({ Title: 'Доля в 2-к. квартире, 60 м², 1/4 эт.', Square: 60 }),
  ],
  ['YRL', { areaM2: null, ...dropped('areaM2') }, yrl({ area: { value: 500, unit: 'кв. футов' } })],
  [
    'CIAN',
    { complex: 'Свет', completionQuarter: 3, unitNumber: '649' },
    cian({
      Category: 'newBuildingFlatSale',
      JKSchema: { Name: 'Свет', House: { Name: 1, Flat: { FlatNumber: 649 } } },
      Building: { Deadline: { Quarter: 'third' } },
    }),
  ],
  [
    'CIAN',
    { floor: -1, unitNumber: '52' },
    cian({ FloorNumber: -1, Address: `${ADDRESS}, кв. 52` }),
  ],
  ['CIAN', { unitNumber: null }, cian({ Address: 'Москва, ул. Лесная, з/у 12, корп. 1' })],
  [
    'CIAN',
    { photos: ['https://a.example/2', 'https://a.example/1'] },
    cian({
      Photos: {
        PhotoSchema: [1, 2].map((n) => ({ FullUrl: `https://a.example/${n}`, IsDefault: n === 2 })),
      },
    }),
  ],
  ['CIAN', { lat: null, lng: null }, cian({ Coordinates: { Lat: 59.93, Lng: 30.31 } })],
  ['CIAN', { lat: null }, cian({ Address: undefined, Coordinates: { Lat: 0, Lng: 0 } })],
  ['CIAN', { reason: 'nightly-or-bed-rent' }, cian({ Category: 'bedRent' })],
  ['CIAN', { reason: 'no-id', id: null }, cian({ ExternalId: '' })],
  [
    'Avito',
    { floor: 0, sellerType: 'owner' },
    avito({ Floor: 'Цокольный', PropertyRights: 'Собственник' }),
  ],
  [
    'Avito',
    { address: ADDRESS },
    avito({ Address: undefined, Region: 'Москва', Street: 'Лесная улица, 7' }),
  ],
  ['Avito', { reason: 'deal-not-covered' }, avito({ OperationType: 'Куплю' })],
];

test.each([...SAME_IN_EVERY_FORMAT.flatMap(inEachFormat), ...PARTICULAR])(
  '%s gives %j, and our own format keeps it',
  async (_format, expected, feed) => {
    expect(await read(feed)).toMatchObject([expected]);
    const [{ offer }] = await readAll(inputOf(feed));
    if (offer) expect((await readAll(inputOf(toOwnLine(offer))))[0].offer).toEqual(offer);
  },
);

describe('faults that other collectors have had', () => {
  test.each([
    [
      'a rate is not stored as the rent',
      avito({
        ...AVITO_OFFICE,
        OperationType: 'Сдам',
        Square: 50,
        Price: 24_000,
        PriceType: 'в год за м2',
      }),
      [{ price: 100_000 }],
    ],
    [
      'a nightly rent is not mixed with monthly ones',
      yrl({ type: 'аренда', price: { value: 3500, period: 'день' } }),
      [{ reason: 'nightly-or-bed-rent' }],
    ],
    [
      'a decimal comma is read',
      yrl({ area: m2('38,5'), price: { value: 7_700_000 } }),
      [{ areaM2: 38.5, price: 7_700_000 }],
    ],
    [
      'one bad value does not end the run',
      cian({ TotalArea: 40 }, { TotalArea: '- 60' }, { TotalArea: 55 }),
      [{ areaM2: 40 }, { id: '2', areaM2: null, ...dropped('areaM2', '"- 60"') }, { areaM2: 55 }],
    ],
    [
      'land area is not lost',
      cian({
        Category: 'landSale',
        Land: { Area: 6.5, AreaUnitType: 'sotka' },
        BargainTerms: { Price: 1_300_000 },
      }),
      [{ propertyType: 'plot', areaM2: 650, price: 1_300_000 }],
    ],
  ])('%s', async (_name, feed, expected) => {
    expect(await read(feed)).toMatchObject(expected);
  });
});

describe('reading options', () => {
  test.each([
    yrl({
      category: 'участок',
      'lot-area': { value: 6, unit: 'соток' },
      price: { value: 900_000, unit: 'соток' },
    }),
    yrl({ category: 'дом', area: m2(76), price: { value: 900_000, unit: 'кв. м' } }),
  ])('a total marked as a rate is never multiplied (%#)', async (feed) => {
    expect(await read(feed)).toMatchObject([
      { reason: 'doubtful-price', detail: expect.stringContaining('--prices-are-totals') },
    ]);
    expect(await read(feed, { pricesAreTotals: true })).toMatchObject([{ price: 900_000 }]);
  });

  test('a link template and a default seller fill only what is missing', async () => {
    const options = { linkTemplate: 'https://a.example/{id}/', defaultSellerType: 'agency' };
    expect(await read(cian({ ExternalId: 'a b/$&amp;' }), options)).toMatchObject([
      { url: 'https://a.example/a%20b%2F%24%26/', sellerType: 'agency' },
    ]);
    const stated = yrl({ url: 'https://b.example/1', 'sales-agent': { category: 'owner' } });
    expect(await read(stated, options)).toMatchObject([
      { url: 'https://b.example/1', sellerType: 'owner' },
    ]);
  });

  test('pictures on this server are kept only for the demo', async () => {
    const feed = yrl({ image: ['/demo/1.svg', '/photos/1.jpg', 'javascript:alert(1)'] });
    expect(await read(feed)).toMatchObject([{ photos: [] }]);
    expect(await read(feed, { keepLocalPhotos: true })).toMatchObject([
      { photos: ['/demo/1.svg'] },
    ]);
  });
});
