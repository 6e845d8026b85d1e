// The fixture was written by release 1.0.0: a repost whose original came back, a split, a hide, an
// ended offer, one that was corrected too late to merge, and a merge that today's rules refuse.
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { explainListing } from '../../app/catalogue/explain.ts';
import { rebuild } from '../../app/catalogue/rebuild.ts';
import { openCatalogue } from '../../app/catalogue/upgrade.ts';
import { openPostgres } from '../../app/db/postgres.ts';
import { openSqlite, SQLITE_FILE } from '../../app/db/sqlite.ts';
import { copyTablesByRow, dataTables } from '../../app/repositories/whole-catalogue.ts';
import { allListings, flat, importFeed } from '../catalogue/support.ts';
import { kvartal } from '../support/command.ts';
import { emptyConfig, scratchDir } from '../support/store.ts';
import { serve } from '../users/people.ts';
import { PASSWORD } from '../users/samples.ts';

const FIXTURE = join(import.meta.dirname, 'fixtures/merging/1.0.0');
const RELEASED = ['0001-bookkeeping', '0002-catalogue', '0003-places', '0004-accounts'];

/** A catalogue as release 1.0.0 left it, on the database under test. */
async function oldCatalogue() {
  const config = await emptyConfig();
  const folder = config.databaseUrl ? scratchDir() : config.dataDir;
  copyFileSync(`${FIXTURE}.backup`, join(folder, SQLITE_FILE));
  if (!config.databaseUrl) return config;
  const [from, to] = [await openSqlite(folder), openPostgres(config.databaseUrl)];
  await to.transact(async (db) => {
    await sql`create table migrations (name text primary key, "appliedAt" bigint not null)`.execute(
      db,
    );
    for (const name of RELEASED) await (await import(`../../app/db/migrations/${name}.ts`)).up(db);
    await copyTablesByRow(
      from.reader,
      db,
      ['migrations', ...(await dataTables(from.reader))],
      () => {},
    );
  });
  await Promise.all([from.close(), to.close()]);
  return config;
}

const outline = ({ id, state, price, firstSeenAt, sources, priceEvents }) => ({
  ...{ id, state, price, firstSeenAt },
  offers: sources
    .map((offer) => [offer.id, offer.externalId, offer.active, offer.lastSeenAt].join(' '))
    .sort(),
  prices: priceEvents
    .map((event) => [event.at, event.sourceSite, event.oldPrice, event.newPrice].join(' '))
    .sort(),
});

const groupsIn = async (store) =>
  (await allListings(store))
    .map(
      ({ state, sources }) =>
        `${state}: ${sources
          .map(({ externalId }) => externalId)
          .sort()
          .join(' ')}`,
    )
    .sort();

test.each(['Upgrading the database', 'Upgrading offers', 'Refreshing listings'])(
  'an upgrade that stops while "%s" keeps every id and price event when it is repeated',
  async (fatalStage) => {
    const config = await oldCatalogue();
    const die = (stage, done) => {
      if (stage === fatalStage && (done === 3 || stage !== 'Upgrading the database'))
        throw new Error('killed');
    };
    await expect(openCatalogue(config, die)).rejects.toThrow('killed');
    const { store } = await serve(config);
    expect((await allListings(store)).map(outline)).toEqual(
      JSON.parse(readFileSync(`${FIXTURE}.json`, 'utf8')),
    );
  },
);

test('a rebuild brings today’s rules to it, and keeps what people decided and saved', async () => {
  const config = await oldCatalogue();
  const { cases } = JSON.parse(await kvartal(config, 'rebuild', '--dry-run', '--json'));
  expect(cases.toSorted((a, b) => a.kind.localeCompare(b.kind))).toMatchObject([
    { kind: 'joined', evidence: expect.arrayContaining(['address', 'close-price']) },
    { kind: 'split', rule: 'price-gap' },
  ]);
  const { store, guest, withToken } = await serve(config);
  const { listingIds } = cases.find(({ kind }) => kind === 'split');
  expect((await explainListing(store.reader, Number(listingIds[0]))).strangers).toMatchObject([
    { rule: 'price-gap' },
  ]);

  expect(await rebuild(store)).toMatchObject({ joined: 1, split: 1 });
  expect(await groupsIn(store)).toEqual([
    'active: cheap',
    'active: corrected-a corrected-b',
    'active: dear',
    'active: first repost',
    'active: split-a',
    'active: split-b',
    'hidden: hidden-a hidden-b',
    'removed: gone',
  ]);
  const { token } = await guest.signIn({ email: 'searcher@example.com', password: PASSWORD });
  expect((await withToken(token).favourites()).items).toMatchObject([
    { listing: { sourceCount: 2 } },
  ]);
  expect(await rebuild(store)).toMatchObject({ joined: 0, split: 0 });
});

test('its offers are known by their text, so reading them anew records nothing', async () => {
  const { store } = await serve(await oldCatalogue());
  // As if 1.0.0 had misread the price.
  await store.write(async ({ db }) => {
    const id = sql`(select id from offers where "externalId" = 'split-b')`;
    await sql`update offers set price = 88 where id = ${id}`.execute(db);
    await sql`update observations set price = 88 where "offerId" = ${id}`.execute(db);
    await sql`update "offerContents" set offer = replace(offer, '8800000', '88') where id = ${id}`.execute(
      db,
    );
  });
  const feed = [flat('split-b', { address: 'Москва, Лесная улица, 2', price: 8.8e6 })];
  expect(await importFeed(store, 'B', 5, feed, { partial: true })).toMatchObject({ repriced: 0 });
  const listing = (await allListings(store)).find(
    ({ sources }) => sources[0].externalId === 'split-b',
  );
  expect(listing).toMatchObject({ price: 8.8e6, priceEvents: [{ newPrice: 8.8e6 }] });
});
