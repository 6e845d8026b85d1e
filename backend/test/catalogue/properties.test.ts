// A few flats in one house, whose adverts slip, change price, vanish, return and are reposted.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { joinListings, splitOffer } from '../../app/catalogue/corrections.ts';
import { rebuild } from '../../app/catalogue/rebuild.ts';
import { undoRun } from '../../app/catalogue/recording/undo.ts';
import { latestVersion } from '../../app/repositories/changes.ts';
import { recentRuns } from '../../app/repositories/runs.ts';
import { emptyCatalogue, flat, hide } from './support.ts';

const SITES = ['A', 'B', 'C'];
const mostly = (usual, ...others) => fc.constantFrom(usual, usual, usual, ...others);

const advert = fc.record({
  id: fc.integer({ min: 1, max: 7 }),
  price: mostly(9e6, 9.2e6, 8.6e6, 11e6, 15e6, 90e6),
  areaM2: mostly(54, 54.4, 55, 56, 70),
  floor: mostly(5, 6, null),
  phone: mostly('+79000000001', '+79000000002', null),
  sellerType: mostly('owner', 'agency'),
  address: mostly('Москва, Лесная улица, 7к2', 'Москва, Лесная улица, 9', 'Москва'),
  lat: mostly(null, 55.779),
});
const stock = fc
  .uniqueArray(advert, { selector: ({ id }) => id, maxLength: 6 })
  .map((adverts) =>
    adverts.map(({ id, ...rest }) => flat(id, { ...rest, lng: rest.lat && 37.588 })),
  );
const runs = fc
  .array(
    fc.record({
      site: fc.constantFrom(...SITES),
      gap: mostly(1, 0, 0, 5, 16),
      stock,
      partial: mostly(false, true),
    }),
    { minLength: 3, maxLength: 9 },
  )
  .map((list) =>
    list.map((run, index) => ({
      ...run,
      day: list.slice(0, index + 1).reduce((sum, { gap }) => sum + gap, 0),
    })),
  );

const play = ({ run }, { site, day, stock, partial }) =>
  run(site, day, stock, { partial, acceptRemovals: true, acceptChanges: true, batchSize: 4 });

const check = (seed, ...property) =>
  fc.assert(fc.asyncProperty(...property), {
    seed,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 10),
    endOnFailure: true,
  });

it('a rebuild under unchanged rules changes nothing', async () => {
  const decisions = fc.array(fc.constantFrom(null, null, 'hide', 'split', 'join'), {
    minLength: 9,
    maxLength: 9,
  });
  await check(1, runs, decisions, async (days, decided) => {
    const catalogue = await emptyCatalogue();
    const { store, listings } = catalogue;
    for (const [index, run] of days.entries()) {
      await play(catalogue, run);
      const all = await listings();
      const merged = all.find(({ sources }) => sources.length > 1);
      if (decided[index] === 'hide' && all[0]) await hide(store, all.at(-1));
      if (decided[index] === 'split' && merged) await splitOffer(store, merged.sources[0].id);
      if (decided[index] === 'join' && all[1]) await joinListings(store, all[0].id, all.at(-1).id);
      const rows = () => store.reader.selectFrom('listings').selectAll().orderBy('id').execute();
      const [before, version] = [await rows(), await latestVersion(store.reader)];
      expect(await rebuild(store, { batchSize: 3 })).toEqual({ joined: 0, split: 0, changes: [] });
      expect([await rows(), await latestVersion(store.reader)]).toEqual([before, version]);
    }
  });
});

it('undoing runs, the latest first, gives the answers from before each', async () => {
  await check(2, runs, async (days) => {
    const catalogue = await emptyCatalogue();
    const answers = async () => [
      await catalogue.listings(),
      await recentRuns(catalogue.store.reader, 9),
    ];
    const before = [];
    for (const run of days) {
      before.push(await answers());
      await play(catalogue, run);
    }
    for (const { site } of days.toReversed()) {
      await undoRun(catalogue.store, site, { batchSize: 3 });
      expect(await answers()).toEqual(before.pop());
    }
  });
});

it('the order of a day’s runs shows in no group and no chart', async () => {
  // An offer with no pin takes its point from those seen before it, so none has one here.
  const unpinned = stock.map((offers) =>
    offers.map((offer) => ({ ...offer, lat: null, lng: null })),
  );
  const market = fc.array(fc.tuple(unpinned, unpinned, unpinned), { minLength: 2, maxLength: 4 });
  await check(3, market, mostly(1, 20), async (days, gap) => {
    const outcomes = [];
    for (const order of [
      [0, 1, 2],
      [2, 1, 0],
    ]) {
      const catalogue = await emptyCatalogue();
      for (const [number, stocks] of days.entries())
        for (const [turn, site] of order.entries())
          await play(catalogue, {
            site: SITES[site],
            day: number * gap + turn / 24,
            stock: stocks[site],
          });
      const lines = (await catalogue.listings()).map(
        ({ sources, priceSeries, price, priceDropped }) =>
          JSON.stringify([
            sources
              .map(({ sourceSite, externalId, price }) => [sourceSite, externalId, price].join())
              .sort(),
            priceSeries.map(({ at, price }) => [at.slice(0, 10), price]),
            [price, priceDropped],
          ]),
      );
      outcomes.push(lines.sort());
    }
    expect(outcomes[1]).toEqual(outcomes[0]);
  });
});
