import { sellerKey } from '@kvartal/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BlockIndex } from '../../../app/catalogue/matching/block-index.ts';
import { blocksOf } from '../../../app/catalogue/matching/blocks.ts';
import { whyNotAlike } from '../../../app/catalogue/matching/compare.ts';
import { matchFieldsOf } from '../../../app/catalogue/matching/fields.ts';
import { Grouping } from '../../../app/catalogue/matching/grouping.ts';
import { isAnotherProperty } from '../../../app/catalogue/matching/identity.ts';
import { timelineOf } from '../../../app/catalogue/matching/timeline.ts';
import { parseAddress } from '../../../app/places/index.ts';
import { day, flat } from '../support.ts';

const UNKNOWN = {
  facts: {},
  lat: null,
  lng: null,
  phone: null,
  sellerName: null,
  crowded: false,
  precision: 'pin',
  description: '',
  photos: [],
};
const DEGREES_PER_METRE = 1 / 111_195;

function arrival(source, id, change) {
  const offer = { ...UNKNOWN, ...flat(id, change) };
  const address = parseAddress(offer.address);
  const fields = matchFieldsOf(offer, address, offer);
  const seller = { site: source, name: sellerKey(offer.sellerName) };
  const own = { externalId: offer.id, source, fields, live: true, linkKey: null, decisions: [] };
  return { ...offer, ...blocksOf(fields, address.key), ...seller, ...own, offer };
}

/** Each run is a day after the last. Gives the homes as lists of ids. */
function homesOf(...runs) {
  const index = new BlockIndex();
  const offers = runs.flatMap((run, number) =>
    run.map((offer) => {
      const seen = { kind: 'shown', at: day(number), runId: number, price: offer.price };
      return Object.assign(offer, { timeline: timelineOf([seen]) });
    }),
  );
  offers.forEach((offer, id) => {
    offer.id = id;
    index.file(offer, 'addressBlock');
    index.file(offer, 'pointBlock');
  });
  const pairs = offers.flatMap((a) =>
    [...index.linksOf(a)].filter((b) => a.id < b.id).map((b) => [a, b]),
  );
  return new Grouping(offers, pairs, () => true)
    .groups()
    .map((group) => group.map(({ externalId }) => externalId).join(' '));
}

const pin = (metres, more) => ({
  address: null,
  lat: 55.75 + metres * DEGREES_PER_METRE,
  lng: 37.6,
  ...more,
});
const house = (landM2) => ({ propertyType: 'house', landM2 });
const share = (shareFraction) => ({ propertyType: 'share', facts: { shareFraction } });
const village = { propertyType: 'plot', address: 'Московская область, Истра, СНТ Дружба, 5' };

