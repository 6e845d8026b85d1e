import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { savePlaces } from '../../app/places/index.ts';
import { emptyStore } from '../support/store.ts';
import { allRows, building, learnFrom, locateOne, offerAt, PLACES } from './samples.ts';

describe('locating an offer', () => {
  const cleanUps = [];
  let store;
  beforeAll(async () => {
    store = await emptyStore((cleanUp) => cleanUps.unshift(cleanUp));
    await savePlaces(store, PLACES);
  });
  afterAll(async () => {
    for (const cleanUp of cleanUps) await cleanUp();
  });

  test.each([
    [
      'ул. Тверская, д. 14, корп. 2',
      {
        lat: 55.7645,
        precision: 'house',
        region: 'Москва',
        street: 'Тверская улица',
        metro: ['Тверская'],
      },
    ],
    ['Москва, Тверская ул., 99', { precision: 'street', metro: [] }],
    ['Москва, Тверкая ул., 10', { lat: null, precision: null }],
    [
      'Химки, Лесная, 5',
      { lat: 55.89, precision: 'house', settlement: 'Химки', region: 'Московская область' },
    ],
    ['Москва, Лесная ул., 1', { lat: 55.778, precision: 'street' }],
    ['Москва, Троицк, Лесная ул., 5', { lat: 55.49, precision: 'street' }],
    ['Химки, Новая ул., 5', { lat: 55.889, precision: 'settlement' }],
    ['МО, Истринский р-н, д. Горки, 3', { lat: 55.95, precision: 'settlement' }],
    ['МО, г.о. Клин, д. Горки, 3', { lat: null, settlement: 'Горки' }],
    ['МО, г.о. Истра, Дружба СНТ, 3', { lat: 55.92, precision: 'complex', district: 'Истра' }],
    ['МО, г.о. Клин, Дружба СНТ, 3', { lat: null }],
    ['Тверь, Тверская улица, 10', { lat: null, region: null }],
    ['Россия, Москва', { lat: null, region: 'Москва' }],
  ])('with no pin: %s', async (address, expected) => {
    expect(await locateOne(store, address)).toMatchObject(expected);
  });

  test.each([
    [
      [null, 55.801, 37.529],
      {
        lat: 55.801,
        precision: 'pin',
        region: 'Москва',
        district: 'Сокол',
        metro: ['Аэропорт', 'Сокол'],
      },
    ],
    [[null, 55.812, 37.497], { district: null }],
    [
      [null, 55.951, 36.8],
      { region: 'Московская область', district: 'Истра', settlement: 'Горки' },
    ],
    [
      [null, 55.801, 37.529, { district: 'р-н Беговой', metro: ['Динамо'] }],
      { district: 'Беговой', metro: ['Динамо'] },
    ],
    [[null, 55.801, 37.529, { district: 'САО' }], { district: 'Сокол' }],
    [
      [null, 55.68, 37.5, { district: 'Проспект Вернадского' }],
      { district: 'Проспект Вернадского' },
    ],
  ])('with a pin: %j', async (offer, expected) => {
    expect(await locateOne(store, ...offer)).toMatchObject(expected);
  });
});

describe('learning from pins', () => {
  const lesnaya = (house, lat, lng = 37.59) => offerAt(`Москва, Лесная ул., ${house}`, lat, lng);
  const neighbours = [1, 3, 7, 9].map((house) => lesnaya(house, 55.78 + house / 10_000));

  test.each([
    ['one pin', [lesnaya(5, 55.78)], { lat: 55.78, precision: 'house' }],
    [
      'a wrong pin among right ones',
      [lesnaya(5, 55.6), lesnaya(5, 55.78), lesnaya(5, 55.78)],
      { lat: 55.78, precision: 'house' },
    ],
    [
      'one pin under three spellings',
      ['Сосенское', 'Коммунарка', 'ЖК Дом'].map((name) =>
        offerAt(`Москва, ${name}, Лесная ул., 5`, 55.57, 37.48),
      ),
      { lat: 55.57, precision: 'house' },
    ],
    [
      'a name too long to store',
      [
        offerAt(
          `Москва, ЖК ${'Я'.repeat(190)}, пос. ${'Я'.repeat(190)}, Лесная ул., 5`,
          55.78,
          37.59,
        ),
      ],
      { precision: null },
    ],
    ['two pins that disagree', [lesnaya(5, 55.6), lesnaya(5, 55.78)], { precision: null }],
    [
      'a lone pin far from its neighbours',
      [...neighbours, lesnaya(5, 55.6)],
      { precision: 'street' },
    ],
    [
      'one pin for the whole street',
      [1, 3, 5].map((house) => lesnaya(house, 55.78)),
      { precision: 'street' },
    ],
    [
      'a portal’s default pin',
      ['Лесная', 'Новая', 'Ямская'].map((street) =>
        offerAt(`Москва, ${street} ул., 5`, 55.75, 37.62),
      ),
      { precision: null },
    ],
    ['a pin outside the region', [lesnaya(5, 59.9, 30.3)], { precision: null }],
    [
      'an address with no town, pinned in the oblast',
      [offerAt('Лесная ул., 5', 55.43, 37.55)],
      { precision: null },
    ],
    ['offers with no pin', [lesnaya(5, null, null)], { precision: null }],
  ])('%s', async (_, offers, expected) => {
    const store = await emptyStore();
    await learnFrom(store, offers);
    expect(await locateOne(store, 'Москва, Лесная улица, 5')).toMatchObject(expected);
  });

  test('learning again writes nothing, and another source moves a point only with twice the pins', async () => {
    const store = await emptyStore();
    const offers = [...neighbours, lesnaya(5, 55.7805), lesnaya(5, 55.7805)];
    await learnFrom(store, offers);
    const rows = await allRows(store);
    await learnFrom(store, offers);
    await learnFrom(store, Array(3).fill(lesnaya(5, 55.781)));
    expect(await allRows(store)).toEqual(rows);
    await learnFrom(store, Array(4).fill(lesnaya(5, 55.781)));
    expect(await locateOne(store, 'Лесная, 5')).toMatchObject({ lat: 55.781 });
  });

  test('an imported building overrules pins, whichever came first', async () => {
    const store = await emptyStore();
    const pins = Array(5).fill(lesnaya(5, 55.781));
    const editions = [
      (await learnFrom(store, pins)).edition,
      (await learnFrom(store, pins)).edition,
    ];
    await savePlaces(store, [building('Москва, Лесная улица, 5', 55.78, 37.59)]);
    editions.push((await learnFrom(store, pins)).edition);
    expect(editions.map((edition) => edition > 0)).toEqual([false, false, true]);
    expect(await locateOne(store, 'Лесная, 5')).toMatchObject({ lat: 55.78 });
  });

  test('a Zelenograd block that lies in Lefortovo is not believed', async () => {
    const store = await emptyStore();
    const counts = await savePlaces(store, [building('Москва, мкр. 8-й, к801', 55.746, 37.702)]);
    expect(counts).toEqual({ added: 0, updated: 0, skipped: 1 });
  });
});
