import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { fetchOnce } from '../../app/collector/sources/inputs.ts';
import { fetchAndRun } from '../../app/tasks/collect.ts';
import { mockPortal } from '../support/mock-portal.ts';
import { scratchDir, startServer } from '../support/store.ts';
import { CAPTCHA, cianCard, cianOffer, cianSearch, html, linkedData, schemaFlat } from './pages.ts';
import { dayAt } from './site.ts';

const timeOf = (day) => new Date(dayAt(day)).toISOString();
const priced = (price, cianId = 101) =>
  cianOffer({ cianId, floorNumber: cianId % 10, bargainTerms: { price } });

/** An offer's page whose history is pairs of a day and a price, the last of which it now asks. */
const cardWith = (...changes) =>
  cianCard(
    priced(changes.at(-1)[1]),
    changes.map(([day, price]) => [timeOf(day), price]),
  );

async function catalogue() {
  const { app, store } = await startServer();
  const run = (day, location) =>
    fetchAndRun(store, fetchOnce([location]), { source: 'CIAN', reading: {}, at: dayAt(day) });
  return {
    run,
    importFolder(day, ...pages) {
      const folder = scratchDir();
      mkdirSync(join(folder, 'page_files'));
      pages.forEach((page, index) =>
        writeFileSync(join(folder, `${index}.html.gz`), gzipSync(page)),
      );
      return run(day, folder);
    },
    async listing() {
      const { id } = await store.reader
        .selectFrom('listings')
        .select('id')
        .executeTakeFirstOrThrow();
      return (await app.inject(`/listings/${id}`)).json();
    },
  };
}

const eventsOf = ({ priceEvents }) =>
  priceEvents.map(({ at, newPrice, reported }) => [at, newPrice, Boolean(reported)]).sort();

describe("a portal's own history", () => {
  test('comes before ours, is marked, and has no event twice however often it is read', async () => {
    const { importFolder, listing } = await catalogue();
    const page = cardWith([0, 13e6], [2, 12e6]);
    await importFolder(5, page);
    await importFolder(6, page);
    const past = [
      [timeOf(0), 13e6, true],
      [timeOf(2), 12e6, true],
    ];
    expect(eventsOf(await listing())).toEqual(past);

    await importFolder(8, cardWith([0, 13e6], [2, 12e6], [7, 11e6]));
    await importFolder(9, cardWith([0, 13e6], [2, 12e6], [7, 11e6]));
    expect(eventsOf(await listing()).map(([, price]) => price)).toEqual([13e6, 12e6, 11e6]);
  });

  test('may arrive after a search page has shown the offer and its change', async () => {
    const { importFolder, listing } = await catalogue();
    await importFolder(3, cianSearch([priced(12e6)]));
    await importFolder(5, cianSearch([priced(11e6)]));
    await importFolder(6, cardWith([0, 13e6], [2, 12e6], [4, 11e6]));
    await importFolder(7, cianSearch([priced(11e6)]));
    expect(eventsOf(await listing()).map(([, price]) => price)).toEqual([13e6, 12e6, 11e6]);
  });
});

describe('a folder of pages', () => {
  const [first, second] = [priced(12e6, 101), priced(9e6, 102)];

  test.each([
    ['is the whole stock', [cianCard(first)], { removed: 1 }],
    [
      'ends nothing if a page cannot be read',
      [cianCard(first), CAPTCHA],
      { removed: 0, rejected: { 'unreadable-page': 1 } },
    ],
    ['ends nothing if its search has more offers', [cianSearch([first], 900)], { removed: 0 }],
    [
      'ends what it shows as withdrawn',
      [cianSearch([first], 900), cianCard({ ...second, status: 'deleted' })],
      { removed: 1 },
    ],
  ])('%s', async (_, pages, outcome) => {
    const { importFolder } = await catalogue();
    await importFolder(0, cianCard(first), cianCard(second));
    expect(await importFolder(1, ...pages)).toMatchObject({
      status: 'applied',
      accepted: 1,
      ...outcome,
    });
  });

  test('fails if it has no files', async () => {
    const { importFolder } = await catalogue();
    expect(await importFolder(0)).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('no files'),
    });
  });
});

test('a downloaded page with no id and no link takes its own, without the query', async () => {
  const { url } = await mockPortal((_, response) => response.end(html(linkedData(schemaFlat()))));
  const { run, listing } = await catalogue();
  await run(0, `${url}/flats/7?token=secret`);
  expect((await listing()).sources).toMatchObject([{ externalUrl: `${url}/flats/7` }]);
});
