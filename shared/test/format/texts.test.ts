import { describe, expect, it } from 'vitest';
import * as shared from '../../src/index.ts';

const plain = (text) => [text].flat().join(' | ').replaceAll('\u00a0', ' ');
const inBoth = (write) => ['en', 'ru'].map((language) => plain(write(language)));

describe('numbers with units', () => {
  it.each([
    ['moneyText', [8_500_000], '8,500,000 ₽', '8 500 000 ₽'],
    ['moneyChangeText', [-500_000], '−500,000 ₽', '−500 000 ₽'],
    ['moneyChangeText', [900], '+900 ₽', '+900 ₽'],
    ['priceText', [60_000, 'rent'], '60,000 ₽/month', '60 000 ₽/мес.'],
    ['shortAmountText', [9_000_000], '9.0 m', '9 млн'],
    ['shortAmountText', [18_550_000], '18.55 m', '18,55 млн'],
    ['shortAmountText', [8_499_000], '8,499,000', '8 499 000'],
    ['roundedAmountText', [62_500], '62.5 k', '62,5 тыс.'],
    ['roundedAmountText', [999_900], '1.0 m', '1 млн'],
    ['roundedAmountText', [1_234_000_000], '1.23 bn', '1,23 млрд'],
    ['percentText', [-5.555], '5.6%', '5,6%'],
    ['percentText', [-0.011], '<0.1%', '<0,1%'],
    ['areaText', [1054.35], '1,054.35 m²', '1 054,35 м²'],
    ['landText', [100], '1 sotka', '1 сотка'],
    ['landText', [650], '6.5 sotki', '6,5 сотки'],
    ['landText', [1200], '12 sotki', '12 соток'],
    ['landText', [2100], '21 sotki', '21 сотка'],
    ['landText', [2400], '24 sotki', '24 сотки'],
    ['landText', [15_000], '1.5 ha', '1,5 га'],
    ['distanceText', [3], '3.0 km', '3,0 км'],
    ['phoneText', ['+79161234567'], '+7 916 123-45-67', '+7 916 123-45-67'],
  ])('%s%j', (name, values, ...expected) => {
    expect(inBoth((language) => shared[name](...values, language))).toEqual(expected);
  });

  it.each([
    ['flat', 'sale', 7_700_000, 38.5, '200,000 ₽/m²'],
    ['plot', 'sale', 1_300_001, 650, '200,000 ₽/sotka | 2,000 ₽/m²'],
    ['office', 'rent', 100_000, 70, '1,429 ₽/m² | 17,143 ₽/m²/year'],
    ['office', 'sale', 7_000_000, 70, '100,000 ₽/m²'],
    ['flat', 'sale', 7_700_000, 0, ''],
    ['share', 'sale', 700_000, null, ''],
  ])('unit prices of a %s for %s', (propertyType, dealType, price, areaM2, expected) => {
    const listing = { propertyType, dealType, price, areaM2 };
    expect(plain(shared.unitPriceTexts(listing, 'en'))).toBe(expected);
  });
});

it('dates follow Moscow’s clock and name the year only when in doubt', () => {
  const now = Date.parse('2026-09-01');
  const newYear = '2025-12-31T21:05:00Z';
  expect(inBoth((language) => shared.dayAndTimeText(newYear, language, now))).toEqual([
    '1 Jan, 00:05',
    '1 янв, 00:05',
  ]);
  expect(plain(shared.dayText('2025-12-31T20:59:00Z', 'en', now))).toBe('31 Dec 2025');
  expect(plain(shared.dayText('2025-11-25', 'en', Date.parse('2026-01-06')))).toBe('25 Nov');
});

describe('titles', () => {
  const unknown = { areaM2: null, landM2: null, rooms: null, floor: null, floorsTotal: null };
  const listing = (propertyType, known) => ({ ...unknown, facts: {}, propertyType, ...known });

  // prettier-ignore
  it.each([
    ['flat', { rooms: 2, areaM2: 54, floor: 7, floorsTotal: 12 }, '2-room flat · 54 m² · floor 7/12', '2-комн. квартира · 54 м² · 7/12 этаж'],
    ['flat', { rooms: 0, areaM2: 24 }, 'Studio · 24 m²', 'Студия · 24 м²'],
    ['flat', { areaM2: 0, floor: -1, floorsTotal: 5 }, 'Flat · basement', 'Квартира · цоколь'],
    ['newbuild', { rooms: 1, areaM2: 38, floor: 12, floorsTotal: 25 }, '1-room new-build · 38 m² · floor 12/25', '1-комн. в новостройке · 38 м² · 12/25 этаж'],
    ['room', { rooms: 3, areaM2: 14, floor: 4, floorsTotal: 9 }, 'Room 14 m² in a 3-room flat · floor 4/9', 'Комната 14 м² в 3-комн. квартире · 4/9 этаж'],
    ['room', { rooms: 8, floor: 2 }, 'Room in an 8-room flat · floor 2', 'Комната в 8-комн. квартире · 2 этаж'],
    ['share', { rooms: 2, areaM2: 15, facts: { shareFraction: '1/4', wholeAreaM2: 60 } }, '1/4 share of a 2-room flat · ≈15 of 60 m²', 'Доля 1/4 в 2-комн. квартире · ≈15 из 60 м²'],
    ['share', { rooms: 2, facts: { wholeAreaM2: 60 } }, 'Share of a 2-room flat · 60 m² in all', 'Доля в 2-комн. квартире · общая площадь 60 м²'],
    ['share', { rooms: 3, landM2: 400 }, 'Part of a house · 4 sotki', 'Часть дома · 4 сотки'],
    ['house', { areaM2: 140, landM2: 800, floorsTotal: 2 }, 'House 140 m² · 8 sotki · 2 storeys', 'Дом 140 м² · 8 соток · 2 этажа'],
    ['cottage', { areaM2: 210, floorsTotal: 1 }, 'Cottage 210 m² · 1 storey', 'Коттедж 210 м² · 1 этаж'],
    ['townhouse', { landM2: 200 }, 'Townhouse · 2 sotki', 'Таунхаус · 2 сотки'],
    ['plot', { areaM2: 1000, facts: { landStatus: 'ИЖС' } }, 'Plot 10 sotki · ИЖС', 'Участок 10 соток · ИЖС'],
    ['office', { areaM2: 120, floor: 5, floorsTotal: 12, facts: { officeClass: 'B+' } }, 'Office 120 m² · class B+ · floor 5/12', 'Офис 120 м² · класс B+ · 5/12 этаж'],
  ])('%s %j', (kind, known, ...expected) => {
    expect(inBoth((language) => shared.listingTitle(listing(kind, known), language))).toEqual(expected);
  });

  it('adds m² to a plot shown among other types', () => {
    const title = shared.listingTitle(listing('plot', { areaM2: 1000 }), 'en', {
      showPlotM2: true,
    });
    expect(plain(title)).toBe('Plot 10 sotki · 1,000 m²');
  });
});
