import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { openStore } from '../../app/db/store.ts';
import { parseAddress, savePlaces } from '../../app/places/index.ts';
import { emptyConfig, startServer } from '../support/store.ts';
import { learnFrom, offerAt, PLACES } from './samples.ts';

const ask = async (app, path, q) => (await app.inject({ url: path, query: { q } })).json();

describe('with places loaded', () => {
  const cleanUps = [];
  const later = (cleanUp) => cleanUps.unshift(cleanUp);
  let app, context;
  beforeAll(async () => {
    const config = await emptyConfig({}, later);
    const store = await openStore(config);
    await savePlaces(store, PLACES);
    await store.close();
    ({ app, context } = await startServer(config, later));
  });
  afterAll(async () => {
    for (const cleanUp of cleanUps) await cleanUp();
  });

  test.each([
    ['Москва, ул. Тверская, д. 14, корп. 2', 'Москва, Тверская улица, 14к2', 'house'],
    ['тверская 10', 'Москва, Тверская улица, 10', 'house'],
    ['ndthcrfz 14r2', 'Москва, Тверская улица, 14к2', 'house'],
    ['[jhjitdcrjt ijcct, 7', 'Москва, Хорошёвское шоссе, 7', 'house'],
    ['хорошевское ш 7', 'Москва, Хорошёвское шоссе, 7', 'house'],
    ['Ленинский 30', 'Москва, Ленинский проспект, 30', 'house'],
    ['Ленинский пр. 30', 'Москва, Ленинский проспект, 30', 'house'],
    ['Волгина 2', 'Москва, улица Академика Волгина, 2', 'house'],
    ['химки лесная 5', 'Московская область, Химки, Лесная улица, 5', 'house'],
    ['Химки, Лесная, 5', 'Московская область, Химки, Лесная улица, 5', 'house'],
    ['тверкая 10', 'Москва, Тверская улица, 10', 'street'],
    ['тверксая 10', 'Москва, Тверская улица, 10', 'street'],
    ['хорошевское шосе 7', 'Москва, Хорошёвское шоссе, 7', 'street'],
    ['химкы лесная 5', 'Московская область, Химки, Лесная улица, 5', 'street'],
    ['Химкы, Лесная, 5', 'Московская область, Химки, Лесная улица, 5', 'street'],
    ['Тверская, 12', 'Москва, Тверская улица, 12', 'street'],
    ['Тверская, 14к9', 'Москва, Тверская улица, 14к9', 'street'],
    ['Парковая 20', 'Москва, 3-я Парковая улица, 20', 'street'],
    ['Тверская наб., 10', 'Москва, Тверская улица, 10', 'street'],
    ['Москва, Лесная ул., 1', 'Москва, Лесная улица, 1', 'street'],
    ['Тверская ули', 'Москва, Тверская улица', 'street'],
    ['хорош', 'Москва, Хорошёвское шоссе', 'street'],
    ['Сокол', 'метро Сокол', 'station'],
    ['район Сокол', 'Москва, район Сокол', 'district'],
    ['Химки, Тверская, 10', 'Московская область, Химки', 'settlement'],
    ['дружба', 'Московская область, г.о. Истра, СНТ Дружба', 'complex'],
    ['Москва', 'Москва', 'settlement'],
  ])('geocodes %s', async (q, label, precision) => {
    expect((await ask(app, '/geocode', q))[0]).toMatchObject({ label, precision });
  });

  test('a corrected address still gets the point of its building', async () => {
    expect((await ask(app, '/geocode', 'тверкая 10'))[0]).toMatchObject({
      lat: 55.762,
      lng: 37.609,
    });
  });

  test('an unknown house is put between its neighbours', async () => {
    expect((await ask(app, '/geocode', 'Тверская, 12'))[0]).toMatchObject({
      lat: 55.763,
      lng: 37.608,
    });
  });

  test.each([
    '',
    ' ',
    'абракадабра',
    'Москва, 13-я Парковая улица, 20',
    'Тверь, Тверская улица, 10',
    '\0',
    "%' or 1=1 --",
  ])('finds nothing for «%s»', async (q) => {
    expect(await ask(app, '/geocode', q)).toEqual([]);
  });

  test('namesakes each get a label of their own, which reads back as the same place', async () => {
    const labels = (await ask(app, '/geocode', 'Горки')).map(({ label }) => label);
    expect(labels.sort()).toEqual([
      'Московская область, г.о. Истра, Горки',
      'Московская область, г.о. Клин, Горки',
      'Московская область, г.о. Клин, Горки (близ: Лаврово)',
    ]);
    expect(parseAddress(labels[2])).toMatchObject({
      municipality: 'Клин',
      settlement: 'Горки',
      street: null,
    });
    expect(await ask(app, '/geocode', 'Лесная 5')).toHaveLength(3);
  });

  test.each([
    ['сок', ['Сокол', 'Сокольники', 'Москва/Сокол']],
    ['cjrjkm', ['Сокольники']],
    ['сакольники', ['Сокольники']],
    ['лесная', ['Москва/Лесная улица', 'Химки/Лесная улица', 'Троицк/Лесная улица']],
    ['хорошев', ['Москва/Хорошёвское шоссе']],
    ['дружба', []],
    ['', []],
  ])('suggests names for «%s»', async (q, names) => {
    expect((await ask(app, '/places', q)).map(({ value }) => value)).toEqual(names);
  });

  test('text past the limit is refused', async () => {
    expect((await ask(app, '/geocode', 'я'.repeat(501))).error.code).toBe('invalid');
  });

  test('the basemap has outlines, stations and large towns, and is sent once', async () => {
    const response = await app.inject('/basemap');
    const { outlines, labels } = response.json();
    expect(outlines.map(({ name, kind }) => `${kind} ${name}`)).toEqual([
      'district Сокол',
      'district Истра',
      'ring МКАД',
    ]);
    expect(labels.filter(({ kind }) => kind === 'town')).toEqual([
      { name: 'Химки', kind: 'town', lat: 55.889, lng: 37.445 },
    ]);
    expect(labels).toHaveLength(5);
    const again = await app.inject({
      url: '/basemap',
      headers: { 'if-none-match': response.headers.etag },
    });
    expect([again.statusCode, again.body]).toEqual([304, '']);
  });

  test.each([
    ['Тверская, 10', null, { lat: 55.762, precision: 'house', outside: false }],
    ['Тверкая, 10', null, { lat: null, outside: false }],
    [
      'Новая улица, 1',
      { lat: 55.805, lng: 37.51 },
      { district: 'Сокол', street: 'Новая улица', outside: false },
    ],
    ['Новая улица, 1', { lat: 59.9, lng: 30.3 }, { outside: true }],
    ['Тула, Новая улица, 1', null, { outside: true }],
  ])('resolves a user’s %s with the pin %j', async (address, pin, expected) => {
    expect(await context.gazetteer.resolve(address, pin)).toMatchObject(expected);
  });
});

test('a running server sees what a run learns, and a new basemap', async () => {
  const { app, store } = await startServer();
  const { etag } = (await app.inject('/basemap')).headers;
  await learnFrom(store, [
    offerAt('Москва, р-н Арбат, м. Смоленская, ЖК Дом, Лесная ул., 5', 55.75, 37.59),
  ]);
  await savePlaces(store, PLACES.slice(-1));
  await vi.waitFor(
    async () => expect((await app.inject('/basemap')).headers.etag).not.toBe(etag),
    10_000,
  );
  const found = await Promise.all(
    ['лесная 5', 'лесн', 'арбат', 'смоленская', 'ЖК Дом'].map((q) => ask(app, '/geocode', q)),
  );
  expect(found.map(([match]) => match.precision)).toEqual([
    'house',
    'street',
    'district',
    'station',
    'complex',
  ]);
});
