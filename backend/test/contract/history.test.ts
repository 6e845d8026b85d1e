import { expect, test } from 'vitest';
import { onBothBackends } from './backends.ts';

onBothBackends((world) => {
  test('a price that is edited during a pause shows to others on resume', async () => {
    const [anna, boris] = [await world.user(), await world.user()];
    const { id } = await anna.publish({ price: 10_000_000 });
    await anna.moveListing(id, 'pause');
    await anna.changeListing(id, { price: 9_000_000 });
    await anna.changeListing(id, { description: 'Тихий двор' });

    expect((await anna.listing(id)).price).toBe(9_000_000);
    expect((await anna.ownListings()).items).toMatchObject([{ price: 9_000_000 }]);
    const asked = { price: 10_000_000, lastMove: null };
    expect(await world.guest.listing(id)).toMatchObject({ ...asked, priceEvents: [{}] });
    expect(await boris.addFavourite(id)).toMatchObject({ priceAtSave: 10_000_000, listing: asked });

    await anna.moveListing(id, 'resume');
    expect(await world.guest.listing(id)).toMatchObject({
      price: 9_000_000,
      priceDropped: true,
      lastCheckedAt: null,
      priceEvents: [{}, { oldPrice: 10_000_000, newPrice: 9_000_000 }],
    });
  });

  test('an offer that has ended gives guests no seller', async () => {
    expect(await world.guest.listing(world.ids.removed)).toMatchObject({
      contactPhone: null,
      contactOfferId: null,
      sources: [{ active: false, lapsed: false, phone: null, sellerName: null }],
    });
  });
});
