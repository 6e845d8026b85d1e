import { describe, expect, it } from 'vitest';
import { hideListing, splitOffer, unhideListing } from '../../app/catalogue/corrections.ts';
import { emptyCatalogue, flat, flats, iso, timeline } from './support.ts';

const hide = (store, { id }) =>
  store.write((transaction) => hideListing(transaction, { id: Number(id), ownerUserId: null }));
const offerId = (listings, externalId) =>
  listings.flatMap(({ sources }) => sources).find((offer) => offer.externalId === externalId).id;

describe('a split', () => {
  it('parts the histories, and lasts through reposts that fit the other home better', async () => {
    const { store, run, force, listings, groups } = await emptyCatalogue();
    await run('A', 0, [flat('a')]);
    await run('B', 1, [flat('b', { price: 8.8e6 })]);
    await run('B', 2, [flat('b2', { price: 8.5e6 })]);
    await splitOffer(store, offerId(await listings(), 'b2'));
    expect(await listings()).toMatchObject([
      { price: 9e6, sourceCount: 1, priceDropped: false, priceEvents: [{}], firstSeenAt: iso(0) },
      {
        price: 8.5e6,
        sourceCount: 1,
        priceDropped: true,
        priceEvents: [{}, {}],
        firstSeenAt: iso(1),
      },
    ]);
    await run('B', 3, [flat('b3', { price: 9e6 })]);
    await force('A', 4, []);
    await run('A', 5, [flat('a2', { price: 9e6 })]);
    await run('B', 6, [flat('b4', { price: 9e6 })]);
    expect(await groups()).toEqual(['(a) a2', '(b) (b2) (b3) b4']);
  });

  it.each(['old', 'new'])('of the %s offer undoes a wrong repost', async (externalId) => {
    const { store, run, listings } = await emptyCatalogue();
    await run('A', 0, [flat('old')]);
    await run('A', 1, [flat('new', { price: 8e6 })]);
    await splitOffer(store, offerId(await listings(), externalId));
    expect(
      (await listings())
        .map((listing) => `${listing.state} ${listing.price}: ${timeline(listing)}`)
        .sort(),
    ).toEqual([
      'active 8000000: published A',
      'removed 9000000: published A, removed A, removed null',
    ]);
  });

  it('leaves both parts of a hidden listing hidden', async () => {
    const { store, run, listings } = await emptyCatalogue();
    await run('A', 0, [flat('a')]);
    await run('B', 0, [flat('b')]);
    await hide(store, (await listings())[0]);
    await splitOffer(store, offerId(await listings(), 'b'));
    expect(await listings()).toMatchObject([{ state: 'hidden' }, { state: 'hidden' }]);
  });

  it('refuses an unknown offer, and one that is alone', async () => {
    const { store, run, listings } = await emptyCatalogue();
    await run('A', 0, [flat('a')]);
    for (const id of ['7', 'abc', '99999999999'])
      await expect(splitOffer(store, id)).rejects.toThrow(`no offer ${id}`);
    await expect(splitOffer(store, offerId(await listings(), 'a'))).rejects.toThrow('the only one');
  });
});

describe('a hidden listing', () => {
  it('keeps merging and recording, and only an operator brings it back', async () => {
    const { store, force, listings } = await emptyCatalogue();
    await force('A', 0, [flat('a')]);
    const [listing] = await listings();
    await expect(unhideListing(store, listing.id)).rejects.toThrow('is not hidden');
    await hide(store, listing);
    await force('A', 1, []);
    await force('B', 2, [flat('b', { price: 8e6 })]);
    expect(await listings()).toMatchObject([
      { state: 'hidden', price: 8e6, priceEvents: [{}, {}] },
    ]);
    await force('B', 3, []);
    expect(await unhideListing(store, listing.id)).toBe('removed');
    expect(await listings()).toMatchObject([{ state: 'removed' }]);
  });

  it('does not count for the five-listing rule', async () => {
    const { store, run, listings } = await emptyCatalogue();
    await run('A', 0, flats(5, 0, { phone: '+79000000001', sellerType: 'owner' }));
    const [first] = await listings();
    await hide(store, first);
    expect((await listings())[1].sellerType).toBe('owner');
    expect(await unhideListing(store, first.id)).toBe('active');
    expect((await listings())[1].sellerType).toBe('agency');
  });
});
