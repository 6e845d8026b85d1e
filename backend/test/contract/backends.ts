import { DAY_MS } from '@kvartal/shared';
import { afterAll, beforeAll, describe, expect } from 'vitest';
import { BUILDINGS, createStandIn, FIXED_HOMES } from '../../../mobile/services/stand-in/index.ts';
import { openStore } from '../../app/db/store.ts';
import { savePlaces } from '../../app/places/index.ts';
import { importOffers } from '../support/runs.ts';
import { emptyConfig } from '../support/store.ts';
import { peopleOf, serve } from '../users/people.ts';

const advertsOf = (homes) =>
  Object.entries(homes).flatMap(([id, { adverts, ...home }]) =>
    adverts.map((advert) => ({ id, home, ...advert })),
  );

const linkTo = ({ site, id }) => `https://${site}.example/offers/${id}`;

function stockOf(adverts, site, daysAgo) {
  return adverts
    .filter((advert) => advert.site === site)
    .flatMap((advert) => {
      const { id, sellerType, changes } = advert;
      const { place, ...home } = advert.home;
      const price = changes.findLast(([when]) => when >= daysAgo)?.[1];
      const where = place.label
        ? { address: place.label, lat: place.lat, lng: place.lng }
        : { address: place };
      const phone = `+7495000${String(adverts.indexOf(advert)).padStart(4, '0')}`;
      return price ? { ...home, ...where, id, url: linkTo(advert), price, sellerType, phone } : [];
    });
}

/** Gives the server the stand-in's catalogue, by collecting it day by day. */
async function collectFixedCatalogue(config, adverts) {
  const store = await openStore(config);
  await savePlaces(
    store,
    Object.values(BUILDINGS).flatMap(({ label, lat, lng, district, station }) => [
      { kind: 'building', address: label, lat, lng, district },
      { kind: 'station', name: station, within: 'Москва', lat, lng },
    ]),
  );
  const days = new Set(adverts.flatMap(({ changes }) => changes.map(([daysAgo]) => daysAgo)));
  for (const daysAgo of [...days].sort((one, other) => other - one)) {
    for (const source of new Set(adverts.map(({ site }) => site))) {
      const at = Date.now() - daysAgo * DAY_MS;
      const report = await importOffers(store, source, stockOf(adverts, source, daysAgo), { at });
      expect(report).toMatchObject({ status: 'applied' });
    }
  }
  await store.close();
}

const BACKENDS = {
  'stand-in': async (homes) => peopleOf(createStandIn(homes)),
  async server(homes, cleanUp) {
    const config = await emptyConfig({}, cleanUp);
    await collectFixedCatalogue(config, advertsOf(homes));
    return serve(config, cleanUp);
  },
};

/**
 * Runs the same tests against the stand-in and the real server. The tests of a file share one
 * backend. `world.ids` has the listing id of each fixed home.
 */
export function onBothBackends(defineTests, homes = FIXED_HOMES) {
  describe.each(Object.keys(BACKENDS))('%s', (name) => {
    const world = { ids: {} };
    const cleanUps = [];
    beforeAll(async () => {
      Object.assign(world, await BACKENDS[name](homes, (cleanUp) => cleanUps.unshift(cleanUp)));
      for (const advert of advertsOf(homes)) {
        [world.ids[advert.id]] = await world.found({ filters: { url: linkTo(advert) } });
      }
    });
    afterAll(async () => {
      for (const cleanUp of cleanUps) await cleanUp();
    });
    defineTests(world);
  });
}
