import { HomeTable, reachKmOf, TopComparables } from '@kvartal/shared';
import { describe, expect, it } from 'vitest';
import { marketOfCell, unpackCell } from '../../app/catalogue/estimates/cells.ts';
import { ComparableFinder } from '../../app/catalogue/estimates/comparable-finder.ts';
import { layOut, newHomeArrays, loadHomes } from '../../app/catalogue/estimates/home-arrays.ts';
import { dropOutdatedEstimate } from '../../app/catalogue/estimates/outdating.ts';
import { refreshEstimatesAfterRuns } from '../../app/catalogue/estimates/refresh.ts';
import { rebuild } from '../../app/catalogue/rebuild.ts';
import { undoRun } from '../../app/catalogue/recording/undo.ts';
import { FIRST_ID } from '../../app/db/store.ts';
import { Chance } from '../../app/demo/chance.ts';
import { changesAfter, latestVersion } from '../../app/repositories/changes.ts';
import { updateListing } from '../../app/repositories/listing-writes.ts';
import { openListing } from '../../app/services/listing-access.ts';
import { scoreEstimates } from '../../bench/estimates-score.ts';
import { emptyCatalogue, flat, hide } from './support.ts';

/** Prices rise to the east, and a designer's repair adds 25%. */
function district(size, seed = 1) {
  const chance = new Chance(seed);
  return Array.from({ length: size }, (_, id) => {
    const [east, north] = [chance.between(0, 0.05), chance.between(0, 0.03)];
    const [areaM2, repair] = [chance.whole(35, 80), chance.pick(['cosmetic', 'designer'])];
    const perM2 = 250_000 * (1 + east * 4) * (repair === 'designer' ? 1.25 : 1);
    return flat(id, {
      ...{ areaM2, repair, floor: chance.whole(2, 16), lat: 55.76 + north, lng: 37.58 + east },
      price: Math.round(areaM2 * perM2 * chance.between(0.92, 1.08)),
      address: `Москва, Полевая улица, ${id + 1}`,
    });
  });
}

const HOUSE = { lat: 55.779, lng: 37.588 };
/** Flats of one size on floors 2 and up, whose listings are numbered in that order. */
const stack = (count, change = () => ({})) =>
  Array.from({ length: count }, (_, id) => flat(id, { ...HOUSE, floor: id + 2, ...change(id) }));

const open = ({ store }, serial) => openListing(store.reader, null, String(FIRST_ID + serial));
const serialsOf = (cards) => cards.map(({ id }) => id - FIRST_ID).sort((a, b) => a - b);
const derived = ({ store }) =>
  Promise.all(
    ['estimates', 'priceModels', 'homeCells'].map((table) =>
      store.reader.selectFrom(table).selectAll().orderBy('id').execute(),
    ),
  );

async function catalogueOf(offers) {
  const catalogue = await emptyCatalogue();
  expect(await catalogue.run('A', 0, offers)).toMatchObject({ created: offers.length });
  return catalogue;
}

