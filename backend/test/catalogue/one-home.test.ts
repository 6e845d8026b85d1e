import { describe, expect, it } from 'vitest';
import { rebuild } from '../../app/catalogue/rebuild.ts';
import { mappingSchema } from '../../app/collector/formats/index.ts';
import { serve } from '../users/people.ts';
import { emptyConfig } from '../support/store.ts';
import { chart, emptyCatalogue, flat, hide, importFeed, iso, timeline } from './support.ts';

const [ANNA, BORIS] = ['+79000000001', '+79000000002'];
const PIN = { address: null, lat: 55.779, lng: 37.588 };

describe('an offer that arrives with a mistake', () => {
  it.each([
    ['a wrong area', {}, { areaM2: 45 }],
    ['an area ten times too great', {}, { areaM2: 540 }],
    ['no area', {}, { areaM2: null }],
    ['a wrong house number', {}, { address: 'Москва, Лесная улица, 7' }],
    ['no house number', {}, { address: 'Москва, Лесная улица' }],
    ['a wrong point', PIN, { ...PIN, lat: 55.9 }],
    ['no point', PIN, { address: 'Москва' }],
    ['a wrong room count', {}, { rooms: 4 }],
    ['a wrong floor', {}, { floor: 15 }],
    ['a wrong price', {}, { price: 19e6 }],
  ])('joins its home once %s is corrected', async (_, right, wrong) => {
    const { run, groups } = await emptyCatalogue();
    await run('A', 0, [flat('a', right)]);
    await run('B', 1, [flat('b', wrong)]);
    expect(await groups()).toEqual(['a', 'b']);
    await run('B', 2, [flat('b', right)]);
    expect(await groups()).toEqual(['a b']);
  });

  it('leaves no trace in the home that it was taken for', async () => {
    const { run, listings } = await emptyCatalogue();
    await run('A', 0, [flat('a')]);
    const [before] = await listings();
    await run('B', 0, [flat('b', { price: 8.5e6 })]);
    await run('B', 1, [flat('b', { price: 8.5e6, floor: 6 })]);
    expect(await listings()).toMatchObject([before, { floor: 6, priceEvents: [{}] }]);
  });
});

describe('listings that join', () => {
  it('keep the oldest id, which the other opens too, with its favourites and reports', async () => {
    const server = await serve(await emptyConfig());
    const run = (...args) => importFeed(server.store, ...args);
    await run('A', 0, [flat('a')]);
    await run('B', 1, [flat('b', { floor: 6 })]);
    const [older, younger] = (await server.found()).sort();
    const [one, both] = [
      await server.user('one@example.com'),
      await server.user('both@example.com'),
    ];
    for (const [user, id] of [
      [one, younger],
      [both, younger],
      [both, older],
    ])
      await user.addFavourite(id);
    await one.report(younger, { reason: 'sold' });
    const savedBy = async (user) =>
      (await user.favourites()).items.map(({ listingId }) => listingId);
    const reported = async () =>
      (await server.store.reader.selectFrom('reports').selectAll().execute()).map(({ listingId }) =>
        String(listingId),
      );

    await run('B', 2, [flat('b')]);
    expect(await server.found()).toEqual([older]);
    expect(await server.guest.listing(younger)).toMatchObject({ id: older, sourceCount: 2 });
    expect([await savedBy(one), await savedBy(both), await reported()]).toEqual([
      [older],
      [older],
      [older],
    ]);

    await run('B', 3, [flat('b', { floor: 6 })]);
    expect(await server.guest.listing(younger)).toMatchObject({ id: younger, floor: 6 });
    expect([await savedBy(one), await reported()]).toEqual([[younger], [younger]]);
  });
});

describe('a change of price', () => {
  it.each([
    ['on later days', (step) => step],
    ['on the same day', () => 0],
  ])('%s parts nothing, also in a rebuild', async (_, dayOf) => {
    const { store, run, groups } = await emptyCatalogue();
    const twins = (one, other) => [flat('a1', { price: one }), flat('a2', { price: other })];
    await run('A', dayOf(0), twins(10.3e6, 12e6));
    await run('B', dayOf(1), [flat('b', { price: 10e6, areaM2: 55 })]);
    await run('A', dayOf(2), twins(20e6, 10e6));
    expect(await rebuild(store)).toMatchObject({ joined: 0, split: 0 });
    expect(await groups()).toEqual(['a1 b', 'a2']);
  });
});

