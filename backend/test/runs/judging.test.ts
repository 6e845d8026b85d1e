import { describe, expect, it } from 'vitest';
import { recentRuns } from '../../app/repositories/runs.ts';
import { emptyCatalogue, flats, iso } from '../catalogue/support.ts';
import { yrlFeed } from './support.ts';

const STOCK = flats(300, 0, { lat: 55.75 }).map((flat, index) => ({
  ...flat,
  lng: 37.4 + index / 1000,
}));
const withFirst = (count, change) =>
  STOCK.map((flat, index) => (index < count ? { ...flat, ...change(flat) } : flat));

async function stocked(stock = STOCK) {
  const catalogue = await emptyCatalogue();
  await catalogue.run('A', 0, stock);
  const active = () =>
    catalogue.store.reader.selectFrom('listings').select('id').where('state', '=', 'active');
  return { ...catalogue, countActive: async () => (await active().execute()).length };
}

async function everyRow({ reader }) {
  const tables = ['listings', 'offers', 'offerContents', 'observations', 'sources', 'changes'];
  return Promise.all(tables.map((table) => reader.selectFrom(table).selectAll().execute()));
}

describe('a run that changes many offers', () => {
  it.each([
    ['kopecks', ({ price }) => ({ price: price * 100 }), 'the price of', '9,000,000 → 900,000,000'],
    ['prices 1.5 times lower', () => ({ price: 6e6 }), 'the price of', '9,000,000 → 6,000,000'],
    ['thousands', () => ({ price: 9000 }), 'rejects as', 'too low'],
    ['a renamed price', () => ({ price: undefined, cost: 9e6 }), 'rejects as no-price', 'line 3'],
    ['a floor that is one off', () => ({ floor: 6 }), 'changes the floor of', '5 → 6'],
    ['swapped columns', () => ({ floor: 2, rooms: 5 }), 'changes the rooms of', '2 → 5'],
    ['the living area', () => ({ areaM2: 32 }), 'changes the area of', '54 → 32'],
    ['rooms for flats', () => ({ propertyType: 'room' }), 'the property type of', 'flat → room'],
    ['rents', () => ({ dealType: 'rent', price: 90_000 }), 'the deal type of', 'sale → rent'],
    [
      'another portal’s addresses',
      ({ address }) => ({ address: address.replace('Полевая', 'Лесная') }),
      'changes the address of',
      '"Москва, Полевая улица, 1" → "Москва, Лесная улица, 1"',
    ],
    ['a renamed area', () => ({ areaM2: undefined }), 'takes the area from', '54 → none'],
    ['a renamed address', () => ({ address: undefined }), 'takes the address', '→ none'],
    [
      'no house numbers',
      () => ({ address: 'Москва, Полевая улица' }),
      'house number from',
      'улица"',
    ],
    [
      'a renamed point',
      () => ({ lat: undefined, lng: undefined }),
      'takes the point',
      '37.4 → none',
    ],
  ])('is held whole for %s', async (_, change, finding, example) => {
    const { store, run } = await stocked();
    const before = await everyRow(store);
    const report = await run('A', 1, withFirst(61, change).slice(0, -1));
    expect(report).toMatchObject({ status: 'held', repriced: 0, removed: 0 });
    for (const words of [finding, '61 of 300 live offers', example, '--accept-changes'])
      expect(report.error).toContain(words);
    expect(report.error).toMatch(/\("?0"?: [^;]+; "?1"?: [^;]+; "?2"?: [^;]+\)/);
    expect(await everyRow(store)).toEqual(before);
    expect(await recentRuns(store.reader, 1)).toEqual([report]);
  });

  it.each([
    ['a fifth of the offers', withFirst(60, () => ({ price: 6e6 }))],
    ['every price, by less than 1.5 times', withFirst(300, () => ({ price: 6_000_001 }))],
    ['the rounding of every area', withFirst(300, () => ({ areaM2: 54.4 }))],
    [
      'the spelling of every address',
      withFirst(300, ({ address }) => ({
        address: address.replace('Полевая улица,', 'ул. Полевая, д.'),
      })),
    ],
  ])('applies if it changes only %s', async (_, feed) => {
    expect(await (await stocked()).run('A', 1, feed)).toMatchObject({ status: 'applied' });
  });

  it.each([
    [50, 'applied'],
    [51, 'held'],
  ])('of a source of %i is %s', async (count, status) => {
    const { run } = await stocked(flats(count));
    expect((await run('A', 1, flats(count, 0, { floor: 6 }))).status).toBe(status);
  });

  it('stays held when repeated, and applies when its changes are accepted', async () => {
    const { run } = await stocked();
    const feed = withFirst(300, () => ({ price: 5e6 }));
    expect((await run('A', 1, feed, { acceptRemovals: true })).status).toBe('held');
    expect((await run('A', 2, feed)).status).toBe('held');
    expect(await run('A', 2, feed, { acceptChanges: true })).toMatchObject({
      status: 'applied',
      repriced: 300,
    });
  });

  it('is judged, if it is partial, by the offers that it shows', async () => {
    const { run } = await stocked();
    const part = withFirst(55, () => ({ price: 9e8 })).slice(0, 55);
    expect((await run('A', 1, part, { partial: true })).error).toContain('55 of 55');
  });

  it('is found among many harmless changes, and counted exactly', async () => {
    const many = (change) => flats(4200).map((flat, index) => ({ ...flat, ...change(index) }));
    const { run } = await stocked(many(() => ({})));
    const feed = many((index) => ({ description: 'Today', ...(index >= 3359 && { floor: 6 }) }));
    expect((await run('A', 1, feed)).error).toContain('the floor of 841 of 4,200');
    expect(
      (
        await run(
          'A',
          1,
          many((index) => ({ note: index })),
        )
      ).status,
    ).toBe('applied');
  });
});

