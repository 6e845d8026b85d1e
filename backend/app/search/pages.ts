import {
  cursorAfter,
  DEFAULT_PAGE_SIZE,
  matchPlainly,
  rankOfCursor,
  sortKeyOf,
  summariseListing,
  type CatalogueQuery,
  type PageRequest,
  type ResultPage,
} from '@kvartal/shared';
import type { Store } from '../db/store.ts';
import { findCards } from '../repositories/search-rows.ts';
import type { Replica } from './follower.ts';
import type { IndexKeeper } from './index-keeper.ts';

const CATCH_UPS_PER_PAGE = 3;

/** The index picks the ids and the database gives the cards, which may be newer than the index. */
async function readPage(
  store: Store,
  replica: Replica,
  query: CatalogueQuery,
  request: PageRequest,
) {
  const { cursor, limit = DEFAULT_PAGE_SIZE } = request;
  const { index, version } = replica;
  const now = Date.now();
  const after = rankOfCursor(query, cursor);
  const start = after && { key: after.key, id: Number(after.id) };
  const { counts, ranks } = index.rank(query, now, start, limit + 1);
  const shown = ranks.slice(0, limit);
  const ids = shown.map(({ id }) => id);

  const cards = await findCards(store, ids);
  let { listings } = cards;
  if (cards.version !== version) {
    const keys = new Map(shown.map(({ id, key }) => [String(id), key]));
    const { matches } = matchPlainly(listings, query, now, index.placeNames.vocabulary);
    listings = matches.filter((listing) => sortKeyOf(listing, query) === keys.get(listing.id));
  }
  const byId = new Map(listings.map((listing) => [Number(listing.id), listing]));
  const page: ResultPage = {
    items: ids
      .filter((id) => byId.has(id))
      .map((id) => summariseListing(byId.get(id)!, now, query.near)),
    total: counts.total,
    nextCursor: ranks.length > limit ? cursorAfter(query, shown.at(-1)!) : null,
    withoutPosition: counts.withoutPosition,
  };
  return { page, isWhole: page.items.length === ids.length };
}

/** A card that no longer matches, or has moved in the order, is never shown. */
export async function findPage(
  store: Store,
  keeper: IndexKeeper,
  query: CatalogueQuery,
  request: PageRequest,
): Promise<ResultPage> {
  let read = await readPage(store, await keeper.current(), query, request);
  for (let tries = 0; !read.isWhole && tries < CATCH_UPS_PER_PAGE; tries++)
    read = await readPage(store, await keeper.catchUp(), query, request);
  return read.page;
}
