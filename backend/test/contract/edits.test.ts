import { DEFAULT_QUERY } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { BUILDINGS } from '../../../mobile/services/stand-in/index.ts';
import { FLAT, PASSWORD, picture } from '../users/samples.ts';
import { onBothBackends } from './backends.ts';

const photo = async (shade) => new Blob([await picture(shade).png().toBuffer()]);
const refusedFor = (call, reason, ...fields) =>
  expect(call).rejects.toMatchObject({ reason, details: fields.map((field) => ({ field })) });

onBothBackends((world) => {
  test('edits of different fields, facts and photos from two devices all stand', async () => {
    const anna = await world.user();
    const { id } = await anna.publish({ facts: { kitchenM2: 9, ceilingM: 3 } });
    const first = (await anna.uploadPhoto(id, await photo(1))).url;
    const base = await anna.listing(id);

    await anna.changeListing(id, { price: 11_000_000, facts: { kitchenM2: 10, ceilingM: 3 } });
    const theirs = (await anna.uploadPhoto(id, await photo(2))).url;
    const mine = (await anna.uploadPhoto(id, await photo(3), { staged: true })).url;
    const edit = {
      description: 'Новое',
      facts: { kitchenM2: 9, livingM2: 30 },
      photos: [mine],
      base: { description: base.description, facts: base.facts, photos: [first] },
    };
    for (const saved of [await anna.changeListing(id, edit), await anna.changeListing(id, edit)]) {
      expect(saved).toMatchObject({
        price: 11_000_000,
        description: 'Новое',
        photos: [mine, theirs],
      });
      expect(saved.facts).toEqual({ kitchenM2: 10, livingM2: 30 });
    }
  });

  test('an edit of a field that was changed elsewhere is refused whole, and names it', async () => {
    const anna = await world.user();
    const { id } = await anna.publish({ facts: { kitchenM2: 9 } });
    const before = await anna.changeListing(id, { price: 11_000_000, facts: { kitchenM2: 10 } });
    const edit = {
      price: 11_500_000,
      rooms: 3,
      facts: { kitchenM2: 11 },
      base: { price: FLAT.price, rooms: FLAT.rooms, facts: { kitchenM2: 9 } },
    };
    await refusedFor(anna.changeListing(id, edit), 'changedElsewhere', 'facts.kitchenM2', 'price');
    expect(await anna.listing(id)).toEqual(before);
  });

  test('a staged photo changes nothing, nor does an edit whose publishing is refused', async () => {
    const anna = await world.user();
    const { id } = await anna.draft({ lat: null, lng: null });
    const { url } = await anna.uploadPhoto(id, await photo(1), { staged: true });
    const edit = { price: 11_000_000, photos: [url], publish: true };
    await refusedFor(anna.changeListing(id, edit), 'noPoint', 'address');
    expect(await anna.listing(id)).toMatchObject({ price: FLAT.price, photos: [], state: 'draft' });

    const published = await anna.changeListing(id, { ...edit, lat: FLAT.lat, lng: FLAT.lng });
    expect(published).toMatchObject({
      state: 'active',
      photos: [url],
      priceEvents: [{ newPrice: 11_000_000 }],
    });
    await refusedFor(anna.changeListing(id, { price: 1, publish: false }), 'noLongerDraft');
  });

  test('My listings tells which draft of a device each listing came from', async () => {
    const anna = await world.user();
    await anna.draft();
    await anna.draft({ clientId: 'mine' });
    expect((await anna.ownListings()).items).toMatchObject([
      { clientId: 'mine' },
      { clientId: null },
    ]);
  });

  const { label, lat, lng } = BUILDINGS.tverskaya;
  test.each([
    ['a fee of 30000%', { dealType: 'rent', facts: { feePct: 30_000 } }, 'range', 'facts.feePct'],
    [
      'a kitchen larger than the flat',
      { facts: { kitchenM2: 400 } },
      'partAboveArea',
      'facts.kitchenM2',
    ],
    [
      'a room larger than its flat',
      { propertyType: 'room', facts: { wholeAreaM2: 20 } },
      'wholeBelowArea',
      'facts.wholeAreaM2',
    ],
    ['a pin in Tver', { lat: 56.858, lng: 35.9 }, 'outsideRegion', 'address'],
    [
      'a pin 75 km from its house',
      { address: label, lat: lat - 0.675, lng },
      'pinFarFromHouse',
      'address',
    ],
    ['a phone that lacks a digit', { contactPhone: '8 916 123 45 6' }, 'badPhone', 'contactPhone'],
  ])('%s is refused at its field', async (_, fields, reason, field) => {
    await refusedFor((await world.user()).publish(fields), reason, field);
  });

  test('a room may have a kitchen larger than itself, and a pin may be in Dubna', async () => {
    const fields = {
      propertyType: 'room',
      areaM2: 9,
      facts: { kitchenM2: 12 },
      lat: 56.74,
      lng: 37.17,
    };
    expect(await (await world.user()).publish(fields)).toMatchObject(fields);
  });

  test('a profile edit clashes only on a field that was changed elsewhere', async () => {
    const anna = await world.user();
    await anna.changeProfile({ displayName: 'Анна' });
    const edit = { phone: '+79160000002', base: { phone: null } };
    await anna.changeProfile(edit);
    expect(await anna.changeProfile(edit)).toMatchObject({
      displayName: 'Анна',
      phone: edit.phone,
    });
    await refusedFor(
      anna.changeProfile({ displayName: 'Аня', base: { displayName: '' } }),
      'changedElsewhere',
      'displayName',
    );
  });

  test('an address with Cyrillic signs up, and signs in however its domain is spelled', async () => {
    const { user } = await world.guest.signUp({ email: 'Ivan@Почта.рф', password: PASSWORD });
    const encoded = await world.guest.signIn({
      email: 'ivan@xn--80a1acny.xn--p1ai',
      password: PASSWORD,
    });
    expect(encoded.user).toEqual({ ...user, email: 'ivan@почта.рф' });
    expect((await world.user('иван@example.com')).id).not.toBe(user.id);
  });

  test('a unique search that is saved again is renamed', async () => {
    const anna = await world.user();
    for (const name of ['First', 'Second'])
      await anna.saveSearch({ name, query: DEFAULT_QUERY, unique: true });
    expect((await anna.savedSearches()).items).toMatchObject([{ name: 'Second' }]);
  });

  test('a removed favourite comes back with its first price and its place', async () => {
    const [anna, boris] = [await world.user(), await world.user()];
    const { id } = await boris.publish();
    const { priceAtSave, savedAt } = await anna.addFavourite(id);
    await boris.changeListing(id, { price: 11_000_000 });
    await anna.removeFavourite(id);
    expect(await anna.addFavourite(id, { priceAtSave, savedAt })).toMatchObject({
      priceAtSave: FLAT.price,
      savedAt,
    });
  });

  test('a favourite whose listing is deleted or hidden is told of, until it is removed', async () => {
    const [anna, boris, moderator] = [
      await world.user(),
      await world.user(),
      await world.moderator(),
    ];
    const [hidden, deleted] = [await boris.publish(), await boris.publish()];
    for (const { id } of [hidden, deleted]) await anna.addFavourite(id);
    await moderator.moderate(hidden.id, 'hide');
    await boris.deleteListing(deleted.id);
    const told = {
      priceAtSave: FLAT.price,
      savedAt: expect.any(String),
      dealType: 'sale',
      propertyType: 'flat',
    };
    expect(await anna.favourites()).toEqual({
      items: [],
      gone: [hidden, deleted].map(({ id }) => ({ ...told, listingId: id })),
    });
    expect(await anna.favouriteDetails([hidden.id])).toEqual({ items: [] });
    for (const { id } of [hidden, deleted]) await anna.removeFavourite(id);
    expect(await anna.favourites()).toEqual({ items: [], gone: [] });
  });

  test('favourites’ details come in one call, as each would alone, and no other listing’s', async () => {
    const [anna, boris] = [await world.user(), await world.user()];
    const { id } = await boris.publish();
    await anna.addFavourite(id);
    await boris.moveListing(id, 'pause');
    expect(await anna.favouriteDetails([id, world.ids.reduced])).toEqual({
      items: [await anna.listing(id)],
    });
  });

  test('every session of a deleted account is told so', async () => {
    const anna = await world.user();
    const other = world.withToken(
      (await world.guest.signIn({ email: anna.email, password: PASSWORD })).token,
    );
    await anna.deleteAccount();
    for (const device of [anna, other])
      await expect(device.deleteAccount()).rejects.toMatchObject({
        code: 'unauthenticated',
        reason: 'accountDeleted',
      });
  });
});