describe('missing offers', () => {
  it.each([
    [1, 60, 'applied'],
    [1, 61, 'held'],
    [6, 90, 'applied'],
    [6, 91, 'held'],
    [13, 150, 'applied'],
    [13, 151, 'held'],
  ])('%i days after the last applied run, %i of 300 are %s', async (days, count, status) => {
    const { run, countActive } = await stocked();
    expect((await run('A', days, STOCK.slice(count))).status).toBe(status);
    expect(await countActive()).toBe(status === 'held' ? 300 : 300 - count);
  });

  it('are named in the message, with what to do', async () => {
    const { error } = await (await stocked()).run('A', 1, STOCK.slice(100));
    expect(error).toMatch(
      /misses 100 of 300 live offers \(id "\d+"; id "\d+"; id "\d+"\).*--accept-removals/,
    );
  });

  it('wait if the run accepts nothing, which says why', async () => {
    const { error } = await (await stocked(flats(3))).run('A', 1, flats(3, 0, { price: null }));
    expect(error).toMatch(/accepted no offers \(0: line 1: the price is missing; 1: .*; 2: .*\)/);
  });

  it('end once three complete runs on three days have missed them', async () => {
    const { run } = await stocked();
    const outcomes = [];
    for (const [day, gone, options] of [
      [1, 100],
      [1.1, 100],
      [2, 100, { partial: true }],
      [3, 100],
      [4, 110],
    ]) {
      const { status, removed } = await run('A', day, STOCK.slice(gone), options);
      outcomes.push(`${status} ${removed}`);
    }
    expect(outcomes).toEqual(['held 0', 'held 0', 'applied 0', 'held 0', 'applied 110']);
  });

  it('start their three days afresh if they were back in between', async () => {
    const { run, countActive } = await stocked();
    for (const [day, gone] of [100, 100, 0, 100, 100].entries())
      await run('A', day + 1, STOCK.slice(gone));
    expect(await countActive()).toBe(300);
  });

  it('never end by themselves if they are over half', async () => {
    const { run, force } = await stocked();
    for (const day of [1, 2, 3, 4]) expect((await run('A', day, STOCK.slice(151))).removed).toBe(0);
    expect(await force('A', 4, STOCK.slice(151))).toMatchObject({
      status: 'applied',
      removed: 151,
    });
  });

  it.each([
    [150, 'applied', 150],
    [151, 'held', 0],
  ])('when %i of 300 are said to be sold, the run is %s', async (count, status, removed) => {
    const feed = withFirst(count, () => ({ status: 'Продано' }));
    expect(await (await stocked()).run('A', 1, feed, { partial: true })).toMatchObject({
      status,
      removed,
    });
  });

  it.each([
    ['fewer offers than it states', STOCK.slice(1), true, 0],
    ['one offer twice in place of another', [...STOCK.slice(1), STOCK[1]], true, 0],
    ['as many as it states', [...STOCK.slice(1), ...flats(1, 900, { floor: 1 })], undefined, 1],
  ])('of a source with %s', async (_, feed, partial, removed) => {
    const report = await (await stocked()).run('A', 1, feed, { statedTotal: 300 });
    expect([report.status, report.partial, report.removed]).toEqual(['applied', partial, removed]);
  });
});

describe('a feed’s own date', () => {
  it('fails the run if it is older than the last one applied', async () => {
    const { run, listings } = await emptyCatalogue();
    await run('A', 1, yrlFeed(1, 9e6));
    await run('A', 2, yrlFeed(2, 8.5e6));
    const before = await listings();
    const report = await run('A', 3, yrlFeed(1, 9e6));
    expect(report.status).toBe('failed');
    for (const words of [iso(1), iso(2), '--accept-changes']) expect(report.error).toContain(words);
    expect(await listings()).toEqual(before);
    expect((await run('A', 3, yrlFeed(2, 8.5e6))).status).toBe('applied');
    expect(await run('A', 3, yrlFeed(1, 9e6), { acceptChanges: true })).toMatchObject({
      repriced: 1,
    });
  });

  it('is checked for each of a source’s files', async () => {
    const { run } = await emptyCatalogue();
    const files = (...days) => ({
      inputs: days.map((day, id) => ({
        name: 'feed',
        async *open() {
          yield Buffer.from(yrlFeed(day, 9e6, id));
        },
      })),
    });
    const statuses = [];
    for (const days of [
      [2, 2],
      [3, 1],
      [3, 2],
      [3, 2, 0],
    ])
      statuses.push((await run('A', 3, '', files(...days))).status);
    expect(statuses).toEqual(['applied', 'failed', 'applied', 'applied']);
  });

  it('shuts out no later feed if it is far ahead', async () => {
    const { run } = await emptyCatalogue();
    await run('A', 1, yrlFeed(365, 9e6));
    expect((await run('A', 2, yrlFeed(2, 9e6))).status).toBe('applied');
  });
});

it('a name in another case is the same source and site', async () => {
  const { run, listings } = await emptyCatalogue();
  await run('Cian', 0, flats(1));
  expect(await run('CIAN', 1, flats(1), { site: null })).toMatchObject({
    source: 'Cian',
    merged: 0,
  });
  expect(await listings()).toMatchObject([{ sources: [{ sourceSite: 'Cian' }] }]);
});