describe('an id that stays', () => {
  it.each([
    ['floor', { floor: 6 }],
    ['room count', { rooms: 4 }],
    ['flat number', { unitNumber: '53' }],
    ['house number', { address: 'Москва, Лесная улица, 9к1' }],
  ])('keeps its listing and history when its %s is corrected', async (_, change) => {
    const { run, listings } = await emptyCatalogue();
    const home = { unitNumber: '52', address: 'Москва, Лесная улица, 9' };
    await run('A', 0, [flat('a', { ...home, price: 10e6 })]);
    await run('A', 1, [flat('a', home)]);
    const [{ id }] = await listings();
    expect(await run('A', 2, [flat('a', { ...home, ...change })])).toMatchObject({
      removed: 0,
      created: 0,
    });
    const [listing, ...others] = await listings();
    expect([listing.id, chart(listing), others]).toEqual([id, [10, 9], []]);
  });

  it('is another home when it moves to another town', async () => {
    const { run, listings } = await emptyCatalogue();
    const house = (town, price) =>
      flat('a', {
        propertyType: 'house',
        areaM2: 120,
        address: `Московская область, ${town}`,
        price,
      });
    await run('A', 0, [house('Одинцово', 17e6)]);
    await run('A', 1, [house('Шатура', 8e6)]);
    expect(await listings()).toMatchObject([
      { state: 'removed', price: 17e6 },
      { state: 'active', price: 8e6, priceChangePct: 0 },
    ]);
  });

  it.each([
    ['a smaller flat', { areaM2: 44, rooms: 1 }],
    ['a flat on another street', { address: 'Москва, Полевая улица, 3' }],
    ['a flat 3% smaller', { areaM2: 52 }],
  ])('leaves a merged listing when it becomes %s', async (_, change) => {
    const { run, listings } = await emptyCatalogue();
    await run('A', 0, [flat('a')]);
    await run('B', 0, [flat('b')]);
    await run('B', 1, [flat('b', { ...change, price: 7e6 })]);
    expect(await listings()).toMatchObject([
      { areaM2: 54, price: 9e6, sourceCount: 1 },
      { price: 7e6 },
    ]);
  });
});

describe('offers over 10% apart in price', () => {
  const dear = (change) => flat('b', { areaM2: 105, price: 212e6, phone: BORIS, ...change });
  const cheap = (change) => flat('a', { areaM2: 103, price: 154e6, phone: ANNA, ...change });
  const photos = ['https://pictures.example/1.jpg'];

  it.each([
    ['stay apart with nothing else in common', {}, [], ['a', 'b']],
    ['join by a photo that no other home has', { photos }, [], ['a b']],
    [
      'stay apart if another home has that photo',
      { photos },
      [flat('c', { photos, address: 'Москва, Полевая улица, 1' })],
      ['a', 'b', 'c'],
    ],
  ])('%s', async (_, both, others, expected) => {
    const { store, run, groups } = await emptyCatalogue();
    await run('A', 0, [cheap(both), ...others]);
    await run('B', 1, [dear(both)]);
    expect((await groups()).sort()).toEqual(expected);
    expect(await rebuild(store)).toMatchObject({ joined: 0, split: 0 });
  });
});

describe('a seller’s new advert beside their old one', () => {
  const byPhone = { phone: ANNA };
  const byName = { sellerName: 'Анна', description: 'Окна во двор' };

  async function overlap(seller, next, days = 5) {
    const catalogue = await emptyCatalogue();
    const old = flat('old', { ...seller, price: 10e6 });
    const fresh = next.map((change, index) => flat(`new${index}`, { ...seller, ...change }));
    await catalogue.run('A', 0, [old]);
    await catalogue.run('A', 3, [old, ...fresh]);
    expect(await catalogue.groups()).toHaveLength(1 + next.length);
    await catalogue.run('A', 3 + days, fresh);
    return catalogue;
  }

  it.each([
    ['phone', byPhone],
    ['name and text', byName],
  ])('with the same %s joins it when that ends', async (_, seller) => {
    const [listing, ...others] = await (await overlap(seller, [{}], 14)).listings();
    expect([chart(listing), others]).toEqual([[10, 9], []]);
    expect(listing).toMatchObject({ firstSeenAt: iso(0), priceDropped: true, priceChangePct: -10 });
    expect(timeline(listing)).not.toContain('removed null');
  });

  it.each([
    ['after 15 days', byPhone, [{}], 15],
    ['if there are two', byPhone, [{}, { price: 9.5e6 }]],
    ['with another area', byPhone, [{ areaM2: 54.2 }]],
    ['with another text', byName, [{ description: 'Окна на улицу' }]],
    ['for a new-build', { ...byPhone, propertyType: 'newbuild' }, [{}]],
  ])('stays apart %s', async (_, seller, next, days) => {
    expect(await (await overlap(seller, next, days)).groups()).toHaveLength(1 + next.length);
  });

  it('stays apart if both came in one run', async () => {
    const { run, groups } = await emptyCatalogue();
    await run('A', 0, [flat('old', byPhone), flat('new', byPhone)]);
    await run('A', 1, [flat('new', byPhone)]);
    expect(await groups()).toEqual(['(old)', 'new']);
  });

  it('joins once the other successor turns out to be another flat', async () => {
    const { run, groups } = await overlap(byPhone, [{}, {}]);
    await run('A', 9, [flat('new0', byPhone), flat('new1', { ...byPhone, floor: 6 })]);
    expect(await groups()).toEqual(['(old) new0', 'new1']);
  });
});

