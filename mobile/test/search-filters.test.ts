import { DEFAULT_QUERY, toQueryString } from '@kvartal/shared';
import { emptyDraft, fieldText, linkIn, readDraft } from '../features/search/filters/draft';
import { constraintsOf } from '../features/search/query/constraints';
import { sentQuery, withDeal, withoutPoint } from '../features/search/query/edits';
import { rowsOf } from '../features/search/results/rows';

const queryOf = (filters, types = [], rest = {}) => ({ ...DEFAULT_QUERY, types, filters, ...rest });
const sent = (query) => decodeURIComponent(toQueryString(sentQuery(query)));
const NEAR = { near: { lat: 55, lng: 37 }, sort: 'distance' };

test.each([
  [[], { priceMin: '8,5m', priceMax: '18 млн' }, {}, 'priceMin=8500000&priceMax=18000000'],
  [['plot'], { areaMin: '8,2' }, {}, 'types=plot&areaMin=820'],
  [['plot', 'house'], { areaMin: '8', landMax: '6' }, {}, 'types=house,plot&areaMin=8&landMax=600'],
  [
    ['office'],
    { priceMax: ' ' },
    { priceMax: 5, rooms: [2], floorMin: 3 },
    'types=office&floorMin=3',
  ],
  [[], { place: ' Сокол, Динамо ' }, { place: 'Динамо' }, 'place=Динамо,Сокол'],
  [[], { place: 'https://portal.example/1' }, {}, ''],
  [['flat'], {}, { newbuildOnly: true }, 'types=flat,newbuild&newbuildOnly=true'],
])('types %j, typed %j and picked %j are sent as %s', (types, typed, picked, expected) => {
  const { query, problems } = readDraft({ typed, picked }, queryOf({}, types));
  expect([sent(query), problems]).toEqual([expected, {}]);
});

test.each([
  [{ priceMax: 'cheap' }, {}, { price: 'amount' }],
  [{ priceMax: '99999 млрд' }, {}, { price: 'amount' }],
  [{ areaMin: '-5' }, {}, { area: 'number' }],
  [
    { priceMin: '2m', priceMax: '1m' },
    { floorMin: 5, floorMax: 4 },
    { price: 'order', floor: 'order' },
  ],
  [{ place: 'я'.repeat(501) }, {}, { place: 'places' }],
])('typed %j and picked %j cannot be applied', (typed, picked, expected) => {
  expect(readDraft({ typed, picked }, DEFAULT_QUERY).problems).toEqual(expected);
});

test.each([
  ['price', [], 'ru', '1 234 567'],
  ['area', [], 'en', '1220.5'],
  ['area', ['plot'], 'ru', '12,205'],
  ['land', ['house'], 'en', '8.2'],
])(
  'an untouched %s field for %j in %s shows %s and keeps its value',
  (range, types, language, text) => {
    const query = queryOf({ priceMin: 1_234_567, areaMin: 1220.5, landMin: 820 }, types);
    const draft = { picked: query.filters, typed: {} };
    expect(
      fieldText(draft, { range, field: `${range}Min` }, types, language).replace(/\s/g, ' '),
    ).toBe(text);
    expect(sent(readDraft(draft, query).query)).toBe(sent(query));
  },
);

test('Reset, a new deal and dropping the point each clear only their own part', () => {
  const query = queryOf({ priceMax: 9, rooms: [1], radiusKm: 3 }, ['flat'], NEAR);
  expect(sent(readDraft(emptyDraft(query), query).query)).toBe(
    'types=flat&radiusKm=3&near=55,37&sort=distance',
  );
  expect(sent(withDeal(query, 'rent'))).toBe(
    'deal=rent&types=flat&rooms=1&radiusKm=3&near=55,37&sort=distance',
  );
  expect(withDeal(query, 'sale')).toBe(query);
  expect(sent(withoutPoint(query))).toBe('types=flat&priceMax=9&rooms=1');
});

test.each([
  [{ priceMin: 8e6, priceMax: 12e6 }, [], '8.0–12 m ₽', '8–12 млн ₽'],
  [{ priceMin: 900_000, priceMax: 2e6 }, [], '900,000–2.0 m ₽', '900 000–2 млн ₽'],
  [{ areaMin: 100, areaMax: 500 }, ['plot'], '1–5 sotki', '1–5 соток'],
  [{ landMin: 5000, landMax: 20_000 }, [], 'Land 50 sotki–2 ha', 'Участок 50 соток–2 га'],
  [{ floorMin: 3 }, [], 'Floor from 3', 'Этаж от 3'],
  [{ rooms: [4, 0, 1] }, [], 'Studio, 1, 4+ rooms', 'Студия, 1, 4+ комн.'],
  [{ minDaysOnMarket: 21 }, [], 'On the market 21+ days', 'На рынке от 21 дня'],
])('%j for %j is one chip that removes it', (filters, types, ...labels) => {
  const chips = ['en', 'ru'].flatMap((language) =>
    constraintsOf(queryOf(filters, types), language),
  );
  expect(chips.map(({ label }) => label.replace(/\s/g, ' '))).toEqual(labels);
  expect(chips[0].without.filters).toEqual({});
});

test.each([
  ['Смотри (https://portal.example/a?b=1).', 'https://portal.example/a?b=1'],
  ['Сокол', undefined],
])('the link in %j is %j', (text, link) => expect(linkIn(text)).toBe(link));

test('a listing that comes again on a later page shows once, and one divider precedes the unplaced', () => {
  const page = (...pairs) => ({
    withoutPosition: 2,
    items: pairs.map(([id, distanceKm]) => ({ id, distanceKm })),
  });
  const pages = [page(['a', 1], ['b', null]), page(['b', null], ['c', null])];
  expect(rowsOf(pages, queryOf({}, [], NEAR)).map(({ key }) => key)).toEqual([
    'a',
    'unplaced',
    'b',
    'c',
  ]);
  expect(rowsOf(pages, DEFAULT_QUERY).map(({ key }) => key)).toEqual(['a', 'b', 'c']);
});
