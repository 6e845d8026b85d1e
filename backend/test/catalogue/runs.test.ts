import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { loadListingDetail } from '../../app/catalogue/read.ts';
import { recentRuns } from '../../app/repositories/runs.ts';
import { day, emptyCatalogue, flat, flats, importFeed, iso } from './support.ts';

const countActive = (listings) => listings.filter(({ state }) => state === 'active').length;
const lines = (offers) => offers.map((offer) => `${JSON.stringify(offer)}\n`).join('');

describe('a run', () => {
  it('counts what it read and did', async () => {
    const { run } = await emptyCatalogue();
    const [kept, cut, gone, fresh] = flats(4);
    await run('A', 0, [kept, cut, gone]);
    const feed = [
      kept,
      kept,
      { ...kept, price: 1e7 },
      { ...cut, price: 8e6 },
      fresh,
      fresh,
      flat('x', { price: null }),
    ];
    expect(await run('A', 1, feed)).toMatchObject({
      source: 'A',
      status: 'applied',
      read: 7,
      accepted: 3,
      rejected: { 'repeated-id': 3, 'no-price': 1 },
      created: 1,
      merged: 0,
      repriced: 1,
      removed: 1,
      republished: 0,
    });
  });

  it('changes only the time of the last check when the offers are the same', async () => {
    const { store, run, listings } = await emptyCatalogue();
    const log = () => store.reader.selectFrom('changes').selectAll().execute();
    await run('A', 0, flats(3));
    const [before, logged] = [await listings(), await log()];
    await run('A', 0, flats(3));
    await run('A', 1, lines(flats(3)).replaceAll('":', '": '));
    expect(await log()).toEqual(logged);
    expect(await listings()).toEqual(
      before.map((listing) => ({
        ...listing,
        lastCheckedAt: iso(1),
        sources: [{ ...listing.sources[0], lastSeenAt: iso(1) }],
      })),
    );
  });

  it.each([
    ['cut off', 2, lines(flats(100, 0, { price: 8e6 })).slice(0, -30), /^feed: /],
    ['dated before the last', 0, flats(1), /before the source's last run/],
    ['dated years ahead', 40_000, flats(1), /more than a month ahead/],
  ])('that is %s fails, is recorded and changes nothing', async (_, dayNumber, feed, error) => {
    const { store, run, listings } = await emptyCatalogue();
    await run('A', 1, flats(100));
    const before = await listings();
    const report = await run('A', dayNumber, feed);
    expect(report).toMatchObject({ status: 'failed', error: expect.stringMatching(error) });
    expect(await recentRuns(store.reader, 1)).toEqual([report]);
    expect(await listings()).toEqual(before);
  });

  it('believes a source’s own dates on its first run only, and only if they are possible', async () => {
    const { run, listings } = await emptyCatalogue();
    const dated = [iso(-30), '1970-01-02', iso(365), iso(-30)].map((publishedAt, index) => ({
      ...flats(4)[index],
      publishedAt,
    }));
    await run('A', 0, []);
    await run('A', 0, dated.slice(0, 3));
    await run('A', 1, dated);
    expect((await listings()).map(({ firstSeenAt }) => firstSeenAt)).toEqual([
      iso(-30),
      iso(0),
      iso(0),
      iso(1),
    ]);
  });

  it('keeps an unreadable offer at its last price for seven days', async () => {
    const { run, listings } = await emptyCatalogue();
    const [good, other] = flats(2);
    const states = [];
    for (const [dayNumber, price] of [
      [0, 9e6],
      [1, null],
      [2, 9e6],
      [3, null],
      [9, null],
      [10, null],
      [11, null],
    ]) {
      await run('A', dayNumber, [{ ...good, price }, other]);
      const [listing] = await listings();
      states.push(`${listing.state} ${listing.price}`);
    }
    expect(states).toEqual([
      ...Array(5).fill('active 9000000'),
      ...Array(2).fill('removed 9000000'),
    ]);
  });

  it('never shows a page whose price and history disagree', async () => {
    const { store, run, listings } = await emptyCatalogue();
    await run('A', 0, [flat('a')]);
    const [{ id }] = await listings();
    const onProgress = (stage) => {
      if (stage === 'Working out listings') throw new Error('killed');
    };
    await expect(run('A', 1, [flat('a', { price: 8e6 })], { onProgress })).rejects.toThrow();
    expect(await loadListingDetail(store.reader, Number(id))).toMatchObject({
      price: 8e6,
      priceEvents: [{}, { newPrice: 8e6 }],
    });
  });

  it('waits for another one', async () => {
    const { store, run, groups } = await emptyCatalogue();
    const release = await store.tryLock('run');
    const waiting = new Promise((resolve) => {
      const report = run('A', 0, [flat('a')], {
        onProgress: (stage) => resolve({ stage, report }),
      });
    });
    const { stage, report } = await waiting;
    expect([stage, await groups()]).toEqual(['Waiting for another run to finish', []]);
    await release();
    await Promise.all([report, run('B', 0, [flat('b')])]);
    expect(await groups()).toEqual(['a b']);
  });
});

describe('removals', () => {
  it.each([
    [100, 0, 'held'],
    [3, 0, 'held'],
    [101, 50, 'held'],
    [102, 52, 'applied'],
    [51, 1, 'applied'],
  ])('from %i offers to %i are %s', async (before, after, status) => {
    const { run, listings } = await emptyCatalogue();
    await run('A', 0, flats(before));
    expect((await run('A', 1, flats(after))).status).toBe(status);
    expect(countActive(await listings())).toBe(status === 'held' ? before : after);
  });

  it('wait through repeats of a held run, while its other changes apply', async () => {
    const { run, force, listings } = await emptyCatalogue();
    await run('A', 0, flats(60));
    const feed = [...flats(1, 0, { price: 8e6 }), ...flats(70, 100, { floor: 9 })];
    expect(await run('A', 1, feed)).toMatchObject({
      status: 'held',
      created: 70,
      repriced: 1,
      removed: 0,
    });
    expect(await run('A', 2, feed)).toMatchObject({
      status: 'held',
      created: 0,
      repriced: 0,
      removed: 0,
    });
    expect((await listings())[1].sources).toMatchObject([{ active: true, lastSeenAt: iso(0) }]);
    expect(await force('A', 3, feed)).toMatchObject({ status: 'applied', removed: 59 });
    expect((await listings())[1].sources).toMatchObject([{ active: false, lastSeenAt: iso(0) }]);
  });

  it('follow from an empty file only when it is the whole stock and they are accepted', async () => {
    const { run, force } = await emptyCatalogue();
    await run('A', 0, flats(2));
    const file = (text) => ({ name: 'part', open: () => Readable.from([Buffer.from(text)]) });
    const inputs = [file(''), file(lines(flats(1)))];
    expect(await run('A', 1, '', { inputs })).toMatchObject({
      status: 'failed',
      error: 'part: is empty',
    });
    expect(await run('A', 1, '')).toMatchObject({ status: 'held', removed: 0 });
    expect(await force('A', 1, '')).toMatchObject({ status: 'applied', removed: 2 });
  });

  it('are forgotten when the offers are back the next day', async () => {
    const { run, listings } = await emptyCatalogue();
    await run('A', 0, flats(1));
    await run('A', 1, []);
    await run('A', 2, flats(1));
    expect(await listings()).toMatchObject([
      { publicationEvents: [{}], sources: [{ lastSeenAt: iso(2) }] },
    ]);
  });

  it('are not held when a source renumbers all its offers', async () => {
    const { run, listings } = await emptyCatalogue();
    await run('A', 0, flats(60));
    expect(await run('A', 1, flats(60, 1000))).toMatchObject({ status: 'applied', created: 0 });
    const after = await listings();
    expect([after.length, countActive(after)]).toEqual([60, 60]);
  });
});

describe('a run that is cut short and repeated', () => {
  /** Rival agents, reposts, cuts, reused ids, returns and busy phones, packed into three houses. */
  function market(dayNumber, site) {
    const offers = Array.from({ length: 30 }, (_, home) =>
      flat(`${home}-${home % 4 === 0 ? dayNumber : 0}`, {
        address: `Москва, Лесная улица, ${1 + (home % 3)}`,
        floor: home % 11 === 0 ? 7 + dayNumber : 1 + (home % 2),
        areaM2: 50 + (home % 5) * 0.6 + (home % 3) * 6,
        price:
          home % 13 === dayNumber
            ? null
            : 9e6 + home * 1e4 + site * 3e4 - (home % 3 === 0 ? dayNumber * 5e4 : 0),
        phone: `+7900000000${home % 7}`,
        sellerType: 'owner',
        publishedAt: iso(-home),
      }),
    );
    return offers.filter((_, home) => (home + dayNumber + site) % 6 !== 0);
  }
  const RUNS = [
    [0, 0],
    [0, 1],
    [1, 0],
    [1, 1],
    [2, 0],
  ];
  const replay = (store, [dayNumber, site]) =>
    importFeed(store, `site${site}`, dayNumber, market(dayNumber, site), { batchSize: 3 });

  it('gives the catalogue of a clean run, whichever transaction failed', async () => {
    const [clean, broken] = [await emptyCatalogue(), await emptyCatalogue()];
    let failures = 0;
    for (const run of RUNS) {
      await replay(clean.store, run);
      // Each attempt commits one more transaction than the last, and none is done twice over.
      for (let allowed = 1, done = false; !done; allowed++) {
        let left = allowed;
        const write = (work) =>
          left-- > 0 ? broken.store.write(work) : Promise.reject(new Error('killed'));
        done = await replay({ ...broken.store, write }, run).then(
          () => true,
          (error) => {
            expect(error.message).toBe('killed');
            failures++;
            return false;
          },
        );
      }
      expect(await broken.listings()).toEqual(await clean.listings());
    }
    expect(failures).toBeGreaterThan(20);
    expect(await recentRuns(broken.store.reader, 1)).toMatchObject([
      { at: day(2) },
      { at: day(1) },
    ]);
  });
});
