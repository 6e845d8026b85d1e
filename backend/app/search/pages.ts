import {
  cursorAfter,
  DEFAULT_PAGE_SIZE,
  matchPlainly,
  rankOfCursor,
  sortKeyOf,
  type CatalogueQuery,
  type Metro,
  type PageRequest,
} from '@kvartal/shared';
import type { Store } from '../db/store.ts';
import { findCards, listingOfCard } from '../repositories/search-cards.ts';
import type { Replica } from './follower.ts';
import type { IndexKeeper } from './index-keeper.ts';
import { pageAsJson } from './page-json.ts';

const CATCH_UPS_PER_PAGE = 3;

/** The index picks the ids and the database gives the cards, which may be newer than the index. */
async function readPage(
  store: Store,
  replica: Replica,
  query: CatalogueQuery,
  request: PageRequest,
  metro: Metro,
) {
  const { cursor, limit = DEFAULT_PAGE_SIZE } = request;
  const { index, version } = replica;
  const now = Date.now();
  const after = rankOfCursor(query, cursor);
  const start = after && { key: after.key, id: Number(after.id) };
  const { counts, ranks } = index.rank(query, now, start, limit + 1, metro);
  const shown = ranks.slice(0, limit);
  const ids = shown.map(({ id }) => id);

  const found = await findCards(store.reader, ids);
  const byId = new Map(found.cards.map((card) => [card.basis.id, card]));
  let cards = ids.map((id) => byId.get(id)).filter((card) => card !== undefined);
  if (found.version !== version) {
    const listings = cards.map(listingOfCard);
    const { matches } = matchPlainly(listings, query, now, metro, index.places);
    const keys = new Map(shown.map(({ id, key }) => [String(id), key]));
    cards = matches
      .filter((listing) => sortKeyOf(listing, query, metro) === keys.get(listing.id))
      .map(({ id }) => byId.get(Number(id))!);
  }
  const { near, filters } = query;
  const nextCursor = ranks.length > limit ? cursorAfter(query, shown.at(-1)!) : null;
  const json = pageAsJson({ nextCursor, ...counts }, cards, now, { near, filters, metro });
  return { json, isWhole: cards.length === ids.length };
}

/** A card that no longer matches, or has moved in the order, is never shown. */
export async function findPage(
  store: Store,
  keeper: IndexKeeper,
  query: CatalogueQuery,
  request: PageRequest,
  metro: Metro,
): Promise<Buffer> {
  let read = await readPage(store, await keeper.current(), query, request, metro);
  for (let tries = 0; !read.isWhole && tries < CATCH_UPS_PER_PAGE; tries++)
    read = await readPage(store, await keeper.catchUp(), query, request, metro);
  return read.json;
}
