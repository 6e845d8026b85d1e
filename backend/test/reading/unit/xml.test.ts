import { describe, expect, test } from 'vitest';
import { ADDRESS, domclick, inputOf, read, readAll, yrl, yrlFeed, yrlOffer } from '../support.ts';

describe('one malformed offer', () => {
  const between = (fields) =>
    yrlFeed(yrlOffer({}, '1'), yrlOffer(fields, '2'), yrlOffer({ price: undefined }, '3'));
  const LAST = { id: '3', detail: 'line 6: the price is missing' };

  test.each([
    ['Дом&nbsp;у&nbsp;реки &mdash; &laquo;Свет&raquo;', 'Дом у реки — «Свет»'],
    ['B&B', 'B&B'],
    ['A & B; C &amp; D', 'A & B; C & D'],
    ['один<br>два', 'один\nдва'],
    ['<p>один<p>два<b>!', 'один\nдва!'],
    ['до метро < 5 минут', 'до метро < 5 минут'],
    [`а${'<br>'.repeat(40)}б`, 'а\n\nб'],
    ['а\vб&#2;в', 'а б в'],
    ['<![CDATA[A & B]]> & C', 'A & B & C'],
  ])('is mended: %j', async (written, description) => {
    expect(await read(between({ description: written }))).toMatchObject([
      { id: '1' },
      { id: '2', description },
      LAST,
    ]);
  });

  test('is mended outside its description, and as the first after a comment', async () => {
    const offer = yrlOffer({ url: 'https://a.example/?a=1&b=2' });
    expect(await read(yrlFeed('<!-- flats -->', offer))).toMatchObject([
      { url: 'https://a.example/?a=1&b=2' },
    ]);
  });

  test('is known on the next run once mended', async () => {
    const input = () => inputOf(between({ description: 'B&B' }));
    const known = (await readAll(input())).map((it) => it.fingerprint);
    const [, second] = await readAll(input(), {}, (it) => known.includes(it));
    expect(second).toEqual({ unchanged: known[1] });
  });

  test('is rejected alone if it cannot be mended', async () => {
    expect(await read(between({ floor: '<b>5' }))).toMatchObject([
      { id: '1' },
      { id: '2', reason: 'unreadable-value', detail: expect.stringContaining('at line 5') },
      LAST,
    ]);
  });

  test.each([
    ['has no id to tell', '<feed><object><a></b><ExternalId>1</ExternalId></object></feed>'],
    ['runs into the next', yrlFeed(yrlOffer().slice(0, -20), yrlOffer({}, '2'))],
  ])('fails the file if it %s', async (_name, feed) => {
    await expect(read(feed)).rejects.toThrow('malformed');
  });
});

test.each(['"aaaa"', 'SYSTEM "other.xml"'])('the entity %s is not expanded', async (entity) => {
  const feed = yrl({ description: '&b;' }).replace('?>', `?><!DOCTYPE a [<!ENTITY b ${entity}>]>`);
  expect(await read(feed)).toMatchObject([{ description: '&b;' }]);
});

test('a feed says when it was made', async () => {
  const stated = [];
  await readAll({ ...inputOf(yrl()), onStated: (it) => stated.push(it) });
  expect(stated).toEqual([{ date: Date.parse('2025-04-30T10:00:00+03:00') }]);
});

describe("Domclick's feed", () => {
  const feed = (built_year = 2028) =>
    domclick(
      {
        address: ADDRESS,
        latitude: 55.7,
        longitude: 37.5,
        floors: 12,
        built_year,
        ready_quarter: 4,
        flats: [
          {
            flat_id: 1,
            apartment: 61,
            floor: 3,
            room: 0,
            area: 21.7,
            housing_type: 1,
            renovation: 'предчистовая',
            plans: { plan: 'https://a.example/1.jpg' },
          },
          { flat_id: 2, booking: 1 },
        ],
      },
      { name: 'корпус 2', flats: [{ flat_id: 0, apartment: 5, description: 'B&B<br>' }] },
    );

  test('a flat takes from its building and its complex', async () => {
    const seller = { sellerType: 'agency', sellerName: 'Стройка', phone: '+74951234567' };
    expect(await read(feed())).toMatchObject([
      {
        ...seller,
        id: '1',
        propertyType: 'newbuild',
        address: ADDRESS,
        lat: 55.7,
        unitNumber: '61',
        rooms: 0,
        floor: 3,
        floorsTotal: 12,
        facts: {
          complex: 'Свет',
          completionYear: 2028,
          completionQuarter: 4,
          isApartments: true,
          repair: 'none',
        },
        photos: ['https://a.example/1.jpg', 'https://a.example/complex.jpg'],
      },
      { id: '2', reason: 'not-on-offer' },
      {
        ...seller,
        id: 'Свет/корпус 2/5',
        address: 'Москва, Лесная улица',
        lat: 55.78,
        floorsTotal: null,
        description: 'B&B',
      },
    ]);
  });

  test('a flat is read again when only its building has changed', async () => {
    const known = (await readAll(inputOf(feed()))).map((it) => it.fingerprint);
    expect(await readAll(inputOf(feed(2029)), {}, (it) => known.includes(it))).toMatchObject([
      { offer: { facts: { completionYear: 2029 } } },
      { rejection: {} },
      { unchanged: known[2] },
    ]);
  });

  test('a complex may be larger than one offer may', async () => {
    const flats = Array.from({ length: 1500 }, (_, at) => ({
      flat_id: at + 1,
      note: 'a'.repeat(900),
    }));
    expect(await read(domclick({ flats }))).toHaveLength(1500);
  });

  test('a cut feed is refused', async () => {
    await expect(read(feed().replace(/<sales_info>.*/, ''))).rejects.toThrow('cut off');
  });
});