describe('a repost at a far lower price', () => {
  it.each([
    ['joins if it is the same seller’s', ANNA, ['(a) a2 b']],
    ['stays apart if it is another’s', BORIS, ['(a) b', 'a2']],
  ])('%s', async (_, phone, expected) => {
    const { run, groups } = await emptyCatalogue();
    await run('A', 0, [flat('a', { price: 10e6, phone: ANNA })]);
    await run('B', 0, [flat('b', { price: 10e6 })]);
    await run('A', 1, [flat('a2', { price: 6.5e6, phone })]);
    expect(await groups()).toEqual(expected);
  });
});

describe('a hide', () => {
  it('covers its offers and their sellers’ reposts, and no other seller', async () => {
    const { store, force, listings } = await emptyCatalogue();
    const owner = (id, phone, price) => flat(id, { sellerType: 'owner', phone, price });
    await force('A', 0, [owner('fake', ANNA, 7e6)]);
    await hide(store, (await listings())[0]);
    await force('A', 1, []);
    await force('B', 100, [owner('real', BORIS, 9e6)]);
    await force('A', 100, [owner('fake2', ANNA, 9e6)]);
    await rebuild(store);
    expect(await listings()).toMatchObject([
      { state: 'hidden', sources: [{ externalId: 'fake2' }, { externalId: 'fake' }] },
      { state: 'active', firstSeenAt: iso(100), sources: [{ externalId: 'real' }] },
    ]);
  });
});

describe('sources of one site', () => {
  it('count as one, and show one home once', async () => {
    const { run, listings, groups } = await emptyCatalogue();
    const url = 'https://portal.example/flat/1234567';
    await run('Feed', 0, [flat('a', { url })], { site: 'Portal' });
    await run('Pages', 0, [flat('same', { url, price: 8.9e6 })], { site: 'PORTAL' });
    await run('Other', 0, [flat('twin')], { site: 'Portal' });
    expect(await groups()).toEqual(['a same', 'twin']);
    const sources = [{ sourceSite: 'Portal' }, { sourceSite: 'Portal' }];
    expect((await listings())[0]).toMatchObject({ sourceCount: 1, saving: null, sources });
    await run('Other', 1, [flat('twin')], { site: 'Elsewhere' });
    expect(await listings()).toMatchObject([{ sourceCount: 2 }]);
  });
});

describe('a record whose text stays the same', () => {
  it('is corrected, with no event, when it is read another way', async () => {
    const { run, listings } = await emptyCatalogue();
    const row = (price) =>
      `n,asked,real,area,where\n1,${price},${price - 1e6},54,"Москва, Лесная улица, 7"\n`;
    const read = (price) => ({
      reading: {
        mapping: mappingSchema.parse({
          columns: { id: 'n', price, areaM2: 'area', address: 'where' },
          constants: { dealType: 'sale', propertyType: 'flat' },
        }),
      },
    });
    await run('A', 0, row(10e6), read('asked'));
    expect(await run('A', 1, row(10e6), read('real'))).toMatchObject({ accepted: 1, repriced: 0 });
    expect(await listings()).toMatchObject([
      { price: 9e6, priceEvents: [{ newPrice: 9e6, at: iso(0) }], updatedAt: iso(0) },
    ]);
    expect(await run('A', 2, row(9e6), read('real'))).toMatchObject({ repriced: 1 });
    expect(chart((await listings())[0])).toEqual([9, 8]);
  });
});