describe('offers of two sites', () => {
  it.each([
    ['equal in all', {}, {}, true],
    ['with two spellings of an address', {}, { address: 'ул. Лесная, д. 7, корп. 2' }, true],
    ['in two blocks of one house', {}, { address: 'Москва, Лесная улица, 7к1' }, false],
    [
      'on a street with no house',
      { address: 'Москва, Лесная улица' },
      { address: 'Москва, Лесная улица' },
      false,
    ],
    ['of two types', {}, { propertyType: 'newbuild' }, false],
    ['for sale and for rent', {}, { dealType: 'rent' }, false],
    ['exactly 2% apart in area', { areaM2: 55 }, { areaM2: 53.9 }, true],
    ['over 2% apart in area', { areaM2: 55 }, { areaM2: 53.89 }, false],
    ['with no area', { areaM2: null }, { areaM2: null }, false],
    ['29 m apart', pin(0), pin(29), true],
    ['31 m apart', pin(0), pin(31), false],
    [
      'at one address with pins far apart',
      { ...pin(0), address: flat().address },
      { ...pin(200), address: flat().address },
      true,
    ],
    ['with a point from the building', pin(0), pin(0, { precision: 'house' }), true],
    ['with a point from the street', pin(0), pin(0, { precision: 'street' }), false],
    ['on a crowded point at one price', pin(0, { crowded: true }), pin(5), true],
    [
      'on a crowded point at two prices',
      pin(0, { crowded: true }),
      pin(5, { price: 9_000_001 }),
      false,
    ],
    ['on two floors', {}, { floor: 6 }, false],
    ['with one floor unknown', {}, { floor: null }, true],
    ['on floors 0 and −1', { floor: 0 }, { floor: -1 }, true],
    ['with two totals of floors', { floorsTotal: 9 }, { floorsTotal: 12 }, true],
    ['two rooms apart on one point', pin(0, { rooms: 1 }), pin(0, { rooms: 3 }), false],
    ['with seven rooms and with nine', { rooms: 7 }, { rooms: 9 }, false],
    ['one room and 5% apart', {}, { rooms: 3, price: 8_550_000 }, true],
    ['one room and over 5% apart', {}, { rooms: 3, price: 8_549_000 }, false],
    ['1.5 times apart in price', {}, { price: 13_500_000 }, true],
    ['over 1.5 times apart in price', {}, { price: 13_500_001 }, false],
    ['10% apart in price and 1 m² in area', { price: 10e6 }, { areaM2: 55 }, true],
    ['over 10% apart in price and 1 m² in area', { price: 10_000_001 }, { areaM2: 55 }, false],
    ['over 10% apart in price and 0.5 m² in area', { price: 12e6 }, { areaM2: 54.5 }, true],
    ...[
      ['a flat number', { unitNumber: '52' }, true],
      ['a cadastral number', { cadastralNumber: '77:01:1:5' }, true],
      ['the owner’s phone', { phone: '+79000000001', sellerType: 'owner' }, true],
      ['an agency’s phone', { phone: '+79000000001', sellerType: 'agency' }, false],
    ].map(([name, both, merge]) => [
      `far apart in price that share ${name}`,
      { ...both, price: 12e6 },
      { ...both, areaM2: 55 },
      merge,
    ]),
    ['with two flat numbers', { unitNumber: '52' }, { unitNumber: '53' }, false],
    ['with one flat number in two spellings', { unitNumber: '№ 52А' }, { unitNumber: '52а' }, true],
    [
      'with two plot numbers on one point',
      { ...pin(0), ...village },
      { ...pin(0), ...village, address: village.address + '1' },
      false,
    ],
    [
      'with two cadastral numbers',
      { cadastralNumber: '77:01:1:5' },
      { cadastralNumber: '77:01:1:50' },
      false,
    ],
    [
      'with one cadastral number, padded',
      { cadastralNumber: '77:01:0001:5' },
      { cadastralNumber: '77:1:1:5' },
      true,
    ],
    ['for two shares', share('1/4'), share('1/3'), false],
    ['for one share', share('1/4'), share('2/8'), true],
    ['with land 5% apart', house(1000), house(950), true],
    ['with land over 5% apart', house(1000), house(949), false],
  ])('%s', (_, a, b, merge) => {
    expect(homesOf([arrival('A', 'a', a)], [arrival('B', 'b', b)])).toEqual(
      merge ? ['a b'] : ['a', 'b'],
    );
  });
});

describe('offers of one site', () => {
  const [anna, boris] = [{ phone: '+79000000001' }, { phone: '+79000000002' }];
  it.each([
    ['from two agents', anna, boris, true],
    ['from two agents, at one price', anna, { ...boris, areaM2: 54.5 }, true],
    ['from two agents, with one area', anna, { ...boris, price: 9_400_000 }, true],
    [
      'from two agents, equal in neither',
      anna,
      { ...boris, areaM2: 54.5, price: 9_100_000 },
      false,
    ],
    ['from two agents, over 5% apart', anna, { ...boris, price: 9_500_000 }, false],
    ['from two agents, with no floor', { ...anna, floor: null }, { ...boris, floor: null }, false],
    [
      'from two agents, for new-builds',
      { ...anna, propertyType: 'newbuild' },
      { ...boris, propertyType: 'newbuild' },
      false,
    ],
    [
      'from one phone under two names',
      { ...anna, sellerName: 'Анна' },
      { ...anna, sellerName: 'Борис' },
      false,
    ],
    ['from two names', { sellerName: 'Анна' }, { sellerName: 'Борис' }, true],
    ['from a name and no name', { sellerName: 'Анна' }, { sellerName: 'Пользователь' }, false],
    ['from unknown sellers', {}, {}, false],
  ])('%s', (_, a, b, merge) => {
    expect(homesOf([arrival('A', 'a', a), arrival('A', 'b', b)])).toEqual(
      merge ? ['a b'] : ['a', 'b'],
    );
  });
});

