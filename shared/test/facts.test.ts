import { describe, expect, test } from 'vitest';
import {
  boundedFactsSchema,
  catalogueQuerySchema,
  countPlainly,
  countWithUnstated,
  facetsPlainly,
  factNameKey,
  listingFactsSchema,
  matchPlainly,
  parseQueryString,
  toQueryString,
} from '../src/index.ts';

const listing = (id, facts, change = {}) => ({
  id,
  state: 'active',
  dealType: 'sale',
  propertyType: 'flat',
  price: 10_000_000,
  areaM2: 50,
  landM2: null,
  floor: null,
  floorsTotal: null,
  lat: null,
  lng: null,
  photos: [],
  saving: null,
  priceChangePct: null,
  sellerType: 'owner',
  facts,
  ...change,
});

const CATALOGUE = [
  listing('brick', { material: 'brick', yearBuilt: 2000, hasLift: true }, { floorsTotal: 17 }),
  listing('panel', { material: 'panel', yearBuilt: 1975, hasLift: false }, { floorsTotal: 5 }),
  listing('silent', {}, { areaM2: 40 }),
  listing('loft', { isApartments: true, yearBuilt: 2020 }),
  listing('plot', { highway: 'Каширское', mkadKm: 60 }, { propertyType: 'plot', areaM2: 800 }),
  listing('house', { highway: 'каширское шоссе' }, { propertyType: 'house', landM2: 600 }),
  listing('far', { highway: 'Каширское', mkadKm: 61 }, { propertyType: 'plot', areaM2: 1200 }),
  listing('office', { officeClass: 'В+' }, { propertyType: 'office' }),
];

const queryOf = (text) => parseQueryString(Object.fromEntries(new URLSearchParams(text)));

describe('fact filters', () => {
  test.each([
    ['yearBuiltMin=2000', 'brick loft'],
    ['types=flat&yearBuiltMin=2000&orUnknown=yearBuilt', 'brick silent loft'],
    ['material=brick,monolith', 'brick'],
    ['hasLift=false', 'panel'],
    ['types=flat&hasLift=true&orUnknown=hasLift,material', 'brick silent loft'],
    ['types=flat&isApartments=false', 'brick panel silent'],
    ['isApartments=true', 'loft'],
    ['highway=Каширское ш.', 'plot house far'],
    ['highway=Каширское&mkadKmMax=60', 'plot'],
    ['officeClass=B%2B', 'office'],
    ['officeClass=B+', 'office'],
    ['officeClass=B', ''],
    ['floorsTotalMin=6', 'brick'],
    ['unitPriceMin=250000', 'silent'],
    ['types=house,plot&landMin=600&landMax=1000', 'plot house'],
  ])('%s finds “%s”, also when written out and read again', (text, ids) => {
    const stored = catalogueQuerySchema.parse(queryOf(toQueryString(queryOf(text))));
    const { matches } = matchPlainly(CATALOGUE, stored, 0);
    expect(matches.map(({ id }) => id).join(' ')).toBe(ids);
  });

  test.each([
    ['material=straw', 'material'],
    ['hasLift=yes', 'hasLift'],
    ['orUnknown=price', 'orUnknown'],
    ['yearBuiltMin=2001&yearBuiltMax=2000', 'yearBuiltMin'],
    ['completionQuarterMin=1', 'completionQuarterMin'],
  ])('%s is refused', (text, field) => expect(() => queryOf(text)).toThrow(`${field}:`));

  test('the count says what each filter hides for not being stated', () => {
    const query = queryOf('types=flat&yearBuiltMin=2000&material=brick&isApartments=false');
    const count = (asked) => countPlainly(CATALOGUE, asked, 0);
    expect(countWithUnstated(query, count).unstated).toEqual({ yearBuilt: 0, material: 0 });
    query.filters.orUnknown = ['material'];
    expect(countWithUnstated(query, count)).toMatchObject({ total: 1, unstated: { yearBuilt: 1 } });
  });

  test('the facets hold what the types state, a name once in its commonest spelling', () => {
    const { facts, switches } = facetsPlainly(CATALOGUE, queryOf('types=house,plot'), 0);
    expect(facts).toEqual({ highway: ['Каширское'], mkadKm: [60, 61] });
    expect(switches).toContain('noAgencies');
    expect(switches).not.toContain('withPhotos');
  });
});

test.each([
  ['landStatus', 'ИЖС', 'Индивидуальное жилищное строительство (ИЖС)', 'СНТ'],
  ['landStatus', 'СНТ', 'Садоводство', 'ДНП'],
  ['complex', 'Весна', 'ЖК «Весна»', 'Весна 2'],
  ['highway', 'Щёлковское', 'Щелковское шоссе', 'Шоссе'],
  ['officeClass', 'A', 'Класс А', 'A+'],
])('as a %s, «%s» is «%s» and not «%s»', (fact, ...names) => {
  const [key, same, other] = names.map((name) => factNameKey(fact, name));
  expect(same).toBe(key);
  expect(other).not.toBe(key);
});

test('a fact beyond its bounds is refused on the way in, and still served if it was stored', () => {
  expect(boundedFactsSchema.safeParse({ feePct: 30_000 }).error.issues[0].path).toEqual(['feePct']);
  expect(listingFactsSchema.parse({ feePct: 30_000 })).toEqual({ feePct: 30_000 });
});
