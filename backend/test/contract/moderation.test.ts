import { expect, test, vi } from 'vitest';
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
    await anna.report(id, { reason: 'sold' });
    await Promise.all([1, 2].map(() => anna.report(id, { reason: 'fake', note: 'Stock photos' })));
    await boris.report(id, { reason: 'wrongPrice' });
    expect((await moderator.openReports()).items).toMatchObject([
      { listingId: id, reason: 'fake', note: 'Stock photos', listing: { id } },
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

  test('a verdict closes only the reports that were shown, even if one of them was reworded', async () => {
    const [anna, boris, vera, moderator] = [
      await world.user(),
      await world.user(),
      await world.user(),
      await world.moderator(),
    ];
    const { id } = await anna.publish();
    const shown = [
      await anna.report(id, { reason: 'sold' }),
      await boris.report(id, { reason: 'sold' }),
    ];
    await boris.report(id, { reason: 'fake' });
    await vera.report(id, { reason: 'other' });
    await moderator.moderate(
      id,
      'dismiss',
      shown.map((report) => report.id),
    );
    expect((await moderator.openReports()).items).toMatchObject([
      { reason: 'fake' },
      { reason: 'other' },
    ]);
    await anna.deleteListing(id);
  });

  test.each([
    ['hide', 'unhide', 'own'],
    ['hide', 'unhide', 'collected'],
    ['dismiss', 'reopen', 'own'],
  ])(
    '%s is undone by %s on an %s listing, and each can be repeated',
    async (verdict, undo, origin) => {
      const [anna, moderator] = [await world.user(), await world.moderator()];
      const id = origin === 'own' ? (await anna.publish()).id : world.ids.reduced;
      const reportIds = [(await anna.report(id, { reason: 'sold' })).id];
      const isListedHidden = async () =>
        (await moderator.hiddenListings()).items.some((item) => item.id === id);
      for (const action of [verdict, verdict]) await moderator.moderate(id, action, reportIds);
      expect(await isListedHidden()).toBe(verdict === 'hide');

      for (const action of [undo, undo]) await moderator.moderate(id, action, reportIds);
      expect(await isListedHidden()).toBe(false);
      expect(await world.found()).toContain(id);
      expect((await moderator.openReports()).items).toMatchObject([{ id: reportIds[0] }]);
      await moderator.moderate(id, 'dismiss');
    },
  );

  test('a user’s listing that is unhidden later waits, paused, for its owner', async () => {
    const [anna, moderator] = [await world.user(), await world.moderator()];
    const { id } = await anna.publish();
    await moderator.moderate(id, 'hide');
    const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 11 * 60_000);
    await moderator.moderate(id, 'unhide').finally(() => clock.mockRestore());
    expect((await anna.listing(id)).state).toBe('paused');
  });

  test('a draft opens for its owner alone, and cannot be reported or hidden', async () => {
    const [anna, moderator] = [await world.user(), await world.moderator()];
    const { id } = await anna.draft();
    await expectRefusal(moderator.moderate(id, 'hide'), 'notFound');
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
