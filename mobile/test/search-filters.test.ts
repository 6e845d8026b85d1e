import { DEFAULT_QUERY, FACT_NAMES, FACTS, toQueryString } from '@kvartal/shared';
import { factValueText, factWord } from '../locales/fact-texts';
import { EMPTY_DRAFT, fieldText, linkIn, readDraft } from '../features/search/filters/draft';
import { sheetLayout } from '../features/search/filters/layout';
import { offeredBy } from '../features/search/filters/offered';
import { constraintsOf } from '../features/search/query/constraints';
import { sentQuery, withDeal, withoutPoint, withTypeToggled } from '../features/search/query/edits';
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
  [
    ['plot'],
    { unitPriceMax: '50к', mkadKmMax: '60' },
    {},
    'types=plot&unitPriceMax=500.0049&mkadKmMax=60',
  ],
  [
    ['flat'],
    { kitchenM2Min: '' },
    {
      kitchenM2Min: 9,
      hasLift: false,
      orUnknown: ['kitchenM2', 'hasLift'],
      highway: ['Минское'],
      feePctMax: 0,
    },
    'types=flat&hasLift=false&orUnknown=hasLift',
  ],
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
      fieldText(draft, { range, field: `${range}Min` }, query, language).replace(/\s/g, ' '),
    ).toBe(text);
    expect(sent(readDraft(draft, query).query)).toBe(sent(query));
  },
);

test('Reset, a new deal and dropping the point each clear only their own part', () => {
  const query = queryOf({ priceMax: 9, rooms: [1], radiusKm: 3 }, ['flat'], NEAR);
  expect(sent(readDraft(EMPTY_DRAFT, query).query)).toBe('types=flat&near=55,37&sort=distance');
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
  [
    { kitchenM2Min: 10, orUnknown: ['kitchenM2'] },
    [],
    'Kitchen from 10 m², or not stated',
    'Кухня от 10 м² или не указано',
  ],
  [
    { yearBuiltMin: 2000, yearBuiltMax: 2010 },
    [],
    'Year built 2000–2010',
    'Год постройки 2000–2010',
  ],
  [{ material: ['brick', 'monolith'] }, [], 'Brick, Monolith', 'Кирпич, Монолит'],
  [{ isApartments: false }, [], 'No apartments', 'Без апартаментов'],
  [{ highway: ['Минское'] }, [], 'Highway: Минское', 'Шоссе: Минское'],
  [
    { unitPriceMax: 500.0049 },
    ['plot'],
    'Price per sotka up to 50,000 ₽',
    'Цена за сотку до 50 000 ₽',
  ],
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
  ['portal.example/sale/flat/316439553/', 'portal.example/sale/flat/316439553/'],
  ['Смотри: https://portal.example/7?social=telegram!', 'https://portal.example/7?social=telegram'],
  ['(квартиры.рф/7339234712)', 'квартиры.рф/7339234712'],
  ['ул.Лесная/5, д. 8/5', undefined],
])('the link in %j is %j', (text, link) => expect(linkIn(text)).toBe(link));

test('a listing that comes again on a later page shows once, and one divider precedes the unplaced', () => {
  const page = (...pairs) => ({
    withoutPosition: 2,
    items: pairs.map(([id, distanceKm]) => ({ id, distanceKm })),
  });
  const pages = [page(['a', 1], ['b', null]), page(['b', null], ['c', null])];
  expect(rowsOf(pages, queryOf({}, [], NEAR)).map((row) => row.listing?.id ?? row.kind)).toEqual([
    'a',
    'unplaced',
    'b',
    'c',
  ]);
  expect(rowsOf(pages, DEFAULT_QUERY).map((row) => row.listing?.id ?? row.kind)).toEqual([
    'a',
    'b',
    'c',
  ]);
});

test('a limit is cleared when a change of type changes its unit', () => {
  const flats = queryOf({ areaMin: 40, unitPriceMax: 300_000, priceMax: 9 }, ['flat']);
  const both = withTypeToggled(flats, 'plot');
  expect(both.filters).toEqual(flats.filters);
  expect(sent(withTypeToggled(both, 'flat'))).toBe('types=plot&priceMax=9');
});

test('the type that “New-build only” brings goes with it', () => {
  const query = readDraft(
    { picked: { newbuildOnly: true }, typed: {} },
    queryOf({}, ['flat']),
  ).query;
  expect(sent(readDraft(EMPTY_DRAFT, query).query)).toBe('types=flat');
  expect(sent(withTypeToggled(query, 'newbuild'))).toBe('types=flat');
  expect(sent(withDeal(query, 'rent'))).toBe('deal=rent&types=flat');
});

test('an office’s yearly rate takes in every price that shows as it, and reads back as typed', () => {
  const offices = queryOf({}, ['office'], { dealType: 'rent' });
  const typed = { unitPriceMin: '25 000', unitPriceMax: '25 000' };
  const { filters } = readDraft({ picked: {}, typed }, offices).query;
  for (const monthly of [208_958, 208_959]) {
    expect(monthly / 100.3).toBeGreaterThan(filters.unitPriceMin);
    expect(monthly / 100.3).toBeLessThan(filters.unitPriceMax);
  }
  for (const field of Object.keys(typed))
    expect(
      fieldText({ picked: filters, typed: {} }, { range: 'unitPrice', field }, offices, 'en'),
    ).toBe('25,000');
});

test.each([
  [
    'sale',
    ['plot'],
    'price area highway mkadKm landStatus hasGas hasWater hasElectricity hasSewer',
  ],
  ['rent', ['office'], 'price feePct unitPrice area officeClass floor'],
  ['rent', ['flat'], 'price feePct rooms area deposit petsAllowed childrenAllowed floor'],
])('the sheet for %s of %j starts with %s', (dealType, types, first) => {
  expect(sheetLayout({ dealType, types }).first.join(' ')).toBe(first);
});

test('the sheet offers what some listing can meet, and what is already set', () => {
  const facts = { hasLift: [false], hasGas: [true], furnished: [false] };
  const offered = offeredBy({ switches: ['priceCut'], facts }, [
    { ceilingMMin: 3, noAgencies: true },
  ]);
  expect(['hasLift', 'hasGas', 'furnished', 'ceilingM', 'repair'].filter(offered.hasFact)).toEqual([
    'hasGas',
    'furnished',
    'ceilingM',
  ]);
  expect(['withPhotos', 'priceCut', 'noAgencies'].filter(offered.hasSwitch)).toEqual([
    'priceCut',
    'noAgencies',
  ]);
});

test.each(['en', 'ru'])('every fact and each of its values has words in %s', (language) => {
  const unworded = FACT_NAMES.filter((fact) => {
    const values = FACTS[fact].kind === 'flag' ? [true, false] : (FACTS[fact].options ?? []);
    return (
      !factWord(fact, 'label', language) ||
      values.some((value) => !factValueText(fact, value, language))
    );
  });
  expect(unworded).toEqual([]);
});
