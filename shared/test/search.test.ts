import { describe, expect, test } from 'vitest';
import {
  catalogueQuerySchema,
  clusterPlainly,
  DAY_MS,
  DEFAULT_QUERY,
  filtersThatFit,
  parseClusterParams,
  parsePageParams,
  parseQueryString,
  searchPlainly,
  toQueryParams,
  toQueryString,
} from '../src/index.ts';

const NOW = Date.parse('2026-10-01T12:00:00Z');
const NOWHERE = { lat: null, lng: null };
const USUAL = {
  ...{ state: 'active', dealType: 'sale', propertyType: 'flat', price: 100, sellerType: 'owner' },
  ...{ areaM2: 50, landM2: null, rooms: 2, floor: 3, floorsTotal: 9, lat: 55.75, lng: 37.6 },
  ...{ region: null, district: null, settlement: null, street: null, metro: [], photos: [] },
  ...{ firstSeenAt: NOW, listedAt: NOW, marketStartAt: NOW, enteredAt: NOW, updatedAt: NOW },
  ...{ lastCheckedAt: NOW, lapsed: false, ownerPrice: null, endedAt: null, links: [] },
  ...{ priceChangePct: null, lastMove: null, saving: null },
};

const paramsOf = (text) => Object.fromEntries(new URLSearchParams(text));
/** Listings a, b, c… that differ from the usual one as given. */
const catalogue = (changes) =>
  changes.map((change, at) => ({ ...USUAL, id: 'abcdefgh'[at], ...change }));
const vary = (field, ...values) => values.map((value) => ({ [field]: value }));
const daysAgo = (...days) =>
  days.map((count) => ({ listedAt: NOW - count * DAY_MS, marketStartAt: NOW - count * DAY_MS }));

/** The ids of all pages joined, fetched two at a time. */
function found(text, changes) {
  const query = parseQueryString(paramsOf(text));
  let ids = '';
  for (let cursor; cursor !== null;) {
    const page = searchPlainly(catalogue(changes), query, { limit: 2, cursor }, NOW);
    ids += page.items.map(({ id }) => id).join('');
    cursor = page.nextCursor;
  }
  return ids;
}

describe('the plain search', () => {
  test.each([
    ['', vary('state', 'active', 'draft', 'paused', 'removed', 'hidden'), 'a'],
    ['', vary('dealType', 'rent', 'sale'), 'b'],
    ['types=flat,plot', vary('propertyType', 'flat', 'newbuild', 'plot'), 'ac'],
    ['newbuildOnly=true', vary('propertyType', 'flat', 'newbuild'), 'b'],
    ['priceMin=10&priceMax=20', vary('price', 9, 10, 20, 21), 'bc'],
    ['areaMax=54.1', vary('areaM2', 54.1, 54.2, null, 0), 'a'],
    ['landMin=800&landMax=1200', vary('landM2', 799, 800, 1201, null), 'b'],
    ['floorMin=0&floorMax=2', vary('floor', -1, 0, 2, 3, null), 'bc'],
    ['rooms=0,4', vary('rooms', 0, 1, 4, 7, null), 'acd'],
    ['notFirstOrLast=true', [...vary('floor', 0, 1, 2, 9, null), { floorsTotal: null }], 'c'],
    ['seller=agency,unknown', vary('sellerType', 'owner', 'agency', 'unknown'), 'bc'],
    ['withPhotos=true', vary('photos', [], ['x']), 'b'],
    ['withPhotos=false', vary('photos', [], ['x']), 'ab'],
    ['priceCut=true', vary('priceChangePct', -0.1, 0, 3, null), 'a'],
    ['cheaperElsewhere=true', vary('saving', null, { amount: 1 }), 'b'],
    ['publishedWithin=7', daysAgo(1, 7, 7.01), 'ab'],
    ['minDaysOnMarket=7', daysAgo(6.99, 7, 30), 'bc'],
    ['bounds=37.6,55,38,55.75', [{}, { lat: 55.76 }, { lng: 37.59 }, NOWHERE], 'a'],
    ['near=55.74,37.6&radiusKm=2', [{}, { lat: 55.76 }, NOWHERE], 'a'],
    ['', daysAgo(2, 0, 1, 0), 'bdca'],
    ['sort=priceAsc', vary('price', 2, 1, 2, 2, 1), 'beacd'],
    ['sort=priceDesc', vary('price', 2, 1, 2, 2, 1), 'acdbe'],
    ['sort=areaAsc', vary('areaM2', null, 20, null, 10, null), 'dbace'],
    ['sort=areaDesc', vary('areaM2', null, 20, null, 10, null), 'bdace'],
    ['sort=unitPriceAsc', vary('areaM2', null, 50, 51, 10), 'cbda'],
    ['sort=biggestCut', vary('priceChangePct', null, 2, -1, -9), 'dcba'],
    ['sort=distance&near=55,37.6', [NOWHERE, ...vary('lat', 55.70002, 55.70001), NOWHERE], 'cbad'],
  ])('%s finds the right listings in order (%#)', (text, changes, ids) => {
    expect(found(text, changes)).toBe(ids);
  });

  test.each([
    ['Сокол', 'a'],
    ['м. СОКОЛ', 'a'],
    ['соко', 'ab'],
    ['щелково, сокольники', 'bc'],
    ['ул Тверская', 'd'],
    ['пр-т Мира', 'e'],
    ['парк', 'fg'],
    ['побед парк', 'f'],
    ['кольники', ''],
    ['%', ''],
  ])('place text %s', (text, ids) => {
    const changes = [
      { metro: ['Аэропорт', 'Сокол'] },
      { district: 'район Сокольники' },
      { settlement: 'Щёлково' },
      ...vary('street', 'Тверская улица', 'Мира проспект', 'Парк Победы', 'Парковая улица'),
    ];
    expect(found(`place=${encodeURIComponent(text)}`, changes)).toBe(ids);
  });

  test('a link finds its home in either deal and when removed, but never when hidden', () => {
    const changes = [{ dealType: 'rent' }, { state: 'removed' }, { state: 'hidden' }];
    const linked = changes.map((change) => ({ ...change, links: ['https://a.example/1'] }));
    expect(found('url=https://a.example/1', [...linked, {}])).toBe('ab');
  });

  test.each([
    ['priceMax=100', 2],
    ['priceMax=100&bounds=37,55,38,56', 1],
    ['priceMax=100&near=55.75,37.6&radiusKm=1', 1],
  ])('%s counts the matching listing without a position', (text, total) => {
    const listings = catalogue([{}, NOWHERE, { ...NOWHERE, price: 101 }]);
    const page = searchPlainly(listings, parseQueryString(paramsOf(text)), {}, NOW);
    expect(page).toMatchObject({ total, withoutPosition: 1 });
  });

  test('a cluster has its mean point, lowest price and box, and a lone pin its id', () => {
    const listings = catalogue([{}, { lat: 55.7502, price: 7 }, { lat: 55.9 }, NOWHERE]);
    const query = { ...DEFAULT_QUERY, bounds: { west: 37.4, south: 55.6, east: 37.8, north: 56 } };
    expect(clusterPlainly(listings, query, 11, NOW)).toMatchObject({
      total: 3,
      withoutPosition: 1,
      clusters: [
        { count: 2, lat: 55.7501, minPrice: 7, listingId: null, bounds: { north: 55.7502 } },
        { count: 1, lat: 55.9, listingId: 'c' },
      ],
    });
  });
});

