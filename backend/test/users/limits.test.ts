import { DEFAULT_QUERY } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { saveListings } from '../../app/repositories/listing-writes.ts';
import { findListing } from '../../app/repositories/listings.ts';
import { insertFavourite } from '../../app/repositories/users/favourites.ts';
import { emptyConfig } from '../support/store.ts';
import { serve } from './people.ts';
import { expectRefusal, FLAT, outcomes, photoPaths, picture, times } from './samples.ts';

test('the limits hold when two servers share one database', async () => {
  const config = await emptyConfig();
  const [first, second] = [await serve(config), await serve(config)];
  const anna = await first.user();
  const either = [anna, second.withToken(anna.token)];
  const race = (items, call) => outcomes(items.map((item, turn) => call(either[turn % 2], item)));

  for (let count = 0; count < 190; count++) await anna.draft();
  const creating = race(Array(20).fill(FLAT), (api, flat) => api.createListing(flat));
  expect(await creating).toEqual({ ok: 10, limitReached: 10 });

  const ids = (await anna.ownListings()).items.map(({ id }) => id);
  const photos = await times(30, (shade) => picture(shade).png().toBuffer());
  const search = { name: 'All', query: DEFAULT_QUERY };
  expect([
    await race(ids.slice(0, 60), (api, id) => api.moveListing(id, 'publish')),
    await race(ids.slice(0, 30), (api) => api.saveSearch(search)),
    await race(photos, (api, photo) => api.uploadPhoto(ids[0], new Blob([photo]))),
  ]).toEqual([50, 20, 20].map((ok) => ({ ok, limitReached: 10 })));
  expect(photoPaths(config).filter((path) => path.endsWith('.jpg'))).toHaveLength(20);
});

test('an account keeps at most 1000 favourites', async () => {
  const { user, store } = await serve();
  const anna = await user();
  const { id } = await anna.publish();
  const row = await findListing(store.reader, Number(id));
  await store.write(async (transaction) => {
    const copies = await times(1000, (index) => ({ ...row, id: index + 1 }));
    await saveListings(transaction, copies);
    for (const copy of copies) {
      await insertFavourite(transaction.db, {
        userId: anna.id,
        listingId: copy.id,
        priceAtSave: 1,
        savedAt: 0,
      });
    }
  });
  await expectRefusal(
    anna.addFavourite(id),
    'limitReached',
    'You can have at most 1000 favourites',
  );
  expect((await anna.addFavourite('1')).priceAtSave).toBe(1);
});

test('a body that is too large, too deep or not JSON is refused', async () => {
  const { app } = await serve();
  for (const [payload, status] of [
    [JSON.stringify({ email: 'a'.repeat(70_000) }), 413],
    [`{"email":${'['.repeat(30_000)}${']'.repeat(30_000)}}`, 422],
    ['{"email":', 400],
  ]) {
    const headers = { 'content-type': 'application/json' };
    const response = await app.inject({ method: 'POST', url: '/auth/signin', headers, payload });
    expect([response.statusCode, Object.keys(response.json())]).toEqual([status, ['error']]);
  }
});

test('markup and SQL in any field come back as the same text, in JSON that is never sniffed', async () => {
  const { app, user, moderator } = await serve();
  const text = `<img src=x onerror="alert(1)"> javascript:alert(1) '); drop table users; -- \\u0000 😀`;
  const anna = await user();
  await anna.changeProfile({ displayName: text });
  const { id } = await anna.publish({
    propertyType: 'newbuild',
    address: text,
    description: text,
    facts: { complex: text },
  });
  await anna.report(id, { reason: 'other', note: text });
  await anna.saveSearch({ name: text, query: { ...DEFAULT_QUERY, filters: { place: text } } });

  const response = await app.inject(`/listings/${id}`);
  expect(response.headers).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'x-content-type-options': 'nosniff',
  });
  expect(response.json()).toMatchObject({
    address: text,
    description: text,
    sellerName: text,
    facts: { complex: text },
  });
  expect((await (await moderator()).openReports()).items).toMatchObject([{ note: text }]);
  expect((await anna.savedSearches()).items).toMatchObject([
    { name: text, query: { filters: { place: text } } },
  ]);
});

test('a pin in Moscow does not publish an address in another city', async () => {
  const anna = await (await serve()).user();
  const publishing = anna.publish({ address: 'Санкт-Петербург, Невский проспект, 1' });
  await expectRefusal(publishing, 'invalid', 'This place is outside Moscow and its region');
});
