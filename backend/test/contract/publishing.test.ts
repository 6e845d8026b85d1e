import { expect, test } from 'vitest';
import { BUILDINGS } from '../../../mobile/services/stand-in/index.ts';
import { expectRefusal, FLAT, outcomes, times } from '../users/samples.ts';
import { onBothBackends } from './backends.ts';

const NO_PIN = { lat: null, lng: null };
const { lesnaya, arbat } = BUILDINGS;
const kindsOf = ({ publicationEvents }) => publicationEvents.map(({ kind }) => kind);

onBothBackends((world) => {
  test('a listing is in search only while active, and its history tells each move', async () => {
    const anna = await world.user();
    const { id, ...draft } = await anna.draft({ contactPhone: '8 (916) 000-00-01' });
    expect(draft).toMatchObject({ ...FLAT, state: 'draft', origin: 'user', priceEvents: [] });
    expect(await world.found()).not.toContain(id);
    for (const [move, state] of [
      ['publish', 'active'],
      ['pause', 'paused'],
      ['resume', 'active'],
    ]) {
      await anna.moveListing(id, move);
      await anna.moveListing(id, move);
      expect((await anna.ownListings()).items).toMatchObject([{ id, state }]);
      expect((await world.found()).includes(id)).toBe(state === 'active');
    }
    expect(kindsOf(await anna.listing(id))).toEqual(['published', 'removed', 'republished']);

    await anna.deleteListing(id);
    expect(await anna.ownListings()).toEqual({ items: [] });
    expect(await world.found()).not.toContain(id);
    await expectRefusal(anna.listing(id), 'notFound');
  });

  test('moves out of order are refused', async () => {
    const anna = await world.user();
    const [draft, live] = [await anna.draft(), await anna.publish()];
    await anna.moveListing(live.id, 'pause');
    await expectRefusal(anna.moveListing(draft.id, 'pause'), 'wrongState');
    await expectRefusal(anna.moveListing(draft.id, 'resume'), 'wrongState');
    await expectRefusal(anna.moveListing(live.id, 'publish'), 'wrongState');
  });

  test.each([
    [{ floor: 12, floorsTotal: 9 }, 'Floor exceeds total floors'],
    [{ floor: 10 }, 'Floor exceeds total floors'],
    [{ price: 0 }, 'Price must be from 1 to 10,000,000,000'],
    [{ price: 10_000_000_001 }, 'Price must be from 1 to 10,000,000,000'],
    [{ areaM2: 100_001 }, 'Area must be from 1 to 100,000 m²'],
    [{ rooms: 21 }, 'Rooms must be from 0 to 20'],
    [{ contactPhone: '+7916' }, 'Phone must be +7 and 10 digits'],
    [{ description: 'я'.repeat(3001) }, 'Description must be at most 3000 characters'],
    [
      { propertyType: 'share', areaM2: 60, facts: { shareFraction: '1/4', wholeAreaM2: 60 } },
      'A share’s area must be its fraction of the whole area',
    ],
    [{ lat: 55.7, lng: null }, 'Send both lat and lng, or neither'],
    [{ lat: 59.93, lng: 30.31 }, 'This place is outside Moscow and its region'],
  ])('fault %# is refused in a new listing and in an edit', async (fault, message) => {
    const anna = await world.user();
    const draft = await anna.draft();
    await expectRefusal(anna.draft(fault), 'invalid', message);
    await expectRefusal(anna.changeListing(draft.id, fault), 'invalid', message);
    expect(await anna.listing(draft.id)).toEqual(draft);
  });

  test('the greatest values allowed are kept exactly', async () => {
    const most = {
      price: 10_000_000_000,
      areaM2: 100_000,
      rooms: 20,
      floor: 9,
      description: 'я'.repeat(3000),
    };
    expect(await (await world.user()).publish(most)).toMatchObject(most);
  });

  test('a share is priced by its own area', async () => {
    const facts = { shareFraction: '1/3', wholeAreaM2: 50 };
    const share = { propertyType: 'share', price: 1_667_000, areaM2: 16.67, facts };
    expect((await (await world.user()).draft(share)).pricePerM2).toBe(100_000);
  });

  test('one client id makes one listing for each account, and a late repeat changes nothing', async () => {
    const [anna, boris] = [await world.user(), await world.user()];
    const [{ id }] = await times(5, () => anna.draft({ clientId: 'a' }));
    expect(await anna.draft({ clientId: 'a', price: 7_000_000 })).toMatchObject({
      id,
      price: 7_000_000,
    });
    await anna.moveListing(id, 'publish');
    await anna.draft({ clientId: 'a' });
    expect((await anna.ownListings()).items).toMatchObject([
      { id, price: 7_000_000, state: 'active' },
    ]);
    expect((await boris.draft({ clientId: 'a' })).id).not.toBe(id);
  });

  test('price edits make events once published, and only when the price differs', async () => {
    const anna = await world.user();
    const { id } = await anna.draft();
    await anna.changeListing(id, { price: 9_000_000 });
    await anna.moveListing(id, 'publish');
    await anna.changeListing(id, { price: 8_500_000 });
    const listing = await anna.changeListing(id, { price: 8_500_000, description: 'Торг' });
    expect(kindsOf(listing)).toEqual(['published', 'priceChanged']);
    expect(listing).toMatchObject({
      priceDropped: true,
      priceSeries: [{ price: 9_000_000 }, { price: 8_500_000 }],
      priceEvents: [
        { oldPrice: null, newPrice: 9_000_000, sourceSite: null },
        { oldPrice: 9_000_000, newPrice: 8_500_000, sourceSite: null },
      ],
    });
    expect(await world.found({ filters: { priceCut: true } })).toContain(id);
  });

  test('a cut made during a pause is the price, and the arrow, on resume', async () => {
    const anna = await world.user();
    const { id } = await anna.publish();
    await anna.moveListing(id, 'pause');
    expect((await anna.changeListing(id, { price: 11_000_000 })).price).toBe(11_000_000);
    const resumed = await anna.moveListing(id, 'resume');
    expect(resumed).toMatchObject({ price: 11_000_000, lastMove: { amount: -1_000_000 } });
    expect(resumed.priceEvents).toHaveLength(2);
  });

  test('a sale cannot become a rental once it has a price history', async () => {
    const anna = await world.user();
    const [draft, live] = [await anna.draft(), await anna.publish()];
    const rental = { dealType: 'rent', price: 60_000 };
    expect(await anna.changeListing(draft.id, rental)).toMatchObject(rental);
    await expectRefusal(anna.changeListing(live.id, rental), 'invalid');
  });

  test('fields that do not fit the type are dropped', async () => {
    const anna = await world.user();
    const facts = { kitchenM2: 9, highway: 'Киевское', deposit: 1000 };
    const flat = await anna.draft({ landM2: 600, facts });
    expect([flat.landM2, flat.facts]).toEqual([null, { kitchenM2: 9 }]);
    const house = await anna.changeListing(flat.id, {
      propertyType: 'house',
      floorsTotal: 2,
      landM2: 600,
    });
    expect(house).toMatchObject({ rooms: 2, floor: null, floorsTotal: 2, landM2: 600 });
    const plot = await anna.changeListing(flat.id, { propertyType: 'plot', facts });
    expect(plot).toMatchObject({ rooms: null, floorsTotal: null, landM2: null });
    expect(plot.facts).toEqual({ highway: 'Киевское' });
  });

  test('publishing geocodes a known house, which place search then finds', async () => {
    const anna = await world.user();
    const { lat, lng, label, district, station } = lesnaya;
    const listing = await anna.publish({ ...NO_PIN, address: label });
    const edited = await anna.changeListing(listing.id, { rooms: 3 });
    const placed = { lat, lng, district, region: 'Москва' };
    expect([listing, edited]).toMatchObject([placed, placed]);
    for (const place of [district, station, 'Лесная']) {
      expect(await world.found({ filters: { place } })).toContain(listing.id);
    }
  });

  test.each([FLAT.address, 'Москва, Лесная улица'])(
    '«%s» needs a pin to be published',
    async (address) => {
      const anna = await world.user();
      const { id } = await anna.draft({ ...NO_PIN, address });
      await expectRefusal(
        anna.moveListing(id, 'publish'),
        'invalid',
        expect.stringContaining('Place a pin'),
      );
      await anna.changeListing(id, { lat: 55.7, lng: 37.6 });
      expect(await anna.moveListing(id, 'publish')).toMatchObject({
        state: 'active',
        lat: 55.7,
        lng: 37.6,
      });
    },
  );

  test('a new address clears the point, and a live listing must get another', async () => {
    const anna = await world.user();
    const [draft, { id }] = [await anna.draft(), await anna.publish()];
    const elsewhere = { address: 'Москва, Глухой тупик, 1' };
    const pin = { lat: 55.7, lng: 37.6 };
    expect(await anna.changeListing(draft.id, { address: FLAT.address })).toMatchObject({
      lat: FLAT.lat,
    });
    expect(await anna.changeListing(draft.id, elsewhere)).toMatchObject(NO_PIN);
    await expectRefusal(anna.changeListing(id, elsewhere), 'invalid');
    expect(await anna.changeListing(id, { ...elsewhere, ...pin })).toMatchObject(pin);
    expect(await anna.changeListing(id, { address: arbat.label })).toMatchObject({
      lat: arbat.lat,
    });
  });

  test('a paused listing opens by link with no phone, except for its owner', async () => {
    const anna = await world.user();
    const { id } = await anna.publish({
      description: 'Звоните 8 (916) 000-00-01. Цена 12 000 000',
    });
    await anna.moveListing(id, 'pause');
    expect(await world.guest.listing(id)).toMatchObject({
      state: 'paused',
      contactPhone: null,
      description: 'Звоните …. Цена 12 000 000',
    });
    expect((await anna.listing(id)).contactPhone).toBe(FLAT.contactPhone);
  });

  test('a collected listing is read-only', async () => {
    const moderator = await world.moderator();
    await expectRefusal(moderator.changeListing(world.ids.reduced, { price: 1 }), 'forbidden');
    await expectRefusal(moderator.deleteListing(world.ids.reduced), 'forbidden');
  });

  test('a phone on five listings, collected or the account’s own, makes that account an agency', async () => {
    const [anna, boris] = [await world.user(), await world.user()];
    const { contactPhone } = await world.guest.listing(world.ids.reduced);
    const others = await boris.publish({ contactPhone });
    const [first, ...rest] = await times(4, () => anna.publish({ contactPhone }));
    const badgeOf = async (id) => {
      const { sellerType, phoneListingCount } = await world.guest.listing(id);
      return [sellerType, phoneListingCount];
    };
    await anna.changeListing(first.id, { price: 11_000_000 });
    expect(await badgeOf(first.id)).toEqual(['agency', 5]);
    expect(await world.found({ filters: { seller: ['agency'] } })).toContain(first.id);
    expect(await badgeOf(others.id)).toEqual(['owner', null]);
    expect(await badgeOf(world.ids.reduced)).toEqual(['owner', null]);
    await anna.moveListing(rest[0].id, 'pause');
    expect(await badgeOf(first.id)).toEqual(['owner', null]);
  });

  test('a listing carries its publisher’s current name', async () => {
    const anna = await world.user();
    const { id, sellerName } = await anna.publish();
    await anna.changeProfile({ displayName: 'Анна' });
    expect([sellerName, (await world.guest.listing(id)).sellerName]).toEqual([null, 'Анна']);
  });

  test('50 active listings is the limit under concurrent requests, and on resume', async () => {
    const anna = await world.user();
    const paused = await anna.moveListing((await anna.publish()).id, 'pause');
    const drafts = await times(55, () => anna.draft());
    const publishing = drafts.map(({ id }) => anna.moveListing(id, 'publish'));
    expect(await outcomes(publishing)).toEqual({ ok: 50, limitReached: 5 });
    await expectRefusal(
      anna.moveListing(paused.id, 'resume'),
      'limitReached',
      'You can have at most 50 active listings',
    );
    await anna.deleteAccount();
  });
});
