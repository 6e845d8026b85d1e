import { describe, expect, it } from 'vitest';
import { renameSource, retireSource } from '../../app/catalogue/source-changes.ts';
import { recentRuns } from '../../app/repositories/runs.ts';
import { emptyConfig } from '../support/store.ts';
import { serve } from '../users/people.ts';
import { emptyCatalogue, flat, flats, importFeed, iso, timeline } from './support.ts';

describe('an offer that nobody sees', () => {
  it('lapses after 14 days, and then sets no price, saving or count', async () => {
    const { run, listings } = await emptyCatalogue();
    await run('Dead', 0, [flat('a', { price: 8.5e6 })]);
    expect(await run('B', 14, [flat('b')])).toMatchObject({ lapsed: 0 });
    expect(await listings()).toMatchObject([{ price: 8.5e6, sourceCount: 2 }]);
    expect(await run('B', 15, [flat('b')])).toMatchObject({ lapsed: 1, removed: 0 });
    expect(await listings()).toMatchObject([
      { price: 9e6, sourceCount: 1, saving: null, lapsed: false },
    ]);
    expect(await run('B', 16, [flat('b')])).toMatchObject({ lapsed: 0 });
  });

  it('takes its listing out of search with no removal, and comes back with no return', async () => {
    const server = await serve(await emptyConfig());
    const run = (...args) => importFeed(server.store, ...args);
    await run('A', 0, [flat('a')]);
    const [id] = await server.found();
    await run('B', 30, flats(1));
    expect(await server.found()).not.toContain(id);
    expect(await server.guest.listing(id)).toMatchObject({
      state: 'active',
      lapsed: true,
      lastCheckedAt: iso(0),
      daysOnMarket: 14,
    });
    expect(await run('A', 31, [flat('a')])).toMatchObject({ republished: 0 });
    expect(await server.found()).toContain(id);
    const back = await server.guest.listing(id);
    expect([back.lapsed, back.lastCheckedAt, timeline(back)]).toEqual([
      false,
      iso(31),
      'published A',
    ]);
  });

  it('lapses by its source’s own allowance, and by no run dated after now', async () => {
    const { store, run, listings } = await emptyCatalogue();
    await run('Monthly', 0, [flat('a')], { staleAfterDays: 40 });
    await run('Monthly', 1, [flat('a')]);
    expect(await run('B', 41, flats(1))).toMatchObject({ lapsed: 0 });
    const ahead = { at: Date.now() + 20 * 86_400_000 };
    await importFeed(store, 'B', 0, flats(1), { at: Date.now() });
    await importFeed(store, 'C', 0, flats(1), ahead);
    expect(await listings()).toMatchObject([{ lapsed: true }, { lapsed: false, sourceCount: 2 }]);
  });

  it('of a partial source ends only when the source says so, or lapses', async () => {
    const { run, listings } = await emptyCatalogue();
    const [seen, sold, quiet] = flats(3);
    const partial = { partial: true };
    await run('A', 0, [seen, sold, quiet], partial);
    expect(await run('A', 1, [{ ...sold, status: 'Продано' }, seen], partial)).toMatchObject({
      removed: 1,
    });
    await run('A', 15, [seen], partial);
    expect(
      (await listings()).map(({ state, lapsed, lastCheckedAt }) => [state, lapsed, lastCheckedAt]),
    ).toEqual([
      ['active', false, iso(15)],
      ['removed', false, expect.anything()],
      ['active', true, iso(0)],
    ]);
  });
});

describe('a source', () => {
  it('that is retired lapses at once, until it runs again', async () => {
    const { store, run, listings } = await emptyCatalogue();
    await run('Cian', 0, [flat('a')]);
    expect(await retireSource(store, 'CIAN')).toBe(1);
    expect(await listings()).toMatchObject([{ lapsed: true, state: 'active' }]);
    await run('Cian', 1, [flat('a')]);
    expect(await listings()).toMatchObject([{ lapsed: false }]);
    await expect(retireSource(store, 'Other')).rejects.toThrow(
      'no source "Other". The catalogue has: Cian',
    );
  });

  it('is renamed with its history, and goes on under the new name', async () => {
    const { store, run, listings } = await emptyCatalogue();
    await run('Old', 0, [flat('a', { price: 8e6 })]);
    await run('B', 0, [flat('b')]);
    await expect(renameSource(store, 'Old', 'b')).rejects.toThrow('There is a source "b" already');
    await renameSource(store, 'old', 'New');
    expect(await run('New', 1, [flat('a', { price: 8e6 })])).toMatchObject({
      created: 0,
      merged: 0,
    });
    const [listing] = await listings();
    expect(JSON.stringify([listing, await recentRuns(store.reader, 9)])).not.toContain('Old');
    expect(listing).toMatchObject({ saving: { cheapestSite: 'New' }, lastCheckedAt: iso(1) });
  });
});
