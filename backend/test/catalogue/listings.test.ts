import { listingDetailSchema } from '@kvartal/shared';
import { describe, expect, it } from 'vitest';
import { savePlaces } from '../../app/places/index.ts';
import { changesAfter, latestVersion } from '../../app/repositories/changes.ts';
import { listingIdsByLink } from '../../app/repositories/offer-links.ts';
import { emptyCatalogue, flat, flats, iso, timeline } from './support.ts';

const [ANNA, BORIS] = ['+79000000001', '+79000000002'];

describe('a merged listing', () => {
  it('joins one home from feeds in two formats', async () => {
    const { run, listings } = await emptyCatalogue();
    await run(
      'A',
      0,
      `<realty-feed><offer internal-id="1"><type>продажа</type><category>квартира</category>
      <location><locality-name>Москва</locality-name><address>ул. Лесная, д. 7, корп. 2</address></location>
      <price><value>15000000</value></price><area><value>54</value></area><floor>5</floor></offer></realty-feed>`,
    );
    const report = await run(
      'B',
      1,
      `<feed><object><Category>flatSale</Category><ExternalId>1</ExternalId>
      <Address>Москва, Лесная улица, 7к2</Address><TotalArea>54.3</TotalArea><FloorNumber>5</FloorNumber>
      <BargainTerms><Price>14800000</Price></BargainTerms></object></feed>`,
    );
    expect(report).toMatchObject({ status: 'applied', created: 0, merged: 1 });
    const [listing, ...others] = await listings();
    expect(others).toEqual([]);
    expect(listingDetailSchema.parse(listing)).toMatchObject({
      price: 14_800_000,
      sourceCount: 2,
      priceDropped: false,
      firstSeenAt: iso(0),
      saving: { amount: 200_000, cheapestSite: 'B', dearestSite: 'A' },
    });
  });

  it('shows the owner to call, the fullest text and photos, and every known fact', async () => {
    const { run, force, listings } = await emptyCatalogue();
    const photos = ['https://b.example/1.jpg'];
    await run('A', 0, [
      flat('a', {
        sellerType: 'owner',
        phone: ANNA,
        price: 9_100_000,
        floorsTotal: 9,
        description: 'Свой',
      }),
    ]);
    await run('B', 0, [
      flat('b', { sellerType: 'agency', phone: BORIS, photos, description: 'Светлая квартира' }),
    ]);
    const facts = { price: 9_000_000, photos, description: 'Светлая квартира' };
    expect(await listings()).toMatchObject([
      {
        ...facts,
        floorsTotal: 9,
        sellerType: 'owner',
        contactPhone: ANNA,
        ownerAlsoAdvertises: true,
      },
    ]);
    await force('A', 1, []);
    expect(await listings()).toMatchObject([
      {
        ...facts,
        sellerType: 'agency',
        contactPhone: BORIS,
        ownerAlsoAdvertises: false,
        saving: null,
      },
    ]);
  });

  it('names each station once, however the sites spell it', async () => {
    const { run, listings } = await emptyCatalogue();
    await run('A', 0, [flat('a', { metro: ['Парк культуры'] })]);
    await run('B', 0, [flat('b', { metro: ['Парк Культуры', 'Фрунзенская'] })]);
    expect(await listings()).toMatchObject([{ metro: ['Парк культуры', 'Фрунзенская'] }]);
  });

  it('counts sites, not offers, and takes a typo for no saving', async () => {
    const { run, listings } = await emptyCatalogue();
    await run('A', 0, [flat(1, { phone: ANNA }), flat(2, { phone: BORIS, price: 9_100_000 })]);
    expect(await listings()).toMatchObject([{ sourceCount: 1, saving: null, sources: [{}, {}] }]);
    await run('B', 0, [flat(3)]);
    await run('B', 1, [flat(3, { price: 900_000 })]);
    expect(await listings()).toMatchObject([
      { sourceCount: 2, price: 9_000_000, saving: null, priceDropped: false },
    ]);
  });

  it('outlives one site, ends with the last, and comes back', async () => {
    const { force, listings } = await emptyCatalogue();
    const standing = async () =>
      (await listings()).map(({ state, price, sourceCount }) => [state, price, sourceCount]);
    await force('A', 1, [flat('a')]);
    await force('B', 1, [flat('b', { price: 9_200_000 })]);
    await force('A', 2, []);
    expect(await standing()).toEqual([['active', 9_200_000, 1]]);
    await force('B', 3, []);
    expect(await standing()).toEqual([['removed', 9_200_000, 0]]);
    expect(await force('A', 4, [flat('a')])).toMatchObject({
      republished: 1,
      repriced: 0,
      created: 0,
    });
    expect(await standing()).toEqual([['active', 9_000_000, 1]]);
    const [listing] = await listings();
    expect(timeline(listing)).toBe(
      'published A, published B, removed A, removed B, removed null, republished A, republished null',
    );
    expect(listing.sources).toMatchObject([
      { active: true, firstSeenAt: iso(1), lastSeenAt: iso(4) },
      { active: false, lastSeenAt: iso(1) },
    ]);
  });

  it('asks for equal prices on a point that a site gives to three homes, however they arrived', async () => {
    const { run, groups } = await emptyCatalogue();
    const plot = (id, areaM2, price) =>
      flat(id, { propertyType: 'plot', address: null, lat: 55.9, lng: 36.9, areaM2, price });
    await run('A', 0, [plot('a1', 600, 1e6), plot('a2', 800, 2e6)]);
    await run('A', 1, [plot('a1', 600, 1e6), plot('a2', 800, 2e6), plot('a3', 1000, 3e6)]);
    await run('B', 1, [plot('b1', 600, 1e6), plot('b2', 800, 2.1e6)]);
    expect(await groups()).toEqual(['a1 b1', 'a2', 'a3', 'b2']);
  });

  it('gains a point at the first run after its building is imported', async () => {
    const { store, run, listings } = await emptyCatalogue();
    const point = { lat: 55.78, lng: 37.59 };
    await run('A', 0, [flat('a')]);
    await savePlaces(store, [{ kind: 'building', address: flat().address, ...point }]);
    await run('A', 1, [flat('a')]);
    expect(await listings()).toMatchObject([{ ...point, publicationEvents: [{}] }]);
  });

  it('is found by a link to any of its offers', async () => {
    const { store, run, listings } = await emptyCatalogue();
    const urls = [
      'https://www.portal.ru/sale/flat/1/',
      'http://agency.ru/o?id=2&t=f',
      'https://one.sites.ru/3',
      'https://two.sites.ru/3',
    ];
    await run(
      'A',
      0,
      flats(4).map((offer, index) => ({ ...offer, url: urls[index] })),
    );
    const ids = (await listings()).map(({ id }) => Number(id));
    for (const [link, expected] of [
      [' http://m.portal.ru/sale/flat/1?utm_source=x&yclid=1#photos ', [ids[0]]],
      ['himki.PORTAL.ru/sale/flat/1', [ids[0]]],
      ['https://agency.ru/o/?t=f&id=2', [ids[1]]],
      ['https://two.sites.ru/3', [ids[3]]],
      ['https://agency.ru/o?id=3&t=f', []],
      ['https://portal.ru/sale/flat/10', []],
      ['no link\0', []],
    ]) {
      expect(await listingIdsByLink(store.reader, link), link).toEqual(expected);
    }
  });
});