describe('a district', () => {
  const homes = district(400);
  const repriced = homes.map((home, at) =>
    at === 7 ? { ...home, price: Math.round(home.price * 0.8) } : home,
  );

  it('teaches what a repair is worth, and how wide a range must be', async () => {
    const [all] = await scoreEstimates((await catalogueOf(homes)).store);
    expect(all.estimated).toBe(400);
    expect(all.medianError).toBeLessThan(0.05);
    expect(all.inRange).toBeCloseTo(0.8, 1);
  });

  it('keeps a home’s estimate when its price changes, and reloads few cards', async () => {
    const catalogue = await catalogueOf(homes);
    const { reader } = catalogue.store;
    const [before, version] = [await open(catalogue, 7), await latestVersion(reader)];
    await catalogue.run('A', 1, repriced);
    const after = await open(catalogue, 7);
    expect(after.estimate.price).toBe(before.estimate.price);
    expect(after.vsEstimatePct).toBeCloseTo((after.price / after.estimate.price - 1) * 100, 1);
    const changes = await changesAfter(reader, version, 100);
    expect(changes.flatMap(({ listingIds }) => listingIds).length).toBeLessThan(homes.length / 4);
  });

  it('has the same estimates after a rebuild, an undone run, and a refresh in threads', async () => {
    const catalogue = await catalogueOf(homes);
    const { store } = catalogue;
    const [before, version] = [await derived(catalogue), await latestVersion(store.reader)];
    await rebuild(store);
    expect(await latestVersion(store.reader)).toBe(version);

    await catalogue.force('A', 1, repriced.slice(0, 300));
    expect(await derived(catalogue)).not.toEqual(before);
    await undoRun(store, 'A');
    expect(await derived(catalogue)).toEqual(before);

    for (const table of ['estimates', 'homeCells'])
      await store.write(({ db }) => db.deleteFrom(table).execute());
    await refreshEstimatesAfterRuns(store, { batchSize: 10 });
    expect(await derived(catalogue)).toEqual(before);
  });

  it('finds by the grid nearly all the comparables that a look at every home finds', async () => {
    const { store } = await catalogueOf(homes);
    const arrays = newHomeArrays(homes.length);
    await loadHomes(store, arrays, { from: FIRST_ID, before: FIRST_ID + homes.length });
    const layout = layOut(arrays);
    const finder = new ComparableFinder(arrays, layout);
    const table = new HomeTable(arrays.values);
    let [wanted, found] = [0, 0];
    for (const home of homes.keys()) {
      const list = new TopComparables(
        table,
        home,
        reachKmOf(marketOfCell(arrays.cells[layout.rows[home]])),
      );
      for (const other of homes.keys()) list.offer(other);
      wanted += list.comparables().length;
      found += finder
        .comparablesOf(home)
        .filter((other) => list.comparables().includes(other)).length;
    }
    expect(found / wanted).toBeGreaterThan(0.97);
  });
});

describe('comparables', () => {
  it.each([
    ['an auction', { isAuction: true }],
    ['апартаменты', { isApartments: true }],
    ['a let', { dealType: 'rent', price: 90_000 }],
    ['a price a tenth of the others', { price: 900_000 }],
    ['a likely copy, whatever it asks', { floor: 2, areaM2: 55.5, price: 11_000_000 }],
    ['a home twice the size', { areaM2: 110, price: 18_000_000 }],
    ['a home 4 km away', { lat: 55.815, address: 'Москва, Полевая улица, 1' }],
  ])('leave out %s', async (_, change) => {
    const catalogue = await catalogueOf(stack(7, (id) => id === 6 && change));
    expect(serialsOf((await open(catalogue, 0)).estimate.comparables)).toEqual([1, 2, 3, 4, 5]);
  });

  it.each([
    ['a user’s listing', { origin: 'user' }],
    ['a lapsed one', { lapsed: 1 }],
    ['one whose price is in doubt', { unsettled: 1 }],
  ])('leave out %s', async (_, change) => {
    const catalogue = await catalogueOf(stack(7));
    await catalogue.store.write((transaction) => updateListing(transaction, FIRST_ID + 6, change));
    await refreshEstimatesAfterRuns(catalogue.store);
    expect(serialsOf((await open(catalogue, 0)).estimate.comparables)).toEqual([1, 2, 3, 4, 5]);
  });

  it('must be five, and need no room count', async () => {
    expect((await open(await catalogueOf(stack(5)), 0)).estimate).toBeNull();
    const unknown = await catalogueOf(stack(6, (id) => id === 0 && { rooms: null }));
    expect((await open(unknown, 0)).estimate.price).toBeCloseTo(9e6, -6);
  });

  it('show a hidden listing nowhere, from the moment that it is hidden', async () => {
    const catalogue = await catalogueOf(stack(8));
    await hide(catalogue.store, await open(catalogue, 7));
    const { estimate, building, market } = await open(catalogue, 0);
    expect(serialsOf(estimate.comparables)).toEqual([1, 2, 3, 4, 5, 6]);
    expect(serialsOf(building.homes)).toEqual([1, 2, 3, 4, 5, 6]);
    expect(market.homeCount).toBe(6);
  });
});

