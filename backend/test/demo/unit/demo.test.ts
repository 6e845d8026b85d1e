import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { propertyKindSchema } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { withEmbeddedStore } from '../../../app/db/store.ts';
import { ensureDemoCatalogue } from '../../../app/demo/catalogue.ts';
import { refuseDemoCatalogue } from '../../../app/services/server-info.ts';
import { importOffers } from '../../support/runs.ts';
import { flats } from '../../support/stock.ts';
import { scratchDir } from '../../support/store.ts';

const build = (dir, onProgress = () => {}) => ensureDemoCatalogue(dir, 300, onProgress);
const interrupt = () => {
  throw new Error('interrupted');
};

test('an interrupted demo is built again, and the collector finds exactly the homes that were invented', async () => {
  const dir = scratchDir();
  await expect(build(dir, interrupt)).rejects.toThrow('interrupted');
  await build(dir);
  await build(dir, interrupt);

  await withEmbeddedStore(dir, async (store) => {
    const listings = await store.reader.selectFrom('listings').selectAll().execute();
    const offers = await store.reader
      .selectFrom('offers')
      .innerJoin('members', 'members.offerId', 'offers.id')
      .select(['listingId', 'externalId'])
      .execute();
    const homeOf = ({ externalId }) => externalId.slice(2);
    const distinct = (items, of) => new Set(items.map(of)).size;
    expect(distinct(offers, (offer) => `${offer.listingId} ${homeOf(offer)}`)).toBe(
      listings.length,
    );
    expect(distinct(offers, homeOf)).toBe(listings.length);
    expect(distinct(listings, ({ propertyType }) => propertyType)).toBe(
      propertyKindSchema.options.length,
    );
    expect(listings.some(({ lat }) => lat === null)).toBe(true);
    expect(listings.some(({ priceChangePct }) => priceChangePct < 0)).toBe(true);
    const stated = new Set(listings.flatMap(({ facts }) => Object.keys(JSON.parse(facts))));
    expect([...stated]).toEqual(
      expect.arrayContaining(['yearBuilt', 'material', 'repair', 'hasGas', 'feePct', 'shortTerm']),
    );
    await expect(refuseDemoCatalogue(store)).rejects.toThrow('demo catalogue');
  });
});

test('the demo never takes a folder that holds anything else', async () => {
  const [real, other] = [scratchDir(), scratchDir()];
  await withEmbeddedStore(real, (store) => importOffers(store, 'A', flats(1)));
  writeFileSync(join(other, 'notes.txt'), '');
  for (const dir of [real, other]) await expect(build(dir)).rejects.toThrow('a folder of its own');
  expect(readdirSync(other)).toEqual(['notes.txt']);
});
