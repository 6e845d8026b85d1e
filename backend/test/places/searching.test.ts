import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openStore } from '../../app/db/store.ts';
import { graphOfLines, savePlaces } from '../../app/places/index.ts';
import { importOffers } from '../support/runs.ts';
import { emptyConfig, startServer } from '../support/store.ts';
import { building, square } from './samples.ts';

const line = (name, color, stops) =>
  stops.map(([stop, lat, lng], order) => ({ name: stop, line: name, color, order, lat, lng }));

const GRAPH = graphOfLines([
  ...line('Оранжевая', '#ef7d00', [
    ['Южная', 55.62, 37.6],
    ['Профсоюзная', 55.678, 37.563],
    ['Арбатская', 55.752, 37.601],
    ['Проспект Мира', 55.78, 37.633],
  ]),
  ...line('Голубая', '#1ebcef', [
    ['Арбатская', 55.7525, 37.6015],
    ['Кунцевская', 55.731, 37.446],
    ['Озёрная', 55.67, 37.448],
  ]),
]);

const OBLAST = 'Московская область';

/** Each home's name, its address, and what else its source says. */
const HOMES = {
  byStation: ['Москва, улица Кржижановского, 2', { lat: 55.68, lng: 37.565 }],
  walkAway: ['Москва, Профсоюзная улица, 5', { lat: 55.687, lng: 37.57 }],
  farDownStreet: [
    'Москва, Профсоюзная улица, 150',
    { lat: 55.613, lng: 37.5, metro: 'Профсоюзная' },
  ],
  unplaced: ['Москва, Неизвестная улица, 1', { metro: 'Кунцевская (ФЛ)' }],
  kuntsevo: ['Москва, Молдавская улица, 4', { lat: 55.728, lng: 37.44, metro: 'Кунцевская (ФЛ)' }],
  southStreet: [`${OBLAST}, Реутов, Южная улица, 2`, { lat: 55.75, lng: 37.86 }],
  lakeStreet: [`${OBLAST}, Химки, Озёрная улица, 2`, { lat: 55.9, lng: 37.43 }],
  leninKhimki: [`${OBLAST}, Химки, улица Ленина, 1`, { lat: 55.89, lng: 37.44 }],
  leninReutov: [`${OBLAST}, Реутов, улица Ленина, 1`, { lat: 55.76, lng: 37.86 }],
  arbat: ['Москва, р-н Арбат, Плотников переулок, 3', { lat: 55.746, lng: 37.589 }],
  tverskaya: ['Москва, р-н Тверской, Тверская улица, 9', { lat: 55.759, lng: 37.61 }],
  byTverskaya: ['Москва, м. Тверская, улица 9 Мая, 1', {}],
  sokolniki: ['Москва, р-н Сокольники, Митинская улица, 1', { lat: 55.79, lng: 37.68 }],
};
const NAMES = Object.keys(HOMES);
const FIRST_PRICE = 10_000_000;

const cleanUps = [];
let app;
beforeAll(async () => {
  const later = (cleanUp) => cleanUps.unshift(cleanUp);
  const config = await emptyConfig({}, later);
  const store = await openStore(config);
  await savePlaces(store, [
    { kind: 'metro', graph: GRAPH },
    {
      kind: 'outline',
      outline: 'district',
      name: 'Арбат',
      lines: [square(37.58, 55.74, 37.6, 55.76)],
    },
    building(`${OBLAST}, Раменское, Красная площадь, 1`, 55.57, 38.23),
    building('Москва, Малый проспект, 1', 55.7, 37.7),
    building('Москва, Профсоюзная улица, 5', 55.687, 37.57),
  ]);
  const offers = Object.entries(HOMES).map(([id, [address, rest]], at) => ({
    id,
    dealType: 'sale',
    propertyType: 'flat',
    price: FIRST_PRICE + at,
    areaM2: 50,
    address,
    ...rest,
  }));
  await importOffers(store, 'A', offers);
  await store.close();
  ({ app } = await startServer(config, later));
});
afterAll(async () => {
  for (const cleanUp of cleanUps) await cleanUp();
});

const get = async (url, query) => (await app.inject({ url, query })).json();
const nameOf = ({ price }) => NAMES[price - FIRST_PRICE];
const found = async (query) => (await get('/listings', { sort: 'priceAsc', ...query })).items;

test.each([
  [{ stations: 'Профсоюзная' }, ['byStation', 'walkAway']],
  [{ stations: 'Профсоюзная', walkMax: '10' }, ['byStation']],
  [{ stations: 'Южная,Озерная' }, []],
  [{ stations: 'Кунцевская' }, ['unplaced', 'kuntsevo']],
  [{ stations: 'Тверская' }, ['byTverskaya']],
  [{ walkMax: '10' }, ['byStation', 'kuntsevo']],
  [{ walkMax: '10', streets: 'Молдавская улица,Тверская улица' }, ['kuntsevo']],
  [{ streets: 'Профсоюзная улица' }, ['walkAway', 'farDownStreet']],
  [{ streets: 'улица Ленина' }, ['leninKhimki', 'leninReutov']],
  [{ streets: 'Химки/улица Ленина' }, ['leninKhimki']],
  [{ streets: 'Москва/Южная улица' }, []],
  [{ districts: 'Тверская' }, []],
  [{ okrugs: 'ЦАО' }, ['arbat', 'tverskaya']],
  [{ settlements: 'Реутов', districts: 'Москва/Арбат' }, ['southStreet', 'leninReutov', 'arbat']],
  [{ stations: 'Профсоюзная', walkMax: '5', place: 'арбат' }, ['byStation', 'arbat']],
  [{ place: 'Кунцевская' }, ['unplaced', 'kuntsevo']],
  [{ place: 'Москва, Арбат' }, ['arbat']],
  [{ place: 'Арбат, г. Москва' }, ['arbat']],
  [{ place: 'Москва, Нигде' }, []],
  [{ place: 'Тверская, 9' }, ['tverskaya']],
  [{ place: 'Тверская 9' }, ['tverskaya']],
  [{ place: 'ул. Тверская' }, ['tverskaya']],
  [{ place: 'Arbat' }, ['arbat']],
  [{ place: 'Moscow, Sokolniki' }, ['sokolniki']],
  [{ place: 'Химки, Ленина' }, ['leninKhimki']],
  [{ place: 'Химки, улица Южная' }, []],
  [{ place: 'Химки, Арбат' }, ['lakeStreet', 'leninKhimki', 'arbat']],
  [{ place: 'Восточный округ' }, ['sokolniki']],
])('%j finds %j', async (query, names) => {
  expect((await found(query)).map(nameOf)).toEqual(names);
});

