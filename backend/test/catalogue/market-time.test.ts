import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, DEFAULT_QUERY, toIsoTime } from '@kvartal/shared';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runJob } from '../../app/catalogue/job.ts';
import { rederive } from '../../app/catalogue/rebuild.ts';
import { up as addMarketTime } from '../../app/db/migrations/0006-market-time.ts';
import { importOffers } from '../support/runs.ts';
import { emptyConfig } from '../support/store.ts';
import { serve } from '../users/people.ts';
import { flat, flats } from './support.ts';

const NOW = Date.now();
const ago = (days) => NOW - days * DAY_MS;
const OTHER = flat('other', { address: 'Москва, Полевая улица, 1' });

async function market() {
  const world = await serve();
  const run = (source, daysAgo, offers, options = {}) =>
    importOffers(world.store, source, offers, {
      at: ago(daysAgo),
      acceptRemovals: true,
      staleAfterDays: 1000,
      ...options,
    });
  const cards = async (query = {}) =>
    (await world.guest.search({ ...DEFAULT_QUERY, ...query })).items;
  return { ...world, run, cards };
}

test('a card is as fresh as its source’s last run, though that run rewrote no row', async () => {
  const { run, cards, store, guest, user } = await market();
  await run('A', 9, [flat('a')]);
  await run('B', 8, [flat('b')]);
  await run('B', 7, []);
  const rows = () => store.reader.selectFrom('listings').selectAll().execute();
  const written = await rows();
  await run('A', 5, [flat('a')]);
  await run('B', 1, []);
  expect(await rows()).toEqual(written);

  const [card] = await cards();
  const { listing: favourite } = await (await user()).addFavourite(card.id);
  for (const shown of [card, favourite, await guest.listing(card.id)])
    expect(shown.lastCheckedAt).toBe(toIsoTime(ago(5)));
});

test('search counts only days on the market', async () => {
  const { run, cards } = await market();
  await run('A', 90, [flat('a')]);
  await run('A', 70, []);
  await run('A', 10, [flat('a')]);
  await expect.poll(cards).toMatchObject([{ daysOnMarket: 30, listedAt: toIsoTime(ago(90)) }]);
  expect(await cards({ filters: { minDaysOnMarket: 30 } })).toHaveLength(1);
  expect(await cards({ filters: { minDaysOnMarket: 31 } })).toEqual([]);
});

test('a home that is back after 90 days is the newest, and published within the week', async () => {
  const { run, cards } = await market();
  await run('A', 200, [flat('a')]);
  await run('A', 150, [OTHER]);
  await run('A', 2, [flat('a', { price: 8_000_000 }), OTHER]);
  const back = { firstSeenAt: toIsoTime(ago(200)), daysOnMarket: 2, priceChangePct: 0 };
  await expect.poll(cards).toMatchObject([back, { daysOnMarket: 150 }]);
  expect(await cards({ filters: { publishedWithin: 7 } })).toMatchObject([back]);
});

test('a saved search counts what entered or began a new spell since, whatever the run’s date', async () => {
  const { run, user } = await market();
  const back = flat('back', { address: 'Москва, Полевая улица, 2' });
  await run('A', 200, [flat('a'), back]);
  await run('A', 150, [back]);
  await run('A', 20, []);
  const anna = await user();
  await anna.saveSearch({ name: 'All', query: DEFAULT_QUERY });
  await sleep(2);
  await run('A', 1, [flat('a'), back, OTHER]);
  await expect.poll(() => anna.savedSearches()).toMatchObject({ items: [{ newCount: 2 }] });
});

test('a saved search counts a seller’s cut, but no typo and no cheaper rival', async () => {
  const { run, user } = await market();
  const home = (id, floor, price) => flat(id, { floor, price });
  await run('A', 9, [home('cut', 2, 9e6), home('typo', 3, 9e6), home('rivalled', 4, 9e6)]);
  await run('A', 8, [home('cut', 2, 9e6), home('typo', 3, 9e6), home('rivalled', 4, 9e6)]);
  const anna = await user();
  await anna.saveSearch({ name: 'All', query: DEFAULT_QUERY });
  await sleep(2);
  const now = { at: Date.now() };
  await run('B', 0, [{ ...home('rival', 4, 8.8e6), phone: '+79000000077' }], now);
  await run('A', 0, [home('cut', 2, 8.5e6), home('typo', 3, 0.9e6), home('rivalled', 4, 9e6)], now);
  await expect
    .poll(() => anna.savedSearches())
    .toMatchObject({ items: [{ newCount: 0, cheaperCount: 1 }] });
});

test('a user is an agency while four collected listings have their phone', async () => {
  const { run, user, guest, cards } = await market();
  const { id, contactPhone } = await (await user()).publish({ sellerType: 'owner' });
  const collected = (count) => flats(count, 0, { phone: contactPhone, sellerType: 'owner' });
  await run('A', 2, collected(4));
  expect(await guest.listing(id)).toMatchObject({ sellerType: 'agency', phoneListingCount: 5 });
  await expect.poll(() => cards({ filters: { seller: ['owner'] } })).toHaveLength(4);
  await run('A', 1, collected(3));
  expect(await guest.listing(id)).toMatchObject({ sellerType: 'owner', phoneListingCount: null });
});

test('a listing that has lapsed leaves search, and a link still finds it', async () => {
  const { run, cards } = await market();
  const url = 'https://a.example/1';
  await run('A', 400, [flat('a', { url })], { staleAfterDays: 14 });
  await run('B', 1, [OTHER]);
  await expect.poll(cards).toMatchObject([{ address: OTHER.address }]);
  expect(await cards({ filters: { url } })).toMatchObject([
    { state: 'active', lapsed: true, daysOnMarket: 14, lastCheckedAt: toIsoTime(ago(400)) },
  ]);
});

test('an upgrade works out the time and the last asked price of users’ listings', async () => {
  const config = await emptyConfig();
  const { store, user } = await serve(config);
  const anna = await user();
  const [{ id }, draft] = [await anna.publish({ price: 10_000_000 }), await anna.draft()];
  for (const move of ['pause', 'resume', 'pause']) await anna.moveListing(id, move);
  await anna.changeListing(id, { price: 9_000_000 });
  await store.write(async ({ db }) => {
    for (const [position, daysAgo] of [95, 75, 15, 5].entries())
      await sql`update events set at = ${ago(daysAgo)} where position = ${position}`.execute(db);
    await sql`update listings set "endedAt" = ${ago(5)} where id = ${Number(id)}`.execute(db);
    await sql`drop index "unsettledListings"`.execute(db);
    for (const column of [
      ...['listedAt', 'marketStartAt', 'enteredAt', 'lapsed', 'unsettled'],
      ...['checkedAt', 'shownBy', 'ownerPrice', 'lastAskedPrice'],
    ])
      await db.schema.alterTable('listings').dropColumn(column).execute();
    await addMarketTime(db);
  });
  // The first server's prepared statements know the columns in their old order.
  const { guest, withToken, store: upgraded } = await serve(config);
  await runJob(upgraded, {}, rederive);
  expect(await guest.listing(id)).toMatchObject({
    price: 10_000_000,
    daysOnMarket: 30,
    listedAt: toIsoTime(ago(95)),
  });
  expect(await withToken(anna.token).listing(draft.id)).toMatchObject({
    listedAt: draft.firstSeenAt,
  });
});