it('houses are estimated only where their market’s errors are small', async () => {
  const chance = new Chance(2);
  const houses = district(120).map((home) => ({ ...home, propertyType: 'house', floor: null }));
  const erratic = houses.map((home) => ({ ...home, price: chance.whole(10, 26) * 1e6 }));
  const [[regular], [irregular]] = [
    await scoreEstimates((await catalogueOf(houses)).store),
    await scoreEstimates((await catalogueOf(erratic)).store),
  ];
  expect([regular.estimated, irregular.estimated]).toEqual([120, 0]);
});

it('a user’s listing has an estimate, until its home is described anew', async () => {
  const catalogue = await catalogueOf(stack(7));
  const { store } = catalogue;
  await store.write((transaction) => updateListing(transaction, FIRST_ID, { origin: 'user' }));
  await refreshEstimatesAfterRuns(store);
  const verdictAfter = async (edit) => {
    await store.write((transaction) => dropOutdatedEstimate(transaction, FIRST_ID, edit));
    return (await open(catalogue, 0)).priceVerdict;
  };
  expect(await verdictAfter({ price: 8e6, areaM2: 54 })).toBe('within');
  expect(await verdictAfter({ areaM2: 90 })).toBeNull();
});

it('a hidden home takes no place among its neighbours', async () => {
  const catalogue = await catalogueOf(stack(7));
  const { store } = catalogue;
  await store.write((transaction) => updateListing(transaction, FIRST_ID, { state: 'hidden' }));
  await refreshEstimatesAfterRuns(store);
  const [, , cells] = await derived(catalogue);
  expect(serialsOf(cells.flatMap(({ content }) => unpackCell(content)))).toEqual([
    1, 2, 3, 4, 5, 6,
  ]);
});

it('a rough point or an auction has no estimate', async () => {
  const catalogue = await catalogueOf(stack(8, (id) => id === 1 && { isAuction: true }));
  await catalogue.store.write((transaction) =>
    updateListing(transaction, FIRST_ID, { locationPrecision: 'street' }),
  );
  await refreshEstimatesAfterRuns(catalogue.store);
  for (const serial of [0, 1])
    expect(await open(catalogue, serial)).toMatchObject({ estimate: null, vsEstimatePct: null });
});

it('the market’s line has the months that were read, with the homes seen in each', async () => {
  const catalogue = await catalogueOf(stack(8));
  // Nothing is read in April. The run in May finds one home gone, and four cheaper.
  const may = stack(7, (id) => id >= 3 && { price: 8_100_000 });
  await catalogue.run('A', 70, may, { acceptChanges: true });
  expect((await open(catalogue, 0)).market).toEqual({
    ...{ radiusKm: 0.1, homeCount: 7, cutCount: 4 },
    months: [
      { month: '2026-03', price: 9_000_000, pricePerM2: 166_667, homeCount: 7, cutCount: 0 },
      { month: '2026-05', price: 8_100_000, pricePerM2: 150_000, homeCount: 6, cutCount: 4 },
    ],
  });
});

it('a building goes by its address, wherever on it the pins are', async () => {
  const others = [
    {},
    { address: 'г. Москва, ул. Лесная, д. 7, корп. 2', lat: 55.7794 },
    { address: 'Москва, Лесная улица, 9', lat: 55.7791 },
  ];
  const catalogue = await catalogueOf(stack(3, (id) => others[id]));
  expect(serialsOf((await open(catalogue, 0)).building.homes)).toEqual([1]);
});
