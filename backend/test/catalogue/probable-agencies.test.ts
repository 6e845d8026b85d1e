import { isOrganisation, parseQueryString } from '@kvartal/shared';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { openLiveIndex } from '../../app/search/index.ts';
import { emptyCatalogue, flat, flats } from './support.ts';

const signs = (listings) =>
  listings
    .filter(({ state }) => state === 'active')
    .map(
      ({ sellerType, probableAgency, agencySign }) =>
        `${sellerType} ${probableAgency} ${agencySign}`,
    );

test('a firm’s name on five listings makes a probable agency, until it is on four again', async () => {
  const { run, listings } = await emptyCatalogue();
  const firm = (count) => flats(count, 0, { sellerName: 'Новый Адрес' });
  await run('A', 0, firm(4));
  await run('B', 0, firm(4));
  expect(signs(await listings())).toEqual(Array(4).fill('unknown false null'));
  await run('A', 1, firm(5));
  expect(signs(await listings())).toEqual(Array(5).fill('unknown true name'));
  await run('A', 2, firm(4));
  expect(signs(await listings())).toEqual(Array(4).fill('unknown false null'));
});

test('a person’s name never does, and a stated owner stays one', async () => {
  const { run, listings } = await emptyCatalogue();
  const owner = { sellerName: 'Новый Адрес', sellerType: 'owner', floor: 9, areaM2: 80 };
  await run('A', 0, [...flats(6, 0, { sellerName: 'Анна' }), ...flats(5, 10, owner)]);
  expect(new Set(signs(await listings()))).toEqual(
    new Set(['unknown false null', 'owner false null']),
  );
});

test('a fee does, and “no agencies” leaves out both kinds', async () => {
  const { store, run, listings } = await emptyCatalogue();
  const sellers = [
    { feePct: 50 },
    { feePct: 0 },
    { sellerType: 'agency' },
    { sellerType: 'owner' },
  ];
  await run(
    'A',
    0,
    sellers.map((seller, at) =>
      flat(at, { dealType: 'rent', price: 50_000 + at, floor: at + 1, ...seller }),
    ),
  );
  expect(signs(await listings())[0]).toBe('unknown true fee');
  const index = openLiveIndex(store, pino({ level: 'silent' }));
  onTestFinished(() => index.close());
  const query = parseQueryString({ deal: 'rent', noAgencies: 'true', sort: 'priceAsc' });
  const { items } = JSON.parse(await index.search(query, {}));
  expect(items.map(({ price }) => price)).toEqual([50_001, 50_003]);
});

test.each([
  [
    true,
    ['ООО «Ключ»', 'Петров Недвижимость', 'Свои Стены', 'КВАДРАТ', 'Sky Realty', 'MosDom', 'Этажи'],
  ],
  [
    false,
    ['Анна', 'АННА', 'Гульнара', 'Olga', 'Иван Петров', 'Зульфия Каримова', 'ПЕТРОВ', 'Ким А.В.'],
  ],
  [
    false,
    ['Ирина, агентство недвижимости', 'ИП Ли', 'Собственник квартиры', 'Пользователь', 'ID 12'],
  ],
])('isOrganisation is %s of each of %j', (expected, names) => {
  expect(names.filter((name) => isOrganisation(name) !== expected)).toEqual([]);
});
