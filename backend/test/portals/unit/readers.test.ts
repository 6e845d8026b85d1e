import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { toOwnLine } from '../../../app/collector/formats/own.ts';
import { inputOf, read, readAll } from '../../reading/support.ts';
import {
  avitoCard,
  avitoItem,
  avitoSearch,
  CAPTCHA,
  cianCard,
  cianOffer,
  cianSearch,
  domclickCard,
  domclickOffer,
  html,
  linkedData,
  schemaFlat,
} from '../pages.ts';

const one = async (page) => {
  const offers = await read(page);
  expect(offers).toHaveLength(1);
  return offers[0];
};
const at = (day) => `2025-10-${day}T12:00:00+03:00`;
const reported = (...changes) =>
  changes.map(([day, price]) => ({ at: Date.parse(at(day)), price }));

describe('CIAN', () => {
  test('an offer page gives the offer, its facts and its history', async () => {
    const offer = cianOffer({
      isByHomeowner: true,
      isAuction: true,
      hasLift: false,
      loggiasCount: 1,
      balconiesCount: 0,
      repairType: 'design',
      combinedWcsCount: 1,
      building: { floorsCount: 12, materialType: 'monolithBrick', cargoLiftsCount: 4 },
      phones: [{ countryCode: '+7', number: '9001112233' }],
      photos: [
        { fullUrl: 'https://example.com/2.jpg' },
        { fullUrl: 'https://example.com/1.jpg', isDefault: true },
      ],
    });
    const page = cianCard(offer, [
      [at(20), 12_000_000],
      [at(10), 12_500_000],
    ]);
    const reading = await one(gzipSync(page));
    expect(reading).toMatchObject({
      id: '101',
      url: 'https://www.cian.ru/sale/flat/101/',
      price: 12_000_000,
      areaM2: 54.3,
      address: 'Москва, Лесная улица, 7',
      district: 'Тверской',
      sellerType: 'owner',
      phone: '+79001112233',
      photos: ['https://example.com/1.jpg', 'https://example.com/2.jpg'],
      publishedAt: Date.parse(at(10)),
      reportedPrices: reported([10, 12_500_000], [20, 12_000_000]),
      dropped: [],
    });
    expect(reading.facts).toEqual({
      repair: 'designer',
      bathroom: 'combined',
      hasBalcony: true,
      material: 'monolith',
      hasLift: true,
    });
  });

  test('stations within a walk come before nearer ones by transport', async () => {
    const undergrounds = [
      { name: 'Балтийская', travelType: 'transport', travelTime: 4 },
      { name: 'Войковская', travelType: 'walk', travelTime: 19 },
      { name: 'Водный стадион', travelType: 'walk', travelTime: 5 },
    ];
    const { metro } = await one(cianCard(cianOffer({ geo: { undergrounds } })));
    expect(metro).toEqual(['Водный стадион', 'Войковская', 'Балтийская']);
  });

  test.each([
    [{ status: 'draft' }, 'not-on-offer'],
    [{ status: 'deleted' }, 'not-on-offer'],
    [{ category: 'dailyFlatRent' }, 'nightly-or-bed-rent'],
  ])('%j is rejected as %s', async (fields, reason) => {
    expect(await one(cianCard(cianOffer(fields)))).toMatchObject({ id: '101', reason });
  });

  test('a search and its JSON give each offer, and state their total', async () => {
    const studio = cianOffer({
      cianId: 102,
      flatType: 'studio',
      roomsCount: null,
      fullUrl: 'https://www.cian.ru/sale/flat/102/?session=1',
      user: { isAgent: true },
    });
    const offers = [cianOffer(), studio];
    for (const page of [
      cianSearch(offers, 900),
      JSON.stringify({ data: { offerCount: 900, offersSerialized: offers } }),
    ]) {
      const stated = [];
      const readings = await readAll({ ...inputOf(page), onStated: (it) => stated.push(it) });
      expect(readings.map(({ offer }) => offer)).toMatchObject([
        { rooms: 2, sellerType: 'unknown' },
        { rooms: 0, sellerType: 'agency', url: 'https://www.cian.ru/sale/flat/102/' },
      ]);
      expect(stated).toEqual([{ total: 900 }]);
    }
  });
});