test('a card has its station, the line’s colour and the minutes, also on the detail', async () => {
  const [unplaced, placed] = await found({ stations: 'Кунцевская' });
  const station = { name: 'Кунцевская', line: 'Голубая', color: '#1ebcef' };
  expect(unplaced).toMatchObject({
    locationPrecision: null,
    nearestStation: { ...station, walkMinutes: null },
  });
  const expected = { locationPrecision: 'house', nearestStation: { ...station, walkMinutes: 8 } };
  expect(placed).toMatchObject(expected);
  expect(await get(`/listings/${placed.id}`)).toMatchObject(expected);
});

describe('time to work', () => {
  const commute = '55.78,37.634,45;55.67,37.449,60';

  test('filters, sorts by the longer journey through every page, and equals the routes', async () => {
    const cards = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await get('/listings', { commute, sort: 'commute', limit: '2', cursor });
      cards.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(cards.map(nameOf)).toEqual(['kuntsevo', 'tverskaya', 'arbat', 'byStation', 'walkAway']);
    for (const { lat, lng, commuteMinutes } of cards) {
      const { routes } = await get('/travel', {
        from: `${lat},${lng}`,
        to: '55.78,37.634;55.67,37.449',
      });
      expect(routes.map(({ minutes }) => minutes)).toEqual(commuteMinutes);
    }
  });

  test.each([
    [{ sort: 'commute' }, 'commute'],
    [{ commute: '55.7,37.6' }, 'commute'],
    [{ commute: '55.7,37.6,0' }, 'commute'],
    [{ commute: Array(4).fill('55.7,37.6,40').join(';') }, 'commute'],
    [{ walkMax: '61' }, 'walkMax'],
  ])('%j is refused', async (query, field) => {
    expect((await get('/listings', query)).error.details[0].field).toBe(field);
  });

  test('is kept in a saved search with the places’ names', async () => {
    const account = { email: 'anna@example.org', password: 'correct horse battery' };
    const { token } = (
      await app.inject({ method: 'POST', url: '/auth/signup', body: account })
    ).json();
    const call = { url: '/me/searches', headers: { authorization: `Bearer ${token}` } };
    const query = {
      sort: 'commute',
      filters: { commute: [{ lat: 55.78, lng: 37.634, minutes: 45, label: 'Аня' }] },
    };
    await app.inject({ ...call, method: 'POST', body: { name: 'Работа', query } });
    expect((await app.inject(call)).json().items).toMatchObject([{ query, newCount: 0 }]);
  });

  test('is offered only with a graph', async () => {
    expect((await get('/info')).metro).toBe('graph');
    const { app: bare } = await startServer();
    expect((await bare.inject('/info')).json().metro).toBeNull();
    const refused = await bare.inject({ url: '/listings', query: { commute } });
    expect([refused.statusCode, refused.json().error.details[0].field]).toEqual([422, 'commute']);
  });
});

test.each([
  ['Проспект М', { name: 'Проспект Мира', kind: 'station' }],
  ['проспект м', { name: 'Проспект Мира', kind: 'station' }],
  ['Москва, Арбат', { kind: 'district', value: 'Москва/Арбат' }],
  ['Arbat', { kind: 'district', value: 'Москва/Арбат' }],
  ['Тверская, 9', { kind: 'street', value: 'Москва/Тверская улица' }],
  ['Химки Ленина', { kind: 'street', value: 'Химки/улица Ленина' }],
  ['юзао', { kind: 'okrug', value: 'ЮЗАО' }],
])('«%s» first suggests %j', async (q, expected) => {
  expect((await get('/places', { q }))[0]).toMatchObject(expected);
});

test('a station and a street of one name are two suggestions, and a line’s mark makes no third', async () => {
  const kinds = async (q) => (await get('/places', { q })).map(({ kind }) => kind);
  expect(await kinds('Профсоюзная')).toEqual(['station', 'street']);
  expect(await kinds('Кунцевская')).toEqual(['station']);
});

test.each([
  ['Красная площадь', 'Раменское', true],
  ['Раменское, Красная площадь', 'Раменское', undefined],
  ['Tverskaya 9', 'Тверская улица, 9', undefined],
  ['Проспект М', 'Проспект Мира', undefined],
])('geocoding «%s» gives %s, and needs a choice: %s', async (q, label, needsChoice) => {
  const [first] = await get('/geocode', { q });
  expect([first.label, first.needsChoice]).toEqual([expect.stringContaining(label), needsChoice]);
});
