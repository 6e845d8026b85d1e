import { searchPlainly } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { Chance } from '../../../app/demo/chance.ts';
import { ListingIndex } from '../../../app/search/listing-index.ts';
import { MAX_SEGMENT_SIZE } from '../../../app/search/segment.ts';
import { toStoredListing } from '../../../app/repositories/stored-listing.ts';
import { NOW, someQuery, someRow } from '../samples.ts';

const BATCH = 4096;

test('a partition beyond one full segment still equals the plain search', async () => {
  const chance = new Chance(4);
  const flat = {
    state: 'active',
    dealType: 'sale',
    propertyType: 'flat',
    photos: '[]',
    saving: null,
    lapsed: 0,
  };
  const all = Array.from({ length: MAX_SEGMENT_SIZE + 3 * BATCH }, (_, serial) =>
    toStoredListing({ ...someRow(chance, serial), ...flat }),
  );
  function* batches() {
    for (let at = 0; at < all.length; at += BATCH)
      yield all.slice(at, at + BATCH).map((listing) => ({ ...listing, id: Number(listing.id) }));
  }
  const index = new ListingIndex();
  await index.replace([], batches());

  // The second round leaves the full segment half dead, so that the two are merged.
  for (const keptOneIn of [1, 3]) {
    const isKept = ({ id }) => id % keptOneIn === 0;
    await index.replace(
      all.filter((listing) => !isKept(listing)).map(({ id }) => Number(id)),
      [],
    );
    await index.compact();
    for (const sort of ['priceDesc', 'areaAsc', 'distance']) {
      const query = {
        ...someQuery(chance),
        dealType: 'sale',
        types: [],
        bounds: null,
        sort,
        filters: { floorMin: 2, kitchenM2Min: 10.5, repair: ['euro'], orUnknown: ['repair'] },
      };
      const { items, total } = searchPlainly(all.filter(isKept), query, { limit: 100 }, NOW);
      const { counts, ranks } = index.rank(query, NOW, null, 100);
      expect(counts.total).toBe(total);
      expect(ranks.map(({ id }) => String(id))).toEqual(items.map(({ id }) => id));
      expect(items).toHaveLength(100);
    }
  }
});
