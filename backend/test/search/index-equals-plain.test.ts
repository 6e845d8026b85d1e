import { deepStrictEqual } from 'node:assert';
import {
  clusterPlainly,
  countPlainly,
  countWithUnstated,
  facetsPlainly,
  searchPlainly,
  toQueryString,
} from '@kvartal/shared';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Chance } from '../../app/demo/chance.ts';
import { deleteListings, saveListings } from '../../app/repositories/listing-writes.ts';
import { openLiveIndex } from '../../app/search/index.ts';
import { toStoredListing } from '../../app/repositories/stored-listing.ts';
import { saveEstimates } from '../../app/repositories/estimates.ts';
import { emptyStore } from '../support/store.ts';
import { FIRST_ID, METRO, NOW, save, someQuery, someRow } from './samples.ts';

function someEstimate(chance, id) {
  const estimatePrice = chance.whole(1, 20) * 1e6;
  const range = { estimateLow: estimatePrice - 1e5, estimateHigh: estimatePrice + 1e5 };
  return { id, estimatePrice, ...range, comparables: '' };
}

async function expectSamePages(index, listings, query, limit) {
  let cursor;
  for (let pages = 0; pages < 25 && cursor !== null; pages++) {
    const plain = searchPlainly(listings, query, { limit, cursor }, NOW, METRO);
    const page = JSON.parse(await index.search(query, { limit, cursor }));
    deepStrictEqual(page, plain, toQueryString(query, { limit, cursor }));
    cursor = page.nextCursor;
  }
}

async function expectSameClusters(index, listings, query, zoom) {
  const plain = clusterPlainly(listings, query, zoom, NOW, METRO);
  // Sums depend on the order of adding, so a mean may differ in its last digit.
  const clusters = plain.clusters.map((cluster) => ({
    ...cluster,
    lat: expect.closeTo(cluster.lat, 5),
    lng: expect.closeTo(cluster.lng, 5),
  }));
  expect(await index.clusters(query, zoom)).toEqual({ ...plain, clusters });
}

test.each([
  { seed: 1, size: 30, rounds: 40 },
  { seed: 2, size: 400, rounds: 20 },
  { seed: 3, size: 3000, rounds: 6 },
])('the index equals the plain search as $size listings change', async ({ seed, size, rounds }) => {
  vi.useFakeTimers({ now: NOW, toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const chance = new Chance(seed);
  const store = await emptyStore();
  await save(
    store,
    Array.from({ length: size }, (_, serial) => someRow(chance, serial)),
  );
  const index = openLiveIndex(store, pino({ level: 'silent' }), () => METRO);
  onTestFinished(() => index.close());
  const someSerials = (most) => [
    ...new Set(Array.from({ length: chance.whole(1, most) }, () => chance.whole(0, size * 1.3))),
  ];

  let found = 0;
  for (let round = 0; round < rounds; round++) {
    await store.write(async (transaction) => {
      const most = chance.pick([3, size / 10, size]);
      await saveListings(
        transaction,
        someSerials(most).map((serial) => someRow(chance, serial)),
      );
      const moved = someSerials(size).map((serial) => FIRST_ID + serial);
      const rows = moved.map((id) => someEstimate(chance, id));
      await saveEstimates(transaction, { rows, dropped: moved.slice(0, 2), moved });
      await deleteListings(
        transaction,
        someSerials(most).map((serial) => FIRST_ID + serial),
      );
    });
    const rows = await store.reader
      .selectFrom('listings')
      .leftJoin('estimates', 'estimates.id', 'listings.id')
      .selectAll('listings')
      .select(['estimatePrice', 'estimateLow', 'estimateHigh'])
      .execute();
    const listings = rows.map(toStoredListing);

    for (let asked = 0; asked < 10; asked++) {
      const query = someQuery(chance);
      const { total } = countPlainly(listings, query, NOW, METRO);
      await expectSamePages(index, listings, query, Math.min(100, 1 + Math.floor(total / 6)));
      await expectSameClusters(index, listings, query, chance.between(0, 18));
      const { firstSeenAt: newAfter } = chance.pick(listings);
      const newer = listings.filter(
        ({ firstSeenAt, enteredAt }) => firstSeenAt > newAfter || enteredAt > newAfter,
      );
      const cheaper = listings.filter(
        (listing) =>
          !newer.includes(listing) &&
          listing.lastMove?.amount < 0 &&
          Date.parse(listing.lastMove.at) > newAfter,
      );
      if (!query.filters.place)
        expect([
          await index.count(query, { newAfter }),
          await index.count(query, { cutAfter: newAfter }),
        ]).toEqual([newer, cheaper].map((news) => countPlainly(news, query, NOW, METRO)));
      expect(await index.countWithUnstated(query)).toEqual(
        countWithUnstated(query, (wider) => countPlainly(listings, wider, NOW, METRO)),
      );
      if (asked === 0)
        expect(await index.facets(query)).toEqual(facetsPlainly(listings, query, NOW, METRO));
      if (total > 0) found++;
    }
  }
  expect(found).toBeGreaterThan(rounds * 3);
});
