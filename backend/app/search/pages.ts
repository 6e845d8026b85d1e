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
import { findCards, listingOfCard, type StoredCard } from '../repositories/search-cards.ts';
import type { Replica } from './follower.ts';
import type { IndexKeeper } from './index-keeper.ts';
import { pageAsJson } from './page-json.ts';
import type { FoundRank } from './top-k.ts';

const CATCH_UPS_PER_PAGE = 3;

function withEstimate(card: StoredCard | undefined, { columns, slot }: FoundRank) {
  if (!card) return undefined;
  const { estimatePrice, estimateLow, estimateHigh } = columns!.numbers;
  card.basis.estimatePrice = estimatePrice[slot] || null;
  card.basis.estimateLow = estimateLow[slot] || null;
  card.basis.estimateHigh = estimateHigh[slot] || null;
  return card;
}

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

  const found = await findCards(store.reader, ids, { withEstimates: false });
  const byId = new Map(found.cards.map((card) => [card.basis.id, card]));
  let cards = shown
    .map((rank) => withEstimate(byId.get(rank.id), rank))
    .filter((card) => card !== undefined);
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