describe("a portal's own history", () => {
  const historyOf = async (changes, fields = {}) =>
    (
      await one(
        cianCard(
          cianOffer(fields),
          changes.map(([day, ...price]) => [at(day), ...price]),
        ),
      )
    ).reportedPrices;

  test('has no price twice in a row', async () => {
    expect(
      await historyOf([
        [10, 13e6],
        [12, 13e6],
        [14, 12e6],
        [14, 12e6],
      ]),
    ).toEqual(reported([10, 13e6], [14, 12e6]));
  });

  test('starts after a price in another currency or unit', async () => {
    expect(
      await historyOf([
        [10, 13e6],
        [12, 15e6, 'usd'],
        [14, 12e6],
      ]),
    ).toEqual(reported([14, 12e6]));
    expect(
      await historyOf([
        [10, 230_000],
        [14, 220_994],
      ]),
    ).toBeUndefined();
  });

  test("is on the offer's own terms", async () => {
    const bargainTerms = { price: 24_000, priceType: 'squareMeter', paymentPeriod: 'annual' };
    const office = { category: 'officeRent', totalArea: '100', bargainTerms };
    expect(
      await historyOf(
        [
          [10, 30_000],
          [14, 24_000],
        ],
        office,
      ),
    ).toEqual(reported([10, 250_000], [14, 200_000]));
  });

  test('survives our own format', async () => {
    const [{ offer }] = await readAll(
      inputOf(
        cianCard(cianOffer(), [
          [at(10), 13e6],
          [at(14), 12e6],
        ]),
      ),
    );
    const [again] = await readAll(inputOf(toOwnLine(offer)));
    expect(again.offer).toEqual(offer);
    expect(offer.reportedPrices).toHaveLength(2);
  });
});

describe('Avito', () => {
  test('an offer page gives the offer and its facts, in Russian letters', async () => {
    expect(
      await one(avitoCard({ description: '<p>Cдaм квaртиру, ecть Wi-Fi и TV</p>' })),
    ).toMatchObject({
      id: '202',
      url: 'https://www.avito.ru/moskva/kvartiry/1-k._kvartira_202',
      dealType: 'rent',
      price: 60_000,
      rooms: 1,
      areaM2: 41.5,
      floor: 3,
      floorsTotal: 9,
      description: 'Сдам квартиру, есть Wi-Fi и TV',
      sellerType: 'owner',
      sellerName: null,
      facts: {
        kitchenM2: 9,
        bathroom: 'separate',
        deposit: 30_000,
        feePct: 0,
        childrenAllowed: true,
        petsAllowed: false,
      },
    });
  });

  test.each([
    [avitoCard({}, { closedItem: true }), 'not-on-offer'],
    [avitoCard({ formattedPrice: { value: 4000, postfix: 'за сутки' } }), 'nightly-or-bed-rent'],
    [avitoCard({ address: 'Тюменская обл., Тюмень, ул. Мира, 1' }), 'outside-region'],
  ])('rejects offer %#', async (page, reason) => {
    expect(await one(page)).toMatchObject({ reason });
  });

  const state = JSON.stringify(avitoSearch([{ type: 'banner' }, avitoItem()]));
  test.each([
    state,
    html('', `<script>window.__initialData__ = "${encodeURIComponent(state)}" || {};</script>`),
    html(
      '',
      `<script type="mime/invalid" data-mfe-state="true">${state.replaceAll('"', '&quot;')}</script>`,
    ),
  ])("a search's state gives its offers, and no banner: %#", async (page) => {
    expect(await one(page)).toMatchObject({
      id: '203',
      dealType: 'sale',
      price: 7_500_000,
      rooms: 0,
      areaM2: 24,
      floor: 8,
    });
  });
});

describe('Domclick', () => {
  test('an offer page gives the offer and its history', async () => {
    const priceHistory = [
      { date: at(14), price: 9e6 },
      { date: at(10), price: 9.5e6 },
    ];
    const house = { info: { floors: 9, wallType: 'Панельный', liftsFreight: 0 } };
    const reading = await one(
      domclickCard(domclickOffer({ priceInfo: { price: 9e6, priceHistory }, house })),
    );
    expect(reading).toMatchObject({
      price: 9e6,
      areaM2: 38,
      floorsTotal: 9,
      reportedPrices: reported([10, 9.5e6], [14, 9e6]),
    });
    expect(reading.facts).toEqual({ material: 'panel' });
  });

  test("a list's sold offers are not on offer", async () => {
    const items = [
      domclickOffer({ price: 9e6 }),
      domclickOffer({ id: 304, price: 9e6, status: 21 }),
    ];
    const page = JSON.stringify({ result: { items, pagination: { total: 2 } } }, null, 2);
    expect(await read(page)).toMatchObject([{ price: 9e6 }, { id: '304', reason: 'not-on-offer' }]);
  });
});