describe('a known offer', () => {
  it.each([
    [
      'stays through any change of price',
      { price: 20_000_000, description: 'Новый текст' },
      ['a b'],
    ],
    ['leaves when it is another property', { address: 'Москва, Полевая улица, 9' }, ['(a) b', 'a']],
    ['leaves when it comes to contradict the others', { floor: 6 }, ['a', 'b']],
  ])('%s', async (_, change, expected) => {
    const { run, groups } = await emptyCatalogue();
    await run('A', 0, [flat('a', { floor: null })]);
    await run('B', 0, [flat('b')]);
    await run('A', 1, [flat('a', { floor: null, ...change })]);
    expect(await groups()).toEqual(expected);
  });

  it('that returns beside its repost is another home', async () => {
    const { run, groups } = await emptyCatalogue();
    await run('A', 0, [flat(1)]);
    await run('A', 1, [flat(2)]);
    await run('A', 2, [flat(1), flat(2)]);
    expect(await groups()).toEqual(['1', '2']);
  });
});

describe('a repost', () => {
  it.each([
    ['by the same seller', { phone: ANNA }, { phone: ANNA }, true],
    ['with no seller on both', {}, {}, true],
    ['by another seller', { phone: ANNA }, { phone: BORIS }, false],
    ['with a name on one only', {}, { sellerName: 'Анна' }, false],
  ])('%s, at once or later, rejoins its listing', async (_, before, after, continues) => {
    for (const later of [false, true]) {
      const { force, listings, groups } = await emptyCatalogue();
      await force('A', 0, [flat(1, before)]);
      if (later) await force('A', 1, []);
      await force('A', 2, [flat(2, { ...after, price: 8_100_000 })]);
      expect(await groups()).toEqual(['(1) 2']);
      const [listing] = await listings();
      expect(listing).toMatchObject({
        state: 'active',
        price: 8_100_000,
        firstSeenAt: iso(0),
        priceDropped: continues,
        priceChangePct: continues ? -10 : 0,
      });
      expect(listing.priceEvents.map(({ oldPrice }) => oldPrice)).toEqual([
        null,
        continues ? 9_000_000 : null,
      ]);
      expect(timeline(listing).includes('removed null')).toBe(later);
    }
  });
});

describe('the five-listing rule', () => {
  const owned = (count) => flats(count, 0, { phone: ANNA, sellerType: 'owner' });
  const badges = (listings) =>
    listings
      .filter(({ state }) => state === 'active')
      .map((listing) => `${listing.sellerType} ${listing.phoneListingCount}`);

  it('counts merged listings, logs the badges that change, and reverts', async () => {
    const { store, run, listings } = await emptyCatalogue();
    await run('A', 0, owned(4));
    await run('B', 0, owned(4));
    expect(badges(await listings())).toEqual(Array(4).fill('owner null'));
    const version = await latestVersion(store.reader);
    await run('A', 1, owned(5));
    expect(badges(await listings())).toEqual(Array(5).fill('agency 5'));
    const changes = await changesAfter(store.reader, version, 100);
    expect(new Set(changes.flatMap(({ listingIds }) => listingIds)).size).toBe(5);
    await run('A', 2, owned(4));
    expect(badges(await listings())).toEqual(Array(4).fill('owner null'));
  });

  it('never counts a missing phone', async () => {
    const { run, listings } = await emptyCatalogue();
    await run('A', 0, flats(6));
    expect(badges(await listings())).toEqual(Array(6).fill('unknown null'));
  });
});
