import { expect, test } from 'vitest';
import { expectRefusal } from '../users/samples.ts';
import { onBothBackends } from './backends.ts';

onBothBackends((world) => {
  test.each([
    ['hide', 'dearest', 'hidden'],
    ['dismiss', 'reduced', 'active'],
  ])('%s resolves every open report on the listing', async (verdict, home, state) => {
    const [anna, boris, moderator] = [
      await world.user(),
      await world.user(),
      await world.moderator(),
    ];
    const id = world.ids[home];
    const first = await anna.report(id, { reason: 'sold' });
    await Promise.all([1, 2].map(() => anna.report(id, { reason: 'fake', note: 'Stock photos' })));
    await boris.report(id, { reason: 'wrongPrice' });
    expect((await moderator.openReports()).items).toMatchObject([
      { id: first.id, listingId: id, reason: 'fake', note: 'Stock photos', listing: { id } },
      { reason: 'wrongPrice', state: 'open' },
    ]);

    await moderator.moderate(id, verdict);
    expect(await moderator.openReports()).toEqual({ items: [] });
    expect((await moderator.listing(id)).state).toBe(state);
    expect((await world.found()).includes(id)).toBe(state === 'active');
  });

  test('a dismissed listing can be reported afresh, and a deleted one leaves the queue', async () => {
    const [anna, boris, moderator] = [
      await world.user(),
      await world.user(),
      await world.moderator(),
    ];
    const { id } = await anna.publish();
    await boris.report(id, { reason: 'other' });
    await moderator.moderate(id, 'dismiss');
    await boris.report(id, { reason: 'sold' });
    expect((await moderator.openReports()).items).toMatchObject([{ reason: 'sold' }]);
    await anna.deleteListing(id);
    expect(await moderator.openReports()).toEqual({ items: [] });
  });

  test('a draft opens for its owner alone, and cannot be reported', async () => {
    const [anna, moderator] = [await world.user(), await world.moderator()];
    const { id } = await anna.draft();
    for (const viewer of [world.guest, moderator])
      await expectRefusal(viewer.listing(id), 'notFound');
    await expectRefusal(anna.report(id, { reason: 'fake' }), 'wrongState');
  });

  test('a hidden listing opens for its owner and moderators, and no move brings it back', async () => {
    const [anna, boris, moderator] = [
      await world.user(),
      await world.user(),
      await world.moderator(),
    ];
    const { id } = await anna.publish();
    await expectRefusal(boris.moderate(id, 'hide'), 'forbidden');
    await moderator.moderate(id, 'hide');
    for (const viewer of [world.guest, boris]) await expectRefusal(viewer.listing(id), 'notFound');
    await expectRefusal(boris.report(id, { reason: 'fake' }), 'notFound');
    for (const move of ['publish', 'pause', 'resume']) {
      await expectRefusal(
        anna.moveListing(id, move),
        'forbidden',
        'A moderator has hidden this listing',
      );
    }
    await anna.changeListing(id, { price: 11_000_000, state: 'active' });
    for (const viewer of [anna, moderator]) expect((await viewer.listing(id)).state).toBe('hidden');
    expect(await world.found()).not.toContain(id);
  });
});