describe('schema.org', () => {
  const canonical = '<link rel="canonical" href="https://example.com/flats/7">';

  test('a page with no id takes its URL, and a similar offer on it is left out', async () => {
    const similar = schemaFlat({ price: 8e6 }, { url: '/flats/8' });
    expect(await one(html(canonical + linkedData(similar, schemaFlat())))).toMatchObject({
      id: 'https://example.com/flats/7',
      dealType: 'sale',
      price: 11_000_000,
      rooms: 2,
      areaM2: 54,
    });
  });

  test('two prices with no links are a list, not the offer of the page', async () => {
    const flats = [schemaFlat({}, { sku: 'a' }), schemaFlat({ price: 8e6 }, { sku: 'b' })];
    expect(await read(html(canonical + linkedData(...flats)))).toMatchObject([
      { id: 'a', url: null },
      { id: 'b', url: null },
    ]);
  });

  test('a graph may spread an offer over several items', async () => {
    const graph = [
      {
        '@id': '#home',
        '@type': 'Apartment',
        numberOfRooms: 3,
        floorSize: { value: 70.5, unitCode: 'MTK' },
        address: {
          addressLocality: 'Москва',
          streetAddress: 'Лесная улица, 7',
          addressCountry: 'RU',
        },
      },
      {
        '@id': '#terms',
        '@type': 'Offer',
        itemOffered: { '@id': '#home' },
        priceSpecification: { price: 90_000, priceCurrency: 'RUB', unitCode: 'MON' },
        seller: { '@type': 'RealEstateAgent', name: 'Дом', telephone: '+7 900 111-22-33' },
      },
      { '@type': 'RealEstateListing', identifier: 'a-7', offers: { '@id': '#terms' } },
    ];
    expect(await one(html(linkedData({ '@graph': graph })))).toMatchObject({
      id: 'a-7',
      dealType: 'rent',
      price: 90_000,
      rooms: 3,
      areaM2: 70.5,
      address: 'Москва, Лесная улица, 7',
      sellerType: 'agency',
      phone: '+79001112233',
    });
  });

  test('microdata reads as JSON-LD does', async () => {
    const body = `<div itemscope itemtype="https://schema.org/Product">
      <h1 itemprop="name">Сдам <b>1-комн.</b> квартиру, 36 м²</h1><img itemprop="image" src="/7.jpg">
      <p itemprop="address">Москва, Лесная улица, 7
      <div itemprop="offers" itemscope itemtype="https://schema.org/Offer">
        <span itemprop="price" content="55000">55 тыс.</span><meta itemprop="priceCurrency" content="RUB">
      </div></div>`;
    expect(await one(html(canonical, body))).toMatchObject({
      dealType: 'rent',
      price: 55_000,
      rooms: 1,
      address: 'Москва, Лесная улица, 7',
      photos: ['https://example.com/7.jpg'],
    });
  });

  test.each([
    [schemaFlat({ availability: 'https://schema.org/SoldOut' }), 'not-on-offer'],
    [schemaFlat({}, { name: '2-комн. квартира, 54 м²' }), 'deal-not-covered'],
  ])('rejects offer %#', async (flat, reason) => {
    expect(await one(html(canonical + linkedData(flat)))).toMatchObject({ reason });
  });
});

test.each([
  [
    "a search's Product",
    html(linkedData(schemaFlat({ '@type': 'AggregateOffer', lowPrice: 5e6 }))),
    'no offer on it',
  ],
  [
    "a complex's Product",
    html(linkedData(schemaFlat({}, { name: 'ЖК «Лесной»' }))),
    'no offer on it',
  ],
  [
    'a product that is no home',
    html(linkedData(schemaFlat({}, { name: 'Продам диван' }))),
    'no offer on it',
  ],
  ['an error page', html('<title>Ошибка 404 - Циан</title>'), 'is an error page'],
  [
    'a page that only loads a captcha',
    html('<script src="/recaptcha.js"></script>'),
    'no offer on it',
  ],
  ['a captcha', CAPTCHA, 'is a captcha or a block page'],
  [
    "a portal's markup without its state",
    html(linkedData(schemaFlat()), '<script>_cianConfig = {}</script>'),
    'CIAN in a layout that is not known',
  ],
  ['cut-off JSON', '{"data":{"offersSerialized":[{"cianId":1', 'malformed or cut off'],
  ['a page over the limit', html('', 'x '.repeat(6 * 2 ** 20)), 'over 10 MB'],
  ['an endless list', cianSearch(Array(3000).fill({})), 'lists over 2000 items'],
  ['endless nesting', html('', '<div>'.repeat(100_000)), 'nested over 1000 deep'],
  [
    'a script of endless nesting',
    html('', `<script>__SSR_STATE__ = ${'['.repeat(100_000)}</script>`),
    'no offer on it',
  ],
])('%s is refused', async (_, page, reason) => {
  await expect(read(page)).rejects.toThrow(reason);
});

test("a page's script is never run", async () => {
  const page = domclickCard(domclickOffer({ price: 9e6 })).replace(
    'undefined',
    '(globalThis.hasRun = true)',
  );
  expect(await one(page)).toMatchObject({ price: 9e6 });
  expect(globalThis.hasRun).toBeUndefined();
});