describe('query strings', () => {
  test.each([
    ['priceMin=abc', 'priceMin'],
    ['priceMin=', 'priceMin'],
    ['priceMax=-1', 'priceMax'],
    ['areaMin=60&areaMax=50', 'areaMin'],
    ['floorMin=1.5', 'floorMin'],
    ['rooms=1,5', 'rooms'],
    ['types=castle', 'types'],
    ['withPhotos=yes', 'withPhotos'],
    ['bounds=38,55,37,56', 'bounds'],
    ['near=55', 'near'],
    ['sort=distance', 'near'],
    ['radiusKm=3', 'near'],
    ['limit=101', 'limit'],
    ['pricemax=5', 'pricemax'],
  ])('%s is refused by name', (text, field) => {
    expect(() => parsePageParams(paramsOf(text))).toThrow(new RegExp(`^${field}: `));
  });

  test('a repeated parameter, a missing zoom and a saved search that cannot run are refused', () => {
    expect(() => parseQueryString({ rooms: ['1', '2'] })).toThrow('rooms: is given more than once');
    expect(() => parseClusterParams({})).toThrow('zoom: is required');
    expect(catalogueQuerySchema.safeParse({ sort: 'distance' }).success).toBe(false);
  });

  test('a query survives the trip, and its point’s label stays out of API calls', () => {
    const query = {
      dealType: 'rent',
      types: ['flat', 'room'],
      filters: { priceMin: 0, rooms: [0, 4], withPhotos: true, place: 'Сокол, a&b=c+d%' },
      sort: 'distance',
      bounds: { west: 37, south: 55, east: 38.5, north: 56 },
      near: { lat: 55.7, lng: 1e-7, label: 'Дом' },
    };
    expect(parseQueryString(toQueryParams(query))).toEqual(query);
    const sent = parseQueryString(paramsOf(toQueryString(query)));
    expect(sent).toEqual({ ...query, near: { lat: 55.7, lng: 1e-7 } });
    const idle = { rooms: [], withPhotos: false, place: ' ' };
    expect(toQueryString({ ...DEFAULT_QUERY, filters: idle })).toBe('');
  });
});

test.each([
  [[], ['priceMax', 'landMin', 'floorMin', 'rooms']],
  [['plot'], ['priceMax']],
  [
    ['office', 'plot'],
    ['priceMax', 'floorMin'],
  ],
  [['house'], ['priceMax', 'landMin', 'rooms']],
])('the filters that fit %j', (types, names) => {
  const filters = { priceMax: 5, landMin: 600, floorMin: 2, rooms: [2] };
  expect(Object.keys(filtersThatFit(filters, { dealType: 'sale', types }))).toEqual(names);
});
