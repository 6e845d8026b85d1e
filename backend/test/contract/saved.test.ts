import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_QUERY } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { expectRefusal, outcomes } from '../users/samples.ts';
import { onBothBackends } from './backends.ts';

/** Times are in milliseconds, and the stand-in does many things in one. */
const nextInstant = () => sleep(3);

onBothBackends((world) => {
  test('a favourite keeps the price of its first saving, and outlives a pause', async () => {
    const [seller, buyer] = [await world.user(), await world.user()];
    const { id } = await seller.publish({ price: 9_000_000 });
    await buyer.addFavourite(id);
    await seller.changeListing(id, { price: 8_500_000 });
    await seller.moveListing(id, 'pause');
    const again = await buyer.addFavourite(id);
    expect(again).toMatchObject({
      priceAtSave: 9_000_000,
      listing: { price: 8_500_000, state: 'paused' },
    });
    expect(await buyer.favourites()).toMatchObject({ items: [again] });
    expect(again.listing).not.toHaveProperty('contactPhone');
    expect(await seller.favourites()).toMatchObject({ items: [] });
  });

  test('favourites come last saved first, and removing one twice is no fault', async () => {
    const { reduced, removed, plot } = world.ids;
    const buyer = await world.user();
    for (const id of [removed, plot, reduced])
      await nextInstant().then(() => buyer.addFavourite(id));
    await buyer.removeFavourite(plot);
    await buyer.removeFavourite(plot);
    expect((await buyer.favourites()).items).toMatchObject([
      { listingId: reduced },
      { listingId: removed, listing: { state: 'removed' } },
    ]);
  });

  test('a draft or hidden listing cannot be reached through favourites', async () => {
    const [seller, buyer, moderator] = [
      await world.user(),
      await world.user(),
      await world.moderator(),
    ];
    const [draft, { id }] = [await seller.draft(), await seller.publish()];
    await buyer.addFavourite(id);
    await moderator.moderate(id, 'hide');
    expect(await buyer.favourites()).toMatchObject({ items: [] });
    await expectRefusal(buyer.addFavourite(id), 'notFound');
    await expectRefusal(buyer.addFavourite(draft.id), 'notFound');
  });

  test('a saved search counts matches first published since, until it is opened', async () => {
    const [seller, buyer] = [await world.user(), await world.user()];
    const near = { lat: 55.75, lng: 37.61, label: 'Work' };
    const query = {
      ...DEFAULT_QUERY,
      dealType: 'rent',
      filters: { priceMax: 50_000 },
      sort: 'distance',
      near,
    };
    const [old, draft] = [
      await seller.publish({ dealType: 'rent', price: 40_000 }),
      await seller.draft({ dealType: 'rent', price: 41_000 }),
    ];
    const saved = await buyer.saveSearch({ name: 'Near work', query });
    expect(saved).toMatchObject({ query, newCount: 0 });

    await nextInstant();
    await seller.moveListing(draft.id, 'publish');
    await seller.publish({ dealType: 'rent', price: 90_000 });
    await seller.moveListing(old.id, 'pause');
    await seller.moveListing(old.id, 'resume');
    const unopened = { items: [{ ...saved, newCount: 1 }] };
    expect([await buyer.savedSearches(), await buyer.savedSearches()]).toEqual([
      unopened,
      unopened,
    ]);

    const { newIds, ...opened } = await buyer.openSearch(saved.id);
    expect(newIds).toEqual([draft.id]);
    expect(opened).toMatchObject({ query, newCount: 0 });
    expect(await buyer.savedSearches()).toEqual({ items: [opened] });
  });

  test('a saved search counts the cuts since its last run, apart from the new matches', async () => {
    const [seller, buyer] = [await world.user(), await world.user()];
    const query = { ...DEFAULT_QUERY, filters: { priceMin: 700e6, priceMax: 800e6 } };
    const publish = (price) => seller.publish({ price: price * 1e6 });
    const ask = ({ id }, price) => seller.changeListing(id, { price: price * 1e6 });
    const [cutEarlier, cut, cutIntoRange, raised, cutThenRaised] = [
      await publish(790),
      await publish(780),
      await publish(850),
      await publish(710),
      await publish(760),
    ];
    await ask(cutEarlier, 785);
    await nextInstant();
    const { id } = await buyer.saveSearch({ name: 'Palaces', query });
    await nextInstant();
    await ask(cut, 770);
    await ask(cutIntoRange, 799);
    await ask(raised, 720);
    await ask(cutThenRaised, 750);
    await ask(cutThenRaised, 765);
    await ask(await publish(740), 730);
    expect(await buyer.savedSearches()).toMatchObject({
      items: [{ newCount: 1, cheaperCount: 2 }],
    });
    await buyer.openSearch(id);
    expect(await buyer.savedSearches()).toMatchObject({
      items: [{ newCount: 0, cheaperCount: 0 }],
    });
  });

  test('a search that could never run is not saved', async () => {
    const query = { ...DEFAULT_QUERY, sort: 'distance' };
    await expectRefusal((await world.user()).saveSearch({ name: 'Near what?', query }), 'invalid');
  });

  test('20 saved searches is the limit under concurrent requests, and deleting frees a place', async () => {
    const buyer = await world.user();
    const save = () => buyer.saveSearch({ name: 'All', query: DEFAULT_QUERY });
    expect(await outcomes(Array.from({ length: 30 }, save))).toEqual({ ok: 20, limitReached: 10 });
    await buyer.deleteSearch((await buyer.savedSearches()).items[0].id);
    await save();
    await expectRefusal(save(), 'limitReached', 'You can have at most 20 saved searches');
  });
});
