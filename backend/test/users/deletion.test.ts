import { DEFAULT_QUERY } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { serve } from './people.ts';
import { everyRow, outcomes, photoPaths, picture } from './samples.ts';

const photo = new Blob([await picture().png().toBuffer()]);

/** These hold bare numbers and hashes, which say nothing of whose they were. */
async function contentOf(store) {
  return { ...(await everyRow(store)), changes: null, counters: null, deletedSessions: null };
}

test('a deleted account leaves no row or file, but for its reports, unsigned', async () => {
  const world = await serve();
  const [boris, moderator] = [await world.user(), await world.moderator()];
  const his = await boris.publish();
  await boris.uploadPhoto(his.id, photo);
  const before = { rows: await contentOf(world.store), files: photoPaths(world.context.config) };

  const anna = await world.user();
  const [live, hidden, draft] = [await anna.publish(), await anna.publish(), await anna.draft()];
  for (const { id } of [live, hidden, draft]) await anna.uploadPhoto(id, photo);
  await anna.changeListing(live.id, { price: 11_000_000 });
  await anna.changeProfile({ displayName: 'Анна', phone: '+79160000002' });
  await anna.registerDevice({ platform: 'android', token: 'device' });
  await anna.addFavourite(his.id);
  await anna.saveSearch({ name: 'All', query: DEFAULT_QUERY });
  await anna.report(his.id, { reason: 'sold', note: 'Anna here' });
  await boris.addFavourite(live.id);
  await boris.report(hidden.id, { reason: 'fake' });
  await moderator.moderate(hidden.id, 'hide');
  await world.issueResetCode(anna.email);
  await outcomes([world.guest.signIn({ email: anna.email, password: 'wrong' })]);
  await anna.deleteAccount();

  expect({ rows: await contentOf(world.store), files: photoPaths(world.context.config) }).toEqual({
    files: before.files,
    rows: {
      ...before.rows,
      goneFavourites: [expect.objectContaining({ userId: boris.id, listingId: Number(live.id) })],
      reports: [expect.objectContaining({ listingId: Number(his.id), userId: null, note: '' })],
    },
  });
});

test('writes that race a deletion are refused or deleted too', async () => {
  const world = await serve();
  const before = await contentOf(world.store);
  const anna = await world.user();
  const { id } = await anna.publish();
  await anna.uploadPhoto(id, photo);
  const another = new Blob([await picture(1).png().toBuffer()]);
  const writes = () => [
    anna.uploadPhoto(id, another),
    anna.draft(),
    anna.addFavourite(id),
    anna.saveSearch({ name: 'All', query: DEFAULT_QUERY }),
  ];
  const tally = await outcomes([...writes(), anna.deleteAccount(), ...writes()]);
  expect(['ok', 'unauthenticated', 'notFound']).toEqual(expect.arrayContaining(Object.keys(tally)));
  expect(await contentOf(world.store)).toEqual(before);
  expect(photoPaths(world.context.config)).toEqual([]);
});
