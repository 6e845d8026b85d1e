import { DEFAULT_QUERY } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { BUILDINGS } from '../../../mobile/services/stand-in/index.ts';
import { expectRefusal } from '../users/samples.ts';
import { onBothBackends } from './backends.ts';

const { lat, lng } = BUILDINGS.tverskaya;
const CENTRE = { west: 37.5, south: 55.7, east: 37.7, north: 55.8 };

onBothBackends((world) => {
  test.each([
    [
      { dealType: 'rent', types: ['flat'], filters: { priceMax: 60_000 }, sort: 'priceAsc' },
      ['cheapRent', 'rentAtLimit'],
    ],
    [
      { types: ['flat'], sort: 'priceAsc' },
      ['withoutPosition', 'reduced', 'onTwoSites', 'dearest'],
    ],
    [
      { types: ['flat'], sort: 'distance', near: { lat, lng } },
      ['dearest', 'onTwoSites', 'reduced', 'withoutPosition'],
    ],
    [{ bounds: CENTRE, sort: 'areaDesc' }, ['dearest', 'onTwoSites']],
    [{ filters: { place: 'Братиславская' } }, ['reduced']],
    [{ filters: { priceCut: true } }, ['reduced']],
    [{ filters: { cheaperElsewhere: true } }, ['onTwoSites']],
  ])('%j finds %j', async (query, homes) => {
    expect(await world.found(query)).toEqual(homes.map((home) => world.ids[home]));
  });

  test('pages, counts and clusters agree, and count the listings without a position', async () => {
    const query = { ...DEFAULT_QUERY, bounds: CENTRE };
    const counts = { total: 2, withoutPosition: 3 };
    const first = await world.guest.search(query, { limit: 1 });
    const second = await world.guest.search(query, { limit: 1, cursor: first.nextCursor });
    const map = await world.guest.clusters(query, 14);
    expect([first, second, map]).toMatchObject([counts, { ...counts, nextCursor: null }, counts]);
    expect(await world.guest.count(query)).toEqual(counts);
    expect(map.clusters.map(({ listingId }) => listingId).sort()).toEqual(
      [first.items[0].id, second.items[0].id].sort(),
    );
  });

  test('a minimum above its maximum is refused', async () => {
    await expectRefusal(world.found({ filters: { priceMin: 2, priceMax: 1 } }), 'invalid');
  });

  test('a cut shows as two points, two events and an arrow', async () => {
    expect(await world.guest.listing(world.ids.reduced)).toMatchObject({
      price: 8_500_000,
      priceDropped: true,
      daysOnMarket: 20,
      priceSeries: [{ price: 9_000_000 }, { price: 8_500_000, cause: 'cut' }],
      priceEvents: [{ oldPrice: null }, { oldPrice: 9_000_000, newPrice: 8_500_000 }],
    });
  });

  test('a home on two sites lists both and is priced at the lower', async () => {
    expect(await world.guest.listing(world.ids.onTwoSites)).toMatchObject({
      price: 14_800_000,
      sourceCount: 2,
      sellerType: 'owner',
      ownerAlsoAdvertises: true,
      saving: { amount: 200_000, cheapestSite: 'beta', dearestSite: 'alpha' },
      sources: [{ price: 14_800_000 }, { price: 15_000_000 }],
    });
  });

  test('phones come with the detail of a live listing, and with nothing else', async () => {
    const { guest, ids } = world;
    const removed = await guest.listing(ids.removed);
    expect((await guest.listing(ids.reduced)).contactPhone).toMatch(/^\+7495/);
    expect(removed).toMatchObject({ state: 'removed', price: 21_000_000 });
    expect(JSON.stringify([removed, await guest.search(DEFAULT_QUERY)])).not.toContain('+7495');
  });

  test.each(['999', '0', '1e9', '99999999999999', 'a/b'])('listing %s is not found', async (id) => {
    await expectRefusal(world.guest.listing(id), 'notFound');
  });

  test('a known address is geocoded, and an unknown one gives an empty list', async () => {
    const [best] = await world.guest.geocode('Тверская 7');
    expect(best).toMatchObject({ lat, lng, precision: 'house' });
    expect(await world.guest.geocode('щщщщщ')).toEqual([]);
    expect(await world.guest.placeNames('Братисл')).toMatchObject([
      { name: 'Братиславская', kind: 'station' },
    ]);
  });
});
