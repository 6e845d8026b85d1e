import { describe, expect, test } from 'vitest';
import { savePlaces } from '../../app/places/index.ts';
import { importOffers } from '../support/runs.ts';
import { emptyStore, startServer } from '../support/store.ts';
import { building, learnFrom, locateOne, offerAt, PLACES } from './samples.ts';

const KREMLIN = [55.7505, 37.6175];
const HOUSE = { propertyType: 'house' };
const FLAT = { propertyType: 'flat' };

describe('a pin', () => {
  test.each([
    [
      'far from its known house gives way to the house',
      ['Москва, Тверская ул., 10', 55.801, 37.529],
      1,
      { lat: 55.762, precision: 'house', district: null, metro: ['Тверская'] },
    ],
    [
      'near its known house stands',
      ['Москва, Тверская ул., 10', 55.763, 37.61],
      1,
      { lat: 55.763 },
    ],
    [
      'on a street of the same name in an outer town stands',
      ['Москва, Лесная ул., 5', 55.491, 37.3],
      1,
      { lat: 55.491, precision: 'pin' },
    ],
    [
      'of a country house in New Moscow stands',
      ['Москва, Тверская ул., 10', 55.41, 37.01, HOUSE],
      1,
      { lat: 55.41, precision: 'pin' },
    ],
    [
      'in the district that its offer names stands',
      ['Москва, Тверская ул., 10', 55.801, 37.529, { district: 'Сокол' }],
      1,
      { lat: 55.801, precision: 'pin' },
    ],
    ['with no town named stands', ['Тверская ул., 10', 55.43, 37.55], 1, { lat: 55.43 }],
    [
      'of three homes at the Kremlin is none',
      ['Москва', ...KREMLIN, HOUSE],
      3,
      { lat: null, metro: [] },
    ],
    ['of two homes at the Kremlin stands', ['Москва', ...KREMLIN, FLAT], 2, { precision: 'pin' }],
    [
      'at the Kremlin gives way to another town',
      ['Московская область, Химки', ...KREMLIN, HOUSE],
      1,
      { lat: 55.889, precision: 'settlement' },
    ],
    [
      'of three flats in a town’s middle is rough',
      ['Московская область, Химки', 55.891, 37.44, FLAT],
      3,
      { lat: 55.891, standsFor: 'settlement' },
    ],
    [
      'of three houses in a district’s middle gives no station',
      ['Москва, Сосенское поселение', 55.801, 37.529, HOUSE],
      3,
      { standsFor: 'settlement', metro: [], district: 'Сосенское' },
    ],
    [
      'of three plots in a garden village is the village’s',
      ['Истра, СНТ Дружба', 55.921, 36.9, { propertyType: 'plot' }],
      3,
      { standsFor: 'complex', district: 'Истра' },
    ],
  ])('%s', async (_, offer, copies, expected) => {
    const store = await emptyStore();
    await savePlaces(store, PLACES);
    await learnFrom(store, Array(copies).fill(offerAt(...offer)));
    const located = await locateOne(store, ...offer);
    expect(located).toMatchObject(expected);
    expect(located.standsFor).toBe(expected.standsFor);
  });

  test.each([
    [2, { lat: 55.7, precision: 'pin' }],
    [3, { lat: 55.78, precision: 'house' }],
  ])('far from a house that %i other pins agree on gives %j', async (pins, expected) => {
    const store = await emptyStore();
    const stray = ['Москва, Лесная ул., 5', 55.7, 37.59];
    await learnFrom(store, [
      ...Array(pins).fill(offerAt('Москва, Лесная ул., 5', 55.78, 37.59)),
      ...[1, 3, 7, 9].map((house) =>
        offerAt(`Москва, Лесная ул., ${house}`, 55.78 + house / 10_000, 37.59),
      ),
      offerAt(...stray),
    ]);
    expect(await locateOne(store, ...stray)).toMatchObject(expected);
  });

  test('of a tower’s many flats is exact, though their address is only the city', async () => {
    const store = await emptyStore();
    await savePlaces(store, PLACES);
    const flat = ['Россия, Москва', 55.801, 37.529, FLAT];
    await learnFrom(store, Array(9).fill(offerAt(...flat)));
    const located = await locateOne(store, ...flat);
    expect([located.standsFor, located.district]).toEqual([undefined, 'Сокол']);
  });
});

test('rough points are marked on cards and pins, and the Kremlin’s sort last by distance', async () => {
  const { app, store } = await startServer();
  const houses = (address, lat, lng, first) =>
    [0, 1, 2].map((at) => ({
      id: `${first + at}`,
      dealType: 'sale',
      propertyType: 'house',
      price: 10_000_000,
      areaM2: 100 * (first + at),
      address,
      lat,
      lng,
    }));
  await importOffers(store, 'A', [
    ...houses('Москва', ...KREMLIN, 1),
    ...houses('Московская область, Подольск', 55.43, 37.545, 4),
    ...houses('Москва, Лесная улица, 5', 55.78, 37.59, 7).slice(0, 1),
  ]);
  const page = (await app.inject('/listings?sort=distance&near=55.75,37.62')).json();
  expect(page.items.map(({ locationPrecision }) => locationPrecision)).toEqual([
    'house',
    ...Array(3).fill('settlement'),
    ...Array(3).fill(null),
  ]);
  const { clusters } = (await app.inject('/clusters?zoom=12&bounds=37,55,38,56')).json();
  expect(clusters.map(({ count, rough }) => [count, rough])).toEqual([
    [3, true],
    [1, false],
  ]);
});

describe('facts from places', () => {
  test('a building gives its year and walls, whichever file had them', async () => {
    const store = await emptyStore();
    const house = building('Москва, Лесная улица, 5', 55.778, 37.587);
    await savePlaces(store, [{ ...house, facts: { yearBuilt: 1957, material: 'brick' } }]);
    await savePlaces(store, [
      { ...house, lat: 55.7781, facts: { yearBuilt: null, material: null } },
    ]);
    const facts = { yearBuilt: 1957, material: 'brick' };
    expect(await locateOne(store, 'Лесная, 5')).toMatchObject({ lat: 55.7781, facts });
    expect((await locateOne(store, 'Лесная, 5', 55.7785, 37.587)).facts).toEqual(facts);
    expect((await locateOne(store, 'Лесная, 5', 55.43, 37.55)).facts).toBeUndefined();
  });

  test.each([
    [[null, 56, 37.6, HOUSE], { mkadKm: 10 }],
    [[null, 55.75, 37.6, HOUSE], { mkadKm: 0 }],
    [['Химки, Новая ул., 5', null, null, HOUSE], undefined],
  ])('an exact point gives the distance from the ring road: %j', async (offer, facts) => {
    const store = await emptyStore();
    await savePlaces(store, PLACES);
    expect((await locateOne(store, ...offer)).facts).toEqual(facts);
  });
});
