import { describe, expect, it } from 'vitest';
import { joinListings, splitOffer, unhideListing } from '../../app/catalogue/corrections.ts';
import { rebuild } from '../../app/catalogue/rebuild.ts';
import { emptyCatalogue, flat, flats, hide, importFeed, iso, timeline } from './support.ts';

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

describe('a join', () => {
  it('lasts through changes, reposts and a rebuild, until a split undoes it', async () => {
    const { store, run, listings, groups } = await emptyCatalogue();
    const b = (id, price) => flat(id, { areaM2: 60, floor: 6, price });
    await run('A', 0, [flat('a')]);
    await run('B', 1, [b('b', 8e6)]);
    const [older, younger] = (await listings()).map(({ id }) => id);
    expect(await joinListings(store, younger, older)).toBe(Number(older));
    await run('B', 2, [b('b2', 7e6)]);
    expect(await rebuild(store)).toMatchObject({ joined: 0, split: 0 });
    expect(await listings()).toMatchObject([{ id: older, price: 7e6, sourceCount: 2 }]);
    await expect(joinListings(store, older, younger)).rejects.toThrow('one listing already');

    const parted = await splitOffer(store, offerId(await listings(), 'b2'));
    expect(parted).toEqual({ from: Number(older), to: Number(younger) });
    expect(await groups()).toEqual(['a', '(b) b2']);
    await joinListings(store, older, younger);
    expect(await groups()).toEqual(['(b) a b2']);
  });

  it('refuses a sale with a rental, and an unknown listing', async () => {
    const { store, run, listings } = await emptyCatalogue();
    await run('A', 0, [flat('a'), flat('b', { dealType: 'rent', price: 60_000 })]);
    const [one, other] = await listings();
    await expect(joinListings(store, one.id, other.id)).rejects.toThrow('A sale and a rental');
    await expect(joinListings(store, one.id, '7')).rejects.toThrow('no listing 7');
  });
});

describe('a decision made during a run', () => {
  it('is not overwritten by what the run had planned before it', async () => {
    const { store, run, listings } = await emptyCatalogue();
    await run('A', 0, [flat('a')]);
    const [listing] = await listings();
    let hiding;
    const snapshot = async (work) => {
      const plan = await store.snapshot(work);
      await (hiding ??= hide(store, listing));
      return plan;
    };
    await importFeed({ ...store, snapshot }, 'A', 1, [flat('a', { price: 8e6 })]);
    expect(await listings()).toMatchObject([{ state: 'hidden', price: 8e6 }]);
  });
});

describe('a hidden listing', () => {
  it('takes its seller’s reposts, and only an operator brings it back', async () => {
    const { store, force, listings } = await emptyCatalogue();
    await force('A', 0, [flat('a')]);
    const [listing] = await listings();
    await expect(unhideListing(store, listing.id)).rejects.toThrow('is not hidden');
    await hide(store, listing);
    await force('A', 1, []);
    await force('A', 2, [flat('b', { price: 8e6 })]);
    expect(await listings()).toMatchObject([
      { state: 'hidden', price: 8e6, priceEvents: [{}, {}] },
    ]);
    await force('A', 3, []);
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