describe('choosing a home', () => {
  it('does not chain matches', () => {
    const runs = [54, 55, 56].map((areaM2) => [arrival(`site${areaM2}`, areaM2, { areaM2 })]);
    expect(homesOf(...runs)).toEqual(['54 55', '56']);
  });

  it('takes the closest price, then area', () => {
    const listed = [
      arrival('A', 'dear', { price: 9_500_000 }),
      arrival('A', 'wide', { areaM2: 55 }),
      arrival('A', 'near', { areaM2: 54.1 }),
    ];
    expect(homesOf(listed, [arrival('B', 'b')])).toEqual(['dear', 'wide', 'near b']);
  });

  it('gives a home to the arrival that fits it best, not to the first', () => {
    expect(
      homesOf(
        [arrival('A', 'a')],
        [arrival('B', 'rival', { price: 9_900_000 }), arrival('B', 'twin')],
      ),
    ).toEqual(['a twin', 'rival']);
  });

  it.each([
    ['unknown sellers', () => null],
    ['as many agents', (index) => `+7${9_000_000_000 + index}`],
  ])('does bounded work for each of many offers at one address from %s', (_, phoneOf) => {
    const count = 4000;
    let looks = 0;
    const arrivals = Array.from({ length: count }, (_, index) =>
      arrival('A', index, { phone: phoneOf(index) }),
    );
    for (const offer of arrivals)
      Object.defineProperty(offer, 'site', { get: () => (looks++, 'A') });
    homesOf(arrivals);
    // Comparing every pair would take `count` looks for each offer, to find them alone.
    expect(looks / count).toBeLessThan(count / 2);
  });

  it('finds through blocks every pair that the rule accepts', () => {
    const near = (centre, spread) =>
      fc.integer({ min: -1000, max: 1000 }).map((step) => centre + (step * spread) / 1000);
    const spot = fc.record({
      lat: near(55.75, 0.0002),
      lng: near(37.6, 0.0003),
      areaM2: near(50.4, 0.8),
      floor: fc.constantFrom(null, -2, -1, 0, 2, 15, 17),
    });
    const property = fc.property(spot, spot, (one, other) => {
      const [a, b] = [
        arrival('A', 'a', { ...one, address: null }),
        arrival('B', 'b', { ...other, address: null }),
      ];
      expect(homesOf([a], [b]).length === 1).toBe(whyNotAlike(a.fields, b.fields) === null);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

it.each([
  ['a new price', {}, { price: 30_000_000 }, false],
  ['a corrected area', {}, { areaM2: 58 }, false],
  ['a respelt address', {}, { address: 'ул. Лесная, д. 7, корп. 2' }, false],
  ['a new-build that is now a flat', { propertyType: 'newbuild' }, {}, false],
  [
    'a redrawn plot',
    { propertyType: 'plot', areaM2: 841 },
    { propertyType: 'plot', areaM2: 1518 },
    false,
  ],
  ['corrected land', house(600), house(650), false],
  ['other land', house(600), house(1000), true],
  ['a moved pin', pin(0), pin(300), false],
  ['a far pin and its old price', pin(0), pin(3000), false],
  ['a far pin and a new price', pin(0), pin(3000, { price: 8e6 }), true],
  ['another house number', {}, { address: 'Москва, Лесная улица, 9' }, false],
  ['another house number and price', {}, { address: 'Москва, Лесная улица, 9', price: 8e6 }, true],
  ['another street', {}, { address: 'Москва, Полевая улица, 7к2' }, true],
  [
    'another town and no house number',
    { address: 'Московская область, Одинцово' },
    { address: 'Московская область, Шатура' },
    true,
  ],
  [
    'a fuller address',
    { address: 'Московская область, Одинцовский район' },
    { address: 'Московская область, Одинцово' },
    false,
  ],
  ['another floor', {}, { floor: 9 }, false],
  ['another floor and price', {}, { floor: 9, price: 8e6 }, true],
  [
    'another floor and price, and its old text',
    { description: 'Тихо' },
    { floor: 9, price: 8e6, description: 'Тихо' },
    false,
  ],
  [
    'another floor and price, and an old photo',
    { photos: ['a', 'b'] },
    { floor: 9, price: 8e6, photos: ['b'] },
    false,
  ],
  ['another floor and flat number', { unitNumber: '5' }, { floor: 9, unitNumber: '6' }, true],
  ['a far other area and its old price', {}, { areaM2: 80 }, false],
  ['a far other area and price', {}, { areaM2: 80, price: 12e6 }, true],
  ['another area and room count', {}, { areaM2: 44, rooms: 1 }, true],
  ['another deal', {}, { dealType: 'rent' }, true],
  ['a room in place of the flat', {}, { propertyType: 'room' }, true],
])('tells whether a known offer with %s is another property', (_, before, now, expected) => {
  expect(isAnotherProperty(arrival('A', 1, before), arrival('A', 1, now))).toBe(expected);
});
