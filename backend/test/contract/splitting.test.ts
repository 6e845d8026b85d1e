import { expect, test } from 'vitest';
import { expectRefusal } from '../users/samples.ts';
import { onBothBackends } from './backends.ts';

onBothBackends((world) => {
  test('a moderator splits off an offer that is reported as another home', async () => {
    const [anna, moderator] = [await world.user(), await world.moderator()];
    const id = world.ids.onTwoSites;
    await anna.report(id, { reason: 'notSameHome' });
    const [cheaper, dearer] = (await moderator.listing(id)).sources;
    expect([cheaper, dearer]).toMatchObject(Array(2).fill({ areaM2: 54, floor: 7, rooms: 2 }));
    await expectRefusal(anna.splitOffer(id, cheaper.id), 'forbidden');

    const { listingId } = await moderator.splitOffer(id, cheaper.id);
    expect(await world.guest.listing(id)).toMatchObject({
      price: 15_000_000,
      saving: null,
      sources: [{ id: dearer.id }],
      priceEvents: [{ sourceSite: 'alpha' }],
    });
    expect(await world.guest.listing(listingId)).toMatchObject({
      price: 14_800_000,
      sources: [{ id: cheaper.id }],
      priceEvents: [{ sourceSite: 'beta' }],
    });
    expect(await world.found()).toEqual(expect.arrayContaining([id, listingId]));
    expect((await moderator.openReports()).items).toMatchObject([{ reason: 'notSameHome' }]);

    await expectRefusal(moderator.splitOffer(id, cheaper.id), 'notFound');
    await expectRefusal(moderator.splitOffer(id, dearer.id), 'wrongState');
  });
});
